import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {healthValid} from '../../../../domain/matching';
import type {ProCard} from '../../../../domain/model/provider';
import {
  Avatar,
  Badge,
  Caption,
  Column,
  RatingLine,
  Row,
  Text,
  Touchable,
} from '../../../components';
import {useNow} from '../../../hooks/useNow';
import {useProCard} from '../../../hooks/useProCard';
import {useWords} from '../../../hooks/useWords';

export function HealthBadge({pro}: {pro: ProCard}) {
  const {t} = useWords();
  return (
    healthValid(pro, useNow()) && (
      <Badge tone="success" icon="shield-check" label={t('common.healthValid')} />
    )
  );
}

interface Props {
  providerId: string;
  /** Until the card has loaded, and after the pro has left. */
  name?: string | null;
  more?: string;
  aside?: ReactNode;
}

/** A pro's photo, name, rating and health badge, which open their page. */
export function ProHeading({providerId, name, more, aside}: Props) {
  const {t} = useWords();
  const navigation = useNavigation();
  const card = useProCard(providerId).data;
  const hasLeft = name === '' || card === null;
  const shown = card?.name ?? (name || (hasLeft ? t('common.formerUser') : ''));
  return (
    <Row gap={4}>
      <Touchable onPress={() => navigation.navigate('ProPage', {providerId})} style={styles.link}>
        <Avatar name={shown} photo={card?.photo} size={52} />
        <Row grow wrap spread gap={4}>
          <Column style={styles.name}>
            <Text kind="strong">{shown}</Text>
            {!!card?.businessName && <Caption>{card.businessName}</Caption>}
            {card && <RatingLine pro={card} more={more} />}
          </Column>
          {card && !aside && <HealthBadge pro={card} />}
        </Row>
      </Touchable>
      {aside}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10},
  name: {maxWidth: '100%'},
});
