import which from 'which';
import {SetupProblem} from '../../dev/stack/prerequisites';

export function findChromium() {
  const path = which.sync(process.env.CHROMIUM ?? 'chromium', {nothrow: true});
  if (path) return path;
  throw new SetupProblem('Chromium is missing. Put chromium on PATH, or its path in CHROMIUM.');
}

const FEATURES_OFF = [
  // Each new window would load the address bar's popups, at a second of CPU.
  ...[
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'WebUIOmniboxFullPopup',
    'PreloadTopChromeWebUI',
  ],
  // Our flag replaces Playwright's, whose features keep Chromium steady and off the network.
  ...[
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'AvoidCorsURLLoaderRestartOnRedirect',
    'PaintHolding',
  ],
  ...['DestroyProfileOnBrowserClose', 'HttpsUpgrades', 'HttpsFirstBalancedModeAutoEnable'],
  ...['LensOverlay', 'MediaRouter', 'OptimizationHints', 'NetworkTimeServiceQuerying'],
  ...['AimEnabled', 'PreconnectToSearch', 'ThirdPartyStoragePartitioning'],
];

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-gpu',
    `--disable-features=${FEATURES_OFF.join()}`,
    '--use-fake-device-for-media-stream',
  ],
});
