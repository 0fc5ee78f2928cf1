import AsyncStorage from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';
import {Linking, Platform as Device} from 'react-native';
import type {Settings} from '../../config/settings';
import {appleDirections, googleDirections} from '../directions';
import {connectFirebase} from '../firebase';
import type {Platform} from '../types';
import {chime} from './chime';
import {startCrashReports} from './crashes';
import {Glyph} from './Glyph';
import {locate} from './location';
import {openMicrophone} from './microphone';
import {pickPhoto} from './photos';
import {saveCsv, share} from './sharing';
import {StreetMap} from './StreetMap';

export function createPhonePlatform(settings: Settings): Platform {
  const onApple = Device.OS === 'ios';
  const directions = onApple ? appleDirections : googleDirections;
  return {
    reportCrash: startCrashReports(settings.sentryDsn),
    firebase: connectFirebase(settings.firebase, getReactNativePersistence(AsyncStorage)),
    webUrl: settings.webUrl,
    returnTo: 'app',
    Glyph,
    // Google's map crashes without a key, and Apple's needs none.
    StreetMap: onApple || settings.mapsKey ? StreetMap : null,
    locate,
    pickPhoto,
    openMicrophone,
    share,
    saveCsv,
    openCheckout: url => Linking.openURL(url),
    openDirections: destination => Linking.openURL(directions(destination)),
    openSettings: () => Linking.openSettings(),
    chime,
  };
}
