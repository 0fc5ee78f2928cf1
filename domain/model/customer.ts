import * as z from 'zod';
import {centavosSchema, idSchema, instantSchema} from './basics';

/** What the server counts for a customer. Submits and rewards lock this document. */
export const customerSchema = z.object({
  id: idSchema,
  referralCode: z.string(),
  /** The owner of the code that this customer used. */
  referrerId: idSchema.nullable(),
  hasBooked: z.boolean(),
  openBookingIds: z.array(idSchema),
  completedCount: z.int(),
  rewardedReferrals: z.int(),
  loyaltyIssued: z.int(),
  blockedProviderIds: z.array(idSchema),
  /** For the rate limit. */
  recentSubmits: z.array(instantSchema),
});
export type Customer = z.infer<typeof customerSchema>;

export const newCustomer = (id: string, referralCode: string): Customer => ({
  id,
  referralCode,
  referrerId: null,
  hasBooked: false,
  openBookingIds: [],
  completedCount: 0,
  rewardedReferrals: 0,
  loyaltyIssued: 0,
  blockedProviderIds: [],
  recentSubmits: [],
});

/** A customer's history with one pro, under that pro's id. */
export const regularSchema = z.object({
  id: idSchema,
  visits: z.int(),
  lastBookingId: idSchema,
  lastAt: instantSchema,
  /** The booked starts of the latest few visits, oldest first: the customer's habit. */
  recentStarts: z.array(instantSchema),
});
export type Regular = z.infer<typeof regularSchema>;

/** Stored under the pro's id, which makes the pair unique. */
export const favouriteSchema = z.object({id: idSchema, createdAt: instantSchema});
export type Favourite = z.infer<typeof favouriteSchema>;

export const discountSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: z.enum(['loyalty', 'referral']),
  amount: centavosSchema,
  status: z.enum(['available', 'used']),
  usedOnBookingId: idSchema.nullable(),
  createdAt: instantSchema,
});
export type Discount = z.infer<typeof discountSchema>;

/** Stored under the code itself. */
export interface ReferralCode {
  id: string;
  ownerId: string;
}

/** Stored under the referee's id, since an account uses one code. */
export const referralSchema = z.object({
  id: idSchema,
  referrerId: idSchema,
  refereeName: z.string(),
  status: z.enum(['pending', 'rewarded']),
  createdAt: instantSchema,
});
export type Referral = z.infer<typeof referralSchema>;
