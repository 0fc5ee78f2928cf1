import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {Booking} from '../../../../domain/model/booking';
import {firstName} from '../../../../domain/names';
import {POOR_STARS} from '../../../../domain/policy';
import {Button, EmptyState, HelpSheet, Loaded, Screen} from '../../../components';
import {useBooking} from '../../../hooks/useBookings';
import {useCustomer, useFavourite} from '../../../hooks/useCustomer';
import {together} from '../../../hooks/useLive';
import {useRating} from '../../../hooks/useRating';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {BookAgainButton} from '../rebook/BookAgainButton';
import {BlockSheet} from './BlockSheet';
import {RateForm} from './RateForm';

interface Props {
  booking: Booking;
  providerId: string;
  name: string;
}

function Thanks({booking, providerId, name, poor}: Props & {poor: boolean}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'help' | 'block' | null>(null);
  const blocked = useCustomer().data?.blockedProviderIds.includes(providerId);
  const footer = (
    <>
      {poor ? (
        <Button label={t('common.help.open')} onPress={() => setSheet('help')} />
      ) : (
        <BookAgainButton source={booking} label={t('rebook.title', {name})} />
      )}
      {poor && !blocked && (
        <Button
          look="plainDanger"
          label={t('rewards.blocked.open')}
          onPress={() => setSheet('block')}
        />
      )}
      <Button look="neutral" label={t('common.done')} onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen title="" footer={footer}>
      <EmptyState
        drawing={poor ? 'cloud' : 'heart'}
        title={t(poor ? 'rewards.rate.sorry' : 'rewards.rate.thanks')}
        body={t(poor ? 'rewards.rate.sorryBody' : 'rewards.rate.thanksBody')}
      />
      <HelpSheet bookingId={booking.id} open={sheet === 'help'} onClose={() => setSheet(null)} />
      {sheet === 'block' && (
        <BlockSheet providerId={providerId} name={name} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}

function Rate(props: Props) {
  const {earlier, send} = useRating(props.booking);
  const both = together(earlier, useFavourite(props.providerId));
  // The form starts from these once, and stays put while its own rating arrives back.
  const [start, setStart] = useState(both.data);
  const [given, setGiven] = useState<number | null>(null);
  if (!start && both.data) setStart(both.data);

  if (given) return <Thanks {...props} poor={given <= POOR_STARS} />;
  if (!start)
    return (
      <Screen title="">
        <Loaded from={both}>{() => null}</Loaded>
      </Screen>
    );
  return (
    <RateForm
      {...props}
      earlier={start[0]}
      wasFavourite={start[1]}
      progress={send}
      onSend={async (verdict, favourite) =>
        (await send.run(verdict, favourite)) && setGiven(verdict.stars)
      }
    />
  );
}

export function RateScreen({route, navigation}: RouteProps<'Rate'>) {
  const {t} = useWords();
  const loading = useBooking(route.params.bookingId);
  const booking = loading.data;
  if (booking?.completedAt && booking.providerId) {
    return (
      <Rate
        booking={booking}
        providerId={booking.providerId}
        name={firstName(booking.providerName ?? '') || t('status.yourPro')}
      />
    );
  }
  return (
    <Screen title={t('rewards.rate.open')}>
      <Loaded from={loading}>
        {() => (
          <EmptyState
            drawing="calendar"
            title={t('rewards.rate.nothing')}
            body={t('refusals.notCompleted')}
            action={{label: t('common.done'), onPress: navigation.goBack}}
          />
        )}
      </Loaded>
    </Screen>
  );
}
