import {View, type ViewProps} from 'react-native';
import {GUTTER, RADIUS, themed, useTheme, type Tone} from '../theme';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends ViewProps, Partial<Pick<TouchableProps, 'onPress' | 'heavy'>> {
  /** Tints the card by its status. */
  tone?: Tone;
  /** Rings it in its tone, or in the primary colour: the one in hand. */
  outlined?: boolean;
  gap?: number;
  /** For rows that bring their own height. */
  list?: boolean;
}

export function Card({tone, outlined, list, gap = list ? 0 : 12, onPress, style, ...rest}: Props) {
  const styles = useStyles();
  const {colours} = useTheme();
  const tint = tone && colours[`${tone}Tint`];
  const look = [
    styles.card,
    list && styles.list,
    tint ? {backgroundColor: tint, borderColor: tint} : styles.raised,
    outlined && {borderColor: colours[tone ?? 'primary']},
    {gap},
    style,
  ];
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

const useStyles = themed(({colours, shadow}) => ({
  card: {padding: GUTTER - 1, borderWidth: 1, borderRadius: RADIUS.card},
  list: {paddingVertical: 5},
  raised: {backgroundColor: colours.card, borderColor: colours.cardEdge, boxShadow: shadow},
}));
