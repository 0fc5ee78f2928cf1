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
const report = resolve(`.local/report-${process.pid}.json`);

const script = name => ({command: ['npm', 'run', '--silent', name]});
const jest = project => ({
  command: ['npx', 'jest', '--selectProjects', project, '--json', `--outputFile=${report}`],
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

const PARTS = {
  lint: script('lint'),
  types: script('types'),
  domain: jest('domain'),
  app: jest('app'),
  build: jest('build'),
  rules: {...jest('rules'), emulators: true},
  server: {...jest('server'), emulators: true},
  e2e: playwright('e2e'),
  screens: playwright('screens'),
};

const words = process.argv.slice(2);
const named = words.filter(word => word in PARTS);
const extra = words.filter(word => !(word in PARTS));
const chosen = named.length > 0 ? named : Object.keys(PARTS).filter(name => name !== 'screens');

async function runPart({command: [program, ...args], count}, onExit) {
  // Building the web app sets NODE_ENV in this process, and the parts must not inherit it.
  const env = {...process.env, NODE_ENV: undefined, PLAYWRIGHT_JSON_OUTPUT_FILE: report};
  const child = spawn(program, [...args, ...extra], {stdio: 'inherit', env});
  onExit(() => child.kill());
  const [code] = await once(child, 'exit');
  const counted = count && existsSync(report) && count(JSON.parse(readFileSync(report, 'utf8')));
  rmSync(report, {force: true});
  const [passed, failed] = counted || [Number(code === 0), 0];
  return {passed, failed: Math.max(failed, Number(code !== 0))};
}

runProgram(async onExit => {
  mkdirSync('.local', {recursive: true});
  if (words.includes('stack')) return keepStack(onExit, FUNCTIONS);
  const inBrowser = chosen.some(name => PARTS[name].browser);
  if (inBrowser) findChromium();

  let stack, served;
  const results = [];
  for (const name of chosen) {
    const part = PARTS[name];
    const started = Date.now();
    console.log(`\n== ${name}`);
    if (part.emulators) {
      stack ??=
        (await joinKeptStack()) ??
        (await startTestStack(onExit, inBrowser ? FUNCTIONS : undefined));
    }
    if (part.browser) await (served ??= serveWeb(stack.ports, onExit, join(stack.scratch, 'web')));
    results.push({
      name,
      ...(await runPart(part, onExit)),
      seconds: Math.round((Date.now() - started) / 1000),
    });
  }

  console.log();
  for (const {name, passed, failed, seconds} of results) {
    console.log(`${failed ? 'FAIL' : 'ok  '} ${name} (${passed + failed}, ${seconds} s)`);
  }
  const total = key => results.reduce((sum, result) => sum + result[key], 0);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  return total('failed') === 0 ? 0 : 1;
});
