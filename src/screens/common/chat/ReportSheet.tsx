import {useState} from 'react';
import {Card, CheckRow, ConfirmSheet, showToast, Text, Thumbnail} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useChatPhoto, type ThreadMessage} from '../../../hooks/useChat';
import {useWords} from '../../../hooks/useWords';
import type {OtherSide} from '../../../store/call';

interface Props {
  other: OtherSide;
  message: ThreadMessage;
  onClose: () => void;
}

export function ReportSheet({other: {bookingId, name, proId}, message, onClose}: Props) {
  const {t} = useWords();
  const photo = useChatPhoto(bookingId, message.photo && message.id);
  const [blocking, setBlocking] = useState(false);
  const report = useCall('chat', 'report');
  const block = useCall('rewards', 'blockPro');

  async function confirm() {
    if (!(await report.run({bookingId, messageId: message.id}))) return;
    if (blocking && proId && !(await block.run({providerId: proId, blocked: true}))) return;
    showToast({title: t('chat.report.done')});
    onClose();
  }

  return (
    <ConfirmSheet
      danger
      title={t('chat.report.title')}
      body={t('chat.report.body', {name})}
      confirm={t('chat.report.confirm')}
      progress={{busy: report.busy || block.busy, error: report.error ?? block.error}}
      onConfirm={confirm}
      onClose={onClose}
    >
      {message.photo ? (
        <Thumbnail data={photo} />
      ) : (
        <Card tone="muted">
          <Text numberOfLines={5}>{message.text}</Text>
        </Card>
      )}
      {!!proId && (
        <CheckRow light title={t('chat.report.block')} checked={blocking} onChange={setBlocking} />
      )}
    </ConfirmSheet>
  );
}
