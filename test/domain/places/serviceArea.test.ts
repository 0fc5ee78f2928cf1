// The pins here are model-labelled.
import {pointToPolygonDistance} from '@turf/point-to-polygon-distance';
import fc from 'fast-check';
import {CITY_CENTRES, DISTRICTS} from '../../../domain/geo/districts';
import {AREA_SHAPE, CITY_SHAPES} from '../../../domain/geo/outline';
import {citiesNear, isServed, locatePin} from '../../../domain/serviceArea';

test('each of the 17 cities has a shape and a centre', () => {
  expect(CITY_SHAPES).toHaveLength(17);
  expect(CITY_CENTRES.map(({name}) => name)).toEqual(CITY_SHAPES.map(({name}) => name));
});

test('every centre is served and lies in its own city', () => {
  const strays = [...CITY_CENTRES, ...DISTRICTS].filter(
    centre => !isServed(centre) || locatePin(centre).city !== centre.city,
  );
  expect(strays).toEqual([]);
});

test('well inside the line, the pin decides whatever city is named', () => {
  const pacoPark = {lat: 14.5812, lng: 120.9886};
  expect(locatePin(pacoPark)).toEqual({zone: 'inside', city: 'Manila'});
  expect(isServed({...pacoPark, city: 'Cainta'})).toBe(true);
});

test.each([
  ['Angono', 14.526, 121.153],
  ['Dasmariñas', 14.329, 120.937],
  ['the middle of Manila Bay', 14.58, 120.8],
  ['0, 0', 0, 0],
  ["Manila's antipode", -14.6, -59],
])('a pin in %s is outside whatever city is named', (_, lat, lng) => {
  expect(locatePin({lat, lng})).toEqual({zone: 'outside'});
  expect(citiesNear({lat, lng})).toEqual([]);
  expect(isServed({lat, lng, city: 'Manila'})).toBe(false);
});

test.each([
  ['within', {lat: 14.585, lng: 121.104}, 'Pasig'],
  ['beyond', {lat: 14.585, lng: 121.11}, undefined],
])('just %s the line, the city that the customer names decides', (_, pin, suggested) => {
  expect(locatePin(pin)).toEqual({zone: 'edge', city: suggested});
  expect(isServed({...pin, city: 'Pasig'})).toBe(true);
  for (const city of ['Cainta', 'Valenzuela', '']) expect(isServed({...pin, city})).toBe(false);
});

test('nearby cities are offered nearest first', () => {
  expect(citiesNear({lat: 14.612, lng: 121.101})).toEqual(['Pasig', 'Marikina']);
});

test('the edge reaches 500 m to either side of the line, as measured on a sphere', () => {
  const nudge = fc.noBias(fc.integer({min: -1200, max: 1200})).map(step => step / 100_000);
  const agrees = fc.property(
    fc.constantFrom(...AREA_SHAPE.coordinates.flat(2)),
    nudge,
    nudge,
    (corner, east, north) => {
      const [lng, lat] = [corner[0] + east, corner[1] + north];
      const metres = pointToPolygonDistance([lng, lat], AREA_SHAPE, {units: 'meters'});
      fc.pre(Math.abs(Math.abs(metres) - 500) > 1);
      const side = metres < 0 ? 'inside' : 'outside';
      expect(locatePin({lat, lng}).zone).toBe(Math.abs(metres) < 500 ? 'edge' : side);
    },
  );
  fc.assert(agrees, {seed: 1, numRuns: 80});
});
