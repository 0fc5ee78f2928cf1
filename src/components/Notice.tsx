import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSpoken} from '../hooks/useSpoken';
import {RADIUS, useTheme, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';
import {Caption} from './Text';

const ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  muted: 'information-outline',
  success: 'shield-check-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  /** With none, nothing shows. */
  text: string | null | undefined | false;
  tone?: Tone;
  icon?: IconName;
  /** Small print, without its tinted box. */
  bare?: boolean;
  /** A `Link` to the next step. */
  children?: ReactNode;
}

export function Notice({text, tone = 'muted', icon = ICONS[tone], bare, children}: Props) {
  const backgroundColor = useTheme().colours[`${tone}Tint`];
  useSpoken(tone === 'danger' && text);
  if (!text) return null;
  return (
    <Row
      gap={10}
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={!bare && [styles.box, {backgroundColor}]}
    >
      <Icon name={icon} size={20} colour={tone} />
      <Caption grow colour={bare ? 'muted' : tone}>
        {text}
      </Caption>
      {children}
    </Row>
  );
}

export const Problem = (props: Pick<Props, 'text' | 'children'>) => (
  <Notice tone="danger" {...props} />
);

const styles = StyleSheet.create({box: {padding: 12, borderRadius: RADIUS.chip}});
