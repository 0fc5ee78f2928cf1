import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {DECLINE_REASONS, type Offer} from '../../../../domain/model/offer';
import {Button, Chip, ChipGroup, Link, Problem, Row, showToast, Text} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useAccept, useOffers} from '../../../hooks/useOffers';
import {useWords} from '../../../hooks/useWords';
import {TapGuard} from '../TapGuard';

/** Accept, or Decline and then a reason. */
export function OfferAnswer({offer: {id: offerId, bookingId}}: {offer: Offer}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const [declining, setDeclining] = useState(false);
  // When the offer above this one goes, this one's buttons slide under the finger.
  const place = useOffers().data?.findIndex(({id}) => id === offerId);
  const accept = useAccept(() => navigation.navigate('Booking', {bookingId}));
  const decline = useCall('bookings', 'decline', () => showToast({title: t('pro.offer.declined')}));

  return (
    <TapGuard key={`${place} ${declining}`}>
      <Problem text={(declining ? decline : accept).error} />
      {declining ? (
        <>
          <Row spread>
            <Text kind="strong">{t('pro.offer.why')}</Text>
            <Link label={t('pro.offer.keep')} onPress={() => setDeclining(false)} />
          </Row>
          <ChipGroup many columns={2} label={t('pro.offer.why')}>
            {DECLINE_REASONS.map(reason => (
              <Chip
                key={reason}
                grow
                label={t(`pro.offer.reason.${reason}`)}
                disabled={decline.busy}
                onPress={() => decline.run({bookingId, offerId, reason})}
              />
            ))}
          </ChipGroup>
        </>
      ) : (
        <Row gap={10}>
          <Button
            look="neutral"
            label={t('pro.offer.decline')}
            disabled={accept.busy}
            onPress={() => setDeclining(true)}
          />
          <Button
            grow
            look="success"
            label={t('pro.offer.accept')}
            busy={accept.busy}
            onPress={() => accept.run({bookingId, offerId})}
          />
        </Row>
      )}
    </TapGuard>
  );
}
