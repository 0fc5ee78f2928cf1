/** Asking for a booking's money, and giving it back. */
import type {Payment} from '../model/payment';
import {paths} from '../paths';
import {CAPTURE_HOLD_AFTER} from '../policy';
import {refuse} from '../refusal';
import type {Attempt, Change, Events} from './events';
import {nextCall, paymentIdOf, refundTotal, statusOf} from './gateway';

export const paymentsOf = ({booking, records}: Change): Payment[] =>
  booking.paymentIds.map(id => records.get(paths.payment(id)));

/** Makes the unpaid part of the total due. Money that failed to go back counts toward it first. */
export function makeDue(change: Change, deadline: number): void {
  const payments = paymentsOf(change);
  let amount = payments.reduce((rest, {kept}) => rest - kept, change.booking.total);

  for (const payment of payments) {
    for (const refund of payment.refunds.filter(({status}) => status === 'failed')) {
      const counted = Math.min(refund.amount, amount);
      refund.amount -= counted;
      payment.kept += counted;
      amount -= counted;
    }
    payment.refunds = payment.refunds.filter(refund => refund.amount > 0);
  }
  change.booking.due =
    amount > 0 ? {id: change.records.newId(), amount, deadline, declined: false} : null;
}

/** Starts an attempt to pay whatever is due. */
export function attemptPayment({booking, records, now}: Change, attempt: Attempt): void {
  booking.requestIds.push(attempt.requestId);
  if (!booking.due) return;

  const id = paymentIdOf(booking.id, attempt.requestId);
  booking.method = attempt.method;
  booking.due.declined = false;
  booking.paymentIds.push(id);
  records.put(paths.payment(id), {
    id,
    bookingId: booking.id,
    bookingCode: booking.code,
    customerId: booking.customerId,
    dueId: booking.due.id,
    method: attempt.method,
    amount: booking.due.amount,
    status: 'pending',
    providerRef: null,
    gatewayState: 'open',
    paidAt: null,
    kept: 0,
    capture: null,
    returnedByHand: 0,
    writtenOff: 0,
    overdue: false,
    refunds: [],
    refundStatus: null,
    createdAt: now,
  });
}

/** Another attempt, at the amount that the customer saw. */
export function pay(change: Change, attempt: Events['pay']): void {
  if (change.booking.due?.id !== attempt.dueId) refuse('movedOn');
  attemptPayment(change, attempt);
}

export function giveBack(
  {records, now}: Change,
  payment: Payment,
  amount: number,
  request?: {requestId: string; reason: string},
): void {
  payment.kept -= amount;
  payment.refunds.push({
    id: request?.requestId ?? records.newId(),
    key: records.newId(),
    amount,
    status: payment.gatewayState === 'released' ? 'done' : 'pending',
    reason: request?.reason ?? null,
    at: now,
  });
}

/** Returns all that was paid, and stops asking for the rest. */
export function releaseMoney(change: Change): void {
  change.booking.due = null;
  for (const payment of paymentsOf(change)) {
    if (payment.kept > 0) giveBack(change, payment, payment.kept);
  }
}

const gatewayTask = ({id}: Payment) => ({kind: 'gateway', paymentId: id}) as const;

export function retryMoney(change: Change): void {
  for (const payment of paymentsOf(change)) {
    if (payment.overdue) change.records.owe(gatewayTask(payment), payment.id);
    if (payment.capture?.failed) payment.capture = null;
    for (const refund of payment.refunds.filter(({status}) => status === 'failed')) {
      Object.assign(refund, {status: 'pending', key: change.records.newId(), at: change.now});
    }
  }
}

function captureTime({booking, now}: Change, payment: Payment): number {
  if (payment.kept === 0 || payment.capture) return Infinity;
  if (booking.status === 'completed' || booking.finalPrice !== null) return now;
  if (payment.gatewayState !== 'held') return Infinity;
  return refundTotal(payment, 'pending') > 0 ? now : (payment.paidAt ?? now) + CAPTURE_HOLD_AFTER;
}

/** The call that each payment is waiting on, by payment id. */
export const pendingCalls = (change: Change): Map<string, string | undefined> =>
  new Map(paymentsOf(change).map(payment => [payment.id, nextCall(payment)?.key]));

/** After any event: captures what is now ours, and keeps one task owed for each unsettled payment. */
export function settlePayments(change: Change, callsBefore: ReturnType<typeof pendingCalls>): void {
  const {booking, records, now} = change;
  const payments = paymentsOf(change);

  for (const payment of payments) {
    if (captureTime(change, payment) <= now) {
      payment.capture = {key: records.newId(), at: now, failed: false};
    }
    const call = nextCall(payment);
    payment.status = statusOf(payment);
    payment.overdue = call !== null && call.overdueAt <= now;
    payment.refundStatus =
      (['failed', 'pending', 'done'] as const).find(status => refundTotal(payment, status)) ?? null;

    if (call?.key === callsBefore.get(payment.id)) continue;
    const task = gatewayTask(payment);
    if (!call) records.remove(paths.work(payment.id));
    // A payment page is watched in case its webhook never comes; there is nothing to see yet.
    else if (call.type === 'lookUp') records.schedule(task, payment.id);
    else records.owe(task, payment.id);
  }

  const captureBy = Math.min(...payments.map(payment => captureTime(change, payment)));
  booking.captureBy = captureBy === Infinity ? null : captureBy;
}
