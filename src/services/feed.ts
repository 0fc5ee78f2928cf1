import {
  disableNetwork,
  doc,
  enableNetwork,
  onSnapshot,
  type DocumentData,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type * as z from 'zod';
import type {Path} from '../../domain/paths';
import {platform} from '../platform/current';
import {TIMEOUT} from './api';

/** Live data. Feeds with the same key are the same feed, and share one listener. */
export interface Feed<T> {
  key: string;
  listen(onData: (data: T) => void, onError: (error: unknown) => void): () => void;
  /** Reads its saved copy back. A feed without this is not kept on the device. */
  restore?: (saved: unknown) => T | undefined;
}

export const db = (): Firestore => platform().firebase.db;

/** Left alone, Firestore on a phone waits up to a minute between its tries. */
export async function reconnect(): Promise<void> {
  // Asked for together, so that two reconnections can't interleave in Firestore's queue.
  await Promise.all([disableNetwork(db()), enableNetwork(db())]);
}

/** A write that can't get through never settles. It stays queued, and is safe to repeat. */
export const inTime = (write: Promise<void>): Promise<void> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No answer came.')), TIMEOUT);
    write.then(resolve, reject).finally(() => clearTimeout(timer));
  });

// Offline, a listener's first snapshot can be empty or partial, and must not replace a saved copy.
// The server's confirmation of a cached snapshot changes only its metadata.
const CONFIRMED = {includeMetadataChanges: true};

/** A document, or null if it is missing or closed to this user. With a schema it is saved too. */
export const docFeed = <T>(path: Path<T>, savedAs?: z.ZodType<T>): Feed<T | null> => ({
  key: path,
  listen: (onData, onError) =>
    onSnapshot(
      doc(db(), path),
      CONFIRMED,
      snapshot => {
        if (snapshot.exists()) onData(snapshot.data() as T);
        else if (!snapshot.metadata.fromCache) onData(null);
      },
      error => (error.code === 'permission-denied' ? onData(null) : onError(error)),
    ),
  restore: savedAs && (saved => savedAs.safeParse(saved).data),
});

/** A query's documents. With a schema they are saved too, and one bad record costs only itself. */
export const listFeed = <T>(
  key: string,
  query: () => Query,
  savedAs?: z.ZodType<T>,
  read = (stored: DocumentData) => stored as T,
): Feed<T[]> => ({
  key,
  listen(onData, onError) {
    let confirmed = false;
    return onSnapshot(
      query(),
      CONFIRMED,
      snapshot => {
        confirmed ||= !snapshot.metadata.fromCache;
        if (confirmed) onData(snapshot.docs.map(row => read(row.data())));
      },
      onError,
    );
  },
  restore:
    savedAs &&
    (saved =>
      Array.isArray(saved) ? saved.flatMap(row => savedAs.safeParse(row).data ?? []) : undefined),
});

export const PAGE_SIZE = 20;
