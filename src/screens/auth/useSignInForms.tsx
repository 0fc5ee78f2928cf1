import {useNavigation} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import type {TextInput} from 'react-native';
import type {Contact} from '../../../domain/model/contact';
import {Button, Column, Row} from '../../components';
import {useCodeSignIn, usePasswordSignIn} from '../../hooks/useSignIn';
import {useWords} from '../../hooks/useWords';
import {ContactField, PasswordField} from './fields';
import {refusalOf, Unanswered} from './Unanswered';

/** The screen keeps both forms, so that switching between them loses nothing. */
interface Form {
  fields: ReactNode;
  footer: ReactNode;
  /** A field has an error beside it. */
  refused: boolean;
}

function useSendCode(contact: Contact, reset = false) {
  const navigation = useNavigation();
  const {send} = useCodeSignIn();
  async function run() {
    if (await send.run(contact, reset)) navigation.navigate('Code');
  }
  return {...send, run};
}

export function usePhoneForm(): Form {
  const {t} = useWords();
  const [value, setValue] = useState('');
  const send = useSendCode({kind: 'phone', value});
  function type(text: string) {
    setValue(text);
    send.clear();
  }
  return {
    refused: !!send.refusal,
    fields: (
      <ContactField
        hideLabel
        kind="phone"
        value={value}
        error={refusalOf(send)}
        onChangeText={type}
        onSubmitEditing={send.run}
      />
    ),
    footer: (
      <>
        <Unanswered action={send} onRetry={send.run} />
        <Button label={t('auth.sendCode')} busy={send.busy} onPress={send.run} />
      </>
    ),
  };
}

export function useEmailForm(canMail: boolean): Form {
  const {t} = useWords();
  const [value, setValue] = useState('');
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

  const footer = (
    <>
      <Unanswered action={failed} onRetry={failed.run} />
      <Button
        label={t(isNew ? 'auth.signUp' : 'auth.signIn')}
        busy={byPassword.busy}
        onPress={() => take(byPassword)}
      />
    </>
  );
  const fields = (
    <>
      <ContactField
        kind="email"
        enterKeyHint="next"
        value={value}
        error={aboutPassword ? null : refusalOf(failed)}
        onChange={clear}
        onChangeText={setValue}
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
      <Column gap={4}>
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
  return {fields, footer, refused: !!failed.refusal};
}
