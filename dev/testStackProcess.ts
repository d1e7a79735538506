/** Runs a disposable stack with the built browser app, until the parent process disconnects. */
import getPort from 'get-port';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startBuiltBrowserApp } from './browserApp';
import { buildConsole } from './console';
import { dropDatabase, getDatabaseUrl } from './database';
import { startDevStack } from './stack';
import type { TestStackAddresses } from './testStack';

const [existingAppUrl] = process.argv.slice(2);
const disconnection = once(process, 'disconnect');
const databaseUrl = getDatabaseUrl(`surimono_e2e_${randomBytes(6).toString('hex')}`);
const storageDirectory = await mkdtemp(path.join(tmpdir(), 'surimono-storage-'));
const consoleDirectory = await mkdtemp(path.join(tmpdir(), 'surimono-console-'));
let consoleBuild: Promise<void> | undefined;
const port = await getPort({ host: '127.0.0.1' });
const stack = await startDevStack({
  databaseUrl,
  storageDirectory,
  seedScope: process.env.SEED_SCOPE === 'full' ? 'full' : 'small',
  corsOrigins: [existingAppUrl ?? `http://127.0.0.1:${port}`],
  environment: { CONSOLE_DIRECTORY: consoleDirectory },
  // The console is built on its first request, so that a run that never opens it does not wait.
  async beforeRequest(url) {
    if (url.startsWith('/console')) {
      await (consoleBuild ??= buildConsole(consoleDirectory));
    }
  },
});
try {
  const [app] = await Promise.all([
    existingAppUrl
      ? { url: existingAppUrl, stop() {} }
      : startBuiltBrowserApp({ apiUrl: stack.apiUrl, port }),
    stack.seeding,
  ]);
  process.send?.({
    appUrl: app.url,
    apiUrl: stack.apiUrl,
    inboxUrl: stack.inbox.url,
    gatewayUrl: stack.commerce.url,
    databaseUrl,
    storageDirectory,
  } satisfies TestStackAddresses);
  await disconnection;
  await app.stop();
} finally {
  await stack.stop();
  await dropDatabase(databaseUrl);
  await rm(storageDirectory, { recursive: true, force: true });
  await rm(consoleDirectory, { recursive: true });
}
process.exit(0);
