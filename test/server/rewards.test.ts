import {attempt} from '../../dev/sample/jobs';
import {paths} from '../../domain/paths';
import {freshWorld} from '../support/serverWorld';
import {at} from '../support/world';

const world = freshWorld();
let bea, ana, liza;
beforeEach(async () => {
  [bea, ana, liza] = await Promise.all([
    world.customer(),
    world.customer('ana', {name: 'Ana Cruz'}),
    world.pro(),
  ]);
});

const codeOf = async id => (await world.get(paths.customer(id))).referralCode;
const claim = (customer, code) => customer.call('rewards', 'claimReferral', {code});
const startAtNine = () => world.db.doc(paths.customer('bea')).update({completedCount: 9});

describe('a loyalty discount', () => {
  beforeEach(async () => {
    await startAtNine();
    await world.completed(bea);
    world.gatewayCalls.length = 0;
  });
  const newMoves = async () => (await world.moves()).slice(1);

  test('goes to one of two bookings submitted at once, and the other is told its real total', async () => {
    const orders = [await world.order(bea), await world.order(bea)];
    const results = await Promise.allSettled(
      orders.map(order => bea.call('bookings', 'submit', order)),
    );
    const [won] = results.filter(({value}) => value);
    expect(results.filter(({reason}) => reason)).toMatchObject([
      {reason: {code: 'totalChanged', params: {total: 1000_00}}},
    ]);
    await world.checkOut(won.value);
    await world.book(bea, {total: 1000_00});
    expect(await newMoves()).toEqual(['capture 60000', 'capture 100000']);
    expect(await world.discountsOf('bea')).toMatchObject([{usedOnBookingId: won.value.bookingId}]);
  });

  test('is tied to its booking while that is still unpaid', async () => {
    const second = await world.order(bea);
    const {bookingId} = await world.submit(bea);
    await expect(bea.call('bookings', 'submit', second)).toBeRefused('totalChanged', {
      total: 1000_00,
    });
    expect((await world.gateway.entries()).slice(1)).toMatchObject([{amount: 600_00}]);
    expect(await world.discountsOf('bea')).toMatchObject([{usedOnBookingId: bookingId}]);
  });

  test('stays with its booking through a declined card and a retry', async () => {
    const page = await world.submit(bea, {method: 'card'});
    await world.checkOut(page, 'decline');
    await world.pass(5);
    const {id: bookingId, due} = await world.booking(page.bookingId);
    expect(due.declined).toBe(true);
    await world.checkOut(
      await bea.call('bookings', 'pay', {bookingId, dueId: due.id, ...attempt()}),
    );
    expect(await world.payments(bookingId)).toMatchObject([
      {status: 'failed'},
      {status: 'authorised', amount: 600_00},
    ]);
    expect((await world.booking(bookingId)).status).toBe('matching');
    expect(await newMoves()).toEqual(['capture 60000']);
  });

  test('comes back when a declined payment is never retried', async () => {
    const page = await world.submit(bea, {method: 'card'});
    await world.checkOut(page, 'decline');
    await world.pass(14);
    expect((await world.booking(page.bookingId)).status).toBe('requested');
    await world.pass(1);
    expect((await world.booking(page.bookingId)).status).toBe('cancelled');
    expect(await world.discountsOf('bea')).toMatchObject([
      {status: 'available', usedOnBookingId: null},
    ]);
  });

  test('that covers the whole price never reaches the gateway, cancelled or completed', async () => {
    const laundry = {variantId: 'laundry-fold-5kg'};
    const {bookingId, checkoutUrl} = await world.submit(bea, laundry);
    expect([checkoutUrl, await world.booking(bookingId)]).toMatchObject([
      null,
      {status: 'matching', total: 0, discount: 380_00, due: null},
    ]);
    await bea.call('bookings', 'cancel', {bookingId});
    expect(await world.discountsOf('bea')).toMatchObject([{status: 'available'}]);

    expect(await world.booking(await world.completed(bea, laundry))).toMatchObject({
      total: 0,
      payout: 304_00,
    });
    expect(world.gatewayCalls).toEqual([]);
  });
});

describe('a referral', () => {
  test('is read however the code is typed, and rewarded once, at the first completion', async () => {
    const code = await codeOf('bea');
    await claim(ana, ` ${code.slice(0, 4).toLowerCase()} – ${code.slice(4)} `);
    const [first, second] = [
      await world.assigned(ana),
      await world.assigned(ana, {scheduledAt: at('Sun 10:00')}),
    ];
    expect([(await world.booking(first)).total, (await world.booking(second)).total]).toEqual([
      900_00, 1000_00,
    ]);
    await world.finish(first);
    await world.finish(second);
    expect(await world.get(paths.referral('ana'))).toMatchObject({
      status: 'rewarded',
      refereeName: 'Ana C.',
    });
    expect((await world.get(paths.customer('bea'))).rewardedReferrals).toBe(1);
  });

  test('is refused as own, second, unknown or too late, in that order', async () => {
    await claim(ana, await codeOf('bea'));
    await Promise.all([world.submit(ana), world.submit(bea)]);
    await expect(claim(ana, await codeOf('ana'))).toBeRefused('codeOwn');
    await expect(claim(ana, 'AAAAAAAA')).toBeRefused('codeSecond');
    await expect(claim(bea, 'AAAAAAAA')).toBeRefused('codeUnknown');
    await expect(claim(bea, await codeOf('ana'))).toBeRefused('codeTooLate');
  });

  test("racing the referrer's own tenth completion issues one discount", async () => {
    await Promise.all([startAtNine(), claim(ana, await codeOf('bea')), world.pro('rosa')]);
    const ids = [await world.assigned(bea), await world.assigned(ana)];
    for (const id of ids) await world.steps(id, 'setOff', 'arrive', 'start');
    await Promise.all(ids.map(id => world.steps(id, 'complete')));
    expect(await world.get(paths.customer('bea'))).toMatchObject({
      completedCount: 10,
      rewardedReferrals: 1,
    });
    expect(await world.discountsOf('bea')).toMatchObject([{kind: 'loyalty', amount: 400_00}]);
  });
});

describe('ratings', () => {
  const rate = (bookingId, stars, customer = bea) =>
    customer.call('rewards', 'rate', {bookingId, stars, tags: [], comment: 'Salamat'});

  test('keep the average exact under ratings and edits made at once', async () => {
    const ids = [];
    for (let count = 0; count < 3; count++) ids.push(await world.completed(bea));
    await rate(ids[0], 1);
    await Promise.all([rate(ids[0], 5), rate(ids[1], 4), rate(ids[2], 4)]);
    expect(await world.get(paths.proCard('liza'))).toMatchObject({
      ratingAvg: 13 / 3,
      ratingCount: 3,
    });
    expect((await world.get(paths.provider('liza'))).score).toBe((13 / 3) * Math.log(4));

    const reviews = await world.rows(world.db.collection('proCards/liza/reviews'));
    expect(reviews.map(review => Object.keys(review).sort().join())).toEqual(
      Array(3).fill('categoryName,comment,id,stars,tags,week'),
    );
  });

  test('are for the customer of a completed booking, and can be edited for 7 days from the first', async () => {
    const id = await world.assigned(bea);
    await expect(rate(id, 5)).toBeRefused('notCompleted');
    await world.finish(id);
    await expect(rate(id, 1, ana)).toBeRefused('notFound');
    await expect(rate(id, 5, liza)).toBeRefused('notAllowed');
    await rate(id, 3);
    await world.goTo('2027-01-16 10:00');
    await rate(id, 4);
    await world.pass(1);
    await expect(rate(id, 5)).toBeRefused('ratingClosed');
  });
});

test('a blocked pro gets no offer until the block is undone', async () => {
  await world.completed(bea);
  await bea.call('rewards', 'blockPro', {providerId: 'liza', blocked: true});
  const id = await world.book(bea);
  expect((await world.booking(id)).round.offer).toBeNull();
  await bea.call('rewards', 'blockPro', {providerId: 'liza', blocked: false});
  await world.pass(1);
  expect((await world.openOffer(id)).pro.id).toBe('liza');
});

test('a pro can be blocked before any visit, and unblocked after they have left', async () => {
  const block = (providerId, blocked) => bea.call('rewards', 'blockPro', {providerId, blocked});
  const blockedIds = async () => (await world.get(paths.customer('bea'))).blockedProviderIds;
  await expect(block('ana', true)).toBeRefused('notFound');
  await block('liza', true);
  expect(await blockedIds()).toEqual(['liza']);
  await world.db.doc(paths.proCard('liza')).delete();
  await block('liza', false);
  expect(await blockedIds()).toEqual([]);
});
