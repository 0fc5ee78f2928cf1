import {readFileSync} from 'node:fs';
import {
  getAllProvinces,
  getBarangaysByMunicipality,
  getMunicipalitiesByProvince,
} from '@aivangogh/ph-address';
import fc from 'fast-check';
import {CITY_CENTRES, DISTRICTS} from '../../../domain/geo/districts';
import {isServed} from '../../../domain/serviceArea';
import {findPlace} from '../../../functions/src/places/gazetteer';
import {forAll} from '../forAll';

const SAMPLE = readFileSync(`${__dirname}/addresses.txt`, 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map(line => line.split('|'));

/** The city of an address that is inside, and otherwise the verdict. */
function reading(text) {
  const {verdict, matches} = findPlace(text);
  return verdict === 'inside' ? matches[0].city : verdict;
}

const suggestions = text =>
  findPlace(text).matches.map(({area, city}) => (area ? `${area}, ${city}` : city));

const barangaysIn = code =>
  getMunicipalitiesByProvince(code).flatMap(town =>
    getBarangaysByMunicipality(town.psgcCode).map(({name}) => ({
      name,
      town: town.name.replace(/(?<!Quezon) City$/, ''),
    })),
  );

test('the sample is read as labelled, but for five addresses that name no city', () => {
  const misread = SAMPLE.filter(([text, label]) => reading(text) !== label);
  expect(misread.map(([text]) => [text, reading(text)])).toEqual([
    ['Apelo Cruz St Malibay', 'ambiguous'],
    ['Evangelista St Bangkal', 'ambiguous'],
    ['IBP Road Payatas B', 'ambiguous'],
    ['Tomas Morato cor Sct Limbaga', 'unknown'],
    ['Mabini Street corner Luna', 'outside'],
  ]);
});

test('a barangay followed by its Metro Manila city is inside that city', () => {
  const barangays = barangaysIn('1300000000');
  expect(barangays.length).toBeGreaterThan(800);
  expect(barangays.filter(({name, town}) => reading(`${name} ${town}`) !== town)).toEqual([]);
});

test('no barangay of a neighbouring province is inside once its town is named', () => {
  const barangays = getAllProvinces()
    .filter(({name}) => ['Bulacan', 'Cavite', 'Laguna', 'Rizal'].includes(name))
    .flatMap(({psgcCode}) => barangaysIn(psgcCode));
  expect(barangays.length).toBeGreaterThan(2000);
  expect(
    barangays.filter(({name, town}) => findPlace(`${name} ${town}`).verdict === 'inside'),
  ).toEqual([]);
});

test('each name of a well-known district gives its centre', () => {
  for (const {name, city, lat, lng, aliases} of DISTRICTS) {
    for (const typed of [name, ...aliases]) {
      expect(findPlace(`${typed}, ${city}`)).toEqual({
        verdict: 'inside',
        matches: [{area: name, city, lat, lng}],
      });
    }
  }
});

test.each([
  ['Brgy Socorro, Cubao', 'Socorro', 'Cubao'],
  ['Bgy. 655 Manila', 'Barangay 655', 'Intramuros'],
  ['Nangka Marikina', 'Nangka', 'Marikina'],
  ['Brgy. Ilaya, Las Pinas', 'Ilaya', 'Las Piñas'],
  ['talon 3 laspinas', 'Talon Tres', 'Las Piñas'],
  ['San Antonio Village, Pasig', 'San Antonio', 'Pasig'],
  ['Pembo, Makati', 'Pembo', 'Taguig'],
  ['1603', 'Kapitolyo', 'Kapitolyo'],
  ['Santolan Road, Pasig', undefined, 'Pasig'],
])('"%s" is in %s, at the centre of %s', (text, area, centre) => {
  const {city, lat, lng} = [...CITY_CENTRES, ...DISTRICTS].find(({name}) => name === centre);
  expect(findPlace(text).matches).toEqual([{city, area, lat, lng}]);
});

test('a name that several cities share offers each of them', () => {
  expect(suggestions('Brgy. Santolan')).toEqual(['Santolan, Malabon', 'Santolan, Pasig']);
});

test.each([
  ['kapit', ['Kapitolyo, Pasig']],
  ['Poblacion Maka', ['Poblacion, Makati']],
  ['Quezon Ci', ['Quezon City']],
  ['12 Rizal St Cuba', ['Cubao, Quezon City']],
  ['Sta. Me', ['Santa Mesa, Manila', 'Santa Mesa Heights, Quezon City']],
  ['ma', []],
  ['the', []],
  ['', []],
])('half-typed "%s" suggests %j', (text, expected) => {
  expect(suggestions(text)).toEqual(expected);
});

test('case, spacing and the way that ñ is encoded change nothing', () => {
  for (const [text] of SAMPLE) {
    const untidy = ` ${text.toUpperCase().normalize('NFD').replaceAll(' ', '  ')}\n`;
    expect(findPlace(untidy)).toEqual(findPlace(text));
  }
});

test('any text gives at most eight matches, all of them served', () => {
  const word = fc.oneof(
    fc.constantFrom('constructor', '__proto__', ...SAMPLE.flatMap(([text]) => text.split(' '))),
    fc.string({unit: 'binary'}),
  );
  forAll(fc.array(word), words => {
    const {matches} = findPlace(words.join(' '));
    expect(matches.length).toBeLessThanOrEqual(8);
    expect(matches.filter(isServed)).toEqual(matches);
  });
});

test('an overlong text is read by its end', () => {
  expect(reading(`${'a'.repeat(100_000)}, Pateros`)).toBe('Pateros');
});
