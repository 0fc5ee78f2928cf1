/**
 * Instants are epoch milliseconds. A `Day` is a Manila date, `yyyy-MM-dd`, so days sort as text.
 * Manila has no daylight saving, which makes every day 24 hours long.
 */
export type Day = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** An offset and not a name, because Hermes has gaps in named time zones. */
export const MANILA_ZONE = '+08:00';
const MANILA_OFFSET = 8 * HOUR;

export const dayOf = (at: number): Day => new Date(at + MANILA_OFFSET).toISOString().slice(0, 10);

export const startOf = (day: Day): number => Date.parse(`${day}T00:00:00${MANILA_ZONE}`);

export const midnightBefore = (at: number): number => at - ((at + MANILA_OFFSET) % DAY);

export const minuteOfDay = (at: number): number => (at - midnightBefore(at)) / MINUTE;

export const addDays = (day: Day, count: number): Day => dayOf(startOf(day) + count * DAY);

export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({length: count}, (_, index) => addDays(first, index));

/** 0 is Monday and 6 is Sunday. */
export const weekdayOf = (day: Day): number => (new Date(day).getUTCDay() + 6) % 7;

/** A week is named by its Monday. */
export const weekOf = (day: Day): Day => addDays(day, -weekdayOf(day));
