import type {Provider} from '../../../../domain/model/provider';
import {OWN_TASKS, STAFF_TASKS, tasksDone, type SetUpTask} from '../../../../domain/pro/readiness';
import {Caption, Card, ListRow, Section, type IconName} from '../../../components';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import {useProfileEditors} from '../profile/useProfileEditors';

const ICONS: Record<SetUpTask, IconName> = {
  photo: 'camera-outline',
  home: 'home-map-marker',
  payout: 'wallet-outline',
  categories: 'toolbox-outline',
  health: 'shield-check-outline',
  verified: 'check-decagram-outline',
};

/** What remains before a newly invited pro's first offer. */
export function SetUp({pro}: {pro: Provider}) {
  const {t} = useWords();
  const {edit, editors} = useProfileEditors(pro);
  const done = tasksDone(pro, useNow());
  const states = Object.values(done);
  const rowOf = (task: SetUpTask) => ({
    title: t(`pro.setUp.${task}.title`),
    ...(done[task]
      ? ({icon: 'check', tone: 'success', detail: t('common.done')} as const)
      : {icon: ICONS[task], detail: t(`pro.setUp.${task}.why`)}),
  });
  return (
    <>
      <Section
        large
        title={t('pro.setUp.title')}
        aside={
          <Caption>
            {t('pro.doneOf', {done: states.filter(Boolean).length, all: states.length})}
          </Caption>
        }
      >
        <Card list>
          {OWN_TASKS.map(task => (
            <ListRow key={task} {...rowOf(task)} onPress={edit[task]} />
          ))}
        </Card>
      </Section>
      <Section title={t('pro.setUp.byStaff')}>
        <Card list>
          {STAFF_TASKS.map(task => (
            <ListRow key={task} tone="muted" {...rowOf(task)} />
          ))}
        </Card>
      </Section>
      {editors}
    </>
  );
}
