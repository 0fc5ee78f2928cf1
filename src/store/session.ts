import {QueryClient} from '@tanstack/react-query';
import {create} from 'zustand';
import type {Role} from '../../domain/model/user';
import {Refusal} from '../../domain/refusal';
import {endSignIn, enter, savedRole, watchSignIn} from '../services/session';
import {dropSaved} from '../services/storage';
import {useOnline} from './connection';
import {loadPreferences, usePreferences} from './preferences';
import {loadSignInDraft, setSignInDraft} from './signInDraft';

interface Session {
  /** False until the device has been asked who is signed in. */
  known: boolean;
  uid: string | null;
  /** Null until the server, or the saved copy, has said. */
  role: Role | null;
  error: unknown;
  /** A new user has given their name, and the welcome isn't over: a referral code is in hand. */
  welcoming: boolean;
}

export const useSession = create<Session>(() => ({
  known: false,
  uid: null,
  role: null,
  error: null,
  welcoming: false,
}));

/** Holds the answers of read-only server actions, for one user at a time. */
export const answers = new QueryClient({defaultOptions: {queries: {retry: false}}});

export const signOut = endSignIn;

export async function enterAccount(): Promise<void> {
  const {uid} = useSession.getState();
  if (!uid) return;
  const update = (change: Partial<Session>) =>
    useSession.setState(session => (session.uid === uid ? change : session));
  update({error: null});
  try {
    update({role: await enter(uid, usePreferences.getState().language)});
  } catch (error) {
    if (error instanceof Refusal && error.code === 'signedOut') await signOut();
    else update({error});
  }
}

export function watchSession(): () => void {
  const deviceLoaded = Promise.all([loadPreferences(), loadSignInDraft()]);
  let latest: string | null = null;

  const stopSignIn = watchSignIn(async uid => {
    const previous = latest;
    latest = uid;
    // A returning user goes straight in on the saved role, with or without a connection.
    const [role] = await Promise.all([uid ? savedRole(uid) : null, deviceLoaded]);
    if (latest === uid)
      useSession.setState({known: true, uid, role, error: null, welcoming: false});
    if (uid) setSignInDraft({sent: null});
    if (previous) {
      answers.clear();
      await dropSaved(previous);
    }
    await enterAccount();
  });
  const stopOnline = useOnline.subscribe(online => online && void enterAccount());

  return () => {
    stopSignIn();
    stopOnline();
  };
}
