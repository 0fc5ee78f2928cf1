import {createContext, use, useEffect, useEffectEvent} from 'react';
import type {User} from '../../domain/model/user';
import {platform} from '../platform/current';
import {updateUser, userFeed} from '../services/session';
import {usePreferences} from '../store/preferences';
import {enterAccount, signOut, useSession} from '../store/session';
import {useLive, type Loading} from './useLive';

export const UserContext = createContext<User | null>(null);

/** The signed-in user, on any screen behind the sign-in. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('Nobody is signed in.');
  return user;
}

/** Who is signed in, if anyone, kept in step with the server. For the app's root alone. */
export function useAccount(): Loading<User | null> {
  const {known, uid, role, error, welcoming} = useSession();
  const language = usePreferences(preferences => preferences.language);
  const account = useLive(uid && role ? userFeed(uid) : null);
  const user = account.data?.deletedAt ? null : account.data;
  const roleChanged = !!user && user.role !== role;

  useEffect(() => {
    if (user === null) void signOut();
    else if (roleChanged) void enterAccount();
  }, [user, roleChanged]);

  // Texts and mail follow the language last chosen or opened with, on any device.
  const id = user?.id;
  const languageDiffers = useEffectEvent(() => user?.language !== language);
  useEffect(() => {
    if (id && languageDiffers()) updateUser(id, {language}).catch(platform().reportCrash);
  }, [id, language]);

  if (known && !uid) return {...account, data: null};
  if (!role || roleChanged) return {data: undefined, error, retry: enterAccount};
  if (user && welcoming) return {...account, data: {...user, name: ''}};
  return {...account, data: user ?? undefined};
}
