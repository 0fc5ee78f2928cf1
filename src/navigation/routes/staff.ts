import type {NavigatorScreenParams} from '@react-navigation/native';
import type {Links} from '.';
import {bookingPath} from '../../../domain/links';
import {ACCOUNT_PATHS} from './account';

export type ConsoleTabParams = {
  Attention: undefined;
  StaffBookings: undefined;
  Pros: undefined;
  More: undefined;
};

export type StaffParams = {
  Console: NavigatorScreenParams<ConsoleTabParams>;
  Catalogue: undefined;
  Refunds: undefined;
  Payouts: undefined;
  Overview: undefined;
  /** These two show a booking, as `Booking` does, beside the list that it was opened from. */
  Case: {bookingId: string};
  Refund: {bookingId: string};
  StaffPro: {providerId: string};
  StaffCategory: {categoryId: string};
  StaffPayout: {week: string; providerId: string};
  Commission: undefined;
  Team: undefined;
  StaffLog: undefined;
};

export const STAFF_LINKS: Links = {
  initialRouteName: 'Console',
  screens: {
    Console: {screens: {Attention: '', StaffBookings: 'bookings', Pros: 'pros', More: 'more'}},
    Catalogue: 'catalogue',
    Refunds: 'refunds',
    Payouts: 'payouts',
    Overview: 'overview',
    Booking: bookingPath(':bookingId'),
    Case: 'attention/:bookingId',
    Refund: 'refunds/:bookingId',
    StaffPro: 'pros/:providerId',
    StaffCategory: 'catalogue/:categoryId',
    StaffPayout: 'payouts/:week/:providerId',
    Commission: 'commission',
    Team: 'staff',
    StaffLog: 'log',
    ...ACCOUNT_PATHS,
  },
};
