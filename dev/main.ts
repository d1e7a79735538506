import { createProgressPrinter } from '@surimono/content/progressPrinter';
import { ConfigurationError, parseEnvironment } from '@surimono/server/environment';
import { runProgram, waitForShutdownSignal } from '@surimono/server/lifecycle';
import getPort from 'get-port';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import accounts from './accounts.json' with { type: 'json' };
import { startBrowserApp } from './browserApp';
import cards from './cards.json' with { type: 'json' };
import { startConsole } from './console';
import { getDatabaseName, getDatabaseUrl } from './database';
import { startDevStack } from './stack';

const HOST = '127.0.0.1';

const portSchema = z.object({ PORT: z.coerce.number().int().min(1024).max(65500).default(4000) });

/** The API's port is fixed, because phone builds embed it. The others follow it where free. */
async function allocatePorts() {
  const api = parseEnvironment({ dev: portSchema }, process.env).dev.PORT;
  const findPort = (offset: number) => getPort({ host: HOST, port: api + offset });
  if ((await findPort(0)) !== api) {
    throw new ConfigurationError(`Port ${api} is in use. Stop what is using it, or set PORT.`);
  }
  return {
    api,
    app: await findPort(1),
    console: await findPort(2),
    inbox: await findPort(3),
    identityProvider: await findPort(4),
    paymentGateway: await findPort(5),
  };
}

function printTable(title: string, rows: string[][]): void {
  const lines = rows.map(
    cells =>
      `  ${cells
        .map(cell => cell.padEnd(20))
        .join(' ')
        .trimEnd()}`,
  );
  console.log([title, ...lines, ''].join('\n'));
}

runProgram(async () => {
  const databaseUrl = getDatabaseUrl();
  const databaseName = getDatabaseName(databaseUrl);
  const ports = await allocatePorts();
  const storageDirectory = fileURLToPath(new URL(`../.data/${databaseName}`, import.meta.url));
  const isNewStorage = !existsSync(storageDirectory);

  console.log(`Preparing the database ${databaseName}`);
  const stack = await startDevStack({
    databaseUrl,
    storageDirectory,
    seedScope: 'full',
    onSeedProgress: createProgressPrinter(),
    corsOrigins: [HOST, 'localhost'].flatMap(host =>
      [ports.app, ports.console].map(port => `http://${host}:${port}`),
    ),
    ports,
  });
  const browserApp = await startBrowserApp({ apiUrl: stack.apiUrl, port: ports.app });
  const staffConsole = await startConsole({ apiUrl: stack.apiUrl, port: ports.console });

  printTable('\nSurimono is running. Press Ctrl-C to stop.', [
    ['App', browserApp.url],
    ['Staff console', staffConsole.url],
    ['API', stack.apiUrl],
    ['Mail inbox', stack.inbox.url],
    ['Payment gateway', stack.commerce.url],
  ]);
  printTable(
    'Test accounts',
    accounts.map(({ role, email, password }) => [role, email, password]),
  );
  printTable(
    'Test cards',
    cards.map(({ outcome, cardNumber }) => [outcome, cardNumber]),
  );

  if (isNewStorage && !stack.isNewDatabase) {
    console.warn(
      `The database ${databaseName} was seeded earlier, but its files are not in ${storageDirectory}, ` +
        'so images will be missing. Drop the database, or name a new one in DATABASE_URL.\n',
    );
  }

  const shutdown = waitForShutdownSignal();
  await Promise.race([shutdown, stack.seeding.then(() => console.log('The catalogue is seeded.'))]);
  await shutdown;
  await Promise.all([browserApp.stop(), staffConsole.stop(), stack.stop()]);
});
