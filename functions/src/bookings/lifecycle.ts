import {applyEvent} from '../../../domain/lifecycle/apply';
import {SERVER, type Actor, type BookingEvent} from '../../../domain/lifecycle/events';
import {needsOf} from '../../../domain/lifecycle/needs';
import type {Booking} from '../../../domain/model/booking';
import {paths, type Path} from '../../../domain/paths';
import type {Context} from '../core/context';
import {noting, type Facts} from '../core/log';
import {transact} from '../core/store';

/**
 * One event in one transaction: read what it needs, ask the domain, write it all together.
 * Needs that are `foreseen` are read with the booking, which saves a trip.
 */
export function commitEvent(
  context: Context,
  bookingId: string,
  actor: Actor,
  event: BookingEvent,
  foreseen: Path[] = [],
): Promise<Booking> {
  const facts: Facts = {bookingId, event: event.type};
  return transact(context, async ({records, load}) => {
    const {now} = records;
    await load(paths.booking(bookingId), ...foreseen);
    const booking = records.get(paths.booking(bookingId));
    facts.booking = booking.code;
    await load(...needsOf(booking, event, now));
    applyEvent({booking, records, actor, now}, event);
    return booking;
  }).catch(noting(facts));
}

export const commitTimer = (context: Context, booking: Booking, event: BookingEvent) =>
  commitEvent(context, booking.id, SERVER, event, needsOf(booking, event, context.now));
