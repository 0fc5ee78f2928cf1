import {fitsPhase} from '../../../../domain/lifecycle/transitions';
import {stepsOf, type Step} from '../../../../domain/lifecycle/progress';
import type {Booking} from '../../../../domain/model/booking';
import {Card, Timeline} from '../../../components';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import {useProName} from './Headline';

export function Progress({booking}: {booking: Booking}) {
  const {t, say, when} = useWords();
  const now = useNow();
  const name = useProName(booking);
  const steps = stepsOf(booking);
  if (steps.length === 0 || fitsPhase(booking, 'choose')) return null;

  const started = steps.find(
    step => step.at && ['inspection', 'collected', 'work'].includes(step.name),
  );
  function labelOf({name: step, state}: Step) {
    if (step === 'work') return say(booking.service.workLabel);
    if (step === 'booked' || step === 'pro' || step === 'approval') {
      return t(`status.step.${step}${state === 'done' ? 'Done' : ''}`, {name});
    }
    return t(`status.step.${step === 'done' && booking.returnBy ? 'returned' : step}`);
  }
  function detailOf(step: Step) {
    if (step === started) return t('status.step.ppe');
    if (step.name !== 'done') return null;
    if (step.state === 'done') return booking.sanitisedAfter ? t('status.step.sanitised') : null;
    return booking.returnBy ? t('booking.backBy', {time: when.dayAndTime(booking.returnBy)}) : null;
  }

  return (
    <Card>
      <Timeline
        items={steps.map(step => ({
          label: labelOf(step),
          detail: detailOf(step),
          time: step.at ? when.stamp(step.at, now) : null,
          state: step.state,
        }))}
      />
    </Card>
  );
}
