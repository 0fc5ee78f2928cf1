/** What staff do to bookings. */
import type {Candidate, dispatchActions} from '../../../domain/api/dispatch';
import {isPreference, kmFromHome, obstaclesOf, ranked} from '../../../domain/matching';
import {cardFieldsOf, type Provider} from '../../../domain/model/provider';
import {paths} from '../../../domain/paths';
import {refuse} from '../../../domain/refusal';
import {dayOf} from '../../../domain/time';
import type {Context, Handlers} from '../core/context';
import {read} from '../core/store';
import {readJob} from '../matching/search';
import {verifiedPros} from '../matching/times';
import {event} from './handlers';

async function candidates(
  context: Context,
  {bookingId, limit}: {bookingId: string; limit: number},
): Promise<Candidate[]> {
  const booking = (await read(context, paths.booking(bookingId))) ?? refuse('notFound');
  const [job, pros] = await Promise.all([
    readJob(context, booking),
    booking.askedFor
      ? read(context, paths.provider(booking.askedFor.id)).then(pro => (pro ? [pro] : []))
      : verifiedPros(context, booking.service.categoryId, limit),
  ]);
  const tier = ({assignable, obstacles}: Candidate) =>
    assignable ? Math.sign(obstacles.length) : 2;

  const jobsThatDay = ({holds}: Provider) =>
    Object.entries(holds).filter(
      ([id, {start}]) => id !== bookingId && dayOf(start) === booking.day,
    ).length;

  return ranked(pros, job.point)
    .filter(({id}) => id !== booking.providerId)
    .map(pro => {
      const obstacles = obstaclesOf(pro, job);
      const distanceKm = kmFromHome(pro, job.point);
      return {
        ...cardFieldsOf(pro),
        distanceKm,
        jobsThatDay: jobsThatDay(pro),
        obstacles,
        assignable: obstacles.every(isPreference),
      };
    })
    .sort((a, b) => tier(a) - tier(b));
}

export const dispatchHandlers: Handlers<typeof dispatchActions> = {
  candidates,
  assign: event('assign'),
  cancelBooking: event('cancelBooking'),
  completeBooking: event('completeBooking'),
  refund: event('refund'),
  retryMoney: event('retryMoney'),
  settleByHand: event('settleByHand'),
};
