import {POSITION_OPTIONS} from '../positionOptions';
import type {Platform} from '../types';

export const locate: Platform['locate'] = () =>
  new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      error => resolve(error.code === error.PERMISSION_DENIED ? 'refused' : 'unavailable'),
      POSITION_OPTIONS,
    ),
  );
