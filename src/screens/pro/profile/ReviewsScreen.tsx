import {
  Caption,
  Card,
  Column,
  EmptyState,
  List,
  ReviewCard,
  Screen,
  Stars,
  Text,
} from '../../../components';
import {useOwnProvider} from '../../../hooks/usePro';
import {useReviews} from '../../../hooks/useProCard';
import {useUser} from '../../../hooks/useUser';
import {useWords} from '../../../hooks/useWords';

export function ReviewsScreen() {
  const {t} = useWords();
  const pro = useOwnProvider().data;
  const reviews = useReviews(useUser().id);
  const header = pro?.ratingCount ? (
    <Card>
      <Column align="center" gap={4}>
        <Text kind="display">{pro.ratingAvg.toFixed(1)}</Text>
        <Stars stars={Math.round(pro.ratingAvg)} />
        <Text kind="label">{t('pro.ratings', {count: pro.ratingCount})}</Text>
        <Caption align="center">{t('pro.reviews.why')}</Caption>
      </Column>
    </Card>
  ) : undefined;
  return (
    <Screen fixed title={t('pro.reviews.title')} offlineText={t('pro.offline.saved')}>
      <List
        from={reviews}
        header={header}
        empty={
          <EmptyState
            drawing="heart"
            title={t('pro.reviews.none')}
            body={t('pro.reviews.noneBody')}
          />
        }
      >
        {review => <ReviewCard review={review} />}
      </List>
    </Screen>
  );
}
