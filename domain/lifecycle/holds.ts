/** A pro's hold on a booking: the time in their calendar, their offer, their place on it. */
import type {Offer} from '../model/offer';
import type {Provider} from '../model/provider';
import {newDoorCode} from '../codes';
import {notify} from '../notify';
import {paths} from '../paths';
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

export function closeOffer(change: Change, status: Exclude<Offer['status'], 'offered'>): void {
  const {round} = change.booking;
  if (!round?.offer) return;
  const offer = change.records.get(paths.offer(round.offer.id));
  offer.status = status;
  offer.closedAt = change.now;
  round.offer = null;
  if (status !== 'accepted') freeTime(change, offer.providerId);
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
  booking.earlierVisits = earlierVisits;
  booking.remindedAt = now;
  notify(records, booking.customerId, 'proAssigned', booking);
}

/** The pro loses the booking, and the door code that they knew stops working. */
export function takeJobBack(change: Change): void {
  const {booking, records} = change;
  const visit = records.get(paths.visit(booking.id));
  const known = visit.doorCode;
  while (visit.doorCode === known) visit.doorCode = newDoorCode(records.random);
  freeTime(change, booking.providerId);
  booking.providerId = null;
  booking.providerName = null;
  booking.arrivedAt = null;
}
