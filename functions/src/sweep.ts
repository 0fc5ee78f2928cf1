import type {Query, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import type {Booking} from '../../domain/model/booking';
import type {Call} from '../../domain/model/call';
import type {Work} from '../../domain/model/work';
import {HOUR, MINUTE} from '../../domain/time';
import {runTimers} from './bookings/timers';
import {expireCall} from './chat/calls';
import type {Context} from './core/context';
import {logFailure} from './core/log';
import {doWork} from './core/work';

const PAGE = 200;
const AT_ONCE = 16;

/** Fails if anyone has written the document since it was read, an overlapping sweep included. */
const updateIfUntouched = (doc: QueryDocumentSnapshot, fields: object) =>
  doc.ref.update(fields, {lastUpdateTime: doc.updateTime}).then(
    () => true,
    () => false,
  );

async function sweepBooking(context: Context, doc: QueryDocumentSnapshot): Promise<void> {
  const booking = doc.data() as Booking;
  await runTimers(context, booking).catch(error =>
    logFailure('A timer failed', {booking: booking.code}, error),
  );
}

const sweepCall = (context: Context, doc: QueryDocumentSnapshot): Promise<void> =>
  expireCall(context, doc.data() as Call).catch(error =>
    logFailure('A call could not be ended', {callId: doc.id}, error),
  );

async function sweepWork(context: Context, doc: QueryDocumentSnapshot): Promise<void> {
  const work = doc.data() as Work;
  const tries = work.tries + 1;
  const dueAt = context.now + Math.min(2 ** tries * MINUTE, HOUR);
  if (await updateIfUntouched(doc, {tries, dueAt})) await doWork(context, work);
}

/** Pages by cursor, so that records that keep failing never hide those behind them. */
async function sweep(context: Context, due: Query, visit: typeof sweepWork): Promise<void> {
  const limit = pLimit(AT_ONCE);
  let {docs} = await due.limit(PAGE).get();
  for (;;) {
    await Promise.all(
      docs.map(doc =>
        limit(async () => visit({...context, now: await context.ports.clock.now()}, doc)),
      ),
    );
    if (docs.length < PAGE) return;
    ({docs} = await due.startAfter(docs.at(-1)).limit(PAGE).get());
  }
}

/** Fires every timer and retries all owed work that is due. Sweeps may repeat and overlap. */
export async function runDue(context: Context): Promise<void> {
  const {db, now} = context;
  await sweep(
    context,
    db.collection('bookings').where('dueAt', '<=', now).orderBy('dueAt'),
    sweepBooking,
  );
  await sweep(
    context,
    db.collection('calls').where('dueAt', '<=', now).orderBy('dueAt'),
    sweepCall,
  );
  await sweep(context, db.collection('work').where('dueAt', '<=', now).orderBy('dueAt'), sweepWork);
}
