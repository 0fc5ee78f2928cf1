import type {Context} from '../core/context';
import {tellInvitee} from './invitations';

export const accountTasks = {
  invitation: tellInvitee,
  erase: async ({auth}: Context, {userId}: {userId: string}) =>
    void (await auth.deleteUsers([userId])),
};
