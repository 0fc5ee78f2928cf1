import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {phaseOf} from '../../../domain/lifecycle/phase';
import {localityText} from '../../../domain/model/address';
import {payoutRange} from '../../../domain/pricing';
import {isReached, isUnderWay, type Stop} from '../../../domain/pro/agenda';
import {ArtTile, Caption, Card, Column, joined, PhaseBadge, Row, Text} from '../../components';
import {useWords} from '../../hooks/useWords';
import {UnreadBadge} from '../common/chat/ContactButtons';
import {JobBadges} from './JobBadges';

interface Props {
  stop: Stop;
  /** Its time, over the name. */
  heading?: string;
  /** After the place. */
  more?: string;
}

/** A job in a list: what, where and what it pays. */
export function StopCard({stop, heading, more}: Props) {
  const {say, priceRange} = useWords();
  const navigation = useNavigation();
  const {job} = stop;
  const {payoutMin, payoutMax} = payoutRange(job);
  const ahead = phaseOf(job) === 'assigned' || !(stop.done || isReached(stop));
  return (
    <Card
      gap={10}
      outlined={isUnderWay(stop)}
      onPress={() => navigation.navigate('Booking', {bookingId: job.id})}
    >
      <Row gap={10}>
        <ArtTile art={job.service.art} size={heading ? 52 : 40} />
        <Column grow>
          {!!heading && (
            <Text kind="strong" colour="primary">
              {heading}
            </Text>
          )}
          <Text kind="strong">{say(job.service.name)}</Text>
          <Caption>{joined(localityText(job.locality), more)}</Caption>
        </Column>
      </Row>
      <Row wrap gap={6}>
        {ahead ? <JobBadges job={job} /> : <PhaseBadge booking={job} />}
        <UnreadBadge booking={job} />
        <Text kind="strong" align="right" style={styles.payout}>
          {priceRange(payoutMin, payoutMax)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({payout: {flexGrow: 1}});
