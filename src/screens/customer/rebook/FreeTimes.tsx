import {dayOf, midnightBefore, minuteOfDay, startOf} from '../../../../domain/time';
import {Chip, DayStrip, Strip} from '../../../components';
import {useWords} from '../../../hooks/useWords';

interface Props {
  free: number[];
  chosen: number | null;
  now: number;
  onPick: (start: number) => void;
}

/** One pro's free days, and the free starts of the chosen day. */
export function FreeTimes({free, chosen, now, onPick}: Props) {
  const {t, when} = useWords();
  const anchor = chosen ?? free[0] ?? now;
  const startsAfter = (midnight: number) =>
    free.filter(start => midnightBefore(start) === midnight);
  const apart = (start: number) => Math.abs(minuteOfDay(start) - minuteOfDay(anchor));
  /** Another day keeps the hour, or comes as near to it as it can. */
  const pickDay = (day: string) =>
    onPick(
      startsAfter(startOf(day)).reduce((best, start) =>
        apart(start) < apart(best) ? start : best,
      ),
    );

  return (
    <>
      <DayStrip
        days={[...new Set(free.map(midnightBefore))].map(dayOf)}
        chosen={dayOf(anchor)}
        now={now}
        onPick={pickDay}
      />
      <Strip
        label={t('booking.time')}
        items={startsAfter(midnightBefore(anchor))}
        chosen={chosen}
        width={100}
      >
        {start => (
          <Chip
            grow
            label={when.time(start)}
            selected={start === chosen}
            onPress={() => onPick(start)}
          />
        )}
      </Strip>
    </>
  );
}
