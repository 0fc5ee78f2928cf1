import {execFileSync, execSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join, relative, resolve} from 'node:path';
import {gzipSync} from 'node:zlib';

const PHONE_BUNDLES = ['dist/android/index.android.bundle', 'dist/ios/main.jsbundle'];
const FUNCTIONS = 'functions/lib/index.js';
const FIRST_LOAD_BYTES = 650_000;
const SIGNING_PASSWORD = 'only-for-signing';

const scratch = mkdtempSync(join(tmpdir(), 'ginhawa-build-'));
const read = file => readFileSync(file, 'utf8');
const filesIn = (folder, ending) =>
  readdirSync(folder)
    .filter(name => name.endsWith(ending))
    .map(name => join(folder, name));
const sourcesOf = map =>
  JSON.parse(read(map)).sources.map(source => relative('.', resolve(dirname(map), source)));
const tooling = sources => sources.filter(source => /^(dev|test)\/|@notifee/.test(source));

beforeAll(() => {
  const options = {
    env: {...process.env, NODE_ENV: 'production', GINHAWA_SIGNING_KEY_PASSWORD: SIGNING_PASSWORD},
    stdio: 'pipe',
  };
  execSync('npm run build', options);
  // The web app ships no source maps, so a second build tells what went into it.
  execSync(`npx vite build --sourcemap --outDir "${scratch}"`, options);
}, 900_000);

afterAll(() => rmSync(scratch, {recursive: true}));

describe.each(PHONE_BUNDLES)('%s', bundle => {
  test('compiles with Hermes', () => {
    const system = {linux: 'linux64', darwin: 'osx', win32: 'win64'}[process.platform];
    const bytecode = join(mkdtempSync(join(scratch, 'hermes-')), 'app.hbc');
    const flags = ['-O0', '-w', '-emit-binary', '-out', bytecode];
    execFileSync(`node_modules/hermes-compiler/hermesc/${system}-bin/hermesc`, [...flags, bundle]);
    expect(statSync(bytecode).size).toBeGreaterThan(1_000_000);
  });

  test("holds the app, and nothing from dev/, test/ or the browser's platform", () => {
    const sources = sourcesOf(`${bundle}.map`);
    expect(sources).toContain('App.tsx');
    expect(tooling(sources)).toEqual([]);
    expect(sources.filter(source => /^(src\/platform\/)?web\//.test(source))).toEqual([]);
  });

  // With its ES and CommonJS builds side by side, Auth registers with one and is asked of the other.
  test("holds one copy of Firebase's core", () => {
    const copies = sourcesOf(`${bundle}.map`).filter(source => source.includes('@firebase/app/'));
    expect(copies).toHaveLength(1);
  });
});

describe('the web app', () => {
  const sources = chunk =>
    filesIn(join(scratch, 'assets'), '.js.map')
      .filter(map => map.includes(chunk))
      .flatMap(sourcesOf);

  test('holds the app, and nothing from dev/ or test/', () => {
    expect(sources('')).toContain('App.tsx');
    expect(tooling(sources(''))).toEqual([]);
  });

  test('leaves the street map, calls and Sentry until they are needed', () => {
    const [entry] = read(join(scratch, 'index.html')).match(/index-[\w-]+\.js/);
    expect(sources(entry)).toContain('web/main.tsx');
    expect(sources(entry).filter(source => /leaflet|voicePeer|@sentry/.test(source))).toEqual([]);
  });

  test('first loads within its budget, fonts included', () => {
    const linked = read('dist/web/index.html')
      .match(/assets\/[^"]+/g)
      .map(file => `dist/web/${file}`);
    const files = ['dist/web/index.html', ...linked, ...filesIn('dist/web/assets', '.woff2')];
    const bytes = files.reduce((sum, file) => sum + gzipSync(readFileSync(file)).length, 0);
    expect(bytes).toBeLessThan(FIRST_LOAD_BYTES);
  });
});

test('the functions hold the backend, and nothing from dev/ or test/', () => {
  // esbuild heads each file's code with its path.
  const sources = read(FUNCTIONS).match(/(?<=^\/\/ )\S+$/gm);
  expect(sources).toContain('functions/src/index.ts');
  expect(tooling(sources)).toEqual([]);
});

test('every app has its settings written in, and no signing secret', () => {
  const apps = [...PHONE_BUNDLES, ...filesIn('dist/web/assets', '.js')];
  const unwanted = new RegExp(`(?<!global )\\bAPP_ENV\\b|${SIGNING_PASSWORD}`);
  expect(apps.filter(file => unwanted.test(read(file)))).toEqual([]);
});
