import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Overview} from '../../../../domain/api/staff';
import {formatPesos} from '../../../../domain/money';
import {MINUTE} from '../../../../domain/time';
import {
  Caption,
  Card,
  Column,
  Divider,
  Fact,
  Icon,
  Loaded,
  Row,
  Text,
  type IconName,
} from '../../../components';
import {BarChart} from '../../../components/BarChart';
import {useFreshAnswer} from '../../../hooks/useConsole';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import {Choice} from '../shell/controls';
import {Pane} from '../shell/Pane';

type By = 'day' | 'week';

const REFRESH = 5 * MINUTE;
const FORMATS = {bookings: String, takings: formatPesos};

type Measure = keyof typeof FORMATS;

const percent = (part: number, whole: number) =>
  whole > 0 ? `${Math.round((100 * part) / whole)}%` : '–';

const Figure = ({
  icon,
  label,
  value,
  detail,
}: {
  icon: IconName;
  label: string;
  value: string;
  detail: string;
}) => (
  <Card gap={4} style={styles.figure}>
    <Row gap={6}>
      <Icon name={icon} size={18} colour="primary" />
      <Text kind="label" colour="muted">
        {label}
      </Text>
    </Row>
    <Text kind="title">{value}</Text>
    <Caption>{detail}</Caption>
  </Card>
);

function Figures({
  overview: {periods, matched, unmatched, completed, repeated},
}: {
  overview: Overview;
}) {
  const {t} = useWords();
  const sumOf = (measure: Measure) =>
    FORMATS[measure](periods.reduce((sum, period) => sum + period[measure], 0));
  const searches = matched + unmatched;
  return (
    <Row wrap align="stretch" style={styles.grid}>
      <Figure
        icon="calendar-check-outline"
        label={t('staff.overview.bookings')}
        value={sumOf('bookings')}
        detail={t('staff.overview.completed', {completed})}
      />
      <Figure
        icon="wallet-outline"
        label={t('staff.overview.takings')}
        value={sumOf('takings')}
        detail={t('staff.overview.takingsAre')}
      />
      <Figure
        icon="account-check-outline"
        label={t('staff.overview.matchRate')}
        value={percent(matched, searches)}
        detail={t('staff.overview.matched', {matched, searches})}
      />
      <Figure
        icon="repeat"
        label={t('staff.overview.repeatRate')}
        value={percent(repeated, completed)}
        detail={t('staff.overview.repeated', {repeated, completed})}
      />
    </Row>
  );
}

function Chart({measure, by, periods}: Pick<Overview, 'periods'> & {measure: Measure; by: By}) {
  const {t, when} = useWords();
  const title = t(`staff.overview.${measure}`);
  const bars = periods.map(({first, [measure]: value}, index) => {
    const name =
      by === 'day' ? when.day(first) : t('staff.overview.weekOf', {date: when.date(first)});
    const figure = FORMATS[measure](value);
    return {
      name,
      figure,
      value,
      label: by === 'day' ? when.weekdayShort(first) : when.date(first),
      spoken: `${name}, ${figure}`,
      marked: index === periods.length - 1,
    };
  });
  return (
    <Card style={styles.chart}>
      <Text kind="strong" role="heading" aria-level={2}>
        {title}
      </Text>
      <BarChart label={title} bars={bars} height={140} />
      <Divider />
      <Column gap={6}>
        {bars.map(({name, figure}) => (
          <Fact key={name} label={name} value={figure} />
        ))}
      </Column>
    </Card>
  );
}

export function OverviewPane() {
  const {t} = useWords();
  const [by, setBy] = useState<By>('day');
  return (
    <Pane section="pushed" title={t('staff.sections.Overview')}>
      <Choice<By>
        label={t('staff.show')}
        options={['day', 'week']}
        chosen={by}
        nameOf={each => t(`staff.overview.by.${each}`)}
        onChoose={setBy}
      />
      <Loaded from={useFreshAnswer('overview', {by}, useNow(REFRESH))}>
        {overview => (
          <>
            <Figures overview={overview} />
            <Row wrap align="stretch" style={styles.grid}>
              <Chart measure="bookings" by={by} periods={overview.periods} />
              <Chart measure="takings" by={by} periods={overview.periods} />
            </Row>
          </>
        )}
      </Loaded>
    </Pane>
  );
}

const styles = StyleSheet.create({
  grid: {rowGap: 12},
  figure: {flexGrow: 1, flexShrink: 1, flexBasis: 220},
  chart: {flexGrow: 1, flexShrink: 1, flexBasis: 320},
});
