import type {Notification} from './notification';

/** Something to be done outside the database, which a transaction can only promise. */
export type Task =
  | {kind: 'gateway'; paymentId: string}
  | {kind: 'proChanged'; bookingId: string}
  | {kind: 'reviewCase'; caseId: string}
  | {kind: 'alert'; userId: string; notification: Notification}
  | {kind: 'receipt'; bookingId: string}
  | {kind: 'unmatchedAlert'; bookingId: string}
  | {kind: 'invitation'; invitationId: string}
  | {kind: 'erase'; userId: string};

/** An owed task. It is tried again at `dueAt` until it is done. */
export type Work<T extends Task = Task> = T & {id: string; dueAt: number; tries: number};
