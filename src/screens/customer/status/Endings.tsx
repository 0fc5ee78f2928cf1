import {useNavigation} from '@react-navigation/native';
import {answersFrom} from '../../../../domain/answers';
import type {Booking} from '../../../../domain/model/booking';
import {canRate} from '../../../../domain/ratings';
import {Button, IconDisc, Row} from '../../../components';
import {chooseAddress} from '../../../hooks/useAddresses';
import {useVisit} from '../../../hooks/useBookings';
import {saveDraft} from '../../../hooks/useDraft';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import {BookAgainButton} from '../rebook/BookAgainButton';
import {Hero, useProName} from './Headline';

export function Cancelled({booking: {cancellation, appliedDiscount}}: {booking: Booking}) {
  const {t} = useWords();
  const body = [
    cancellation && t(`status.cancelled.${cancellation.cause}`, cancellation),
    appliedDiscount && t('status.cancel.discount'),
  ];
  return (
    <Hero
      picture={<IconDisc name="calendar-remove-outline" tone="muted" size={76} />}
      title={t('status.headline.cancelled')}
      body={body.filter(Boolean).join(' ')}
    />
  );
}

/** What comes next, once a booking is over. */
export function EndActions({booking}: {booking: Booking}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const name = useProName(booking);
  const {categoryId, variantId, addOns} = booking.service;
  const visit = useVisit(booking).data;
  const rated = booking.ratedAt !== null;

  function bookAfresh() {
    saveDraft(categoryId, {
      variantId,
      addOnIds: addOns.map(({id}) => id),
      sameDay: booking.sameDay,
      answers: answersFrom(visit?.answers ?? []),
      notes: visit?.notes ?? '',
    });
    if (visit) chooseAddress(visit.address.id);
    navigation.navigate('Service', {categoryId});
  }

  if (!booking.completedAt) return <Button label={t('status.bookAfresh')} onPress={bookAfresh} />;
  return (
    <Row wrap gap={8}>
      {canRate(booking, now) && !!booking.providerName && (
        <Button
          grow
          look={rated ? 'neutral' : 'primary'}
          label={rated ? t('rewards.rate.edit') : t('status.rate', {name})}
          onPress={() => navigation.navigate('Rate', {bookingId: booking.id})}
        />
      )}
      <BookAgainButton grow look={rated ? 'primary' : 'tonal'} source={booking} />
    </Row>
  );
}
