import {Animated, StyleSheet, View} from 'react-native';
import type {Discount} from '../../../../domain/model/customer';
import {Button, Drawing, Sheet, Text} from '../../../components';
import {useNewReward} from '../../../hooks/useCustomer';
import {between, useMotion} from '../../../hooks/useMotion';
import {useWords} from '../../../hooks/useWords';
import {RADIUS, TILES, useTheme} from '../../../theme';

const SCRAPS = 18;
const SCRAP_COLOURS = ['sun', 'teal', 'primary', 'danger'] as const;

function Burst({reward, onClose}: {reward: Discount; onClose: () => void}) {
  const {t} = useWords();
  const {colours} = useTheme();
  const burst = useMotion(1, {from: 0, duration: 900});
  const scrap = (index: number) => {
    const angle = (index / SCRAPS) * 2 * Math.PI;
    const reach = 78 + (index % 3) * 10;
    const transform = [
      {translateX: between(burst, 0, Math.cos(angle) * reach * 1.3)},
      {translateY: between(burst, 0, Math.sin(angle) * reach)},
      {rotate: `${index * 47}deg`},
    ];
    return {transform, backgroundColor: colours[SCRAP_COLOURS[index % 4] ?? 'sun']};
  };
  return (
    <Sheet
      unprompted
      title={t('rewards.earned.thanks')}
      onClose={onClose}
      footer={<Button label={t('rewards.earned.close')} onPress={onClose} />}
    >
      <View style={styles.stage}>
        {Array.from({length: SCRAPS}, (_, index) => (
          <Animated.View key={index} style={[styles.scrap, scrap(index)]} />
        ))}
        <Animated.View style={[styles.disc, {transform: [{scale: between(burst, 0.6, 1)}]}]}>
          <Drawing name="gift" size={92} />
        </Animated.View>
      </View>
      <Text kind="title" align="center">
        {t('rewards.earned.title', reward)}
      </Text>
      <Text colour="muted" align="center">
        {t('rewards.earned.body')}
      </Text>
    </Sheet>
  );
}

/** Shown once for each loyalty discount earned. */
export function Celebration() {
  const {reward, seen} = useNewReward();
  return reward && <Burst reward={reward} onClose={seen} />;
}

const styles = StyleSheet.create({
  stage: {height: 210, alignItems: 'center', justifyContent: 'center'},
  disc: {padding: 16, borderRadius: RADIUS.round, backgroundColor: TILES.waxing},
  scrap: {position: 'absolute', width: 12, height: 6, borderRadius: 2},
});
