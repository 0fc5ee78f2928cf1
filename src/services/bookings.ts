import {collection, limit, orderBy, query, where} from 'firebase/firestore';
import {bookingSchema, healthSchema, visitSchema, type Booking} from '../../domain/model/booking';
import type {Case} from '../../domain/model/operations';
import type {Payment} from '../../domain/model/payment';
import type {Role} from '../../domain/model/user';
import {paths} from '../../domain/paths';
import {db, docFeed, listFeed, PAGE_SIZE} from './feed';

const sideOf = (role: Role) => (role === 'pro' ? 'providerId' : 'customerId');

export const openBookingsFeed = (uid: string, role: Role) =>
  listFeed(
    'openBookings',
    () =>
      query(
        collection(db(), 'bookings'),
        where(sideOf(role), '==', uid),
        where('open', '==', true),
        orderBy('scheduledAt'),
      ),
    bookingSchema,
  );

export const pastBookingsFeed = (uid: string, role: Role, count: number) =>
  listFeed<Booking>(
    `pastBookings/${count}`,
    () =>
      query(
        collection(db(), 'bookings'),
        where(sideOf(role), '==', uid),
        where('open', '==', false),
        orderBy('scheduledAt', 'desc'),
        limit(count),
      ),
    count === PAGE_SIZE ? bookingSchema : undefined,
  );

export const bookingFeed = (id: string) => docFeed(paths.booking(id));

export const visitFeed = (id: string, saved: boolean) =>
  docFeed(paths.visit(id), saved ? visitSchema : undefined);

export const healthFeed = (id: string, saved: boolean) =>
  docFeed(paths.health(id), saved ? healthSchema : undefined);

export const requestPhotoFeed = (bookingId: string, photoId: string) =>
  docFeed(paths.requestPhoto(bookingId, photoId));

export const paymentsFeed = (uid: string, bookingId: string) =>
  listFeed<Payment>(`paymentsOf/${bookingId}`, () =>
    query(
      collection(db(), 'payments'),
      where('customerId', '==', uid),
      where('bookingId', '==', bookingId),
    ),
  );

export const ownCasesFeed = (uid: string, bookingId: string) =>
  listFeed<Case>(`ownCases/${bookingId}`, () =>
    query(
      collection(db(), 'cases'),
      where('raisedBy', '==', uid),
      where('bookingId', '==', bookingId),
    ),
  );
