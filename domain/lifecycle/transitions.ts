/** A booking's whole life. The server enforces this table, and screens ask it what to show. */
import type {RefusalCode} from '../api';
import type {Booking} from '../model/booking';
import type {Role} from '../model/user';
import {FREE_CHANGE_NOTICE, SET_OFF_LEAD, START_LEAD} from '../policy';
import {awaitsFinalPrice} from '../pricing';
import type {EventType} from './events';
import {phaseOf, type Phase} from './phase';

interface Transition {
  /** `pro` is the assigned pro. `server` is a timer, matching or the gateway. */
  by: (Role | 'offeredPro' | 'server')[];
  from: Phase[];
  /** Where it can lead, besides staying put. */
  to: Phase[];
  unless?: (booking: Booking, now: number) => RefusalCode | false;
}

export const freeChangeEnds = ({scheduledAt}: Pick<Booking, 'scheduledAt'>): number =>
  scheduledAt - FREE_CHANGE_NOTICE;

const isLate = (booking: Booking, now: number) =>
  booking.providerId !== null && now > freeChangeEnds(booking);
const tooLate = (booking: Booking, now: number) => isLate(booking, now) && 'tooLateToChange';
const notLate = (booking: Booking, now: number) => !isLate(booking, now) && 'stillFreeToCancel';
const earlierThan = (lead: number, code: RefusalCode) => (booking: Booking, now: number) =>
  now < booking.scheduledAt - lead && code;
/** A pro whom staff no longer allow on a job doesn't go to the customer's home, or begin there. */
const ineligibleOrEarly = (lead: number, code: RefusalCode) => (booking: Booking, now: number) =>
  booking.troubles.includes('proIneligible')
    ? 'proIneligible'
    : earlierThan(lead, code)(booking, now);

/** A quote's deadline only calls staff. Any other ends the chance to pay. */
export const paymentClosed = ({due, finalPrice}: Booking, at: number) =>
  finalPrice === null && due !== null && at > due.deadline && 'paymentClosed';

const SEEKING: Phase[] = ['matching', 'choosing', 'unmatched'];
const BOOKED: Phase[] = ['assignedUnpaid', 'assigned'];
const TAKEN: Phase[] = [...BOOKED, 'enRoute', 'arrived'];
const PRICING: Phase[] = ['inspecting', 'quoted', 'quoteUnpaid'];
const WORKING: Phase[] = ['working', 'collected', 'delivering'];
const WITH_PRO = [...TAKEN, ...PRICING, ...WORKING];
const OPEN: Phase[] = ['unpaid', ...SEEKING, ...WITH_PRO];
const ANY: Phase[] = [...OPEN, 'completed', 'cancelled'];

// prettier-ignore
export const TRANSITIONS: Record<EventType, Transition> = {
  // Paying
  pay:             {by: ['customer'], from: ['unpaid', 'assignedUnpaid', 'quoteUnpaid'], to: [], unless: paymentClosed},
  gatewayAnswered: {by: ['server'], from: ANY, to: ['matching', 'assigned', 'working', 'collected']},
  paymentLapsed:   {by: ['server'], from: ['unpaid', 'assignedUnpaid'], to: ['cancelled']},

  // Finding a pro
  match:           {by: ['server'], from: ['matching'], to: ['choosing']},
  accept:          {by: ['offeredPro'], from: ['matching'], to: ['assigned']},
  decline:         {by: ['offeredPro'], from: ['matching'], to: ['choosing', 'unmatched']},
  offerExpired:    {by: ['server'], from: ['matching'], to: ['choosing', 'unmatched']},
  searchEnded:     {by: ['server'], from: ['matching', 'choosing'], to: ['unmatched']},
  choose:          {by: ['customer'], from: ['choosing', 'unmatched'], to: ['unpaid', 'matching']},
  assign:          {by: ['staff'], from: [...SEEKING, ...TAKEN], to: BOOKED},
  startPassed:     {by: ['server'], from: ['unmatched'], to: ['cancelled']},

  // Changes of plan
  reschedule:      {by: ['customer'], from: TAKEN, to: ['assigned'], unless: tooLate},
  cancel:          {by: ['customer'], from: ['unpaid', ...SEEKING, ...TAKEN], to: ['cancelled'], unless: tooLate},
  askToCancel:     {by: ['customer'], from: WITH_PRO, to: [], unless: notLate},
  withdraw:        {by: ['pro'], from: TAKEN, to: SEEKING},
  askForHelp:      {by: ['customer', 'pro'], from: ANY, to: []},

  // The visit
  setOff:          {by: ['pro'], from: ['assigned'], to: ['enRoute'], unless: ineligibleOrEarly(SET_OFF_LEAD, 'tooEarlyToSetOff')},
  arrive:          {by: ['pro'], from: ['enRoute'], to: ['arrived']},
  start:           {by: ['pro'], from: ['arrived'], to: ['inspecting', 'working', 'collected'], unless: ineligibleOrEarly(START_LEAD, 'tooEarlyToStart')},
  quote:           {by: ['pro'], from: ['inspecting', 'quoted'], to: ['quoted']},
  approveQuote:    {by: ['customer'], from: ['quoted'], to: ['quoteUnpaid', 'working', 'collected']},
  rejectQuote:     {by: ['customer'], from: ['quoted'], to: ['cancelled']},
  deliver:         {by: ['pro'], from: ['collected'], to: ['delivering']},
  complete:        {by: ['pro'], from: ['working', 'delivering'], to: ['completed']},

  // Staff settle what is stuck
  cancelBooking:   {by: ['staff'], from: OPEN, to: ['cancelled']},
  completeBooking: {by: ['staff'], from: ['assigned', 'enRoute', 'arrived', ...WORKING], to: ['completed'], unless: cannotComplete},
  refund:          {by: ['staff'], from: ['completed'], to: []},
  retryMoney:      {by: ['staff'], from: ANY, to: []},
  settleByHand:    {by: ['staff'], from: ANY, to: []},
  proChanged:      {by: ['server'], from: ANY, to: ['choosing', 'unmatched']},

  // Deadlines that change no phase
  remind:          {by: ['server'], from: ['assigned'], to: []},
  holdEnding:      {by: ['server'], from: OPEN, to: []},
  timePassed:      {by: ['server'], from: ANY, to: []},
};

function cannotComplete(booking: Booking, now: number): RefusalCode | false {
  if (awaitsFinalPrice(booking)) return 'noFinalPrice';
  return earlierThan(START_LEAD, 'tooEarlyToStart')(booking, now);
}

/** Whether an event belongs to the booking's phase, even if the time is wrong for it. */
export const fitsPhase = (booking: Booking, event: EventType): boolean =>
  TRANSITIONS[event].from.includes(phaseOf(booking));

/** Why an event can't happen to this booking now, or null if it can. */
export function whyNot(booking: Booking, event: EventType, now: number): RefusalCode | null {
  const {by, unless} = TRANSITIONS[event];
  if (fitsPhase(booking, event)) return unless?.(booking, now) || null;
  if (booking.status === 'cancelled') return 'bookingCancelled';
  if (by.includes('offeredPro')) return booking.providerId ? 'offerTaken' : 'offerExpired';
  return 'movedOn';
}

export const can = (booking: Booking, event: EventType, now: number): boolean =>
  whyNot(booking, event, now) === null;
