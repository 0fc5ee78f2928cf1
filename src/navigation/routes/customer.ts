import type {NavigatorScreenParams} from '@react-navigation/native';
import type {Links} from '.';
import {bookingPath, referralPath} from '../../../domain/links';
import {ACCOUNT_PATHS} from './account';
import {CHAT_PATHS} from './chat';

export type CustomerTabParams = {
  Home: undefined;
  Bookings: undefined;
  Favourites: undefined;
  Account: undefined;
};

export type CustomerParams = {
  CustomerTabs: NavigatorScreenParams<CustomerTabParams>;
  Service: {categoryId: string};
  BookingForm: {categoryId: string};
  Review: {categoryId: string};
  /** Booking Status for a customer; the other roles show their own screen under this name. */
  Booking: {bookingId: string};
  Rate: {bookingId: string};
  ProPage: {providerId: string};
  Addresses: undefined;
  Address: {addressId?: string} | undefined;
  Rewards: {code?: string} | undefined;
  BlockedPros: undefined;
};

export const CUSTOMER_LINKS: Links = {
  initialRouteName: 'CustomerTabs',
  screens: {
    CustomerTabs: {
      screens: {Home: '', Bookings: 'bookings', Favourites: 'favourites', Account: 'account'},
    },
    Service: 'book/:categoryId',
    BookingForm: 'book/:categoryId/when',
    Review: 'book/:categoryId/review',
    Booking: bookingPath(':bookingId'),
    Rate: `${bookingPath(':bookingId')}/rate`,
    ProPage: 'pro/:providerId',
    Addresses: 'addresses',
    Address: 'address/:addressId?',
    Rewards: {path: 'rewards', alias: [referralPath(':code')]},
    BlockedPros: 'blocked',
    ...ACCOUNT_PATHS,
    ...CHAT_PATHS,
  },
};
