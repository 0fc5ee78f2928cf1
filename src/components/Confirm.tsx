import {useState, type ReactNode} from 'react';
import type {Progress} from '../hooks/useAction';
import {useWords} from '../hooks/useWords';
import {Button} from './Button';
import {Field, fits} from './Field';
import {Problem} from './Notice';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface Props {
  title: string;
  /** What will happen, and what happens to the money. */
  body: string;
  confirm: string;
  dismiss?: string;
  danger?: boolean;
  progress?: Progress;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before something that can't be undone. */
export function ConfirmSheet(props: Props & {onConfirm: () => unknown}) {
  const {title, body, confirm, dismiss, danger, progress, onConfirm, onClose, children} = props;
  const {t} = useWords();
  const footer = (
    <>
      <Problem text={progress?.error} />
      <Button
        label={confirm}
        look={danger ? 'danger' : 'primary'}
        busy={progress?.busy}
        onPress={onConfirm}
      />
      <Button label={dismiss ?? t('common.notNow')} look="neutral" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text colour="muted">{body}</Text>
      {children}
    </Sheet>
  );
}

interface MessageProps extends Props {
  label: string;
  limit: number;
  /** Held by the screen, so that closing the sheet loses nothing. */
  text: string;
  onChangeText: (text: string) => void;
  onSend: (text: string) => unknown;
}

/** A confirmation that needs a few words: a reason, or a message to staff. */
export function MessageSheet({
  label,
  limit,
  text,
  onChangeText,
  onSend,
  children,
  ...sheet
}: MessageProps) {
  const {t} = useWords();
  const [tried, setTried] = useState(false);
  const words = text.trim();
  function send() {
    setTried(true);
    if (words && fits(words, limit)) onSend(words);
  }
  return (
    <ConfirmSheet {...sheet} onConfirm={send}>
      {children}
      <Field
        multiline
        label={label}
        limit={limit}
        value={text}
        onChangeText={onChangeText}
        error={tried && !words ? t('common.writeSomething') : null}
      />
    </ConfirmSheet>
  );
}
