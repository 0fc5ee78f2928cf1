import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {create} from 'zustand';
import {call} from '../services/api';
import {restoreClock} from '../services/clock';
import {reconnect} from '../services/feed';

export const useOnline = create<boolean>(() => true);

/** While the app was away, its connections may have died and the device's clock been changed. */
async function catchUp(): Promise<void> {
  // iOS reports no change of network to an app in the background.
  const {isConnected} = await NetInfo.refresh();
  if (isConnected !== false) await Promise.allSettled([reconnect(), call('accounts', 'hello', {})]);
}

export function watchConnection(): () => void {
  void restoreClock();
  // Its reachability probe would spend prepaid data on a host that isn't ours.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const stopNetwork = NetInfo.addEventListener(({isConnected}) => {
    const online = isConnected !== false;
    if (online && !useOnline.getState()) void reconnect();
    useOnline.setState(online);
    onlineManager.setOnline(online);
  });

  let previous = AppState.currentState;
  const foreground = AppState.addEventListener('change', state => {
    if (previous === 'background' && state !== 'background') void catchUp();
    focusManager.setFocused(state === 'active');
    previous = state;
  });

  return () => {
    stopNetwork();
    foreground.remove();
  };
}
