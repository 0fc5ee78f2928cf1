import {createHash} from 'node:crypto';
import {paths} from '../../../domain/paths';
import {admit, keptFor, type RateLimit} from '../../../domain/rateLimit';
import type {Context} from './context';
import {transact} from './store';

/** A document id for any text, which doesn't give the text away. */
export const digest = (...parts: string[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24);

/** Counts one use of `what` by `who`, or refuses it. The use counts whatever happens next. */
export async function throttle(context: Context, what: string, who: string, limit: RateLimit) {
  const path = paths.rateLimit(digest(what, who));
  await transact(context, async ({records, load}) => {
    await load(path);
    const times = admit(records.find(path)?.times ?? [], limit, records.now);
    records.put(path, {times, ...keptFor(limit, records.now)});
  });
}
