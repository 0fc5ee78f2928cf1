import * as z from 'zod';
import {wordingSchema} from '../language';
import type {Day} from '../time';
import {centavosSchema, daySchema, idSchema, instantSchema} from './basics';
import {artSchema} from './catalogue';

/** A job's payout, or staff's change to it, which has a reason and may be negative. */
const earningSchema = z.object({
  bookingId: idSchema,
  code: z.string(),
  art: artSchema,
  name: wordingSchema,
  at: instantSchema,
  /** The price before discounts. */
  gross: centavosSchema,
  commissionPercent: z.number(),
  amount: z.int(),
  reason: z.string().nullable(),
});
export type Earning = z.infer<typeof earningSchema>;

/** One pro's week, Monday to Sunday. Once paid it never changes. */
export const payoutSchema = z.object({
  id: idSchema,
  providerId: idSchema,
  week: daySchema,
  earnings: z.array(earningSchema),
  total: z.int(),
  paidAt: instantSchema.nullable(),
  reference: z.string().nullable(),
});
export type Payout = z.infer<typeof payoutSchema>;

export const payoutId = (providerId: string, week: Day): string => `${providerId}_${week}`;

/** Staff's changes to a job's payout are lines of their own, and not more jobs. */
export const jobCount = (earnings: Earning[]): number =>
  new Set(earnings.map(({bookingId}) => bookingId)).size;
