import type {NavigatorScreenParams} from '@react-navigation/native';
import type {Links} from '.';
import {bookingPath} from '../../../domain/links';
import {ACCOUNT_PATHS} from './account';
import {CHAT_PATHS} from './chat';

export type ProTabParams = {
  Jobs: undefined;
  Schedule: undefined;
  Earnings: undefined;
  Profile: undefined;
};

export type ProParams = {
  ProTabs: NavigatorScreenParams<ProTabParams>;
  MyHours: undefined;
  MyHomePin: undefined;
  MyReviews: undefined;
};

export const PRO_LINKS: Links = {
  initialRouteName: 'ProTabs',
  screens: {
    ProTabs: {screens: {Jobs: '', Schedule: 'schedule', Earnings: 'earnings', Profile: 'profile'}},
    Booking: bookingPath(':bookingId'),
    MyHours: 'schedule/hours',
    MyHomePin: 'profile/home',
    MyReviews: 'profile/reviews',
    ...ACCOUNT_PATHS,
    ...CHAT_PATHS,
  },
};
