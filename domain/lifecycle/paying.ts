/** What the gateway's answers mean for the booking. */
import type {Payment} from '../model/payment';
import {notify} from '../notify';
import {paths} from '../paths';
import {refuse} from '../refusal';
import {addToTimeline, type Change, type Events} from './events';
import {refundTotal, takeRefusal, takeReport} from './gateway';
import {giveBack} from './money';
import {openRound} from './rounds';
import {paymentClosed} from './transitions';

function moneyArrived(change: Change, payment: Payment, paidAt: number): void {
  const {booking, records} = change;
  payment.kept = payment.amount;
  const wanted = booking.due?.id === payment.dueId && !paymentClosed(booking, paidAt);
  if (!wanted || payment.gatewayState === 'released')
    return giveBack(change, payment, payment.amount);

  booking.due = null;
  booking.method = payment.method;
  addToTimeline(change, 'paid', payment.amount);
  if (booking.status === 'requested') return openRound(change);
  notify(records, booking.customerId, 'paid', booking, payment.amount);
  notify(records, booking.providerId, 'paid', booking, payment.amount);
}

function attemptFailed(change: Change, payment: Payment): void {
  const {booking, records} = change;
  if (booking.due?.id !== payment.dueId || booking.paymentIds.at(-1) !== payment.id) return;
  booking.due.declined = true;
  addToTimeline(change, 'paymentFailed', payment.amount);
  notify(records, booking.customerId, 'paymentFailed', booking, payment.amount);
}

export function gatewayAnswered(change: Change, answer: Events['gatewayAnswered']): void {
  const {booking, records} = change;
  if (!booking.paymentIds.includes(answer.paymentId)) refuse('notFound');
  const payment = records.get(paths.payment(answer.paymentId));
  const before = {...payment, refunded: refundTotal(payment, 'done')};

  if (answer.report) takeReport(payment, answer.report);
  if (answer.refusedKey) takeRefusal(payment, answer.refusedKey);

  if (before.paidAt === null && payment.paidAt !== null) {
    moneyArrived(change, payment, payment.paidAt);
  } else if (before.gatewayState === 'open' && payment.gatewayState === 'declined') {
    attemptFailed(change, payment);
  }

  const refunded = refundTotal(payment, 'done') - before.refunded;
  if (refunded > 0) {
    addToTimeline(change, 'refunded', refunded);
    notify(records, booking.customerId, 'refunded', booking, refunded);
  }
}
