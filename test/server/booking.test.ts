import {HOME} from '../../dev/sample/people';
import {portrait} from '../../dev/sample/portraits';
import {paths} from '../../domain/paths';
import {timeText} from '../../domain/timeText';
import {freshWorld} from '../support/serverWorld';
import {at} from '../support/world';

const world = freshWorld();
let bea, liza;
beforeEach(async () => {
  [bea, liza] = await Promise.all([world.customer(), world.pro()]);
});

const bookings = () => world.rows(world.db.collection('bookings'));

describe('submitting', () => {
  test('a card is held at submit and captured once, at completion', async () => {
    const id = await world.assigned(bea, {addOnIds: ['dishwashing'], method: 'card'});
    expect(await world.payments(id)).toMatchObject([{status: 'authorised', amount: 1200_00}]);
    await world.finish(id);

    expect(await world.moves()).toEqual(['hold 120000', 'capture 120000']);
    expect(await world.payments(id)).toMatchObject([{status: 'captured'}]);
    expect(await world.get(paths.payout('liza_2027-01-04'))).toMatchObject({total: 960_00});
    expect((await world.get(paths.provider('liza'))).holds).toEqual({});
    expect(await world.rows(world.db.collection('work'))).toEqual([]);
  });

  test('the same request, sent twice at once, makes one booking and one payment page', async () => {
    const order = await world.order(bea);
    const [first, second] = await Promise.all(
      [1, 2].map(() => bea.call('bookings', 'submit', order)),
    );
    expect(second).toEqual(first);
    expect(await bookings()).toHaveLength(1);
    expect(await world.gateway.entries()).toHaveLength(1);
  });

  test('a total that the customer did not see books nothing', async () => {
    const order = await world.order(bea);
    await world.editCatalogue('cleaning', order.variantId, {priceMin: 1100_00, priceMax: 1100_00});
    await expect(bea.call('bookings', 'submit', order)).toBeRefused('totalChanged', {
      total: 1100_00,
    });
    expect(await bookings()).toEqual([]);
  });

  test.each([
    ['a variant that is gone', {variantId: 'cleaning-gone'}, 'variantRetired'],
    ["another category's add-on", {addOnIds: ['hot-stones']}, 'addOnUnavailable'],
    ['a past slot', {scheduledAt: at('Fri 07:00')}, 'slotPast'],
    ['too little notice', {scheduledAt: at('Fri 09:30')}, 'slotTooSoon'],
    ['a job that ends after hours', {scheduledAt: at('Sat 17:30')}, 'slotOffHours'],
    ['a start between slots', {scheduledAt: at('Sat 10:10')}, 'slotOffHours'],
    ['a day 31 days ahead', {scheduledAt: at('2027-02-08 10:00')}, 'slotTooFar'],
    ['501 characters of notes', {notes: 'x'.repeat(501)}, 'tooLong'],
    ['a pin at 0,0', {address: {...HOME, lat: 0, lng: 0}}, 'outsideArea'],
    [
      'a pin in Antipolo that claims Makati',
      {address: {...HOME, lat: 14.586, lng: 121.176}},
      'outsideArea',
    ],
    ['an answer that is not offered', {answers: {pets: ['tiger']}}, 'answerInvalid'],
  ])('%s is refused by name', async (_, change, code) => {
    const order = {...(await world.order(bea)), ...change};
    await expect(bea.call('bookings', 'submit', order)).toBeRefused(code);
    expect(await bookings()).toEqual([]);
  });

  test('a health question must be answered, and some answers stop the booking', async () => {
    const massage = answers => world.submit(bea, {variantId: 'massage-swedish-60', answers});
    await expect(massage({health: []})).toBeRefused('answerMissing');
    await expect(massage({health: ['pregnant']})).toBeRefused('answerBlocks');
  });

  test('an offer holds no name, address, note, photo or health answer', async () => {
    const photos = [portrait('man', 1)];
    const answers = {health: ['diabetes']};
    const id = await world.book(bea, {
      variantId: 'nails-foot-spa',
      notes: 'Blue gate',
      answers,
      photos,
    });
    const offers = await world.offersTo('liza');
    expect(offers).toMatchObject([{payoutMin: 400_00, locality: {city: 'Makati'}, distanceKm: 2}]);
    expect(JSON.stringify(offers)).not.toMatch(/Bea|12F|Blue gate|diabetes|14\.565|\/9j\//);
    expect(JSON.stringify([await world.booking(id), await world.get(paths.visit(id))])).not.toMatch(
      /diabetes/i,
    );
    expect((await world.get(paths.health(id))).answers[0].warnings).toHaveLength(1);
  });

  test("a repeat with another way to pay never opens the first one's page", async () => {
    const order = await world.order(bea, {method: 'gcash'});
    const {bookingId} = await bea.call('bookings', 'submit', order);
    expect(await bea.call('bookings', 'submit', {...order, method: 'grabpay'})).toEqual({
      bookingId,
      checkoutUrl: null,
    });
  });

  test('same-day follows the date in Manila while it is still yesterday in UTC', async () => {
    await world.goTo('Tue 07:00');
    const id = await world.book(bea, {scheduledAt: at('Tue 11:00')});
    const offers = await world.offersTo('liza');
    await world.accept(id);
    const scheduledAt = Date.parse('2027-01-12T03:00:00Z');
    await bea.call('bookings', 'askForHelp', {bookingId: id, requestId: 'r', message: 'Parking?'});
    expect([offers, await world.openCases()]).toMatchObject([[{scheduledAt}], [{scheduledAt}]]);
    expect(timeText('en').dayAndTime(scheduledAt)).toBe('Tue, 12 Jan · 11:00 AM');
    expect(await world.booking(id)).toMatchObject({
      sameDay: true,
      total: 1200_00,
      day: '2027-01-12',
      scheduledAt,
    });
  });

  test('a slot that went stale on the review screen is refused by the clock of the server', async () => {
    await bea.call('rewards', 'claimReferral', {
      code: (await world.get(paths.customer((await world.customer('ana')).id))).referralCode,
    });
    await world.goTo('Fri 11:58');
    const cleaning = await world.order(bea, {scheduledAt: at('Fri 15:00')});
    const massage = await world.order(bea, {
      variantId: 'massage-thai-60',
      scheduledAt: at('Fri 15:00'),
    });
    await world.goTo('Fri 12:01');
    await expect(bea.call('bookings', 'submit', cleaning)).toBeRefused('sameDayClosed');
    await world.goTo('Fri 15:10');
    await expect(bea.call('bookings', 'submit', massage)).toBeRefused('slotPast');

    expect([await bookings(), world.gatewayCalls]).toEqual([[], []]);
    expect(await world.discountsOf('bea')).toMatchObject([{status: 'available'}]);
  });

  test('an eleventh open booking is refused until one is cancelled', async () => {
    let last;
    for (let count = 0; count < 10; count++) last = await world.submit(bea);
    await expect(world.submit(bea)).toBeRefused('tooManyOpen');
    await bea.call('bookings', 'cancel', last);
    expect((await world.submit(bea)).checkoutUrl).toContain('gateway');
  });
});

describe('the visit', () => {
  test('a pro sets off from 3 hours before, and begins from 1 hour before', async () => {
    const bookingId = await world.assigned(bea);
    const step = step => liza.call('bookings', 'step', {bookingId, step});
    await world.goTo('Sat 06:59');
    await expect(step('setOff')).toBeRefused('tooEarlyToSetOff');
    await world.goTo('Sat 07:00');
    await expect(step('arrive')).toBeRefused('movedOn');
    await step('setOff');
    await step('arrive');
    await expect(step('start')).toBeRefused('tooEarlyToStart');
    await world.goTo('Sat 09:00');
    await step('start');
    expect((await world.booking(bookingId)).status).toBe('in_progress');
  });

  test.each([
    [true, 'Sun 10:00', 650_00],
    [false, 'Tue 10:00', 500_00],
  ])('laundry with same-day %s is promised back by %s', async (sameDay, promised, total) => {
    const id = await world.assigned(bea, {variantId: 'laundry-fold-8kg', sameDay});
    expect(await world.booking(id)).toMatchObject({returnBy: at(promised), total});
    await expect(world.steps(id, 'setOff', 'arrive', 'start', 'complete')).toBeRefused('movedOn');
    await world.goTo(promised);
    expect(await world.openCases()).toMatchObject([{kind: 'returnLate'}]);
    await world.steps(id, 'deliver', 'complete');
    expect(await world.openCases()).toEqual([]);
  });

  test('reminders come the evening before and 3 hours before, once each', async () => {
    await world.assigned(bea);
    for (const time of ['Fri 18:00', 'Fri 18:01', 'Sat 07:00', 'Sat 07:01']) await world.goTo(time);
    expect(await world.newsFor('bea')).toEqual(['proAssigned', 'reminderEve', 'reminderSoon']);
  });

  test('chat closes 24 hours after completion, and then no deadline is left', async () => {
    const id = await world.completed(bea);
    await world.goTo('Sun 09:59');
    expect((await world.booking(id)).chatOpen).toBe(true);
    await world.goTo('Sun 10:00');
    expect(await world.booking(id)).toMatchObject({chatOpen: false, dueAt: null});
  });

  test('staff hear of a pro who has not set off by the start, until they do', async () => {
    const id = await world.assigned(bea);
    await world.goTo('Sat 10:00');
    expect(await world.openCases()).toMatchObject([{kind: 'proLate'}]);
    await world.steps(id, 'setOff');
    expect(await world.openCases()).toEqual([]);
    await world.goTo('Sat 15:00');
    expect(await world.openCases()).toMatchObject([{kind: 'unfinished'}]);
  });
});
