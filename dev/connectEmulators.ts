import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import type {Settings} from '../src/config/settings';
import type {FirebaseConnection} from '../src/platform/types';
import {HOST, PROJECT_ID, webUrl, type StackPorts} from './stack/ports';

export const emulatorSettings = (ports: StackPorts): Settings => ({
  firebase: {apiKey: 'demo-key', projectId: PROJECT_ID},
  webUrl: webUrl(ports),
});

export function connectEmulators(
  {auth, db, functions}: FirebaseConnection,
  ports: StackPorts,
): void {
  connectAuthEmulator(auth, `http://${HOST}:${ports.auth}`, {disableWarnings: true});
  connectFirestoreEmulator(db, HOST, ports.firestore);
  connectFunctionsEmulator(functions, HOST, ports.functions);
}
