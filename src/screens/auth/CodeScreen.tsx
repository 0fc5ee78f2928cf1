import {useEffect} from 'react';
import {useCodeSignIn} from '../../hooks/useSignIn';
import type {RouteProps} from '../../navigation/routes';
import {useSignInDraft} from '../../store/signInDraft';
import {CodeStep} from './CodeStep';

export function CodeScreen({navigation}: RouteProps<'Code'>) {
  const sent = useSignInDraft(draft => draft.sent);
  const {send, prove} = useCodeSignIn();
  useEffect(() => {
    if (!sent) navigation.popTo('SignIn');
  }, [sent, navigation]);

  return (
    sent && (
      <CodeStep
        sent={sent}
        withPassword={sent.reset}
        prove={prove}
        sending={send}
        onResend={() => send.run(sent.contact, sent.reset)}
      />
    )
  );
}
