import {useEffect, useEffectEvent} from 'react';
import type {ActionName, Input} from '../../domain/api';
import {MAX_IDS, type BookingMatch} from '../../domain/api/staff';
import type {CaseGroup} from '../../domain/console/cases';
import {ALL_BOOKINGS, type BookingFilter} from '../../domain/console/filters';
import type {Invitation} from '../../domain/model/invitation';
import type {RefundStatus} from '../../domain/model/payment';
import type {User} from '../../domain/model/user';
import {paths, type Path} from '../../domain/paths';
import {DEFAULT_COMMISSION_PERCENT} from '../../domain/policy';
import type {Day} from '../../domain/time';
import {docFeed, PAGE_SIZE} from '../services/feed';
import * as feeds from '../services/staff';
import {useAnswer} from './useAction';
import {useCatalogue} from './useCatalogue';
import {mapLoading, together, useById, useLive, usePaged} from './useLive';
import {useWords, type Words} from './useWords';

/** Null if there is none. */
export const useRecord = <T>(pathOf: (id: string) => Path<T>, id: string | null) =>
  useById(id, valid => docFeed(pathOf(valid)));

/** An answer that no listener can give, asked for again whenever `signal` changes. */
export function useFreshAnswer<A extends ActionName<'staff'>>(
  action: A,
  input: Input<'staff', A>,
  signal: unknown,
) {
  const answer = useAnswer('staff', action, input);
  const refresh = useEffectEvent(() => answer.data !== undefined && answer.retry());
  useEffect(() => void refresh(), [signal]);
  return answer;
}

export const nameOfUser = ({t}: Words, user?: User | null): string =>
  user?.name || t(user?.deletedAt === null ? 'staff.unnamed' : 'common.formerUser');

/** Looks up the names of a few people. One that hasn't come yet reads as an ellipsis. */
export function useNames(ids: (string | null | undefined)[]): (id: string) => string {
  const words = useWords();
  const wanted = [...new Set(ids.flatMap(id => id || []))].slice(-MAX_IDS);
  const people = useLive(wanted.length > 0 ? feeds.peopleFeed(wanted) : null).data;
  return id =>
    people
      ? nameOfUser(
          words,
          people.find(each => each.id === id),
        )
      : '…';
}

/** "Cleaning, Laundry" */
export function useCategoryNames(): (ids: string[]) => string {
  const {t, say} = useWords();
  const catalogue = useCatalogue().data;
  return ids => {
    const names = catalogue
      ?.filter(({id}) => ids.includes(id))
      .map(({shortName}) => say(shortName));
    return names ? names.join(', ') || t('staff.pros.noCategories') : '…';
  };
}

export const useOpenCases = (group: CaseGroup) =>
  usePaged(count => feeds.openCasesFeed(group, count));

/** "5", or "20+" past the first page, whose listener it shares. Empty for none. */
export function useCaseCount(group: CaseGroup): string {
  const count = useLive(feeds.openCasesFeed(group, PAGE_SIZE)).data?.length;
  return count ? `${count}${count === PAGE_SIZE ? '+' : ''}` : '';
}

export const useBookingList = (filter: BookingFilter, match: BookingMatch | null) =>
  usePaged(count => feeds.bookingsFeed(filter, match, count));

export const useJobsOf = (providerId: string) =>
  usePaged(
    count => feeds.bookingsFeed(ALL_BOOKINGS, {field: 'providerId', value: providerId}, count),
    5,
  );

/** All that staff see of a booking besides the booking itself. */
export const useBookingFile = (bookingId: string) =>
  together(
    useLive(feeds.casesOfFeed(bookingId)),
    useLive(feeds.offersOfFeed(bookingId)),
    useLive(feeds.paymentsOfFeed(bookingId)),
    useRecord(paths.visit, bookingId),
    useLive(feeds.withdrawalsOfFeed(bookingId)),
  );

export const usePros = (standing: Parameters<typeof feeds.prosFeed>[0]) =>
  usePaged(count => feeds.prosFeed(standing, count));

export function useFoundPros(text: string) {
  const ids = useAnswer('staff', 'findPros', {text});
  const pros = useLive(ids.data?.length ? feeds.foundProsFeed(ids.data) : null);
  return ids.data?.length ? pros : mapLoading(ids, () => []);
}

export const useInvitations = (role: Invitation['role']) =>
  usePaged(count => feeds.invitationsFeed(role, count));

export const useStaff = () => usePaged(feeds.staffFeed);

export const useRefunds = (statuses: RefundStatus[]) =>
  usePaged(count => feeds.refundsFeed(statuses, count));

export const useWeekPayouts = (week: Day) => usePaged(count => feeds.weekPayoutsFeed(week, count));

export const useOldestUnpaidWeek = () => useLive(feeds.oldestUnpaidFeed).data?.[0]?.week;

export const useLog = () => usePaged(feeds.logFeed);

export const useCommission = () =>
  mapLoading(
    useLive(docFeed(paths.settings())),
    settings => settings?.commissionPercent ?? DEFAULT_COMMISSION_PERCENT,
  );
