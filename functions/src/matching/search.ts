import type {Query} from 'firebase-admin/firestore';
import {jobOf, obstaclesOf, ranked, type Job} from '../../../domain/matching';
import type {Booking} from '../../../domain/model/booking';
import type {Provider} from '../../../domain/model/provider';
import {paths} from '../../../domain/paths';
import {Refusal} from '../../../domain/refusal';
import {commitTimer} from '../bookings/lifecycle';
import type {Context} from '../core/context';
import {readAll} from '../core/store';

const FIRST_PAGE = 6;

export async function readJob(context: Context, booking: Booking): Promise<Job> {
  const visit = paths.visit(booking.id);
  const customer = paths.customer(booking.customerId);
  const records = await readAll(context, visit, customer);
  return jobOf(booking, records.get(visit).address, records.get(customer));
}

/** Yields eligible pros best first, reading no further down the ranking than it must. */
async function* candidateIds(context: Context, booking: Booking): AsyncGenerator<string> {
  if (booking.askedFor) return yield booking.askedFor.id;

  const byScore: Query = context.db
    .collection('providers')
    .where('categoryIds', 'array-contains', booking.service.categoryId)
    .where('verified', '==', true)
    .where('available', '==', true)
    .orderBy('score', 'desc');
  let size = FIRST_PAGE;
  const [job, firstPage] = await Promise.all([
    readJob(context, booking),
    byScore.limit(size).get(),
  ]);
  const fits = (pro: Provider) =>
    !booking.round?.offeredTo.includes(pro.id) && obstaclesOf(pro, job).length === 0;

  let {docs} = firstPage;
  let tied: Provider[] = [];
  for (let seen = size; ; seen += size) {
    const pros = docs.map(doc => doc.data() as Provider);
    const eligible = ranked([...tied, ...pros.filter(fits)], job.point);
    // The next page may hold a nearer pro with the same score as this page's last.
    const cutScore = pros.length === size ? pros.at(-1)?.score : undefined;
    yield* eligible.filter(({score}) => score !== cutScore).map(({id}) => id);
    if (cutScore === undefined) return;

    tied = eligible.filter(({score}) => score === cutScore);
    size = seen;
    ({docs} = await byScore.startAfter(docs.at(-1)).limit(size).get());
  }
}

async function offerDownTheRanking(context: Context, booking: Booking): Promise<Booking> {
  const match = (providerId: string | null) =>
    commitTimer(context, booking, {type: 'match', providerId});

  for await (const providerId of candidateIds(context, booking)) {
    try {
      return await match(providerId);
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'proUnavailable')) throw error;
    }
  }
  return match(null);
}

/**
 * Searches at the same moment would all try the best pro, and then all try the next. So on each
 * instance those of a category take turns. Between instances, the transaction decides.
 */
export async function offerToBest(context: Context, booking: Booking): Promise<Booking> {
  const endTurn = await context.takeTurn(booking.service.categoryId);
  return offerDownTheRanking({...context, onCommit: endTurn}, booking).finally(endTurn);
}
