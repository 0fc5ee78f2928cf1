import type {Booking} from '../model/booking';
import {awaitsFinalPrice} from '../pricing';

/** A stored status can hide several situations. A phase is exactly one. */
export type Phase =
  | 'unpaid'
  | 'matching'
  | 'choosing'
  | 'unmatched'
  | 'assignedUnpaid'
  | 'assigned'
  | 'enRoute'
  | 'arrived'
  | 'inspecting'
  | 'quoted'
  | 'quoteUnpaid'
  | 'working'
  | 'collected'
  | 'delivering'
  | 'completed'
  | 'cancelled';

export function phaseOf(booking: Booking): Phase {
  switch (booking.status) {
    case 'requested':
      return 'unpaid';
    case 'matching':
      return booking.choice ? 'choosing' : 'matching';
    case 'assigned':
      return booking.due ? 'assignedUnpaid' : 'assigned';
    case 'en_route':
      return booking.arrivedAt ? 'arrived' : 'enRoute';
    case 'quote_pending':
      return 'quoted';
    case 'in_progress':
      if (awaitsFinalPrice(booking)) return 'inspecting';
      if (booking.due) return 'quoteUnpaid';
      if (!booking.returnBy) return 'working';
      return booking.outForDeliveryAt ? 'delivering' : 'collected';
    default:
      return booking.status;
  }
}
