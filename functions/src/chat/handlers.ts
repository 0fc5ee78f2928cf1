import type {chatActions} from '../../../domain/api/chat';
import type {Handlers} from '../core/context';

export const chatHandlers: Handlers<typeof chatActions> = {};
