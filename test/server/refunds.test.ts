import {attempt} from '../../dev/sample/jobs';
import {paths} from '../../domain/paths';
import {freshWorld} from '../support/serverWorld';
import {at} from '../support/world';

const world = freshWorld();
let bea, tess;
beforeEach(async () => {
  [bea, tess] = await Promise.all([world.customer(), world.staff(), world.pro()]);
});

const WITH_DISHES = {addOnIds: ['dishwashing']};
const moneyCases = async () => (await world.openCases()).filter(({amount}) => amount);
const refundNews = async () => (await world.newsFor('bea')).filter(kind => kind === 'refunded');

describe('a refund that fails', () => {
  let bookingId;
  beforeEach(async () => {
    world.faults.refund = () => 'failed';
    bookingId = await world.book(bea, WITH_DISHES);
    await world.pass(30);
    world.faults.refund = () => 'done';
  });

  test('is not shown as refunded, stands before staff, and goes back once on a retry', async () => {
    expect(await world.payments(bookingId)).toMatchObject([
      {status: 'authorised', refundStatus: 'failed'},
    ]);
    expect(await refundNews()).toEqual([]);
    expect((await world.booking(bookingId)).timeline.map(({type}) => type)).not.toContain(
      'refunded',
    );
    expect(await moneyCases()).toMatchObject([{kind: 'refundStuck', amount: 1200_00}]);

    await Promise.all([1, 2].map(() => tess.call('staff', 'retryMoney', {bookingId})));
    expect(await world.moves()).toEqual(['capture 120000', 'refund 120000']);
    expect(await world.payments(bookingId)).toMatchObject([{status: 'refunded'}]);
    expect(await refundNews()).toHaveLength(1);
    expect(await moneyCases()).toEqual([]);
  });

  test('can be sent another way, and is then neither retried nor counted as paid', async () => {
    const [{id: paymentId}] = await world.payments(bookingId);
    const settle = amount =>
      tess.call('staff', 'settleByHand', {
        bookingId,
        paymentId,
        amount,
        reason: 'Bank transfer 4471',
      });
    await expect(settle(1000_00)).toBeRefused('movedOn');
    await settle(1200_00);
    await expect(settle(1200_00)).toBeRefused('movedOn');
    await tess.call('staff', 'retryMoney', {bookingId});
    expect(await world.payments(bookingId)).toMatchObject([{returnedByHand: 1200_00, refunds: []}]);
    expect([await world.moves(), await moneyCases()]).toEqual([['capture 120000'], []]);

    await tess.call('staff', 'assign', {bookingId, providerId: 'liza'});
    expect((await world.booking(bookingId)).due.amount).toBe(1200_00);
  });

  test('counts toward paying again, so that only a difference is asked for', async () => {
    const choice = {bookingId, pro: 'any', scheduledAt: at('Fri 14:00'), total: 1400_00};
    await world.checkOut(await bea.call('bookings', 'choose', {...choice, ...attempt()}));
    await world.finish(await world.accept(bookingId));
    expect(await world.moves()).toEqual(['capture 120000', 'capture 20000']);
    expect(await moneyCases()).toEqual([]);
  });
});

test('a refund that fails after the total fell due again pays that total', async () => {
  world.faults.refund = () => 'pending';
  const bookingId = await world.book(bea);
  await world.pass(30);
  await tess.call('staff', 'assign', {bookingId, providerId: 'liza'});
  expect((await world.booking(bookingId)).due).toMatchObject({amount: 1000_00});

  world.faults.refund = () => 'failed';
  await world.pass(5);
  expect(await world.booking(bookingId)).toMatchObject({status: 'assigned', due: null});
  await world.finish(bookingId);
  expect([await world.moves(), await moneyCases()]).toEqual([['capture 100000'], []]);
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

  test('one that is under way is not made again because the gateway refused its repeat', async () => {
    world.faults.refund = () => 'pending';
    await refund('a', 300_00);
    world.faults.call = name => (name === 'refund' ? 'refused' : null);
    await world.pass(1);
    Object.assign(world.faults, {call: () => null, refund: () => 'done'});
    await tess.call('staff', 'retryMoney', {bookingId});
    await world.pass(5);
    expect(await world.gateway.entries()).toMatchObject([
      {refunds: [{amount: 300_00, status: 'done'}]},
    ]);
  });

  test('all that waits on a silent gateway stands before staff, whose retry asks at once', async () => {
    world.faults.call = () => 'down';
    await refund('a', 300_00);
    await refund('b', 200_00);
    await world.pass(60);
    expect(await moneyCases()).toMatchObject([{kind: 'refundStuck', amount: 500_00}]);

    world.faults.call = () => null;
    await tess.call('staff', 'retryMoney', {bookingId});
    expect((await world.moves()).slice(2)).toEqual(['refund 30000', 'refund 20000']);
    expect(await moneyCases()).toEqual([]);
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

test('a card that never paid for a completed job can be written off, and the pro keeps their pay', async () => {
  world.faults.call = name => (name === 'capture' ? 'refused' : null);
  const bookingId = await world.completed(bea, {method: 'card'});
  const [{id: paymentId}] = await world.payments(bookingId);
  await tess.call('staff', 'settleByHand', {
    bookingId,
    paymentId,
    amount: 1000_00,
    reason: 'Card closed',
  });

  expect(await world.payments(bookingId)).toMatchObject([
    {status: 'failed', kept: 0, writtenOff: 1000_00},
  ]);
  expect(await moneyCases()).toEqual([]);
  expect((await world.booking(bookingId)).payout).toBe(800_00);
});
