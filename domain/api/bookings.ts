import * as z from 'zod';
import {answersSchema} from '../answers';
import type {ProStanding} from '../matching';
import {addressSchema, pointSchema} from '../model/address';
import {
  centavosSchema,
  daySchema,
  genderSchema,
  idSchema,
  instantSchema,
  photoSchema,
  requestIdSchema,
} from '../model/basics';
import {declineReasonSchema} from '../model/offer';
import {paymentMethodSchema} from '../model/payment';
import {
  BOOKING_DAYS,
  MAX_HELP_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_REASON_LENGTH,
  MAX_REQUEST_PHOTOS,
} from '../policy';
import {action} from './action';

export const BOOKING_REFUSALS = [
  'variantRetired',
  'addOnUnavailable',
  'slotPast',
  'sameDayClosed',
  'slotTooSoon',
  'slotTooFar',
  'slotOffHours',
  'answerInvalid',
  'answerMissing',
  'answerBlocks',
  'outsideArea',
  'totalChanged',
  'tooManyOpen',
  'movedOn',
  'bookingCancelled',
  'offerExpired',
  'offerTaken',
  'tooEarlyToSetOff',
  'tooEarlyToStart',
  'tooLateToChange',
  'stillFreeToCancel',
  'otherPrice',
  'paymentClosed',
  'tooManyAttempts',
  'gatewayDown',
  'quoteOutOfBounds',
  'quoteChanged',
  'noFinalPrice',
  'cannotRebook',
  'proUnavailable',
  'proBusy',
  'proIneligible',
  'refundTooLarge',
  'payoutTooLarge',
  'notCaptured',
] as const;

export const PRO_STEPS = ['setOff', 'arrive', 'start', 'deliver', 'complete'] as const;
export type ProStep = (typeof PRO_STEPS)[number];

/** The gateway's page, or null when nothing is left to pay. */
interface Checkout {
  checkoutUrl: string | null;
}

export const reasonSchema = z.string().trim().min(1).max(MAX_REASON_LENGTH);
const addOnIds = z.array(idSchema).max(40);
const booking = z.object({bookingId: idSchema});
const offer = booking.extend({offerId: idSchema});
const request = booking.extend({
  requestId: requestIdSchema,
  message: z.string().trim().min(1).max(MAX_HELP_LENGTH),
});
const paying = {
  /** Repeating a request with the same id repeats its answer and nothing else. */
  requestId: requestIdSchema,
  method: paymentMethodSchema,
  /** Where the gateway sends the customer back to. */
  returnTo: z.enum(['web', 'app']),
};

export const bookingActions = {
  /** Advice for the Booking Form: the starts that no pro has free. */
  takenSlots: action(
    ['customer'],
    z.object({
      categoryId: idSchema,
      variantId: idSchema,
      addOnIds,
      gender: genderSchema.nullable(),
      firstDay: daySchema,
      days: z
        .int()
        .min(1)
        .max(BOOKING_DAYS + 1),
    }),
  ).returns<{taken: number[]; anyoneTakingOffers: boolean}>(),

  /**
   * When a booking's pro (assigned, or asked for) is free for its service, over all bookable days:
   * for Book Again from a completed booking, and for a new time on an open one.
   */
  proTimes: action(
    ['customer'],
    booking.extend({addOnIds: addOnIds.nullish(), point: pointSchema.nullish()}),
  ).returns<{standing: ProStanding; free: number[]}>(),

  submit: action(
    ['customer'],
    z.object({
      categoryId: idSchema,
      variantId: idSchema,
      addOnIds,
      scheduledAt: instantSchema,
      sameDay: z.boolean(),
      address: addressSchema,
      notes: z.string().trim().max(MAX_NOTES_LENGTH),
      answers: answersSchema,
      photos: z.array(photoSchema).max(MAX_REQUEST_PHOTOS),
      /** The completed booking whose pro and prices Book Again asks for. */
      rebookOf: idSchema.nullable(),
      /** The total that the customer saw. */
      total: centavosSchema,
      ...paying,
    }),
  ).returns<Checkout & {bookingId: string}>(),

  pay: action(['customer'], booking.extend({dueId: idSchema, ...paying})).returns<Checkout>(),
  /** Asks the gateway about unsettled attempts, since coming back from its page proves nothing. */
  checkPayment: action(['customer'], booking),

  /** Goes on with a booking that is waiting for the customer's choice, or is unmatched. */
  choose: action(
    ['customer'],
    booking.extend({
      pro: z.enum(['same', 'any']),
      scheduledAt: instantSchema,
      total: centavosSchema,
      ...paying,
    }),
  ).returns<Checkout>(),
  reschedule: action(['customer'], booking.extend({scheduledAt: instantSchema})),
  cancel: action(['customer'], booking),
  askToCancel: action(['customer'], request),
  askForHelp: action(['customer', 'pro'], request),
  approveQuote: action(
    ['customer'],
    booking.extend({amount: centavosSchema, ...paying}),
  ).returns<Checkout>(),
  rejectQuote: action(['customer'], booking),

  accept: action(['pro'], offer),
  decline: action(['pro'], offer.extend({reason: declineReasonSchema})),
  step: action(['pro'], booking.extend({step: z.enum(PRO_STEPS)})),
  quote: action(['pro'], booking.extend({amount: centavosSchema, reason: reasonSchema})),
  withdraw: action(['pro'], booking.extend({reason: reasonSchema})),
};
