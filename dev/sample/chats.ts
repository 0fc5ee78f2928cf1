import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import type {Booking} from '../../domain/model/booking';
import {chatPaths, type NewMessage} from '../../domain/model/chat';
import {paths} from '../../domain/paths';
import {SECOND} from '../../domain/time';

const CONVERSATION = [
  ['pro', 'Good day po! Ako po ang pro ninyo para sa booking na ito.'],
  ['customer', 'Hello! The guard has your gate pass. Please bring a valid ID.'],
  ['pro', 'Noted po. May parking po ba para sa motor?'],
  ['customer', 'Yes, at Basement 1. Tell the guard that you are my visitor.'],
  ['pro', 'Salamat po! Magme-message ako kapag malapit na.'],
] as const;

/** A short talk from just after the pro took the booking. The customer has yet to read its end. */
export async function addSampleChat(db: Firestore, bookingId: string): Promise<void> {
  const booking = (await db.doc(paths.booking(bookingId)).get()).data() as Booking;
  const {customerId, providerId, timeline} = booking;
  const taken = timeline.find(({type}) => type === 'accepted' || type === 'assigned');
  if (!providerId || !taken) throw new Error(`${booking.code} has no pro to chat with.`);

  for (const [place, [side, text]] of CONVERSATION.entries()) {
    const id = `sample-${place}`;
    const senderId = side === 'pro' ? providerId : customerId;
    const {writeTime} = await db.doc(chatPaths.message(bookingId, id)).set({
      ...{id, senderId, providerId, kind: 'text', text, photo: null},
      createdAt: taken.at + place * 20 * SECOND,
      storedAt: FieldValue.serverTimestamp(),
    } satisfies NewMessage);
    await db.doc(chatPaths.readMark(senderId, bookingId)).set({upTo: writeTime.toMillis()});
  }
}
