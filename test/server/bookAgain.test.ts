import {attempt} from '../../dev/sample/jobs';
import {LAUNCH_CATALOGUE} from '../../domain/catalogue';
import {paths} from '../../domain/paths';
import {freshWorld} from '../support/serverWorld';
import {at} from '../support/world';

const world = freshWorld();
let bea, liza;
beforeEach(async () => {
  [bea, liza] = await Promise.all([world.customer(), world.pro()]);
});

const reprice = (variantId, price, more = {}) =>
  world.editCatalogue(variantId.split('-')[0], variantId, {
    priceMin: price,
    priceMax: price,
    ...more,
  });
const addBetterPro = () => world.pro('star', {rating: [5, 300]});

test.each(LAUNCH_CATALOGUE.map(({defaultVariantId}) => defaultVariantId))(
  '%s is offered again to the same pro alone, at the same price',
  async variantId => {
    const rebookOf = await world.completed(bea, {variantId});
    const {total} = await world.booking(rebookOf);
    await Promise.all([reprice(variantId, 9999_00), addBetterPro()]);

    const id = await world.book(bea, {variantId, rebookOf, total, scheduledAt: at('Tue 10:00')});
    const offer = (await world.offersTo('liza')).find(({bookingId}) => bookingId === id);
    expect(offer).toMatchObject({askedFor: true, earlierVisits: 1, payoutMin: total * 0.8});
    expect(await world.offersTo('star')).toEqual([]);
  },
);

test("down a chain, kept add-ons and the surcharge keep their price, and new add-ons cost today's", async () => {
  const first = await world.completed(bea, {addOnIds: ['dishwashing']});
  await reprice('cleaning-regular-1br', 700_00, {sameDaySurcharge: 900_00});
  await world.editCatalogue('cleaning', 'dishwashing', {price: 333_00});
  await world.editCatalogue('cleaning', 'inside-fridge', {price: 270_00});
  const second = await world.completed(bea, {
    rebookOf: first,
    addOnIds: ['dishwashing'],
    total: 1200_00,
  });

  await world.goTo('Mon 08:00');
  const addOnIds = ['dishwashing', 'inside-fridge'];
  const third = await world.book(bea, {rebookOf: second, addOnIds, scheduledAt: at('Mon 13:00')});
  expect(await world.booking(third)).toMatchObject({
    basePrice: 1000_00,
    addOnTotal: 470_00,
    surcharge: 200_00,
  });
});

test('an estimate keeps its range and gets a new quote', async () => {
  const variantId = 'aircon-repair';
  const rebookOf = await world.completed(bea, {variantId});
  await reprice(variantId, 1500_00, {priceMax: 6000_00});
  const id = await world.book(bea, {variantId, rebookOf, scheduledAt: at('Tue 10:00')});
  expect(await world.booking(id)).toMatchObject({
    finalPrice: null,
    total: 0,
    service: {priceMin: 800_00, priceMax: 4500_00},
  });
});

test("nobody can rebook another's booking, an unfinished one or another variant, or name a price", async () => {
  const ana = await world.customer('ana');
  const rebookOf = await world.completed(bea);
  const unfinished = await world.assigned(bea, {scheduledAt: at('Wed 10:00')});
  await expect(world.submit(ana, {rebookOf})).toBeRefused('notFound');
  await expect(world.submit(bea, {rebookOf: unfinished})).toBeRefused('cannotRebook');
  await expect(world.submit(bea, {rebookOf, variantId: 'cleaning-regular-3br'})).toBeRefused(
    'cannotRebook',
  );
  await expect(world.submit(bea, {rebookOf, total: 1_00, basePrice: 1_00})).toBeRefused(
    'totalChanged',
  );
});

test.each([
  ['unavailable', {available: false}, 'proUnavailable'],
  ['unavailable', {verified: false}, 'proUnavailable'],
  ['healthLapsed', {healthCheckExpiresAt: '2027-01-08'}, 'proUnavailable'],
  ['tooFar', {travelKm: 1}, 'proUnavailable'],
  ['fullyBooked', {hours: Array(7).fill(null)}, 'proBusy'],
  ['left', null, 'proUnavailable'],
])('a pro who is %s is refused before any payment', async (standing, fields, code) => {
  const rebookOf = await world.completed(bea);
  const pro = world.db.doc(paths.provider('liza'));
  await (fields ? pro.update(fields) : pro.delete());
  expect(await bea.call('bookings', 'proTimes', {bookingId: rebookOf})).toEqual({
    standing,
    free: [],
  });
  await expect(world.submit(bea, {rebookOf})).toBeRefused(code);
  expect(await world.gateway.entries()).toHaveLength(1);
});

describe('when the pro asked for does not take it', () => {
  let bookingId;
  beforeEach(async () => {
    const rebookOf = await world.completed(bea);
    await Promise.all([reprice('cleaning-regular-1br', 1300_00), addBetterPro()]);
    bookingId = await world.book(bea, {rebookOf});
  });
  const choose = (pro, time, total) =>
    bea.call('bookings', 'choose', {bookingId, pro, scheduledAt: at(time), total, ...attempt()});

  test.each([
    ['declined', () => world.decline(bookingId)],
    ['expired', () => world.pass(10)],
    [
      'withdrew',
      async () =>
        liza.call('bookings', 'withdraw', {
          bookingId: await world.accept(bookingId),
          reason: 'Ill',
        }),
    ],
  ])(
    'having %s, nobody else is offered it, and another time keeps the payment',
    async (reason, happen) => {
      await happen();
      await world.pass(5);
      expect(await world.booking(bookingId)).toMatchObject({status: 'matching', choice: {reason}});

      expect(await choose('same', 'Mon 09:00', 1000_00)).toEqual({checkoutUrl: null});
      expect((await world.openOffer(bookingId)).pro.id).toBe('liza');
      expect(await world.offersTo('star')).toEqual([]);
    },
  );

  test("normal matching costs today's price, and the old payment goes back", async () => {
    await world.decline(bookingId);
    await expect(choose('any', 'Sun 10:00', 1000_00)).toBeRefused('totalChanged', {total: 1300_00});
    await world.checkOut(await choose('any', 'Sun 10:00', 1300_00));
    expect(await world.payments(bookingId)).toMatchObject([
      {status: 'refunded'},
      {status: 'authorised', amount: 1300_00},
    ]);
    expect((await world.openOffer(bookingId)).pro.id).toBe('star');
  });

  test('with no choice in 30 minutes it is unmatched, and staff still cannot substitute', async () => {
    const tess = await world.staff();
    await world.decline(bookingId);
    await world.pass(30);
    expect((await world.booking(bookingId)).status).toBe('unmatched');
    await expect(tess.call('staff', 'assign', {bookingId, providerId: 'star'})).toBeRefused(
      'proIneligible',
    );
    expect((await choose('same', 'Mon 09:00', 1000_00)).checkoutUrl).toContain('gateway');
  });
});
