import {ActivityIndicator, Keyboard, View, type StyleProp, type ViewStyle} from 'react-native';
import {RADIUS, TARGET, themed, useTheme, type Colour} from '../theme';
import {Icon, type IconName} from './Icon';
import {memoControl} from './memoControl';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const LOOKS = {
  primary: ['primary', 'onPrimary'],
  success: ['success', 'onPrimary'],
  danger: ['danger', 'onPrimary'],
  tonal: ['primaryTint', 'primary'],
  neutral: ['sunk', 'text'],
  onBrand: ['onBrand', 'deep'],
  plain: [null, 'primary'],
  plainDanger: [null, 'danger'],
  disabled: ['sunk', 'muted'],
} satisfies Record<string, [ground: Colour | null, ink: Colour]>;

export interface ButtonProps extends TouchableProps {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  iconAfter?: IconName;
  busy?: boolean;
  small?: boolean;
  grow?: boolean;
}

export const Button = memoControl('onPress', function Button(props: ButtonProps) {
  const {
    label,
    look = 'primary',
    icon,
    iconAfter,
    busy,
    small,
    grow,
    disabled,
    style,
    onPress,
    ...rest
  } = props;
  const styles = useStyles();
  const {colours} = useTheme();
  const [ground, ink] = LOOKS[disabled ? 'disabled' : look];

  function press() {
    // A screen that opens under a keyboard is never told of it, and would not keep clear of it.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      onPress={press}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        ground && {backgroundColor: colours[ground]},
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} colour={ink} />
      )}
      <Text
        kind="strong"
        colour={ink}
        align="center"
        style={small ? styles.smallLabel : styles.label}
      >
        {label}
      </Text>
      {iconAfter && <Icon name={iconAfter} size={20} colour={ink} />}
    </Touchable>
  );
});

/** A word to tap inside a row. Its target is full size without making the row taller. */
export const Link = memoControl(
  'onPress',
  function Link({
    label,
    colour = 'primary',
    ...rest
  }: TouchableProps & {label: string; colour?: Colour}) {
    return (
      <Touchable {...rest} style={useStyles().link}>
        <Text kind="strong" colour={colour}>
          {label}
        </Text>
      </Touchable>
    );
  },
);

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  colour?: Colour;
  /** Without its white disc. */
  bare?: boolean;
  count?: number;
}

export function IconButton({
  icon,
  label,
  colour = 'text',
  bare,
  count,
  style,
  ...rest
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...rest} aria-label={label} style={[styles.round, !bare && styles.disc, style]}>
      <Icon name={icon} size={24} colour={rest.disabled ? 'line' : colour} />
      <Count value={count} style={styles.corner} />
    </Touchable>
  );
}

/** How many are unread. Nothing shows for none. */
export function Count({value, style}: {value?: number; style?: StyleProp<ViewStyle>}) {
  const styles = useStyles();
  if (!value) return null;
  return (
    <View style={[styles.count, style]}>
      <Text kind="badge" colour="onPrimary">
        {value > 9 ? '9+' : value}
      </Text>
    </View>
  );
}

const centred = {alignItems: 'center', justifyContent: 'center'} as const;

const useStyles = themed(({colours, shadow}) => ({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: 8,
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
  small: {minHeight: TARGET, paddingHorizontal: 14, gap: 6, borderRadius: RADIUS.chip},
  grow: {flexGrow: 1, flexShrink: 1},
  label: {fontSize: 16},
  smallLabel: {fontSize: 14},
  link: {
    minHeight: TARGET,
    minWidth: TARGET,
    marginVertical: -11,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  round: {...centred, width: TARGET, height: TARGET, borderRadius: RADIUS.round},
  disc: {
    backgroundColor: colours.card,
    borderWidth: 1,
    borderColor: colours.cardEdge,
    boxShadow: shadow,
  },
  corner: {position: 'absolute', top: -3, right: -3},
  count: {
    ...centred,
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: RADIUS.round,
    backgroundColor: colours.danger,
  },
}));
