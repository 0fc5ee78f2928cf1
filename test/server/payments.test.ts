import {attempt} from '../../dev/sample/jobs';
import {signedWebhook} from '../../dev/standIns/gateway';
import {paths} from '../../domain/paths';
import {freshWorld} from '../support/serverWorld';
import {at} from '../support/world';

const world = freshWorld();
let bea, tess;
beforeEach(async () => {
  [bea, tess] = await Promise.all([world.customer(), world.staff(), world.pro()]);
});

const WITH_DISHES = {addOnIds: ['dishwashing']};
const statusOf = async id => (await world.booking(id)).status;
const payAgain = async (bookingId, method) =>
  bea.call('bookings', 'pay', {
    bookingId,
    dueId: (await world.booking(bookingId)).due.id,
    ...attempt(method),
  });

describe.each([
  ['a webhook', false],
  ['no webhook', true],
])('with %s', (_, lost) => {
  beforeEach(() => {
    world.faults.holdWebhook = () => lost;
  });

  test.each(['the timer', 'the customer'])(
    'money paid after %s cancelled goes back, once',
    async who => {
      const page = await world.submit(bea, WITH_DISHES);
      if (who === 'the customer') await bea.call('bookings', 'cancel', page);
      await world.pass(40);
      await world.checkOut(page);
      for (const minutes of [5, 5, 60]) await world.pass(minutes);

      expect(await world.moves()).toEqual(['capture 120000', 'refund 120000']);
      expect(await world.payments(page.bookingId)).toMatchObject([{status: 'refunded'}]);
      expect([await statusOf(page.bookingId), await world.offersTo('liza')]).toEqual([
        'cancelled',
        [],
      ]);
      expect(await world.rows(world.db.collection('work'))).toEqual([]);
    },
  );
});

test('the gateway is asked before an unpaid booking is cancelled', async () => {
  world.faults.holdWebhook = () => true;
  const id = await world.book(bea, {...WITH_DISHES, method: 'grabpay'});
  world.faults.call = () => 'down';
  await world.pass(15);
  expect(await statusOf(id)).toBe('requested');

  world.faults.call = () => null;
  await world.pass(1);
  expect([await statusOf(id), await world.moves()]).toEqual(['matching', ['capture 120000']]);
  expect(await world.offersTo('liza')).toHaveLength(1);
});

test('when two pages are paid, the first stands and the second goes back', async () => {
  const gcash = await world.submit(bea, WITH_DISHES);
  await world.pass(4);
  await world.checkOut(await payAgain(gcash.bookingId, 'grabpay'));
  await world.checkOut(gcash);

  expect(await world.payments(gcash.bookingId)).toMatchObject([
    {method: 'gcash', status: 'refunded'},
    {method: 'grabpay', status: 'authorised'},
  ]);
  expect(await world.offersTo('liza')).toHaveLength(1);
});

test('a webhook with a bad signature or another amount is not a payment', async () => {
  const {bookingId} = await world.submit(bea);
  const [{id: paymentId}] = await world.payments(bookingId);
  const report = {
    paymentId,
    providerRef: 'x',
    amount: 1000_00,
    state: 'paid',
    paidAt: at('Fri 08:00'),
    refunds: {},
  };
  const cheaper = signedWebhook({...report, amount: 1_00});

  await expect(world.deliver({...cheaper, body: JSON.stringify(report)})).toBeRefused('notAllowed');
  await world.deliver(cheaper);
  expect(await statusOf(bookingId)).toBe('requested');
});

test('a booking outlives a gateway that is down at submit, and can be paid afterwards', async () => {
  world.faults.call = () => 'down';
  const {bookingId, checkoutUrl} = await world.submit(bea);
  expect(checkoutUrl).toBeNull();
  await expect(payAgain(bookingId, 'card')).toBeRefused('gatewayDown');
  world.faults.call = () => null;
  await world.checkOut(await payAgain(bookingId, 'card'));
  await world.accept(bookingId);
  await world.pass(20);
  expect((await world.payments(bookingId)).map(({status}) => status)).toEqual([
    'failed',
    'failed',
    'authorised',
  ]);
});

test('a card hold is captured a day before it would lapse, and a cancellation then refunds it', async () => {
  const bookingId = await world.assigned(bea, {
    method: 'card',
    scheduledAt: at('2027-01-30 10:00'),
  });
  await world.goTo('Wed 08:00');
  await bea.call('bookings', 'cancel', {bookingId});
  expect(await world.moves()).toEqual(['hold 100000', 'capture 100000', 'refund 100000']);
});

test('a capture whose reply was lost is repeated with the same key', async () => {
  const id = await world.assigned(bea, {method: 'card'});
  Object.assign(world.faults, {call: () => 'lostReply', holdWebhook: () => true});
  await world.finish(id);
  world.faults.call = () => null;
  await world.pass(1);
  expect(await world.payments(id)).toMatchObject([{status: 'captured'}]);
  expect(await world.moves()).toEqual(['hold 100000', 'capture 100000']);
});

test('a refused capture leaves the job completed and goes to staff, who can try again', async () => {
  const bookingId = await world.assigned(bea, {method: 'card'});
  world.faults.call = name => (name === 'capture' ? 'refused' : null);
  await world.finish(bookingId);
  expect(await statusOf(bookingId)).toBe('completed');
  expect(await world.openCases()).toMatchObject([{kind: 'captureStuck', amount: 1000_00}]);

  world.faults.call = () => null;
  await tess.call('staff', 'retryMoney', {bookingId});
  expect([await world.openCases(), await world.moves()]).toEqual([
    [],
    ['hold 100000', 'capture 100000'],
  ]);
});

describe('a refund that fails', () => {
  let bookingId;
  beforeEach(async () => {
    world.faults.refund = () => 'failed';
    bookingId = await world.book(bea, WITH_DISHES);
    await world.pass(30);
    world.faults.refund = () => 'done';
  });
  const moneyCases = async () => (await world.openCases()).filter(({amount}) => amount);

  test('is not shown as refunded, stands before staff, and goes back once on a retry', async () => {
    expect(await world.payments(bookingId)).toMatchObject([
      {status: 'authorised', refundStatus: 'failed'},
    ]);
    expect(await world.newsFor('bea')).not.toContain('refunded');
    expect(await moneyCases()).toMatchObject([{kind: 'refundStuck', amount: 1200_00}]);

    await Promise.all([1, 2].map(() => tess.call('staff', 'retryMoney', {bookingId})));
    expect(await world.moves()).toEqual(['capture 120000', 'refund 120000']);
    expect(await moneyCases()).toEqual([]);
  });

  test('counts toward paying again, so that only a difference is asked for', async () => {
    const choice = {bookingId, pro: 'any', scheduledAt: at('Fri 14:00'), total: 1400_00};
    await world.checkOut(await bea.call('bookings', 'choose', {...choice, ...attempt()}));
    await world.finish(await world.accept(bookingId));
    expect(await world.moves()).toEqual(['capture 120000', 'capture 20000']);
    expect(await moneyCases()).toEqual([]);
  });
});

describe("staff's refunds", () => {
  let refund, bookingId;
  beforeEach(async () => {
    bookingId = await world.completed(bea, {...WITH_DISHES, method: 'card'});
    const [{id: paymentId}] = await world.payments(bookingId);
    refund = (requestId, amount, payout = 960_00) =>
      tess.call('staff', 'refund', {
        bookingId,
        paymentId,
        requestId,
        amount,
        payout,
        reason: 'Missed a room',
      });
  });

  test('a double tap refunds once, though the webhook beats the reply', async () => {
    await Promise.all([refund('tap', 1200_00), refund('tap', 1200_00)]);
    await expect(refund('later', 1)).toBeRefused('refundTooLarge');
    expect(await world.moves()).toEqual(['hold 120000', 'capture 120000', 'refund 120000']);
    expect(await world.payments(bookingId)).toMatchObject([
      {status: 'refunded', refunds: [{status: 'done'}]},
    ]);
  });

  test('partial ones never add up to more than was paid', async () => {
    await refund('a', 700_00);
    expect(await world.payments(bookingId)).toMatchObject([{status: 'captured'}]);
    await expect(refund('b', 500_01)).toBeRefused('refundTooLarge', {max: 500_00});
  });

  test('a change to the payout of a paid week goes into the next', async () => {
    await world.goTo('Mon 09:00');
    await world.db.doc(paths.payout('liza_2027-01-04')).update({paidAt: at('Mon 09:00')});
    await refund('a', 200_00, 800_00);
    expect(await world.rows(world.db.collection('payouts'))).toMatchObject([
      {week: '2027-01-04', total: 960_00},
      {week: '2027-01-11', total: -160_00},
    ]);
  });
});
