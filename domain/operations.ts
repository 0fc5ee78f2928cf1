import type {Booking} from './model/booking';
import {CASE_KINDS, type CaseKind} from './model/caseKinds';
import type {Case, LogEntry} from './model/operations';
import {paths} from './paths';
import type {Records} from './records';

/** The id of a kind of case that a booking has at most one of. */
export const caseId = (booking: Pick<Booking, 'id'>, kind: CaseKind): string =>
  `${booking.id}_${kind}`;

export function openCase(
  records: Records,
  booking: Booking,
  kind: CaseKind,
  details: Partial<Pick<Case, 'id' | 'amount' | 'raisedBy' | 'message' | 'reported'>> = {},
): void {
  const id = details.id ?? caseId(booking, kind);
  const {code, service, locality, scheduledAt} = booking;
  records.put(paths.case(id), {
    id,
    kind,
    urgency: CASE_KINDS.indexOf(kind),
    open: true,
    bookingId: booking.id,
    code,
    service,
    locality,
    scheduledAt,
    amount: null,
    raisedBy: null,
    message: null,
    reported: null,
    answer: null,
    createdAt: records.now,
    closedAt: null,
    ...details,
  });
}

/** Written in the transaction of the change itself, so that no change goes unlogged. */
export function logStaffAction(
  records: Records,
  staffId: string,
  action: string,
  details: LogEntry['details'],
): void {
  const id = records.newId();
  records.put(paths.logEntry(id), {id, at: records.now, staffId, action, details});
}
