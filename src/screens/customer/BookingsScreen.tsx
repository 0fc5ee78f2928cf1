import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Button, Chip, ChipGroup, EmptyState, List, Row, Screen} from '../../components';
import {useOpenBookings, usePastBookings} from '../../hooks/useBookings';
import {useWords} from '../../hooks/useWords';
import {BookingCard} from './BookingCard';
import {BookAgainButton} from './rebook/BookAgainButton';

export function BookingsScreen() {
  const {t} = useWords();
  const navigation = useNavigation();
  const [past, setPast] = useState(false);
  const lists = {open: useOpenBookings(), past: usePastBookings()};

  const header = (
    <ChipGroup label={t('booking.tabs.bookings')} columns={2}>
      <Chip
        grow
        label={t('booking.list.upcoming')}
        selected={!past}
        onPress={() => setPast(false)}
      />
      <Chip grow label={t('booking.list.past')} selected={past} onPress={() => setPast(true)} />
    </ChipGroup>
  );
  const empty = (
    <EmptyState
      drawing="calendar"
      title={t(past ? 'booking.list.noPast' : 'booking.list.noUpcoming')}
      body={t(past ? 'booking.list.noPastBody' : 'booking.list.noUpcomingBody')}
      action={{
        label: t('booking.book'),
        onPress: () => navigation.navigate('CustomerTabs', {screen: 'Home'}),
      }}
    />
  );

  return (
    <Screen root fixed title={t('booking.tabs.bookings')}>
      <List from={past ? lists.past : lists.open} header={header} empty={empty}>
        {booking => (
          <BookingCard booking={booking}>
            {booking.status === 'completed' && (
              <Row gap={8}>
                {!booking.ratedAt && !!booking.providerName && (
                  <Button
                    small
                    grow
                    look="neutral"
                    icon="star-outline"
                    label={t('rewards.rate.open')}
                    onPress={() => navigation.navigate('Rate', {bookingId: booking.id})}
                  />
                )}
                <BookAgainButton small grow look="tonal" source={booking} />
              </Row>
            )}
          </BookingCard>
        )}
      </List>
    </Screen>
  );
}
