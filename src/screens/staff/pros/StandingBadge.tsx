import {healthValid} from '../../../../domain/matching';
import type {Provider} from '../../../../domain/model/provider';
import {healthState} from '../../../../domain/pro/readiness';
import {Badge} from '../../../components';
import {useWords} from '../../../hooks/useWords';

interface Props {
  pro: Provider;
  now: number;
}

const healthLasts = ({pro, now}: Props) => healthState(pro, now) === 'valid';

export function HealthBadge({pro, now}: Props) {
  const {t, when} = useWords();
  if (!pro.healthCheckExpiresAt)
    return <Badge tone="danger" label={t('staff.obstacles.healthLapsed')} />;
  if (healthLasts({pro, now})) return <Badge tone="success" label={t('common.healthValid')} />;
  const date = when.date(pro.healthCheckExpiresAt);
  return healthValid(pro, now) ? (
    <Badge tone="warning" label={t('staff.health.expires', {date})} />
  ) : (
    <Badge tone="danger" label={t('staff.health.expired', {date})} />
  );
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

/** Whichever of the two matters more. */
export const StandingBadge = (props: Props) =>
  props.pro.verified && !healthLasts(props) ? (
    <HealthBadge {...props} />
  ) : (
    <VerificationBadge pro={props.pro} />
  );
