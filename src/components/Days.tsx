import {StyleSheet, View} from 'react-native';
import {dayOf, weekdayOf, daysFrom, weekOf, type Day} from '../../domain/time';
import {useWords} from '../hooks/useWords';
import {Chip} from './Chip';
import {Row, Section} from './Layout';
import {Strip} from './Strip';
import {Caption} from './Text';

interface Props {
  days: Day[];
  onPick: (day: Day) => void;
  isOff?: (day: Day) => boolean;
}

export function DayStrip({
  days,
  chosen,
  now,
  onPick,
  isOff,
}: Props & {chosen: Day | null; now: number}) {
  const {t, when} = useWords();
  return (
    <Strip label={t('common.calendar.title')} items={days} chosen={chosen} width={62}>
      {day => (
        <Chip
          grow
          above={day === dayOf(now) ? when.day(day, now) : when.weekdayShort(day)}
          label={when.dayNumber(day)}
          aria-label={when.day(day)}
          selected={day === chosen}
          disabled={isOff?.(day)}
          onPress={() => onPick(day)}
          style={styles.date}
        />
      )}
    </Strip>
  );
}

/** Month grids over a run of consecutive days. With `many`, any number can be chosen. */
export function Calendar({
  days,
  chosen,
  many,
  onPick,
  isOff,
}: Props & {chosen: Day[]; many?: boolean}) {
  const {when} = useWords();
  const firsts = days.filter((day, index) => index === 0 || day.endsWith('-01'));

  return firsts.map(first => (
    <Section key={first} title={`${when.month(first)} ${first.slice(0, 4)}`}>
      <Row wrap gap={0}>
        {daysFrom(weekOf(first), 7).map(day => (
          <Caption key={day} aria-hidden align="center" style={styles.cell}>
            {when.weekdayShort(day)}
          </Caption>
        ))}
        <View style={{width: `${weekdayOf(first) * SEVENTH}%`}} />
        {days
          .filter(day => day.slice(0, 7) === first.slice(0, 7))
          .map(day => (
            <View key={day} style={styles.cell}>
              <Chip
                label={when.dayNumber(day)}
                aria-label={when.day(day)}
                many={many}
                selected={chosen.includes(day)}
                disabled={isOff?.(day)}
                onPress={() => onPick(day)}
                style={styles.date}
              />
            </View>
          ))}
      </Row>
    </Section>
  ));
}

const SEVENTH = 14.28;

const styles = StyleSheet.create({
  cell: {width: `${SEVENTH}%`, padding: 2},
  date: {minWidth: 0, paddingHorizontal: 0},
});
