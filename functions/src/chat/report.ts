import type {Input} from '../../../domain/api';
import {chatPaths, REPORT_RATE} from '../../../domain/model/chat';
import {openCase} from '../../../domain/operations';
import {paths} from '../../../domain/paths';
import {refuse} from '../../../domain/refusal';
import type {UserContext} from '../core/context';
import {transact} from '../core/store';
import {digest} from '../core/digest';
import {throttle} from '../core/throttle';

/** Staff can't read chats, so a report hands them a copy of the one message. */
export async function report(
  context: UserContext,
  {bookingId, messageId}: Input<'chat', 'report'>,
): Promise<void> {
  const {user} = context;
  await throttle(context, 'report', user.id, REPORT_RATE);
  const id = digest('report', bookingId, messageId);
  const messagePath = chatPaths.message(bookingId, messageId);
  const photoPath = chatPaths.photo(bookingId, messageId);

  await transact(context, async ({records, load}) => {
    await load(paths.booking(bookingId), paths.case(id), messagePath, photoPath);
    const booking = records.get(paths.booking(bookingId));
    const {senderId, providerId, text, kind} = records.get(messagePath);
    const isPro = user.id === providerId && providerId === booking.providerId;
    if (user.id !== booking.customerId && !isPro) refuse('notFound');
    if (senderId === user.id || kind === 'missedCall') refuse('notFound');
    if (records.find(paths.case(id))) return;
    const reported = {senderId, text, photo: records.find(photoPath)?.data ?? null};
    openCase(records, booking, 'report', {id, raisedBy: user.id, reported});
  });
}
