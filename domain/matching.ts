import {kmBetween} from './geo/distance';
import type {Point} from './model/address';
import type {Gender} from './model/basics';
import type {Booking} from './model/booking';
import type {Customer} from './model/customer';
import type {Provider, Span} from './model/provider';
import {TRAVEL_GAP} from './policy';
import {spanOf} from './slots';
import {dayOf, MINUTE, minuteOfDay, weekdayOf} from './time';

/** What a pro must fit. */
export interface Job {
  /** Its own hold never stands in a booking's way. */
  bookingId: string | null;
  categoryId: string;
  span: Span;
  point: Point;
  gender: Gender | null;
  blockedIds: string[];
  withdrawnIds: string[];
  askedForId: string | null;
}

export const jobOf = (booking: Booking, point: Point, customer: Customer): Job => ({
  bookingId: booking.id,
  categoryId: booking.service.categoryId,
  span: spanOf(booking.scheduledAt, booking.service),
  point,
  gender: booking.gender,
  blockedIds: customer.blockedProviderIds,
  withdrawnIds: booking.withdrawals.map(({providerId}) => providerId),
  askedForId: booking.askedFor?.id ?? null,
});

export const kmFromHome = ({homeLat: lat, homeLng: lng}: Provider, point: Point): number | null =>
  lat === null || lng === null ? null : kmBetween({lat, lng}, point);

export const healthValid = (pro: Pick<Provider, 'healthCheckExpiresAt'>, at: number): boolean =>
  (pro.healthCheckExpiresAt ?? '') >= dayOf(at);

export function worksDuring(pro: Provider, {start, end}: Span): boolean {
  const day = dayOf(start);
  const shift = pro.hours[weekdayOf(day)];
  const from = minuteOfDay(start);
  if (!shift || pro.daysOff.includes(day)) return false;
  return from >= shift.from && from + (end - start) / MINUTE <= shift.to;
}

const clashes = (pro: Provider, {start, end}: Span, bookingId: string | null) =>
  Object.entries(pro.holds).some(
    ([id, held]) =>
      id !== bookingId && start < held.end + TRAVEL_GAP && held.start < end + TRAVEL_GAP,
  );

/** Free by their health check, hours and calendar. */
export const isFree = (pro: Provider, span: Span, bookingId: string | null = null): boolean =>
  !clashes(pro, span, bookingId) && worksDuring(pro, span) && healthValid(pro, span.start);

const OBSTACLES = {
  unverified: pro => !pro.verified,
  otherCategory: (pro, job) => !pro.categoryIds.includes(job.categoryId),
  healthLapsed: (pro, job) => !healthValid(pro, job.span.start),
  clash: (pro, job) => clashes(pro, job.span, job.bookingId),
  gender: (pro, job) => job.gender !== null && pro.gender !== job.gender,
  blocked: (pro, job) => job.blockedIds.includes(pro.id),
  withdrew: (pro, job) => job.withdrawnIds.includes(pro.id),
  notAskedFor: (pro, job) => job.askedForId !== null && job.askedForId !== pro.id,
  switchedOff: pro => !pro.available,
  offHours: (pro, job) => !worksDuring(pro, job.span),
  tooFar: (pro, job) => (kmFromHome(pro, job.point) ?? 0) > (pro.travelKm ?? Infinity),
} satisfies Record<string, (pro: Provider, job: Job) => boolean>;

/** Why matching passes a pro over. */
export type Obstacle = keyof typeof OBSTACLES;

export const obstaclesOf = (pro: Provider, job: Job): Obstacle[] =>
  (Object.keys(OBSTACLES) as Obstacle[]).filter(name => OBSTACLES[name](pro, job));

/** The pro's own settings, which staff may override and which never undo an accepted job. */
export const isPreference = (obstacle: Obstacle): boolean =>
  obstacle === 'switchedOff' || obstacle === 'offHours' || obstacle === 'tooFar';

export const servesCategory = (pro: Provider, {service}: Booking): boolean =>
  pro.verified && pro.categoryIds.includes(service.categoryId);

/** Whether staff's checks on a pro still allow a job that they were offered or have taken. */
export const isQualified = (pro: Provider, booking: Booking): boolean =>
  servesCategory(pro, booking) && healthValid(pro, booking.scheduledAt);

export function ratingFigures(ratingSum: number, ratingCount: number) {
  const ratingAvg = ratingCount && ratingSum / ratingCount;
  return {ratingSum, ratingCount, ratingAvg, score: ratingAvg * Math.log(ratingCount + 1)};
}

/** Best first: by score, then by distance among equal scores. */
export function ranked(pros: Provider[], point: Point): Provider[] {
  const km = (pro: Provider) => kmFromHome(pro, point) ?? Number.MAX_VALUE;
  return [...pros].sort((a, b) => b.score - a.score || km(a) - km(b));
}

/** Whether a pro can be asked for. `offHours` can, but may not answer now. */
export type ProStanding =
  | 'open'
  | 'offHours'
  | 'unavailable'
  | 'healthLapsed'
  | 'fullyBooked'
  | 'tooFar'
  | 'blocked'
  | 'left';

export const canBeAsked = (standing: ProStanding): standing is 'open' | 'offHours' =>
  standing === 'open' || standing === 'offHours';

/** Whether a pro can be asked for a job at all, whatever its time. */
export function standingOf(pro: Provider | null, job: Job, now: number): ProStanding {
  if (!pro) return 'left';
  const obstacles = obstaclesOf(pro, {...job, span: {start: now, end: now}});
  const has = (...names: Obstacle[]) => names.some(name => obstacles.includes(name));
  if (has('blocked')) return 'blocked';
  if (has('healthLapsed')) return 'healthLapsed';
  if (has('unverified', 'otherCategory', 'switchedOff', 'gender')) return 'unavailable';
  if (has('tooFar')) return 'tooFar';
  return has('offHours') ? 'offHours' : 'open';
}
