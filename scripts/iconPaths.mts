import * as mdi from '@mdi/js';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import type {Plugin} from 'vite';

const ID = 'virtual:icon-paths';
const RESOLVED_ID = `\0${ID}`;
const QUOTED_NAME = /(?<=['"`])[a-z][a-z0-9]*(?:-[a-z0-9]+)*(?=['"`])/g;

const allPaths = new Map<string, unknown>(Object.entries(mdi));
const pathOf = (name: string) =>
  allPaths.get(`mdi-${name}`.replace(/-(.)/g, (_, first: string) => first.toUpperCase()));

function moduleText(folders: string[]): string {
  const names = folders
    .flatMap(folder =>
      readdirSync(folder, {recursive: true, encoding: 'utf8'}).map(file => join(folder, file)),
    )
    .filter(file => /\.tsx?$/.test(file))
    .flatMap(file => readFileSync(file, 'utf8').match(QUOTED_NAME) ?? []);
  // A word that names no icon has no path, so JSON leaves it out.
  const paths = Object.fromEntries(names.sort().map(name => [name, pathOf(name)]));
  return `export default ${JSON.stringify(paths)};`;
}

/**
 * Of Material Design's 7,000 icons, ships those whose names are string literals in these folders.
 * So an icon's name is always written whole, never put together.
 */
export function iconPaths(folders: string[]): Plugin {
  let served: string;
  return {
    name: 'icon-paths',
    configureServer: ({watcher}) => void watcher.add(folders),
    resolveId: {filter: {id: new RegExp(`^${ID}$`)}, handler: () => RESOLVED_ID},
    load: {filter: {id: new RegExp(`${ID}$`)}, handler: () => (served = moduleText(folders))},
    hotUpdate({modules}) {
      const icons = this.environment.moduleGraph.getModuleById(RESOLVED_ID);
      if (icons && served !== moduleText(folders)) return [...modules, icons];
    },
  };
}
