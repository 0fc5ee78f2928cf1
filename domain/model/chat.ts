import * as z from 'zod';
import {under} from '../paths';
import {HOUR} from '../time';
import {idSchema, instantSchema} from './basics';

export const REPORT_RATE = {count: 20, per: HOUR};
/** What a phone may hold unsent. Eight photos fill over half of a browser's storage. */
export const MAX_UNSENT_MESSAGES = 200;
export const MAX_UNSENT_PHOTOS = 8;

export const photoSizeSchema = z.object({width: z.int().positive(), height: z.int().positive()});

export const messageSchema = z.object({
  /** Made by the sender's app, so that sending twice stores one. */
  id: idSchema,
  senderId: idSchema,
  /** The pro that it was written under. Their replacement never reads it. */
  providerId: idSchema,
  /** Only the server writes a `missedCall`, in the caller's name. */
  kind: z.enum(['text', 'photo', 'missedCall']),
  text: z.string(),
  /** The picture itself is the `ChatPhoto` of the same id. */
  photo: photoSizeSchema.nullable(),
  /** The time that is shown. It has no say in the order. */
  createdAt: instantSchema,
  /** When the database took it: a server timestamp there, and milliseconds once read. */
  storedAt: z.number(),
});
export type Message = z.infer<typeof messageSchema>;

/** A message as it is written, where `storedAt` asks the database for its time. */
export type NewMessage = Omit<Message, 'storedAt'> & {storedAt: object};

export type ChatPhoto = Pick<Message, 'id' | 'senderId' | 'providerId'> & {data: string};

/** How far its owner has read a booking's chat, by `storedAt`, or the inbox, by `createdAt`. */
export const readMarkSchema = z.object({upTo: z.number()});
export type ReadMark = z.infer<typeof readMarkSchema>;
export const INBOX_MARK = 'inbox';

export const chatPaths = {
  message: under<NewMessage>('bookings', 'messages'),
  photo: under<ChatPhoto>('bookings', 'photos'),
  readMark: under<ReadMark>('users', 'readMarks'),
};
