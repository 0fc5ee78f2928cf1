/** A pro's hold on a booking: the time in their calendar, their offer, their place on it. */
import type {DeclineReason, Offer, PastOffer} from '../model/offer';
import type {Provider} from '../model/provider';
import {newDoorCode} from '../codes';
import {notify} from '../notify';
import {paths} from '../paths';
import {refuse} from '../refusal';
import {spanOf} from '../slots';
import type {Change} from './events';

export function holdTime({booking}: Change, pro: Provider): void {
  pro.holds[booking.id] = spanOf(booking.scheduledAt, booking.service);
}

export function freeTime({booking, records}: Change, providerId: string | null): void {
  const pro = providerId && records.find(paths.provider(providerId));
  if (!pro) return;
  const {[booking.id]: _freed, ...holds} = pro.holds;
  pro.holds = holds;
}

export function openOfferOf({booking: {round}, records}: Change): {pro: Provider; offer: Offer} {
  const {id, providerId} = round?.offer ?? refuse('offerExpired');
  const pro = records.get(paths.provider(providerId));
  return {pro, offer: pro.offers.find(each => each.id === id) ?? refuse('offerExpired')};
}

export function closeOffer(
  change: Change,
  status: PastOffer['status'],
  declineReason: DeclineReason | null = null,
): void {
  const {booking, records, now} = change;
  if (!booking.round?.offer) return;
  const {pro, offer} = openOfferOf(change);
  const {id, bookingId, providerId, createdAt, expiresAt} = offer;
  records.put(paths.pastOffer(id), {
    ...{id, bookingId, providerId, createdAt, expiresAt},
    ...{status, declineReason, closedAt: now},
  });
  pro.offers = pro.offers.filter(other => other !== offer);
  booking.round.offer = null;
  if (status !== 'accepted') freeTime(change, providerId);
}

export function endSearch(change: Change): void {
  closeOffer(change, 'expired');
  change.booking.round = null;
  change.booking.choice = null;
}

export const earlierVisitsOf = ({booking, records}: Change, pro: Provider): number =>
  records.find(paths.regular(booking.customerId, pro.id))?.visits ?? 0;

export function giveJob(change: Change, pro: Provider, earlierVisits: number): void {
  const {booking, records, now} = change;
  endSearch(change);
  holdTime(change, pro);
  booking.status = 'assigned';
  booking.providerId = pro.id;
  booking.providerName = pro.name;
  booking.formerProIds = booking.formerProIds.filter(id => id !== pro.id);
  booking.earlierVisits = earlierVisits;
  booking.remindedAt = now;
  notify(records, booking.customerId, 'proAssigned', booking);
}

export function renewDoorCode({booking, records}: Change): void {
  const visit = records.get(paths.visit(booking.id));
  const known = visit.doorCode;
  while (visit.doorCode === known) visit.doorCode = newDoorCode(records.random);
}

/** The pro loses the booking, and the door code that they knew stops working. */
export function takeJobBack(change: Change, providerId: string): void {
  const {booking} = change;
  renewDoorCode(change);
  freeTime(change, providerId);
  booking.formerProIds.push(providerId);
  booking.providerId = null;
  booking.providerName = null;
  booking.arrivedAt = null;
}
