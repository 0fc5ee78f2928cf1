/** Staff's last resort, for a refund past the gateway's window or a card that will never pay. */
import type {Booking} from '../model/booking';
import type {Payment} from '../model/payment';
import {refuse} from '../refusal';
import type {Change, Events} from './events';
import {captureFailed, refundTotal} from './gateway';
import {paymentsOf} from './money';

/** Only what the gateway has definitely refused: money still pending could yet move. */
export function settlementByHand(booking: Booking, payment: Payment) {
  const owed = payment.gatewayState === 'paid' ? refundTotal(payment, 'failed') : 0;
  if (owed > 0) return {as: 'returnedByHand', amount: owed} as const;
  const lost = booking.status === 'completed' && captureFailed(payment);
  return lost ? ({as: 'writtenOff', amount: payment.kept} as const) : null;
}

export function settleByHand(change: Change, {paymentId, amount}: Events['settleByHand']): void {
  const payment = paymentsOf(change).find(({id}) => id === paymentId) ?? refuse('notFound');
  const settlement = settlementByHand(change.booking, payment);
  if (settlement?.amount !== amount) refuse('movedOn');

  payment[settlement.as] += amount;
  if (settlement.as === 'writtenOff') payment.kept = 0;
  else payment.refunds = payment.refunds.filter(({status}) => status !== 'failed');
}
