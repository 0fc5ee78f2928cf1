/** The dev entry in a browser: the same app on the emulators, under the dev panel. */
import {browserSessionPersistence, signInWithCustomToken} from 'firebase/auth';
import {createWebPlatform} from '../../src/platform/web';
import {syncClock} from '../../src/services/clock';
import {mount} from '../../web/mount';
import {connectEmulators, emulatorSettings} from '../connectEmulators';
import {createLocalPush} from '../standIns/push';
import {ports, tool} from './tools';

// Session persistence lets each tab keep its own sign-in.
const platform = createWebPlatform(emulatorSettings(ports), browserSessionPersistence);
connectEmulators(platform.firebase, ports);
const push = createLocalPush((title, body) => console.info(`Push: ${title}. ${body}`));

/** `?as=liza` signs in as that account. */
async function signInFromAddress() {
  const address = new URL(location.href);
  const uid = address.searchParams.get('as');
  if (!uid) return;
  address.searchParams.delete('as');
  history.replaceState(null, '', address);
  await signInWithCustomToken(platform.firebase.auth, await tool('token', uid));
}

await Promise.allSettled([signInFromAddress(), tool('clock').then(syncClock)]);
// Tabs share the device's storage, where the last sign-in may be another tab's.
await platform.firebase.auth.authStateReady();
mount({...platform, push});

if (!localStorage.getItem('hideDevPanel')) (await import('./panel/Panel')).showPanel();
