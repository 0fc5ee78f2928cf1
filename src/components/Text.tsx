import {memo} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {TYPE, useTheme, type Colour} from '../theme';

interface Props extends TextProps {
  kind?: keyof typeof TYPE;
  colour?: Colour;
  align?: 'center' | 'right';
  /** Takes the room that is left in its row. */
  grow?: boolean;
}

/** How far the phone's text size setting can enlarge type. */
export const MAX_TEXT_SCALE = 1.6;

export const Text = memo(function Text(props: Props) {
  const {kind = 'body', colour = 'text', align, grow, style, ...rest} = props;
  const color = useTheme().colours[colour];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...rest}
      style={[kinds[kind], grow ? styles.grow : styles.shrink, {color, textAlign: align}, style]}
    />
  );
});

/** The small grey line under or beside something. */
export const Caption = (props: Props) => <Text kind="caption" colour="muted" {...props} />;

/** The parts of a caption that are there, with dots between. */
export const joined = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

const kinds = StyleSheet.create(TYPE);
const styles = StyleSheet.create({grow: {flex: 1}, shrink: {flexShrink: 1}});
