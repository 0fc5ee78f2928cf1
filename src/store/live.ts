/** The latest data of each feed, with one listener for however many screens show it. */
import {replaceEqualDeep} from '@tanstack/react-query';
import {create} from 'zustand';
import {platform} from '../platform/current';
import {TIMEOUT} from '../services/api';
import type {Feed} from '../services/feed';
import {forget, readSaved, save} from '../services/storage';
import {useOnline} from './connection';
import {useSession} from './session';

export interface Entry {
  data?: unknown;
  error?: unknown;
}

interface Watch {
  uid: string;
  feed: Feed<unknown>;
  readers: number;
  stop: () => void;
}

export const useEntries = create<Record<string, Entry | undefined>>(() => ({}));
const watches = new Map<string, Watch>();

const signedInUid = () => useSession.getState().uid;

/** Entries are kept under their user, so nobody is shown what was loaded for another. */
export const entryKey = (uid: string | null, feed: Feed<unknown>): string => `${uid}/${feed.key}`;

function start(uid: string, feed: Feed<unknown>): () => void {
  const key = entryKey(uid, feed);
  const current = () => useEntries.getState()[key];
  let stopped = false;

  if (feed.restore) {
    void readSaved(uid, feed.key).then(saved => {
      if (stopped || current()?.data !== undefined) return;
      useEntries.setState({[key]: {...current(), data: feed.restore?.(saved)}});
    });
  }
  const fail = (error: unknown) => useEntries.setState({[key]: {...current(), error}});
  const patience = setTimeout(
    () => current()?.data === undefined && fail(new Error('No answer came.')),
    TIMEOUT,
  );
  const stop = feed.listen(fresh => {
    // Keeping unchanged parts identical spares the screens that show them a render.
    const data = replaceEqualDeep(current()?.data, fresh);
    if (data === current()?.data) return;
    useEntries.setState({[key]: {data}});
    if (!feed.restore || signedInUid() !== uid) return;
    const saving = data === null ? forget(uid, feed.key) : save(uid, feed.key, data);
    saving.catch(platform().reportCrash);
  }, fail);
  return () => {
    stopped = true;
    clearTimeout(patience);
    stop();
  };
}

/** Keeps a feed live until the returned function is called. */
export function watch(uid: string, feed: Feed<unknown>): () => void {
  const key = entryKey(uid, feed);
  const shared = watches.get(key) ?? {uid, feed, readers: 0, stop: start(uid, feed)};
  watches.set(key, shared);
  shared.readers += 1;

  return () => {
    shared.readers -= 1;
    // The screen that takes this one's place is drawn first, and often wants the same feed.
    setTimeout(() => {
      if (shared.readers > 0 || watches.get(key) !== shared) return;
      shared.stop();
      watches.delete(key);
      useEntries.setState(({[key]: _ended, ...others}) => others, true);
    });
  };
}

export function restart(uid: string, feed: Feed<unknown>): void {
  const key = entryKey(uid, feed);
  const shared = watches.get(key);
  if (!shared) return;
  shared.stop();
  useEntries.setState(entries => ({[key]: {data: entries[key]?.data}}));
  shared.stop = start(uid, feed);
}

// A listener that has failed stays dead, so a new connection gives each another try.
useOnline.subscribe(online => {
  for (const [key, {uid, feed}] of watches) {
    if (online && useEntries.getState()[key]?.error) restart(uid, feed);
  }
});
