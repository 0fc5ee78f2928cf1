import {cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {startEmulators} from '../../dev/stack/emulators';
import {DEV_PORTS} from '../../dev/stack/ports';
import {busyPort} from '../../dev/stack/prerequisites';
import devConfig from '../../firebase.dev.json';

async function freePorts() {
  const first = 20_000 + 10 * Math.floor(Math.random() * 1000);
  const ports = Object.fromEntries(Object.keys(DEV_PORTS).map((name, i) => [name, first + i]));
  return (await busyPort(ports)) ? freePorts() : ports;
}

/** Empty emulators on ports and in a folder of their own, so that a dev copy is left alone. */
export async function startTestStack(onExit, functionsEntry?) {
  mkdirSync('.local', {recursive: true});
  const scratch = mkdtempSync(resolve('.local/stack-'));
  const ports = await freePorts();

  const config = structuredClone(devConfig);
  for (const [name, emulator] of Object.entries(config.emulators)) {
    if (emulator.port) emulator.port = ports[name];
  }
  config.emulators.firestore.websocketPort = ports.firestoreSocket;
  writeFileSync(join(scratch, 'firebase.json'), JSON.stringify(config));
  for (const file of ['firestore.rules', 'dev/functions/package.json'])
    cpSync(file, join(scratch, file));

  let started = false;
  // After a failed start the folder stays, for its log.
  onExit(() => {
    if (!started) return;
    cpSync(join(scratch, 'emulators.log'), '.local/last-test-emulators.log');
    rmSync(scratch, {recursive: true, force: true});
  });
  await startEmulators(
    {ports, scratch, config: join(scratch, 'firebase.json'), functionsEntry},
    onExit,
  );
  started = true;
  return {ports, scratch};
}
