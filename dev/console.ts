import { fileURLToPath } from 'node:url';
import { build, createServer } from 'vite';

const HOST = '127.0.0.1';
const BASE_CONFIG = {
  root: fileURLToPath(new URL('../console', import.meta.url)),
  logLevel: 'warn',
} as const;

/** Serves the staff console, with hot reloading. */
export async function startConsole({ apiUrl, port }: { apiUrl: string; port: number }) {
  const server = await createServer({
    ...BASE_CONFIG,
    define: { 'import.meta.env.VITE_API_URL': JSON.stringify(apiUrl) },
    server: { host: HOST, port, strictPort: true },
  });
  await server.listen();
  return { url: `http://${HOST}:${port}/console/`, stop: () => server.close() };
}

export async function buildConsole(outputDirectory: string): Promise<void> {
  await build({ ...BASE_CONFIG, build: { outDir: outputDirectory, emptyOutDir: false } });
}
