import {bookingPath} from '../../../domain/links';

export type ChatParams = {Chat: {bookingId: string; proId?: string}; Inbox: undefined};

export const CHAT_PATHS = {Chat: `${bookingPath(':bookingId')}/chat`, Inbox: 'inbox'};
