import {join} from 'node:path';
import {HOST, type StackPorts} from '../stack/ports';
import type {OnExit} from '../stack/program';

/** Serves the dev entry: live from the source, or built into `outDir` for pages that load fast. */
export async function serveWeb(ports: StackPorts, onExit: OnExit, outDir?: string): Promise<void> {
  const {build, createServer, preview} = await import('vite');
  const address = {host: HOST, port: ports.web, strictPort: true};
  const config = {
    configFile: join(__dirname, 'vite.config.mts'),
    define: {STACK_PORTS: ports},
    server: address,
    preview: address,
    build: {outDir},
  };
  if (outDir) await build(config);
  const server = outDir ? await preview(config) : await (await createServer(config)).listen();
  onExit(() => server.close());
}
