import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, mergeConfig, preview } from 'vite';
import { startChildProcess } from './childProcess';
import { createViteConfig } from './vite/createViteConfig';

const HOST = '127.0.0.1';

interface BrowserAppOptions {
  apiUrl: string;
  port: number;
}

/** Serves the phone app to a browser. Vite has its own process, so that it never stalls the API. */
export function startBrowserApp({ apiUrl, port }: BrowserAppOptions) {
  return startChildProcess<{ url: string }>(new URL('browserAppProcess.ts', import.meta.url), [
    apiUrl,
    HOST,
    String(port),
  ]);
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
