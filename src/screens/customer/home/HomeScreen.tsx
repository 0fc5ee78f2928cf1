import {useNavigation} from '@react-navigation/native';
import {firstName} from '../../../../domain/names';
import {nextDiscount} from '../../../../domain/pricing';
import {dayPartOf} from '../../../../domain/slots';
import {Card, ListRow, ProAvatar, Screen, Section} from '../../../components';
import {useOpenBookings, usePastBookings} from '../../../hooks/useBookings';
import {useDiscounts} from '../../../hooks/useCustomer';
import {useNow} from '../../../hooks/useNow';
import {useUser} from '../../../hooks/useUser';
import {useWords} from '../../../hooks/useWords';
import {Bell} from '../../common/alerts/Bell';
import {BookingCard} from '../BookingCard';
import {Celebration} from '../rewards/Celebration';
import {LoyaltyCard} from '../rewards/LoyaltyCard';
import {AddressSwitch} from './AddressSwitch';
import {Categories} from './Categories';
import {UsualCard} from './UsualCard';

export function HomeScreen() {
  const {t, say} = useWords();
  const navigation = useNavigation();
  const greeting = t(`booking.greeting.${dayPartOf(useNow())}`, {name: firstName(useUser().name)});
  const upcoming = useOpenBookings().data?.[0];
  const unrated = usePastBookings().data?.find(
    each => each.completedAt && !each.ratedAt && each.providerName,
  );
  const discount = nextDiscount(useDiscounts().data ?? []);

  return (
    <Screen root title={greeting} eyebrow={<AddressSwitch />} aside={<Bell />}>
      {upcoming && <BookingCard booking={upcoming} />}
      <UsualCard />
      {discount && (
        <Card list tone="success">
          <ListRow
            icon="ticket-percent-outline"
            tone="success"
            title={t('rewards.banner', discount)}
            detail={t('rewards.automatic')}
          />
        </Card>
      )}
      <Section large title={t('booking.need')}>
        <Categories />
      </Section>
      <LoyaltyCard onPress={() => navigation.navigate('Rewards')} />
      {unrated && (
        <Card list>
          <ListRow
            leading={
              <ProAvatar id={unrated.providerId} name={unrated.providerName ?? ''} size={44} />
            }
            title={t('rewards.rate.title', {name: firstName(unrated.providerName ?? '')})}
            detail={say(unrated.service.name)}
            onPress={() => navigation.navigate('Rate', {bookingId: unrated.id})}
          />
        </Card>
      )}
      <Celebration />
    </Screen>
  );
}
