import * as z from 'zod';
import {wordingSchema} from '../language';
import {centavosSchema, idSchema, instantSchema} from './basics';

export const NOTIFICATION_KINDS = [
  // To a customer
  'paymentDue',
  'paymentFailed',
  'proAssigned',
  'proWithdrew',
  'choiceNeeded',
  'unmatched',
  'onTheWay',
  'arrived',
  'quoteReady',
  'outForDelivery',
  'completed',
  'refunded',
  'loyaltyEarned',
  'referralRewarded',
  // To a pro
  'offer',
  'jobAssigned',
  'jobTakenAway',
  'jobMoved',
  'quoteApproved',
  'payoutChanged',
  'weekPaid',
  'verified',
  'suspended',
  // To either
  'paid',
  'cancelled',
  'reminderEve',
  'reminderSoon',
  'helpAnswered',
  'missedCall',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** Holds facts and not sentences, so that it reads in the reader's language of the day. */
export const notificationSchema = z.object({
  id: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  booking: z
    .object({id: idSchema, code: z.string(), name: wordingSchema, scheduledAt: instantSchema})
    .nullable(),
  amount: centavosSchema.nullable(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;
