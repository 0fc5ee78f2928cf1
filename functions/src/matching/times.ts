/** Which times pros have free. */
import type {Input, Output} from '../../../domain/api';
import {
  canBeAsked,
  healthValid,
  isFree,
  servesCategory,
  standingOf,
} from '../../../domain/matching';
import type {Provider} from '../../../domain/model/provider';
import {paths} from '../../../domain/paths';
import {SLOT_PROS} from '../../../domain/policy';
import {serviceFrom} from '../../../domain/pricing';
import {refuse} from '../../../domain/refusal';
import {bookableDays, isSameDay, slotsOn, spanOf} from '../../../domain/slots';
import {daysFrom} from '../../../domain/time';
import type {Context, UserContext} from '../core/context';
import {list, read} from '../core/store';
import {readJob} from './search';

export const verifiedPros = ({db}: Context, categoryId: string, limit: number) =>
  list<Provider>(
    db
      .collection('providers')
      .where('categoryIds', 'array-contains', categoryId)
      .where('verified', '==', true)
      .orderBy('score', 'desc')
      .limit(limit),
  );

/** Counting costs one read, where fetching them would cost one each. */
async function countAvailable({db}: Context, categoryId: string): Promise<number> {
  const counted = await db
    .collection('providers')
    .where('categoryIds', 'array-contains', categoryId)
    .where('verified', '==', true)
    .where('available', '==', true)
    .orderBy('score', 'desc')
    .limit(SLOT_PROS + 1)
    .count()
    .get();
  return counted.data().count;
}

export async function takenSlots(
  context: Context,
  input: Input<'bookings', 'takenSlots'>,
): Promise<Output<'bookings', 'takenSlots'>> {
  const {now} = context;
  const [category, available] = await Promise.all([
    read(context, paths.category(input.categoryId)),
    countAvailable(context, input.categoryId),
  ]);
  if (!category) refuse('variantRetired');
  const service = serviceFrom(category, input);
  if (available > SLOT_PROS) return {taken: [], anyoneTakingOffers: true};

  const all = await verifiedPros(context, input.categoryId, SLOT_PROS + 1);
  if (all.length > SLOT_PROS) return {taken: [], anyoneTakingOffers: available > 0};
  const pros = all.filter(({gender}) => !input.gender || gender === input.gender);
  return {
    taken: daysFrom(input.firstDay, input.days)
      .flatMap(day => slotsOn(category, service, day, now))
      .filter(start => !pros.some(pro => isFree(pro, spanOf(start, service)))),
    anyoneTakingOffers: pros.some(pro => pro.available && healthValid(pro, now)),
  };
}

export async function proTimes(
  context: UserContext,
  input: Input<'bookings', 'proTimes'>,
): Promise<Output<'bookings', 'proTimes'>> {
  const {now, user} = context;
  const booking = await read(context, paths.booking(input.bookingId));
  if (booking?.customerId !== user.id) refuse('notFound');
  const proId = booking.providerId ?? booking.askedFor?.id ?? refuse('movedOn');
  const [category, pro, job] = await Promise.all([
    read(context, paths.category(booking.service.categoryId)),
    read(context, paths.provider(proId)),
    readJob(context, booking),
  ]);
  if (!category) refuse('variantRetired');
  if (!pro) return {standing: 'left', free: []};

  // A pro who has the job already is only moving it, whether or not they take new offers.
  const moving = booking.open && booking.providerId !== null;
  if (moving && !servesCategory(pro, booking)) return {standing: 'unavailable', free: []};
  const standing = moving
    ? 'open'
    : standingOf(pro, {...job, point: input.point ?? job.point}, now);
  if (!canBeAsked(standing)) return {standing, free: []};

  const {variantId, addOns} = booking.service;
  const service = booking.open
    ? booking.service
    : serviceFrom(category, {variantId, addOnIds: input.addOnIds ?? addOns.map(({id}) => id)});
  const samePrice = (scheduledAt: number) =>
    isSameDay(category, service, {scheduledAt, sameDay: booking.sameDay}, now) === booking.sameDay;
  const free = bookableDays(now)
    .flatMap(day => slotsOn(category, service, day, now))
    .filter(
      start => isFree(pro, spanOf(start, service), booking.id) && (!moving || samePrice(start)),
    );
  return {standing: free.length > 0 ? standing : 'fullyBooked', free};
}
