// Makes an Android device's 127.0.0.1 reach this computer's, where the emulators listen.
import {execFileSync} from 'node:child_process';
import {DEV_PORTS} from '../stack/ports';

const adb = (...args: string[]) => execFileSync('adb', args, {stdio: 'inherit'});

const {auth, firestore, functions, web} = DEV_PORTS;
for (const port of [auth, firestore, functions, web]) adb('reverse', `tcp:${port}`, `tcp:${port}`);

// run-android may have had to boot the device, so the app started before there was a way through.
adb('shell', 'am', 'start', '-S', '-n', 'ph.ginhawa.app/.MainActivity');
