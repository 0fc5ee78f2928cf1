import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {join, resolve} from 'node:path';
import {startEmulators} from '../../dev/stack/emulators';
import {joinStack} from '../../dev/stack/environment';
import {DEV_PORTS, HOST, PROJECT_ID} from '../../dev/stack/ports';
import {busyPort, checkSetup} from '../../dev/stack/prerequisites';
import devConfig from '../../firebase.dev.json';

async function freePorts() {
  const first = 20_000 + 10 * Math.floor(Math.random() * 1000);
  const ports = Object.fromEntries(Object.keys(DEV_PORTS).map((name, i) => [name, first + i]));
  return (await busyPort(ports)) ? freePorts() : ports;
}

/** Empty emulators on ports and in a folder of their own, so that a dev copy is left alone. */
export async function startTestStack(onExit, functionsEntry?) {
  const ports = await freePorts();
  await checkSetup(ports);
  mkdirSync('.local', {recursive: true});
  const scratch = mkdtempSync(resolve('.local/stack-'));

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

const KEPT = '.local/kept-stack.json';

/** Runs until it is interrupted, to spare each test run the emulators' start-up. */
export async function keepStack(onExit, functionsEntry) {
  writeFileSync(KEPT, JSON.stringify(await startTestStack(onExit, functionsEntry)));
  onExit(() => rmSync(KEPT, {force: true}));
  console.log(`The test emulators are ready. Ctrl-C, or kill ${process.pid}, stops them.`);
  return new Promise(() => {});
}

/** The kept stack, with today's rules, if it is running. */
export async function joinKeptStack() {
  if (!existsSync(KEPT)) return null;
  const stack = JSON.parse(readFileSync(KEPT, 'utf8'));
  const url = `http://${HOST}:${stack.ports.firestore}/emulator/v1/projects/${PROJECT_ID}:securityRules`;
  const body = JSON.stringify({
    rules: {files: [{content: readFileSync('firestore.rules', 'utf8')}]},
  });
  const response = await fetch(url, {method: 'PUT', body}).catch(() => null);
  if (!response) return null;
  if (!response.ok) throw new Error(await response.text());
  joinStack(stack.ports);
  return stack;
}
