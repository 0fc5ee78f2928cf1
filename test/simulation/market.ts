/** One small marketplace: its people, what they can see, and how they call the server. */
import fc from 'fast-check';
import {openBooks} from './books';
import {faultyWorld} from './faults';

const REGULARS = ['ana', 'bea'];
const NEWCOMERS = ['carlo', 'dina', 'eli'];
const PROS = {liza: 'woman', rosa: 'woman', mang: 'man', noel: 'man'};

/** The gateway's page is opened after the commit, so the change stands though that failed. */
const TOOK_EFFECT = ['done', 'died', 'gatewayDown'];

export function createMarket(dice, report) {
  const world = faultyWorld(dice, report);
  const {db, rows} = world;
  const bookings = new Map();
  let requestCount = 0;

  const market = {
    world,
    report,
    books: openBooks(),
    customers: [...REGULARS, ...NEWCOMERS],
    pros: Object.keys(PROS),
    /** As the last turn left them, which is what the people act on. */
    now: 0,
    bookings: [],
    providers: [],
    /** Payment pages that customers have open. */
    pages: new Set(),
    newRequestId: () => `request-${++requestCount}`,

    async populate() {
      const rating = fc.tuple(fc.integer({min: 3, max: 5}), fc.nat(3));
      const pros = Object.entries(PROS).map(([id, gender]) => [
        id,
        {gender, rating: dice.draw(rating)},
      ]);
      for (const [id, details] of pros) market.books.earlierRatings.set(id, details.rating);
      await Promise.all([
        world.loadCatalogue(),
        world.staff('tess'),
        ...market.customers.map(id => world.customer(id, {addresses: []})),
        ...pros.map(([id, details]) => world.pro(id, details)),
      ]);
      for (const id of REGULARS) {
        const completedCount = dice.between(8, 9);
        market.books.headStarts.set(id, completedCount);
        await db.doc(`customers/${id}`).update({completedCount, hasBooked: true});
      }
    },

    async look() {
      const [open, pros] = await Promise.all([
        rows(db.collection('bookings').where('open', '==', true)),
        rows(db.collection('providers')),
      ]);
      const justClosed = market.bookings.filter(
        old => old.open && !open.some(({id}) => id === old.id),
      );
      const closed = await Promise.all(justClosed.map(({id}) => world.booking(id)));
      for (const booking of [...open, ...closed]) bookings.set(booking.id, booking);
      Object.assign(market, {bookings: [...bookings.values()], providers: pros});
    },

    async setClock(now) {
      market.now = now;
      await world.clock.set(now);
    },

    /** Someone's tap: now and then a double tap, or a second try when no reply came. */
    async tap(ownDice, personId, name, input, options?) {
      const [subject, action] = name.split('.');
      const call = () => world.as(personId).call(subject, action, input);
      const send = () => world.request(name, ownDice, call, options);
      const replies = await Promise.all(ownDice.chance(0.015) ? [send(), send()] : [send()]);
      if (ownDice.chance(replies[0].outcome === 'died' ? 0.5 : 0.03)) replies.push(await send());

      const tookEffect = replies.some(({outcome}) => TOOK_EFFECT.includes(outcome));
      const [{outcome, params}] = replies;
      report.count('tried', input.step ?? action);
      if (tookEffect) report.count('succeeded', input.step ?? action);
      else report.count('refusals', outcome);
      if (outcome === 'badInput') report.problem(`${name} took ${params.field} for bad input`);

      const checkoutUrl = replies.find(({result}) => result?.checkoutUrl)?.result.checkoutUrl;
      if (checkoutUrl) market.pages.add({checkoutUrl, forgotten: ownDice.chance(0.15)});
      return {tookEffect, outcome, params};
    },
  };
  return market;
}
