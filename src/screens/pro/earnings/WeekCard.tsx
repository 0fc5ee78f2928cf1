import {StyleSheet} from 'react-native';
import {formatPesos} from '../../../../domain/money';
import {jobCount} from '../../../../domain/model/earnings';
import {dailyTotals, payDay, type Week} from '../../../../domain/pro/weeks';
import {addDays, dayOf} from '../../../../domain/time';
import {
  Badge,
  Caption,
  Card,
  Column,
  IconButton,
  joined,
  Notice,
  Row,
  Text,
} from '../../../components';
import {BarChart} from '../../../components/BarChart';
import {useNow} from '../../../hooks/useNow';
import {useWords, type Words} from '../../../hooks/useWords';

/** "4 to 10 Jan", or "28 Dec to 3 Jan". */
export function weekName({t, when}: Words, {week}: Week): string {
  const sunday = addDays(week, 6);
  const from = when.month(week) === when.month(sunday) ? when.dayNumber(week) : when.date(week);
  return t('common.span', {from, to: when.date(sunday)});
}

export function PayBadge({week}: {week: Week}) {
  const {t} = useWords();
  return week.paidAt === null ? (
    <Badge tone="warning" label={t('pro.earnings.due')} />
  ) : (
    <Badge tone="success" icon="check" label={t('pro.earnings.paid')} />
  );
}

interface Props {
  week: Week;
  earlier?: Week;
  later?: Week;
  onTurn: (week: Week) => void;
}

export function WeekCard({week, earlier, later, onTurn}: Props) {
  const words = useWords();
  const {t, when} = words;
  const now = useNow();
  const {paidAt, reference} = week;
  const bars = dailyTotals(week).map(({day, total}) => ({
    label: when.weekdayShort(day),
    value: total,
    spoken: `${when.weekday(day)}, ${formatPesos(total)}`,
    marked: day === dayOf(now),
  }));
  const due =
    paidAt === null && week.total > 0 && t('pro.earnings.dueOn', {day: when.day(payDay(week))});
  const turn = (to?: Week) => ({disabled: !to, onPress: () => to && onTurn(to)});

  return (
    <Card>
      <Column>
        <Row gap={0} style={styles.pager}>
          <IconButton
            bare
            icon="chevron-left"
            label={t('pro.earnings.previous')}
            {...turn(earlier)}
          />
          <Text grow kind="strong" align="center" role="heading" aria-level={2}>
            {weekName(words, week)}
          </Text>
          <IconButton bare icon="chevron-right" label={t('pro.earnings.next')} {...turn(later)} />
        </Row>
        <Text kind="display" align="center">
          {formatPesos(week.total)}
        </Text>
        <Caption align="center">
          {joined(t('pro.jobCount', {count: jobCount(week.earnings)}), due)}
        </Caption>
      </Column>
      <BarChart label={t('pro.earnings.byDay')} bars={bars} />
      <Notice
        tone="success"
        icon="check-circle-outline"
        text={
          paidAt !== null && t('pro.earnings.paidOn', {day: when.day(dayOf(paidAt)), reference})
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({pager: {marginTop: -8, marginHorizontal: -8}});
