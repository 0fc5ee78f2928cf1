import {useState} from 'react';
import {addDays, dayOf, daysFrom, type Day} from '../../../../domain/time';
import {Calendar, Sheet} from '../../../components';
import {useWords} from '../../../hooks/useWords';
import {Choice, Stepper} from '../shell/controls';

const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

interface Props {
  chosen: Day | null;
  now: number;
  onPick: (day: Day | null) => void;
  onClose: () => void;
}

/** Any day, past or to come, a month at a time. */
export function DaySheet({chosen, now, onPick, onClose}: Props) {
  const {t, when} = useWords();
  const [month, setMonth] = useState(firstOfMonth(chosen ?? dayOf(now)));
  const turn = (days: number) => () => setMonth(firstOfMonth(addDays(month, days)));
  const label = t('staff.bookings.month');
  return (
    <Sheet
      title={t('common.calendar.title')}
      onClose={onClose}
      footer={<Stepper label={label} value={label} onEarlier={turn(-1)} onLater={turn(31)} />}
    >
      <Choice
        label={t('common.calendar.title')}
        options={[null, ...daysFrom(dayOf(now), 2)]}
        chosen={chosen}
        nameOf={day => (day ? when.day(day, now) : t('staff.bookings.anyDay'))}
        onChoose={onPick}
      />
      <Calendar
        days={daysFrom(month, 31).filter(day => firstOfMonth(day) === month)}
        chosen={chosen ? [chosen] : []}
        onPick={onPick}
      />
    </Sheet>
  );
}
