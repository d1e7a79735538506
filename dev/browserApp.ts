import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, createServer, mergeConfig, preview } from 'vite';
import { createViteConfig } from './vite/createViteConfig';

const HOST = '127.0.0.1';

interface BrowserAppOptions {
  apiUrl: string;
  port: number;
}

/** Serves the phone app to a browser, with hot reloading. */
export async function startBrowserApp({ apiUrl, port }: BrowserAppOptions) {
  const server = await createServer({
    ...createViteConfig('development', apiUrl),
    server: { host: HOST, port, strictPort: true },
  });
  await server.listen();
  return { url: `http://${HOST}:${port}`, stop: () => server.close() };
}

/** Builds and serves the phone app in production mode, for tests and benchmarks. */
export async function startBuiltBrowserApp({ apiUrl, port }: BrowserAppOptions) {
  const outDir = await mkdtemp(path.join(tmpdir(), 'surimono-app-'));
  const config = mergeConfig(createViteConfig('production', apiUrl), {
    build: { outDir },
    preview: { host: HOST, port, strictPort: true },
  });
  await build(config);
  const server = await preview(config);
  return {
    url: `http://${HOST}:${port}`,
    async stop() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
