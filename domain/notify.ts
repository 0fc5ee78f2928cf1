import type {Booking} from './model/booking';
import type {NotificationKind} from './model/notification';
import {paths} from './paths';
import type {Records} from './records';

/** A closed app hears nothing, so news that can't wait also goes by SMS or mail. */
const URGENT: NotificationKind[] = [
  'offer',
  'jobAssigned',
  'jobMoved',
  'jobTakenAway',
  'paymentDue',
  'quoteReady',
  'choiceNeeded',
  'unmatched',
  'cancelled',
];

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
  if (URGENT.includes(kind)) records.owe({kind: 'alert', userId, notification});
}
