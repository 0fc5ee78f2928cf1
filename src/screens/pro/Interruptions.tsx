import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {JobNews} from '../../../domain/pro/jobNews';
import {
  Button,
  Caption,
  Card,
  Column,
  Icon,
  Row,
  Sheet,
  Text,
  type IconName,
} from '../../components';
import {useArrivals} from '../../hooks/useArrivals';
import {useOpenBookings} from '../../hooks/useBookings';
import {useOffers} from '../../hooks/useOffers';
import {useJobNews} from '../../hooks/usePro';
import {useWords} from '../../hooks/useWords';
import {platform} from '../../platform/current';
import {usePreferences} from '../../store/preferences';
import {useOfferDesk} from '../../store/pro';
import type {Tone} from '../../theme';
import {OfferAnswer} from './jobs/OfferAnswer';
import {OfferFacts} from './jobs/OfferFacts';
import {TapGuard} from './TapGuard';

const NEWS_LOOKS: Record<JobNews['kind'], [Tone, IconName]> = {
  cancelled: ['danger', 'calendar-remove-outline'],
  jobTakenAway: ['danger', 'account-switch-outline'],
  jobMoved: ['warning', 'calendar-clock-outline'],
  jobAssigned: ['success', 'calendar-plus'],
};

function NewsCard({item: {kind, booking}, onOpen}: {item: JobNews; onOpen: () => void}) {
  const {t, say, when} = useWords();
  const navigation = useNavigation();
  const stillTheirs = useOpenBookings().data?.some(({id}) => id === booking.id);
  const [tone, icon] = NEWS_LOOKS[kind];
  function open() {
    onOpen();
    navigation.navigate('Booking', {bookingId: booking.id});
  }
  return (
    <Card tone={tone}>
      <Row align="flex-start">
        <Icon name={icon} size={28} colour={tone} />
        <Column grow gap={2}>
          <Text kind="heading" colour={tone}>
            {t(`pro.news.${kind}.title`)}
          </Text>
          <Text>{t(`pro.news.${kind}.body`, {time: when.dayAndTime(booking.scheduledAt)})}</Text>
          <Caption>{`${say(booking.name)} · ${booking.code}`}</Caption>
        </Column>
      </Row>
      {stillTheirs && <Button small look="onBrand" label={t('pro.news.open')} onPress={open} />}
    </Card>
  );
}

function Acknowledge({onPress}: {onPress: () => void}) {
  return (
    <TapGuard>
      <Button label={useWords().t('pro.news.acknowledge')} onPress={onPress} />
    </TapGuard>
  );
}

function chime() {
  if (!usePreferences.getState().muted) platform().chime();
}

const forgetLoss = () => useOfferDesk.setState({lostBecause: null});

/** What rises over any screen, one at a time: an Accept that lost, a changed job, a new offer. */
export function Interruptions() {
  const {t} = useWords();
  const {listed, lostBecause} = useOfferDesk();
  const {news, acknowledge} = useJobNews();
  const offers = useOffers().data;
  const [seen, setSeen] = useState<string[]>([]);
  const offer = offers?.find(({id}) => !seen.includes(id));
  if (offer && listed) setSeen([...seen, offer.id]);
  useArrivals(offers, chime);
  useArrivals(news.slice(-1), chime);

  if (lostBecause) {
    return (
      <Sheet
        unprompted
        title={t('pro.offer.lost')}
        onClose={forgetLoss}
        footer={<Acknowledge onPress={forgetLoss} />}
      >
        <Text>{lostBecause}</Text>
      </Sheet>
    );
  }
  if (news.length > 0) {
    const acknowledgeAll = () => acknowledge(news);
    return (
      <Sheet
        unprompted
        title={t('pro.news.title')}
        onClose={acknowledgeAll}
        footer={<Acknowledge key={news.length} onPress={acknowledgeAll} />}
      >
        {news.map(item => (
          <NewsCard key={item.id} item={item} onOpen={() => acknowledge([item])} />
        ))}
      </Sheet>
    );
  }
  if (!offer) return null;
  return (
    <Sheet
      unprompted
      title={t('pro.offer.title')}
      onClose={() => setSeen([...seen, offer.id])}
      footer={<OfferAnswer key={offer.id} offer={offer} />}
    >
      <OfferFacts offer={offer} />
    </Sheet>
  );
}
