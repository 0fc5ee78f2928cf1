import {memo, useId} from 'react';
import {StyleSheet, useWindowDimensions, View, type DimensionValue} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import SkylineArt from '../assets/art/skyline.svg';
import {COLUMN, useTheme} from '../theme';

interface GradientProps {
  from: string;
  to: string;
  height?: DimensionValue;
  diagonal?: boolean;
}

/** Fills its parent from the top, behind the parent's other children. */
export const Gradient = memo(function Gradient({from, to, height, diagonal}: GradientProps) {
  const id = useId();
  return (
    <View aria-hidden style={[styles.fill, height !== undefined && {height}]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2={diagonal ? 1 : 0} y2="1">
            <Stop offset="0" stopColor={from} />
            <Stop offset="1" stopColor={to} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const SKYLINE_ASPECT = 150 / 390;

export function Skyline({width}: {width: number}) {
  return (
    <View aria-hidden style={{opacity: useTheme().dark ? 0.35 : 1}}>
      <SkylineArt width={width} height={width * SKYLINE_ASPECT} />
    </View>
  );
}

export const useWide = (): boolean => useWindowDimensions().width >= COLUMN + 240;

/** Fills a wide window behind the centred column. */
export function WideBackdrop() {
  const {colours} = useTheme();
  const {width} = useWindowDimensions();
  return (
    <View style={[styles.fill, styles.grounded]}>
      <Gradient from={colours.sky} to={colours.primaryTint} />
      <View style={styles.distant}>
        <Skyline width={width} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none'},
  grounded: {justifyContent: 'flex-end', overflow: 'hidden'},
  distant: {opacity: 0.55},
});
