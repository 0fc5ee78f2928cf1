import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {jobCount, type Earning} from '../../../../domain/model/earnings';
import {formatPesos} from '../../../../domain/money';
import {weeksOf, type Week} from '../../../../domain/pro/weeks';
import {dayOf, type Day} from '../../../../domain/time';
import {
  ArtTile,
  Caption,
  Card,
  Column,
  EmptyState,
  Link,
  ListRow,
  Loaded,
  Notice,
  Row,
  Screen,
  Section,
  ShowMore,
  Text,
  Touchable,
} from '../../../components';
import {mapLoading} from '../../../hooks/useLive';
import {useNow} from '../../../hooks/useNow';
import {useOwnPayouts, useOwnProvider} from '../../../hooks/usePro';
import {useWords} from '../../../hooks/useWords';
import {useTopOnChange} from '../useTopOnChange';
import {PayBadge, WeekCard, weekName} from './WeekCard';

/** A job's sum worked out, or staff's reason for setting it. */
function EarningRow({earning}: {earning: Earning}) {
  const {t, say, when} = useWords();
  const navigation = useNavigation();
  const {bookingId, amount, gross, commissionPercent: percent, reason} = earning;
  const how = reason ? t('pro.earnings.byStaff', {reason}) : t('pro.sum', {gross, percent});
  return (
    <Touchable onPress={() => navigation.navigate('Booking', {bookingId})}>
      <Row>
        <ArtTile art={earning.art} size={44} />
        <Column grow>
          <Text kind="strong">{say(earning.name)}</Text>
          <Row gap={8} align="baseline">
            <Caption grow>{`${when.weekdayShort(dayOf(earning.at))} · ${how}`}</Caption>
            <Text kind="strong" colour={amount < 0 ? 'danger' : 'success'}>
              {formatPesos(amount)}
            </Text>
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

export function EarningsScreen() {
  const words = useWords();
  const {t} = words;
  const navigation = useNavigation();
  const now = useNow();
  const payouts = useOwnPayouts();
  const noAccount = useOwnProvider().data?.payoutAccount === null;
  const [chosen, setChosen] = useState<Day>();
  const scroll = useTopOnChange(chosen);

  function show({week}: Week) {
    setChosen(week);
    if (week === payouts.data?.at(-1)?.week) payouts.loadMore?.();
  }

  return (
    <Screen
      root
      title={t('pro.tabs.earnings')}
      offlineText={t('pro.offline.saved')}
      scrollRef={scroll}
    >
      <Notice tone="warning" icon="wallet-outline" text={noAccount && t('pro.earnings.noAccount')}>
        <Link
          colour="warning"
          label={t('pro.tabs.profile')}
          onPress={() => navigation.navigate('ProTabs', {screen: 'Profile'})}
        />
      </Notice>
      <Loaded from={mapLoading(payouts, all => weeksOf(all, now))}>
        {weeks => {
          if (payouts.data?.length === 0) {
            const action = {
              label: t('pro.seeOffers'),
              onPress: () => navigation.navigate('ProTabs', {screen: 'Jobs'}),
            };
            return (
              <EmptyState
                drawing="wallet"
                title={t('pro.earnings.none')}
                body={t('pro.earnings.noneBody')}
                action={action}
              />
            );
          }
          const shown = weeks.find(({week}) => week === chosen) ?? weeks[0];
          const place = weeks.indexOf(shown);
          const earlier = weeks.slice(place + 1);
          return (
            <>
              <WeekCard week={shown} earlier={earlier[0]} later={weeks[place - 1]} onTurn={show} />
              {shown.earnings.length > 0 && (
                <Section large title={t('pro.earnings.jobs')}>
                  <Card gap={14}>
                    {shown.earnings
                      .map((earning, line) => <EarningRow key={line} earning={earning} />)
                      .reverse()}
                  </Card>
                </Section>
              )}
              {earlier.length > 0 && (
                <Section large title={t('pro.earnings.earlier')}>
                  <Card list>
                    {earlier.map(week => (
                      <ListRow
                        key={week.week}
                        title={weekName(words, week)}
                        detail={`${formatPesos(week.total)} · ${t('pro.jobCount', {count: jobCount(week.earnings)})}`}
                        trailing={<PayBadge week={week} />}
                        onPress={() => show(week)}
                      />
                    ))}
                    <ShowMore onPress={payouts.loadMore} />
                  </Card>
                </Section>
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
