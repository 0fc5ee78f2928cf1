import {jobOf, obstaclesOf, ranked, type Job} from '../../../domain/matching';
import type {Booking} from '../../../domain/model/booking';
import type {Provider} from '../../../domain/model/provider';
import {paths} from '../../../domain/paths';
import type {Records} from '../../../domain/records';
import {Refusal} from '../../../domain/refusal';
import {commitTimer} from '../bookings/lifecycle';
import type {Context} from '../core/context';
import {read, readAll} from '../core/store';
import type {Turn} from '../core/turns';
import {rankingOf, type RankingPage} from './ranking';

export async function readJob(context: Context, booking: Booking): Promise<Job> {
  const visit = paths.visit(booking.id);
  const customer = paths.customer(booking.customerId);
  const records = await readAll(context, visit, customer);
  return jobOf(booking, records.get(visit).address, records.get(customer));
}

/** Yields eligible pros best first, reading no further down the ranking than it must. */
async function* candidates(context: Context, booking: Booking, known: RankingPage[]) {
  const pageAt = rankingOf(context, booking.service.categoryId, known);
  const [job] = await Promise.all([readJob(context, booking), pageAt(0)]);
  const fits = (pro: Provider) =>
    !booking.round?.offeredTo.includes(pro.id) && obstaclesOf(pro, job).length === 0;

  let tied: Provider[] = [];
  for (let index = 0; ; index += 1) {
    const {pros, cursor} = await pageAt(index);
    const eligible = ranked([...tied, ...pros.filter(fits)], job.point);
    // The next page may hold a nearer pro with the same score as this page's last.
    const cutScore = cursor && pros.at(-1)?.score;
    yield* eligible.filter(({score}) => score !== cutScore);
    if (!cursor) return;
    tied = eligible.filter(({score}) => score === cutScore);
  }
}

/** Null if the transaction finds that the pro no longer fits. */
const tryOffer = (context: Context, booking: Booking, providerId: string) =>
  commitTimer(context, booking, {type: 'match', providerId}).catch(error => {
    if (error instanceof Refusal && error.code === 'proUnavailable') return null;
    throw error;
  });

/** It keeps the shared pages true for the searches behind it. */
async function offerDownTheRanking(context: Context, booking: Booking, turn: Turn<RankingPage>) {
  for await (const pro of candidates(context, booking, turn.shared)) {
    const path = paths.provider(pro.id);
    const onCommit = (records: Records) => {
      Object.assign(pro, records.find(path));
      turn.end();
    };
    const offered = await tryOffer({...context, onCommit}, booking, pro.id);
    if (offered) return offered;
    Object.assign(pro, await read(context, path));
  }
  return null;
}

/**
 * Searches at the same moment would all read the ranking and try its best pro. So on each instance
 * those of a category take turns and share one reading. Between instances, the transaction decides.
 */
async function search(context: Context, booking: Booking): Promise<Booking | null> {
  if (booking.askedFor) return tryOffer(context, booking, booking.askedFor.id);
  const turn = await context.takeTurn(booking.service.categoryId);
  return offerDownTheRanking(context, booking, turn).finally(turn.end);
}

export const offerToBest = async (context: Context, booking: Booking): Promise<Booking> =>
  (await search(context, booking)) ??
  commitTimer(context, booking, {type: 'match', providerId: null});
