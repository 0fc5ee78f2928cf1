import type {Booking} from '../../../../domain/model/booking';
import type {NotificationKind} from '../../../../domain/model/notification';
import {notificationText} from '../../../../domain/notificationText';
import {JOB_NEWS_KINDS} from '../../../../domain/pro/jobNews';
import {useArrivals} from '../../../hooks/useArrivals';
import {useOpenBookings, usePastBookings} from '../../../hooks/useBookings';
import {useOtherSide} from '../../../hooks/useOtherSide';
import {useOutbox} from '../../../hooks/useOutbox';
import {useUnreadMessages, useUnreadNotifications} from '../../../hooks/useUnread';
import {useUser} from '../../../hooks/useUser';
import {useWords} from '../../../hooks/useWords';
import {destinationOf, LOOKS, type Destination} from './kinds';
import {showPush, useAnnounce, usePushService} from './useAnnounce';

/** These come to a pro as sheets, over any screen, and need no toast as well. */
const PRO_SHEETS: NotificationKind[] = ['offer', ...JOB_NEWS_KINDS];

const PREVIEW_LENGTH = 90;

function preview(text: string): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  return letters.slice(0, PREVIEW_LENGTH).join('') + (letters.length > PREVIEW_LENGTH ? '…' : '');
}

const chatOf = (bookingId: string): Destination => ({name: 'Chat', params: {bookingId}});

/** Watching a chat also keeps its recent messages on the device. */
function MessageAlerts({booking}: {booking: Booking}) {
  const {t} = useWords();
  const announce = useAnnounce();
  const {name} = useOtherSide(booking);
  useArrivals(useUnreadMessages(booking).items, ({kind, text}) => {
    // A missed call has its own notification.
    if (kind === 'missedCall') return;
    announce({
      title: t('chat.messageFrom', {name}),
      body: kind === 'photo' ? t('common.photo.name') : preview(text),
      icon: 'message-text-outline',
      tone: 'primary',
      destination: chatOf(booking.id),
    });
  });
  return null;
}

/** Announces new notifications, new messages, and messages that could not be sent. */
export function Alerts() {
  const {t, language} = useWords();
  const {role} = useUser();
  const announce = useAnnounce();
  usePushService();

  useArrivals(useUnreadNotifications().items, notification => {
    const {title, body, about} = notificationText(notification, {language, role});
    const message = {title, body: about ?? body};
    if (role === 'pro' && PRO_SHEETS.includes(notification.kind)) return showPush(message);
    announce({...message, ...LOOKS[notification.kind], destination: destinationOf(notification)});
  });

  const failed = useOutbox(({queue}) => queue)?.filter(({failedAt}) => failedAt !== null);
  useArrivals(failed, ({bookingId, text}) =>
    announce({
      title: t('chat.notSent'),
      body: preview(text) || t('common.photo.name'),
      icon: 'message-alert-outline',
      tone: 'danger',
      destination: chatOf(bookingId),
    }),
  );

  return [...(useOpenBookings().data ?? []), ...(usePastBookings().data ?? [])]
    .filter(({chatOpen}) => chatOpen)
    .map(booking => <MessageAlerts key={`${booking.id} ${booking.open}`} booking={booking} />);
}
