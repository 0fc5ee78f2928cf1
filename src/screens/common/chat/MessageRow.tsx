import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import type {Booking} from '../../../../domain/model/booking';
import type {Message} from '../../../../domain/model/chat';
import {
  Badge,
  Button,
  Caption,
  Column,
  Icon,
  IconButton,
  Link,
  Row,
  Text,
  Thumbnail,
  Touchable,
  type IconName,
} from '../../../components';
import {useChatPhoto, type ThreadMessage} from '../../../hooks/useChat';
import {useOutbox, type Unsent} from '../../../hooks/useOutbox';
import {useUser} from '../../../hooks/useUser';
import {useWords} from '../../../hooks/useWords';
import {RADIUS, TARGET, themed} from '../../../theme';

const PHOTO_SIDE = 220;
const NARROWEST_PHOTO = 96;

interface Props {
  booking: Booking;
  message: ThreadMessage;
}

function Photo({booking, message, size}: Props & {size: NonNullable<Message['photo']>}) {
  // The sender keeps the copy that they queued, and doesn't pay to download it again.
  const [own] = useState(message.unsent?.photo?.data);
  const fetched = useChatPhoto(booking.id, own ? null : message.id);
  const fit = (side: number) =>
    Math.max(NARROWEST_PHOTO, (side * PHOTO_SIDE) / Math.max(size.width, size.height));
  return (
    <Thumbnail data={own ?? fetched} size={{width: fit(size.width), height: fit(size.height)}} />
  );
}

function Failed({booking: {chatOpen, providerId}, unsent}: {booking: Booking; unsent: Unsent}) {
  const {t} = useWords();
  const styles = useStyles();
  const outbox = useOutbox(state => state.outbox);
  return (
    <Row gap={0} style={styles.line}>
      {chatOpen && providerId ? (
        <Button
          small
          look="plainDanger"
          icon="refresh"
          label={t('chat.failed')}
          style={styles.retry}
          onPress={() => outbox?.retry({...unsent, providerId})}
        />
      ) : (
        <Caption colour="danger">{t('chat.failedClosed')}</Caption>
      )}
      <IconButton
        bare
        icon="trash-can-outline"
        colour="muted"
        label={t('common.remove')}
        onPress={() => outbox?.remove(unsent.id)}
      />
    </Row>
  );
}

const Footnote = ({
  icon,
  text,
  children,
}: {
  icon?: IconName;
  text: string;
  children?: ReactNode;
}) => (
  <Row style={useStyles().footnote}>
    <Row gap={4}>
      {icon && <Icon name={icon} size={14} />}
      <Caption>{text}</Caption>
    </Row>
    {children}
  </Row>
);

export function MessageRow({
  booking,
  message,
  endsRun,
  onReport,
}: Props & {endsRun: boolean; onReport: () => void}) {
  const styles = useStyles();
  const {t, when} = useWords();
  const mine = message.senderId === useUser().id;
  const [chosen, setChosen] = useState(false);
  const {unsent, text} = message;
  const time = when.time(message.createdAt);
  const photo = message.photo && <Photo booking={booking} message={message} size={message.photo} />;

  if (message.kind === 'missedCall') {
    return (
      <Column align="center" style={styles.event}>
        <Badge
          icon="phone-missed-outline"
          tone={mine ? 'muted' : 'danger'}
          label={t(mine ? 'chat.unanswered' : 'chat.missed', {time})}
        />
      </Column>
    );
  }

  if (!mine) {
    const reportable = chosen || !!photo;
    return (
      <Column align="flex-start" style={styles.message}>
        {photo || (
          <Touchable
            aria-expanded={chosen}
            onPress={() => setChosen(!chosen)}
            style={[styles.bubble, styles.received]}
          >
            <Text>{text}</Text>
          </Touchable>
        )}
        {(endsRun || reportable) && (
          <Footnote text={time}>
            {reportable && <Link label={t('chat.report.open')} colour="muted" onPress={onReport} />}
          </Footnote>
        )}
      </Column>
    );
  }

  return (
    <Column align="flex-end" style={styles.message}>
      {photo || (
        <View style={[styles.bubble, styles.sent, unsent && styles.unsent]}>
          <Text selectable colour={unsent ? 'text' : 'onPrimary'}>
            {text}
          </Text>
        </View>
      )}
      {!unsent && endsRun && <Footnote icon="check" text={t('chat.sent', {time})} />}
      {unsent &&
        (unsent.failedAt ? (
          <Failed booking={booking} unsent={unsent} />
        ) : (
          <Footnote icon="clock-outline" text={t('chat.pending')} />
        ))}
    </Column>
  );
}

const TAIL = 6;

const useStyles = themed(({colours, shadow}) => ({
  message: {paddingVertical: 3},
  event: {paddingVertical: 10},
  bubble: {
    justifyContent: 'center',
    maxWidth: '82%',
    minHeight: TARGET,
    minWidth: TARGET,
    paddingHorizontal: 15,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    boxShadow: shadow,
  },
  received: {
    borderBottomLeftRadius: TAIL,
    borderWidth: 1,
    borderColor: colours.cardEdge,
    backgroundColor: colours.card,
  },
  sent: {borderBottomRightRadius: TAIL, backgroundColor: colours.primary},
  unsent: {backgroundColor: colours.primaryTint},
  footnote: {paddingHorizontal: 4, paddingVertical: 4},
  line: {maxWidth: '100%'},
  retry: {flexShrink: 1, paddingHorizontal: 0},
}));
