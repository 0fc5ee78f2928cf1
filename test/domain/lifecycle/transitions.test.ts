import {can, fitsPhase, TRANSITIONS, whyNot} from '../../../domain/lifecycle/transitions';
import {at} from '../../support/world';
import {IN_PHASE, STARTS} from './bookings';

const ALWAYS = ['askForHelp', 'retryMoney', 'settleByHand'];
const eventsBy = (...parts) =>
  Object.keys(TRANSITIONS).filter(event => TRANSITIONS[event].by.some(by => parts.includes(by)));

// prettier-ignore
test.each([
  // Phase           Customer                                Pro                Staff
  ['unpaid',         'pay cancel',                           '',                'cancelBooking'],
  ['matching',       'cancel',                               'accept decline',  'assign cancelBooking'],
  ['choosing',       'choose cancel',                        '',                'assign cancelBooking'],
  ['unmatched',      'choose cancel',                        '',                'assign cancelBooking'],
  ['assignedUnpaid', 'pay reschedule cancel askToCancel',    'withdraw',        'assign cancelBooking'],
  ['assigned',       'reschedule cancel askToCancel',        'withdraw setOff', 'assign cancelBooking completeBooking'],
  ['enRoute',        'reschedule cancel askToCancel',        'withdraw arrive', 'assign cancelBooking completeBooking'],
  ['arrived',        'reschedule cancel askToCancel',        'withdraw start',  'assign cancelBooking completeBooking'],
  ['inspecting',     'askToCancel',                          'quote',           'cancelBooking'],
  ['quoted',         'askToCancel approveQuote rejectQuote', 'quote',           'cancelBooking'],
  ['quoteUnpaid',    'pay askToCancel',                      '',                'cancelBooking'],
  ['working',        'askToCancel',                          'complete',        'cancelBooking completeBooking'],
  ['collected',      'askToCancel',                          'deliver',         'cancelBooking completeBooking'],
  ['delivering',     'askToCancel',                          'complete',        'cancelBooking completeBooking'],
  ['completed',      '',                                     '',                'refund'],
  ['cancelled',      '',                                     '',                ''],
])('%s gives each side its own events and no others', (phase, ...expected) => {
  const fitting = events => events.filter(event => fitsPhase(IN_PHASE[phase], event));
  const sides = [eventsBy('customer'), eventsBy('pro', 'offeredPro'), eventsBy('staff')];
  expect(sides.map(events => fitting(events).filter(event => !ALWAYS.includes(event)).join(' '))).toEqual(expected);
  expect(fitting(ALWAYS)).toEqual(ALWAYS);
});

function reachable(from, events = Object.keys(TRANSITIONS)) {
  const phases = new Set([from]);
  for (const phase of phases) {
    const rows = events.map(event => TRANSITIONS[event]).filter(row => row.from.includes(phase));
    rows.flatMap(({to}) => to).forEach(next => phases.add(next));
  }
  return [...phases].sort();
}

test('every phase can be reached from a new booking', () => {
  expect(reachable('unpaid')).toEqual(Object.keys(IN_PHASE).sort());
});

test.each(['completed', 'cancelled'])('nobody can reopen a booking that is %s', phase => {
  expect(reachable(phase, eventsBy('customer', 'pro', 'offeredPro', 'staff'))).toEqual([phase]);
});

test.each(['unpaid', 'matching', 'choosing', 'unmatched', 'assignedUnpaid'])(
  'the server alone can end a booking that is %s, and never by completing it',
  phase => {
    const ends = reachable(phase, eventsBy('server')).filter(each => !IN_PHASE[each].open);
    expect(ends).toEqual(['cancelled']);
  },
);

test.each([
  ['cancel', 'enRoute', 'Sat 08:00', 'tooLateToChange'],
  ['reschedule', 'assigned', 'Sat 08:00', 'tooLateToChange'],
  ['pay', 'unpaid', 'Fri 08:15', 'paymentClosed'],
  ['pay', 'assignedUnpaid', 'Fri 08:15', 'paymentClosed'],
])('%s works when %s up to exactly %s', (event, phase, time, code) => {
  const why = now => whyNot(IN_PHASE[phase], event, now);
  expect([why(at(time)), why(at(time) + 1)]).toEqual([null, code]);
});

test.each([
  ['setOff', 'assigned', 'Sat 07:00', 'tooEarlyToSetOff'],
  ['start', 'arrived', 'Sat 09:00', 'tooEarlyToStart'],
  ['completeBooking', 'assigned', 'Sat 09:00', 'tooEarlyToStart'],
])('%s works when %s from exactly %s', (event, phase, time, code) => {
  const why = now => whyNot(IN_PHASE[phase], event, now);
  expect([why(at(time) - 1), why(at(time))]).toEqual([code, null]);
});

test('a customer with an open booking can always cancel or ask to, and never both', () => {
  const ways = (booking, now) =>
    ['cancel', 'askToCancel'].filter(event => can(booking, event, now));
  for (const booking of Object.values(IN_PHASE).filter(({open}) => open)) {
    expect(ways(booking, STARTS)).toEqual([booking.providerId ? 'askToCancel' : 'cancel']);
  }
  expect(ways(IN_PHASE.assigned, at('Sat 08:00'))).toEqual(['cancel']);
});

test('a final price can be paid after its deadline, which only calls staff', () => {
  expect(can(IN_PHASE.quoteUnpaid, 'pay', at('Sun 10:00'))).toBe(true);
});

test('staff cannot complete an estimate that has no final price', () => {
  const booking = {...IN_PHASE.arrived, service: IN_PHASE.inspecting.service};
  expect(whyNot(booking, 'completeBooking', STARTS)).toBe('noFinalPrice');
});

test.each([
  ['accept', 'assigned', 'offerTaken'],
  ['accept', 'unmatched', 'offerExpired'],
  ['accept', 'cancelled', 'bookingCancelled'],
  ['start', 'cancelled', 'bookingCancelled'],
  ['approveQuote', 'working', 'movedOn'],
])('%s on a booking that is now %s is refused as %s', (event, phase, code) => {
  expect(whyNot(IN_PHASE[phase], event, STARTS)).toBe(code);
});
