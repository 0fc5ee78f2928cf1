import {phaseOf} from '../../../../domain/lifecycle/phase';
import {holdsThings} from '../../../../domain/lifecycle/progress';
import type {Booking} from '../../../../domain/model/booking';
import {Caption, Card, Column, Icon, Row, Text, toneOf, type IconName} from '../../../components';
import {useJobVisit} from '../../../hooks/usePro';
import {useWords} from '../../../hooks/useWords';
import {RangeMark} from './FinalPrice';

const ICONS = {
  assignedUnpaid: 'cash-clock',
  assigned: 'calendar-check-outline',
  enRoute: 'moped-outline',
  arrived: 'door',
  inspecting: 'magnify',
  quoted: 'timer-sand',
  quoteUnpaid: 'cash-clock',
  working: 'progress-clock',
  collected: 'washing-machine',
  delivering: 'moped-outline',
  completed: 'check-decagram',
  cancelled: 'calendar-remove-outline',
} satisfies Record<string, IconName>;

const hasPro = (phase: string): phase is keyof typeof ICONS => phase in ICONS;

/** Large, for reading out through a door. */
function DoorCode({job}: {job: Booking}) {
  const code = useJobVisit(job).data?.doorCode;
  return (
    !!code && (
      <Text kind="display" align="center">
        {[...code].join(' ')}
      </Text>
    )
  );
}

/** Where the job stands, and what that asks of the pro. */
export function Situation({job}: {job: Booking}) {
  const {t, when, priceRange} = useWords();
  const phase = phaseOf(job);
  if (!hasPro(phase)) return null;

  const {service, quote, cancellation, payout} = job;
  const tone = cancellation ? 'danger' : toneOf(job);
  const facts = {
    name: job.customerName,
    start: when.dayAndTime(job.scheduledAt),
    returnBy: job.returnBy && when.dayAndTime(job.returnBy),
    length: when.length(service.minutes),
    range: priceRange(service.priceMin, service.priceMax),
    amount: quote?.amount,
    payout,
  };
  const cause = cancellation && t(`pro.cancelledBy.${cancellation.cause}`);
  const body =
    cause && holdsThings(job)
      ? t('pro.situation.cancelled.collected', {cause})
      : t(`pro.situation.${phase}.body`, {...facts, cause});
  return (
    <Card outlined tone={tone} gap={8} aria-live="polite">
      <Row>
        <Icon name={ICONS[phase]} size={28} colour={tone} />
        <Column grow>
          <Text kind="strong" colour={tone} role="heading" aria-level={2}>
            {t(`pro.situation.${phase}.title`)}
          </Text>
          <Caption colour="text">{body}</Caption>
        </Column>
      </Row>
      {phase === 'arrived' && <DoorCode job={job} />}
      {phase === 'quoted' && quote && (
        <>
          <Text>{quote.reason}</Text>
          <RangeMark bare service={service} amount={quote.amount} />
        </>
      )}
      {!!cancellation?.reason && <Text>{cancellation.reason}</Text>}
    </Card>
  );
}
