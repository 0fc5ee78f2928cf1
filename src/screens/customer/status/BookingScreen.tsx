import {useState, type ComponentType} from 'react';
import {phaseOf, type Phase} from '../../../../domain/lifecycle/phase';
import type {Booking} from '../../../../domain/model/booking';
import {
  Card,
  EmptyState,
  HelpAnswers,
  HelpSheet,
  IconButton,
  Loaded,
  Screen,
} from '../../../components';
import {useBooking} from '../../../hooks/useBookings';
import {usePaymentCheck} from '../../../hooks/useCheckout';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {ContactButtons, EarlierChat} from '../../common/chat/ContactButtons';
import {ProHeading} from '../pros/ProHeading';
import {Celebration} from '../rewards/Celebration';
import {Changes} from './Changes';
import {ChoicePanel} from './ChoicePanel';
import {DoorCard, PrepareCard, VisitCard} from './VisitCards';
import {Cancelled, EndActions} from './Endings';
import {Headline} from './Headline';
import {Matching} from './Matching';
import {PayPanel} from './PayPanel';
import {Progress} from './Progress';
import {QuotePanel} from './QuotePanel';
import {Receipt, Refunds} from './Receipt';

/** What leads the screen in each phase. In any other, it is the headline alone. */
const LEADS: Partial<Record<Phase, ComponentType<{booking: Booking}>>> = {
  unpaid: PayPanel,
  assignedUnpaid: PayPanel,
  quoteUnpaid: PayPanel,
  matching: Matching,
  choosing: ChoicePanel,
  unmatched: ChoicePanel,
  quoted: QuotePanel,
  cancelled: Cancelled,
};

function Status({booking}: {booking: Booking}) {
  const {t, when} = useWords();
  const now = useNow();
  const [helping, setHelping] = useState(false);
  const Lead = LEADS[phaseOf(booking)] ?? Headline;
  usePaymentCheck(booking);

  return (
    <Screen
      title={t('status.title', {code: booking.code})}
      subtitle={when.dayAndTime(booking.scheduledAt, now)}
      aside={
        <IconButton
          icon="help-circle-outline"
          label={t('common.help.open')}
          onPress={() => setHelping(true)}
        />
      }
      footer={!booking.open && <EndActions booking={booking} />}
    >
      <Lead booking={booking} />
      {Lead !== ChoicePanel && <Refunds booking={booking} />}
      <HelpAnswers bookingId={booking.id} />
      {booking.providerId !== null && (
        <Card>
          <ProHeading providerId={booking.providerId} name={booking.providerName} />
          <ContactButtons booking={booking} />
        </Card>
      )}
      <DoorCard booking={booking} />
      <Progress booking={booking} />
      {Lead === Matching && (
        <Card>
          <ContactButtons booking={booking} />
        </Card>
      )}
      {booking.formerProIds.map(proId => (
        <EarlierChat key={proId} bookingId={booking.id} proId={proId} />
      ))}
      <Changes booking={booking} />
      <PrepareCard booking={booking} />
      <VisitCard booking={booking} />
      <Receipt booking={booking} />
      <HelpSheet bookingId={booking.id} open={helping} onClose={() => setHelping(false)} />
      {booking.status === 'completed' && <Celebration />}
    </Screen>
  );
}

export function BookingScreen({route, navigation}: RouteProps<'Booking'>) {
  const {t} = useWords();
  const booking = useBooking(route.params.bookingId);
  if (booking.data) return <Status key={booking.data.id} booking={booking.data} />;
  const list = {
    label: t('status.seeBookings'),
    onPress: () => navigation.popTo('CustomerTabs', {screen: 'Bookings'}),
  };
  return (
    <Screen title={t('status.title', {code: ''})}>
      <Loaded from={booking}>
        {() => (
          <EmptyState
            drawing="search"
            title={t('status.missing')}
            body={t('status.missingBody')}
            action={list}
          />
        )}
      </Loaded>
    </Screen>
  );
}
