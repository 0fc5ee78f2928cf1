/** `npm test`, or some of its parts: `tsx test/run.ts server -- <arguments for Jest or Playwright>`. */
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdirSync, readFileSync, rmSync} from 'node:fs';
import {resolve} from 'node:path';
import {runProgram} from '../dev/stack/program';
import {startTestStack} from './support/stack';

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
    '--config=test/playwright.config.ts',
    `--project=${project}`,
  ],
  count: ({stats}) => [stats.expected, stats.unexpected],
  emulators: true,
  functions: true,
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

const words = process.argv.slice(2).filter(word => word !== '--');
const named = words.filter(word => word in PARTS);
const extra = words.filter(word => !(word in PARTS));
const chosen = named.length > 0 ? named : Object.keys(PARTS).filter(name => name !== 'screens');

runProgram(async onExit => {
  mkdirSync('.local', {recursive: true});
  const lines = [];
  let [passed, failed] = [0, 0];

  for (const name of chosen) {
    const {command, count, emulators} = PARTS[name];
    console.log(`\n== ${name}`);
    if (emulators && !process.env.GINHAWA_PORTS) {
      const withFunctions = chosen.some(part => PARTS[part].functions);
      await startTestStack(onExit, withFunctions ? 'dev/functions/index.ts' : undefined);
    }

    const started = Date.now();
    const env = {...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: report};
    const child = spawn(command[0], [...command.slice(1), ...extra], {stdio: 'inherit', env});
    onExit(() => child.kill());
    const [code] = await once(child, 'exit');

    const counted = count && existsSync(report) && count(JSON.parse(readFileSync(report, 'utf8')));
    rmSync(report, {force: true});
    const good = counted ? counted[0] : Number(code === 0);
    const bad = Math.max(counted ? counted[1] : 0, Number(code !== 0));
    passed += good;
    failed += bad;
    lines.push(
      `${bad ? 'FAIL' : 'ok  '} ${name} (${good + bad}, ${Math.round((Date.now() - started) / 1000)} s)`,
    );
  }

  console.log(`\n${lines.join('\n')}\n\n${passed} passed, ${failed} failed`);
  return failed === 0 ? 0 : 1;
});
