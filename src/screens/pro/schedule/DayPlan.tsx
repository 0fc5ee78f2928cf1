import {Fragment, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {kmBetween} from '../../../../domain/geo/distance';
import {formatPesos} from '../../../../domain/money';
import {payoutOfStops, type Stop} from '../../../../domain/pro/agenda';
import {spanOf} from '../../../../domain/slots';
import {dayOf, MINUTE, type Day} from '../../../../domain/time';
import {Caption, Column, joined, Notice, Row, Section, Text} from '../../../components';
import {useJobVisit} from '../../../hooks/usePro';
import {useWords} from '../../../hooks/useWords';
import {StopCard} from '../StopCard';

const MARGIN = 46;

const endOf = ({at, job}: Stop) => spanOf(at, job.service).end;

/** A line of the day, with its time in the margin. One left over from an earlier day is dated. */
function Line({day, at, children}: {day?: Day; at?: number; children: ReactNode}) {
  const {when} = useWords();
  const [clock, half] = at ? when.time(at).split(' ') : [];
  return (
    <Row gap={6} align="flex-start">
      <Column style={{minWidth: MARGIN * Math.max(1, useWindowDimensions().fontScale)}}>
        {!!at && (
          <>
            <Text kind="strong" style={styles.clock}>
              {clock}
            </Text>
            <Caption>{half}</Caption>
            {dayOf(at) !== day && <Caption colour="danger">{when.date(dayOf(at))}</Caption>}
          </>
        )}
      </Column>
      <Column grow>{children}</Column>
    </Row>
  );
}

function Travel({from, to}: {from: Stop; to: Stop}) {
  const {t, when} = useWords();
  const [here, there] = [useJobVisit(from.job).data, useJobVisit(to.job).data];
  const km = here && there ? Math.round(kmBetween(here.address, there.address)) : 0;
  const minutes = (to.at - endOf(from)) / MINUTE;
  // A job that ended early frees its time, so the next can start within it.
  if (minutes <= 0) return null;
  return (
    <Line>
      <Notice
        bare
        icon="moped-outline"
        text={t(km > 0 ? 'pro.schedule.travel' : 'pro.schedule.gap', {
          length: when.length(minutes),
          km,
        })}
      />
    </Line>
  );
}

/** One day's visits with the travel between them, and the returns that fall due. */
export function DayPlan({day, stops}: {day: Day; stops: Stop[]}) {
  const {t, when} = useWords();
  const visits = stops.filter(({kind}) => kind === 'visit');
  const returns = stops.filter(({kind}) => kind === 'return');
  const {least, exact} = payoutOfStops(stops);
  const pay = least > 0 && (exact ? formatPesos(least) : t('pro.schedule.from', {least}));
  return (
    <>
      <Row spread wrap gap={2} align="baseline">
        <Text
          kind="heading"
          role="heading"
          aria-level={2}
        >{`${when.weekday(day)}, ${when.date(day)}`}</Text>
        <Caption>{joined(t('pro.jobCount', {count: stops.length}), pay)}</Caption>
      </Row>
      {visits.map((stop, place) => {
        const previous = visits[place - 1];
        return (
          <Fragment key={stop.id}>
            {previous && <Travel from={previous} to={stop} />}
            <Line day={day} at={stop.at}>
              <StopCard
                stop={stop}
                more={
                  stop.job.returnBy
                    ? t('pro.schedule.pickUp')
                    : t('pro.schedule.until', {time: when.time(endOf(stop))})
                }
              />
            </Line>
          </Fragment>
        );
      })}
      {returns.length > 0 && (
        <Section title={t('pro.schedule.returns')}>
          {returns.map(stop => (
            <Line key={stop.id} day={day} at={stop.at}>
              <StopCard
                stop={stop}
                more={stop.done ? undefined : t('booking.backBy', {time: when.time(stop.at)})}
              />
            </Line>
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({clock: {marginTop: 14}});
