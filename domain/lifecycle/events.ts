import type {Booking, TimelineEntry} from '../model/booking';
import type {DeclineReason} from '../model/offer';
import type {GatewayReport, PaymentMethod} from '../model/payment';
import type {Role} from '../model/user';
import type {Records} from '../records';

export interface Actor {
  role: Role | 'server';
  id: string;
}

export const SERVER: Actor = {role: 'server', id: 'server'};

export interface Attempt {
  requestId: string;
  method: PaymentMethod;
}

interface Request {
  requestId: string;
  message: string;
}

interface Settlement {
  reason: string;
  payout: number;
}

type Nothing = object;

/** What each event carries. */
export interface Events {
  pay: Attempt & {dueId: string};
  /** `refusedKey` names a capture or refund that the gateway turned down. */
  gatewayAnswered: {paymentId: string; report: GatewayReport | null; refusedKey?: string};
  paymentLapsed: Nothing;
  /** The best candidate that the search found, if any. */
  match: {providerId: string | null};
  accept: {offerId: string};
  decline: {offerId: string; reason: DeclineReason};
  offerExpired: Nothing;
  searchEnded: Nothing;
  choose: Attempt & {pro: 'same' | 'any'; scheduledAt: number; total: number};
  assign: {providerId: string};
  startPassed: Nothing;
  reschedule: {scheduledAt: number};
  cancel: Nothing;
  askToCancel: Request;
  withdraw: {reason: string};
  askForHelp: Request;
  setOff: Nothing;
  arrive: Nothing;
  start: Nothing;
  quote: {amount: number; reason: string};
  approveQuote: Attempt & {amount: number};
  rejectQuote: Nothing;
  deliver: Nothing;
  complete: Nothing;
  cancelBooking: Settlement;
  completeBooking: Settlement;
  refund: Settlement & {requestId: string; paymentId: string; amount: number};
  retryMoney: Nothing;
  settleByHand: {paymentId: string; amount: number; reason: string};
  proChanged: Nothing;
  remind: Nothing;
  holdEnding: Nothing;
  timePassed: Nothing;
}

export type EventType = keyof Events;
export type BookingEvent<T extends EventType = EventType> = {[K in T]: {type: K} & Events[K]}[T];

/** One event being applied: the booking and the documents around it, all changed in place. */
export interface Change {
  booking: Booking;
  records: Records;
  actor: Actor;
  now: number;
}

export function addToTimeline(
  {booking, now}: Change,
  type: TimelineEntry['type'],
  amount?: number,
) {
  booking.timeline.push({type, at: now, ...(amount !== undefined && {amount})});
}
