import {useEffect, useEffectEvent, useState} from 'react';
import {idSchema} from '../../domain/model/basics';
import {PAGE_SIZE, type Feed} from '../services/feed';
import {entryKey, restart, useEntries, watch} from '../store/live';
import {useSession} from '../store/session';

/** Data on its way. `data` is undefined until it has come. */
export interface Loading<T> {
  data: T | undefined;
  error: unknown;
  retry: () => void;
}

/** Keeps feeds live, and so their saved copies fresh, for as long as the caller is mounted. */
export function useWatch(feeds: Feed<unknown>[]): void {
  const uid = useSession(session => session.uid);
  const keys = feeds.map(feed => entryKey(uid, feed)).join();
  const begin = useEffectEvent(() => (uid ? feeds.map(feed => watch(uid, feed)) : []));
  useEffect(() => {
    const stops = begin();
    return () => stops.forEach(stop => stop());
  }, [keys]);
}

/** With no feed yet, it stays loading. */
export function useLive<T>(feed: Feed<T> | null): Loading<T> {
  const uid = useSession(session => session.uid);
  const entry = useEntries(entries => (feed ? entries[entryKey(uid, feed)] : undefined));
  useWatch(feed ? [feed] : []);
  return {
    data: entry?.data as T | undefined,
    error: entry?.error,
    retry: () => uid && feed && restart(uid, feed),
  };
}

/** A document whose id can come from a link. It is null if no document could have that id. */
export function useById<T>(
  id: string | null,
  feedOf: (id: string) => Feed<T | null>,
): Loading<T | null> {
  const valid = idSchema.safeParse(id).data;
  const live = useLive(valid ? feedOf(valid) : null);
  return valid ? live : {...live, data: null};
}

export interface Paged<T> extends Loading<T[]> {
  /** Null at the end of the list, and while the next page is on its way. */
  loadMore: (() => void) | null;
}

/** A live list that grows. Doubling its length keeps the reads within twice what is shown. */
export function usePaged<T>(feedOf: (count: number) => Feed<T[]>, first = PAGE_SIZE): Paged<T> {
  const listKey = feedOf(first).key;
  const [grown, setGrown] = useState<{listKey: string; count: number; shown: T[]} | null>(null);
  const page = grown?.listKey === listKey ? grown : null;
  const count = page?.count ?? first;
  const {data, ...rest} = useLive(feedOf(count));
  return {
    ...rest,
    data: data ?? page?.shown,
    loadMore:
      data?.length === count ? () => setGrown({listKey, count: count * 2, shown: data}) : null,
  };
}

/** Several as one, which has come when all have. */
export function together<T extends unknown[]>(...all: {[K in keyof T]: Loading<T[K]>}): Loading<T> {
  const ready = all.every(({data}) => data !== undefined);
  return {
    data: ready ? (all.map(({data}) => data) as T) : undefined,
    error: all.find(({error}) => error)?.error,
    retry: () => all.filter(({error}) => error).forEach(({retry}) => retry()),
  };
}

export const mapLoading = <T, U>(loading: Loading<T>, pick: (data: T) => U): Loading<U> => ({
  ...loading,
  data: loading.data === undefined ? undefined : pick(loading.data),
});
