import {onAuthStateChanged, signOut} from 'firebase/auth';
import {doc, updateDoc} from 'firebase/firestore';
import type {Language} from '../../domain/language';
import {roleSchema, userSchema, type Role, type User} from '../../domain/model/user';
import {paths} from '../../domain/paths';
import {platform} from '../platform/current';
import {call} from './api';
import {db, docFeed} from './feed';
import {DEVICE, readSaved, save} from './storage';

export const auth = () => platform().firebase.auth;

/**
 * At a start, Firebase asks its server before it says who is signed in, which on a weak signal can
 * take a minute. Until it has said, it is whoever was signed in last.
 */
export function watchSignIn(listener: (uid: string | null) => void): () => void {
  let told: string | null | undefined;
  const tell = (uid: string | null) => uid !== told && listener((told = uid));

  void readSaved(DEVICE, 'signedIn').then(
    last => told === undefined && typeof last === 'string' && tell(last),
  );
  return onAuthStateChanged(auth(), user => {
    const uid = user?.uid ?? null;
    save(DEVICE, 'signedIn', uid).catch(platform().reportCrash);
    tell(uid);
  });
}

/** Makes sure that the account exists, and that the token carries its role. */
export async function enter(uid: string, language: Language): Promise<Role> {
  const {role} = await call('accounts', 'enter', {language});
  const token = await auth().currentUser?.getIdTokenResult();
  if (token?.claims.role !== role) await auth().currentUser?.getIdToken(true);
  if (auth().currentUser?.uid === uid) await save(uid, 'role', role);
  return role;
}

export const savedRole = async (uid: string): Promise<Role | null> =>
  roleSchema.safeParse(await readSaved(uid, 'role')).data ?? null;

export const endSignIn = (): Promise<void> => signOut(auth());

export const userFeed = (uid: string) => docFeed(paths.user(uid), userSchema);

export const updateUser = (
  uid: string,
  fields: Partial<Pick<User, 'name' | 'photo' | 'language'>>,
) => updateDoc(doc(db(), paths.user(uid)), fields);
