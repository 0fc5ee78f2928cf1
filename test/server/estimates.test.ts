import {attempt} from '../../dev/sample/jobs';
import {phaseOf} from '../../domain/lifecycle/phase';
import {freshWorld} from '../support/serverWorld';

const world = freshWorld();

describe('an estimate', () => {
  let bea, liza, bookingId;
  const quote = amount => liza.call('bookings', 'quote', {bookingId, amount, reason: 'Capacitor'});
  const approve = amount =>
    bea.call('bookings', 'approveQuote', {bookingId, amount, ...attempt('card')});
  beforeEach(async () => {
    [bea, liza] = await Promise.all([world.customer(), world.pro()]);
    bookingId = await world.assigned(bea, {variantId: 'aircon-repair'});
    await world.steps(bookingId, 'setOff', 'arrive', 'start');
  });

  test('cannot be completed until its final price is approved and paid', async () => {
    await expect(world.steps(bookingId, 'complete')).toBeRefused('movedOn');
    await expect(quote(99_99)).toBeRefused('quoteOutOfBounds');
    await quote(2000_00);
    await quote(2500_00);
    await expect(approve(2000_00)).toBeRefused('quoteChanged');
    const page = await approve(2500_00);
    await expect(world.steps(bookingId, 'complete')).toBeRefused('movedOn');

    await world.pass(15);
    expect(await world.openCases()).toMatchObject([{kind: 'quoteUnpaid'}]);
    await world.pass(5);
    await world.checkOut(page);
    expect(await world.moves()).toEqual(['hold 250000', 'capture 250000']);
    expect(await world.openCases()).toEqual([]);
    expect(phaseOf(await world.booking(bookingId))).toBe('working');
  });

  test('tells the customer once of a price that was sent twice', async () => {
    await quote(2500_00);
    await quote(2500_00);
    expect((await world.newsFor('bea')).filter(kind => kind === 'quoteReady')).toHaveLength(1);
  });

  test('can still be paid after the pro has used up their corrections', async () => {
    for (let count = 1; count <= 30; count++) await quote(count * 100_00);
    await expect(quote(2500_00)).toBeRefused('tooManyAttempts');
    await world.checkOut(await approve(3000_00), 'decline');
    const {due} = await world.booking(bookingId);
    await world.checkOut(
      await bea.call('bookings', 'pay', {bookingId, dueId: due.id, ...attempt()}),
    );
    expect(await world.moves()).toEqual(['capture 300000']);
  });

  test('is cancelled at no charge when the price is rejected', async () => {
    await quote(9000_00);
    await world.pass(60);
    expect(await world.openCases()).toMatchObject([{kind: 'quoteUnanswered'}]);
    await bea.call('bookings', 'rejectQuote', {bookingId});
    expect(await world.booking(bookingId)).toMatchObject({
      cancellation: {cause: 'quoteRejected'},
      total: 0,
    });
    expect([world.gatewayCalls, await world.openCases()]).toEqual([[], []]);
  });

  test('is paid once when the return, the webhook and its repeat all report the payment', async () => {
    await quote(2500_00);
    world.faults.holdWebhook = () => true;
    await world.checkOut(await approve(2500_00));
    await Promise.all([
      bea.call('bookings', 'checkPayment', {bookingId}),
      world.deliver(world.webhooks[0]),
    ]);
    await world.pass(1);
    for (const webhook of [...world.webhooks].reverse()) await world.deliver(webhook);

    expect(await world.moves()).toEqual(['hold 250000', 'capture 250000']);
    expect(await world.payments(bookingId)).toMatchObject([{status: 'captured', refunds: []}]);
    expect(
      (await world.booking(bookingId)).timeline.filter(({type}) => type === 'paid'),
    ).toHaveLength(1);
    for (const id of ['bea', 'liza']) {
      expect((await world.newsFor(id)).filter(kind => kind === 'paid')).toHaveLength(1);
    }
  });
});
