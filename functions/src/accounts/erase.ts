/** Clears what a closed account left behind. Every step can be repeated, so a retry finishes it. */
import type {Query} from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import {paths} from '../../../domain/paths';
import type {Context} from '../core/context';
import {transact} from '../core/store';
import {stripBooking} from './stripBooking';

const AT_ONCE = 16;

async function forEach<T>(items: Iterable<T>, visit: (item: T) => Promise<unknown>) {
  const limit = pLimit(AT_ONCE);
  await Promise.all([...items].map(item => limit(visit, item)));
}

const refsOf = async (query: Query) => (await query.select().get()).docs.map(doc => doc.ref);

async function bookingIdsOf({db}: Context, id: string): Promise<Set<string>> {
  const found = await Promise.all([
    refsOf(db.collection('bookings').where('customerId', '==', id)),
    refsOf(db.collection('bookings').where('providerId', '==', id)),
    refsOf(db.collection('bookings').where('askedFor.id', '==', id)),
    refsOf(db.collection('bookings').where('formerProIds', 'array-contains', id)),
  ]);
  return new Set(found.flat().map(ref => ref.id));
}

async function removeOwnRecords({db}: Context, id: string): Promise<void> {
  const trees = [
    ...(await db.doc(paths.user(id)).listCollections()),
    db.doc(paths.customer(id)),
    db.doc(paths.proCard(id)),
  ];
  await forEach(trees, tree => db.recursiveDelete(tree));
  const owned = await Promise.all([
    refsOf(db.collection('discounts').where('userId', '==', id)),
    refsOf(db.collection('work').where('userId', '==', id).where('kind', '==', 'alert')),
  ]);
  await forEach(owned.flat(), ref => ref.delete());
}

async function stripOthersRecords(context: Context, id: string): Promise<void> {
  const {db} = context;
  await transact(context, async ({records, load}) => {
    await load(paths.referral(id));
    const referral = records.find(paths.referral(id));
    if (referral?.status === 'rewarded') referral.refereeName = '';
    else records.remove(paths.referral(id));
  });
  const declined = db
    .collection('offers')
    .where('providerId', '==', id)
    .where('status', '==', 'declined');
  await forEach(await refsOf(declined), ref => ref.update({declineReason: null}));

  const {docs} = await db.collection('staffLog').where('details.providerId', '==', id).get();
  const explained = docs.filter(entry => entry.get('details.reason'));
  await forEach(explained, ({ref}) => ref.update({'details.reason': ''}));
}

export async function erase(context: Context, {userId}: {userId: string}): Promise<void> {
  await context.auth.deleteUser(userId).catch(error => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await removeOwnRecords(context, userId);
  await stripOthersRecords(context, userId);
  await forEach(await bookingIdsOf(context, userId), id => stripBooking(context, id, userId));
}
