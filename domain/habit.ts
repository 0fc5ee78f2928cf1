import {DAY, MINUTE, minuteOfDay} from './time';

const WEEK_MINUTES = 7 * 24 * 60;

/** These are only compared, so it doesn't matter when the week begins. */
const minuteOfWeek = (at: number) => (at / MINUTE) % WEEK_MINUTES;

/** The most frequent weekday and time among past starts; the latest wins a tie. */
function usualStart(starts: number[]): number | undefined {
  const count = (start: number) =>
    starts.filter(other => minuteOfWeek(other) === minuteOfWeek(start)).length;
  return [...starts].sort((a, b) => count(b) - count(a) || b - a)[0];
}

/**
 * The free time to preselect: the customer's usual weekday and hour, or else the nearest to it,
 * within a week of the first that is free.
 */
export function nearestToHabit(free: number[], pastStarts: number[]): number | null {
  const [first] = free;
  const usual = usualStart(pastStarts);
  if (first === undefined || usual === undefined) return first ?? null;

  const distance = (at: number) => {
    const apart = Math.abs(minuteOfWeek(at) - minuteOfWeek(usual));
    // The hour counts again, so that the usual hour a day away beats that day's closest edge.
    return (
      Math.min(apart, WEEK_MINUTES - apart) + 2 * Math.abs(minuteOfDay(at) - minuteOfDay(usual))
    );
  };
  return free
    .filter(at => at < first + 7 * DAY)
    .reduce((best, at) => (distance(at) < distance(best) ? at : best));
}
