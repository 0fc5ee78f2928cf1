import {stepsOf, type Step} from '../../../../domain/lifecycle/progress';
import type {Booking} from '../../../../domain/model/booking';
import {dayOf} from '../../../../domain/time';
import {Card, Section, Timeline, type TimelineItem} from '../../../components';
import {useWords} from '../../../hooks/useWords';

/** The steps that the customer follows, from setting off. */
export function JobProgress({job}: {job: Booking}) {
  const {t, say, when} = useWords();
  const {returnBy} = job;

  function itemOf({name, state, at}: Step): TimelineItem | [] {
    if (name === 'booked' || name === 'pro') return [];
    const step = {
      state,
      time: at ? (dayOf(at) === job.day ? when.time : when.dayAndTime)(at) : null,
    };
    if (name === 'work') return {...step, label: say(job.service.workLabel)};
    if (name === 'approval') return {...step, label: t('pro.job.approval')};
    if (name !== 'done' || !returnBy) return {...step, label: t(`status.step.${name}`)};
    return {
      ...step,
      label: t('status.step.returned'),
      detail: at ? null : t('booking.backBy', {time: when.dayAndTime(returnBy)}),
    };
  }

  const items = stepsOf(job).flatMap(itemOf);
  if (items.length === 0) return null;
  return (
    <Section title={t('pro.job.steps')}>
      <Card>
        <Timeline items={items} />
      </Card>
    </Section>
  );
}
