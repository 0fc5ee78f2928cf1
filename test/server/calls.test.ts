import {createHmac, randomUUID} from 'node:crypto';
import {CALL_LEASE, CALL_RATE, callPath} from '../../domain/model/call';
import {RING_LIFE} from '../../domain/policy';
import {freshWorld} from '../support/serverWorld';
import {at, START} from '../support/world';

const turn = {urls: ['turn:turn.example:3478'], secret: 'shared with coturn'};
const world = freshWorld({turn});
let bea, carlo, liza, beasJob, carlosJob;

beforeEach(async () => {
  [bea, carlo, liza] = await Promise.all([
    world.customer('bea', {phone: '+639171234567'}),
    world.customer('carlo', {name: 'Carlo Reyes'}),
    world.pro('liza', {phone: '+639181234567'}),
  ]);
  beasJob = await world.assigned(bea);
  carlosJob = await world.assigned(carlo, {scheduledAt: at('Mon 10:00')});
});

const dial = (person, bookingId = beasJob, callId = randomUUID()) =>
  person.call('chat', 'ring', {bookingId, callId});
const ring = async (person, bookingId?) => ({callId: (await dial(person, bookingId)).callId});
const callOf = ({callId}) => world.find(callPath(callId));
const stateOf = async call => (await callOf(call)).ending ?? (await callOf(call)).status;
const lines = (bookingId = beasJob) =>
  world.rows(world.db.collection(`bookings/${bookingId}/messages`));

async function talking() {
  const call = await ring(bea);
  await liza.call('chat', 'pickUp', call);
  return call;
}

test('a call carries each side’s description, and no phone number or surname', async () => {
  const call = await talking();
  await liza.call('chat', 'signal', {...call, sdp: 'her offer'});
  await bea.call('chat', 'signal', {...call, sdp: 'the answer'});
  expect(await callOf(call)).toMatchObject({
    callerName: 'Bea S.',
    offer: 'her offer',
    answer: 'the answer',
  });
  expect(JSON.stringify(await callOf(call))).not.toMatch(/\+63|Santos|Mendoza/);

  await bea.call('chat', 'hangUp', call);
  await liza.call('chat', 'hangUp', {...call, dropped: true});
  expect(await callOf(call)).toMatchObject({ending: 'hungUp', holding: [], offer: null});
  expect(await lines()).toEqual([]);
});

test('TURN credentials follow coturn’s scheme and last an hour', async () => {
  const username = `${at('Fri 09:00') / 1000}:bea`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  expect((await dial(bea)).iceServers).toEqual([{urls: turn.urls, username, credential}]);
});

test('a declined call leaves no line, and one that the caller gave up on is missed', async () => {
  const declined = await ring(bea);
  await liza.call('chat', 'hangUp', declined);
  expect(await stateOf(declined)).toBe('declined');
  expect(await lines()).toEqual([]);

  await bea.call('chat', 'hangUp', await ring(bea));
  expect(await lines()).toMatchObject([{kind: 'missedCall', senderId: 'bea', providerId: 'liza'}]);
  expect(await world.newsFor('liza')).toContain('missedCall');
});

test('the sweep ends a ring at 45 seconds, once, and later deletes the call with its candidates', async () => {
  const call = await ring(bea);
  const candidates = world.db.collection(`${callPath(call.callId)}/candidates`);
  await candidates.add({senderId: 'bea', candidate: '{}'});
  await world.goTo(START + RING_LIFE - 1);
  expect(await stateOf(call)).toBe('ringing');

  await world.clock.set(START + RING_LIFE);
  await expect(liza.call('chat', 'pickUp', call)).toBeRefused('callOver');
  await Promise.all([world.server.runDue(), world.server.runDue()]);
  expect(await stateOf(call)).toBe('missed');
  expect(await lines()).toHaveLength(1);

  await world.pass(5);
  expect(await callOf(call)).toBeNull();
  expect(await world.rows(candidates)).toEqual([]);
});

test('someone on another call is busy, and finds a missed call afterwards', async () => {
  const call = await talking();
  expect(await stateOf(await ring(carlo, carlosJob))).toBe('busy');
  expect(await stateOf(call)).toBe('answered');
  expect(await lines(carlosJob)).toMatchObject([{kind: 'missedCall'}]);

  await liza.call('chat', 'hangUp', call);
  expect(await stateOf(await ring(carlo, carlosJob))).toBe('ringing');
});

test('of two people who ring one pro at once, one gets through', async () => {
  const calls = await Promise.all([ring(bea), ring(carlo, carlosJob)]);
  expect((await Promise.all(calls.map(stateOf))).sort()).toEqual(['busy', 'ringing']);
});

test('two people who ring each other at once are put on one call', async () => {
  const [hers, theirs] = await Promise.all([ring(bea), ring(liza)]);
  expect(hers).toEqual(theirs);
  expect(await world.rows(world.db.collection('calls'))).toMatchObject([{status: 'answered'}]);
});

test('a call holds its lines while it is renewed, and frees them without a sweep once both apps have died', async () => {
  const call = await talking();
  await world.clock.set(START + CALL_LEASE - 1);
  await bea.call('chat', 'stayOn', call);
  await world.goTo(START + CALL_LEASE);
  expect(await stateOf(await ring(carlo, carlosJob))).toBe('busy');

  await world.clock.set(START + 2 * CALL_LEASE);
  expect(await stateOf(await ring(carlo, carlosJob))).toBe('ringing');
  expect(await stateOf(call)).toBe('dropped');
});

test('someone whose app restarted in a call can ring straight back', async () => {
  const call = await talking();
  expect(await stateOf(await ring(bea))).toBe('ringing');
  expect(await stateOf(call)).toBe('dropped');
});

test('a repeated request rings once', async () => {
  await dial(bea, beasJob, 'same');
  await dial(bea, beasJob, 'same');
  expect(await stateOf({callId: 'same'})).toBe('ringing');
  expect(await lines()).toEqual([]);
});

test('only the two sides have a part in a call, and only the callee picks up', async () => {
  const call = await ring(bea);
  await expect(ring(carlo)).toBeRefused('notFound');
  await expect(dial(carlo, carlosJob, call.callId)).toBeRefused('notAllowed');
  for (const action of ['pickUp', 'signal', 'stayOn', 'hangUp']) {
    await expect(carlo.call('chat', action, {...call, sdp: 'his'})).toBeRefused('notFound');
  }
  await expect(bea.call('chat', 'pickUp', call)).toBeRefused('notAllowed');
});

test('calls are open from assignment until a cancellation, or 24 hours after completion', async () => {
  const unassigned = await world.book(bea, {scheduledAt: at('Tue 10:00')});
  await expect(ring(bea, unassigned)).toBeRefused('chatClosed');

  const call = await ring(carlo, carlosJob);
  await carlo.call('bookings', 'cancel', {bookingId: carlosJob});
  await expect(liza.call('chat', 'pickUp', call)).toBeRefused('chatClosed');
  await expect(ring(liza, carlosJob)).toBeRefused('chatClosed');

  await world.finish(beasJob);
  await world.clock.set(at('Sun 09:59'));
  expect(await stateOf(await ring(bea))).toBe('ringing');
  await world.clock.set(at('Sun 10:00'));
  await expect(ring(bea)).toBeRefused('chatClosed');
});

test('ringing over and over is refused', async () => {
  for (let count = 0; count < CALL_RATE.count; count++) await ring(bea);
  await expect(ring(bea)).toBeRefused('tooOften');
});
