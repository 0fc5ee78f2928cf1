import {attempt} from '../../dev/sample/jobs';
import {signedWebhook} from '../../dev/standIns/gateway';
import {freshWorld} from '../support/serverWorld';
import {at} from '../support/world';

const world = freshWorld();
let bea, tess;
beforeEach(async () => {
  [bea, tess] = await Promise.all([world.customer(), world.staff(), world.pro()]);
});

const WITH_DISHES = {addOnIds: ['dishwashing']};
const statusOf = async id => (await world.booking(id)).status;
const timelineOf = async (id, wanted) =>
  (await world.booking(id)).timeline.filter(({type}) => type === wanted);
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
      await world.pass(5);
      if (who === 'the customer') await bea.call('bookings', 'cancel', page);
      await world.pass(10);
      expect(await statusOf(page.bookingId)).toBe('cancelled');
      await world.pass(25);
      await world.checkOut(page);
      for (const minutes of [5, 5, 60]) await world.pass(minutes);

      expect(await world.moves()).toEqual(['capture 120000', 'refund 120000']);
      expect(await world.payments(page.bookingId)).toMatchObject([{status: 'refunded'}]);
      expect(await timelineOf(page.bookingId, 'refunded')).toMatchObject([{amount: 1200_00}]);
      expect(await world.newsFor('bea')).toContain('refunded');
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
  const {bookingId: id, ...page} = await world.submit(bea, {...WITH_DISHES, method: 'grabpay'});
  await world.pass(3);
  await world.checkOut(page);
  world.faults.call = () => 'down';
  await world.pass(12);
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
  await world.pass(2);
  await world.checkOut(gcash);

  expect(await world.moves()).toEqual(['capture 120000', 'refund 120000', 'capture 120000']);
  expect(await world.booking(gcash.bookingId)).toMatchObject({
    status: 'matching',
    due: null,
    method: 'grabpay',
    round: {endsAt: at('Fri 08:34')},
  });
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

test.each([
  ['paid', null, 'matching'],
  ['declined', at('Fri 08:00'), 'requested'],
])(
  'a report of %s is taken at its word when its time of payment is %s',
  async (state, paidAt, status) => {
    const {bookingId} = await world.submit(bea);
    const [{id: paymentId, amount}] = await world.payments(bookingId);
    await world.deliver(
      signedWebhook({paymentId, amount, state, paidAt, providerRef: 'x', refunds: {}}),
    );
    expect(await statusOf(bookingId)).toBe(status);
  },
);

test('a stale request to pay opens no page, once another amount is due', async () => {
  const {bookingId, ...page} = await world.submit(bea);
  const stale = {bookingId, dueId: (await world.booking(bookingId)).due.id, ...attempt()};
  world.faults.call = () => 'down';
  await expect(bea.call('bookings', 'pay', stale)).toBeRefused('gatewayDown');
  world.faults.call = () => null;
  await world.checkOut(page);
  await world.pass(30);
  await tess.call('staff', 'assign', {bookingId, providerId: 'liza'});

  expect(await bea.call('bookings', 'pay', stale)).toEqual({checkoutUrl: null});
  await expect(bea.call('bookings', 'pay', {...stale, ...attempt()})).toBeRefused('movedOn');
  expect(await world.gateway.entries()).toHaveLength(1);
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
