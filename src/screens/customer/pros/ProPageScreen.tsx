import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ProCard} from '../../../../domain/model/provider';
import {formatPesos} from '../../../../domain/money';
import {firstName} from '../../../../domain/names';
import {
  ArtTile,
  Avatar,
  Badge,
  Button,
  Caption,
  Card,
  Column,
  EmptyState,
  List,
  ListRow,
  Loaded,
  RatingLine,
  ReviewCard,
  Row,
  Screen,
  Section,
  ShowMore,
  Text,
} from '../../../components';
import {useCatalogue} from '../../../hooks/useCatalogue';
import {useCustomer, useVisitsWith} from '../../../hooks/useCustomer';
import {useProCard, useReviews} from '../../../hooks/useProCard';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {BookAgainButton} from '../rebook/BookAgainButton';
import {BlockSheet} from './BlockSheet';
import {FavouriteHeart} from './FavouriteHeart';
import {HealthBadge} from './ProHeading';

function ProPage({pro}: {pro: ProCard}) {
  const {t, say, when} = useWords();
  const navigation = useNavigation();
  const [blocking, setBlocking] = useState(false);
  const visits = useVisitsWith(pro.id);
  const trades = useCatalogue().data?.filter(({id}) => pro.categoryIds.includes(id));
  const blocked = useCustomer().data?.blockedProviderIds.includes(pro.id);
  const last = blocked ? undefined : visits.data?.[0];

  const header = (
    <Column gap={12}>
      <Card gap={8}>
        <Column align="center" gap={4}>
          <Avatar name={pro.name} photo={pro.photo} size={96} />
          <Text kind="title" align="center">
            {pro.name}
          </Text>
          {!!pro.businessName && (
            <Text colour="muted" align="center">
              {pro.businessName}
            </Text>
          )}
          <RatingLine pro={pro} more={trades?.map(({name}) => say(name)).join(', ')} />
          <Row wrap gap={6}>
            <HealthBadge pro={pro} />
            {blocked && <Badge tone="danger" label={t('rewards.blocked.badge')} />}
          </Row>
        </Column>
      </Card>
      {!!visits.data?.length && (
        <Section title={t('rewards.pro.visits')}>
          <Card list>
            {visits.data.map(({id, service, day, total}) => (
              <ListRow
                key={id}
                leading={<ArtTile art={service.art} size={40} />}
                title={say(service.name)}
                detail={`${when.dateWithYear(day)} · ${formatPesos(total)}`}
                onPress={() => navigation.navigate('Booking', {bookingId: id})}
              />
            ))}
            <ShowMore onPress={visits.loadMore} />
            {!blocked && (
              <Button
                small
                look="plainDanger"
                label={t('rewards.blocked.open')}
                onPress={() => setBlocking(true)}
              />
            )}
          </Card>
        </Section>
      )}
      <Text kind="strong" role="heading" aria-level={2}>
        {t('rewards.pro.reviews')}
      </Text>
    </Column>
  );

  return (
    <Screen
      fixed
      title={t('rewards.pro.title')}
      aside={last && <FavouriteHeart bare={false} providerId={pro.id} />}
      footer={last && <BookAgainButton source={last} />}
    >
      <List
        from={useReviews(pro.id)}
        header={header}
        empty={<Caption>{t('rewards.pro.noReviews')}</Caption>}
      >
        {review => <ReviewCard review={review} />}
      </List>
      {blocking && (
        <BlockSheet
          providerId={pro.id}
          name={firstName(pro.name)}
          onClose={() => setBlocking(false)}
        />
      )}
    </Screen>
  );
}

export function ProPageScreen({route, navigation}: RouteProps<'ProPage'>) {
  const {t} = useWords();
  const card = useProCard(route.params.providerId);
  if (card.data) return <ProPage pro={card.data} />;
  return (
    <Screen title={t('rewards.pro.title')}>
      <Loaded from={card}>
        {() => (
          <EmptyState
            drawing="search"
            title={t('rebook.cannot.left')}
            body={t('rebook.anotherCan')}
            action={{
              label: t('booking.seeServices'),
              onPress: () => navigation.popTo('CustomerTabs', {screen: 'Home'}),
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
