import type {Provider} from '../../../domain/model/provider';
import {healthState} from '../../../domain/pro/readiness';
import {Notice} from '../../components';
import {useNow} from '../../hooks/useNow';
import {useWords} from '../../hooks/useWords';

export function HealthWarning({pro}: {pro: Provider}) {
  const {t, when} = useWords();
  const lastDay = healthState(pro, useNow()) === 'ending' && pro.healthCheckExpiresAt;
  return (
    <Notice
      tone="warning"
      icon="shield-alert-outline"
      text={lastDay && t('pro.health.warning', {day: when.day(lastDay)})}
    />
  );
}
