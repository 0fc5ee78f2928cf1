import type {Point} from '../model/address';

/** A named centre. The points are model-labelled: good for placing a map, and not surveyed. */
export interface Centre extends Point {
  name: string;
  city: string;
  /** What else residents call it, and the landmarks that they name in its place. */
  aliases: string[];
}

type Row = [name: string, lat: number, lng: number, ...aliases: string[]];

const centreIn = (city: string, [name, lat, lng, ...aliases]: Row): Centre => ({
  name,
  city,
  lat,
  lng,
  aliases,
});

const city = (own: Row, ...districts: Row[]) => ({
  centre: centreIn(own[0], own),
  districts: districts.map(district => centreIn(own[0], district)),
});

const CITIES = [
  city(
    ['Caloocan', 14.6507, 120.983, 'Kalookan', 'Cal City'],
    ['Monumento', 14.6571, 120.984],
    ['Grace Park', 14.646, 120.987],
    ['Camarin', 14.756, 121.045],
    ['Bagong Silang', 14.773, 121.045],
  ),
  city(
    ['Las Piñas', 14.4497, 120.9926, 'LP', 'LPC'],
    ['BF Resort', 14.436, 120.989, 'BFRV'],
    ['Almanza', 14.431, 121.012, 'Southmall', 'Pilar Village'],
  ),
  city(
    ['Makati', 14.5547, 121.0244, 'Mkt', 'Mkti'],
    ['Ayala Center', 14.551, 121.025, 'Glorietta', 'Greenbelt'],
    ['Legazpi Village', 14.554, 121.017, 'Legaspi Village'],
    ['Salcedo Village', 14.5605, 121.023],
    ['Poblacion', 14.5655, 121.031],
    ['Rockwell', 14.5647, 121.0365, 'Power Plant Mall'],
  ),
  city(['Malabon', 14.6681, 120.962], ['Potrero', 14.665, 120.981]),
  city(
    ['Mandaluyong', 14.5794, 121.0359, 'Manda'],
    ['Wack-Wack', 14.592, 121.05, 'Megamall'],
    ['Highway Hills', 14.579, 121.05, 'Greenfield District'],
  ),
  city(
    ['Manila', 14.5995, 120.9842, 'Maynila', 'Mla', 'Mnl'],
    ['Binondo', 14.6, 120.9745, 'Escolta'],
    ['Ermita', 14.58, 120.983, 'Luneta', 'Rizal Park'],
    ['Intramuros', 14.5905, 120.975],
    ['Malate', 14.567, 120.991],
    ['Paco', 14.58, 120.998],
    ['Pandacan', 14.591, 121.006],
    ['Quiapo', 14.5988, 120.9838],
    ['Sampaloc', 14.611, 120.995, 'UST'],
    ['Santa Ana', 14.58, 121.011],
    ['Santa Cruz', 14.615, 120.982],
    ['Santa Mesa', 14.601, 121.013],
    ['Tondo', 14.617, 120.968, 'Divisoria'],
  ),
  city(
    ['Marikina', 14.6407, 121.1029],
    ['Marikina Heights', 14.65, 121.118],
    ['Concepcion', 14.651, 121.104],
  ),
  city(
    ['Muntinlupa', 14.395, 121.0415, 'Munti'],
    ['Alabang', 14.419, 121.04, 'Filinvest City', 'Festival Mall'],
    ['Ayala Alabang', 14.41, 121.025],
    ['Sucat', 14.457, 121.047],
  ),
  city(['Navotas', 14.6578, 120.9475]),
  city(
    ['Parañaque', 14.4793, 121.0198, 'Pque'],
    ['BF Homes', 14.447, 121.024],
    ['Baclaran', 14.529, 120.995],
    ['Better Living', 14.485, 121.03],
    ['Entertainment City', 14.519, 120.985, 'Aseana'],
  ),
  city(
    ['Pasay', 14.5378, 121.0014],
    ['Mall of Asia', 14.5352, 120.9835, 'MOA'],
    ['Newport City', 14.521, 121.016, 'Villamor', 'NAIA'],
  ),
  city(
    ['Pasig', 14.5664, 121.0811],
    ['Ortigas Center', 14.5866, 121.0625, 'Ortigas'],
    ['Kapitolyo', 14.5715, 121.0605, 'Capitol Commons'],
    ['Valle Verde', 14.582, 121.072, 'Tiendesitas'],
  ),
  city(['Pateros', 14.5448, 121.0685]),
  city(
    ['Quezon City', 14.656, 121.0493, 'QC', 'Kyusi', 'Lungsod Quezon'],
    ['Cubao', 14.6207, 121.0534, 'Araneta City', 'Araneta Center'],
    ['Diliman', 14.6545, 121.064],
    ['Eastwood', 14.6098, 121.079],
    ['Loyola Heights', 14.639, 121.075, 'Ateneo de Manila'],
    ['Timog', 14.635, 121.035, 'Tomas Morato', 'Scout Area'],
    ['New Manila', 14.618, 121.034],
    ['North EDSA', 14.655, 121.032, 'Trinoma', 'Vertis North', 'SM North'],
    ['Santa Mesa Heights', 14.63, 121.003, 'Banawe'],
    ['San Francisco del Monte', 14.641, 121.015, 'SFDM', 'Frisco'],
    ['Balintawak', 14.657, 121.004],
    ['Tandang Sora', 14.68, 121.04],
    ['Commonwealth', 14.697, 121.087],
    ['Fairview', 14.708, 121.066],
    ['Novaliches', 14.721, 121.039],
  ),
  city(['San Juan', 14.6019, 121.0355], ['Greenhills', 14.6018, 121.0485]),
  city(
    ['Taguig', 14.5206, 121.0609, 'Tagig'],
    [
      'BGC',
      14.5507,
      121.051,
      'Bonifacio Global City',
      'Global City',
      'The Fort',
      'Bonifacio High Street',
      'Serendra',
      'Uptown Bonifacio',
    ],
    ['McKinley Hill', 14.533, 121.052, 'McKinley', 'Venice Grand Canal'],
    ['Arca South', 14.506, 121.045, 'FTI'],
    ['Bicutan', 14.491, 121.053],
  ),
  city(
    ['Valenzuela', 14.7011, 120.983, 'Val City'],
    ['Karuhatan', 14.688, 120.975],
    ['Malinta', 14.693, 120.964],
  ),
];

export const CITY_CENTRES: Centre[] = CITIES.map(({centre}) => centre);

export const DISTRICTS: Centre[] = CITIES.flatMap(({districts}) => districts);
