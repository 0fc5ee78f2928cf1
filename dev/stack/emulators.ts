import {context} from 'esbuild';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdirSync, openSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {setTimeout as pause} from 'node:timers/promises';
import {api} from '../../domain/api';
import {functionsBuild} from '../../scripts/bundleFunctions';
import {joinStack} from './environment';
import {functionUrl, HOST, PROJECT_ID, type StackPorts} from './ports';
import {SetupProblem} from './prerequisites';
import type {OnExit} from './program';

export interface StackOptions {
  ports: StackPorts;
  /** A firebase.json that has those ports, with `dev/functions/package.json` beside it. */
  config: string;
  /** For logs and the CLI's own settings. */
  scratch: string;
  /** Left out, only Auth and Firestore start. */
  functionsEntry?: string;
  /** Where data is kept between runs. Such a stack also rebuilds its functions on each edit. */
  data?: string;
}

/** Keeps the Firebase CLI on this machine, and away from the developer's own login. */
function quietCli({ports, scratch}: StackOptions): NodeJS.ProcessEnv {
  const home = join(scratch, 'config');
  const temp = join(scratch, 'temp');
  [join(home, 'configstore'), temp].forEach(folder => mkdirSync(folder, {recursive: true}));
  const notice = JSON.stringify({motd: {fetched: Date.now()}});
  writeFileSync(join(home, 'configstore/firebase-tools.json'), notice);
  return {
    ...process.env,
    XDG_CONFIG_HOME: home,
    // The CLI finds its hub through a temp file named after the project, which stacks must not share.
    TMPDIR: temp,
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    VSCODE_WEBHOOK_PORT: String(ports.hub),
  };
}

async function buildFunctions({config, functionsEntry, data}: StackOptions, onExit: OnExit) {
  if (!functionsEntry) return;
  const outfile = join(dirname(config), 'dev/functions/lib/index.js');
  const bundler = await context(functionsBuild(functionsEntry, outfile));
  onExit(() => bundler.dispose());
  await bundler.rebuild();
  if (data) await bundler.watch();
}

/** Starts the emulators, and returns once each of them, and each function's worker, answers. */
export async function startEmulators(options: StackOptions, onExit: OnExit): Promise<void> {
  const {ports, config, scratch, functionsEntry, data} = options;
  await buildFunctions(options, onExit);
  joinStack(ports);

  const env = quietCli(options);
  const logFile = join(scratch, 'emulators.log');
  const log = openSync(logFile, 'w');
  const cli = spawn(
    'firebase',
    [
      ...['emulators:start', '--project', PROJECT_ID, '--config', config],
      ...['--only', functionsEntry ? 'auth,firestore,functions' : 'auth,firestore'],
      ...(data ? ['--export-on-exit', data] : []),
      ...(data && existsSync(data) ? ['--import', data] : []),
    ],
    // In its own process group it gets one signal, ours: a second would skip saving the data.
    {cwd: scratch, env, stdio: ['ignore', log, log], detached: true},
  );
  const exited = once(cli, 'exit');
  onExit(async () => {
    cli.kill('SIGINT');
    await exited;
  });

  // "All emulators ready" prints even for a broken bundle, so wait for real answers.
  const giveUpAt = Date.now() + 240_000;
  const answers = async (url: string) => {
    while (cli.exitCode === null && Date.now() < giveUpAt) {
      const status = await fetch(url).then(
        response => response.status,
        () => 503,
      );
      if (status < 404) return;
      await pause(250);
    }
    throw new SetupProblem(`The emulators did not start. Their log is at ${logFile}`);
  };
  await Promise.all([ports.auth, ports.firestore].map(port => answers(`http://${HOST}:${port}/`)));
  if (!functionsEntry) return;
  const names = [...Object.keys(api), 'paymentWebhook', 'devTools/clock'];
  await Promise.all(names.map(name => answers(functionUrl(ports, name))));
}
