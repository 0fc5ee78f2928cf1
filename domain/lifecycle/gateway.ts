/** One payment's dealings with the gateway: what to ask next, and what its answers mean. */
import type {GatewayReport, Payment, RefundStatus} from '../model/payment';
import {CHECKOUT_PATIENCE, GATEWAY_PATIENCE} from '../policy';

export interface GatewayCall {
  type: 'lookUp' | 'capture' | 'release' | 'refund';
  key: string;
  amount: number;
  overdueAt: number;
}

export const paymentIdOf = (bookingId: string, requestId: string): string =>
  `${bookingId}_${requestId}`;
export const bookingOfPayment = (paymentId: string): string => paymentId.split('_', 1).join();

/** Calls go one at a time, so that a capture and a release never race for the same hold. */
export function nextCall(payment: Payment): GatewayCall | null {
  const {id, amount, capture, gatewayState} = payment;
  if (gatewayState === 'open') {
    return {type: 'lookUp', key: id, amount, overdueAt: payment.createdAt + CHECKOUT_PATIENCE};
  }
  if (gatewayState === 'held' && capture && !capture.failed) {
    return {type: 'capture', key: capture.key, amount, overdueAt: capture.at + GATEWAY_PATIENCE};
  }
  const refund = payment.refunds.find(({status}) => status === 'pending');
  if (!refund) return null;
  const call = {key: refund.key, overdueAt: refund.at + GATEWAY_PATIENCE};
  return gatewayState === 'held'
    ? {...call, type: 'release', amount}
    : {...call, type: 'refund', amount: refund.amount};
}

export const refundTotal = ({refunds}: Payment, status: RefundStatus): number =>
  refunds.reduce((sum, refund) => sum + (refund.status === status ? refund.amount : 0), 0);

const PROGRESS = {open: 0, declined: 1, held: 2, paid: 3, released: 3};

/** A payment only moves forward, so a repeated or stale report changes nothing. */
export function takeReport(payment: Payment, report: GatewayReport, now: number): void {
  if (report.amount !== payment.amount) return;
  if (PROGRESS[report.state] > PROGRESS[payment.gatewayState]) {
    payment.gatewayState = report.state;
    payment.providerRef = report.providerRef;
    // The state alone says whether money came, whatever time the report gives or lacks.
    if (report.state !== 'declined') payment.paidAt ??= report.paidAt ?? now;
  }
  for (const refund of payment.refunds) {
    const status = payment.gatewayState === 'released' ? 'done' : report.refunds[refund.key];
    if (status && status !== 'pending' && refund.status !== 'done') refund.status = status;
  }
}

export function takeRefusal(payment: Payment, key: string): void {
  const {capture} = payment;
  const captureFailed = capture?.key === key && payment.gatewayState !== 'paid';
  if (captureFailed) capture.failed = true;
  for (const refund of payment.refunds) {
    // Part of a hold can go back only after the whole has been captured.
    const refused = refund.key === key || (captureFailed && payment.kept > 0);
    if (refused && refund.status === 'pending') refund.status = 'failed';
  }
}

export function statusOf(payment: Payment): Payment['status'] {
  const {gatewayState} = payment;
  if (gatewayState === 'open') return 'pending';
  if (refundTotal(payment, 'done') === payment.amount) return 'refunded';
  if (gatewayState === 'declined' || gatewayState === 'released' || payment.writtenOff > 0) {
    return 'failed';
  }
  // A wallet has no hold, so until it is ours to keep, "authorised" is only our own word.
  return gatewayState === 'paid' && payment.capture ? 'captured' : 'authorised';
}

/** Money that the booking counts on and that the card will no longer give. */
export const captureFailed = ({kept, capture, gatewayState}: Payment): boolean =>
  kept > 0 && (gatewayState === 'released' || (gatewayState === 'held' && !!capture?.failed));
