import * as logger from 'firebase-functions/logger';
import {attempt} from '../../dev/sample/jobs';
import {addDays, dayOf, HOUR, startOf} from '../../domain/time';
import {callOn, postTo} from '../support/serverCalls';
import {createServerWorld} from '../support/serverWorld';

const world = createServerWorld();
let entry, order, booking, before;

async function everythingIn(parent) {
  const collections = await parent.listCollections();
  const docs = (await Promise.all(collections.map(each => each.get()))).flatMap(({docs}) => docs);
  const below = await Promise.all(docs.map(({ref}) => everythingIn(ref)));
  return [...docs.map(doc => `${doc.ref.path} ${doc.updateTime.valueOf()}`), ...below.flat()];
}

beforeAll(async () => {
  // The entry runs on the real clock.
  await world.clock.set(Date.now());
  const [bea] = await Promise.all([world.customer(), world.loadCatalogue()]);
  const scheduledAt = startOf(addDays(dayOf(Date.now()), 3)) + 10 * HOUR;
  booking = await world.booking((await world.submit(bea, {scheduledAt})).bookingId);
  order = variantId => world.order(bea, {scheduledAt, variantId});

  for (const name of Object.keys(process.env)) {
    if (/^(WEB|NOMINATIM|SMTP|SERVER|TURN)_/.test(name)) Reflect.deleteProperty(process.env, name);
  }
  process.env.FIREBASE_CONFIG = JSON.stringify({projectId: world.projectId});
  entry = require('../../functions/src');
  before = await everythingIn(world.db);
});
afterAll(() => world.close());

const notSetUp = {code: 'failed-precondition', details: {code: 'notSetUp'}};

describe('the production entry, with nothing configured', () => {
  afterEach(async () => {
    expect(await everythingIn(world.db)).toEqual(before);
    expect(logger.write).not.toHaveBeenCalled();
  });

  test('tells the app that it has no SMS, mail or payments', async () => {
    const {result} = await callOn(entry.accounts, null, 'hello', {});
    expect(result).toMatchObject({sms: false, mail: false, payments: false});
  });

  test.each([
    ['phone', '0917 123 4567'],
    ['email', 'ana@ginhawa.example'],
  ])('refuses to send a code by %s', async (kind, value) => {
    const sent = callOn(entry.accounts, null, 'sendSignInCode', {kind, value, language: 'en'});
    await expect(sent).rejects.toMatchObject(notSetUp);
  });

  test.each(['cleaning-regular-1br', 'aircon-repair'])('refuses to book %s', async variantId => {
    const submitted = callOn(entry.bookings, 'bea', 'submit', await order(variantId));
    await expect(submitted).rejects.toMatchObject(notSetUp);
  });

  test.each(['pay', 'checkPayment', 'choose', 'approveQuote'])('refuses to %s', async action => {
    const {id: bookingId, due, scheduledAt, total} = booking;
    const input = {
      bookingId,
      dueId: due.id,
      pro: 'any',
      scheduledAt,
      total,
      amount: total,
      ...attempt(),
    };
    await expect(callOn(entry.bookings, 'bea', action, input)).rejects.toMatchObject(notSetUp);
  });

  test('takes no webhook for a payment, not even one signed by the stand-in gateway', async () => {
    world.faults.holdWebhook = () => true;
    await world.gateway.decide(booking.paymentIds[0], 'pay');
    expect(await postTo(entry.paymentWebhook, world.webhooks[0])).toEqual({
      status: 400,
      json: {code: 'notSetUp'},
    });
  });
});
