/** What goes before staff by itself. Cases open and close as these conditions come and go. */
import {isQualified} from '../matching';
import type {Booking} from '../model/booking';
import type {CaseKind} from '../model/caseKinds';
import type {Payment} from '../model/payment';
import {caseId, openCase} from '../operations';
import {paths} from '../paths';
import {LATE_WITHDRAWAL, OVERRUN_PATIENCE, QUOTE_PATIENCE} from '../policy';
import {spanOf} from '../slots';
import type {Change} from './events';
import {captureFailed, nextCall, refundTotal, type GatewayCall} from './gateway';
import {paymentsOf} from './money';
import {phaseOf} from './phase';
import {fitsPhase} from './transitions';

/** What will be wrong if the booking stays in its phase, and from when. */
export function comingTrouble(booking: Booking): {kind: CaseKind; at: number} | null {
  const {scheduledAt, service, choice, quote, due, returnBy} = booking;
  switch (phaseOf(booking)) {
    case 'unmatched':
      return {kind: 'unmatched', at: booking.createdAt};
    case 'choosing': {
      const at = choice?.reason === 'withdrew' && booking.withdrawals.at(-1)?.at;
      return at && scheduledAt - at < LATE_WITHDRAWAL ? {kind: 'lateWithdrawal', at} : null;
    }
    case 'assigned':
      return {kind: 'proLate', at: scheduledAt};
    case 'enRoute':
    case 'arrived':
    case 'inspecting':
    case 'working':
      return {kind: 'unfinished', at: spanOf(scheduledAt, service).end + OVERRUN_PATIENCE};
    case 'quoted':
      return quote && {kind: 'quoteUnanswered', at: quote.at + QUOTE_PATIENCE};
    case 'quoteUnpaid':
      return due && {kind: 'quoteUnpaid', at: due.deadline};
    case 'collected':
    case 'delivering':
      return returnBy ? {kind: 'returnLate', at: returnBy} : null;
    default:
      return null;
  }
}

const isOverdue = (payment: Payment, type: GatewayCall['type']) =>
  payment.overdue && nextCall(payment)?.type === type;

const STUCK_MONEY: [CaseKind, (payment: Payment) => number][] = [
  // Calls go one at a time, so one that is overdue holds up every refund behind it.
  ['refundStuck', p => refundTotal(p, 'failed') + (p.overdue ? refundTotal(p, 'pending') : 0)],
  ['captureStuck', p => (captureFailed(p) || isOverdue(p, 'capture') ? p.kept : 0)],
  ['paymentStuck', p => (isOverdue(p, 'lookUp') ? p.amount : 0)],
];

function setTrouble(
  change: Change,
  kind: CaseKind,
  present: boolean,
  amount: number | null = null,
) {
  const {booking, records, now} = change;
  if (present === booking.troubles.includes(kind)) return;
  if (present) {
    booking.troubles = [...booking.troubles, kind];
    openCase(records, booking, kind, {amount});
  } else {
    booking.troubles = booking.troubles.filter(other => other !== kind);
    records.patch(paths.case(caseId(booking, kind)), {open: false, closedAt: now});
  }
}

export function reviewMoney(change: Change): void {
  for (const [kind, amountOf] of STUCK_MONEY) {
    const amount = paymentsOf(change).reduce((sum, payment) => sum + amountOf(payment), 0);
    if (amount > 0 && change.booking.troubles.includes(kind)) {
      change.records.patch(paths.case(caseId(change.booking, kind)), {amount});
    }
    setTrouble(change, kind, amount > 0, amount);
  }
}

/** A suspended pro may finish what they have begun, and has no way to any other customer. */
export const isShutOut = ({booking, records}: Change): boolean =>
  booking.providerId !== null &&
  fitsPhase(booking, 'withdraw') &&
  records.get(paths.provider(booking.providerId)).suspended;

/** An event that didn't read the pro changed nothing that they are judged by. */
export function reviewPro(change: Change): void {
  const {booking, records} = change;
  const path = booking.open && booking.providerId && paths.provider(booking.providerId);
  if (path && !records.has(path)) return;
  const pro = path && records.find(path);
  setTrouble(change, 'proIneligible', !!pro && !isQualified(pro, booking));
  booking.proShutOut = isShutOut(change);
}

export function reviewProgress(change: Change): void {
  const coming = comingTrouble(change.booking);
  const current = coming && coming.at <= change.now ? coming.kind : null;
  const others = ['proIneligible', ...STUCK_MONEY.map(([kind]) => kind), current];
  for (const kind of change.booking.troubles) {
    if (!others.includes(kind)) setTrouble(change, kind, false);
  }
  if (current) setTrouble(change, current, true);
}
