import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {Booking} from '../../../../domain/model/booking';
import {Badge, Button, Column, Count, Notice, Row, showToast} from '../../../components';
import {useOtherSide} from '../../../hooks/useOtherSide';
import {useProCard} from '../../../hooks/useProCard';
import {useUnreadMessages} from '../../../hooks/useUnread';
import {useWords} from '../../../hooks/useWords';
import {useOnline} from '../../../store/connection';
import {usePreloadChat} from './lazyChat';

interface Props {
  booking: Booking;
}

/** Rings the other side, or says that it can't. */
export function useDial(booking: Booking): () => void {
  const {t} = useWords();
  const {ring} = useOtherSide(booking);
  const explain = () =>
    showToast({title: t('chat.call.offline'), icon: 'cloud-off-outline', tone: 'warning'});
  return useOnline() ? ring : explain;
}

function whyClosed({status, providerId, formerProIds, proShutOut}: Booking) {
  if (status === 'cancelled' || status === 'completed') return status;
  if (providerId && formerProIds.includes(providerId)) return 'replaced';
  return proShutOut ? 'onHold' : 'noPro';
}

export function ClosedNotice({booking}: Props) {
  const text = useWords().t(`chat.closed.${whyClosed(booking)}`);
  return <Notice bare icon="lock-outline" text={!booking.chatOpen && text} />;
}

/** Chat and Call, for the card that shows the other side. */
export function ContactButtons({booking}: Props) {
  const {t} = useWords();
  const navigation = useNavigation();
  const unread = useUnreadMessages(booking).items?.length;
  const dial = useDial(booking);
  const early = booking.providerId === null;
  const name = t(booking.chatOpen || early ? 'chat.open' : 'chat.read');
  usePreloadChat();

  return (
    <Column gap={10}>
      <Row gap={8} align="stretch">
        <Column grow>
          <Button
            small
            look="tonal"
            icon="message-text-outline"
            label={name}
            disabled={early}
            aria-label={unread ? t('chat.withUnread', {name, unread}) : name}
            onPress={() => navigation.navigate('Chat', {bookingId: booking.id})}
          />
          <Count value={unread} style={styles.count} />
        </Column>
        {(booking.chatOpen || early) && (
          <Column grow>
            <Button
              small
              look="tonal"
              icon="phone-outline"
              label={t('chat.call.start')}
              disabled={early}
              onPress={dial}
            />
          </Column>
        )}
      </Row>
      <ClosedNotice booking={booking} />
    </Column>
  );
}

/** Opens the customer's thread with a pro who had the job before. */
export function EarlierChat({bookingId, proId}: {bookingId: string; proId: string}) {
  const {t} = useWords();
  const navigation = useNavigation();
  // A pro who has left took their thread with them.
  const card = useProCard(proId).data;
  return (
    card && (
      <Button
        small
        look="plain"
        icon="message-text-clock-outline"
        label={t('chat.earlier', {name: card.name})}
        onPress={() => navigation.navigate('Chat', {bookingId, proId})}
      />
    )
  );
}

function UnreadCount({booking}: Props) {
  const {t} = useWords();
  const unread = useUnreadMessages(booking).items?.length;
  return (
    !!unread && (
      <Badge tone="danger" icon="message-text-outline" label={t('chat.unread', {unread})} />
    )
  );
}

/** For a booking in a list. Open chats are watched already, so it costs no reads. */
export const UnreadBadge = ({booking}: Props) =>
  booking.chatOpen && <UnreadCount booking={booking} />;

const styles = StyleSheet.create({
  count: {position: 'absolute', top: -6, right: -2, pointerEvents: 'none'},
});
