/** The one road that every change to a booking takes. */
import {Defect} from '../defect';
import type {Booking, TimelineEntry} from '../model/booking';
import {logStaffAction} from '../operations';
import {paths} from '../paths';
import {MAX_CHANGES_PER_BOOKING} from '../policy';
import {refuse} from '../refusal';
import {settleByHand} from './byHand';
import {askForHelp, askToCancel, choose, reschedule} from './changes';
import {dueTimer, isChatOpen, isTimer, nextDeadline, remind} from './deadlines';
import {cancel, cancelBooking, complete, completeBooking, refund} from './endings';
import type {BookingEvent, Change, Events, EventType} from './events';
import {pay, paymentsOf, pendingCalls, retryMoney, settlePayments} from './money';
import {gatewayAnswered} from './paying';
import {phaseOf} from './phase';
import {visitEntries} from './progress';
import {
  accept,
  assign,
  decline,
  leaveUnmatched,
  match,
  offerFailed,
  proChanged,
  withdraw,
} from './rounds';
import {TRANSITIONS, whyNot} from './transitions';
import {reviewMoney, reviewPro, reviewProgress} from './troubles';
import {approveQuote, arrive, deliver, quote, setOff, start} from './visit';

type ByEvent<Result> = {[T in EventType]: (change: Change, event: Events[T]) => Result};

const EFFECTS: ByEvent<void> = {
  pay,
  gatewayAnswered,
  paymentLapsed: change => cancel(change, 'unpaid'),
  match,
  accept,
  decline,
  offerExpired: change => offerFailed(change, 'expired'),
  searchEnded: leaveUnmatched,
  choose,
  assign,
  startPassed: change => cancel(change, 'noPro'),
  reschedule,
  cancel: change => cancel(change, 'customer'),
  askToCancel,
  withdraw,
  askForHelp,
  setOff,
  arrive,
  start,
  quote,
  approveQuote,
  rejectQuote: change => cancel(change, 'quoteRejected'),
  deliver,
  complete: change => complete(change),
  cancelBooking,
  completeBooking,
  refund,
  retryMoney,
  settleByHand,
  proChanged,
  remind,
  // For these, `withConsequences` does all there is to do.
  holdEnding: () => {},
  timePassed: () => {},
};

const sameRequest = ({booking}: Change, {requestId}: {requestId: string}) =>
  booking.requestIds.includes(requestId);
const stepTaken =
  (step: TimelineEntry['type']) =>
  ({booking}: Change) =>
    visitEntries(booking).some(({type}) => type === step);
const cancelled = ({booking}: Change) => booking.status === 'cancelled';

/** A double tap, or a retry after a lost reply, finds its work done and succeeds quietly. */
const ALREADY_DONE: Partial<ByEvent<boolean>> = {
  pay: sameRequest,
  choose: sameRequest,
  approveQuote: sameRequest,
  accept: ({booking, actor}) => booking.open && booking.providerId === actor.id,
  decline: ({records}, {offerId}) => records.find(paths.pastOffer(offerId))?.status === 'declined',
  assign: ({booking}, {providerId}) => booking.open && booking.providerId === providerId,
  reschedule: ({booking}, {scheduledAt}) => booking.open && booking.scheduledAt === scheduledAt,
  cancel: cancelled,
  rejectQuote: cancelled,
  setOff: stepTaken('setOff'),
  arrive: stepTaken('arrived'),
  start: stepTaken('started'),
  quote: ({booking: {status, quote}}, {amount, reason}) =>
    status === 'quote_pending' && quote?.amount === amount && quote.reason === reason,
  deliver: stepTaken('outForDelivery'),
  complete: stepTaken('completed'),
  refund: (change, {requestId}) =>
    paymentsOf(change).some(({refunds}) => refunds.some(({id}) => id === requestId)),
};

const countOf = ({timeline}: Booking, entry: TimelineEntry['type']) =>
  timeline.filter(({type}) => type === entry).length;
const customerChanges = (booking: Booking) =>
  booking.requestIds.length + countOf(booking, 'rescheduled');

/** What a person could repeat without end. Each side has its own count, so neither blocks the other. */
const CHANGES_MADE: Partial<Record<EventType, (booking: Booking) => number>> = {
  pay: customerChanges,
  choose: customerChanges,
  reschedule: customerChanges,
  quote: booking => countOf(booking, 'quoted'),
};

function proOffered({booking: {id, round}, records}: Change, offerId: string) {
  if (round?.offer?.id === offerId) return round.offer.providerId;
  const past = records.find(paths.pastOffer(offerId));
  return past?.bookingId === id ? past.providerId : null;
}

function checkActor(change: Change, event: BookingEvent): void {
  const {booking, actor} = change;
  const parts = {
    customer: actor.role === 'customer' && actor.id === booking.customerId,
    pro: actor.role === 'pro' && actor.id === booking.providerId,
    offeredPro: 'offerId' in event && proOffered(change, event.offerId) === actor.id,
    staff: actor.role === 'staff',
    server: actor.role === 'server',
  };
  // A stranger doesn't learn that the booking exists.
  if (!TRANSITIONS[event.type].by.some(part => parts[part])) refuse('notFound');
}

/** Makes a change, then brings in line all that follows from the booking's new state. */
export function withConsequences(change: Change, effect: () => void): void {
  const {booking, records, now} = change;
  const paymentsRead = booking.paymentIds.every(id => records.has(paths.payment(id)));
  const calls = paymentsRead && pendingCalls(change);

  effect();

  if (calls) {
    settlePayments(change, calls);
    reviewMoney(change);
  }
  reviewPro(change);
  reviewProgress(change);
  booking.chatOpen = (booking.open || booking.chatOpen) && isChatOpen(booking, now);
  if (!booking.open && !booking.chatOpen) booking.customerName = '';
  booking.dueAt = nextDeadline(booking);
}

const run = <T extends EventType, Result>(
  table: Partial<ByEvent<Result>>,
  change: Change,
  event: BookingEvent<T>,
) => table[event.type]?.(change, event);

export function applyEvent(change: Change, event: BookingEvent): void {
  const {booking, records, actor, now} = change;
  const {type, ...details} = event;
  checkActor(change, event);
  if (isTimer(type) ? dueTimer(booking, now) !== type : run(ALREADY_DONE, change, event)) return;

  const fault = whyNot(booking, type, now);
  if (fault) refuse(fault);
  if ((CHANGES_MADE[type]?.(booking) ?? 0) >= MAX_CHANGES_PER_BOOKING) refuse('tooManyAttempts');

  const from = phaseOf(booking);
  withConsequences(change, () => run(EFFECTS, change, event));
  const to = phaseOf(booking);
  if (to !== from && !TRANSITIONS[type].to.includes(to)) {
    throw new Defect(`${type} led from ${from} to ${to}, which the table does not allow.`);
  }

  if (actor.role === 'staff') {
    const facts = Object.entries(details).filter(([, value]) => typeof value !== 'object');
    const about = {bookingId: booking.id, code: booking.code};
    logStaffAction(records, actor.id, type, {...Object.fromEntries(facts), ...about});
  }
}
