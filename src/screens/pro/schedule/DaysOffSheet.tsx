import {useState} from 'react';
import type {Provider} from '../../../../domain/model/provider';
import {daysFrom, type Day} from '../../../../domain/time';
import {Calendar, SaveButton, Sheet} from '../../../components';
import {useSaveSettings} from '../../../hooks/usePro';
import {useWords} from '../../../hooks/useWords';
import {JobsStay} from './JobsStay';

/** As many as a pro's record holds, which reaches past the days that are open for booking. */
const DAYS_AHEAD = 60;

export function DaysOffSheet({
  pro,
  today,
  onClose,
}: {
  pro: Provider;
  today: Day;
  onClose: () => void;
}) {
  const {t} = useWords();
  const [daysOff, setDaysOff] = useState(pro.daysOff);
  const save = useSaveSettings(onClose);
  const toggle = (day: Day) =>
    setDaysOff(
      daysOff.includes(day) ? daysOff.filter(other => other !== day) : [...daysOff, day].sort(),
    );
  const footer = (
    <>
      <JobsStay pro={{...pro, daysOff}} />
      <SaveButton progress={save} onPress={() => save.run({daysOff})} />
    </>
  );
  return (
    <Sheet title={t('pro.hours.daysOff')} onClose={onClose} footer={footer}>
      <Calendar many days={daysFrom(today, DAYS_AHEAD)} chosen={daysOff} onPick={toggle} />
    </Sheet>
  );
}
