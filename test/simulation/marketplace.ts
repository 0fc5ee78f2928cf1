/** One marketplace's life: turns in which everyone acts at once, then calm, then the audit. */
import pLimit from 'p-limit';
import {START} from '../support/world';
import {auditAll} from './audit';
import {auditSchedules} from './audit/schedules';
import {DAY, HOUR, MINUTE} from './books';
import {diceFrom} from './dice';
import {createMarket} from './market';
import {claimReferral, submit} from './people/customers';
import {movesOn, situationOf} from './people/habits';
import {flipAvailability} from './people/pros';
import {changeTerms, markWeekPaid, retryStuckMoney, reviewPros, staffMoves} from './people/staff';

const MOST_OPEN = 8;
const MOST_TURNS = 2000;

const sweep = ({world}, dice) => world.request('A sweep', dice, world.server.runDue);
const deliver =
  webhook =>
  ({world}, dice) =>
    world.request('The gateway', dice, () => world.deliver(webhook));
const openOf = market => market.bookings.filter(({open}) => open);

/** With their chances in a turn. The two sweeps overlap. */
const ROUTINE = [
  [sweep, 0.6],
  [sweep, 0.15],
  [flipAvailability, 0.04],
  [reviewPros, 0.05],
  [retryStuckMoney, 0.04],
  [markWeekPaid, 0.08],
];

function newOrders(market, dice, wanted) {
  const room = Math.min(wanted - market.books.deals.size, MOST_OPEN - openOf(market).length);
  const completed = market.bookings.filter(({status}) => status === 'completed');
  return Array.from({length: Math.min(room, dice.pick([0, 1, 2, 3]))}, () => async (_, own) => {
    const source = own.chance(0.35) ? own.pick(completed) : undefined;
    const customerId = source?.customerId ?? own.pick(market.customers);
    const isNew = !market.bookings.some(booking => booking.customerId === customerId);
    if (own.chance(isNew ? 0.8 : 0.03)) await claimReferral(market, own, customerId);
    await submit(market, own, customerId, source);
  });
}

const pageVisits = ({pages, world}, dice) =>
  [...pages]
    .filter(page => dice.chance(page.forgotten ? 0.1 : 0.85))
    .map(page => (_, own) => {
      pages.delete(page);
      const decision = own.chance(0.1) ? 'decline' : 'pay';
      return world.request('A payment page', own, () => world.checkOut(page, decision));
    });

/** Minutes while someone is busy, on to the next job when nobody is, and now and then a leap. */
function nextTime(market, dice) {
  const {now} = market;
  if (dice.chance(0.003)) return now + dice.between(1, 8) * DAY;
  if (dice.chance(0.03)) return now + dice.pick([10, 15, 30, 30, 90, 400]) * MINUTE;
  const open = openOf(market);
  const busy = open.map(booking => situationOf(booking, now)).filter(name => name !== 'waiting');
  if (open.length === 0 || busy.some(name => name !== 'searching')) {
    return now + dice.between(0, 3) * MINUTE;
  }
  if (busy.length > 0) return now + 15 * MINUTE;
  const nextStart = Math.min(...open.map(({scheduledAt}) => scheduledAt));
  return Math.max(now, nextStart - dice.pick([3, 1, 0.5, 0.5, 0]) * HOUR);
}

async function play(market, dice, moves, atOnce = true) {
  const limit = pLimit(atOnce ? Infinity : 1);
  const results = await Promise.allSettled(moves.map(move => limit(move, market, dice.fork())));
  for (const {reason} of results) if (reason) market.report.problem(reason.stack);
  await market.look();
  auditSchedules(market, market.report.problem);
}

async function takeTurn(market, dice, {bookings: wanted, racing}) {
  const {lateWebhooks} = market.world;
  await market.setClock(nextTime(market, dice));
  // Alone, so that the books know which terms each order met.
  if (dice.chance(0.04)) await changeTerms(market, dice.fork());
  const arriving = [...lateWebhooks].filter(
    webhook => dice.chance(0.25) && lateWebhooks.delete(webhook),
  );
  const moves = [
    ...ROUTINE.filter(([, chance]) => dice.chance(chance)).map(([move]) => move),
    ...market.bookings.flatMap(booking => movesOn(booking, market, dice)),
    ...newOrders(market, dice, wanted),
    ...pageVisits(market, dice),
    ...arriving.map(deliver),
  ];
  await play(market, dice, moves, dice.chance(racing / 100));
}

/** With nobody acting, sweeps until no timer and no owed work is left. */
async function letSettle(market, dice) {
  const {db, rows} = market.world;
  const next = name => rows(db.collection(name).where('dueAt', '>', 0).orderBy('dueAt').limit(1));
  for (let sweeps = 0; sweeps < 60; sweeps++) {
    const due = (await Promise.all([next('bookings'), next('work')])).flat();
    if (due.length === 0) return;
    await market.setClock(
      Math.max(market.now + 2 * HOUR, Math.min(...due.map(({dueAt}) => dueAt))),
    );
    await play(market, dice, [sweep]);
  }
  market.report.problem('Timers or owed work never came to an end');
}

/** Staff cancel what was left half done, and try all stuck money again. */
async function clearQueue(market, dice) {
  for (const {bookingId, amount} of await market.world.openCases()) {
    const booking = await market.world.booking(bookingId);
    const scene = {market, dice, booking, deal: market.books.dealOf(booking)};
    if (booking.open) await staffMoves.cancelBooking(scene);
    if (amount) await staffMoves.retryMoney(scene);
  }
}

export async function runMarketplace(plan, report) {
  const dice = diceFrom(plan.seed);
  const market = createMarket(dice, report);
  const {world, books} = market;
  // People walk away from the last booking or so, which the server must not lose sight of.
  const leftOpen = dice.between(0, 1);
  try {
    await market.setClock(START);
    await market.populate();
    world.startFaults();
    for (
      let turn = 0;
      books.deals.size < plan.bookings || openOf(market).length > leftOpen;
      turn++
    ) {
      if (turn === MOST_TURNS) report.problem(`Bookings were still going after ${turn} turns`);
      if (report.hasProblems()) return;
      await takeTurn(market, dice.fork(), plan);
    }

    world.stopFaults();
    for (const webhook of world.lateWebhooks) await deliver(webhook)(market, dice);
    await letSettle(market, dice);
    await auditAll(market, {queueCleared: false});
    if (report.hasProblems()) return;
    await clearQueue(market, dice);
    await letSettle(market, dice);
    await auditAll(market, {queueCleared: true});
  } finally {
    await world.close();
  }
}
