/** Aggregations read index entries and no documents, and need no counter that bookings would share. */
import {AggregateField, type Query} from 'firebase-admin/firestore';
import type {Input} from '../../../domain/api';
import type {Overview} from '../../../domain/api/staff';
import {addDays, DAY, dayOf, startOf, weekOf, type Day} from '../../../domain/time';
import type {Context} from '../core/context';

const SPANS = {day: {count: 7, days: 1}, week: {count: 6, days: 7}};

const countOf = async (query: Query) => (await query.count().get()).data().count;

async function period({db}: Context, first: Day, days: number) {
  const from = startOf(first);
  const to = from + days * DAY;
  const [bookings, kept] = await Promise.all([
    countOf(db.collection('bookings').where('createdAt', '>=', from).where('createdAt', '<', to)),
    db
      .collection('payments')
      .where('status', '==', 'captured')
      .where('capture.at', '>=', from)
      .where('capture.at', '<', to)
      .aggregate({sum: AggregateField.sum('kept')})
      .get(),
  ]);
  return {first, bookings, takings: kept.data().sum};
}

export async function overview(
  context: Context,
  {by}: Input<'staff', 'overview'>,
): Promise<Overview> {
  const {db, now} = context;
  const {count, days} = SPANS[by];
  const first = addDays(by === 'week' ? weekOf(dayOf(now)) : dayOf(now), (1 - count) * days);
  const from = startOf(first);

  const [periods, matched, unmatched, completed, firstVisits] = await Promise.all([
    Promise.all(
      Array.from({length: count}, (_, index) =>
        period(context, addDays(first, index * days), days),
      ),
    ),
    countOf(
      db.collection('offers').where('status', '==', 'accepted').where('closedAt', '>=', from),
    ),
    countOf(db.collection('cases').where('kind', '==', 'unmatched').where('createdAt', '>=', from)),
    countOf(db.collection('bookings').where('completedAt', '>=', from)),
    countOf(
      db.collection('bookings').where('earlierVisits', '==', 0).where('completedAt', '>=', from),
    ),
  ]);
  return {periods, matched, unmatched, completed, repeated: completed - firstVisits};
}
