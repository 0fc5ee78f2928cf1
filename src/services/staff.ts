import {collection, limit, orderBy, query, where} from 'firebase/firestore';
import type {BookingMatch} from '../../domain/api/staff';
import {CASE_GROUPS, type CaseGroup} from '../../domain/console/cases';
import {BOOKING_STATES, type BookingFilter, type ProFilter} from '../../domain/console/filters';
import type {Booking, Withdrawal} from '../../domain/model/booking';
import type {Payout} from '../../domain/model/earnings';
import type {Invitation} from '../../domain/model/invitation';
import type {PastOffer} from '../../domain/model/offer';
import type {Case, LogEntry} from '../../domain/model/operations';
import type {Payment, RefundStatus} from '../../domain/model/payment';
import type {Provider} from '../../domain/model/provider';
import type {User} from '../../domain/model/user';
import {DAY, startOf, type Day} from '../../domain/time';
import {db, listFeed} from './feed';

export const openCasesFeed = (group: CaseGroup, count: number) =>
  listFeed<Case>(`openCases/${group}/${count}`, () =>
    query(
      collection(db(), 'cases'),
      where('open', '==', true),
      where('kind', 'in', CASE_GROUPS[group]),
      orderBy('urgency'),
      orderBy('scheduledAt'),
      limit(count),
    ),
  );

export function bookingsFeed(
  {state, day}: BookingFilter,
  match: BookingMatch | null,
  count: number,
) {
  const statuses = BOOKING_STATES[state];
  const from = day ? startOf(day) : 0;
  const to = day ? from + DAY : Number.MAX_SAFE_INTEGER;
  const value = match?.value;
  // Written out in full, because the indexes are derived from the text of each query.
  // prettier-ignore
  const queries = {
    all: () =>        query(collection(db(), 'bookings'),                                   where('status', 'in', statuses), where('scheduledAt', '>=', from), where('scheduledAt', '<', to), orderBy('scheduledAt', 'desc'), limit(count)),
    code: () =>       query(collection(db(), 'bookings'), where('code', '==', value),       where('status', 'in', statuses), where('scheduledAt', '>=', from), where('scheduledAt', '<', to), orderBy('scheduledAt', 'desc'), limit(count)),
    customerId: () => query(collection(db(), 'bookings'), where('customerId', '==', value), where('status', 'in', statuses), where('scheduledAt', '>=', from), where('scheduledAt', '<', to), orderBy('scheduledAt', 'desc'), limit(count)),
    providerId: () => query(collection(db(), 'bookings'), where('providerId', '==', value), where('status', 'in', statuses), where('scheduledAt', '>=', from), where('scheduledAt', '<', to), orderBy('scheduledAt', 'desc'), limit(count)),
  };
  const field = match?.field ?? 'all';
  return listFeed<Booking>(
    `staffBookings/${field}/${value}/${state}/${day}/${count}`,
    queries[field],
  );
}

export const casesOfFeed = (bookingId: string) =>
  listFeed<Case>(`casesOf/${bookingId}`, () =>
    query(collection(db(), 'cases'), where('bookingId', '==', bookingId)),
  );

export const offersOfFeed = (bookingId: string) =>
  listFeed<PastOffer>(`offersOf/${bookingId}`, () =>
    query(collection(db(), 'offers'), where('bookingId', '==', bookingId)),
  );

export const paymentsOfFeed = (bookingId: string) =>
  listFeed<Payment>(`allPaymentsOf/${bookingId}`, () =>
    query(collection(db(), 'payments'), where('bookingId', '==', bookingId)),
  );

export const withdrawalsOfFeed = (bookingId: string) =>
  listFeed<Withdrawal>(`withdrawalsOf/${bookingId}`, () =>
    collection(db(), 'bookings', bookingId, 'withdrawals'),
  );

export const peopleFeed = (ids: string[]) =>
  listFeed<User>(`people/${ids.join()}`, () =>
    query(collection(db(), 'users'), where('id', 'in', ids)),
  );

/** Those with no health date come first, and then those whose date is nearest. */
export function prosFeed(standing: Exclude<ProFilter['standing'], 'invited'>, count: number) {
  const verified = standing === 'current' ? [true, false] : [false];
  return listFeed<Provider>(`pros/${standing}/${count}`, () =>
    query(
      collection(db(), 'providers'),
      where('suspended', '==', standing === 'suspended'),
      where('verified', 'in', verified),
      orderBy('healthCheckExpiresAt'),
      limit(count),
    ),
  );
}

export const foundProsFeed = (ids: string[]) =>
  listFeed<Provider>(`foundPros/${ids.join()}`, () =>
    query(collection(db(), 'providers'), where('id', 'in', ids)),
  );

export const invitationsFeed = (role: Invitation['role'], count: number) =>
  listFeed<Invitation>(`invitations/${role}/${count}`, () =>
    query(
      collection(db(), 'invitations'),
      where('role', '==', role),
      orderBy('createdAt', 'desc'),
      limit(count),
    ),
  );

export const staffFeed = (count: number) =>
  listFeed<User>(`staff/${count}`, () =>
    query(
      collection(db(), 'users'),
      where('role', '==', 'staff'),
      where('deletedAt', '==', null),
      orderBy('name'),
      limit(count),
    ),
  );

export const refundsFeed = (statuses: RefundStatus[], count: number) =>
  listFeed<Payment>(`refunds/${statuses.join()}/${count}`, () =>
    query(
      collection(db(), 'payments'),
      where('refundStatus', 'in', statuses),
      orderBy('createdAt', 'desc'),
      limit(count),
    ),
  );

export const weekPayoutsFeed = (week: Day, count: number) =>
  listFeed<Payout>(`weekPayouts/${week}/${count}`, () =>
    query(collection(db(), 'payouts'), where('week', '==', week), orderBy('paidAt'), limit(count)),
  );

export const oldestUnpaidFeed = listFeed<Payout>('oldestUnpaid', () =>
  query(collection(db(), 'payouts'), where('paidAt', '==', null), orderBy('week'), limit(1)),
);

export const logFeed = (count: number) =>
  listFeed<LogEntry>(`log/${count}`, () =>
    query(collection(db(), 'staffLog'), orderBy('at', 'desc'), limit(count)),
  );
