import react from '@vitejs/plugin-react';
import {join} from 'node:path';
import {defineConfig, transformWithOxc, type Plugin} from 'vite';
import svgr from 'vite-plugin-svgr';
import {appEnv} from './env.config.js';
import {iconPaths} from './scripts/iconPaths.mjs';

const inProject = (path: string) => join(import.meta.dirname, path);

/** React Native libraries keep their browser versions in `.web.*` files. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Globals that React Native gives its libraries. */
const nativeGlobals = {global: 'globalThis'};

const toastJsx: Plugin = {
  name: 'toast-message-jsx',
  enforce: 'pre',
  transform: {
    filter: {id: /react-native-toast-message[\\/].*\.js$/},
    async handler(source, id) {
      const {code, map} = await transformWithOxc(source, id, {lang: 'jsx'});
      return {code, map};
    },
  },
};

export default defineConfig({
  root: inProject('web'),
  envDir: false,
  define: {...nativeGlobals, APP_ENV: JSON.stringify(appEnv())},
  plugins: [
    toastJsx,
    svgr({include: '**/src/**/*.svg', svgrOptions: {native: true}}),
    react(),
    iconPaths([inProject('src'), inProject('domain')]),
  ],
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    // Drawings import it only once they are transformed, too late for Vite's scan.
    include: ['react-native-svg'],
    rolldownOptions: {resolve: {extensions}, plugins: [toastJsx]},
  },
  build: {outDir: inProject('dist/web'), emptyOutDir: true, chunkSizeWarningLimit: 2000},
});
