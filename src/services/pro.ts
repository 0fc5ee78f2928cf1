import {collection, doc, limit, orderBy, query, runTransaction, where} from 'firebase/firestore';
import {payoutSchema, type Payout} from '../../domain/model/earnings';
import {providerSchema, type Provider} from '../../domain/model/provider';
import {paths} from '../../domain/paths';
import {JOB_NEWS_KINDS, jobNewsSchema} from '../../domain/pro/jobNews';
import {db, docFeed, listFeed, PAGE_SIZE} from './feed';

export const RECENT_WEEKS = 6;

export const ownProviderFeed = (uid: string) => docFeed(paths.provider(uid), providerSchema);

export const ownPayoutsFeed = (uid: string, count: number) =>
  listFeed<Payout>(
    `ownPayouts/${count}`,
    () =>
      query(
        collection(db(), 'payouts'),
        where('providerId', '==', uid),
        orderBy('week', 'desc'),
        limit(count),
      ),
    count === RECENT_WEEKS ? payoutSchema : undefined,
  );

export const jobNewsFeed = (uid: string) =>
  listFeed(
    'jobNews',
    () =>
      query(
        collection(db(), 'users', uid, 'notifications'),
        where('kind', 'in', JOB_NEWS_KINDS),
        orderBy('createdAt', 'desc'),
        limit(PAGE_SIZE),
      ),
    jobNewsSchema,
  );

export type ProSettings = Partial<
  Pick<
    Provider,
    'available' | 'hours' | 'daysOff' | 'travelKm' | 'homeLat' | 'homeLng' | 'payoutAccount'
  >
>;

/**
 * On a weak signal a plain write would look saved while matching still saw the old settings.
 * A transaction either reaches the server or fails.
 */
export const saveProSettings = (uid: string, settings: ProSettings) =>
  runTransaction(db(), async write => write.update(doc(db(), paths.provider(uid)), settings), {
    maxAttempts: 2,
  });
