import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Booking} from '../../../../domain/model/booking';
import {COMPLAINT_TAGS, PRAISE_TAGS, type Verdict} from '../../../../domain/model/rating';
import {MAX_COMMENT_LENGTH, POOR_STARS, RATING_EDIT_LIFE} from '../../../../domain/policy';
import {canRate} from '../../../../domain/ratings';
import {dayOf} from '../../../../domain/time';
import {
  Button,
  Caption,
  Card,
  CheckRow,
  Chip,
  ChipGroup,
  Column,
  Field,
  fits,
  Icon,
  ProAvatar,
  Problem,
  Row,
  Screen,
  Section,
  STARS,
  Text,
  Touchable,
} from '../../../components';
import type {Progress} from '../../../hooks/useAction';
import {useNow} from '../../../hooks/useNow';
import {useRatingDraft} from '../../../hooks/useRating';
import {useWords} from '../../../hooks/useWords';

interface Props {
  booking: Booking;
  name: string;
  earlier: Verdict | null;
  wasFavourite: boolean;
  progress: Progress;
  onSend: (verdict: Verdict, favourite: boolean) => unknown;
}

const tagsFor = (stars: number): readonly Verdict['tags'][number][] =>
  stars > 0 && stars <= POOR_STARS + 1 ? COMPLAINT_TAGS : PRAISE_TAGS;

export function RateForm({booking, name, earlier, wasFavourite, progress, onSend}: Props) {
  const {t, say, when} = useWords();
  const now = useNow();
  const [{stars, tags: picked, comment}, change] = useRatingDraft(booking.id, earlier);
  const [favourite, setFavourite] = useState(wasFavourite);
  const [tried, setTried] = useState(false);
  const offered = tagsFor(stars);
  const tags = offered.filter(tag => picked.includes(tag));
  const tagsTitle = t(offered === PRAISE_TAGS ? 'rewards.rate.praise' : 'rewards.rate.complaints');
  const word = STARS.find(star => star === stars);
  const open = canRate(booking, now);

  function send() {
    setTried(true);
    if (stars > 0 && fits(comment, MAX_COMMENT_LENGTH)) onSend({stars, tags, comment}, favourite);
  }

  const until = when.day(dayOf((booking.ratedAt ?? now) + RATING_EDIT_LIFE));
  const footer = (
    <>
      <Problem text={progress.error ?? (tried && !stars && t('rewards.rate.starsMissing'))} />
      <Caption align="center">
        {open ? t('rewards.rate.editable', {day: until}) : t('refusals.ratingClosed')}
      </Caption>
      <Button label={t('rewards.rate.send')} disabled={!open} busy={progress.busy} onPress={send} />
    </>
  );

  return (
    <Screen title="" footer={footer}>
      <Column align="center" gap={6}>
        <ProAvatar id={booking.providerId} name={name} size={96} />
        <Text kind="title" align="center" role="heading" aria-level={1}>
          {t('rewards.rate.title', {name})}
        </Text>
        <Caption align="center">{`${say(booking.service.name)} · ${when.day(booking.day, now)}`}</Caption>
        <Row gap={0} role="radiogroup" aria-label={t('rewards.rate.open')}>
          {STARS.map(star => (
            <Touchable
              key={star}
              role="radio"
              aria-checked={star === stars}
              aria-label={t('common.stars', {average: star})}
              onPress={() => change({stars: star})}
              style={styles.star}
            >
              <Icon name={star <= stars ? 'star' : 'star-outline'} size={46} colour="star" />
            </Touchable>
          ))}
        </Row>
        <Text kind="strong" colour={word ? 'text' : 'muted'}>
          {t(word ? `rewards.rate.words.${word}` : 'rewards.rate.tap')}
        </Text>
      </Column>
      <Section title={tagsTitle}>
        <ChipGroup many label={tagsTitle}>
          {offered.map(tag => (
            <Chip
              many
              key={tag}
              label={t(`common.tags.${tag}`)}
              selected={tags.includes(tag)}
              onPress={() =>
                change({
                  tags: tags.includes(tag)
                    ? picked.filter(other => other !== tag)
                    : [...picked, tag],
                })
              }
            />
          ))}
        </ChipGroup>
      </Section>
      <Field
        multiline
        hideLabel
        label={t('rewards.rate.comment')}
        placeholder={t('rewards.rate.comment')}
        hint={t('rewards.rate.anonymous')}
        limit={MAX_COMMENT_LENGTH}
        value={comment}
        onChangeText={text => change({comment: text})}
      />
      <Card list>
        <CheckRow
          icon="heart"
          title={t('rewards.rate.favourite', {name})}
          detail={t('rewards.rate.favouriteDetail')}
          checked={favourite}
          onChange={setFavourite}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({star: {padding: 3}});
