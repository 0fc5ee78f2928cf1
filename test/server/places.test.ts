import {once} from 'node:events';
import {createServer} from 'node:http';
import {freshWorld} from '../support/serverWorld';

const world = freshWorld();
const IN_KAPITOLYO = {lat: 14.572, lng: 121.061};
const search = (caller, text) => caller.call('places', 'search', {text});
const describePin = (caller, pin = IN_KAPITOLYO) => caller.call('places', 'describe', pin);

test.each(['customer', 'pro'])(
  'a %s can search for a place and have a pin described',
  async role => {
    const caller = await world[role]();
    expect(await search(caller, 'kapit')).toMatchObject({
      verdict: 'inside',
      matches: [{area: 'Kapitolyo', city: 'Pasig'}],
    });
    expect(await search(caller, 'Imus, Cavite')).toEqual({verdict: 'outside', matches: []});
    expect(await describePin(caller)).toEqual({area: 'Kapitolyo', street: null});
  },
);

test('someone with no account is refused', async () => {
  await expect(search(world.as('stranger'), 'Pasig')).toBeRefused('notAllowed');
});

test('an overlong text or an impossible pin is refused by name', async () => {
  const bea = await world.customer();
  await expect(search(bea, 'a'.repeat(201))).toBeRefused('tooLong', {field: 'text', max: 200});
  await expect(describePin(bea, {lat: 121, lng: 14.5})).toBeRefused('badInput', {field: 'lat'});
});

test('past 300 look-ups in a minute, that caller alone waits for the next', async () => {
  const [busy, ana] = await Promise.all([world.customer('busy'), world.customer('ana')]);
  await Promise.all(Array.from({length: 300}, () => search(busy, 'Pasig')));

  await expect(search(busy, 'Pasig')).toBeRefused('tooOften', {minutes: 1});
  await expect(describePin(busy)).toBeRefused('tooOften');
  expect((await search(ana, 'Pasig')).verdict).toBe('inside');
  await world.pass(1);
  expect((await search(busy, 'Pasig')).verdict).toBe('inside');
});

test('the Nominatim server in settings adds streets to both', async () => {
  const street = {lat: '14.572', lon: '121.061', address: {road: 'Brixton Street', city: 'Pasig'}};
  const nominatim = createServer(({url}, response) =>
    response.end(JSON.stringify(url.startsWith('/search') ? [street] : street)),
  );
  await once(nominatim.listen(0, '127.0.0.1'), 'listening');
  try {
    world.ports.nominatimUrl = `http://127.0.0.1:${nominatim.address().port}`;
    const bea = await world.customer();
    expect((await search(bea, 'Brixton St, Pasig')).matches[0].street).toBe('Brixton Street');
    expect(await describePin(bea)).toEqual({area: 'Kapitolyo', street: 'Brixton Street'});
  } finally {
    nominatim.close().closeAllConnections();
  }
});
