import type {ReactNode} from 'react';
import {Animated, View} from 'react-native';
import {between, useMotion} from '../hooks/useMotion';
import {RADIUS, themed, useTheme, type Colour, type Tone} from '../theme';
import {Icon, IconDisc, type IconName} from './Icon';
import {Column, Row} from './Layout';
import {memoControl} from './memoControl';
import {Caption, Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface RowProps {
  title: string;
  /** At the end of the title's line, such as a price. */
  value?: string;
  detail?: string | null;
  /** Shown on a tinted disc, unless there is a `leading`. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A sentence and not a name, so not in bold. */
  light?: boolean;
}

/** A row of a list. One that can be tapped ends in a chevron, unless it has its own `trailing`. */
export function ListRow(props: RowProps & Partial<TouchableProps>) {
  const {title, value, detail, icon, tone, leading, trailing, light, onPress, ...rest} = props;
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <IconDisc name={icon} tone={tone} />)}
      <Column grow>
        <Row spread align="flex-start">
          <Text kind={light ? 'body' : 'strong'} colour={tone === 'danger' ? tone : 'text'}>
            {title}
          </Text>
          {!!value && (
            <Text kind="strong" style={styles.amount}>
              {value}
            </Text>
          )}
        </Row>
        {!!detail && <Caption>{detail}</Caption>}
      </Column>
      {trailing === undefined ? onPress && <Icon name="chevron-right" /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface ChoiceProps extends RowProps {
  checked: boolean;
  onChange: (checked: boolean) => unknown;
  disabled?: boolean;
}

const choice = ({checked, onChange, ...row}: ChoiceProps) => ({
  ...row,
  'aria-checked': checked,
  onPress: () => onChange(!checked),
});

const CheckMark = ({checked}: {checked: boolean}) => (
  <Icon
    name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    size={24}
    colour={checked ? 'primary' : 'muted'}
  />
);

/** Its box leads, or trails when the row has an icon. */
export const CheckRow = memoControl('onChange', (props: ChoiceProps) => {
  const box = <CheckMark checked={props.checked} />;
  return (
    <ListRow
      role="checkbox"
      {...(props.icon ? {trailing: box} : {leading: box, trailing: null})}
      {...choice(props)}
    />
  );
});

export const RadioRow = memoControl('onChange', (props: ChoiceProps) => (
  <ListRow
    role="radio"
    {...choice(props)}
    trailing={
      <Icon
        name={props.checked ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        colour={props.checked ? 'primary' : 'muted'}
      />
    }
  />
));

export const SwitchRow = memoControl('onChange', function SwitchRow(props: ChoiceProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().colours[props.checked ? 'success' : 'muted'];
  const translateX = between(useMotion(Number(props.checked)), 0, 20);
  const knob = (
    <View style={[styles.track, {backgroundColor}]}>
      <Animated.View style={[styles.knob, {transform: [{translateX}]}]} />
    </View>
  );
  return <ListRow role="switch" {...choice(props)} trailing={knob} />;
});

/** An icon and a line: a booking's time, or its place. */
export const IconLine = ({
  icon,
  text,
  children,
}: {
  icon: IconName;
  text: string;
  children?: ReactNode;
}) => (
  <Row gap={10}>
    <Icon name={icon} size={20} />
    <Text grow>{text}</Text>
    {children}
  </Row>
);

interface FactProps {
  label: string;
  value: string;
  /** `detail` has a grey label, `amount` is a line of a bill, and `total` its last line. */
  kind?: 'detail' | 'amount' | 'total';
  colour?: Colour;
}

export function Fact({label, value, kind = 'detail', colour}: FactProps) {
  const styles = useStyles();
  const size = kind === 'total' ? 'heading' : 'body';
  return (
    <Row spread align="baseline" wrap={kind === 'total'}>
      {kind === 'detail' ? (
        <Caption style={styles.factLabel}>{label}</Caption>
      ) : (
        <Text kind={size} colour={kind === 'amount' ? colour : 'text'}>
          {label}
        </Text>
      )}
      <Text kind={size} colour={colour} align="right" style={kind === 'amount' && styles.amount}>
        {value}
      </Text>
    </Row>
  );
}

export const Bullets = ({
  lines,
  icon = 'check',
  colour = 'success',
}: {
  lines: string[];
  icon?: IconName;
  colour?: Colour;
}) => (
  <Column gap={8}>
    {lines.map(line => (
      <Row key={line} gap={10} align="flex-start">
        <Icon name={icon} size={20} colour={colour} />
        <Text grow>{line}</Text>
      </Row>
    ))}
  </Column>
);

const useStyles = themed(({colours}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48, paddingVertical: 8},
  track: {width: 52, padding: 3, borderRadius: RADIUS.round},
  knob: {width: 26, height: 26, borderRadius: RADIUS.round, backgroundColor: colours.card},
  factLabel: {flexShrink: 0, maxWidth: '45%'},
  amount: {flexShrink: 0, maxWidth: '60%'},
}));
