import {FirebaseError} from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import type {RefusalCode} from '../../domain/api';
import {refuse} from '../../domain/refusal';
import {auth} from './session';

/** An unknown e-mail and a wrong password get the same answer. */
const REFUSALS: Record<string, RefusalCode> = {
  'auth/invalid-credential': 'passwordWrong',
  'auth/user-not-found': 'passwordWrong',
  'auth/wrong-password': 'passwordWrong',
  'auth/missing-password': 'passwordWrong',
  'auth/user-disabled': 'passwordWrong',
  'auth/invalid-email': 'badEmail',
  'auth/email-already-in-use': 'signUpRefused',
  'auth/too-many-requests': 'passwordPaused',
};

function asRefusal(error: unknown): never {
  const code = error instanceof FirebaseError && REFUSALS[error.code];
  if (code) refuse(code);
  throw error;
}

export const signInWithToken = ({token}: {token: string}) => signInWithCustomToken(auth(), token);

export const signInWithPassword = (email: string, password: string) =>
  signInWithEmailAndPassword(auth(), email, password).catch(asRefusal);

export const signUpWithPassword = (email: string, password: string) =>
  createUserWithEmailAndPassword(auth(), email, password).catch(asRefusal);
