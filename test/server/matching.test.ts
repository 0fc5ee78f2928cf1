import {attempt} from '../../dev/sample/jobs';
import {SLOT_PROS} from '../../domain/policy';
import {createServer} from '../../functions/src/server';
import {freshWorld} from '../support/serverWorld';
import {at} from '../support/world';

const world = freshWorld();
let bea;
beforeEach(async () => {
  bea = await world.customer();
});

const offeredTo = async id => (await world.booking(id)).round?.offer?.providerId ?? null;
const jobsOf = async id =>
  (await world.rows(world.db.collection('bookings').where('providerId', '==', id))).map(
    job => job.id,
  );
const massage = time => ({variantId: 'massage-swedish-60', scheduledAt: at(time)});

test('offers go by score and then by distance, and three declines leave the booking unmatched', async () => {
  await Promise.all([
    world.pro('perfect-once', {rating: [5, 1]}),
    world.pro('far', {rating: [4.5, 100], homeLat: 14.7}),
    world.pro('near', {rating: [4.5, 100]}),
    world.pro('new'),
  ]);
  const id = await world.book(bea, {method: 'card'});
  const order = [];
  while (await offeredTo(id)) {
    order.push(await offeredTo(id));
    await world.decline(id);
  }
  expect(order).toEqual(['near', 'far', 'perfect-once']);
  expect((await world.booking(id)).status).toBe('unmatched');
  expect(await world.moves()).toEqual(['hold 100000', 'release 100000']);
  expect(await world.openCases()).toMatchObject([{kind: 'unmatched'}]);
});

test('the nearest of many equally scored pros wins, whichever page they are on', async () => {
  const far = Array.from({length: 20}, (_, n) => world.pro(`pro-${n + 10}`, {homeLat: 14.7}));
  await Promise.all([...far, world.pro('pro-19-near')]);
  expect(await offeredTo(await world.book(bea))).toBe('pro-19-near');
});

test.each([
  ['unverified', {verified: false}],
  ['switched off', {available: false}],
  ['in another trade', {categoryIds: ['nails']}],
  ['without a health check on the day', {healthCheckExpiresAt: '2027-01-08'}],
  ['on a day off', {daysOff: ['2027-01-09']}],
  ['whose hours end before the job does', {hours: Array(7).fill({from: 480, to: 630})}],
  ['who would travel too far', {travelKm: 1}],
  ['not of the gender asked for', {gender: 'man'}],
])('a pro %s is passed over', async (_, details) => {
  await Promise.all([
    world.pro('best', {rating: [5, 50], ...details}),
    world.pro('fits', {healthCheckExpiresAt: '2027-01-09'}),
  ]);
  const id = await world.book(bea, {...massage('Sat 10:00'), answers: {therapist: ['woman']}});
  expect(await offeredTo(id)).toBe('fits');
});

test.each([
  ['11:00', 'liza'],
  ['12:00', null],
  ['15:00', null],
  ['16:00', 'liza'],
])('beside a job from 13:00 to 15:00, an hour at %s is offered to %s', async (time, pro) => {
  await world.pro();
  await world.assigned(bea, {variantId: 'cleaning-regular-studio', scheduledAt: at('Sat 13:00')});
  const ask = {categoryId: 'massage', variantId: 'massage-swedish-60', addOnIds: [], gender: null};
  const {taken} = await bea.call('bookings', 'takenSlots', {
    ...ask,
    firstDay: '2027-01-09',
    days: 1,
  });
  expect(taken.includes(at(`Sat ${time}`))).toBe(pro === null);
  expect(await offeredTo(await world.book(bea, massage(`Sat ${time}`)))).toBe(pro);
});

test('with up to 24 pros their calendars strike times out, and with more no time is struck', async () => {
  const away = n => world.pro(`pro-${n}`, {daysOff: ['2027-01-09']});
  const order = await world.order(bea);
  const saturday = {...order, gender: null, firstDay: '2027-01-09', days: 1};
  await Promise.all(Array.from({length: 24}, (_, n) => away(n)));
  expect((await bea.call('bookings', 'takenSlots', saturday)).taken).toContain(at('Sat 10:00'));
  await away(24);
  expect((await bea.call('bookings', 'takenSlots', saturday)).taken).toEqual([]);
});

test('an offer cannot be accepted after 10 minutes, even before its timer has run', async () => {
  await Promise.all([world.pro('liza', {rating: [5, 9]}), world.pro('rosa')]);
  const id = await world.book(bea);
  await world.clock.set(at('Fri 08:10'));
  await expect(world.accept(id)).toBeRefused('offerExpired');
  await world.pass(0);
  expect(await offeredTo(id)).toBe('rosa');
  expect(await world.offersTo('liza')).toMatchObject([{status: 'expired'}]);
});

test('with nobody free, matching tries each minute, and no offer outlives the 30 minutes', async () => {
  const id = await world.book(bea);
  await world.pass(24);
  await world.pro();
  await world.pass(1);
  expect(await world.offersTo('liza')).toMatchObject([{expiresAt: at('Fri 08:30')}]);
  await world.pass(5);
  expect((await world.booking(id)).status).toBe('unmatched');
});

test('an unmatched booking can take another time and be paid again, or lapses at its start', async () => {
  const [bookingId, left] = [await world.book(bea), await world.book(bea)];
  await world.pass(30);
  await world.pro();
  const choice = {bookingId, pro: 'any', scheduledAt: at('Sun 10:00'), total: 1000_00};
  const page = await bea.call('bookings', 'choose', {...choice, ...attempt()});
  expect((await world.booking(bookingId)).status).toBe('requested');
  await world.checkOut(page);
  await world.accept(bookingId);

  await world.goTo('Sat 10:00');
  expect((await world.booking(left)).cancellation).toMatchObject({cause: 'noPro'});
  expect(await world.openCases()).toEqual([]);
});

test('bookings paid at the same instant take the best pros, at one try each', async () => {
  const ids = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];
  await Promise.all(ids.map((id, place) => world.pro(id, {rating: [5, 50 - place]})));
  const pages = [];
  while (pages.length < 7) pages.push(await world.submit(bea));

  const transactions = jest.spyOn(world.db, 'runTransaction');
  await Promise.all(pages.map(page => world.checkOut(page)));
  const offered = await Promise.all(pages.map(({bookingId}) => offeredTo(bookingId)));
  expect(offered.sort()).toEqual(ids.slice(0, 7));
  // One records the payment, and one makes the offer.
  expect(transactions).toHaveBeenCalledTimes(2 * 7);
});

test("one offer's slow alert doesn't hold up the next booking's search", async () => {
  await Promise.all([world.pro('liza', {rating: [5, 9]}), world.pro('rosa')]);
  const sending = new Promise(begun =>
    jest.spyOn(world.ports.mail, 'send').mockImplementationOnce(() => new Promise(begun)),
  );
  const first = world.book(bea);
  const finishSending = await sending;
  expect(await offeredTo(await world.book(bea))).toBe('rosa');
  finishSending();
  expect(await offeredTo(await first)).toBe('liza');
});

test('two bookings matched at the same instant, on two instances, never share the one pro', async () => {
  const [ana] = await Promise.all([world.customer('ana'), world.pro()]);
  const pages = await Promise.all(
    [bea, ana].map(customer => world.submit(customer, {method: 'card'})),
  );
  world.faults.holdWebhook = () => true;
  await Promise.all(pages.map(page => world.checkOut(page)));
  await Promise.all(
    world.webhooks.map(({body, headers}) =>
      createServer(world.app, world.ports).webhook(Buffer.from(body), headers),
    ),
  );

  const offers = await world.offersTo('liza');
  expect(offers).toHaveLength(1);
  await world.accept(offers[0].bookingId);
  await world.pass(30);
  const {bookingId: other} = pages.find(({bookingId}) => bookingId !== offers[0].bookingId);
  expect(await jobsOf('liza')).toEqual([offers[0].bookingId]);
  expect(await world.offersTo('liza')).toHaveLength(1);
  expect((await world.booking(other)).status).toBe('unmatched');
  expect(await world.openCases()).toMatchObject([{kind: 'unmatched', bookingId: other}]);
  expect((await world.moves()).sort()).toEqual(['hold 100000', 'hold 100000', 'release 100000']);
  expect(await world.payments(other)).toMatchObject([
    {status: 'refunded', gatewayState: 'released'},
  ]);
});

test("staff cannot assign over a pro's offer, before, during or after its acceptance", async () => {
  const tess = await world.staff();
  const stuck = await world.book(bea, massage('Sat 15:00'));
  await world.pass(30);
  await world.pro();
  const offered = await world.book(bea, {
    variantId: 'cleaning-regular-studio',
    scheduledAt: at('Sat 14:00'),
  });
  const refused = () =>
    expect(tess.call('staff', 'assign', {bookingId: stuck, providerId: 'liza'})).toBeRefused(
      'proBusy',
    );

  await refused();
  await Promise.all([refused(), world.accept(offered)]);
  await refused();
  expect(await jobsOf('liza')).toEqual([offered]);
  expect((await world.booking(stuck)).status).toBe('unmatched');
  expect(await world.openCases()).toMatchObject([{kind: 'unmatched', bookingId: stuck}]);
});

test('a crowd for one hour fills the ranking from the top, across its pages', async () => {
  const ids = Array.from({length: 9}, (_, rank) => `pro-${rank}`);
  await Promise.all(
    ids.map((id, rank) => world.pro(id, {rating: [5, 90 - rank], available: false})),
  );
  const bookings = [];
  for (let count = 0; count < 8; count++) bookings.push(await world.book(bea));
  await Promise.all(ids.map(id => world.db.doc(`providers/${id}`).update({available: true})));
  await world.pass(1);
  expect((await Promise.all(bookings.map(offeredTo))).sort()).toEqual(ids.slice(0, 8));
});

test('in a large category nothing is struck out, and Review still learns that nobody takes offers', async () => {
  await Promise.all(
    Array.from({length: SLOT_PROS + 1}, (_, n) => world.pro(`pro-${n}`, {available: false})),
  );
  const order = {
    categoryId: 'massage',
    variantId: 'massage-swedish-60',
    addOnIds: [],
    gender: null,
  };
  expect(
    await bea.call('bookings', 'takenSlots', {...order, firstDay: '2027-01-09', days: 1}),
  ).toEqual({taken: [], anyoneTakingOffers: false});
});
