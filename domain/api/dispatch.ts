/** What staff do to bookings. */
import * as z from 'zod';
import type {Obstacle} from '../matching';
import {centavosSchema, idSchema, requestIdSchema} from '../model/basics';
import type {ProCard} from '../model/provider';
import {action} from './action';
import {reasonSchema} from './bookings';

export const MAX_CANDIDATES = 1000;

export interface Candidate extends Omit<ProCard, 'photo'> {
  distanceKm: number | null;
  /** Other jobs and offers that they hold on the booking's day. */
  jobsThatDay: number;
  obstacles: Obstacle[];
  /** Staff may override the toggle, hours and travel distance, and nothing else. */
  assignable: boolean;
}

const booking = z.object({bookingId: idSchema});
/** `payout` is what the pro earns for this job in all. */
const settlement = booking.extend({reason: reasonSchema, payout: centavosSchema});

export const dispatchActions = {
  /** The `limit` best-rated verified pros of the category, those who can take the job first. */
  candidates: action(
    ['staff'],
    booking.extend({limit: z.int().min(1).max(MAX_CANDIDATES)}),
  ).returns<Candidate[]>(),
  assign: action(['staff'], booking.extend({providerId: idSchema})),
  cancelBooking: action(['staff'], settlement),
  completeBooking: action(['staff'], settlement),
  refund: action(
    ['staff'],
    settlement.extend({
      requestId: requestIdSchema,
      paymentId: idSchema,
      amount: centavosSchema.min(1),
    }),
  ),
  /** Tries a booking's failed refunds and captures again. */
  retryMoney: action(['staff'], booking),
  /** Ends money that the gateway won't move. `amount` is the one that staff saw. */
  settleByHand: action(
    ['staff'],
    booking.extend({paymentId: idSchema, amount: centavosSchema.min(1), reason: reasonSchema}),
  ),
};
