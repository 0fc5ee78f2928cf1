import {execSync} from 'node:child_process';
import {existsSync, mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {name} from '../../app.json';
import {APP_SCHEME, referralPath} from '../../domain/links';
import {dependencies} from '../../package.json';

const read = file => readFileSync(file, 'utf8');
const run = (command, env) =>
  execSync(command, {encoding: 'utf8', stdio: 'pipe', env: {...process.env, ...env}});
const scheme = APP_SCHEME.replace('://', '');

const manifest = read('android/app/src/main/AndroidManifest.xml');
const gradle = read('android/app/build.gradle');
const plist = read('ios/Ginhawa/Info.plist');
const xcode = read('ios/Ginhawa.xcodeproj/project.pbxproj');
const appDelegate = read('ios/Ginhawa/AppDelegate.swift');

describe('both projects', () => {
  test('are ph.ginhawa.app, and start the component that the entries register', () => {
    expect(gradle).toContain('applicationId "ph.ginhawa.app"');
    expect(xcode.match(/(?<=PRODUCT_BUNDLE_IDENTIFIER = ).*(?=;)/g)).toEqual([
      'ph.ginhawa.app',
      'ph.ginhawa.app',
    ]);
    expect(read('android/app/src/main/java/ph/ginhawa/app/MainActivity.kt')).toContain(`"${name}"`);
    expect(appDelegate).toContain(`reactNativeFactoryModuleName = "${name}"`);
  });

  test('start the dev entry in debug, and index.js in release', () => {
    expect(gradle).toMatch(/debug \{\s+buildConfigField .*"dev\/phone\/index"/);
    expect(gradle).toContain('entryFile = file("../../index.js")');
    expect(appDelegate).toMatch(/#if DEBUG\n.*"dev\/phone\/index"\)\n#else\n.*"jsbundle"/);
    const entries = [...xcode.matchAll(/ENTRY_FILE = (.*?);.*?name = (\w+);/gs)];
    expect(entries.map(([, file, build]) => [build, file, existsSync(file)])).toEqual([
      ['Debug', 'dev/phone/index.tsx', true],
      ['Release', 'index.js', true],
    ]);
  });

  test('allow no cleartext in release', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
    expect(plist).not.toContain('NSAppTransportSecurity');
  });

  test('open the payment return and referral links', () => {
    expect(manifest).toContain(`android:scheme="${scheme}"`);
    expect(manifest).toContain(`android:pathPrefix="/${referralPath('')}"`);
    expect(plist).toMatch(new RegExp(`CFBundleURLSchemes</key>\\s*<array>\\s*<string>${scheme}<`));
  });

  test("take the links' host from the web address", () => {
    const host = run(`node --print "require('./env.config').nativeEnv().linkHost"`, {
      GINHAWA_APP_WEB_URL: 'https://app.example.ph/',
    });
    expect(host.trim()).toBe('app.example.ph');
  });

  test('read only settings that .env.example explains', () => {
    const used = (gradle + read('ios/Podfile')).match(/GINHAWA_\w+/g);
    expect(read('.env.example').match(/^\w+(?==)/gm)).toEqual(expect.arrayContaining(used));
  });

  test.each(['android', 'ios'])('link every native library on %s', platform => {
    const linked = JSON.parse(run('npx react-native config')).dependencies;
    const {modules} = JSON.parse(
      run(`npx expo-modules-autolinking resolve --json --platform ${platform}`),
    );
    const native = Object.keys(dependencies).filter(library =>
      existsSync(`node_modules/${library}/android`),
    );
    const unlinked = native.filter(
      library =>
        !linked[library]?.platforms[platform] &&
        !modules.some(({packageName}) => packageName === library),
    );
    expect(native).toContain('expo-image-manipulator');
    expect(unlinked).toEqual([]);
  });

  test("generate their libraries' native bindings", () => {
    const folder = mkdtempSync(join(tmpdir(), 'ginhawa-codegen-'));
    run(`npx react-native codegen --platform all --outputPath "${folder}"`);
    const files = readdirSync(folder, {recursive: true}).join('\n');
    rmSync(folder, {recursive: true});
    expect(files).toMatch(/^android.*rnscreens/m);
    expect(files).toMatch(/ios.*RCTAppDependencyProvider/);
  });
});

describe('Android', () => {
  // The picker refuses to open the camera app if CAMERA is declared and not granted.
  test('declares location and the microphone, and not the camera', () => {
    const declared = manifest.match(/(?<=android\.permission\.)\w+(?=" \/>)/g);
    expect(declared).toEqual(
      expect.arrayContaining([
        'ACCESS_FINE_LOCATION',
        'ACCESS_COARSE_LOCATION',
        'RECORD_AUDIO',
        'MODIFY_AUDIO_SETTINGS',
        'VIBRATE',
      ]),
    );
    expect(declared).not.toContain('CAMERA');
  });

  test('never signs a release with the debug key', () => {
    expect(gradle.match(/signingConfigs\.\w+.*/g)).toEqual([
      'signingConfigs.findByName("release")',
    ]);
  });
});

describe('iOS', () => {
  test.each(['Camera', 'LocationWhenInUse', 'Microphone', 'PhotoLibrary'])(
    'says in both languages why it wants %s',
    permission => {
      const key = `NS${permission}UsageDescription`;
      const {en, fil} = JSON.parse(read('ios/Ginhawa/InfoPlist.xcstrings')).strings[key]
        .localizations;
      expect(plist).toContain(`<key>${key}</key>\n\t<string>${en.stringUnit.value}</string>`);
      expect(fil.stringUnit.value).toContain('ng Ginhawa');
    },
  );

  test('ships the chime and every font, and registers the fonts', () => {
    const fonts = readdirSync('src/assets/fonts').filter(file => file.endsWith('.ttf'));
    for (const file of [...fonts, 'chime.wav']) expect(xcode).toContain(`${file} in Resources */,`);
    expect(plist.match(/[\w-]+\.ttf/g).sort()).toEqual(['MaterialDesignIcons.ttf', ...fonts]);
  });

  test('keeps a call going in the background', () => {
    expect(plist).toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>audio</);
  });
});
