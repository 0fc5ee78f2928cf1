/** The visit itself: the pro's steps, and an estimate's final price. */
import {notify} from '../notify';
import {MAX_FINAL_PRICE, MIN_FINAL_PRICE, PAYMENT_LIFE} from '../policy';
import {grossOf, payoutOf, quotedPrice} from '../pricing';
import {refuse} from '../refusal';
import {addToTimeline, type Change, type Events} from './events';
import {attemptPayment, makeDue} from './money';

export function setOff(change: Change): void {
  const {booking, records} = change;
  booking.status = 'en_route';
  addToTimeline(change, 'setOff');
  notify(records, booking.customerId, 'onTheWay', booking);
}

export function arrive(change: Change): void {
  const {booking, records, now} = change;
  booking.arrivedAt = now;
  addToTimeline(change, 'arrived');
  notify(records, booking.customerId, 'arrived', booking);
}

export function start(change: Change): void {
  change.booking.status = 'in_progress';
  addToTimeline(change, 'started');
}

export function deliver(change: Change): void {
  const {booking, records, now} = change;
  booking.outForDeliveryAt = now;
  addToTimeline(change, 'outForDelivery');
  notify(records, booking.customerId, 'outForDelivery', booking);
}

export function quote(change: Change, {amount, reason}: Events['quote']): void {
  const {booking, records, now} = change;
  if (amount < MIN_FINAL_PRICE || amount > MAX_FINAL_PRICE) {
    refuse('quoteOutOfBounds', {min: MIN_FINAL_PRICE, max: MAX_FINAL_PRICE});
  }
  booking.status = 'quote_pending';
  booking.quote = {amount, reason, at: now};
  addToTimeline(change, 'quoted', amount);
  notify(records, booking.customerId, 'quoteReady', booking, amount);
}

export function approveQuote(change: Change, approval: Events['approveQuote']): void {
  const {booking, records, now} = change;
  if (booking.quote?.amount !== approval.amount) refuse('quoteChanged');
  Object.assign(booking, quotedPrice(booking, approval.amount));
  booking.payout = payoutOf(grossOf(booking), booking.commissionPercent);
  booking.status = 'in_progress';
  addToTimeline(change, 'quoteApproved', approval.amount);
  makeDue(change, now + PAYMENT_LIFE);
  attemptPayment(change, approval);
  notify(records, booking.providerId, 'quoteApproved', booking, approval.amount);
}
