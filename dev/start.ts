/** `npm run dev` */
import {existsSync, rmSync} from 'node:fs';
import {resolve} from 'node:path';
import {setTimeout as pause} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import {SECOND} from '../domain/time';
import {loadSampleData} from './sample';
import {startEmulators} from './stack/emulators';
import {DEV_PORTS as ports, functionUrl, webUrl} from './stack/ports';
import {checkSetup} from './stack/prerequisites';
import {runProgram} from './stack/program';
import {serveWeb} from './web/serve';

const SWEEP_EVERY = 5 * SECOND;

runProgram(async onExit => {
  const {fresh} = parseArgs({options: {fresh: {type: 'boolean'}}}).values;
  const scratch = resolve('.local/dev');
  const data = resolve(scratch, 'data');
  await checkSetup(ports);

  const forget = () => rmSync(data, {recursive: true, force: true});
  if (fresh) forget();
  let halfLoaded = false;
  onExit(() => halfLoaded && forget());

  console.log('Starting the emulators…');
  const config = resolve('firebase.dev.json');
  await startEmulators(
    {ports, scratch, data, config, functionsEntry: 'dev/functions/index.ts'},
    onExit,
  );
  if (!existsSync(data)) {
    console.log('Loading the sample marketplace…');
    halfLoaded = true;
    await loadSampleData(ports);
    halfLoaded = false;
  }
  await serveWeb(ports, onExit);
  console.log(`Ginhawa is at ${webUrl(ports)} (Ctrl-C stops it and keeps the data)`);

  // The emulator never fires a scheduled function.
  for (;;) {
    await fetch(functionUrl(ports, 'devTools/sweep'), {method: 'POST'}).catch(() => {});
    await pause(SWEEP_EVERY);
  }
});
