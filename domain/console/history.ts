/** A booking's timeline with what only staff may know: which pro each step concerns, and why. */
import type {Booking, TimelineEntry, Withdrawal} from '../model/booking';
import type {DeclineReason, PastOffer} from '../model/offer';

export interface HistoryEntry extends TimelineEntry {
  providerId?: string | null;
  declineReason?: DeclineReason | null;
  reason?: string | null;
}

export function historyOf(
  booking: Booking,
  offers: PastOffer[],
  withdrawals: Withdrawal[],
): HistoryEntry[] {
  const {timeline, round, quote, cancellation} = booking;
  const unclaimed = new Set(offers);

  function offerClosed(status: PastOffer['status'], at: number) {
    const offer = [...unclaimed].find(each => each.status === status && each.closedAt === at);
    if (offer) unclaimed.delete(offer);
    return {providerId: offer?.providerId, declineReason: offer?.declineReason};
  }

  return timeline.flatMap((entry, index): HistoryEntry | [] => {
    const isLatestOf = (...types: TimelineEntry['type'][]) =>
      index === timeline.findLastIndex(({type}) => types.includes(type));
    switch (entry.type) {
      case 'offered':
        // An offer that has ended is told by its outcome.
        return round?.offer && isLatestOf('offered')
          ? {...entry, providerId: round.offer.providerId}
          : [];
      case 'offerDeclined':
        return {...entry, ...offerClosed('declined', entry.at)};
      case 'offerExpired':
        return {...entry, ...offerClosed('expired', entry.at)};
      case 'accepted':
        return {...entry, ...offerClosed('accepted', entry.at)};
      case 'assigned':
        return isLatestOf('assigned', 'accepted')
          ? {...entry, providerId: booking.providerId}
          : entry;
      case 'withdrawn':
        return {...entry, ...withdrawals.find(({at}) => at === entry.at)};
      case 'quoted':
        return isLatestOf('quoted') ? {...entry, reason: quote?.reason} : entry;
      case 'cancelled':
        return {...entry, reason: cancellation?.reason};
      default:
        return entry;
    }
  });
}
