/** A booking's timers are worked out from its state, so none can be forgotten or left behind. */
import type {Booking} from '../model/booking';
import {notify} from '../notify';
import {CHAT_AFTER_COMPLETION, EVE_REMINDER_HOUR, SOON_REMINDER_LEAD} from '../policy';
import {DAY, HOUR, startOf} from '../time';
import type {Change} from './events';
import {fitsPhase, freeChangeEnds} from './transitions';
import {comingTrouble} from './troubles';

/** Spread over the hour before, so that a day's reminders never hold up other timers. */
const eveReminderAt = ({day, createdAt}: Booking) =>
  startOf(day) - DAY + EVE_REMINDER_HOUR * HOUR - (createdAt % HOUR);
const soonReminderAt = ({scheduledAt}: Booking) => scheduledAt - SOON_REMINDER_LEAD;
const chatClosesAt = ({completedAt}: Booking) => completedAt && completedAt + CHAT_AFTER_COMPLETION;

/** When several are overdue at once, the first listed goes first. */
const TIMERS = {
  paymentLapsed: ({due}) => due?.deadline,
  offerExpired: ({round}) => round?.offer?.expiresAt,
  searchEnded: ({round, choice}) => round?.endsAt ?? choice?.deadline,
  match: ({round}) => (round?.offer ? null : round?.nextTryAt),
  startPassed: ({scheduledAt}) => scheduledAt,
  holdEnding: ({captureBy}) => captureBy,
  remind: booking =>
    [eveReminderAt(booking), soonReminderAt(booking)].find(at => at > booking.remindedAt),
  timePassed: booking => {
    const trouble = comingTrouble(booking);
    if (trouble) return booking.troubles.includes(trouble.kind) ? null : trouble.at;
    return booking.chatOpen ? chatClosesAt(booking) : null;
  },
} satisfies Record<string, (booking: Booking) => number | null | undefined>;

export type Timer = keyof typeof TIMERS;

export const isTimer = (type: string): type is Timer => type in TIMERS;

function deadlinesOf(booking: Booking): {timer: Timer; at: number}[] {
  return Object.keys(TIMERS)
    .filter(isTimer)
    .flatMap(timer => {
      const at = fitsPhase(booking, timer) && TIMERS[timer](booking);
      return at ? [{timer, at}] : [];
    });
}

export function nextDeadline(booking: Booking): number | null {
  const times = deadlinesOf(booking).map(({at}) => at);
  return times.length > 0 ? Math.min(...times) : null;
}

export const dueTimer = (booking: Booking, now: number): Timer | undefined =>
  deadlinesOf(booking).find(({at}) => at <= now)?.timer;

export const isChatOpen = (booking: Booking, now: number): boolean =>
  booking.providerId !== null &&
  !booking.proShutOut &&
  (booking.open || now < (chatClosesAt(booking) ?? 0));

/** A reminder that is too late to be true, after a pause in the sweeps, is dropped. */
export function remind({booking, records, now}: Change): void {
  booking.remindedAt = now;
  if (now < startOf(booking.day)) {
    notify(records, booking.customerId, 'reminderEve', booking);
  } else if (now >= soonReminderAt(booking) && now < freeChangeEnds(booking)) {
    notify(records, booking.customerId, 'reminderSoon', booking);
    notify(records, booking.providerId, 'reminderSoon', booking);
  }
}
