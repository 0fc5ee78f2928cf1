import {dueTimer, nextDeadline} from '../../../domain/lifecycle/deadlines';
import {phaseOf} from '../../../domain/lifecycle/phase';
import {at} from '../../support/world';
import {IN_PHASE} from './bookings';

test.each(Object.keys(IN_PHASE))('%s is told apart from the others of its status', phase => {
  expect(phaseOf(IN_PHASE[phase])).toBe(phase);
});

test('an estimate whose final price is paid is worked on like any other job', () => {
  expect(phaseOf({...IN_PHASE.quoteUnpaid, due: null})).toBe('working');
});

test.each([
  ['unpaid', 'paymentLapsed', 'Fri 08:15'],
  ['matching', 'offerExpired', 'Fri 08:10'],
  ['choosing', 'searchEnded', 'Fri 08:40'],
  ['unmatched', 'startPassed', 'Sat 10:00'],
  ['assignedUnpaid', 'paymentLapsed', 'Fri 08:15'],
  ['assigned', 'remind', 'Fri 18:00'],
  ['enRoute', 'timePassed', 'Sat 14:00'],
  ['arrived', 'timePassed', 'Sat 14:00'],
  ['inspecting', 'timePassed', 'Sat 14:00'],
  ['quoted', 'timePassed', 'Sat 11:20'],
  ['quoteUnpaid', 'timePassed', 'Sat 10:45'],
  ['working', 'timePassed', 'Sat 14:00'],
  ['collected', 'timePassed', 'Tue 10:00'],
  ['delivering', 'timePassed', 'Tue 10:00'],
  ['completed', 'timePassed', 'Sun 12:00'],
])('a booking left %s meets %s at %s, and not before', (phase, timer, time) => {
  const booking = IN_PHASE[phase];
  expect(nextDeadline(booking)).toBe(at(time));
  expect([dueTimer(booking, at(time) - 1), dueTimer(booking, at(time))]).toEqual([
    undefined,
    timer,
  ]);
});

test('a booking that is cancelled, or already before staff, has no deadline', () => {
  expect(nextDeadline(IN_PHASE.cancelled)).toBeNull();
  expect(nextDeadline({...IN_PHASE.working, troubles: ['unfinished']})).toBeNull();
});

test('after a pause in the sweeps, an offer expires before its round ends', () => {
  expect(dueTimer(IN_PHASE.matching, at('Fri 12:00'))).toBe('offerExpired');
});
