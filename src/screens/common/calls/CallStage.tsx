/** The parts that every state of a call is drawn with. They look the same in light and dark. */
import {useEffect, type ReactNode} from 'react';
import {
  Animated,
  Keyboard,
  Modal,
  Platform,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FullWindowOverlay} from 'react-native-screens';
import {
  Caption,
  Column,
  Gradient,
  Icon,
  ProAvatar,
  Row,
  Text,
  Touchable,
  type IconName,
} from '../../../components';
import {useModalTurn} from '../../../hooks/useModalTurn';
import {between, useMotion} from '../../../hooks/useMotion';
import {useSpoken} from '../../../hooks/useSpoken';
import {useWords} from '../../../hooks/useWords';
import type {OtherSide} from '../../../store/call';
import {COLUMN, GUTTER, RADIUS, THEMES} from '../../../theme';

const {colours} = THEMES.light;
const NIGHT = THEMES.dark.colours.sky;
const FACE = 120;

/** Above every screen and sheet. iOS won't present a modal over a sheet, which is one already. */
export function Topmost({onBack, children}: {onBack: () => void; children: ReactNode}) {
  const {t} = useWords();
  useEffect(() => Keyboard.dismiss(), []);
  // Holds back offers, which would otherwise open over Hang up.
  useModalTurn({});
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('chat.call.name')}
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  );
}

function Pulse() {
  const beat = useMotion(1, {from: 0, duration: 1600, loop: true});
  return (
    <Animated.View
      style={[
        styles.pulse,
        {opacity: between(beat, 0.35, 0), transform: [{scale: between(beat, 0.85, 1.5)}]},
      ]}
    />
  );
}

interface StageProps {
  other: OtherSide;
  status: string;
  detail?: ReactNode;
  pulsing?: boolean;
  /** Its buttons. */
  children: ReactNode;
}

export function CallStage({other: {name, proId}, status, detail, pulsing, children}: StageProps) {
  const {t} = useWords();
  const {top, bottom} = useSafeAreaInsets();
  useSpoken(status);
  return (
    <View style={[styles.stage, {paddingTop: top, paddingBottom: bottom}]}>
      <StatusBar barStyle="light-content" />
      <Gradient from={colours.deep} to={NIGHT} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Row gap={6}>
          <Icon name="lock-outline" size={16} colour="onBrand" />
          <Caption colour="onBrand">{t('chat.call.private')}</Caption>
        </Row>
        <Column gap={8} align="center" style={styles.person}>
          <View style={styles.halo}>
            {pulsing && <Pulse />}
            <ProAvatar id={proId} name={name} size={FACE} />
          </View>
          <Text kind="title" colour="onBrand" align="center" role="heading" aria-level={2}>
            {name}
          </Text>
          <View role="status" aria-live="polite">
            <Text colour="onBrand" align="center">
              {status}
            </Text>
          </View>
          {detail}
        </Column>
        <Row align="flex-start" gap={0} style={styles.buttons}>
          {children}
        </Row>
      </ScrollView>
    </View>
  );
}

interface ButtonProps {
  icon: IconName;
  label: string;
  look?: 'danger' | 'success';
  /** Makes it a switch. */
  on?: boolean;
  onPress: () => void;
}

export const CallButton = ({icon, label, look, on, onPress}: ButtonProps) => (
  <Touchable
    {...(on !== undefined && {role: 'switch', 'aria-checked': on})}
    onPress={onPress}
    style={styles.button}
  >
    <View style={[styles.disc, on && styles.on, look && {backgroundColor: colours[look]}]}>
      <Icon name={icon} size={30} colour={on ? 'deep' : 'onBrand'} />
    </View>
    <Text kind="label" colour="onBrand" align="center">
      {label}
    </Text>
  </Touchable>
);

const GLASS = `${colours.onBrand}24`;

const styles = StyleSheet.create({
  stage: {flex: 1, backgroundColor: NIGHT},
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: COLUMN,
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 28,
  },
  person: {flexGrow: 1, justifyContent: 'center', maxWidth: '100%', paddingTop: GUTTER},
  halo: {padding: 10, marginBottom: 12, borderRadius: RADIUS.round, backgroundColor: GLASS},
  pulse: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: RADIUS.round,
    backgroundColor: colours.onBrand,
  },
  buttons: {alignSelf: 'stretch', paddingVertical: GUTTER},
  button: {flex: 1, alignItems: 'center', gap: 8},
  disc: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: GLASS,
  },
  on: {backgroundColor: colours.onBrand},
});
