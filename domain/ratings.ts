import {ratingFigures} from './matching';
import type {Booking} from './model/booking';
import {cardFieldsOf} from './model/provider';
import type {Verdict} from './model/rating';
import {paths} from './paths';
import {RATING_EDIT_LIFE} from './policy';
import type {Records} from './records';
import {refuse} from './refusal';
import {dayOf, weekOf} from './time';

/** The days for editing run from the first rating. */
export const canRate = ({status, ratedAt}: Booking, now: number): boolean =>
  status === 'completed' && (ratedAt === null || now <= ratedAt + RATING_EDIT_LIFE);

export function rateBooking(records: Records, booking: Booking, verdict: Verdict): void {
  const {id, customerId, providerId} = booking;
  if (booking.status !== 'completed' || !providerId) refuse('notCompleted');
  if (!canRate(booking, records.now)) refuse('ratingClosed');

  const earlier = records.find(paths.rating(id));
  const reviewId = earlier?.reviewId ?? records.newId();
  const createdAt = (booking.ratedAt ??= records.now);
  records.put(paths.rating(id), {id, customerId, providerId, reviewId, createdAt, ...verdict});

  const pro = records.find(paths.provider(providerId));
  if (!pro) return;
  // The sum of stars is a whole number, so the average never drifts.
  const sum = pro.ratingSum + verdict.stars - (earlier?.stars ?? 0);
  Object.assign(pro, ratingFigures(sum, pro.ratingCount + (earlier ? 0 : 1)));
  records.patch(paths.proCard(providerId), cardFieldsOf(pro));
  records.put(paths.review(providerId, reviewId), {
    id: reviewId,
    categoryName: booking.service.categoryName,
    week: weekOf(dayOf(createdAt)),
    ...verdict,
  });
}
