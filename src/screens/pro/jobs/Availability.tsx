import type {Provider} from '../../../../domain/model/provider';
import {offerState, type OfferState} from '../../../../domain/pro/readiness';
import {Card, Icon, ListRow, Problem, SwitchRow, type IconName} from '../../../components';
import {useNow} from '../../../hooks/useNow';
import {useSaveSettings} from '../../../hooks/usePro';
import {useWords} from '../../../hooks/useWords';
import type {Tone} from '../../../theme';

/** The switch shows only where it would make a difference. */
const LOOKS: Record<OfferState, {tone: Tone; icon: IconName; switchable?: true}> = {
  open: {tone: 'success', icon: 'wifi', switchable: true},
  switchedOff: {tone: 'muted', icon: 'wifi-off', switchable: true},
  noHours: {tone: 'warning', icon: 'clock-alert-outline'},
  noCategories: {tone: 'warning', icon: 'toolbox-outline'},
  unverified: {tone: 'warning', icon: 'account-clock-outline'},
  healthLapsed: {tone: 'danger', icon: 'shield-alert-outline'},
  suspended: {tone: 'danger', icon: 'account-lock-outline'},
};

/** The availability switch, with one sentence on why offers are or are not coming. */
export function Availability({pro}: {pro: Provider}) {
  const {t} = useWords();
  const save = useSaveSettings();
  const state = offerState(pro, useNow());
  const {tone, icon, switchable} = LOOKS[state];
  const row = {
    title: t(`pro.availability.${state}.title`),
    detail: save.busy ? t('pro.saving') : t(`pro.availability.${state}.why`),
    leading: <Icon name={icon} size={30} colour={tone} />,
  };
  return (
    <>
      <Card list outlined tone={tone}>
        {switchable ? (
          <SwitchRow
            {...row}
            checked={pro.available}
            onChange={available => save.run({available})}
          />
        ) : (
          <ListRow {...row} />
        )}
      </Card>
      <Problem text={save.error} />
    </>
  );
}
