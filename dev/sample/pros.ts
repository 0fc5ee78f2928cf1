import {CITY_CENTRES} from '../../domain/geo/districts';
import type {Gender} from '../../domain/model/basics';
import type {ProDetails} from './people';

type Row = [
  name: string,
  Gender,
  trades: string,
  city: string,
  stars: number,
  ratings: number,
  business?: string,
];

const ROWS: Row[] = [
  ['Liza Mendoza', 'woman', 'cleaning', 'Mandaluyong', 4.9, 206],
  ['Marites Ocampo', 'woman', 'cleaning', 'Quezon City', 4.8, 121],
  ['Danilo Perez', 'man', 'cleaning', 'Parañaque', 4.6, 44, 'Kintab Home Care'],
  ['Nena Villanueva', 'woman', 'laundry', 'Makati', 4.9, 168, 'Labada ni Nena'],
  ['Boyet Aquino', 'man', 'laundry', 'Pasig', 4.7, 83, 'Bango Laundry'],
  ['Tina Gonzales', 'woman', 'laundry cleaning', 'Caloocan', 4.5, 19],
  ['Jun Ramos', 'man', 'aircon', 'Taguig', 4.8, 95, 'Presko Aircon'],
  ['Rey Bautista', 'man', 'aircon', 'Marikina', 4.7, 61],
  ['Arnel Dizon', 'man', 'aircon', 'Las Piñas', 0, 0],
  ['Rosa Valdez', 'woman', 'massage', 'San Juan', 4.9, 140],
  ['Mia Torres', 'woman', 'massage', 'Pasay', 4.6, 31],
  ['Carlo Buenaventura', 'man', 'massage', 'Manila', 4.8, 57],
  ['Grace Lim', 'woman', 'nails', 'Makati', 4.9, 112],
  ['Apple Soriano', 'woman', 'nails waxing', 'Muntinlupa', 4.7, 48],
  ['Divina Castro', 'woman', 'nails', 'Valenzuela', 4.6, 22],
  ['Paolo Reyes', 'man', 'hair', 'Quezon City', 4.8, 134],
  ['Cherry Manalo', 'woman', 'hair', 'Pateros', 4.8, 76],
  ['Ben Salazar', 'man', 'hair', 'Malabon', 4.5, 28],
  ['Ivy Domingo', 'woman', 'waxing', 'Taguig', 4.9, 88],
  ['Marco Ilagan', 'man', 'waxing massage', 'Navotas', 4.7, 26],
];

/** By id, which is the first name. */
export const SAMPLE_PROS = ROWS.map(
  ([name, gender, trades, city, stars, ratings, business], index) => {
    const home = CITY_CENTRES.find(centre => centre.city === city);
    const phone = `+63917555${String(1000 + index)}`;
    const details: ProDetails = {
      ...{name, gender, phone},
      businessName: business ?? '',
      categoryIds: trades.split(' '),
      homeLat: home?.lat ?? null,
      homeLng: home?.lng ?? null,
      rating: [stars, ratings],
      portrait: ROWS.slice(0, index).filter(row => row[1] === gender).length,
      payoutAccount: {kind: 'gcash', bank: '', holder: name, number: phone},
    };
    return {id: name.split(' ', 1).join().toLowerCase(), details};
  },
);
