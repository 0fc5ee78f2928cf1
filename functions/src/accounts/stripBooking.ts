/** Takes a person out of one booking. Its amounts, times and states stay, for the books. */
import type {Query} from 'firebase-admin/firestore';
import {nextDeadline} from '../../../domain/lifecycle/deadlines';
import type {Booking} from '../../../domain/model/booking';
import type {Payout} from '../../../domain/model/earnings';
import type {Case, LogEntry} from '../../../domain/model/operations';
import {paths} from '../../../domain/paths';
import {dayOf, weekOf} from '../../../domain/time';
import type {Context} from '../core/context';
import {transact, type Unit} from '../core/store';

/** Locks the documents and not the query, which would hold up the bookings stripped beside this one. */
async function loadFound<T>({records, load}: Unit, query: Query): Promise<T[]> {
  const found = (await query.select().get()).docs.map(({ref}) => ref.path);
  await load(...found);
  return found.map(path => records.get<T>(path));
}

/** A missing reason means something of its own, such as a refund that nobody had to ask for. */
function blankReasons(...holders: ({reason?: unknown} | null)[]): void {
  for (const holder of holders) if (holder?.reason) holder.reason = '';
}

async function blankRating({records, load}: Unit, bookingId: string): Promise<void> {
  const rating = records.find(paths.rating(bookingId));
  if (!rating?.comment) return;
  const review = paths.review(rating.providerId, rating.reviewId);
  await load(review);
  rating.comment = '';
  if (records.find(review)) records.patch(review, {comment: ''});
}

/** Whatever anyone wrote about a job can name either of its two sides. */
async function blankFreeText({db}: Context, unit: Unit, booking: Booking): Promise<void> {
  const {records, load} = unit;
  const {id, providerId} = booking;
  const payments = booking.paymentIds.map(paths.payment);
  const [log] = await Promise.all([
    loadFound<LogEntry>(unit, db.collection('staffLog').where('details.bookingId', '==', id)),
    load(paths.rating(id), ...payments),
  ]);
  blankReasons(booking.quote, booking.cancellation);
  blankReasons(...payments.flatMap(path => records.get(path).refunds));
  blankReasons(...log.map(({details}) => details));
  await blankRating(unit, id);

  // Only staff give a reason for an earning.
  if (log.length === 0) return;
  const since = weekOf(dayOf(booking.createdAt));
  const weeks = await loadFound<Payout>(
    unit,
    db
      .collection('payouts')
      .where('providerId', '==', providerId)
      .where('week', '>=', since)
      .orderBy('week', 'desc'),
  );
  blankReasons(...weeks.flatMap(({earnings}) => earnings.filter(line => line.bookingId === id)));
}

function stripCustomer(booking: Booking, cases: Case[]): void {
  booking.gender = null;
  for (const {locality} of [booking, ...cases]) locality.area = null;
}

function stripPro(booking: Booking, proId: string): void {
  if (booking.providerId === proId) booking.providerName = '';
  if (booking.askedFor?.id === proId) booking.askedFor.name = '';
}

/** A customer takes the visit and every thread with them; a pro, their thread and reasons. */
async function removeConversation({db}: Context, booking: Booking, userId: string) {
  const ref = db.doc(paths.booking(booking.id));
  const queries =
    booking.customerId === userId
      ? await ref.listCollections()
      : [
          ref.collection('messages').where('providerId', '==', userId),
          ref.collection('photos').where('providerId', '==', userId),
          ref.collection('withdrawals').where('providerId', '==', userId),
        ];
  const found = await Promise.all(queries.map(query => query.select().get()));
  await Promise.all(found.flatMap(({docs}) => docs.map(doc => doc.ref.delete())));
}

export async function stripBooking(context: Context, id: string, userId: string): Promise<void> {
  const {db} = context;
  const stripped = await transact(context, async unit => {
    const [cases] = await Promise.all([
      loadFound<Case>(unit, db.collection('cases').where('bookingId', '==', id)),
      unit.load(paths.booking(id)),
    ]);
    const booking = unit.records.get(paths.booking(id));
    const isSide = [booking.customerId, booking.providerId].includes(userId);

    if (booking.customerId === userId) stripCustomer(booking, cases);
    else stripPro(booking, userId);
    for (const item of cases) {
      // An earlier pro's leaving doesn't silence what others are still asking of staff.
      if (isSide || !item.open || [item.raisedBy, item.reported?.senderId].includes(userId)) {
        Object.assign(item, {message: null, reported: null, answer: null});
      }
    }
    if (isSide) {
      booking.chatOpen = false;
      booking.customerName = '';
      booking.dueAt = nextDeadline(booking);
      await blankFreeText(context, unit, booking);
    }
    return booking;
  });
  await removeConversation(context, stripped, userId);
}
