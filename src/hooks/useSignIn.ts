import {useState} from 'react';
import type {SentCode} from '../../domain/api/accounts';
import {parseEmail, type Contact} from '../../domain/model/contact';
import {refuse} from '../../domain/refusal';
import {checkedPassword, CODE_DIGITS} from '../../domain/signIn';
import {call} from '../services/api';
import {signInWithPassword, signInWithToken, signUpWithPassword} from '../services/signIn';
import {setSignInDraft} from '../store/signInDraft';
import {useAction, useAnswer, useCall} from './useAction';
import {useWords} from './useWords';

/** A code as it was entered, and the password that it is to set, if any. */
export type Proof = Contact & {code: string; password: string | null};

/** What can be refused here is, so that it doesn't cost one of the code's tries. */
function checked(proof: Proof): Proof {
  if (proof.code.length < CODE_DIGITS) refuse('codeShort', {digits: CODE_DIGITS});
  if (proof.password !== null) checkedPassword(proof.password);
  return proof;
}

export const useWaysIn = () => useAnswer('accounts', 'hello', {});

export const usePasswordSignIn = (isNew: boolean) =>
  useAction(async (typed: string, password: string) => {
    const email = parseEmail(typed) ?? refuse('badEmail');
    if (isNew) await signUpWithPassword(email, checkedPassword(password));
    else await signInWithPassword(email, password);
  });

export function useCodeSignIn() {
  const {language} = useWords();
  return {
    send: useAction(async (typed: Contact, reset: boolean) => {
      const sent = await call('accounts', 'sendSignInCode', {...typed, language});
      setSignInDraft({sent: {...sent, reset}});
    }),
    prove: useAction(async (proof: Proof) =>
      signInWithToken(await call('accounts', 'signInWithCode', {...checked(proof), language})),
    ),
  };
}

/** The code that changes the signed-in user's phone, e-mail or password. */
export function useContactCode(onSaved: () => void) {
  const [sent, setSent] = useState<SentCode | null>(null);
  const send = useCall('accounts', 'sendContactCode', setSent);
  const prove = useAction(async (proof: Proof) => {
    await signInWithToken(await call('accounts', 'saveContact', checked(proof)));
    onSaved();
  });
  function forget() {
    setSent(null);
    prove.clear();
  }
  return {sent, send, prove, forget};
}
