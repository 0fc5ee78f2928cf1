import {once} from 'node:events';
import {createServer} from 'node:http';
import {write as log} from 'firebase-functions/logger';
import {findPlace} from '../../../functions/src/places/gazetteer';
import {describePin, searchPlaces} from '../../../functions/src/places/lookup';

jest.mock('firebase-functions/logger');

const IN_POBLACION = {lat: 14.564, lng: 121.029};
const place = (lat, lon, address) => ({lat: `${lat}`, lon: `${lon}`, address});
const KALAYAAN_MAKATI = place(14.564, 121.029, {road: 'Kalayaan Avenue', city: 'Makati'});
const KALAYAAN_QC = place(14.643, 121.053, {road: 'Kalayaan Avenue', city: 'Quezon City'});

let nominatim, requests, respond;
const replyWith = body => (respond = response => response.end(JSON.stringify(body)));
const server = createServer((request, response) => {
  const {pathname, searchParams} = new URL(request.url, nominatim);
  requests.push({path: pathname, ...Object.fromEntries(searchParams)});
  respond(response);
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  nominatim = `http://127.0.0.1:${server.address().port}/osm/`;
});
beforeEach(() => {
  requests = [];
  replyWith([]);
  jest.clearAllMocks();
});
afterAll(() => server.close().closeAllConnections());

test("streets in the typed city come once each, before the gazetteer's match", async () => {
  replyWith([KALAYAAN_QC, KALAYAAN_MAKATI, {...KALAYAAN_MAKATI, lat: '14.5641'}]);
  expect(await searchPlaces('Kalayaan Ave, Makati', nominatim)).toEqual({
    verdict: 'inside',
    matches: [
      {street: 'Kalayaan Avenue', area: 'Poblacion', city: 'Makati', ...IN_POBLACION},
      ...findPlace('Makati').matches,
    ],
  });
});

test('a street alone is offered, and never settles the verdict', async () => {
  replyWith([KALAYAAN_QC]);
  expect(await searchPlaces('Kalayaan Ave', nominatim)).toMatchObject({
    verdict: 'ambiguous',
    matches: [{city: 'Quezon City'}],
  });
});

test('results beyond the line, in a neighbouring town or without a street are dropped', async () => {
  replyWith([
    place(14.57, 121.135, {road: 'Acacia Street'}),
    place(14.585, 121.104, {road: 'Acacia Street', town: 'Cainta'}),
    place(14.368, 121.047, {road: 'Acacia Street', city: 'San Pedro'}),
    place(14.564, 121.029, {city: 'Makati'}),
  ]);
  expect(await searchPlaces('Acacia St', nominatim)).toEqual({verdict: 'unknown', matches: []});
});

test('the query stays text, is bounded to Metro Manila and leaves out the unit', async () => {
  await searchPlaces('Unit 12B Tower 2, 5/F 8 A&B St, Pasig&limit=50#', nominatim);
  expect(requests).toMatchObject([
    {
      path: '/osm/search',
      q: '8 A&B St, Pasig&limit=50#',
      format: 'jsonv2',
      bounded: '1',
      limit: '5',
    },
  ]);
});

test('nothing is asked about a place outside, or about a unit alone', async () => {
  await searchPlaces('Rizal Ave, Taytay, Rizal', nominatim);
  await searchPlaces('Unit 4', nominatim);
  await describePin({lat: 0, lng: 0}, nominatim);
  expect(requests).toEqual([]);
});

test('a pin is described by its district and street', async () => {
  replyWith(KALAYAAN_MAKATI);
  expect(await describePin(IN_POBLACION, nominatim)).toEqual({
    area: 'Poblacion',
    street: 'Kalayaan Avenue',
  });
  expect(requests).toMatchObject([{path: '/osm/reverse', lat: '14.564', lon: '121.029'}]);
});

test('a pin with no known street is no failure', async () => {
  replyWith({error: 'Unable to geocode'});
  expect(await describePin(IN_POBLACION, nominatim)).toEqual({area: 'Poblacion', street: null});
  expect(log).not.toHaveBeenCalled();
});

test.each([
  ['far from any district', {lat: 14.669, lng: 121.108}],
  ["in Mandaluyong, across the river from Makati's Rockwell", {lat: 14.574, lng: 121.036}],
])('a pin %s has no district', async (_, pin) => {
  expect(await describePin(pin)).toEqual({area: null, street: null});
});

test.each([
  ['answers with an error', response => response.writeHead(503).end()],
  ['answers with a web page', response => response.end('<html>')],
  ['answers in another shape', response => response.end('[{"lat":"north"}]')],
  ['drops the connection', response => response.destroy()],
  ['never answers', () => {}],
])("when Nominatim %s, that is logged and the gazetteer's answer stands", async (_, failure) => {
  respond = failure;
  const text = 'Kalayaan Ave, Makati';
  expect(
    await Promise.all([searchPlaces(text, nominatim), describePin(IN_POBLACION, nominatim)]),
  ).toEqual([findPlace(text), {area: 'Poblacion', street: null}]);
  expect(log).toHaveBeenCalledTimes(2);
  expect(JSON.stringify(log.mock.calls)).not.toContain('Kalayaan');
});
