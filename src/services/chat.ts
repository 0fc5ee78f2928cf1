import {
  collection,
  doc,
  getCountFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
  writeBatch,
  type FirestoreError,
} from 'firebase/firestore';
import * as z from 'zod';
import {idSchema} from '../../domain/model/basics';
import {
  chatPaths,
  messageSchema,
  photoSizeSchema,
  readMarkSchema,
  type ChatPhoto,
  type Message,
  type NewMessage,
} from '../../domain/model/chat';
import {notificationSchema, type Notification} from '../../domain/model/notification';
import {serverNow} from './clock';
import {db, docFeed, listFeed, PAGE_SIZE} from './feed';

/** Newest first. It includes the message on its way out, which has no `storedAt` yet. */
export const messagesFeed = (bookingId: string, providerId: string, count: number) =>
  listFeed<Message>(
    `bookings/${bookingId}/thread/${providerId}/${count}`,
    () =>
      query(
        collection(db(), 'bookings', bookingId, 'messages'),
        where('providerId', '==', providerId),
        orderBy('storedAt', 'desc'),
        limit(count),
      ),
    count === PAGE_SIZE ? messageSchema : undefined,
    stored => ({...(stored as Message), storedAt: stored.storedAt?.toMillis() ?? 0}),
  );

export const chatPhotoFeed = (bookingId: string, messageId: string) =>
  docFeed(chatPaths.photo(bookingId, messageId));

export const notificationsFeed = (uid: string, count: number) =>
  listFeed<Notification>(
    `notifications/${count}`,
    () =>
      query(
        collection(db(), 'users', uid, 'notifications'),
        orderBy('createdAt', 'desc'),
        limit(count),
      ),
    count === PAGE_SIZE ? notificationSchema : undefined,
  );

export const readMarkFeed = (uid: string, id: string) =>
  docFeed(chatPaths.readMark(uid, id), readMarkSchema);

export const setReadMark = (uid: string, id: string, upTo: number): Promise<void> =>
  setDoc(doc(db(), chatPaths.readMark(uid, id)), {upTo});

/** A message with all that it takes to send it, the photo's own bytes included. */
export const parcelSchema = messageSchema
  .pick({id: true, senderId: true, providerId: true, text: true})
  .extend({
    bookingId: idSchema,
    photo: photoSizeSchema.extend({data: z.string()}).nullable(),
  });
export type Parcel = z.infer<typeof parcelSchema>;

export const newDocumentId = (): string => doc(collection(db(), 'bookings')).id;

function write({bookingId, id, senderId, providerId, text, photo}: Parcel): Promise<void> {
  const batch = writeBatch(db());
  const header = {id, senderId, providerId};
  batch.set(doc(db(), chatPaths.message(bookingId, id)), {
    ...header,
    kind: photo ? 'photo' : 'text',
    text,
    photo: photo && {width: photo.width, height: photo.height},
    createdAt: serverNow(),
    storedAt: serverTimestamp(),
  } satisfies NewMessage);
  if (photo) {
    batch.set(doc(db(), chatPaths.photo(bookingId, id)), {
      ...header,
      data: photo.data,
    } satisfies ChatPhoto);
  }
  return batch.commit();
}

const copiesOf = ({bookingId, providerId, id}: Parcel) =>
  query(
    collection(db(), 'bookings', bookingId, 'messages'),
    where('providerId', '==', providerId),
    where('id', '==', id),
    limit(1),
  );

/** Waits for as long as there is no connection. After `unknown`, it is safe to try again. */
export async function deliver(parcel: Parcel): Promise<'stored' | 'refused' | 'unknown'> {
  try {
    await write(parcel);
    return 'stored';
  } catch {
    // Resending what had gone through is refused as an edit, so only reading it back can tell.
    return getCountFromServer(copiesOf(parcel)).then(
      copies => (copies.data().count > 0 ? 'stored' : 'refused'),
      (error: FirestoreError) => (error.code === 'permission-denied' ? 'refused' : 'unknown'),
    );
  }
}
