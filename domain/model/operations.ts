import * as z from 'zod';
import {centavosSchema, idSchema, instantSchema} from './basics';
import {bookingSchema} from './booking';
import {CASE_KINDS} from './caseKinds';

/** Something about a booking that needs staff. Whoever raised it can read it and its answer. */
export const caseSchema = z.object({
  id: idSchema,
  kind: z.enum(CASE_KINDS),
  /** The kind's place in `CASE_KINDS`, stored so that a query can sort by it. */
  urgency: z.int(),
  open: z.boolean(),
  bookingId: idSchema,
  ...bookingSchema.pick({code: true, service: true, locality: true, scheduledAt: true}).shape,
  amount: centavosSchema.nullable(),
  /** Null when the server noticed it; such a case closes by itself once its cause is gone. */
  raisedBy: idSchema.nullable(),
  message: z.string().nullable(),
  /** A copy of a reported chat message. */
  reported: z
    .object({senderId: idSchema, text: z.string(), photo: z.string().nullable()})
    .nullable(),
  answer: z.string().nullable(),
  createdAt: instantSchema,
  closedAt: instantSchema.nullable(),
});
export type Case = z.infer<typeof caseSchema>;

/** `settings/business`. While it is missing, the defaults in `policy.ts` apply. */
export const businessSettingsSchema = z.object({commissionPercent: z.number().min(0).max(50)});
export type BusinessSettings = z.infer<typeof businessSettingsSchema>;

/** One staff action. People are named by id alone, so that deleting an account leaves no trace. */
export const logEntrySchema = z.object({
  id: idSchema,
  at: instantSchema,
  staffId: idSchema,
  action: z.string(),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
});
export type LogEntry = z.infer<typeof logEntrySchema>;
