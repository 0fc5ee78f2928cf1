import {useIsFocused} from '@react-navigation/native';
import type {Booking} from '../../../../domain/model/booking';
import {EmptyState, IconButton, Loaded, Screen} from '../../../components';
import {useBooking} from '../../../hooks/useBookings';
import {useOtherSide} from '../../../hooks/useOtherSide';
import {useNow} from '../../../hooks/useNow';
import {useProCard} from '../../../hooks/useProCard';
import {useMarkRead, useUnreadMessages} from '../../../hooks/useUnread';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {Composer} from './Composer';
import {ClosedNotice, useDial} from './ContactButtons';
import {Thread} from './Thread';

function Chat({booking, providerId}: {booking: Booking; providerId: string}) {
  const {t, say, when} = useWords();
  const now = useNow();
  const {name} = useOtherSide(booking);
  const dial = useDial(booking);
  const {chatOpen} = booking;
  useMarkRead(useUnreadMessages(booking), useIsFocused());

  return (
    <Screen
      fixed
      title={name}
      subtitle={`${say(booking.service.categoryName)} · ${when.dayAndTime(booking.scheduledAt, now)}`}
      aside={
        chatOpen && <IconButton icon="phone-outline" label={t('chat.call.start')} onPress={dial} />
      }
      offlineText={chatOpen ? t('chat.offline') : undefined}
      footer={
        chatOpen ? (
          <Composer bookingId={booking.id} providerId={providerId} />
        ) : (
          <ClosedNotice booking={booking} />
        )
      }
    >
      <Thread booking={booking} providerId={providerId} />
    </Screen>
  );
}

export default function ChatScreen({route, navigation}: RouteProps<'Chat'>) {
  const {t} = useWords();
  const loading = useBooking(route.params.bookingId);
  const formerId = loading.data?.formerProIds.find(id => id === route.params.proId) ?? null;
  const providerName = useProCard(formerId).data?.name ?? '';
  const booking =
    loading.data && formerId
      ? {...loading.data, providerId: formerId, providerName, chatOpen: false}
      : loading.data;
  if (booking?.providerId) {
    return (
      <Chat
        key={`${booking.id} ${booking.providerId}`}
        booking={booking}
        providerId={booking.providerId}
      />
    );
  }
  return (
    <Screen title={t('chat.open')}>
      <Loaded from={loading}>
        {() => (
          <EmptyState
            drawing="chat"
            title={t('chat.nobody')}
            body={t(booking?.open ? 'chat.closed.noPro' : 'chat.gone')}
            action={{label: t('chat.goBack'), onPress: navigation.goBack}}
          />
        )}
      </Loaded>
    </Screen>
  );
}
