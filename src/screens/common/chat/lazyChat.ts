import {lazy, useEffect} from 'react';
import {useOnline} from '../../../store/connection';

const load = () => import('./ChatScreen');

export const ChatScreen = lazy(load);

/** For screens that lead to a chat: a browser fetches its code while there is a connection. */
export function usePreloadChat(): void {
  const online = useOnline();
  useEffect(() => {
    // Opening the chat asks again, and shows the failure if there still is one.
    if (online) load().catch(() => {});
  }, [online]);
}
