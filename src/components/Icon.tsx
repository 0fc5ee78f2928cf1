import {StyleSheet, View} from 'react-native';
import {platform} from '../platform/current';
import type {IconName} from '../platform/types';
import {RADIUS, useTheme, type Colour, type Tone} from '../theme';

export type {IconName};

interface Props {
  name: IconName;
  size?: number;
}

export function Icon({name, size = 22, colour = 'muted'}: Props & {colour?: Colour}) {
  const {Glyph} = platform();
  return <Glyph name={name} size={size} color={useTheme().colours[colour]} />;
}

/** An icon on a tinted disc. */
export function IconDisc({name, size = 36, tone = 'primary'}: Props & {tone?: Tone}) {
  const backgroundColor = useTheme().colours[`${tone}Tint`];
  return (
    <View style={[styles.disc, {width: size, height: size, backgroundColor}]}>
      <Icon name={name} size={Math.round(size * 0.53)} colour={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center'},
});
