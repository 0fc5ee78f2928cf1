import which from 'which';
import {SetupProblem} from '../../dev/stack/prerequisites';

export function findChromium() {
  const path = which.sync(process.env.CHROMIUM ?? 'chromium', {nothrow: true});
  if (path) return path;
  throw new SetupProblem('Chromium is missing. Put chromium on PATH, or its path in CHROMIUM.');
}

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--use-fake-device-for-media-stream',
  ],
});
