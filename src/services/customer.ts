import {collection, deleteDoc, doc, limit, orderBy, query, setDoc, where} from 'firebase/firestore';
import {
  customerSchema,
  discountSchema,
  favouriteSchema,
  regularSchema,
  type Discount,
  type Favourite,
  type Referral,
} from '../../domain/model/customer';
import type {Booking} from '../../domain/model/booking';
import {paths} from '../../domain/paths';
import {RECENT_PROS} from '../../domain/policy';
import {serverNow} from './clock';
import {db, docFeed, inTime, listFeed, PAGE_SIZE} from './feed';

export const customerFeed = (uid: string) => docFeed(paths.customer(uid), customerSchema);

const discountsQuery = (uid: string, status: Discount['status'], count: number) =>
  query(
    collection(db(), 'discounts'),
    where('userId', '==', uid),
    where('status', '==', status),
    orderBy('createdAt', 'desc'),
    limit(count),
  );

export const availableDiscountsFeed = (uid: string) =>
  listFeed('availableDiscounts', () => discountsQuery(uid, 'available', PAGE_SIZE), discountSchema);

export const usedDiscountsFeed = (uid: string, count: number) =>
  listFeed<Discount>(`usedDiscounts/${count}`, () => discountsQuery(uid, 'used', count));

export const referralsFeed = (uid: string, count: number) =>
  listFeed<Referral>(`friends/${count}`, () =>
    query(
      collection(db(), 'referrals'),
      where('referrerId', '==', uid),
      orderBy('createdAt', 'desc'),
      limit(count),
    ),
  );

export const recentRegularsFeed = (uid: string) =>
  listFeed(
    'recentRegulars',
    () =>
      query(
        collection(db(), 'customers', uid, 'regulars'),
        orderBy('lastAt', 'desc'),
        limit(RECENT_PROS),
      ),
    regularSchema,
  );

export const regularFeed = (uid: string, providerId: string) =>
  docFeed(paths.regular(uid, providerId), regularSchema);

export const visitsWithFeed = (uid: string, providerId: string, count: number) =>
  listFeed<Booking>(`visitsWith/${providerId}/${count}`, () =>
    query(
      collection(db(), 'bookings'),
      where('customerId', '==', uid),
      where('providerId', '==', providerId),
      where('status', '==', 'completed'),
      orderBy('scheduledAt', 'desc'),
      limit(count),
    ),
  );

export const ratingFeed = (bookingId: string) => docFeed(paths.rating(bookingId));

export const favouritesFeed = (uid: string, count: number) =>
  listFeed<Favourite>(
    `favourites/${count}`,
    () =>
      query(
        collection(db(), 'users', uid, 'favourites'),
        orderBy('createdAt', 'desc'),
        limit(count),
      ),
    count === PAGE_SIZE ? favouriteSchema : undefined,
  );

export const favouriteFeed = (uid: string, providerId: string) =>
  docFeed(paths.favourite(uid, providerId), favouriteSchema);

export function setFavourite(uid: string, providerId: string, on: boolean): Promise<void> {
  const favourite = doc(db(), paths.favourite(uid, providerId));
  return inTime(
    on ? setDoc(favourite, {id: providerId, createdAt: serverNow()}) : deleteDoc(favourite),
  );
}
