import type {Context} from '../core/context';

/** Notifications are read in the app; no channel outside it is wired yet. */
const inAppOnly = async () => {};

export const alertTasks: Omit<Context['tasks'], 'gateway'> = {
  alert: inAppOnly,
  receipt: inAppOnly,
  unmatchedMail: inAppOnly,
};
