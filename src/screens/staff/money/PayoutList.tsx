import {use, useState} from 'react';
import {weekHasEnded} from '../../../../domain/console/payouts';
import {jobCount, payoutSchema, type Payout} from '../../../../domain/model/earnings';
import {formatPesos} from '../../../../domain/money';
import {addDays, dayOf, weekOf, type Day} from '../../../../domain/time';
import {
  Button,
  Caption,
  Card,
  Column,
  EmptyState,
  joined,
  Link,
  List,
  Loaded,
  Notice,
  ProAvatar,
  Problem,
  Row,
  Text,
} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {
  useFreshAnswer,
  useNames,
  useOldestUnpaidWeek,
  useWeekPayouts,
} from '../../../hooks/useConsole';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import {platform} from '../../../platform/current';
import {Stepper} from '../shell/controls';
import {Item, OpenRoute} from '../shell/Item';
import {Filters, Pane} from '../shell/Pane';
import {PayoutBadge, weekText} from './PayoutPane';

function WeekSummary({week, payouts}: {week: Day; payouts: Payout[]}) {
  const {t} = useWords();
  const totals = useFreshAnswer('weekTotals', {week}, payouts);
  const csv = useCall('staff', 'payoutsCsv', text =>
    platform().saveCsv(`ginhawa-payouts-${week}.csv`, text),
  );
  return (
    <Loaded from={totals} rows={1}>
      {({total, unpaid}) => (
        <Card>
          <Row spread wrap>
            <Column>
              <Text kind="title">{formatPesos(total)}</Text>
              <Caption>{t('staff.payouts.left', {unpaid})}</Caption>
            </Column>
            <Button
              small
              icon="download"
              label={t('staff.payouts.csv')}
              busy={csv.busy}
              onPress={() => csv.run({week})}
            />
          </Row>
          <Problem text={csv.error} />
        </Card>
      )}
    </Loaded>
  );
}

function PayoutItem({payout, now}: {payout: Payout; now: number}) {
  const {t} = useWords();
  const {week, providerId, total, earnings} = payout;
  const name = useNames([providerId])(providerId);
  return (
    <Item
      to={['StaffPayout', {week, providerId}]}
      picture={<ProAvatar id={providerId} name={name} />}
      title={name}
      detail={joined(formatPesos(total), t('staff.payouts.jobs', {count: jobCount(earnings)}))}
      badge={<PayoutBadge payout={payout} now={now} />}
    />
  );
}

export function PayoutList() {
  const words = useWords();
  const {t} = words;
  const now = useNow();
  const opened = payoutSchema.pick({week: true}).safeParse(use(OpenRoute)?.params).data;
  const [week, setWeek] = useState(weekOf(opened?.week ?? addDays(dayOf(now), -7)));
  const payouts = useWeekPayouts(week);
  const oldest = useOldestUnpaidWeek();
  const turn = (days: number) => () => setWeek(addDays(week, days));

  return (
    <Pane section="pushed" fixed title={t('staff.sections.Payouts')}>
      <Filters>
        <Stepper
          label={t('staff.payouts.week')}
          value={weekText(words, week)}
          onEarlier={turn(-7)}
          onLater={weekHasEnded(week, now) && turn(7)}
        />
        {oldest !== undefined && oldest < week && (
          <Notice tone="warning" text={t('staff.payouts.older', {week: weekText(words, oldest)})}>
            <Link label={t('staff.show')} onPress={() => setWeek(oldest)} />
          </Notice>
        )}
      </Filters>
      <List
        from={payouts}
        header={
          payouts.data?.length ? <WeekSummary week={week} payouts={payouts.data} /> : undefined
        }
        empty={
          <EmptyState
            drawing="calendar"
            title={t('staff.payouts.empty')}
            body={t('staff.payouts.emptyBody')}
          />
        }
      >
        {payout => <PayoutItem payout={payout} now={now} />}
      </List>
    </Pane>
  );
}
