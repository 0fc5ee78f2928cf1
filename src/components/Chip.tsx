import {createContext, use, type ReactNode} from 'react';
import {View} from 'react-native';
import {RADIUS, TARGET, themed} from '../theme';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';
import {memoControl} from './memoControl';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends TouchableProps {
  label: string;
  /** Small lines over and under the label. */
  above?: string;
  below?: string;
  icon?: IconName;
  /** Left out, the chip is a plain button. Otherwise it is a radio, or with `many` a checkbox. */
  selected?: boolean;
  many?: boolean;
  struck?: boolean;
  grow?: boolean;
}

const Columns = createContext<number | undefined>(undefined);

export const Chip = memoControl('onPress', function Chip(props: Props) {
  const {label, above, below, icon, selected, many, struck, grow, style, ...rest} = props;
  const styles = useStyles();
  const columns = use(Columns);
  const dimmed = !selected && (struck || rest.disabled);
  const colour = selected ? 'primary' : dimmed ? 'muted' : 'text';
  const small = (text?: string) =>
    text && (
      <Text kind="caption" colour={colour} align="center">
        {text}
      </Text>
    );
  const chip = (
    <Touchable
      {...(selected !== undefined && {role: many ? 'checkbox' : 'radio', 'aria-checked': selected})}
      {...rest}
      style={[
        styles.chip,
        grow && styles.grow,
        selected && styles.selected,
        dimmed && styles.dimmed,
        style,
      ]}
    >
      {small(above)}
      <Row gap={6} style={styles.line}>
        {icon && <Icon name={icon} size={18} colour={colour} />}
        <Text
          kind={above || below ? 'strong' : 'label'}
          colour={colour}
          align="center"
          style={struck && styles.struck}
        >
          {label}
        </Text>
      </Row>
      {small(below)}
    </Touchable>
  );
  if (!columns) return chip;
  return <View style={[styles.cell, {width: `${100 / columns - 0.01}%`}]}>{chip}</View>;
});

interface GroupProps {
  label: string;
  many?: boolean;
  /** Lays `grow` chips out in equal columns. Otherwise they wrap at their own widths. */
  columns?: number;
  children: ReactNode;
}

export function ChipGroup({label, many, columns, children}: GroupProps) {
  const styles = useStyles();
  return (
    <Row
      role={many ? 'group' : 'radiogroup'}
      aria-label={label}
      wrap
      align="stretch"
      gap={columns ? 0 : 8}
      style={!!columns && styles.grid}
    >
      <Columns value={columns}>{children}</Columns>
    </Row>
  );
}

const useStyles = themed(({colours}) => ({
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  line: {maxWidth: '100%'},
  grow: {flexGrow: 1, paddingHorizontal: 6},
  selected: {borderColor: colours.primary, backgroundColor: colours.primaryTint},
  dimmed: {borderColor: colours.sunk, backgroundColor: colours.sunk},
  struck: {textDecorationLine: 'line-through'},
  grid: {margin: -4},
  cell: {padding: 4},
}));
