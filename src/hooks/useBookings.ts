import {useEffect} from 'react';
import type {Booking} from '../../domain/model/booking';
import * as feeds from '../services/bookings';
import {dropSaved} from '../services/storage';
import {useById, useLive, usePaged, useWatch, type Loading} from './useLive';
import {useUser} from './useUser';

/** A customer's open bookings, or a pro's open jobs, soonest first. */
export function useOpenBookings() {
  const {id, role} = useUser();
  return useLive(feeds.openBookingsFeed(id, role));
}

export function usePastBookings() {
  const {id, role} = useUser();
  return usePaged(count => feeds.pastBookingsFeed(id, role, count));
}

/** Null if it isn't this user's. One that is in the saved lists opens at once, and offline. */
export function useBooking(bookingId: string | null): Loading<Booking | null> {
  const lists = [useOpenBookings().data, usePastBookings().data];
  const listed = lists.flatMap(list => list ?? []).find(({id}) => id === bookingId);
  const live = useById(bookingId, feeds.bookingFeed);
  return live.data === undefined ? {...live, data: listed} : live;
}

export const useVisit = (booking: Booking) => useLive(feeds.visitFeed(booking.id, booking.open));

export const useHealth = (booking: Booking) => useLive(feeds.healthFeed(booking.id, booking.open));

export const useRequestPhoto = (bookingId: string, photoId: string) =>
  useLive(feeds.requestPhotoFeed(bookingId, photoId));

export const usePayments = (bookingId: string) =>
  useLive(feeds.paymentsFeed(useUser().id, bookingId));

/** What this user has asked staff about a booking, with any answers. */
export const useOwnCases = (bookingId: string) =>
  useLive(feeds.ownCasesFeed(useUser().id, bookingId));

/**
 * Keeps the address and door code of every open booking on the device, whether or not its screen
 * was opened, and drops them when it ends. Other records saved under `bookings/{id}/` stay while
 * the booking is among the recent ones.
 */
export function useOfflineCopy(): void {
  const uid = useUser().id;
  const open = useOpenBookings().data;
  const past = usePastBookings().data;
  useWatch((open ?? []).map(({id}) => feeds.visitFeed(id, true)));

  useEffect(() => {
    if (!open || !past) return;
    void dropSaved(uid, key => {
      const [collection, bookingId, part] = key.split('/');
      const keptFor = part === 'private' ? open : [...open, ...past];
      return collection === 'bookings' && !keptFor.some(({id}) => id === bookingId);
    });
  }, [uid, open, past]);
}
