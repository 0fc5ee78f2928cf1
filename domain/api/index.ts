/** The contract between the app and the server: one callable a subject, each with typed actions. */
import {ACCOUNT_REFUSALS, accountActions} from './accounts';
import type {InputOf, OutputOf} from './action';
import {BOOKING_REFUSALS, bookingActions} from './bookings';
import {CHAT_REFUSALS, chatActions} from './chat';
import {dispatchActions} from './dispatch';
import {placeActions} from './places';
import {REWARD_REFUSALS, rewardActions} from './rewards';
import {STAFF_REFUSALS, staffActions} from './staff';

export const api = {
  accounts: accountActions,
  bookings: bookingActions,
  rewards: rewardActions,
  places: placeActions,
  chat: chatActions,
  staff: {...staffActions, ...dispatchActions},
};

type Api = typeof api;
export type Subject = keyof Api;
export type ActionName<S extends Subject> = keyof Api[S] & string;
export type Input<S extends Subject, A extends ActionName<S>> = InputOf<Api[S][A]>;
export type Output<S extends Subject, A extends ActionName<S>> = OutputOf<Api[S][A]>;

/** Every reply, and every refusal's details, carries the server's time: the app's only clock. */
export interface Reply<Result> {
  now: number;
  result: Result;
}

export const REFUSAL_CODES = [
  'signedOut',
  'notAllowed',
  'notFound',
  'badInput',
  'tooLong',
  'tooOften',
  'notSetUp',
  ...ACCOUNT_REFUSALS,
  ...BOOKING_REFUSALS,
  ...REWARD_REFUSALS,
  ...CHAT_REFUSALS,
  ...STAFF_REFUSALS,
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];
