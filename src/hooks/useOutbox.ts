import {useEffect} from 'react';
import {create} from 'zustand';
import {openOutbox, type Outbox, type Unsent} from '../services/outbox';
import {useUser} from './useUser';

export type {Unsent};

/** `queue` is undefined until the device's copy has been read. */
export const useOutbox = create<{outbox?: Outbox; queue?: Unsent[]}>(() => ({}));

/** Sends the user's messages for as long as the caller is mounted, whichever screen is open. */
export function useRunOutbox(): void {
  const uid = useUser().id;
  useEffect(() => {
    const outbox = openOutbox(uid, queue => useOutbox.setState({queue}));
    useOutbox.setState({outbox});
    return () => {
      outbox.close();
      useOutbox.setState({}, true);
    };
  }, [uid]);
}

/** How many messages, pending or failed, signing out would lose. */
export const useUnsentCount = (): number => useOutbox(({queue}) => queue?.length ?? 0);
