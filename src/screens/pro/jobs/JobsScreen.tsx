import {useFocusEffect} from '@react-navigation/native';
import {isUnderWay, nextStop, type Stop} from '../../../../domain/pro/agenda';
import {isNewPro, offerState} from '../../../../domain/pro/readiness';
import {Card, EmptyState, Link, Loaded, Problem, Screen, Section} from '../../../components';
import {together} from '../../../hooks/useLive';
import {useNow} from '../../../hooks/useNow';
import {useOffers} from '../../../hooks/useOffers';
import {useOwnProvider, useStops} from '../../../hooks/usePro';
import {useWords} from '../../../hooks/useWords';
import {useOfferDesk} from '../../../store/pro';
import {Bell} from '../../common/alerts/Bell';
import {HealthWarning} from '../HealthWarning';
import {StopCard} from '../StopCard';
import {useTopOnChange} from '../useTopOnChange';
import {Availability} from './Availability';
import {Glance} from './Glance';
import {OfferAnswer} from './OfferAnswer';
import {OfferFacts} from './OfferFacts';
import {SetUp} from './SetUp';

function listOffersHere() {
  useOfferDesk.setState({listed: true});
  return () => useOfferDesk.setState({listed: false});
}

function Stops({title, stops}: {title: string; stops: Stop[]}) {
  const {t, when} = useWords();
  const now = useNow();
  if (stops.length === 0) return null;
  const headingOf = ({kind, at}: Stop) =>
    kind === 'return' ? t('booking.backBy', {time: when.dayAndTime(at)}) : when.dayAndTime(at, now);
  return (
    <Section large title={title}>
      {stops.map(stop => (
        <StopCard key={stop.id} stop={stop} heading={headingOf(stop)} />
      ))}
    </Section>
  );
}

export function JobsScreen() {
  const {t} = useWords();
  const now = useNow();
  const offers = useOffers();
  const day = together(useOwnProvider(), useStops());
  useFocusEffect(listOffersHere);

  const firstOfferId = offers.data?.[0]?.id;
  const scroll = useTopOnChange(firstOfferId);

  return (
    <Screen
      root
      title={t('pro.tabs.jobs')}
      aside={<Bell />}
      offlineText={t('pro.offline.jobs')}
      scrollRef={scroll}
    >
      <Loaded from={day}>
        {([pro, stops]) => {
          const next = nextStop(stops);
          const idle = !firstOfferId && !isNewPro(pro) && stops.every(({done}) => done);
          return (
            <>
              <Availability pro={pro} />
              <Problem text={!!offers.error && t('pro.jobs.offersFailed')}>
                <Link colour="danger" label={t('common.retry')} onPress={offers.retry} />
              </Problem>
              {offers.data?.map(offer => (
                <Card key={offer.id} role="group" aria-label={t('pro.offer.title')}>
                  <OfferFacts offer={offer} />
                  <OfferAnswer offer={offer} />
                </Card>
              ))}
              <HealthWarning pro={pro} />
              <Stops title={t('pro.jobs.now')} stops={stops.filter(isUnderWay)} />
              <Stops title={t('pro.jobs.next')} stops={next ? [next] : []} />
              {isNewPro(pro) ? <SetUp pro={pro} /> : <Glance pro={pro} stops={stops} />}
              {idle && (
                <EmptyState
                  drawing="cup"
                  title={t('pro.jobs.none')}
                  body={t(
                    offerState(pro, now) === 'open' ? 'pro.jobs.noneOpen' : 'pro.jobs.noneClosed',
                  )}
                />
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
