/** Which documents an event needs besides the booking, so that one read fetches them all. */
import type {Booking} from '../model/booking';
import {payoutId} from '../model/earnings';
import {caseId} from '../operations';
import {paths, type Path} from '../paths';
import {helpCaseId} from './changes';
import {payoutWeeks} from './earnings';
import type {BookingEvent} from './events';

const ifAny = (id: string | null | undefined, pathsOf: (id: string) => Path | Path[]): Path[] =>
  id ? [pathsOf(id)].flat() : [];

export function needsOf(booking: Booking, event: BookingEvent, now: number): Path[] {
  const {id, customerId, providerId, round} = booking;
  const visit = paths.visit(id);
  const customer = paths.customer(customerId);
  const cancelRequest = paths.case(caseId(booking, 'lateCancellation'));
  const payments = booking.paymentIds.map(paths.payment);
  const pro = ifAny(providerId ?? round?.offer?.providerId, paths.provider);
  const held = [...pro, ...payments];
  const order = [paths.category(booking.service.categoryId), visit, paths.health(id)];
  const candidate = (proId: string) => [
    paths.provider(proId),
    paths.regular(customerId, proId),
    visit,
    customer,
  ];
  const earnings = () =>
    ifAny(providerId, proId =>
      payoutWeeks(booking, now).map(week => paths.payout(payoutId(proId, week))),
    );

  switch (event.type) {
    case 'setOff':
    case 'arrive':
    case 'start':
    case 'quote':
    case 'deliver':
    case 'remind':
    case 'timePassed':
      return [];
    case 'askForHelp':
      return [paths.case(helpCaseId(id, event.requestId))];
    case 'askToCancel':
      return [cancelRequest];
    case 'pay':
    case 'approveQuote':
    case 'gatewayAnswered':
    case 'retryMoney':
    case 'settleByHand':
    case 'holdEnding':
      return payments;
    case 'match':
      return ifAny(event.providerId, candidate);
    case 'accept':
      return [paths.pastOffer(event.offerId), ...pro];
    case 'decline':
      return [paths.pastOffer(event.offerId), ...held];
    case 'offerExpired':
    case 'searchEnded':
      return held;
    case 'withdraw':
    case 'proChanged':
      return [...held, visit];
    case 'assign':
      return [...held, ...candidate(event.providerId)];
    case 'choose':
      return [...payments, ...order, customer, ...ifAny(booking.askedFor?.id, paths.provider)];
    case 'reschedule':
      return [...pro, ...order];
    case 'cancel':
    case 'rejectQuote':
    case 'paymentLapsed':
    case 'startPassed':
      return [...held, customer];
    case 'cancelBooking':
      return [...held, customer, ...earnings(), cancelRequest];
    case 'refund':
      return [...payments, ...earnings()];
    case 'complete':
    case 'completeBooking':
      return [
        ...held,
        customer,
        ...earnings(),
        ...ifAny(providerId, proId => paths.regular(customerId, proId)),
        ...ifAny(booking.referrerId, owner => [paths.referral(customerId), paths.customer(owner)]),
      ];
  }
}
