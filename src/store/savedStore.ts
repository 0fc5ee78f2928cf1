import type * as z from 'zod';
import {create} from 'zustand';
import {platform} from '../platform/current';
import {readSaved, save} from '../services/storage';
import {useSession} from './session';

/** A value of the signed-in user's that outlasts a restart, and goes when they sign out. */
export function savedStore<T>(key: string, schema: z.ZodType<T>, initial: T) {
  const useStore = create(() => ({value: initial, ready: false}));

  async function load(uid: string | null) {
    useStore.setState({value: initial, ready: false});
    if (!uid) return;
    const {data} = schema.safeParse(await readSaved(uid, key));
    if (useSession.getState().uid !== uid || useStore.getState().ready) return;
    useStore.setState({value: data ?? initial, ready: true});
  }
  void load(useSession.getState().uid);
  useSession.subscribe(({uid}, before) => uid !== before.uid && void load(uid));

  function update(change: (value: T) => T): void {
    const {uid} = useSession.getState();
    const value = change(useStore.getState().value);
    useStore.setState({value, ready: true});
    if (uid) save(uid, key, value).catch(platform().reportCrash);
  }

  return {useStore, update};
}

export type SavedStore<T> = ReturnType<typeof savedStore<T>>;
