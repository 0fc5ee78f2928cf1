/** Who does what to a booking in a turn. Each chance is taken by itself, so moves collide. */
import {phaseOf} from '../../../domain/lifecycle/phase';
import {DAY, HOUR} from '../books';
import {customerMoves} from './customers';
import {proMoves} from './pros';
import {staffMoves} from './staff';

const MOVES = {...customerMoves, ...proMoves, ...staffMoves};

const UPSETS = {askToCancel: 0.01, askForHelp: 0.01, cancelBooking: 0.008, completeBooking: 0.015};
const BEFORE_START = {...UPSETS, withdraw: 0.02, assign: 0.015, cancel: 0.015, reschedule: 0.02};

const CHANCES = {
  unpaid: {pay: 0.3, checkPayment: 0.15, cancel: 0.01},
  searching: {assign: 0.04, cancel: 0.005},
  offered: {accept: 0.7, decline: 0.17, assign: 0.03, cancel: 0.015},
  choosing: {choose: 0.4, assign: 0.05, cancel: 0.03},
  unmatched: {choose: 0.3, assign: 0.3, cancel: 0.02},
  assignedUnpaid: {pay: 0.35, checkPayment: 0.1, withdraw: 0.03, reschedule: 0.04, assign: 0.03},
  waiting: {reschedule: 0.008, withdraw: 0.003, assign: 0.003, cancel: 0.002},
  assigned: {setOff: 0.85, ...BEFORE_START},
  enRoute: {arrive: 0.9, ...BEFORE_START},
  arrived: {start: 0.9, ...BEFORE_START},
  inspecting: {quote: 0.9, ...UPSETS},
  quoted: {approveQuote: 0.7, quote: 0.15, rejectQuote: 0.1, ...UPSETS},
  quoteUnpaid: {pay: 0.2, checkPayment: 0.15, complete: 0.1, ...UPSETS},
  working: {complete: 0.85, ...UPSETS},
  collected: {deliver: 0.85, ...UPSETS},
  delivering: {complete: 0.85, ...UPSETS},
  completed: {rate: 0.05, refund: 0.02, blockPro: 0.004},
  past: {rate: 0.0005, refund: 0.0015},
};

/** A booking's phase, or what its people make of it. */
export function situationOf(booking, now) {
  const phase = phaseOf(booking);
  if (!booking.open)
    return phase === 'completed' && now < booking.completedAt + DAY ? phase : 'past';
  if (phase === 'matching') return booking.round.offer ? 'offered' : 'searching';
  const lead = {assigned: 3 * HOUR, arrived: HOUR}[phase];
  return lead && now < booking.scheduledAt - lead ? 'waiting' : phase;
}

export function movesOn(booking, market, dice) {
  const chances = CHANCES[situationOf(booking, market.now)];
  const names = new Set(Object.keys(chances).filter(name => dice.chance(chances[name])));
  // A stale screen can send anything.
  if (booking.open && dice.chance(0.015)) names.add(dice.pick(Object.keys(MOVES)));
  const deal = market.books.dealOf(booking);
  return [...names].map(
    name => (_, ownDice) => MOVES[name]({market, dice: ownDice, booking, deal}),
  );
}
