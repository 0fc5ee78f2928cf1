import {PermissionsAndroid} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {locate} from '../../../src/platform/phone/location';
import {runOn} from '../device';

const MAKATI = {lat: 14.5547, lng: 121.0244};

test.each([
  ['granted', MAKATI],
  ['denied', 'refused'],
  ['restricted', 'refused'],
  ['disabled', 'unavailable'],
])('on iOS, location that is %s gives %j', async (answer, result) => {
  Geolocation.requestAuthorization.mockResolvedValueOnce(answer);
  expect(await locate()).toEqual(result);
  expect(Geolocation.requestAuthorization).toHaveBeenCalledWith('whenInUse');
});

test.each([
  ['granted', 'granted', MAKATI],
  ['denied', 'granted', MAKATI],
  ['denied', 'denied', 'refused'],
  ['never_ask_again', 'never_ask_again', 'refused'],
])('on Android, precise %s and approximate %s gives %j', async (fine, coarse, result) => {
  runOn('android');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValueOnce({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  });
  expect(await locate()).toEqual(result);
});

test.each([
  ['PERMISSION_DENIED', 'refused'],
  ['POSITION_UNAVAILABLE', 'unavailable'],
  ['TIMEOUT', 'unavailable'],
])('a fix that ends in %s is %s', async (error, result) => {
  Geolocation.getCurrentPosition.mockImplementationOnce((_, fail) =>
    fail({code: PositionError[error]}),
  );
  expect(await locate()).toBe(result);
});
