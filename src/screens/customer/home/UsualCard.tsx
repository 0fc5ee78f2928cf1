import {View} from 'react-native';
import type {Booking} from '../../../../domain/model/booking';
import {ArtTile, Caption, Column, Gradient, Row, Text} from '../../../components';
import {useBooking, useVisit} from '../../../hooks/useBookings';
import {useUsual} from '../../../hooks/useCustomer';
import {useRebookTerms} from '../../../hooks/useRebookTerms';
import {useWords} from '../../../hooks/useWords';
import {GUTTER, RADIUS, themed, useTheme} from '../../../theme';
import {BookAgainButton} from '../rebook/BookAgainButton';
import {useRebookWords} from '../rebook/useRebookWords';

function Usual({source}: {source: Booking}) {
  const styles = useStyles();
  const {colours} = useTheme();
  const {t, say} = useWords();
  const words = useRebookWords(source, useRebookTerms(source).data);
  // It is all that the sheet still lacks, which then opens without waiting for the network.
  useVisit(source);
  return (
    <View style={styles.card}>
      <Gradient diagonal from={colours.brand} to={colours.deep} />
      <Row>
        <ArtTile art={source.service.art} size={56} />
        <Column grow>
          <Text kind="badge" colour="sunOnBrand" style={styles.eyebrow}>
            {t('rebook.usual')}
          </Text>
          <Text kind="strong" colour="onBrand">
            {say(source.service.name)}
          </Text>
          <Caption colour="onBrand">
            {t('rebook.withAtPrice', {name: words.name, price: words.price})}
          </Caption>
        </Column>
      </Row>
      <Row wrap spread>
        <Column style={styles.when}>
          <Caption colour="onBrand">{words.availability}</Caption>
          {!!words.nextFree && (
            <Text kind="strong" colour="onBrand">
              {words.nextFree}
            </Text>
          )}
        </Column>
        <BookAgainButton small grow look="onBrand" source={source} />
      </Row>
    </View>
  );
}

export function UsualCard() {
  const source = useBooking(useUsual().data?.lastBookingId ?? null).data;
  return source && <Usual key={source.id} source={source} />;
}

const useStyles = themed(({colours, shadow}) => ({
  card: {
    gap: 12,
    padding: GUTTER,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colours.brand,
    boxShadow: shadow,
  },
  eyebrow: {letterSpacing: 0.8, textTransform: 'uppercase'},
  when: {flexGrow: 100, maxWidth: '100%'},
}));
