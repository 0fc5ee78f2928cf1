import {paths} from '../../../domain/paths';
import {admit, keptFor, type RateLimit} from '../../../domain/rateLimit';
import type {Context} from './context';
import {digest} from './digest';
import {transact} from './store';

/** Counts one use of `what` by `who`, or refuses it. The use counts whatever happens next. */
export async function throttle(context: Context, what: string, who: string, limit: RateLimit) {
  const path = paths.rateLimit(digest(what, who));
  await transact(context, async ({records, load}) => {
    await load(path);
    const times = admit(records.find(path)?.times ?? [], limit, records.now);
    records.put(path, {times, ...keptFor(limit, records.now)});
  });
}
