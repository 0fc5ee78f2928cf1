import type {Service} from './model/booking';
import type {Category} from './model/catalogue';
import type {Span} from './model/provider';
import {BOOKING_DAYS, SAME_DAY_CUTOFF_MINUTE, SLOT_MINUTES} from './policy';
import {
  DAY,
  dayOf,
  daysFrom,
  HOUR,
  midnightBefore,
  MINUTE,
  minuteOfDay,
  startOf,
  type Day,
} from './time';

export type SlotFault =
  'slotPast' | 'sameDayClosed' | 'slotTooSoon' | 'slotTooFar' | 'slotOffHours';

export const bookableDays = (now: number): Day[] => daysFrom(dayOf(now), BOOKING_DAYS + 1);

export const spanOf = (start: number, {minutes}: Pick<Service, 'minutes'>): Span => ({
  start,
  end: start + minutes * MINUTE,
});

/** What the same-day surcharge buys: a visit today, or a faster return of what was collected. */
export function sameDayKind(
  category: Category,
  {sameDayAllowed}: Pick<Service, 'sameDayAllowed'>,
): 'visit' | 'return' | null {
  if (!sameDayAllowed) return null;
  return category.returnHours ? 'return' : 'visit';
}

export const beforeCutoff = (now: number): boolean => minuteOfDay(now) < SAME_DAY_CUTOFF_MINUTE;

/** A visit today is always same-day. A faster return is the customer's choice. */
export function isSameDay(
  category: Category,
  service: Service,
  order: {scheduledAt: number; sameDay: boolean},
  now: number,
): boolean {
  const kind = sameDayKind(category, service);
  return kind === 'visit'
    ? midnightBefore(order.scheduledAt) === midnightBefore(now)
    : !!kind && order.sameDay;
}

export function returnTime(
  {returnHours}: Category,
  order: {scheduledAt: number; sameDay: boolean},
): number | null {
  return (
    returnHours && order.scheduledAt + returnHours[order.sameDay ? 'sameDay' : 'standard'] * HOUR
  );
}

/** Why a booking made at `now` can't start at `start`, whoever the pro. */
export function slotFault(
  category: Category,
  service: Service,
  start: number,
  now: number,
): SlotFault | null {
  const notice = category.variants.find(({id}) => id === service.variantId)?.noticeHours ?? 0;
  const daysAhead = Math.floor((start - midnightBefore(now)) / DAY);
  const minute = minuteOfDay(start);

  if (start <= now) return 'slotPast';
  if (daysAhead === 0 && sameDayKind(category, service) === 'visit' && !beforeCutoff(now)) {
    return 'sameDayClosed';
  }
  if (start < now + notice * HOUR) return 'slotTooSoon';
  if (daysAhead > BOOKING_DAYS) return 'slotTooFar';
  const inHours = minute >= category.firstStart && minute + service.minutes <= category.latestEnd;
  return inHours && minute % SLOT_MINUTES === 0 ? null : 'slotOffHours';
}

export function slotsOn(category: Category, service: Service, day: Day, now: number): number[] {
  const midnight = startOf(day);
  const step = SLOT_MINUTES * MINUTE;
  return Array.from({length: DAY / step}, (_, index) => midnight + index * step).filter(
    start => !slotFault(category, service, start, now),
  );
}

export const DAY_PARTS = ['morning', 'afternoon', 'evening'] as const;

export function dayPartOf(at: number): (typeof DAY_PARTS)[number] {
  const hour = minuteOfDay(at) / 60;
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}
