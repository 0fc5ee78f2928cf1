import {View} from 'react-native';
import {fitsPhase} from '../../../../domain/lifecycle/transitions';
import {addressText} from '../../../../domain/model/address';
import type {Booking} from '../../../../domain/model/booking';
import {
  AnswerFacts,
  Bullets,
  Caption,
  Card,
  Column,
  Divider,
  Icon,
  ListRow,
  Notice,
  RequestPhotos,
  Row,
  Section,
  Text,
  useShare,
} from '../../../components';
import {useHealth, useVisit} from '../../../hooks/useBookings';
import {useCategory} from '../../../hooks/useCatalogue';
import {useWords} from '../../../hooks/useWords';
import {themed} from '../../../theme';
import {Summary} from '../order/Summary';

interface Props {
  booking: Booking;
}

/** A pro has the job, and has not begun it. */
const isExpected = (booking: Booking) => fitsPhase(booking, 'reschedule');

export function DoorCard({booking}: Props) {
  const styles = useStyles();
  const {t, say, when} = useWords();
  const share = useShare();
  const visit = useVisit(booking).data;
  if (!visit || !isExpected(booking)) return null;

  const pass = t('status.gate.text', {
    name: booking.providerName,
    service: say(booking.service.name),
    time: when.dayAndTime(booking.scheduledAt),
    address: addressText(visit.address),
  });
  return (
    <Card list>
      <Row wrap spread style={styles.door}>
        <Column>
          <Text kind="strong">{t('status.door.title')}</Text>
          <Caption>{t('status.door.hint')}</Caption>
        </Column>
        <Row
          gap={6}
          accessible
          role="img"
          aria-label={`${t('status.door.title')} ${[...visit.doorCode].join(' ')}`}
        >
          {[...visit.doorCode].map((digit, place) => (
            <View key={place} style={styles.digit}>
              <Text kind="heading" align="center">
                {digit}
              </Text>
            </View>
          ))}
        </Row>
      </Row>
      <Divider />
      <ListRow
        title={t('status.gate.title')}
        detail={t('status.gate.hint')}
        trailing={<Icon name="share-variant-outline" colour="primary" />}
        onPress={() => share(pass)}
      />
    </Card>
  );
}

export function PrepareCard({booking}: Props) {
  const {t, say} = useWords();
  const lines = useCategory(booking.service.categoryId).data?.prepare;
  if (!lines?.length || !isExpected(booking)) return null;
  return (
    <Section title={t('booking.about.prepare')}>
      <Card>
        <Bullets lines={lines.map(say)} />
      </Card>
    </Section>
  );
}

export function VisitCard({booking}: Props) {
  const {t, say} = useWords();
  const visit = useVisit(booking).data;
  const answers = [...(useHealth(booking).data?.answers ?? []), ...(visit?.answers ?? [])];
  return (
    <Section title={t('status.details')}>
      <Card gap={10}>
        <Summary {...booking} address={visit?.address} notes={visit?.notes} />
        {answers.length > 0 && <Divider />}
        <AnswerFacts answers={answers} />
        {booking.open &&
          answers
            .flatMap(({warnings}) => warnings)
            .map(warning => <Notice key={warning.en} tone="warning" text={say(warning)} />)}
        {visit && <RequestPhotos bookingId={booking.id} photoIds={visit.photoIds} />}
      </Card>
    </Section>
  );
}

const useStyles = themed(({colours}) => ({
  door: {paddingVertical: 10},
  digit: {minWidth: 33, paddingVertical: 9, borderRadius: 10, backgroundColor: colours.sunk},
}));
