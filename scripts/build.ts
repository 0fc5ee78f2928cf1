import {spawnSync} from 'node:child_process';
import {mkdirSync, rmSync} from 'node:fs';
import {bundleFunctions} from './bundleFunctions';

/** npm puts the project's own tools on the PATH. */
function run(command: string): void {
  const {status} = spawnSync(command, {shell: true, stdio: 'inherit'});
  if (status !== 0) process.exit(status ?? 1);
}

/** Unminified, as Gradle and Xcode make it, since a phone gets only its Hermes bytecode. */
function bundlePhone(platform: 'android' | 'ios', name: string): void {
  const folder = `dist/${platform}`;
  mkdirSync(folder);
  run(
    `react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js ` +
      `--bundle-output ${folder}/${name} --sourcemap-output ${folder}/${name}.map --assets-dest ${folder}`,
  );
}

async function build(): Promise<void> {
  process.env.NODE_ENV = 'production';
  rmSync('dist', {recursive: true, force: true});
  await bundleFunctions('functions/src/index.ts', 'functions/lib/index.js');
  run('vite build');
  bundlePhone('android', 'index.android.bundle');
  bundlePhone('ios', 'main.jsbundle');
}

void build();
