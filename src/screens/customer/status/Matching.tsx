import {Animated, View} from 'react-native';
import type {Booking} from '../../../../domain/model/booking';
import {Drawing, ProAvatar} from '../../../components';
import {between, useMotion} from '../../../hooks/useMotion';
import {useWords} from '../../../hooks/useWords';
import {RADIUS, themed, TILES} from '../../../theme';
import {Hero, useProName} from './Headline';

const SIZE = 84;

export function Matching({booking}: {booking: Booking}) {
  const styles = useStyles();
  const {t, when} = useWords();
  const name = useProName(booking);
  const pulse = useMotion(1, {from: 0, duration: 1800, loop: true});
  const {askedFor, round, service} = booking;
  const time = round && when.time((askedFor && round.offer?.expiresAt) || round.endsAt);
  const searching =
    booking.withdrawals.length > 0 ? 'status.matching.again' : 'status.matching.body';

  const picture = (
    <View style={styles.stage}>
      <Animated.View
        style={[
          styles.disc,
          styles.ring,
          {opacity: between(pulse, 0.35, 0), transform: [{scale: between(pulse, 1, 1.5)}]},
        ]}
      />
      <View style={[styles.disc, {backgroundColor: TILES[service.art]}]}>
        {askedFor ? (
          <ProAvatar id={askedFor.id} name={name} size={SIZE} />
        ) : (
          <Drawing name={service.art} size={60} />
        )}
      </View>
    </View>
  );
  return askedFor ? (
    <Hero
      picture={picture}
      title={t('status.matching.asking', {name})}
      body={t('status.matching.askingBody', {name, time})}
    />
  ) : (
    <Hero picture={picture} title={t('status.headline.matching')} body={t(searching, {time})} />
  );
}

const useStyles = themed(({colours}) => ({
  stage: {padding: 10, alignItems: 'center', justifyContent: 'center'},
  disc: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  ring: {position: 'absolute', backgroundColor: colours.primary},
}));
