import type {Booking} from '../../../../domain/model/booking';

export const ContactButtons = (_: {booking: Booking}) => null;
