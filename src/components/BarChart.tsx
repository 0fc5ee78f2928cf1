import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme';
import {Column, Row} from './Layout';
import {Caption} from './Text';

export interface Bar {
  /** Under the bar: a few letters. */
  label: string;
  value: number;
  /** What a screen reader says of it: "Monday, ₱800.00". */
  spoken: string;
  /** Stands out from the rest, as today does. */
  marked?: boolean;
}

interface Props {
  label: string;
  bars: Bar[];
  /** Of the tallest bar. */
  height?: number;
}

const STUB = 4;

/** Bars from zero, scaled to the tallest. Nothing, or less, is a grey stub. */
export function BarChart({label, bars, height = 108}: Props) {
  const {colours} = useTheme();
  const tallest = Math.max(1, ...bars.map(({value}) => value));
  const shapeOf = ({value, marked}: Bar) => ({
    height: Math.max(STUB, (value / tallest) * height),
    backgroundColor: colours[value <= 0 ? 'line' : marked ? 'success' : 'primary'],
  });
  return (
    <Row role="group" aria-label={label} gap={0} align="flex-start">
      {bars.map(bar => (
        <Column key={bar.spoken} grow gap={6} accessible role="img" aria-label={bar.spoken}>
          <View style={[styles.slot, {height}]}>
            <View style={[styles.bar, shapeOf(bar)]} />
          </View>
          <Caption
            align="center"
            colour={bar.marked ? 'text' : 'muted'}
            maxFontSizeMultiplier={1.15}
          >
            {bar.label}
          </Caption>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: {alignItems: 'center', justifyContent: 'flex-end'},
  bar: {width: '78%', maxWidth: 56, borderRadius: 8},
});
