/** What the gateway's answers mean for the booking. */
import type {Payment} from '../model/payment';
import {notify} from '../notify';
import {paths} from '../paths';
import {refuse} from '../refusal';
import {addToTimeline, type Change, type Events} from './events';
import {refundTotal, takeRefusal, takeReport} from './gateway';
import {giveBack, makeDue} from './money';
import {openRound} from './rounds';
import {paymentClosed} from './transitions';

function duePaid(change: Change, {method}: Payment, amount: number): void {
  const {booking, records} = change;
  booking.due = null;
  booking.method = method;
  addToTimeline(change, 'paid', amount);
  if (booking.status === 'requested') return openRound(change);
  notify(records, booking.customerId, 'paid', booking, amount);
  notify(records, booking.providerId, 'paid', booking, amount);
}

function moneyArrived(change: Change, payment: Payment, paidAt: number): void {
  const {booking} = change;
  payment.kept = payment.amount;
  const wanted = booking.due?.id === payment.dueId && !paymentClosed(booking, paidAt);
  if (wanted && payment.gatewayState !== 'released') duePaid(change, payment, payment.amount);
  else giveBack(change, payment, payment.amount);
}

/**
 * A refund can fail after the customer was asked to pay again. It counts only if it covers all that
 * is due, since a smaller amount due would void a page that they may have paid already.
 */
function countFailedRefund(change: Change, payment: Payment): void {
  const {booking, now} = change;
  const {due} = booking;
  if (!due || paymentClosed(booking, now) || refundTotal(payment, 'failed') < due.amount) return;
  makeDue(change, due.deadline);
  duePaid(change, payment, due.amount);
}

function attemptFailed(change: Change, payment: Payment): void {
  const {booking, records} = change;
  if (booking.due?.id !== payment.dueId || booking.paymentIds.at(-1) !== payment.id) return;
  booking.due.declined = true;
  addToTimeline(change, 'paymentFailed', payment.amount);
  notify(records, booking.customerId, 'paymentFailed', booking, payment.amount);
}

export function gatewayAnswered(change: Change, answer: Events['gatewayAnswered']): void {
  const {booking, records, now} = change;
  const {paymentId, report, refusedKey} = answer;
  if (!booking.paymentIds.includes(paymentId)) refuse('notFound');
  const payment = records.get(paths.payment(paymentId));
  const before = {...payment, refunded: refundTotal(payment, 'done')};

  if (report) takeReport(payment, report, now);
  // A gateway can refuse the repeat of a refund that it has taken. That refund is still under way.
  if (refusedKey && !report?.refunds[refusedKey]) takeRefusal(payment, refusedKey);

  if (before.paidAt === null && payment.paidAt !== null) {
    moneyArrived(change, payment, payment.paidAt);
  } else if (before.gatewayState === 'open' && payment.gatewayState === 'declined') {
    attemptFailed(change, payment);
  }
  countFailedRefund(change, payment);

  const refunded = refundTotal(payment, 'done') - before.refunded;
  if (refunded > 0) {
    addToTimeline(change, 'refunded', refunded);
    notify(records, booking.customerId, 'refunded', booking, refunded);
  }
}
