/** How a booking ends, and what staff can still change afterwards. */
import type {Booking} from '../model/booking';
import {notify} from '../notify';
import {caseId} from '../operations';
import {paths} from '../paths';
import {HABIT_VISITS} from '../policy';
import {highestPayout} from '../pricing';
import {refuse} from '../refusal';
import {addToTally} from '../rewards';
import {credit} from './earnings';
import {addToTimeline, type Change, type Events} from './events';
import {endSearch, freeTime} from './holds';
import {giveBack, paymentsOf, releaseMoney} from './money';

type Cause = NonNullable<Booking['cancellation']>['cause'];

function close(change: Change, status: 'completed' | 'cancelled'): void {
  const {booking, records} = change;
  const customer = records.get(paths.customer(booking.customerId));
  customer.openBookingIds = customer.openBookingIds.filter(id => id !== booking.id);
  endSearch(change);
  freeTime(change, booking.providerId);
  booking.status = status;
  booking.open = false;
  addToTimeline(change, status);
}

export function cancel(change: Change, cause: Cause, reason: string | null = null): void {
  const {booking, records, actor} = change;
  close(change, 'cancelled');
  releaseMoney(change);
  booking.cancellation = {cause, reason};
  booking.payout = 0;
  if (booking.appliedDiscount) {
    const unspent = {status: 'available', usedOnBookingId: null} as const;
    records.patch(paths.discount(booking.appliedDiscount.id), unspent);
  }
  if (actor.role !== 'customer') notify(records, booking.customerId, 'cancelled', booking);
  notify(records, booking.providerId, 'cancelled', booking);
}

function rememberVisit({booking, records, now}: Change, providerId: string): void {
  const path = paths.regular(booking.customerId, providerId);
  const earlier = records.find(path);
  records.put(path, {
    id: providerId,
    visits: (earlier?.visits ?? 0) + 1,
    lastBookingId: booking.id,
    lastAt: now,
    recentStarts: [...(earlier?.recentStarts ?? []), booking.scheduledAt].slice(-HABIT_VISITS),
  });
}

function rewardReferrer({booking, records}: Change): void {
  const referral = booking.referrerId && records.find(paths.referral(booking.customerId));
  if (!referral || referral.status === 'rewarded') return;
  referral.status = 'rewarded';
  const referrer = records.find(paths.customer(referral.referrerId));
  if (!referrer) return;
  notify(records, referrer.id, 'referralRewarded', null);
  addToTally(records, referrer, 'rewardedReferrals');
}

export function complete(change: Change, staffReason: string | null = null): void {
  const {booking, records, now} = change;
  close(change, 'completed');
  booking.completedAt = now;
  booking.sanitisedAfter = staffReason === null;
  credit(change, booking.payout, staffReason);
  if (booking.providerId) rememberVisit(change, booking.providerId);
  notify(records, booking.customerId, 'completed', booking, booking.total);
  addToTally(records, records.get(paths.customer(booking.customerId)), 'completedCount');
  rewardReferrer(change);
  records.owe({kind: 'receipt', bookingId: booking.id});
}

/** Sets the payout as staff decided, and returns by how much it changed. */
function setPayout({booking, records}: Change, payout: number): number {
  const max = highestPayout(booking);
  if (payout > max) refuse('payoutTooLarge', {max});
  const difference = payout - booking.payout;
  booking.payout = payout;
  if (difference !== 0) notify(records, booking.providerId, 'payoutChanged', booking, payout);
  return difference;
}

function adjustPayout(change: Change, {payout, reason}: Events['cancelBooking']): void {
  const difference = setPayout(change, payout);
  if (difference !== 0) credit(change, difference, reason);
}

export function cancelBooking(change: Change, settlement: Events['cancelBooking']): void {
  const {booking, records, now} = change;
  cancel(change, 'staff', settlement.reason);
  adjustPayout(change, settlement);
  const request = records.find(paths.case(caseId(booking, 'lateCancellation')));
  if (request?.open)
    Object.assign(request, {open: false, closedAt: now, answer: settlement.reason});
}

export function completeBooking(change: Change, {payout, reason}: Events['completeBooking']): void {
  setPayout(change, payout);
  complete(change, reason);
}

export function refund(change: Change, request: Events['refund']): void {
  const payment = paymentsOf(change).find(({id}) => id === request.paymentId) ?? refuse('notFound');
  if (request.amount > payment.kept) refuse('refundTooLarge', {max: payment.kept});
  if (payment.gatewayState !== 'paid') refuse('notCaptured');
  giveBack(change, payment, request.amount, request);
  adjustPayout(change, request);
}
