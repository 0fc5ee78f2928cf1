import {FieldValue} from 'firebase-admin/firestore';
import {createHmac} from 'node:crypto';
import {abandon, otherSide, ring, type Exchange} from '../../../domain/calls';
import {
  CALL_RATE,
  callPath,
  TURN_CREDENTIAL_LIFE,
  type Call,
  type Line,
} from '../../../domain/model/call';
import {paths} from '../../../domain/paths';
import {refuse} from '../../../domain/refusal';
import {SECOND} from '../../../domain/time';
import type {Context, UserContext} from '../core/context';
import {transact, type Unit} from '../core/store';
import {throttle} from '../core/throttle';

const exchangeOf = ({records}: Unit): Exchange => ({
  records,
  storedAt: FieldValue.serverTimestamp(),
});

/** coturn's `use-auth-secret` scheme: the name carries the expiry, and the password signs the name. */
export function lineFor({ports: {turn}, now, user}: UserContext, callId: string): Line {
  if (!turn) return {callId, iceServers: []};
  const username = `${Math.floor((now + TURN_CREDENTIAL_LIFE) / SECOND)}:${user.id}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  return {callId, iceServers: [{urls: turn.urls, username, credential}]};
}

export async function placeCall(
  context: UserContext,
  bookingId: string,
  id: string,
): Promise<Call> {
  const {db, user} = context;
  await throttle(context, 'call', user.id, CALL_RATE);
  return transact(context, async unit => {
    const {records, load, loadQuery} = unit;
    await load(paths.booking(bookingId), callPath(id));
    const booking = records.get(paths.booking(bookingId));
    const people = [user.id, otherSide(booking, user.id) ?? refuse('chatClosed')];
    const repeated = records.find(callPath(id));
    if (repeated) return repeated.callerId === user.id ? repeated : refuse('notAllowed');

    const held = await loadQuery<Call>(
      db.collection('calls').where('holding', 'array-contains-any', people),
    );
    await load(...held.map(call => paths.booking(call.bookingId)));
    return ring(exchangeOf(unit), booking, {id, callerId: user.id}, held);
  });
}

async function loadCall({records, load}: Unit, id: string): Promise<Call | null> {
  await load(callPath(id));
  const call = records.find(callPath(id));
  if (call) await load(paths.booking(call.bookingId));
  return call;
}

/** Changes a call that the user is a side of. */
export const changeCall = (
  context: UserContext,
  id: string,
  change: (exchange: Exchange, call: Call, userId: string) => void,
): Promise<void> =>
  transact(context, async unit => {
    const userId = context.user.id;
    const call = await loadCall(unit, id);
    if (!call || (userId !== call.callerId && userId !== call.calleeId)) refuse('notFound');
    change(exchangeOf(unit), call, userId);
  });

/** Ends a call that has run out, and later deletes it, since its candidates are network addresses. */
export async function expireCall(context: Context, {id, status}: Call): Promise<void> {
  const {db, now} = context;
  if (status === 'ended') return db.recursiveDelete(db.doc(callPath(id)));
  await transact(context, async unit => {
    const call = await loadCall(unit, id);
    if (call && call.status !== 'ended' && call.dueAt <= now) abandon(exchangeOf(unit), call);
  });
}
