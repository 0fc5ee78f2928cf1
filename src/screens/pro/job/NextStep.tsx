import {useState} from 'react';
import type {ProStep} from '../../../../domain/api/bookings';
import {fitsPhase, whyNot} from '../../../../domain/lifecycle/transitions';
import type {Booking} from '../../../../domain/model/booking';
import {nextStep, opensAt} from '../../../../domain/pro/agenda';
import {Button, Caption, ConfirmSheet, Notice, Problem, type IconName} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import {TapGuard} from '../TapGuard';
import {FinalPrice} from './FinalPrice';

const ICONS: Record<ProStep, IconName> = {
  setOff: 'moped-outline',
  arrive: 'map-marker-check-outline',
  start: 'shield-check-outline',
  deliver: 'moped-outline',
  complete: 'check-circle-outline',
};

function StepButton({job, step}: {job: Booking; step: ProStep}) {
  const {t, when} = useWords();
  const now = useNow();
  const [confirming, setConfirming] = useState(false);
  const send = useCall('bookings', 'step');
  const take = () => send.run({bookingId: job.id, step});
  const obstacle = whyNot(job, step, now);
  const last = step === 'complete';
  const kind = job.returnBy ? 'collection' : job.service.pricingType;
  const whyDisabled =
    obstacle === 'proIneligible'
      ? t('pro.step.onHold')
      : t('pro.step.opens', {time: when.dayAndTime(opensAt(job, step), now)});
  const caption = obstacle ? whyDisabled : step === 'start' && t('pro.step.ppe');

  return (
    <>
      <Problem text={!confirming && send.error} />
      {!!caption && <Caption align="center">{caption}</Caption>}
      <Button
        look={last ? 'success' : 'primary'}
        icon={ICONS[step]}
        label={t(step === 'start' || last ? `pro.step.${step}.${kind}` : `pro.step.${step}`)}
        disabled={obstacle !== null}
        busy={send.busy}
        onPress={last ? () => setConfirming(true) : take}
      />
      {confirming && (
        <ConfirmSheet
          title={t('pro.step.finish.title')}
          body={t('pro.step.finish.body', {payout: job.payout})}
          confirm={t('pro.step.finish.confirm')}
          progress={send}
          onConfirm={take}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

/** The one thing to do next on an open job. */
export function NextStep({job}: {job: Booking}) {
  const {t} = useWords();
  const step = nextStep(job);
  return (
    <TapGuard key={step}>
      {step && <StepButton job={job} step={step} />}
      {fitsPhase(job, 'quote') && <FinalPrice job={job} />}
      <Notice
        tone="warning"
        icon="cash-clock"
        text={fitsPhase(job, 'pay') && t('pro.step.unpaid')}
      />
    </TapGuard>
  );
}
