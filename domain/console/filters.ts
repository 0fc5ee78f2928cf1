import * as z from 'zod';
import {daySchema} from '../model/basics';
import {BOOKING_STATUSES, type BookingStatus} from '../model/booking';

export const bookingFilterSchema = z.object({
  text: z.string(),
  state: z.enum(['all', 'unpaid', 'seeking', 'assigned', 'underWay', 'completed', 'cancelled']),
  day: daySchema.nullable(),
});
export type BookingFilter = z.infer<typeof bookingFilterSchema>;

export const ALL_BOOKINGS: BookingFilter = {text: '', state: 'all', day: null};

export const BOOKING_STATES: Record<BookingFilter['state'], BookingStatus[]> = {
  all: [...BOOKING_STATUSES],
  unpaid: ['requested'],
  seeking: ['matching', 'unmatched'],
  assigned: ['assigned'],
  underWay: ['en_route', 'in_progress', 'quote_pending'],
  completed: ['completed'],
  cancelled: ['cancelled'],
};

export const proFilterSchema = z.object({
  text: z.string(),
  standing: z.enum(['current', 'unverified', 'invited', 'suspended']),
});
export type ProFilter = z.infer<typeof proFilterSchema>;
