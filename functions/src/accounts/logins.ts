/** Finding and securing the Firebase Auth record behind a phone or an e-mail. */
import type {Firestore} from 'firebase-admin/firestore';
import {nanoid} from 'nanoid';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Contact} from '../../../domain/model/contact';
import {paths} from '../../../domain/paths';
import {SECOND} from '../../../domain/time';
import type {Context} from '../core/context';
import {read} from '../core/store';

export const whoProved = (db: Firestore, {kind, value}: Contact) =>
  kind === 'phone'
    ? db.collection('users').where('phone', '==', value).limit(1)
    : db.collection('users').where('email', '==', value).where('emailProved', '==', true).limit(1);

export const loginFields = ({kind, value}: Contact) =>
  kind === 'phone' ? {phoneNumber: value} : {email: value, emailVerified: true};

/** Whose account has this phone or e-mail, and whether they have proved it. */
export async function holderOf(context: Context, contact: Contact) {
  const {db, auth} = context;
  const [prover] = (await whoProved(db, contact).get()).docs;
  if (prover) return {id: prover.id, proved: true};

  const [login] = (await auth.getUsers([loginFields(contact)])).users;
  if (!login) return null;
  const user = await read(context, paths.user(login.uid));
  if (!user || user[contact.kind] === contact.value) return {id: login.uid, proved: false};

  // The account is being erased, or its owner gave Firebase an address behind our back.
  const release =
    contact.kind === 'phone' ? {phoneNumber: null} : {email: `${login.uid}@released.invalid`};
  await auth.updateUser(login.uid, release);
  return null;
}

/**
 * Replaces the password, with one that nobody knows if none is given, and revokes every sign-in.
 * Returns the user's new `sessionsFrom`.
 */
export async function endSignIns({auth}: Context, id: string, password: string | null) {
  await auth.updateUser(id, {password: password ?? nanoid(40)});
  // Firebase stamps a sign-in by real time, in whole seconds. Waiting out this second is what tells
  // the sign-ins before the change from the one that follows it.
  const next = Math.floor(Date.now() / SECOND) + 1;
  while (Date.now() < next * SECOND) await sleep(next * SECOND - Date.now());
  await auth.revokeRefreshTokens(id);
  return next;
}
