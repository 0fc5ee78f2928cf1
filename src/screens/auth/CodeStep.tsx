import {useState} from 'react';
import type {SentCode} from '../../../domain/api/accounts';
import {contactText} from '../../../domain/model/contact';
import {CODE_DIGITS, CODE_LIFE, RESEND_WAIT} from '../../../domain/signIn';
import {MINUTE, SECOND} from '../../../domain/time';
import {Button, Column, IconDisc, Problem, Screen, showToast, Text} from '../../components';
import type {Action, Progress} from '../../hooks/useAction';
import {useNow} from '../../hooks/useNow';
import type {Proof} from '../../hooks/useSignIn';
import {useWords} from '../../hooks/useWords';
import {CodeBoxes} from './CodeBoxes';
import {PasswordField} from './fields';

function Resend({at, busy, onPress}: {at: number; busy: boolean; onPress: () => unknown}) {
  const {t} = useWords();
  const seconds = Math.ceil(Math.min(at - useNow(SECOND), RESEND_WAIT) / SECOND);
  const label = seconds > 0 ? t('auth.code.resendIn', {seconds}) : t('auth.code.resend');
  return (
    <Column align="center">
      <Button
        small
        look="tonal"
        icon="refresh"
        label={label}
        disabled={seconds > 0}
        busy={busy}
        onPress={onPress}
      />
    </Column>
  );
}

interface Props {
  sent: SentCode;
  /** The code also sets a new password. */
  withPassword: boolean;
  prove: Action<[Proof]>;
  sending: Progress;
  onResend: () => Promise<boolean>;
  onBack?: () => void;
}

export function CodeStep({
  sent: {contact, resendAt},
  withPassword,
  prove,
  sending,
  onResend,
  onBack,
}: Props) {
  const {t} = useWords();
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const aboutPassword = prove.refusal === 'passwordLength';
  const unanswered = !!prove.error && !prove.refusal;
  // The boxes empty after a wrong guess, ready for the next.
  const entered = prove.refusal === 'codeWrong' ? '' : code;

  const submit = (digits = entered) =>
    prove.run({...contact, code: digits, password: withPassword ? password : null});

  function type(digits: string) {
    setCode(digits);
    prove.clear();
    if (digits.length === CODE_DIGITS && !withPassword) void submit(digits);
  }

  async function resend() {
    if (!(await onResend())) return;
    type('');
    showToast({title: t('auth.code.resent')});
  }

  const label = t(
    unanswered ? 'common.retry' : withPassword ? 'auth.code.savePassword' : 'auth.continue',
  );
  return (
    <Screen
      title={t(withPassword ? 'auth.code.passwordTitle' : 'auth.code.title')}
      offlineText={t('auth.offline')}
      onBack={onBack}
      footer={<Button label={label} busy={prove.busy} onPress={submit} />}
    >
      <Column gap={20}>
        <Column gap={4}>
          <Column align="center">
            <IconDisc
              size={64}
              name={contact.kind === 'phone' ? 'message-text-outline' : 'email-outline'}
            />
          </Column>
          <Text colour="muted" align="center">
            {t('auth.code.sentTo')}
          </Text>
          <Text kind="heading" align="center">
            {contactText(contact.value)}
          </Text>
          <Text colour="muted" align="center">
            {t('auth.code.life', {minutes: CODE_LIFE / MINUTE})}
          </Text>
        </Column>
        <CodeBoxes value={entered} error={aboutPassword ? null : prove.error} onChange={type} />
        {withPassword && (
          <PasswordField
            isNew
            value={password}
            error={aboutPassword ? prove.error : null}
            onChangeText={setPassword}
            onSubmitEditing={() => submit()}
          />
        )}
        <Resend at={resendAt} busy={sending.busy} onPress={resend} />
      </Column>
      <Problem text={sending.error} />
    </Screen>
  );
}
