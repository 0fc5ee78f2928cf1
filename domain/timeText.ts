import {TZDate} from '@date-fns/tz';
import {lightFormat} from 'date-fns/lightFormat';
import type {Language} from './language';
import {
  addDays,
  dayOf,
  MANILA_ZONE,
  MINUTE,
  minuteOfDay,
  SECOND,
  startOf,
  weekdayOf,
  type Day,
} from './time';

// date-fns has no Filipino locale, so the names are ours.
const NAMES = {
  en: {
    weekdays: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday',
    months: 'January February March April May June July August September October November December',
    nearDays: 'Yesterday Today Tomorrow',
    hours: 'h',
  },
  fil: {
    weekdays: 'Lunes Martes Miyerkoles Huwebes Biyernes Sabado Linggo',
    months:
      'Enero Pebrero Marso Abril Mayo Hunyo Hulyo Agosto Setyembre Oktubre Nobyembre Disyembre',
    nearDays: 'Kahapon Ngayon Bukas',
    hours: 'oras',
  },
};

const nth = (names: string, index: number) => names.split(' ')[index] ?? '';

/** A grid of slots asks for dozens at each tap, and a zoned date is slow to make. */
const clockTexts = new Map<number, string>();

function time(at: number): string {
  const minute = Math.floor(minuteOfDay(at));
  const text = clockTexts.get(minute) ?? lightFormat(new TZDate(at, MANILA_ZONE), 'h:mm a');
  clockTexts.set(minute, text);
  return text;
}

/** Manila dates and times in words, for screens, SMS and mail alike. */
export function timeText(language: Language) {
  const names = NAMES[language];
  const weekday = (day: Day) => nth(names.weekdays, weekdayOf(day));
  const weekdayShort = (day: Day) => weekday(day).slice(0, 3);
  const month = (day: Day) => nth(names.months, Number(day.slice(5, 7)) - 1);
  const dayNumber = (day: Day) => String(Number(day.slice(8)));
  const date = (day: Day) => `${dayNumber(day)} ${month(day).slice(0, 3)}`;
  const nearDay = (day: Day, now: number) =>
    nth(
      names.nearDays,
      [-1, 0, 1].findIndex(offset => addDays(dayOf(now), offset) === day),
    );
  const day = (value: Day, now?: number) =>
    (now !== undefined && nearDay(value, now)) || `${weekdayShort(value)}, ${date(value)}`;

  return {
    weekday,
    weekdayShort,
    month,
    dayNumber,
    /** "9 Jan" */
    date,
    /** "9 Jan 2027" */
    dateWithYear: (value: Day) => `${date(value)} ${value.slice(0, 4)}`,
    /** "7:00 PM" */
    time,
    /** The same, for minutes since midnight. */
    clock: (minute: number) => time(startOf(dayOf(0)) + minute * MINUTE),
    /** "Sat, 9 Jan", or "Today" and its neighbours when `now` is given. */
    day,
    /** "Sat, 9 Jan · 7:00 PM" */
    dayAndTime: (at: number, now?: number) => `${day(dayOf(at), now)} · ${time(at)}`,
    /** "9 Jan, 7:00 PM", or today's time alone. */
    stamp: (at: number, now: number) =>
      dayOf(at) === dayOf(now) ? time(at) : `${date(dayOf(at))}, ${time(at)}`,
    /** "1 h 45 min" */
    length: (minutes: number) =>
      [
        minutes >= 60 && `${Math.floor(minutes / 60)} ${names.hours}`,
        (minutes % 60 > 0 || minutes === 0) && `${minutes % 60} min`,
      ]
        .filter(Boolean)
        .join(' '),
    /** "8:42" */
    stopwatch: (span: number) => {
      const seconds = Math.max(0, Math.floor(span / SECOND));
      return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    },
  };
}
