/** Who may ring whom, and how a call ends. */
import {isChatOpen} from './lifecycle/deadlines';
import type {Booking} from './model/booking';
import {CALL_LEASE, callPath, ENDED_CALL_LIFE, type Call, type CallEnding} from './model/call';
import {chatPaths} from './model/chat';
import {notify} from './notify';
import {paths} from './paths';
import {RING_LIFE} from './policy';
import type {Records} from './records';
import {refuse} from './refusal';

/** `records` holds the booking of every call in hand. */
export interface Exchange {
  records: Records;
  /** Asks the database for its own time, which places a missed call among the messages. */
  storedAt: object;
}

/** The customer for the pro, and the pro for the customer. Anyone else is refused. */
export function otherSide({customerId, providerId}: Booking, userId: string): string | null {
  if (userId === customerId) return providerId;
  return userId === providerId ? customerId : refuse('notFound');
}

const isOpenUnder = (booking: Booking, providerId: string, now: number) =>
  booking.providerId === providerId && booking.chatOpen && isChatOpen(booking, now);

function end({records, storedAt}: Exchange, call: Call, ending: CallEnding): void {
  const {now} = records;
  const cleared = {holding: [], offer: null, answer: null, dueAt: now + ENDED_CALL_LIFE};
  Object.assign(call, {status: 'ended', ending, ...cleared} satisfies Partial<Call>);

  const booking = records.get(paths.booking(call.bookingId));
  const {callerId: senderId, providerId} = call;
  if ((ending !== 'missed' && ending !== 'busy') || !isOpenUnder(booking, providerId, now)) return;
  const id = records.newId();
  records.put(chatPaths.message(booking.id, id), {
    ...{id, senderId, providerId, storedAt},
    ...{kind: 'missedCall', text: '', photo: null, createdAt: now},
  });
  notify(records, call.calleeId, 'missedCall', booking);
}

/** Ends a call that nobody hung up. */
export const abandon = (exchange: Exchange, call: Call): void =>
  end(exchange, call, call.status === 'ringing' ? 'missed' : 'dropped');

export function pickUp({records}: Exchange, call: Call, userId: string): void {
  const {now} = records;
  if (userId !== call.calleeId) refuse('notAllowed');
  if (call.status !== 'ringing' || now >= call.dueAt) refuse('callOver');
  const booking = records.get(paths.booking(call.bookingId));
  if (!isOpenUnder(booking, call.providerId, now)) refuse('chatClosed');
  call.status = 'answered';
  call.dueAt = now + CALL_LEASE;
}

/** `held` are the calls that hold either person's line. Returns the call that the caller is now in. */
export function ring(
  exchange: Exchange,
  booking: Booking,
  {id, callerId}: Pick<Call, 'id' | 'callerId'>,
  held: Call[],
): Call {
  const {records} = exchange;
  const {providerId} = booking;
  const calleeId = otherSide(booking, callerId);
  if (!calleeId || !providerId || !isOpenUnder(booking, providerId, records.now)) {
    refuse('chatClosed');
  }

  const live = held.filter(({dueAt}) => records.now < dueAt);
  const crossing = live.find(
    call => call.status === 'ringing' && call.callerId === calleeId && call.calleeId === callerId,
  );
  if (crossing) {
    pickUp(exchange, crossing, callerId);
    return crossing;
  }

  // Whoever dials has left any earlier call, even if their app died before it could say so.
  const engaged = live.find(({holding}) => !holding.includes(callerId));
  for (const call of held) if (call !== engaged) abandon(exchange, call);

  const call = records.put(callPath(id), {
    ...{id, bookingId: booking.id, providerId, callerId, calleeId},
    callerName: callerId === providerId ? (booking.providerName ?? '') : booking.customerName,
    holding: [callerId, calleeId],
    ...{status: 'ringing', ending: null, offer: null, answer: null},
    dueAt: records.now + RING_LIFE,
  });
  if (engaged) end(exchange, call, 'busy');
  return call;
}

export function stayOn({records}: Exchange, call: Call): void {
  if (call.status !== 'answered') refuse('callOver');
  call.dueAt = records.now + CALL_LEASE;
}

export function signal(exchange: Exchange, call: Call, userId: string, sdp: string): void {
  stayOn(exchange, call);
  call[userId === call.calleeId ? 'offer' : 'answer'] ??= sdp;
}

export function hangUp(exchange: Exchange, call: Call, userId: string, dropped: boolean): void {
  if (call.status === 'ended') return;
  if (dropped) return abandon(exchange, call);
  if (call.status === 'answered') return end(exchange, call, 'hungUp');
  end(exchange, call, userId === call.calleeId ? 'declined' : 'missed');
}
