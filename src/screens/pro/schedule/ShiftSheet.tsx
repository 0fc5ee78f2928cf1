import {useState} from 'react';
import type {Provider, Shift} from '../../../../domain/model/provider';
import {SLOT_MINUTES} from '../../../../domain/policy';
import {DAY, MINUTE, weekdayOf, type Day} from '../../../../domain/time';
import {CheckRow, Chip, ChipGroup, SaveButton, Section, Sheet, Strip} from '../../../components';
import {useSaveSettings} from '../../../hooks/usePro';
import {useWords} from '../../../hooks/useWords';
import {JobsStay} from './JobsStay';

const MIDNIGHT = DAY / MINUTE;
const MARKS = Array.from({length: MIDNIGHT / SLOT_MINUTES + 1}, (_, slot) => slot * SLOT_MINUTES);

const KINDS = ['all', 'part', 'off'] as const;
const FIRST_CHOICE = {all: {from: 0, to: MIDNIGHT}, part: {from: 8 * 60, to: 18 * 60}, off: null};

export function kindOfShift(shift: Shift | null): (typeof KINDS)[number] {
  if (!shift) return 'off';
  return shift.to - shift.from === MIDNIGHT ? 'all' : 'part';
}

interface TimesProps {
  label: string;
  minutes: number[];
  chosen: number;
  onPick: (minute: number) => void;
}

function Times({label, minutes, chosen, onPick}: TimesProps) {
  const words = useWords();
  return (
    <Section title={label}>
      <Strip label={label} items={minutes} chosen={chosen} width={88}>
        {minute => (
          <Chip
            grow
            label={words.when.clock(minute)}
            selected={minute === chosen}
            onPress={() => onPick(minute)}
          />
        )}
      </Strip>
    </Section>
  );
}

/** The working hours of `day`'s weekday. */
export function ShiftSheet({pro, day, onClose}: {pro: Provider; day: Day; onClose: () => void}) {
  const {t, when} = useWords();
  const weekday = weekdayOf(day);
  const [shift, setShift] = useState(pro.hours[weekday] ?? null);
  const [everyDay, setEveryDay] = useState(false);
  const save = useSaveSettings(onClose);
  const hours = pro.hours.map((old, each) =>
    each === weekday || (everyDay && shift && old) ? shift : old,
  );

  return (
    <Sheet
      title={when.weekday(day)}
      onClose={onClose}
      footer={<SaveButton progress={save} onPress={() => save.run({hours})} />}
    >
      <ChipGroup label={when.weekday(day)} columns={KINDS.length}>
        {KINDS.map(kind => {
          const selected = kind === kindOfShift(shift);
          return (
            <Chip
              key={kind}
              grow
              label={t(`pro.hours.kind.${kind}`)}
              selected={selected}
              onPress={() => selected || setShift(FIRST_CHOICE[kind])}
            />
          );
        })}
      </ChipGroup>
      {shift && kindOfShift(shift) === 'part' && (
        <>
          <Times
            label={t('pro.hours.from')}
            minutes={MARKS.slice(0, -1)}
            chosen={shift.from}
            onPick={from => setShift({from, to: from < shift.to ? shift.to : MIDNIGHT})}
          />
          <Times
            label={t('pro.hours.to')}
            minutes={MARKS.filter(minute => minute > shift.from)}
            chosen={shift.to}
            onPick={to => setShift({...shift, to})}
          />
        </>
      )}
      {shift && (
        <CheckRow light title={t('pro.hours.everyDay')} checked={everyDay} onChange={setEveryDay} />
      )}
      <JobsStay pro={{...pro, hours}} />
    </Sheet>
  );
}
