import {useState} from 'react';
import {phaseOf} from '../../../../domain/lifecycle/phase';
import type {Booking} from '../../../../domain/model/booking';
import {
  Button,
  EmptyState,
  HelpAnswers,
  HelpSheet,
  Loaded,
  Row,
  Screen,
  type ButtonProps,
} from '../../../components';
import {useBooking} from '../../../hooks/useBookings';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {TapGuard} from '../TapGuard';
import {useTopOnChange} from '../useTopOnChange';
import {Checklist} from './Checklist';
import {JobFacts, Warnings} from './JobFacts';
import {JobProgress} from './JobProgress';
import {NextStep} from './NextStep';
import {Place} from './Place';
import {Situation} from './Situation';
import {Withdraw} from './Withdraw';

function Job({job, toJobs}: {job: Booking; toJobs: ButtonProps}) {
  const {t, say, when} = useWords();
  const now = useNow();
  const [helping, setHelping] = useState(false);
  const scroll = useTopOnChange(phaseOf(job));
  return (
    <Screen
      title={say(job.service.name)}
      subtitle={`${job.code} · ${when.dayAndTime(job.scheduledAt, now)}`}
      offlineText={t('pro.offline.job')}
      scrollRef={scroll}
      footer={
        job.open ? (
          <NextStep job={job} />
        ) : (
          <TapGuard>
            <Button look="tonal" {...toJobs} />
          </TapGuard>
        )
      }
    >
      <Situation job={job} />
      <HelpAnswers bookingId={job.id} />
      {job.open && <Warnings job={job} />}
      <Place job={job} />
      <JobFacts job={job} />
      {job.open && <Checklist job={job} />}
      <JobProgress job={job} />
      <Row wrap gap={8}>
        <Button
          small
          grow
          look="tonal"
          icon="help-circle-outline"
          label={t('common.help.open')}
          onPress={() => setHelping(true)}
        />
        <Withdraw job={job} />
      </Row>
      <HelpSheet bookingId={job.id} open={helping} onClose={() => setHelping(false)} />
    </Screen>
  );
}

export function JobScreen({route, navigation}: RouteProps<'Booking'>) {
  const {t} = useWords();
  const job = useBooking(route.params.bookingId);
  const toJobs = {
    label: t('pro.job.toJobs'),
    onPress: () => navigation.popTo('ProTabs', {screen: 'Jobs'}),
  };
  if (job.data) return <Job key={job.data.id} job={job.data} toJobs={toJobs} />;
  return (
    <Screen title={t('pro.job.title')} offlineText={t('pro.offline.saved')}>
      {job.data === null && <HelpAnswers bookingId={route.params.bookingId} />}
      <Loaded from={job}>
        {() => (
          <EmptyState
            drawing="search"
            title={t('pro.job.missing')}
            body={t('pro.job.missingBody')}
            action={toJobs}
          />
        )}
      </Loaded>
    </Screen>
  );
}
