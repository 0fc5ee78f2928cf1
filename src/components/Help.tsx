/** Get help, on a booking or a job, and staff's answers. */
import {useState} from 'react';
import {MAX_HELP_LENGTH} from '../../domain/policy';
import {useCall, useRequestId} from '../hooks/useAction';
import {useOwnCases} from '../hooks/useBookings';
import {useWords} from '../hooks/useWords';
import {Card} from './Card';
import {MessageSheet} from './Confirm';
import {Caption, Text} from './Text';
import {showToast} from './Toasts';

interface Props {
  bookingId: string;
  open: boolean;
  onClose: () => void;
  /** Makes it a request to cancel, in these words. */
  cancellation?: {title: string; body: string};
}

/** It stays rendered while closed, so that what was typed stays too. */
export function HelpSheet({bookingId, open, onClose, cancellation}: Props) {
  const {t} = useWords();
  const [text, setText] = useState('');
  const [requestId, renew] = useRequestId();
  const ask = useCall('bookings', cancellation ? 'askToCancel' : 'askForHelp', () => {
    showToast({title: t('common.help.sent')});
    setText('');
    renew();
    onClose();
  });
  if (!open) return null;
  return (
    <MessageSheet
      {...(cancellation ?? {title: t('common.help.open'), body: t('common.help.body')})}
      label={t('common.help.field')}
      confirm={t('common.help.send')}
      limit={MAX_HELP_LENGTH}
      text={text}
      onChangeText={setText}
      progress={ask}
      onSend={message => ask.run({bookingId, requestId, message})}
      onClose={onClose}
    />
  );
}

export function HelpAnswers({bookingId}: {bookingId: string}) {
  const {t} = useWords();
  const cases = [...(useOwnCases(bookingId).data ?? [])].sort((a, b) => b.createdAt - a.createdAt);
  return cases.map(({id, open, message, answer}) => (
    <Card key={id} gap={4} tone={open ? 'muted' : 'primary'}>
      <Text kind="strong">{t(open ? 'common.help.waiting' : 'common.help.answered')}</Text>
      {!!answer && <Text>{answer}</Text>}
      {!!message && <Caption>{t('common.help.yours', {message})}</Caption>}
    </Card>
  ));
}
