import {fitsPhase} from '../../../../domain/lifecycle/transitions';
import {worksDuring} from '../../../../domain/matching';
import type {Provider} from '../../../../domain/model/provider';
import {spanOf} from '../../../../domain/slots';
import {Notice} from '../../../components';
import {useOpenBookings} from '../../../hooks/useBookings';
import {useWords} from '../../../hooks/useWords';

/** Says that accepted jobs stay, and counts those that fall outside these hours and days. */
export function JobsStay({pro}: {pro: Provider}) {
  const {t} = useWords();
  const count = useOpenBookings().data?.filter(
    job => fitsPhase(job, 'withdraw') && !worksDuring(pro, spanOf(job.scheduledAt, job.service)),
  ).length;
  return count ? (
    <Notice tone="warning" text={t('pro.hours.outside', {count})} />
  ) : (
    <Notice text={t('pro.hours.jobsStay')} />
  );
}
