import {build, type BuildOptions} from 'esbuild';
import {dependencies} from '../functions/package.json';

/** Firebase's own packages stay outside the bundle; the host installs them. */
export const functionsBuild = (entry: string, outfile: string): BuildOptions => ({
  entryPoints: [entry],
  outfile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});

export async function bundleFunctions(entry: string, outfile: string): Promise<void> {
  await build(functionsBuild(entry, outfile));
}
