/**
 * What must hold in every time zone. These use no Jest globals, because a process can't change
 * its zone under Jest and so they also run in child processes. ICU's Asia/Manila is the reference.
 */
import {equal} from 'node:assert/strict';
import fc from 'fast-check';
import {bookableDays, isSameDay, returnTime, slotFault, slotsOn} from '../../../domain/slots';
import {addDays, dayOf, minuteOfDay, startOf, weekdayOf, weekOf} from '../../../domain/time';
import {timeText} from '../../../domain/timeText';
import {anyChoice} from '../catalogue/choices';
import {forAll} from '../forAll';

const HOUR = 3_600_000;
const inManila = (locale, options) => {
  const formatter = new Intl.DateTimeFormat(locale, {timeZone: 'Asia/Manila', ...options});
  return at => formatter.format(at).replace(/\s/g, ' ');
};
const date = inManila('sv-SE', {dateStyle: 'short'});
const clock24 = inManila('en-GB', {timeStyle: 'medium'});
const clock12 = inManila('en-US', {timeStyle: 'short'});
const weekday = inManila('en-US', {weekday: 'short'});
const month = inManila('en-US', {month: 'short'});
const dayNumber = inManila('en-US', {day: 'numeric'});

/** Days when clocks change in the zones tried, a new year and a leap day. */
const AWKWARD_DAYS = [
  '2027-03-14',
  '2027-11-07',
  '2027-04-04',
  '2027-10-03',
  '2028-01-01',
  '2028-02-29',
];
const anyInstant = fc.oneof(
  fc.integer({min: Date.parse('2025-01-01'), max: Date.parse('2040-01-01')}),
  fc
    .tuple(
      fc.constantFrom(...AWKWARD_DAYS),
      fc.integer({min: -48, max: 48}),
      fc.constantFrom(-1, 0, 1),
    )
    .map(([day, halfHours, nudge]) => Date.parse(day) + (halfHours * HOUR) / 2 + nudge),
);
const anyDaysAhead = fc.constantFrom(-1, 0, 0, 0, 1, 1, 2, 15, 30, 31);

function expectedSlots({category, variant, addOns}, now, daysAhead) {
  const afterNoon = clock24(now) >= '12:00:00';
  if (daysAhead > 30 || (daysAhead === 0 && category.id === 'cleaning' && afterNoon)) return [];
  const minutes = variant.durationMin + addOns.reduce((sum, addOn) => sum + addOn.minutes, 0);
  const [year, monthNumber, day] = date(now + daysAhead * 24 * HOUR)
    .split('-')
    .map(Number);
  const slots = [];
  for (let minute = category.firstStart; minute + minutes <= category.latestEnd; minute += 30) {
    slots.push(Date.UTC(year, monthNumber - 1, day, -8, minute));
  }
  return slots.filter(start => start - now >= variant.noticeHours * HOUR);
}

export const PROPERTIES = {
  'an instant has its Manila date and minute': () =>
    forAll(anyInstant, at => {
      const [hour, minute] = clock24(at).split(':').map(Number);
      equal(dayOf(at), date(at));
      equal(Math.floor(minuteOfDay(at)), hour * 60 + minute);
    }),

  'a day starts at midnight in Manila': () =>
    forAll(anyInstant, at => {
      const start = startOf(date(at));
      equal(`${date(start)} ${clock24(start)}`, `${date(at)} 00:00:00`);
      equal(clock24(start - 1), '23:59:59');
    }),

  'days are added by the calendar': () =>
    forAll(anyInstant, fc.integer({min: -800, max: 800}), (at, count) => {
      const [year, monthNumber, day] = date(at).split('-').map(Number);
      equal(addDays(date(at), count), date(Date.UTC(year, monthNumber - 1, day + count)));
    }),

  'a week runs from Monday to Sunday': () =>
    forAll(anyInstant, at => {
      const sinceMonday = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].indexOf(weekday(at));
      equal(weekdayOf(date(at)), sinceMonday);
      equal(weekOf(date(at)), date(at - sinceMonday * 24 * HOUR));
    }),

  'dates and times are written as a Manila clock shows them': () =>
    forAll(anyInstant, at => {
      equal(
        timeText('en').dayAndTime(at),
        `${weekday(at)}, ${dayNumber(at)} ${month(at)} · ${clock12(at)}`,
      );
    }),

  "a time that the device's own clock skips or repeats is still written as in Manila": () => {
    for (const day of AWKWARD_DAYS) {
      for (let hours = -24; hours <= 24; hours += 0.25) {
        const at = Date.parse(day) + hours * HOUR;
        equal(timeText('fil').time(at), clock12(at));
      }
    }
  },

  "Today and its neighbours go by Manila's date": () =>
    forAll(anyInstant, fc.integer({min: -1, max: 1}), (now, days) => {
      const day = date(now + days * 24 * HOUR);
      equal(timeText('en').day(day, now), ['Yesterday', 'Today', 'Tomorrow'][days + 1]);
      equal(timeText('fil').day(day, now), ['Kahapon', 'Ngayon', 'Bukas'][days + 1]);
    }),

  'bookings are open from today to 30 days ahead': () =>
    forAll(anyInstant, now => {
      const days = Array.from({length: 31}, (_, ahead) => date(now + ahead * 24 * HOUR));
      equal(bookableDays(now).join(), days.join());
    }),

  "a day's slots respect hours, notice, length and the noon cut-off": () =>
    forAll(anyChoice, anyInstant, anyDaysAhead, (chosen, now, daysAhead) => {
      const slots = slotsOn(
        chosen.category,
        chosen.service,
        date(now + daysAhead * 24 * HOUR),
        now,
      );
      equal(slots.join(), expectedSlots(chosen, now, daysAhead).join());
    }),

  'a start between two slots is refused': () =>
    forAll(anyChoice, anyInstant, fc.integer({min: 1, max: HOUR / 2 - 1}), (chosen, now, late) => {
      const [first] = expectedSlots(chosen, now, 3);
      equal(slotFault(chosen.category, chosen.service, first + late, now), 'slotOffHours');
    }),

  'same-day is any regular cleaning today, or laundry by choice': () =>
    forAll(
      anyChoice,
      anyInstant,
      fc.nat(30),
      fc.boolean(),
      ({category, service}, now, hours, sameDay) => {
        const order = {scheduledAt: now + hours * HOUR, sameDay};
        const laundry = category.id === 'laundry';
        const cleaningToday =
          service.variantId.startsWith('cleaning-regular') && date(order.scheduledAt) === date(now);
        equal(isSameDay(category, service, order, now), laundry ? sameDay : cleaningToday);
        equal(
          returnTime(category, order),
          laundry ? order.scheduledAt + (sameDay ? 24 : 72) * HOUR : null,
        );
      },
    ),
};
