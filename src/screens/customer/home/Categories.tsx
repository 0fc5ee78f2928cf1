import {useNavigation} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {Category} from '../../../../domain/model/catalogue';
import {lowestPrice} from '../../../../domain/pricing';
import {beforeCutoff, sameDayKind} from '../../../../domain/slots';
import {
  ArtTile,
  Badge,
  Caption,
  Card,
  Column,
  EmptyState,
  Loaded,
  Row,
  Text,
} from '../../../components';
import {useCatalogue} from '../../../hooks/useCatalogue';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';

const isOffered = ({active, variants}: Category) =>
  active && variants.some(variant => variant.active);

function Grid({categories: [first, ...rest]}: {categories: Category[]}) {
  const {t, say} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const {width, fontScale} = useWindowDimensions();
  if (!first)
    return (
      <EmptyState
        drawing="cup"
        title={t('booking.noServices.title')}
        body={t('booking.noServices.body')}
      />
    );

  const open = ({id}: Category) => navigation.navigate('Service', {categoryId: id});
  const from = (category: Category) => t('booking.from', {price: lowestPrice(category)});
  const today =
    beforeCutoff(now) &&
    first.variants.some(each => each.active && sameDayKind(first, each) === 'visit');
  const cell = {width: width / fontScale >= 320 ? '33.33%' : '50%'} as const;

  return (
    <>
      <Card heavy onPress={() => open(first)} style={styles.first}>
        <Row>
          <ArtTile art={first.art} size={64} />
          <Row grow wrap spread gap={4}>
            <Column style={styles.name}>
              <Text kind="strong">{say(first.name)}</Text>
              <Caption>{from(first)}</Caption>
            </Column>
            {today && <Badge tone="success" icon="lightning-bolt" label={t('booking.untilNoon')} />}
          </Row>
        </Row>
      </Card>
      <Row wrap gap={0} align="stretch" style={styles.grid}>
        {rest.map(category => (
          <Column key={category.id} style={[styles.cell, cell]}>
            <Card heavy gap={0} onPress={() => open(category)} style={styles.tile}>
              <ArtTile art={category.art} size={64} />
              <Text kind="strong" align="center" style={styles.label}>
                {say(category.shortName)}
              </Text>
              <Caption align="center">{from(category)}</Caption>
            </Card>
          </Column>
        ))}
      </Row>
    </>
  );
}

export const Categories = () => (
  <Loaded from={useCatalogue()}>{all => <Grid categories={all.filter(isOffered)} />}</Loaded>
);

const styles = StyleSheet.create({
  first: {padding: 9, paddingRight: 12},
  name: {maxWidth: '100%'},
  grid: {margin: -5},
  cell: {padding: 5},
  tile: {flexGrow: 1, alignItems: 'center', paddingHorizontal: 2, paddingVertical: 9},
  label: {marginTop: 4},
});
