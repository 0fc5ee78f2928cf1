import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import type {Booking} from '../../domain/model/booking';
import {INBOX_MARK} from '../../domain/model/chat';
import {platform} from '../platform/current';
import {messagesFeed, notificationsFeed, readMarkFeed, setReadMark} from '../services/chat';
import {PAGE_SIZE} from '../services/feed';
import {useOnline} from '../store/connection';
import {useLive, usePaged} from './useLive';
import {useUser} from './useUser';

export interface Unread<T> {
  /** Newest first, and undefined until it is known. */
  items: T[] | undefined;
  markId: string;
  /** Where the mark must move for all of them to be read. */
  newest: number | undefined;
}

function useUnread<T>(
  markId: string,
  all: T[] | undefined,
  placeOf: (item: T) => number,
): Unread<T> {
  const uid = useUser().id;
  const online = useOnline();
  const feed = all?.length ? readMarkFeed(uid, markId) : null;
  const mark = useLive(feed).data;
  // Offline, a mark that was never made can't be told from one that is on its way.
  const waiting = feed && mark === undefined && online;
  const items = waiting ? undefined : all?.filter(item => placeOf(item) > (mark?.upTo ?? 0));
  return {items, markId, newest: items?.map(placeOf)[0]};
}

export function useUnreadMessages({id, providerId}: Booking) {
  const uid = useUser().id;
  const recent = useLive(providerId ? messagesFeed(id, providerId, PAGE_SIZE) : null).data;
  const received = recent?.filter(({senderId}) => senderId !== uid);
  return useUnread(id, received, ({storedAt}) => storedAt);
}

export function useNotifications() {
  const uid = useUser().id;
  return usePaged(count => notificationsFeed(uid, count));
}

export const useUnreadNotifications = () =>
  useUnread(INBOX_MARK, useNotifications().data, ({createdAt}) => createdAt);

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks things read as they come, while their screen is `shown` and the app is in front. */
export function useMarkRead({markId, newest}: Unread<unknown>, shown: boolean): void {
  const uid = useUser().id;
  const inFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
  useEffect(() => {
    if (newest && shown && inFront) setReadMark(uid, markId, newest).catch(platform().reportCrash);
  }, [uid, markId, newest, shown, inFront]);
}
