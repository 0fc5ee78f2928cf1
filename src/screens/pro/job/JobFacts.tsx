import type {Booking} from '../../../../domain/model/booking';
import {awaitsFinalPrice, grossOf, payoutOf, payoutRange} from '../../../../domain/pricing';
import {
  AnswerFacts,
  Caption,
  Card,
  Column,
  Divider,
  Fact,
  Icon,
  Notice,
  RequestPhotos,
  Row,
  Text,
} from '../../../components';
import {useHealthAnswers, useJobVisit} from '../../../hooks/usePro';
import {useWords} from '../../../hooks/useWords';
import {JobBadges} from '../JobBadges';
import {Payout} from '../Payout';

/** The answers that call for care, with the advice that the customer was given. */
export function Warnings({job}: {job: Booking}) {
  const {t, say} = useWords();
  const answers = [...useHealthAnswers(job), ...(useJobVisit(job).data?.answers ?? [])];
  return answers
    .filter(({warnings}) => warnings.length > 0)
    .map(({questionId, label, chosen, warnings}) => (
      <Card key={questionId} outlined tone="warning">
        <Row align="flex-start">
          <Icon name="alert-outline" size={28} colour="warning" />
          <Column grow gap={2}>
            <Text
              kind="strong"
              colour="warning"
            >{`${say(label)}: ${chosen.map(say).join(', ')}`}</Text>
            <Caption colour="text">
              {t('pro.job.advised', {advice: warnings.map(say).join(' ')})}
            </Caption>
          </Column>
        </Row>
      </Card>
    ));
}

/** What was ordered, what the customer said about it, and what it pays. */
export function JobFacts({job}: {job: Booking}) {
  const {t, say, when} = useWords();
  const visit = useJobVisit(job).data;
  const health = useHealthAnswers(job);
  const {service, returnBy, commissionPercent: percent} = job;
  const gross = grossOf(job);
  const byTheUsualSum = !awaitsFinalPrice(job) && job.payout === payoutOf(gross, percent);
  return (
    <Card gap={10}>
      <Row wrap gap={6}>
        <JobBadges job={job} />
      </Row>
      {service.addOns.length > 0 && (
        <Fact
          label={t('pro.job.addOns')}
          value={service.addOns.map(({name}) => say(name)).join(', ')}
        />
      )}
      {returnBy === null ? (
        <Fact label={t('pro.job.length')} value={when.length(service.minutes)} />
      ) : (
        <Fact label={t('pro.job.returnBy')} value={when.dayAndTime(returnBy)} />
      )}
      {visit && (
        <>
          {job.open && <Fact label={t('status.door.title')} value={visit.doorCode} />}
          <AnswerFacts answers={[...health, ...visit.answers]} />
          {!!visit.notes && <Fact label={t('pro.job.note')} value={visit.notes} />}
          <RequestPhotos bookingId={job.id} photoIds={visit.photoIds} />
          <Notice bare icon="lock-outline" text={health.length > 0 && t('pro.job.healthPrivate')} />
        </>
      )}
      <Divider />
      <Column>
        <Payout {...payoutRange(job)} />
        {byTheUsualSum && <Caption align="right">{t('pro.sum', {gross, percent})}</Caption>}
      </Column>
    </Card>
  );
}
