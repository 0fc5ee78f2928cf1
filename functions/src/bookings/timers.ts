import {dueTimer, type Timer} from '../../../domain/lifecycle/deadlines';
import {SERVER, type Actor, type BookingEvent} from '../../../domain/lifecycle/events';
import type {Booking} from '../../../domain/model/booking';
import type {Context, TaskHandler} from '../core/context';
import {logFailure} from '../core/log';
import {offerToBest} from '../matching/search';
import {lookUpAttempts} from '../payments/gateway';
import {commitEvent, commitTimer} from './lifecycle';

async function fire(context: Context, booking: Booking, timer: Timer): Promise<Booking> {
  if (timer === 'match') return offerToBest(context, booking);
  // The customer may have paid in time, with the webhook lost.
  if (timer === 'paymentLapsed') await lookUpAttempts(context, booking);
  return commitTimer(context, booking, {type: timer});
}

/** Fires a booking's due timers until none is left. */
export async function runTimers(context: Context, booking: Booking): Promise<Booking> {
  const timer = dueTimer(booking, context.now);
  return timer ? runTimers(context, await fire(context, booking, timer)) : booking;
}

/**
 * Does at once what a committed change made due, such as the next offer. The change stands even
 * if this fails, and the sweep then takes over.
 */
export const followUp = (context: Context, booking: Booking): Promise<Booking> =>
  runTimers(context, booking).catch(error => {
    logFailure('A follow-up failed', {booking: booking.code}, error);
    return booking;
  });

export async function changeBooking(
  context: Context,
  bookingId: string,
  actor: Actor,
  event: BookingEvent,
): Promise<Booking> {
  return followUp(context, await commitEvent(context, bookingId, actor, event));
}

/** Owed for each of a pro's jobs and offers when staff edit them, to see if they still qualify. */
export const recheckPro: TaskHandler<'proChanged'> = async (context, {bookingId}) => {
  await changeBooking(context, bookingId, SERVER, {type: 'proChanged'});
};
