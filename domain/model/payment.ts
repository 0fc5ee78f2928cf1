import * as z from 'zod';
import {centavosSchema, idSchema, instantSchema} from './basics';

export const PAYMENT_METHODS = ['gcash', 'grabpay', 'card'] as const;
export const paymentMethodSchema = z.enum(PAYMENT_METHODS);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

const refundStatusSchema = z.enum(['pending', 'done', 'failed']);
export type RefundStatus = z.infer<typeof refundStatusSchema>;

/** Money on its way back, whether as a released card hold or as a refund proper. */
const refundSchema = z.object({
  id: idSchema,
  /** The idempotency key of the current try. A try that failed is over, so the next has its own. */
  key: idSchema,
  amount: centavosSchema,
  status: refundStatusSchema,
  /** Staff's words; null when the money went back by itself. */
  reason: z.string().nullable(),
  at: instantSchema,
});

/** One attempt to pay one amount due. */
export const paymentSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  bookingCode: z.string(),
  customerId: idSchema,
  dueId: idSchema,
  method: paymentMethodSchema,
  amount: centavosSchema,
  status: z.enum(['pending', 'authorised', 'captured', 'failed', 'refunded']),
  providerRef: z.string().nullable(),
  /** A card is `held` and then `paid` or `released`. A wallet is `paid` at once. */
  gatewayState: z.enum(['open', 'declined', 'held', 'paid', 'released']),
  paidAt: instantSchema.nullable(),
  /** What counts toward the booking. Once paid, this and the refunds add up to `amount`. */
  kept: centavosSchema,
  /** Taken out of those two by staff: failed refunds sent another way, and what a card never gave. */
  returnedByHand: centavosSchema,
  writtenOff: centavosSchema,
  capture: z.object({key: idSchema, at: instantSchema, failed: z.boolean()}).nullable(),
  /** The gateway has left something unanswered for too long. */
  overdue: z.boolean(),
  refunds: z.array(refundSchema),
  /** The worst status among `refunds`, by which the console lists them. */
  refundStatus: refundStatusSchema.nullable(),
  createdAt: instantSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

/** A payment as the gateway knows it. Reports can come twice and out of order. */
export interface GatewayReport {
  paymentId: string;
  providerRef: string;
  amount: number;
  state: Payment['gatewayState'];
  /** When the customer paid, or the hold was placed. */
  paidAt: number | null;
  /** By the idempotency key of each refund request. */
  refunds: Record<string, RefundStatus>;
}
