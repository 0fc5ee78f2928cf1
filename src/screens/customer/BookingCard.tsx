import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {Booking} from '../../../domain/model/booking';
import {formatPesos} from '../../../domain/money';
import {awaitsFinalPrice} from '../../../domain/pricing';
import {
  ArtTile,
  Caption,
  Card,
  Column,
  Icon,
  joined,
  PhaseBadge,
  Row,
  Text,
  Touchable,
} from '../../components';
import {useNow} from '../../hooks/useNow';
import {useWords} from '../../hooks/useWords';
import {UnreadBadge} from '../common/chat/ContactButtons';

/** A booking in a list. `children` are its buttons. */
export function BookingCard({booking, children}: {booking: Booking; children?: ReactNode}) {
  const {t, say, when} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const {service, scheduledAt, providerName} = booking;
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Booking', {bookingId: booking.id})}>
        <Row>
          <ArtTile art={service.art} size={56} />
          <Column grow gap={4}>
            <Column>
              <Text kind="strong">{say(service.name)}</Text>
              <Caption>{joined(when.dayAndTime(scheduledAt, now), providerName)}</Caption>
            </Column>
            <Row wrap gap={8}>
              <PhaseBadge booking={booking} />
              <Text kind="label">
                {awaitsFinalPrice(booking)
                  ? t('booking.estimate.name')
                  : formatPesos(booking.total)}
              </Text>
            </Row>
          </Column>
          <UnreadBadge booking={booking} />
          <Icon name="chevron-right" />
        </Row>
      </Touchable>
      {children}
    </Card>
  );
}
