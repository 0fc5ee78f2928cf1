import {useNavigation} from '@react-navigation/native';
import {phaseOf} from '../../../../domain/lifecycle/phase';
import type {Provider} from '../../../../domain/model/provider';
import {paths} from '../../../../domain/paths';
import {
  ArtTile,
  Avatar,
  Button,
  Caption,
  Column,
  Fact,
  joined,
  ListRow,
  Loaded,
  Notice,
  Problem,
  RatingLine,
  Row,
  ShowMore,
  showToast,
  Thumbnail,
} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useCategoryNames, useJobsOf, useRecord} from '../../../hooks/useConsole';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {AccountFacts} from '../money/AccountFacts';
import {AskingButton} from '../shell/controls';
import {Pane, Part, WhenFound} from '../shell/Pane';
import {contactsOf} from '../shell/Person';
import {EditProLink} from './EditPro';
import {HealthBadge, VerificationBadge} from './StandingBadge';

function Verification({pro, photo}: {pro: Provider; photo?: string}) {
  const {t} = useWords();
  const {id: providerId, name, verified, suspended, hasPhoto} = pro;
  const verify = useCall('staff', 'verifyPro', () =>
    showToast({title: t('staff.verify.done', {name})}),
  );
  const suspend = useCall('staff', 'suspendPro', () =>
    showToast({title: t('staff.suspend.done', {name})}),
  );
  const standing = suspended ? 'suspended' : verified ? 'verified' : 'unverified';

  return (
    <Part title={t('staff.verify.title')} aside={<VerificationBadge pro={pro} />}>
      <Row>
        <Thumbnail data={photo} />
        <Column grow gap={4}>
          <RatingLine
            pro={pro}
            more={t(pro.available ? 'staff.pros.available' : 'staff.obstacles.switchedOff')}
          />
          <Caption>{t(`staff.verify.${standing}`)}</Caption>
        </Column>
      </Row>
      <Notice tone="warning" text={!hasPhoto && t('refusals.proHasNoPhoto')} />
      <Problem text={verify.error} />
      <Row wrap gap={8}>
        {!verified && (
          <Button
            small
            icon="check-decagram-outline"
            label={t(suspended ? 'staff.verify.restore' : 'staff.verify.open')}
            disabled={!hasPhoto}
            busy={verify.busy}
            onPress={() => verify.run({providerId})}
          />
        )}
        {!suspended && (
          <AskingButton
            danger
            button={{label: t('staff.suspend.open'), look: 'neutral'}}
            title={t('staff.suspend.title', {name})}
            body={t('staff.suspend.body')}
            confirm={t('staff.suspend.confirm')}
            words={{label: t('staff.reason')}}
            progress={suspend}
            onConfirm={reason => suspend.run({providerId, reason})}
          />
        )}
      </Row>
    </Part>
  );
}

function Jobs({providerId, now}: {providerId: string; now: number}) {
  const {t, say, when} = useWords();
  const navigation = useNavigation();
  const jobs = useJobsOf(providerId);
  return (
    <Part title={t('staff.pros.jobs')}>
      <Loaded from={jobs} rows={1}>
        {all => (
          <Column>
            {all.length === 0 && <Caption>{t('staff.pros.noJobs')}</Caption>}
            {all.map(job => (
              <ListRow
                key={job.id}
                leading={<ArtTile art={job.service.art} size={40} />}
                title={say(job.service.name)}
                detail={joined(
                  when.dayAndTime(job.scheduledAt, now),
                  t(`common.phase.${phaseOf(job)}`),
                )}
                onPress={() => navigation.navigate('Booking', {bookingId: job.id})}
              />
            ))}
          </Column>
        )}
      </Loaded>
      <ShowMore onPress={jobs.loadMore} />
    </Part>
  );
}

function ProFile({pro}: {pro: Provider}) {
  const {t, when} = useWords();
  const now = useNow();
  const namesOf = useCategoryNames();
  const user = useRecord(paths.user, pro.id).data;
  const name = user?.name || pro.name || t('staff.unnamed');
  const {healthCheckExpiresAt: healthDate, travelKm} = pro;

  return (
    <Pane
      picture={<Avatar name={name} photo={user?.photo} size={56} />}
      title={joined(name, pro.businessName)}
      subtitle={user ? contactsOf(user) : undefined}
    >
      <Verification pro={pro} photo={user?.photo ?? undefined} />
      <Part title={t('staff.pros.work')} aside={<EditProLink pro={pro} now={now} />}>
        <Row>
          <HealthBadge pro={pro} now={now} />
        </Row>
        {healthDate && (
          <Fact label={t('staff.health.field')} value={when.dateWithYear(healthDate)} />
        )}
        <Fact label={t('staff.pros.categories')} value={namesOf(pro.categoryIds)} />
        <Fact label={t('staff.pros.gender')} value={t(`staff.genders.${pro.gender ?? 'none'}`)} />
        <Fact
          label={t('staff.pros.travels')}
          value={travelKm ? t('staff.km', {km: travelKm}) : t('staff.pros.anywhere')}
        />
      </Part>
      <AccountFacts account={pro.payoutAccount} />
      <Jobs providerId={pro.id} now={now} />
    </Pane>
  );
}

export function ProPane({route}: RouteProps<'StaffPro'>) {
  const {t} = useWords();
  return (
    <WhenFound
      from={useRecord(paths.provider, route.params.providerId)}
      title={t('staff.pros.one')}
    >
      {pro => <ProFile pro={pro} />}
    </WhenFound>
  );
}
