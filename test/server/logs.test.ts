import {FieldValue} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {paths} from '../../domain/paths';
import {Records} from '../../domain/records';
import {createBackend} from '../../functions/src/backend';
import {logFailure} from '../../functions/src/core/log';
import {callOn, postTo} from '../support/serverCalls';
import {freshWorld} from '../support/serverWorld';

const PERSONAL = /Bea|Santos|Liza|Mendoza|ginhawa\.example|917 ?123|12F|Sampaguita/;

/** Vendors quote what they were sent, in the message and in fields beside it. */
function failQuoting() {
  const cause = new TypeError('bea@ginhawa.example is not a valid address');
  const error = new Error('Rejected Bea Santos, +639171234567,\n    at Unit 12F, Sampaguita', {
    cause,
  });
  throw Object.assign(error, {code: 'EENVELOPE', rejected: ['liza@ginhawa.example']});
}

const send = jest.fn();
const world = freshWorld({sms: {send}, mail: {send}});
const logged = () => logger.write.mock.calls.map(([entry]) => entry);
let bea, backend;
beforeEach(async () => {
  jest.resetAllMocks();
  [bea] = await Promise.all([
    world.customer('bea', {phone: '+639171234567'}),
    world.pro(),
    world.staff(),
  ]);
  backend = createBackend(world.ports, world.app);
});
afterEach(() => expect(JSON.stringify(logged())).not.toMatch(PERSONAL));

const distinct = field => [...new Set(logged().map(entry => entry[field]))].sort();

test('a booking that goes well logs nothing', async () => {
  await world.completed(bea);
  expect(logged()).toEqual([]);
});

test('each failure of the gateway is logged with the booking code', async () => {
  world.faults.call = failQuoting;
  const {bookingId} = await world.submit(bea);
  await expect(bea.call('bookings', 'checkPayment', {bookingId})).toBeRefused('gatewayDown');
  await world.pass(15);

  expect(distinct('booking')).toEqual([(await world.booking(bookingId)).code]);
  expect(distinct('message')).toEqual([
    'A follow-up failed',
    'A payment could not be checked',
    'A payment page could not be opened',
    'A timer failed',
    'The gateway did not answer',
  ]);
  expect(logged()[0].error).toMatchObject({code: 'EENVELOPE', cause: {name: 'TypeError'}});
  expect(logged()[0].error.frames[0]).toContain('logs.test.ts');
});

test('each SMS or mail that fails is logged with the booking code', async () => {
  send.mockImplementation(failQuoting);
  const ids = [await world.completed(bea), await world.book(bea)];
  await world.pass(30);

  const bookings = await Promise.all(ids.map(world.booking));
  expect(distinct('kind')).toEqual(['alert', 'receipt', 'unmatchedAlert']);
  expect(distinct('booking')).toEqual(bookings.map(({code}) => code).sort());
});

describe('a programming error', () => {
  let page, code;
  beforeEach(async () => {
    page = await world.submit(bea);
    ({code} = await world.booking(page.bookingId));
    await world.db.doc(paths.booking(page.bookingId)).update({timeline: FieldValue.delete()});
  });
  const error = {
    name: 'TypeError',
    message: "Cannot read properties of undefined (reading 'push')",
    frames: expect.arrayContaining([expect.stringContaining('lifecycle/events.ts')]),
  };

  test('in a call is logged with its action, booking, words and place, and the caller learns none', async () => {
    await expect(callOn(backend.bookings, 'bea', 'cancel', page)).rejects.toMatchObject({
      code: 'internal',
      message: 'internal',
    });
    expect(logged()).toMatchObject([{subject: 'bookings', action: 'cancel', booking: code, error}]);
  });

  test('in a webhook is logged likewise, and the gateway is told to send it again', async () => {
    world.faults.holdWebhook = () => true;
    await world.checkOut(page);
    expect(await postTo(backend.paymentWebhook, world.webhooks[0])).toEqual({status: 500});
    expect(logged()).toMatchObject([{event: 'gatewayAnswered', booking: code, error}]);
  });
});

test.each([
  ['offers/x is used but was not read.', () => new Records(0, String).find(paths.pastOffer('x'))],
  [
    'Cannot use "undefined" as a Firestore value (found in field "area")',
    () => world.db.doc('a/b').set({text: 'Unit 12F', area: undefined}),
  ],
  [undefined, () => void ('Bea Santos'.trim().initial = 'S')],
  [undefined, () => JSON.parse('Bea Santos')],
  [undefined, () => Promise.reject('Bea Santos')],
])('only words that name code are kept from a mistake (%#)', async (message, mistake) => {
  await Promise.resolve()
    .then(mistake)
    .catch(error => logFailure('Failed', {}, error));
  expect(logged()).toMatchObject([{error: {message}}]);
});
