import {memo, type ReactNode} from 'react';
import {StyleSheet, View, type FlexStyle, type ViewProps} from 'react-native';
import {useTheme} from '../theme';
import {Text} from './Text';

interface Props extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  /** Takes the room that is left. */
  grow?: boolean;
}

export const Column = ({gap = 0, align, grow, style, ...rest}: Props) => (
  <View {...rest} style={[grow && styles.grow, {gap, alignItems: align}, style]} />
);

export function Row(props: Props & {wrap?: boolean; spread?: boolean}) {
  const {gap = 12, align = 'center', grow, wrap, spread, style, ...rest} = props;
  const options = [grow && styles.grow, wrap && styles.wrap, spread && styles.spread];
  return (
    <View
      {...rest}
      style={[
        styles.row,
        options,
        {columnGap: gap, rowGap: Math.min(gap, 8), alignItems: align},
        style,
      ]}
    />
  );
}

export const Divider = memo(function Divider() {
  return <View style={{height: 1, backgroundColor: useTheme().colours.line}} />;
});

interface SectionProps {
  title: string;
  large?: boolean;
  /** Sits at the heading's right. */
  aside?: ReactNode;
  children: ReactNode;
}

export const Section = ({title, large, aside, children}: SectionProps) => (
  <Column gap={10} style={styles.section}>
    <Row spread>
      <Text kind={large ? 'heading' : 'strong'} role="heading" aria-level={2}>
        {title}
      </Text>
      {aside}
    </Row>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  grow: {flex: 1},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
  section: {marginTop: 4},
});
