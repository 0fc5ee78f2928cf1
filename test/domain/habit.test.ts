import {nearestToHabit} from '../../domain/habit';
import {at} from '../support/world';

const SATURDAYS = ['2026-12-19 10:00', '2026-12-26 10:00'];

test.each([
  ['the usual weekday and hour', SATURDAYS, ['Fri 10:00', 'Sat 09:00', 'Sat 10:00'], 'Sat 10:00'],
  [
    'the most frequent time, not the latest',
    [...SATURDAYS, '2026-12-29 15:00'],
    ['Sat 10:00', 'Tue 15:00'],
    'Sat 10:00',
  ],
  [
    'the latest time among equals',
    ['2026-12-29 15:00', '2026-12-19 10:00'],
    ['Sat 10:00', 'Tue 15:00'],
    'Tue 15:00',
  ],
  ['a nearby hour on the usual day', SATURDAYS, ['Fri 10:00', 'Sat 11:00'], 'Sat 11:00'],
  [
    "the usual hour a day away, before the usual day's evening",
    SATURDAYS,
    ['Sat 19:00', 'Sun 10:00'],
    'Sun 10:00',
  ],
  [
    'Monday as the day after a usual Sunday',
    ['2027-01-03 10:00'],
    ['Fri 10:00', 'Mon 10:00'],
    'Mon 10:00',
  ],
  [
    "an early hour on Manila's weekday, not UTC's",
    ['2026-12-26 07:00'],
    ['Fri 09:00', 'Sat 09:00'],
    'Sat 09:00',
  ],
  ['the sooner of two that are as near', SATURDAYS, ['Sat 09:00', 'Sat 11:00'], 'Sat 09:00'],
  [
    'a time this week, before the usual one weeks away',
    SATURDAYS,
    ['Fri 14:00', '2027-01-23 10:00'],
    'Fri 14:00',
  ],
  ['the first free time, with no past visit', [], ['Fri 14:00', 'Sat 10:00'], 'Fri 14:00'],
])('Book Again preselects %s', (_, past, free, expected) => {
  expect(nearestToHabit(free.map(at), past.map(at))).toBe(at(expected));
});

test('nothing is preselected when nothing is free', () => {
  expect(nearestToHabit([], SATURDAYS.map(at))).toBeNull();
});
