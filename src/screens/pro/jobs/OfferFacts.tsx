import {View} from 'react-native';
import {localityText} from '../../../../domain/model/address';
import type {Offer} from '../../../../domain/model/offer';
import {SECOND} from '../../../../domain/time';
import {ArtTile, Badge, Caption, Column, IconLine, Row, Text} from '../../../components';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import {RADIUS, themed} from '../../../theme';
import {JobBadges} from '../JobBadges';
import {Payout} from '../Payout';

/** The only part of an offer that renders each second. */
function Countdown({offer: {createdAt, expiresAt}}: {offer: Offer}) {
  const styles = useStyles();
  const {t, when} = useWords();
  const life = expiresAt - createdAt;
  const left = Math.min(life, Math.max(0, expiresAt - useNow(SECOND)));
  return (
    <Row role="timer" gap={10}>
      <View style={styles.track}>
        <View style={[styles.left, {width: `${(left / life) * 100}%`}]} />
      </View>
      <Column align="flex-end" style={styles.clock}>
        <Badge
          tone="warning"
          icon="timer-outline"
          label={t('pro.offer.left', {time: when.stopwatch(left)})}
        />
      </Column>
    </Row>
  );
}

/** All that a pro needs to decide, for the inside of a card or a sheet. */
export function OfferFacts({offer}: {offer: Offer}) {
  const {t, say, when} = useWords();
  const now = useNow();
  const {service, distanceKm: km, returnBy, notes} = offer;
  const extent = [...service.addOns.map(({name}) => say(name)), when.length(service.minutes)];
  const place = [localityText(offer.locality), km !== null && t('pro.offer.fromHome', {km})];
  const time = when.dayAndTime(offer.scheduledAt, now);
  return (
    <>
      <Row wrap gap={6}>
        <JobBadges job={offer} />
      </Row>
      <Row>
        <ArtTile art={service.art} size={52} />
        <Column grow>
          <Text kind="strong">{say(service.name)}</Text>
          <Caption>{extent.join(' · ')}</Caption>
        </Column>
      </Row>
      <Column gap={8}>
        <IconLine icon="calendar-outline" text={returnBy ? t('booking.pickUpAt', {time}) : time} />
        {returnBy !== null && (
          <IconLine
            icon="moped-outline"
            text={t('booking.backBy', {time: when.dayAndTime(returnBy)})}
          />
        )}
        <IconLine icon="map-marker-outline" text={place.filter(Boolean).join(' · ')} />
        {notes.length > 0 && (
          <IconLine icon="information-outline" text={notes.map(say).join(' · ')} />
        )}
        {service.pricingType === 'estimate' && (
          <IconLine icon="magnify" text={t('pro.offer.estimate')} />
        )}
      </Column>
      <Payout {...offer} />
      <Countdown offer={offer} />
    </>
  );
}

const useStyles = themed(({colours}) => ({
  track: {flex: 1, borderRadius: RADIUS.round, backgroundColor: colours.sunk},
  left: {height: 5, borderRadius: RADIUS.round, backgroundColor: colours.warning},
  // Digits differ in width, and would otherwise shake the bar.
  clock: {minWidth: 92},
}));
