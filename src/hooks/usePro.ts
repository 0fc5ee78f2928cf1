/** The signed-in pro's own data. */
import type {Booking, RecordedAnswer, Visit} from '../../domain/model/booking';
import type {Provider} from '../../domain/model/provider';
import {stopsOf, type Stop} from '../../domain/pro/agenda';
import {stillMatters, type JobNews} from '../../domain/pro/jobNews';
import {healthFeed, visitFeed} from '../services/bookings';
import {catalogueFeed} from '../services/catalogue';
import * as feeds from '../services/pro';
import {acknowledgedNews, checklistTicks} from '../store/pro';
import {useAction} from './useAction';
import {useOpenBookings, usePastBookings} from './useBookings';
import {mapLoading, useLive, usePaged, useWatch, type Loading} from './useLive';
import {useNow} from './useNow';
import {useUser} from './useUser';

export function useOwnProvider(): Loading<Provider> {
  const provider = useLive(feeds.ownProviderFeed(useUser().id));
  // It is missing only in the moment before a removed account is signed out.
  return {...provider, data: provider.data ?? undefined};
}

export function useSaveSettings(onSaved?: () => void) {
  const {id} = useUser();
  return useAction(async (settings: feeds.ProSettings) => {
    await feeds.saveProSettings(id, settings);
    onSaved?.();
  });
}

/** The weeks in which something was earned, latest first. */
export function useOwnPayouts() {
  const {id} = useUser();
  return usePaged(count => feeds.ownPayoutsFeed(id, count), feeds.RECENT_WEEKS);
}

/** Every stop still to make, and those lately made. */
export function useStops(): Loading<Stop[]> {
  const past = usePastBookings().data ?? [];
  // The two lists change one after the other, so a job that has just ended can be in both.
  return mapLoading(useOpenBookings(), open =>
    stopsOf([...open.filter(job => !past.some(({id}) => id === job.id)), ...past]),
  );
}

/** Null from the moment that chat closes, also on a screen that is already open. */
export function useJobVisit(job: Booking): Loading<Visit | null> {
  const visit = useLive(job.chatOpen ? visitFeed(job.id, job.open) : null);
  return job.chatOpen ? visit : {...visit, data: null};
}

export const useHealthAnswers = (job: Booking): RecordedAnswer[] =>
  useLive(job.chatOpen ? healthFeed(job.id, job.open) : null).data?.answers ?? [];

export function useChecklistTicks(bookingId: string) {
  const ticked = checklistTicks.useStore(({value}) => value[bookingId]) ?? [];
  const open = useOpenBookings().data;
  const isKept = ([jobId]: [string, unknown]) => open?.some(({id}) => id === jobId) ?? true;
  const setTick = (line: string, on: boolean) =>
    checklistTicks.update(all => ({
      ...Object.fromEntries(Object.entries(all).filter(isKept)),
      [bookingId]: on ? [...ticked, line] : ticked.filter(other => other !== line),
    }));
  return {ticked, setTick};
}

/** The changes that the pro has yet to acknowledge, oldest first. */
export function useJobNews() {
  const now = useNow();
  const all = useLive(feeds.jobNewsFeed(useUser().id)).data ?? [];
  const {value: acknowledged, ready} = acknowledgedNews.useStore();
  return {
    news: all
      .filter(item => ready && !acknowledged.includes(item.id) && stillMatters(item, now))
      .reverse(),
    acknowledge: (items: JobNews[]) =>
      acknowledgedNews.update(ids =>
        all.filter(item => items.includes(item) || ids.includes(item.id)).map(({id}) => id),
      ),
  };
}

/** Keeps on the phone what a pro needs in a lobby with no signal, beyond the jobs themselves. */
export function useProOfflineCopy(): void {
  const {id} = useUser();
  useWatch([
    catalogueFeed,
    feeds.ownProviderFeed(id),
    feeds.ownPayoutsFeed(id, feeds.RECENT_WEEKS),
  ]);
  useWatch((useOpenBookings().data ?? []).map(job => healthFeed(job.id, true)));
}
