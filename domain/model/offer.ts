import * as z from 'zod';
import {wordingSchema} from '../language';
import {centavosSchema, idSchema, instantSchema} from './basics';
import {bookingSchema} from './booking';

export const DECLINE_REASONS = ['tooFar', 'badTime', 'notMyWork', 'unwell', 'other'] as const;
export const declineReasonSchema = z.enum(DECLINE_REASONS);
export type DeclineReason = z.infer<typeof declineReasonSchema>;

const headSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  providerId: idSchema,
  createdAt: instantSchema,
  expiresAt: instantSchema,
});

/**
 * All that a pro sees of a job before accepting it: no name, address, note or health answer. It is
 * part of the pro's own document, which changes anyway to hold the time.
 */
export const offerSchema = headSchema.extend({
  status: z.literal('offered'),
  ...bookingSchema.pick({
    service: true,
    locality: true,
    scheduledAt: true,
    sameDay: true,
    returnBy: true,
    earlierVisits: true,
  }).shape,
  /** Whole kilometres from the pro's home pin, if there is one. */
  distanceKm: z.int().nullable(),
  /** The two differ on an estimate. */
  payoutMin: centavosSchema,
  payoutMax: centavosSchema,
  askedFor: z.boolean(),
  notes: z.array(wordingSchema),
});
export type Offer = z.infer<typeof offerSchema>;

/** What `offers` keeps of one that has ended. */
export const pastOfferSchema = headSchema.extend({
  status: z.enum(['accepted', 'declined', 'expired']),
  declineReason: declineReasonSchema.nullable(),
  closedAt: instantSchema,
});
export type PastOffer = z.infer<typeof pastOfferSchema>;
