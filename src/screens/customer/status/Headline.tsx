import type {ReactNode} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {phaseOf} from '../../../../domain/lifecycle/phase';
import type {Booking} from '../../../../domain/model/booking';
import {firstName} from '../../../../domain/names';
import {Card, Column, Icon, Row, Text} from '../../../components';
import {between, useMotion} from '../../../hooks/useMotion';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';

/** The first name of the booking's pro, assigned or asked for. */
export function useProName({providerName, askedFor}: Booking): string {
  const {t} = useWords();
  return firstName(providerName ?? askedFor?.name ?? '') || t('status.yourPro');
}

function Tick() {
  const scale = between(useMotion(1, {from: 0, duration: 400}), 0.2, 1);
  return (
    <Animated.View style={{transform: [{scale}]}}>
      <Icon name="check-circle" size={30} colour="success" />
    </Animated.View>
  );
}

export function Headline({booking}: {booking: Booking}) {
  const {t, say, when} = useWords();
  const now = useNow();
  const name = useProName(booking);
  const phase = phaseOf(booking);
  const promise =
    booking.open &&
    booking.returnBy &&
    t('booking.backBy', {time: when.dayAndTime(booking.returnBy, now)});
  return (
    <Column aria-live="polite">
      <Row gap={8}>
        {(phase === 'assigned' || phase === 'completed') && <Tick />}
        <Text kind="title" role="heading" aria-level={2}>
          {t(`status.headline.${phase}`, {name})}
        </Text>
      </Row>
      <Text colour="muted">{say(booking.service.name)}</Text>
      {!!promise && <Text kind="strong">{promise}</Text>}
    </Column>
  );
}

/** A centred picture and a few words, for a booking that is waiting or has stopped. */
export const Hero = ({picture, title, body}: {picture: ReactNode; title: string; body: string}) => (
  <Card gap={8} aria-live="polite" style={styles.hero}>
    {picture}
    <Text kind="heading" align="center" role="heading" aria-level={2}>
      {title}
    </Text>
    <Text colour="muted" align="center">
      {body}
    </Text>
  </Card>
);

const styles = StyleSheet.create({hero: {alignItems: 'center', paddingVertical: 22}});
