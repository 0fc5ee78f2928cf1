import * as z from 'zod';
import {wordingSchema} from '../language';
import {addressSchema, localitySchema} from './address';
import {centavosSchema, daySchema, genderSchema, idSchema, instantSchema} from './basics';
import {CASE_KINDS} from './caseKinds';
import {addOnSchema, artSchema, variantSchema} from './catalogue';
import {discountSchema} from './customer';
import {paymentMethodSchema} from './payment';

export const BOOKING_STATUSES = [
  'requested',
  'matching',
  'assigned',
  'en_route',
  'in_progress',
  'quote_pending',
  'completed',
  'cancelled',
  'unmatched',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** What was ordered, copied from the catalogue so that later edits never change a booking. */
export const serviceSchema = z.object({
  categoryId: idSchema,
  variantId: idSchema,
  art: artSchema,
  categoryName: wordingSchema,
  workLabel: wordingSchema,
  ...variantSchema.pick({
    name: true,
    pricingType: true,
    priceMin: true,
    priceMax: true,
    sameDayAllowed: true,
    sameDaySurcharge: true,
  }).shape,
  addOns: z.array(addOnSchema.pick({id: true, name: true, price: true, minutes: true})),
  /** The variant and its add-ons together. */
  minutes: z.int(),
});
export type Service = z.infer<typeof serviceSchema>;

const priceSchema = z.object({
  /** Zero on an estimate, where `finalPrice` takes its place. */
  basePrice: centavosSchema,
  addOnTotal: centavosSchema,
  surcharge: centavosSchema,
  /** As much of the discount as the price could take. */
  discount: centavosSchema,
  finalPrice: centavosSchema.nullable(),
  total: centavosSchema,
});
export type Price = z.infer<typeof priceSchema>;

const timelineEntrySchema = z.object({
  type: z.enum([
    'booked',
    'paid',
    'paymentFailed',
    'offered',
    'offerDeclined',
    'offerExpired',
    'accepted',
    'assigned',
    'withdrawn',
    'unmatched',
    'chosen',
    'rescheduled',
    'setOff',
    'arrived',
    'started',
    'quoted',
    'quoteApproved',
    'outForDelivery',
    'completed',
    'cancelled',
    'refunded',
  ]),
  at: instantSchema,
  amount: centavosSchema.optional(),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

const proRefSchema = z.object({id: idSchema, name: z.string()});

export const bookingSchema = z.object({
  id: idSchema,
  /** To read aloud: GH-7K2M. */
  code: z.string(),
  customerId: idSchema,
  /** First name and initial, for the pro. It is emptied once the booking and its chat are over. */
  customerName: z.string(),
  providerId: idSchema.nullable(),
  /** Empty once the account is deleted. */
  providerName: z.string().nullable(),
  /** Those who had the job and lost it. The customer can still read each one's thread. */
  formerProIds: z.array(idSchema),
  /** Visits that this pro had completed for this customer when they took the job. */
  earlierVisits: z.int(),

  service: serviceSchema,
  locality: localitySchema,
  scheduledAt: instantSchema,
  day: daySchema,
  sameDay: z.boolean(),
  /** When collected things are promised back. */
  returnBy: instantSchema.nullable(),
  gender: genderSchema.nullable(),
  rebookOf: idSchema.nullable(),
  /** The only pro who may get a Book Again, until the customer chooses otherwise. */
  askedFor: proRefSchema.nullable(),

  ...priceSchema.shape,
  appliedDiscount: discountSchema.pick({id: true, kind: true, amount: true}).nullable(),
  commissionPercent: z.number(),
  payout: centavosSchema,
  method: paymentMethodSchema,
  /** Money asked for and not yet paid. `declined` is about the latest attempt. */
  due: z
    .object({id: idSchema, amount: centavosSchema, deadline: instantSchema, declined: z.boolean()})
    .nullable(),

  status: z.enum(BOOKING_STATUSES),
  /** Neither completed nor cancelled: stored so that lists can ask by it. */
  open: z.boolean(),
  /** Why the customer is being asked how to go on, and until when their payment carries over. */
  choice: z
    .object({
      reason: z.enum(['declined', 'expired', 'withdrew', 'unavailable']),
      deadline: instantSchema,
    })
    .nullable(),
  quote: z.object({amount: centavosSchema, reason: z.string(), at: instantSchema}).nullable(),
  arrivedAt: instantSchema.nullable(),
  outForDeliveryAt: instantSchema.nullable(),
  cancellation: z
    .object({
      cause: z.enum(['customer', 'unpaid', 'noPro', 'quoteRejected', 'staff']),
      reason: z.string().nullable(),
    })
    .nullable(),
  /** The security rules read this for chat, calls and the pro's view of the visit. */
  chatOpen: z.boolean(),
  /** The pro was suspended before beginning, which closes chat until staff settle it. */
  proShutOut: z.boolean(),
  timeline: z.array(timelineEntrySchema),
  createdAt: instantSchema,
  completedAt: instantSchema.nullable(),
  /** The pro confirmed sanitising their tools afterwards; not so when staff completed the job. */
  sanitisedAfter: z.boolean(),
  ratedAt: instantSchema.nullable(),

  // The lifecycle's own working notes.
  round: z
    .object({
      endsAt: instantSchema,
      nextTryAt: instantSchema,
      offeredTo: z.array(idSchema),
      offer: z.object({id: idSchema, providerId: idSchema, expiresAt: instantSchema}).nullable(),
    })
    .nullable(),
  withdrawals: z.array(z.object({providerId: idSchema, at: instantSchema})),
  paymentIds: z.array(idSchema),
  /** When a card hold must be captured before it lapses. */
  captureBy: instantSchema.nullable(),
  /** Reminders that fall before this are past sending. */
  remindedAt: instantSchema,
  /** What the server has put before staff and is still so. */
  troubles: z.array(z.enum(CASE_KINDS)),
  /** Who is rewarded if this is the customer's first completed booking. */
  referrerId: idSchema.nullable(),
  /** The customer's requests that have taken effect, so that a repeat changes nothing. */
  requestIds: z.array(idSchema),
  /** The next deadline that `runDue` must act on. */
  dueAt: instantSchema.nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

/** An answer with its words, so that it reads the same after the catalogue changes. */
const recordedAnswerSchema = z.object({
  questionId: idSchema,
  label: wordingSchema,
  value: z.union([z.string(), z.array(idSchema)]),
  chosen: z.array(wordingSchema),
  warnings: z.array(wordingSchema),
  onOffer: z.array(wordingSchema),
});
export type RecordedAnswer = z.infer<typeof recordedAnswerSchema>;

/** `private/visit`: the customer, staff, and the assigned pro while chat is open. */
export const visitSchema = z.object({
  address: addressSchema,
  notes: z.string(),
  answers: z.array(recordedAnswerSchema),
  /** Documents in `requestPhotos`. */
  photoIds: z.array(idSchema),
  doorCode: z.string(),
});
export type Visit = z.infer<typeof visitSchema>;

/** `private/health`: like the visit, but never staff. */
export const healthSchema = z.object({answers: z.array(recordedAnswerSchema)});
export type Health = z.infer<typeof healthSchema>;

/** In `withdrawals`, for staff alone: the customer and the next pro both read the booking. */
export type Withdrawal = Booking['withdrawals'][number] & {reason: string};

export const requestPhotoSchema = z.object({id: idSchema, data: z.string()});
export type RequestPhoto = z.infer<typeof requestPhotoSchema>;
