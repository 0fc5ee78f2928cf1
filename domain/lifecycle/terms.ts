import type {Booking, Service} from '../model/booking';
import type {Category} from '../model/catalogue';
import {LATE_WITHDRAWAL} from '../policy';
import {addOnsFor, grossOf, liveVariant, payoutOf, priceOf, serviceFrom} from '../pricing';
import {refuse} from '../refusal';
import {isSameDay, returnTime, slotFault} from '../slots';
import {dayOf} from '../time';

type Order = Pick<
  Booking,
  'service' | 'scheduledAt' | 'sameDay' | 'appliedDiscount' | 'commissionPercent'
>;

/** The fields of a booking that follow from its service and time. */
function termsOf(category: Category, order: Order) {
  const {service, scheduledAt, sameDay} = order;
  const price = priceOf(service, {sameDay, discount: order.appliedDiscount});
  return {
    service,
    scheduledAt,
    sameDay,
    day: dayOf(scheduledAt),
    returnBy: returnTime(category, order),
    ...price,
    payout: payoutOf(grossOf(price), order.commissionPercent),
  };
}

export type Terms = ReturnType<typeof termsOf>;

/** The terms of an order placed now, or a refusal of its time. */
export function freshTerms(category: Category, order: Order, now: number): Terms {
  const {service, scheduledAt} = order;
  if (!liveVariant(category, service.variantId)) refuse('variantRetired');
  const fault = slotFault(category, service, scheduledAt, now);
  if (fault) refuse(fault);
  return termsOf(category, {...order, sameDay: isSameDay(category, service, order, now)});
}

/** With under an hour to go, no other pro could get there. */
export const canKeepTime = (booking: Booking, now: number): boolean =>
  booking.scheduledAt - now >= LATE_WITHDRAWAL;

/** A booked service as a choice from today's catalogue, without the add-ons that have left it. */
export function stillOffered(category: Category, {variantId, addOns}: Service) {
  const variant = liveVariant(category, variantId);
  const offered = variant ? addOnsFor(category, variant).map(({id}) => id) : [];
  return {variantId, addOnIds: addOns.map(({id}) => id).filter(id => offered.includes(id))};
}

/**
 * The terms on which a booking would go on after the customer's choice. It keeps its own prices,
 * except that giving up the pro asked for gives up their price too.
 */
export function chosenTerms(
  category: Category,
  booking: Booking,
  {pro, scheduledAt}: {pro: 'same' | 'any'; scheduledAt: number},
  now: number,
): Terms {
  const service =
    pro === 'any' && booking.askedFor
      ? serviceFrom(category, stillOffered(category, booking.service))
      : booking.service;
  const order = {...booking, service, scheduledAt};
  if (scheduledAt !== booking.scheduledAt) return freshTerms(category, order, now);
  return canKeepTime(booking, now) ? termsOf(category, order) : refuse('slotTooSoon');
}
