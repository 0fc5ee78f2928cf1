import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import {File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {deleteApp, getApp} from 'firebase/app';
import {getAuth} from 'firebase/auth';
import {Linking, Share, Vibration} from 'react-native';
import Sound from 'react-native-sound';
import {createPhonePlatform} from '../../../src/platform/phone';
import {runOn} from '../device';

function phone(system, settings) {
  runOn(system);
  return createPhonePlatform({
    firebase: {apiKey: 'key', projectId: 'demo-phone'},
    webUrl: 'https://app.example.ph/',
    ...settings,
  });
}

afterEach(async () => {
  await getAuth().authStateReady();
  await deleteApp(getApp());
});

test("a sign-in is looked for in the phone's storage", async () => {
  await phone('ios').firebase.auth.authStateReady();
  expect(AsyncStorage.getItem).toHaveBeenCalledWith('firebase:authUser:key:[DEFAULT]');
});

test.each([
  ['android', undefined, false],
  ['android', 'maps-key', true],
  ['ios', undefined, true],
])('on %s with the Maps key %s, having a street map is %s', (system, mapsKey, hasMap) => {
  expect(phone(system, {mapsKey}).StreetMap !== null).toBe(hasMap);
});

test.each([
  ['ios', {lat: 14.55, lng: 121.05}, 'https://maps.apple.com/?daddr=14.55%2C121.05'],
  [
    'android',
    '#5 A&B, Parañaque',
    'https://www.google.com/maps/dir/?api=1&destination=%235%20A%26B%2C%20Para%C3%B1aque',
  ],
])('directions on %s hand %j to the maps app', async (system, destination, url) => {
  await phone(system).openDirections(destination);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test("the gateway's page opens in the browser, and comes back by the app's link", async () => {
  const platform = phone('ios');
  await platform.openCheckout('https://pay.example.ph/1');
  expect(Linking.openURL).toHaveBeenCalledWith('https://pay.example.ph/1');
  expect(platform.returnTo).toBe('app');
});

test("a refused permission can be changed in the system's settings", async () => {
  await phone('ios').openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each([
  [Share.sharedAction, 'shared'],
  [Share.dismissedAction, 'cancelled'],
])('a share sheet that ends in %s is %s', async (action, result) => {
  jest.spyOn(Share, 'share').mockResolvedValueOnce({action});
  expect(await phone('ios').share('My code')).toBe(result);
  expect(Share.share).toHaveBeenCalledWith({message: 'My code'});
});

test('a CSV goes to the share sheet as a file', async () => {
  await phone('android').saveCsv('payouts.csv', 'a,b');
  expect(File.mock.results[0].value.write).toHaveBeenCalledWith('a,b');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/payouts.csv',
    expect.objectContaining({mimeType: 'text/csv'}),
  );
});

test.each([
  ['ios', 'chime.wav'],
  ['android', 'asset:/sounds/chime.wav'],
])('the chime on %s vibrates, plays %s and frees it', async (system, file) => {
  phone(system).chime();
  await Promise.resolve();
  const sound = Sound.mock.results[0].value;
  expect(Vibration.vibrate).toHaveBeenCalled();
  expect(Sound.mock.calls[0][0]).toBe(file);
  expect(sound.play).toHaveBeenCalledTimes(1);
  expect(sound.release).toHaveBeenCalled();
});

test('with a DSN, crashes go to Sentry through the scrubber', () => {
  const error = new Error('Broken');
  phone('ios', {sentryDsn: 'https://key@sentry.example.ph/1'}).reportCrash(error);
  const [options] = Sentry.init.mock.calls[0];
  expect(options.dsn).toBe('https://key@sentry.example.ph/1');
  expect(options.beforeSend({message: 'ana@example.ph'}).message).toBe('[email]');
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('with no DSN, Sentry stays off and a crash goes to the log', () => {
  const log = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  phone('ios').reportCrash('Broken');
  expect(log).toHaveBeenCalledWith('Broken');
  expect(Sentry.init).not.toHaveBeenCalled();
});
