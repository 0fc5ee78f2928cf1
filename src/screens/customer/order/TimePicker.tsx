import {memo, useState} from 'react';
import {bookableDays, DAY_PARTS, dayPartOf} from '../../../../domain/slots';
import type {Day} from '../../../../domain/time';
import {
  Calendar,
  Caption,
  Chip,
  ChipGroup,
  Column,
  DayStrip,
  Link,
  Notice,
  Section,
  Sheet,
} from '../../../components';
import {useWords} from '../../../hooks/useWords';
import {useColumns} from './VariantPicker';

interface DayProps {
  day: Day;
  now: number;
  isOff: (day: Day) => boolean;
  onPick: (day: Day) => void;
}

export const DayPicker = memo(function DayPicker({day, now, isOff, onPick}: DayProps) {
  const {t} = useWords();
  const [calendar, setCalendar] = useState(false);
  const days = bookableDays(now);
  function pickFromCalendar(picked: Day) {
    setCalendar(false);
    onPick(picked);
  }
  return (
    <Section
      title={t('booking.day')}
      aside={<Link label={t('common.calendar.open')} onPress={() => setCalendar(true)} />}
    >
      <DayStrip days={days} chosen={day} now={now} isOff={isOff} onPick={onPick} />
      {calendar && (
        <Sheet title={t('common.calendar.title')} onClose={() => setCalendar(false)}>
          <Calendar days={days} chosen={[day]} isOff={isOff} onPick={pickFromCalendar} />
        </Sheet>
      )}
    </Section>
  );
});

interface SlotProps {
  slots: number[];
  taken?: number[];
  chosen: number | null;
  onPick: (start: number) => void;
}

/** A day's starts by morning, afternoon and evening. A struck one can still be asked for. */
function SlotGrid({slots, taken, chosen, onPick}: SlotProps) {
  const {t, when} = useWords();
  const columns = useColumns()(3);
  return DAY_PARTS.map(part => {
    const starts = slots.filter(start => dayPartOf(start) === part);
    return (
      starts.length > 0 && (
        <Column key={part} gap={6}>
          <Caption>{t(`booking.dayPart.${part}`)}</Caption>
          <ChipGroup label={t(`booking.dayPart.${part}`)} columns={columns}>
            {starts.map(start => {
              const time = when.time(start);
              const struck = taken?.includes(start);
              return (
                <Chip
                  grow
                  key={time}
                  label={time}
                  aria-label={struck ? t('booking.slotTaken', {time}) : time}
                  struck={struck}
                  selected={start === chosen}
                  onPress={() => onPick(start)}
                />
              );
            })}
          </ChipGroup>
        </Column>
      )
    );
  });
}

export const Times = memo(function Times({title, ...grid}: SlotProps & {title: string}) {
  const {t} = useWords();
  const {slots, taken} = grid;
  return (
    <Section title={title} aside={<Caption>{t('booking.manilaTime')}</Caption>}>
      <SlotGrid {...grid} />
      <Notice text={slots.length === 0 && t('booking.noSlots')} />
      <Notice bare text={slots.some(slot => taken?.includes(slot)) && t('booking.struck')} />
    </Section>
  );
});
