import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {OUTLINE_ATTRIBUTION} from '../../../domain/geo/outline';
import {TARGET} from '../../theme';
import {useMapColours} from '../../theme/map';
import {Caption} from '../Text';
import {Touchable} from '../Touchable';
import type {Size} from './camera';
import type {Box} from './labels';

const [OWNER] = OUTLINE_ATTRIBUTION.split(',');
const TWO_LINES_FROM_WIDTH = 330;

function SmallPrint({text}: {text?: string}) {
  const backgroundColor = useMapColours().creditGround;
  return (
    <Caption maxFontSizeMultiplier={1} style={[styles.print, {backgroundColor}]}>
      {text}
    </Caption>
  );
}

export const Credit = () => (
  <View style={styles.strip}>
    <SmallPrint text={OUTLINE_ATTRIBUTION} />
  </View>
);

export function creditBox({width, height}: Size): Box {
  const tall = width < TWO_LINES_FROM_WIDTH ? 36 : 26;
  return {x: width / 2, y: height - tall / 2, width, height: tall};
}

/** For a map too small for the whole credit: its owner's name, which opens the rest. */
export function FoldedCredit() {
  const [open, setOpen] = useState(false);
  return (
    <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.corner}>
      <SmallPrint text={open ? OUTLINE_ATTRIBUTION : OWNER} />
    </Touchable>
  );
}

export const foldedCreditBox = ({width, height}: Size): Box => ({
  x: width - 70,
  y: height - 7,
  width: 140,
  height: 14,
});

const styles = StyleSheet.create({
  print: {fontSize: 8, lineHeight: 10, paddingHorizontal: 8, paddingVertical: 2},
  strip: {position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none'},
  corner: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    minHeight: TARGET,
    justifyContent: 'flex-end',
  },
});
