import * as z from 'zod';
import {daySchema, genderSchema, idSchema, instantSchema} from './basics';
import {offerSchema} from './offer';

/** Minutes of the Manila day. */
const shiftSchema = z.object({from: z.int().min(0).max(1440), to: z.int().min(0).max(1440)});
export type Shift = z.infer<typeof shiftSchema>;

const spanSchema = z.object({start: instantSchema, end: instantSchema});
export type Span = z.infer<typeof spanSchema>;

export const payoutAccountSchema = z.object({
  kind: z.enum(['gcash', 'maya', 'bank']),
  bank: z.string().trim().max(60),
  holder: z.string().trim().min(1).max(60),
  number: z.string().regex(/^\+?\d{6,20}$/),
});
export type PayoutAccount = z.infer<typeof payoutAccountSchema>;

/** All that matching needs is here, so one query finds candidates and one lock takes a pro. */
export const providerSchema = z.object({
  id: idSchema,
  /** First name and initial. */
  name: z.string(),
  businessName: z.string(),
  hasPhoto: z.boolean(),
  gender: genderSchema.nullable(),
  categoryIds: z.array(idSchema),
  /** Suspending a pro also clears this, so matching asks one question. */
  verified: z.boolean(),
  suspended: z.boolean(),
  /** The last day on which the health check is valid. */
  healthCheckExpiresAt: daySchema.nullable(),
  ratingSum: z.int(),
  ratingCount: z.int(),
  ratingAvg: z.number(),
  score: z.number(),
  /** Time taken by open offers and accepted jobs, by booking id. */
  holds: z.record(idSchema, spanSchema),
  /** Those still open, the most urgent first. */
  offers: z.array(offerSchema),

  // The pro writes the rest.
  available: z.boolean(),
  /** Monday to Sunday; null is a day not worked. */
  hours: z.array(shiftSchema.nullable()).length(7),
  daysOff: z.array(daySchema).max(60),
  /** Null is anywhere in the service area. */
  travelKm: z.int().min(1).max(60).nullable(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  payoutAccount: payoutAccountSchema.nullable(),
});
export type Provider = z.infer<typeof providerSchema>;

export const newProvider = (id: string): Provider => ({
  id,
  name: '',
  businessName: '',
  hasPhoto: false,
  gender: null,
  categoryIds: [],
  verified: false,
  suspended: false,
  healthCheckExpiresAt: null,
  ratingSum: 0,
  ratingCount: 0,
  ratingAvg: 0,
  score: 0,
  holds: {},
  offers: [],
  available: true,
  hours: Array.from({length: 7}, () => ({from: 0, to: 1440})),
  daysOff: [],
  travelKm: null,
  homeLat: null,
  homeLng: null,
  payoutAccount: null,
});

const publicFields = providerSchema.pick({
  id: true,
  name: true,
  businessName: true,
  categoryIds: true,
  verified: true,
  healthCheckExpiresAt: true,
  ratingAvg: true,
  ratingCount: true,
});

/** What anyone signed in may see of a pro. It goes when the pro leaves. */
export const proCardSchema = publicFields.extend({photo: z.string().nullable()});
export type ProCard = z.infer<typeof proCardSchema>;

/** The card's fields that follow the provider document; merge them in whenever one changes. */
export const cardFieldsOf = (provider: Provider) => publicFields.parse(provider);
