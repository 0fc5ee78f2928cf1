import type {Provider} from '../../../../domain/model/provider';
import {healthState} from '../../../../domain/pro/readiness';
import {Badge, Row} from '../../../components';
import {useWords} from '../../../hooks/useWords';

interface Props {
  pro: Provider;
  now: number;
}

const HEALTH_LOOKS = {
  valid: ['success', 'expires'],
  ending: ['warning', 'expires'],
  lapsed: ['danger', 'expired'],
} as const;

export function HealthBadge({pro, now}: Props) {
  const {t, when} = useWords();
  const state = healthState(pro, now);
  if (state === 'missing') return <Badge tone="danger" label={t('staff.obstacles.healthLapsed')} />;
  const [tone, words] = HEALTH_LOOKS[state];
  const date = when.date(pro.healthCheckExpiresAt ?? '');
  return <Badge tone={tone} label={t(`staff.health.${words}`, {date})} />;
}

export function VerificationBadge({pro}: Pick<Props, 'pro'>) {
  const {t} = useWords();
  if (pro.suspended) return <Badge tone="danger" label={t('staff.pros.standing.suspended')} />;
  return pro.verified ? (
    <Badge tone="success" label={t('staff.pros.verified')} />
  ) : (
    <Badge label={t('staff.pros.standing.unverified')} />
  );
}

export const StandingBadge = ({pro, now}: Props) => (
  <Row wrap gap={4}>
    <VerificationBadge pro={pro} />
    {pro.verified && <HealthBadge pro={pro} now={now} />}
  </Row>
);
