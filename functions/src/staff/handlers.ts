import type {staffActions} from '../../../domain/api/staff';
import type {Handlers} from '../core/context';

export const staffHandlers: Handlers<typeof staffActions> = {};
