import type {Booking} from './model/booking';
import type {NotificationKind} from './model/notification';
import {paths} from './paths';
import {CHOICE_LIFE, OFFER_LIFE, QUOTE_PATIENCE} from './policy';
import type {Records} from './records';
import {DAY, HOUR} from './time';

/**
 * A closed app hears nothing, so news that can't wait also goes by SMS or mail. Each kind is worth
 * sending for this long.
 */
export const ALERT_LIFE: Partial<Record<NotificationKind, number>> = {
  offer: OFFER_LIFE,
  choiceNeeded: CHOICE_LIFE,
  quoteReady: QUOTE_PATIENCE,
  paymentDue: HOUR,
  jobAssigned: HOUR,
  jobMoved: HOUR,
  jobTakenAway: HOUR,
  unmatched: HOUR,
  cancelled: DAY,
};

export function notify(
  records: Records,
  userId: string | null,
  kind: NotificationKind,
  booking: Booking | null,
  amount: number | null = null,
): void {
  if (!userId) return;
  const id = records.newId();
  const notification = records.put(paths.notification(userId, id), {
    id,
    kind,
    booking: booking && {
      id: booking.id,
      code: booking.code,
      name: booking.service.name,
      scheduledAt: booking.scheduledAt,
    },
    amount,
    createdAt: records.now,
  });
  if (kind in ALERT_LIFE) records.owe({kind: 'alert', userId, notification});
}
