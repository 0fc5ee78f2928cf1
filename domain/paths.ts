import type {Address} from './model/address';
import type {Booking, Health, RequestPhoto, Visit, Withdrawal} from './model/booking';
import type {Category} from './model/catalogue';
import type {
  Customer,
  Discount,
  Favourite,
  Referral,
  ReferralCode,
  Regular,
} from './model/customer';
import type {Payout} from './model/earnings';
import type {Notification} from './model/notification';
import type {PastOffer} from './model/offer';
import type {BusinessSettings, Case, LogEntry} from './model/operations';
import type {Payment} from './model/payment';
import type {ProCard, Provider} from './model/provider';
import type {Rating, Review} from './model/rating';
import type {User} from './model/user';
import type {Work} from './model/work';
import type {ShortLived} from './rateLimit';

/** A Firestore path that knows what is stored there. */
export type Path<T = unknown> = string & {readonly holds?: T};

/** Makes the paths of a top-level collection. */
export const top =
  <T>(collection: string) =>
  (id: string): Path<T> =>
    `${collection}/${id}`;

/** Makes the paths of a subcollection. */
export const under =
  <T>(parent: string, collection: string) =>
  (parentId: string, id: string): Path<T> =>
    `${parent}/${parentId}/${collection}/${id}`;

export const paths = {
  user: top<User>('users'),
  address: under<Address>('users', 'addresses'),
  favourite: under<Favourite>('users', 'favourites'),
  notification: under<Notification>('users', 'notifications'),
  customer: top<Customer>('customers'),
  regular: under<Regular>('customers', 'regulars'),
  discount: top<Discount>('discounts'),
  referralCode: top<ReferralCode>('referralCodes'),
  referral: top<Referral>('referrals'),
  provider: top<Provider>('providers'),
  proCard: top<ProCard>('proCards'),
  review: under<Review>('proCards', 'reviews'),
  payout: top<Payout>('payouts'),
  category: top<Category>('categories'),
  booking: top<Booking>('bookings'),
  visit: (bookingId: string): Path<Visit> => `bookings/${bookingId}/private/visit`,
  health: (bookingId: string): Path<Health> => `bookings/${bookingId}/private/health`,
  requestPhoto: under<RequestPhoto>('bookings', 'requestPhotos'),
  withdrawal: under<Withdrawal>('bookings', 'withdrawals'),
  pastOffer: top<PastOffer>('offers'),
  payment: top<Payment>('payments'),
  rating: top<Rating>('ratings'),
  case: top<Case>('cases'),
  logEntry: top<LogEntry>('staffLog'),
  settings: (): Path<BusinessSettings> => 'settings/business',
  work: top<Work>('work'),
  rateLimit: top<ShortLived & {times: number[]}>('rateLimits'),
};
