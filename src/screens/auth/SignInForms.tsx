import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import type {TextInput} from 'react-native';
import type {Contact} from '../../../domain/model/contact';
import {Button, Column, Row} from '../../components';
import {useCodeSignIn, usePasswordSignIn} from '../../hooks/useSignIn';
import {useWords} from '../../hooks/useWords';
import {ContactField, PasswordField} from './fields';
import {refusalOf, Unanswered} from './Unanswered';

/** The screen holds the text, so that switching between the two forms loses nothing. */
interface Props {
  value: string;
  onChange: (text: string) => void;
}

function useSendCode(contact: Contact, reset = false) {
  const navigation = useNavigation();
  const {send} = useCodeSignIn();
  async function run() {
    if (await send.run(contact, reset)) navigation.navigate('Code');
  }
  return {...send, run};
}

export function PhoneForm({value, onChange}: Props) {
  const {t} = useWords();
  const send = useSendCode({kind: 'phone', value});
  function type(text: string) {
    onChange(text);
    send.clear();
  }
  return (
    <>
      <ContactField
        hideLabel
        kind="phone"
        value={value}
        error={refusalOf(send)}
        onChangeText={type}
        onSubmitEditing={send.run}
      />
      <Unanswered action={send} onRetry={send.run} />
      <Button label={t('auth.sendCode')} busy={send.busy} onPress={send.run} />
    </>
  );
}

export function EmailForm({value, onChange, canMail}: Props & {canMail: boolean}) {
  const {t} = useWords();
  const passwordInput = useRef<TextInput>(null);
  const [password, setPassword] = useState('');
  const [isNew, setIsNew] = useState(false);
  const signIn = usePasswordSignIn(isNew);
  const byPassword = {...signIn, run: () => signIn.run(value, password)};
  const byCode = useSendCode({kind: 'email', value});
  const reset = useSendCode({kind: 'email', value}, true);

  const ways = [byPassword, byCode, reset];
  const failed = ways.find(way => way.error) ?? byPassword;
  const aboutPassword = failed.refusal?.startsWith('password');
  const clear = () => ways.forEach(way => way.clear());
  function take(way: (typeof ways)[number]) {
    clear();
    void way.run();
  }
  function switchMode() {
    clear();
    setIsNew(!isNew);
  }

  return (
    <>
      <ContactField
        kind="email"
        enterKeyHint="next"
        value={value}
        error={aboutPassword ? null : refusalOf(failed)}
        onChange={clear}
        onChangeText={onChange}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        isNew={isNew}
        value={password}
        error={aboutPassword ? failed.error : null}
        onChange={clear}
        onChangeText={setPassword}
        onSubmitEditing={() => take(byPassword)}
      />
      <Unanswered action={failed} onRetry={failed.run} />
      <Column gap={4}>
        <Button
          label={t(isNew ? 'auth.signUp' : 'auth.signIn')}
          busy={byPassword.busy}
          onPress={() => take(byPassword)}
        />
        <Row wrap gap={0}>
          <Button
            small
            grow
            look="plain"
            label={t(isNew ? 'auth.haveAccount' : 'auth.needAccount')}
            onPress={switchMode}
          />
          {canMail && (
            <Button
              small
              grow
              look="plain"
              label={t('auth.forgot')}
              busy={reset.busy}
              onPress={() => take(reset)}
            />
          )}
        </Row>
        {canMail && (
          <Button
            look="tonal"
            icon="email-outline"
            label={t('auth.mailCode')}
            busy={byCode.busy}
            onPress={() => take(byCode)}
          />
        )}
      </Column>
    </>
  );
}
