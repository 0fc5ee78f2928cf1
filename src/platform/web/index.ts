import {browserLocalPersistence, type Persistence} from 'firebase/auth';
import type {Settings} from '../../config/settings';
import {googleDirections} from '../directions';
import {connectFirebase} from '../firebase';
import type {Platform} from '../types';
import {openCheckout} from './checkout';
import {chime} from './chime';
import {startCrashReports} from './crashes';
import {Glyph} from './Glyph';
import {locate} from './location';
import {pickPhoto} from './photos';
import {saveCsv, share} from './sharing';
import {streetMap} from './streetMap';

export function createWebPlatform(
  settings: Settings,
  persistence: Persistence = browserLocalPersistence,
): Platform {
  return {
    firebase: connectFirebase(settings.firebase, persistence),
    webUrl: settings.webUrl,
    returnTo: 'web',
    Glyph,
    StreetMap: streetMap(settings),
    locate,
    pickPhoto,
    openMicrophone: () =>
      import('./microphone').then(
        ({openMicrophone}) => openMicrophone(),
        () => 'unavailable',
      ),
    share,
    saveCsv,
    openCheckout,
    async openDirections(destination) {
      window.open(googleDirections(destination), '_blank', 'noreferrer');
    },
    openSettings: null,
    chime,
    reportCrash: startCrashReports(settings.sentryDsn),
  };
}
