import {PermissionsAndroid, Platform as Device} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {POSITION_OPTIONS} from '../positionOptions';
import type {Platform} from '../types';

async function askPermission(): Promise<'granted' | 'refused' | 'unavailable'> {
  if (Device.OS === 'ios') {
    const answer = await Geolocation.requestAuthorization('whenInUse');
    if (answer === 'disabled') return 'unavailable';
    return answer === 'granted' ? answer : 'refused';
  }
  // Android wants both asked for at once, and may grant only the approximate one.
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(answers).includes('granted') ? 'granted' : 'refused';
}

export const locate: Platform['locate'] = async () => {
  const permission = await askPermission();
  if (permission !== 'granted') return permission;
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      ({code}) => resolve(code === PositionError.PERMISSION_DENIED ? 'refused' : 'unavailable'),
      POSITION_OPTIONS,
    ),
  );
};
