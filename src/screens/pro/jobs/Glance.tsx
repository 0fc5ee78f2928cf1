import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {Provider} from '../../../../domain/model/provider';
import {formatPesos} from '../../../../domain/money';
import {stopsOn, type Stop} from '../../../../domain/pro/agenda';
import {weeksOf} from '../../../../domain/pro/weeks';
import {dayOf} from '../../../../domain/time';
import {Caption, Card, Icon, Row, Text} from '../../../components';
import {useNow} from '../../../hooks/useNow';
import {useOwnPayouts} from '../../../hooks/usePro';
import {useWords} from '../../../hooks/useWords';

interface TileProps {
  figure: string;
  label: string;
  star?: boolean;
  onPress: () => void;
}

const Tile = ({figure, label, star, onPress}: TileProps) => (
  <Card gap={0} onPress={onPress} style={styles.tile}>
    <Row gap={3}>
      {star && <Icon name="star" size={17} colour="star" />}
      <Text kind="strong">{figure}</Text>
    </Row>
    <Caption align="center">{label}</Caption>
  </Card>
);

/** Today's jobs, this week's earnings and the rating, each leading to its own screen. */
export function Glance({pro, stops}: {pro: Provider; stops: Stop[]}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const now = useNow();
  const count = stopsOn(stops, dayOf(now), now).length;
  const payouts = useOwnPayouts().data;
  return (
    <Row wrap gap={8} align="stretch">
      <Tile
        figure={String(count)}
        label={t('pro.jobs.today', {count})}
        onPress={() => navigation.navigate('ProTabs', {screen: 'Schedule'})}
      />
      <Tile
        figure={payouts ? formatPesos(weeksOf(payouts, now)[0].total) : '…'}
        label={t('pro.jobs.thisWeek')}
        onPress={() => navigation.navigate('ProTabs', {screen: 'Earnings'})}
      />
      <Tile
        star
        figure={pro.ratingCount ? pro.ratingAvg.toFixed(1) : t('common.newPro')}
        label={t('pro.ratings', {count: pro.ratingCount})}
        onPress={() => navigation.navigate('MyReviews')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, alignItems: 'center', paddingHorizontal: 6, paddingVertical: 12},
});
