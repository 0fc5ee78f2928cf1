import {StyleSheet} from 'react-native';
import {phaseOf, type Phase} from '../../domain/lifecycle/phase';
import type {Booking} from '../../domain/model/booking';
import {useWords} from '../hooks/useWords';
import {RADIUS, useTheme, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

export function Badge({
  label,
  tone = 'primary',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const backgroundColor = useTheme().colours[`${tone}Tint`];
  return (
    <Row gap={4} style={[styles.badge, {backgroundColor}]}>
      {icon && <Icon name={icon} size={14} colour={tone} />}
      <Text kind="badge" colour={tone}>
        {label}
      </Text>
    </Row>
  );
}

const PHASE_TONES: Partial<Record<Phase, Tone>> = {
  unpaid: 'warning',
  choosing: 'warning',
  assignedUnpaid: 'warning',
  quoted: 'warning',
  quoteUnpaid: 'warning',
  unmatched: 'danger',
  assigned: 'success',
  completed: 'success',
  cancelled: 'muted',
};

export const toneOf = (booking: Booking): Tone => PHASE_TONES[phaseOf(booking)] ?? 'primary';

export function PhaseBadge({booking}: {booking: Booking}) {
  return <Badge label={useWords().t(`common.phase.${phaseOf(booking)}`)} tone={toneOf(booking)} />;
}

const styles = StyleSheet.create({
  badge: {maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 4, borderRadius: RADIUS.round},
});
