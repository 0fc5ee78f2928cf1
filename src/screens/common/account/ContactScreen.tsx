import {useState} from 'react';
import {contactText} from '../../../../domain/model/contact';
import {mustConfirmEmailFirst} from '../../../../domain/model/user';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  Notice,
  Screen,
  showToast,
  Text,
} from '../../../components';
import {useContactCode, useWaysIn} from '../../../hooks/useSignIn';
import {useUser} from '../../../hooks/useUser';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {CodeStep} from '../../auth/CodeStep';
import {ContactField} from '../../auth/fields';
import {refusalOf, Unanswered} from '../../auth/Unanswered';

const SUBJECTS = {ChangePhone: 'phone', ChangeEmail: 'email', ChangePassword: 'password'} as const;

/** Adds or changes a phone, an e-mail or the password. Each is proved by a code. */
export default function ContactScreen({route, navigation}: RouteProps<keyof typeof SUBJECTS>) {
  const {t} = useWords();
  const user = useUser();
  const canMail = useWaysIn().data?.mail;
  const subject = SUBJECTS[route.name];
  const kind = subject === 'phone' ? 'phone' : 'email';
  const current = user[kind];
  const toCurrent = subject === 'password' || (kind === 'email' && !user.emailProved);
  const [value, setValue] = useState((toCurrent && current) || '');
  const {sent, send, prove, forget} = useContactCode(() => {
    showToast({title: t('common.saved')});
    navigation.goBack();
  });
  const sendCode = () => send.run({kind, value});
  const title = t(`auth.${subject}`);

  if (sent) {
    return (
      <CodeStep
        sent={sent}
        withPassword={subject === 'password'}
        prove={prove}
        sending={send}
        onResend={sendCode}
        onBack={forget}
      />
    );
  }
  if (canMail && mustConfirmEmailFirst(user, kind)) {
    const action = {
      label: t('account.contact.confirmEmail'),
      onPress: () => navigation.navigate('ChangeEmail'),
    };
    return (
      <Screen title={title}>
        <EmptyState
          drawing="chat"
          title={t('account.contact.first')}
          body={t('refusals.confirmEmailFirst')}
          action={action}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={<Button label={t('auth.sendCode')} busy={send.busy} onPress={sendCode} />}
    >
      {!!current && !toCurrent && (
        <Card list>
          <ListRow
            icon="check-decagram-outline"
            tone="success"
            title={contactText(current)}
            detail={t('account.contact.current')}
          />
        </Card>
      )}
      <Text>{t(`account.contact.${subject}`)}</Text>
      <ContactField
        kind={kind}
        readOnly={subject === 'password' && !!current}
        value={value}
        error={refusalOf(send)}
        onChange={send.clear}
        onChangeText={setValue}
        onSubmitEditing={sendCode}
      />
      <Unanswered action={send} onRetry={sendCode} />
      <Notice
        bare
        icon="lock-outline"
        text={subject !== 'password' && t('account.contact.private')}
      />
    </Screen>
  );
}
