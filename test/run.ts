/**
 * `npm test`, or some of its parts. Other words go to Jest or Playwright:
 * `npm run test:server -- test/server/payments.test.ts`.
 *
 * `npm test -- stack` keeps test emulators running, and runs started meanwhile use those. Its
 * functions are the ones that it started with.
 */
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdirSync, readFileSync, rmSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {runProgram} from '../dev/stack/program';
import {serveWeb} from '../dev/web/serve';
import {findChromium} from './support/chromium';
import {joinKeptStack, keepStack, startTestStack} from './support/stack';

const FUNCTIONS = 'dev/functions/index.ts';
const reportOf = part => resolve(`.local/report-${process.pid}-${part}.json`);

const script = name => ({command: ['npm', 'run', '--silent', name]});
const jest = (project, ...flags) => ({
  command: [
    'npx',
    'jest',
    '--selectProjects',
    project,
    ...flags,
    '--json',
    `--outputFile=${reportOf(project)}`,
  ],
  count: json => [json.numPassedTests, json.numFailedTests + json.numRuntimeErrorTestSuites],
});
const playwright = project => ({
  command: [
    'npx',
    'playwright',
    'test',
    `--project=${project}`,
    '--config=test/playwright.config.ts',
  ],
  count: ({stats}) => [stats.expected, stats.unexpected],
  emulators: true,
  browser: true,
});

/** Those marked `alongside` only compute, so they run beside the others, which often wait. */
const PARTS = {
  lint: {...script('lint'), alongside: true},
  types: {...script('types'), alongside: true},
  domain: jest('domain'),
  app: jest('app'),
  build: {...jest('build'), alongside: true},
  rules: {...jest('rules'), emulators: true},
  // The emulator sleeps for seconds over each race, so more workers than cores still help.
  server: {...jest('server', '--maxWorkers=3'), emulators: true},
  e2e: playwright('e2e'),
  screens: playwright('screens'),
};

const words = process.argv.slice(2);
const named = words.filter(word => word in PARTS);
const extra = words.filter(word => !(word in PARTS));
const chosen = named.length > 0 ? named : Object.keys(PARTS).filter(name => name !== 'screens');

async function runPart(name, onExit) {
  const {command, count, alongside} = PARTS[name];
  const started = Date.now();
  const held = alongside && chosen.length > 1;
  const output = [`\n== ${name}\n`];
  if (!held) process.stdout.write(output.pop());

  // Building the web app sets NODE_ENV in this process, and the parts must not inherit it.
  const report = reportOf(name);
  const env = {...process.env, NODE_ENV: undefined, PLAYWRIGHT_JSON_OUTPUT_FILE: report};
  const child = spawn(command[0], [...command.slice(1), ...extra], {
    stdio: held ? 'pipe' : 'inherit',
    env,
  });
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', chunk => output.push(chunk));
  onExit(() => child.kill());
  const [code] = await once(child, 'close');
  process.stdout.write(output.join(''));

  const counted = count && existsSync(report) && count(JSON.parse(readFileSync(report, 'utf8')));
  rmSync(report, {force: true});
  const [passed, failed] = counted || [Number(code === 0), 0];
  const seconds = Math.round((Date.now() - started) / 1000);
  return {name, passed, failed: Math.max(failed, Number(code !== 0)), seconds};
}

runProgram(async onExit => {
  mkdirSync('.local', {recursive: true});
  if (words.includes('stack')) return keepStack(onExit, FUNCTIONS);
  const inBrowser = chosen.some(name => PARTS[name].browser);
  if (inBrowser) findChromium();

  let stack, served;
  const startStack = async () =>
    (await joinKeptStack()) ?? startTestStack(onExit, inBrowser ? FUNCTIONS : undefined);

  async function runInTurn(names) {
    const results = [];
    for (const name of names) {
      if (PARTS[name].emulators) stack ??= await startStack();
      if (PARTS[name].browser)
        await (served ??= serveWeb(stack.ports, onExit, join(stack.scratch, 'web')));
      results.push(await runPart(name, onExit));
    }
    return results;
  }

  const lanes = [true, false].map(alongside =>
    chosen.filter(name => !!PARTS[name].alongside === alongside),
  );
  const results = (await Promise.all(lanes.map(runInTurn))).flat();

  console.log();
  for (const {name, passed, failed, seconds} of results) {
    console.log(`${failed ? 'FAIL' : 'ok  '} ${name} (${passed + failed}, ${seconds} s)`);
  }
  const total = key => results.reduce((sum, result) => sum + result[key], 0);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  return total('failed') === 0 ? 0 : 1;
});
