import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {Booking} from '../../../../domain/model/booking';
import {
  ArtTile,
  Caption,
  Card,
  Column,
  EmptyState,
  List,
  Row,
  Screen,
  Text,
} from '../../../components';
import {useBooking} from '../../../hooks/useBookings';
import {useFavourites, useRegular} from '../../../hooks/useCustomer';
import {useRebookTerms} from '../../../hooks/useRebookTerms';
import {useWords} from '../../../hooks/useWords';
import {BookAgainButton} from '../rebook/BookAgainButton';
import {useRebookWords} from '../rebook/useRebookWords';
import {FavouriteHeart} from './FavouriteHeart';
import {ProHeading} from './ProHeading';

function LastService({source}: {source: Booking}) {
  const {say} = useWords();
  const words = useRebookWords(source, useRebookTerms(source).data);
  return (
    <>
      <Card tone="muted" style={styles.service}>
        <Row>
          <ArtTile art={source.service.art} size={44} />
          <Column grow>
            <Text kind="strong">{say(source.service.name)}</Text>
            <Caption>
              {[words.price, ...source.service.addOns.map(({name}) => say(name))].join(' · ')}
            </Caption>
          </Column>
        </Row>
      </Card>
      <Row wrap spread>
        <Column style={styles.when}>
          <Caption>{words.availability}</Caption>
          {!!words.nextFree && <Text kind="strong">{words.nextFree}</Text>}
        </Column>
        <BookAgainButton small grow source={source} />
      </Row>
    </>
  );
}

function Favourite({providerId}: {providerId: string}) {
  const {t} = useWords();
  const regular = useRegular(providerId).data;
  const source = useBooking(regular?.lastBookingId ?? null).data;
  return (
    <Card>
      <ProHeading
        providerId={providerId}
        name={source?.providerName}
        more={regular ? t('rebook.visits', {count: regular.visits}) : undefined}
        aside={<FavouriteHeart providerId={providerId} />}
      />
      {source && <LastService source={source} />}
    </Card>
  );
}

export function FavouritesScreen() {
  const {t} = useWords();
  const navigation = useNavigation();
  const book = {
    label: t('booking.book'),
    onPress: () => navigation.navigate('CustomerTabs', {screen: 'Home'}),
  };
  return (
    <Screen root fixed title={t('booking.tabs.favourites')}>
      <List
        from={useFavourites()}
        empty={
          <EmptyState
            drawing="heart"
            title={t('rewards.favourite.none')}
            body={t('rewards.favourite.noneBody')}
            action={book}
          />
        }
      >
        {({id}) => <Favourite providerId={id} />}
      </List>
    </Screen>
  );
}

const styles = StyleSheet.create({service: {padding: 9}, when: {flexGrow: 100, maxWidth: '100%'}});
