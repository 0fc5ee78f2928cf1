/** Counts what a marketplace got to, since a clean run that reached nothing proves nothing. */
import {categoryOf} from '../books';

export function countReach({bookings, cases, discounts, payments, referrals}, count) {
  const reached = (name, condition = true) => condition && count('reached', name);

  for (const {
    status,
    cancellation,
    service,
    rebookOf,
    appliedDiscount,
    total,
    sameDay,
  } of bookings) {
    if (status !== 'completed') {
      count('endings', cancellation ? `cancelled: ${cancellation.cause}` : 'left before staff');
      continue;
    }
    count('endings', status);
    reached(`completed: ${categoryOf(service.variantId)}`);
    reached('completed: Book Again', !!rebookOf);
    reached('completed: same-day', sameDay);
    reached('completed: nothing to pay', total === 0);
    reached(`completed: ${appliedDiscount?.kind} discount`, !!appliedDiscount);
  }
  for (const {kind} of cases) reached(`case: ${kind}`);
  for (const {kind} of discounts) reached(`discount: ${kind}`);
  for (const {status} of payments) reached(`payment: ${status}`);
  for (const {status} of referrals) reached(`referral: ${status}`);
}
