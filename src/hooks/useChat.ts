import * as z from 'zod';
import type {Message} from '../../domain/model/chat';
import {chatPhotoFeed, messagesFeed} from '../services/chat';
import {savedStore} from '../store/savedStore';
import {useLive, usePaged} from './useLive';
import {useOutbox, type Unsent} from './useOutbox';

/** A message in the thread. One that the server doesn't have yet carries its place in the outbox. */
export type ThreadMessage = Omit<Message, 'storedAt'> & {unsent?: Unsent};

const asMessage = (unsent: Unsent): ThreadMessage => ({
  ...unsent,
  kind: unsent.photo ? 'photo' : 'text',
  createdAt: unsent.queuedAt,
  unsent,
});

/** Newest first: what is still in the outbox, and then the server's messages in the server's order. */
export function useThread(bookingId: string, providerId: string) {
  const stored = usePaged(count => messagesFeed(bookingId, providerId, count));
  const queue = useOutbox(outbox => outbox.queue);
  const unsent = (queue ?? []).filter(message => message.bookingId === bookingId);
  // The saved copy can hold a message that never left, so nothing counts as sent until the outbox is read.
  const sent =
    (queue && stored.data?.filter(({id}) => !unsent.some(message => message.id === id))) ?? [];
  const messages: ThreadMessage[] = [...unsent.map(asMessage).reverse(), ...sent];
  return {stored, messages};
}

/** With no id, nothing is fetched. */
export const useChatPhoto = (bookingId: string, messageId: string | null): string | undefined =>
  useLive(messageId ? chatPhotoFeed(bookingId, messageId) : null).data?.data;

const drafts = savedStore('chatDrafts', z.record(z.string(), z.string().optional()), {});

/** What has been typed and not sent, which outlasts the screen and a restart. */
export function useChatDraft(bookingId: string): [text: string, setText: (text: string) => void] {
  return [
    drafts.useStore(({value}) => value[bookingId] ?? ''),
    text => drafts.update(all => ({...all, [bookingId]: text || undefined})),
  ];
}
