/** The limits on codes, place look-ups, calls and reports are tested with those features. */
import {fieldOverrides} from '../../firestore.indexes.json';
import {freshWorld} from '../support/serverWorld';
import {START} from '../support/world';

const world = freshWorld();
const HOUR = 60 * 60_000;

test('a customer who cancels each booking still submits only 20 an hour, and a retry is not one more', async () => {
  const bea = await world.customer();
  for (let count = 0; count < 20; count++) {
    const {bookingId} = await world.submit(bea, {requestId: `order-${count}`});
    await bea.call('bookings', 'cancel', {bookingId});
  }
  await expect(world.submit(bea)).toBeRefused('tooOften', {minutes: 60});
  await world.submit(bea, {requestId: 'order-19'});
  await world.submit(await world.customer('carlo'));

  await world.clock.set(START + HOUR);
  await world.submit(bea);
  expect(await world.rows(world.db.collection('bookings'))).toHaveLength(22);
});

test('after 10 wrong referral codes, even a right one must wait for the hour to pass', async () => {
  const [bea] = await Promise.all([world.customer(), world.customer('carlo')]);
  const {referralCode} = await world.get('customers/carlo');
  const claim = code => bea.call('rewards', 'claimReferral', {code});
  for (let guess = 0; guess < 10; guess++)
    await expect(claim(`WRONG00${guess}`)).toBeRefused('codeUnknown');
  await expect(claim(referralCode)).toBeRefused('tooOften', {minutes: 60});

  await world.clock.set(START + HOUR);
  await claim(referralCode);
  expect(await world.discountsOf('bea')).toHaveLength(1);
});

test('one person puts at most 10 requests an hour before staff', async () => {
  const bea = await world.customer();
  const {bookingId} = await world.submit(bea);
  const ask = requestId =>
    bea.call('bookings', 'askForHelp', {bookingId, requestId, message: 'Hello?'});
  for (let count = 0; count < 10; count++) await ask(`help-${count}`);
  await expect(ask('one-more')).toBeRefused('tooOften', {minutes: 60});
  expect(await world.openCases()).toHaveLength(10);
});

test.each(['codes', 'rateLimits'])(
  'Firestore is told to discard %s once their hour is over',
  async collection => {
    await world
      .as('visitor')
      .call('accounts', 'sendSignInCode', {kind: 'phone', value: '0917 123 4567', language: 'en'});
    const {fieldPath} = fieldOverrides.find(
      each => each.collectionGroup === collection && each.ttl,
    );
    const [stored] = await world.rows(world.db.collection(collection));
    expect(stored[fieldPath].toMillis()).toBe(START + HOUR);
  },
);
