import {erase} from './erase';
import {tellInvitee} from './invitations';

export const accountTasks = {invitation: tellInvitee, erase};
