import {freshWorld} from '../support/serverWorld';
import {createServer} from '../../functions/src/server';

const world = freshWorld();
let bea, liza, bookingId, ids;
beforeEach(async () => {
  [bea, liza] = await Promise.all([
    world.customer(),
    world.pro('liza', {rating: [5, 20]}),
    world.pro('rosa'),
  ]);
  bookingId = await world.book(bea);
  ({ids} = await world.openOffer(bookingId));
});

/** `won`, or the code of the refusal that the pro is shown. */
const accept = () =>
  liza.call('bookings', 'accept', ids).then(
    () => 'won',
    refusal => refusal.code,
  );
const holders = async () =>
  (await world.rows(world.db.collection('providers')))
    .filter(({holds}) => bookingId in holds)
    .map(({id}) => id);
const offerStatus = async () => (await world.offersTo('liza'))[0].status;
const step = step => liza.call('bookings', 'step', {bookingId, step});
const timeline = async () => (await world.booking(bookingId)).timeline.map(({type}) => type);

/** Each order of Accept and its rival, with the ends that it allows. */
describe.each([
  ['just before', async rival => [await accept(), await rival()], () => ['won']],
  ['just after', rival => rival().then(async () => [await accept()]), loss => [loss]],
  ['at the same instant as', rival => Promise.all([accept(), rival()]), loss => ['won', loss]],
])('Accept %s', (_, race, ends) => {
  test('the expiry either keeps the job or passes the offer on, never both', async () => {
    const {expiresAt} = (await world.booking(bookingId)).round.offer;
    await world.clock.set(expiresAt - 1);
    const sweeper = createServer(world.app, {...world.ports, clock: {now: async () => expiresAt}});
    const [end] = await race(() => sweeper.runDue());

    expect(ends('offerExpired')).toContain(end);
    const {providerId, round} = await world.booking(bookingId);
    expect([providerId, round?.offer.providerId, await offerStatus(), await holders()]).toEqual(
      end === 'won'
        ? ['liza', undefined, 'accepted', ['liza']]
        : [null, 'rosa', 'expired', ['rosa']],
    );
  });

  test('a cancellation leaves the pro free and told, and the money returned once', async () => {
    const [end] = await race(() => bea.call('bookings', 'cancel', {bookingId}));

    expect(ends('bookingCancelled')).toContain(end);
    expect((await world.booking(bookingId)).status).toBe('cancelled');
    expect(await world.newsFor('liza')).toEqual(end === 'won' ? ['cancelled', 'offer'] : ['offer']);
    expect(await holders()).toEqual([]);
    expect((await world.moves()).filter(move => move.startsWith('refund'))).toEqual([
      'refund 100000',
    ]);
  });

  test("staff's assignment of another pro leaves that pro alone on the job, and the first told", async () => {
    const tess = await world.staff();
    const [end] = await race(() => tess.call('staff', 'assign', {bookingId, providerId: 'rosa'}));

    expect(ends('offerTaken')).toContain(end);
    expect((await world.booking(bookingId)).providerId).toBe('rosa');
    expect(await world.newsFor('liza')).toEqual(
      end === 'won' ? ['jobTakenAway', 'offer'] : ['offer'],
    );
    expect(await holders()).toEqual(['rosa']);
  });
});

test('a double tap on Accept and on every step takes each once, and pays once', async () => {
  expect(await Promise.all([accept(), accept()])).toEqual(['won', 'won']);
  await world.goTo('Sat 09:30');
  for (const [name, entry] of [
    ['setOff', 'setOff'],
    ['arrive', 'arrived'],
    ['start', 'started'],
    ['complete', 'completed'],
  ]) {
    const before = await timeline();
    await Promise.all([step(name), step(name)]);
    expect(await timeline()).toEqual([...before, entry]);
  }
  expect((await timeline()).filter(type => type === 'accepted')).toHaveLength(1);
  expect(await world.rows(world.db.collection('payouts'))).toMatchObject([
    {total: 800_00, earnings: [{bookingId}]},
  ]);
});

test('a step that arrives late changes nothing, and one that arrives early is refused', async () => {
  await accept();
  await world.steps(bookingId, 'setOff', 'arrive');
  const before = await world.booking(bookingId);
  await step('setOff');
  await expect(step('complete')).toBeRefused('movedOn');
  expect(await world.booking(bookingId)).toEqual(before);
});
