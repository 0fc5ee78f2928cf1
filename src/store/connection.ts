import NetInfo from '@react-native-community/netinfo';
import {onlineManager} from '@tanstack/react-query';
import {create} from 'zustand';

export const useOnline = create<boolean>(() => true);

export function watchConnection(): () => void {
  // Its reachability probe would spend prepaid data on a host that isn't ours.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return NetInfo.addEventListener(({isConnected}) => {
    useOnline.setState(isConnected !== false);
    onlineManager.setOnline(isConnected !== false);
  });
}
