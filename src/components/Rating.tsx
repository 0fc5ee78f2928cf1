import type {ProCard} from '../../domain/model/provider';
import type {Review} from '../../domain/model/rating';
import {useWords} from '../hooks/useWords';
import {Badge} from './Badge';
import {Card} from './Card';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Caption, Text} from './Text';

export const STARS = [1, 2, 3, 4, 5] as const;

/** A star and "4.9 (212)", with whatever else belongs on that line. */
export function RatingLine({
  pro,
  more,
}: {
  pro: Pick<ProCard, 'ratingAvg' | 'ratingCount'>;
  more?: string;
}) {
  const {t} = useWords();
  const rating = pro.ratingCount
    ? `${pro.ratingAvg.toFixed(1)} (${pro.ratingCount})`
    : t('common.newPro');
  return (
    <Row gap={3} align="flex-start">
      <Icon name="star" size={17} colour="star" />
      <Caption>{more ? `${rating} · ${more}` : rating}</Caption>
    </Row>
  );
}

export function Stars({stars}: {stars: number}) {
  return (
    <Row gap={0} accessible role="img" aria-label={useWords().t('common.stars', {average: stars})}>
      {STARS.map(star => (
        <Icon key={star} name={star <= stars ? 'star' : 'star-outline'} size={18} colour="star" />
      ))}
    </Row>
  );
}

export function ReviewCard({review}: {review: Review}) {
  const {t, say, when} = useWords();
  return (
    <Card gap={8}>
      <Row spread wrap>
        <Stars stars={review.stars} />
        <Caption>{`${say(review.categoryName)} · ${when.month(review.week)} ${review.week.slice(0, 4)}`}</Caption>
      </Row>
      {!!review.comment && <Text>{review.comment}</Text>}
      {review.tags.length > 0 && (
        <Row wrap gap={6}>
          {review.tags.map(tag => (
            <Badge key={tag} tone="muted" label={t(`common.tags.${tag}`)} />
          ))}
        </Row>
      )}
    </Card>
  );
}
