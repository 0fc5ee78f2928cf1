import {onAuthStateChanged, signOut} from 'firebase/auth';
import {doc, updateDoc} from 'firebase/firestore';
import type {Language} from '../../domain/language';
import {roleSchema, userSchema, type Role, type User} from '../../domain/model/user';
import {paths} from '../../domain/paths';
import {platform} from '../platform/current';
import {call} from './api';
import {db, docFeed} from './feed';
import {readSaved, save} from './storage';

export const auth = () => platform().firebase.auth;

export const watchSignIn = (listener: (uid: string | null) => void): (() => void) =>
  onAuthStateChanged(auth(), user => listener(user?.uid ?? null));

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
