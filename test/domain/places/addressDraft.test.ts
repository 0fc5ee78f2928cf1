import {
  addressFrom,
  blankDraft,
  confirmPin,
  draftOf,
  ELSEWHERE,
  followText,
  judgePin,
  nameCity,
  pickPlace,
  placePin,
} from '../../../domain/addressDraft';
import {CITY_CENTRES, DISTRICTS} from '../../../domain/geo/districts';
import {MAX_ADDRESS_LENGTH} from '../../../domain/policy';
import {isServed} from '../../../domain/serviceArea';
import {findPlace} from '../../../functions/src/places/gazetteer';

const AYALA = {lat: 14.552, lng: 121.024};
const FAIRVIEW = {lat: 14.707, lng: 121.065};
const EDGE = {lat: 14.59, lng: 121.108};

/** A string is typed, and anything else is a change made on the screen. */
const after = (...steps) =>
  steps.reduce(
    (draft, step) =>
      typeof step === 'string'
        ? followText({...draft, text: step}, findPlace(step))
        : {...draft, ...step},
    blankDraft('a', 'Home'),
  );
const saved = draft => addressFrom(draft, findPlace(draft.text));
const judged = draft => judgePin(draft, findPlace(draft.text));

test('typing any district or city is enough for an approximate address that the server serves', () => {
  for (const {name, city} of [...CITY_CENTRES, ...DISTRICTS]) {
    const address = saved(after(`12 Rosal St, ${name}, ${city}, Metro Manila`));
    expect(address).toMatchObject({city, approximate: true});
    expect([name, isServed(address)]).toEqual([name, true]);
  }
});

test('a pin that came from the text goes when the text no longer names that place', () => {
  expect(after('Cubao, QC', 'BGC, Taguig').area).toBe('BGC');
  expect(after('Cubao, QC', 'Blue gate').pin).toBeNull();
  expect(after('Cubao, QC', 'Poblacion').pin).toBeNull();
});

test('a picked suggestion outlasts more typing, until the text names another place', () => {
  const pateros = findPlace('Poblacion').matches.find(({city}) => city === 'Pateros');
  const picked = ['Poblacion', pickPlace(pateros)];
  expect(saved(after(...picked, '14 Rosal St, Poblacion')).city).toBe('Pateros');
  expect(saved(after(...picked, 'Poblacion, Makati')).city).toBe('Makati');
});

test('a pin that was placed or confirmed is exact, and typing never moves it', () => {
  expect(saved(after(placePin(AYALA), 'Cubao, QC'))).toMatchObject({
    ...AYALA,
    city: 'Makati',
    approximate: false,
  });
  expect(saved(after('Cubao, QC', confirmPin(true), 'BGC, Taguig'))).toMatchObject({
    area: 'Cubao',
    approximate: false,
  });
});

test('a typed place disagrees with a pin in another city, or far across the same one', () => {
  expect(judged(after(placePin(AYALA), 'Cubao, QC')).typedElsewhere.area).toBe('Cubao');
  expect(judged(after(placePin(FAIRVIEW), 'Cubao, QC')).typedElsewhere.area).toBe('Cubao');
  expect(judged(after(placePin(FAIRVIEW), '4 Dahlia St, QC')).typedElsewhere).toBeNull();
});

test('a nearby city that was typed beats the one drawn under the pin', () => {
  const malabonCityHall = placePin({lat: 14.6575, lng: 120.951});
  expect(saved(after(malabonCityHall, 'Unit 4')).city).toBe('Navotas');
  expect(saved(after(malabonCityHall, 'Unit 4, Malabon City')).city).toBe('Malabon');
});

test('at the edge only the answer decides, and moving the pin asks again', () => {
  const atEdge = ['8 Jasmin St, Pasig', placePin(EDGE)];
  expect(saved(after(...atEdge))).toBeNull();
  expect(saved(after(...atEdge, nameCity(ELSEWHERE)))).toBeNull();
  expect(saved(after(...atEdge, nameCity('Pasig'))).city).toBe('Pasig');
  expect(judged(after(...atEdge, nameCity('Pasig'), placePin({...EDGE, lat: 14.591}))).fault).toBe(
    'unanswered',
  );
});

test('text from outside is refused wherever the pin is, and so is a pin at 0,0', () => {
  expect(saved(after(placePin(AYALA), 'Molino, Bacoor, Cavite'))).toBeNull();
  expect(judged(after('Cubao, QC', placePin({lat: 0, lng: 0}))).fault).toBe('outside');
});

test('an address over several lines is saved as one, also at the limit', () => {
  expect(saved(after('Unit 4,\r\n 21 Harvard St\n\nCubao, QC\n')).text).toBe(
    'Unit 4, 21 Harvard St, Cubao, QC',
  );
  expect(saved(after('\nCubao, QC'.padStart(MAX_ADDRESS_LENGTH, 'x'))).text).toHaveLength(
    MAX_ADDRESS_LENGTH,
  );
});

test('an address with no label is named for its place, and reopening it changes nothing', () => {
  const address = saved(after('21 Harvard St, Cubao, QC', {label: ' '}));
  expect(address.label).toBe('Cubao');
  expect(saved(draftOf(address))).toEqual(address);
});
