import { roleSchema } from '@surimono/contracts/users';
import { createApp } from '@surimono/server/app';
import { loadConfiguration } from '@surimono/server/configuration';
import type { Database } from '@surimono/server/database/connection';
import { migrateDatabase } from '@surimono/server/database/migrate';
import { closeDependencies, createDependencies } from '@surimono/server/dependencies';
import type { Environment } from '@surimono/server/environment';
import { startJobRunner } from '@surimono/server/jobs/runner';
import { createVerifiedUser } from '@surimono/server/modules/account/service';
import getPort from 'get-port';
import accounts from './accounts.json' with { type: 'json' };
import { startCommerceFakes } from './commerce';
import { createDatabaseIfAbsent } from './database';
import { startIdentityProvider } from './identityProvider';
import { startInbox } from './inbox/inbox';
import { type DevSeedOptions, seedDevContent, seedDevEssentials } from './seed';

interface DevStackOptions {
  /** The database is created if it does not exist. */
  databaseUrl: string;
  storageDirectory: string;
  seedScope: DevSeedOptions['scope'];
  onSeedProgress?: DevSeedOptions['reportProgress'];
  corsOrigins?: string[];
  /** A port that is omitted or 0 is any free one. */
  ports?: Partial<Record<'api' | 'inbox' | 'identityProvider' | 'paymentGateway', number>>;
  /** Overrides the server's environment variables. */
  environment?: Environment;
  /** Awaited before the API handles each request. */
  beforeRequest?(url: string): Promise<void>;
}

const HOST = '127.0.0.1';

/** Returns whether every account had to be created, as it does in a new database. */
async function seedAccounts(database: Database): Promise<boolean> {
  const createdUsers = await Promise.all(
    accounts.map(account => {
      const role = roleSchema.parse(account.role);
      const displayName = role === 'staff' ? 'Test Staff' : 'Test Member';
      return createVerifiedUser(database, { ...account, role, displayName });
    }),
  );
  return createdUsers.every(Boolean);
}

/**
 * Starts the API, the job worker and every fake on loopback. It resolves once formats, products
 * and accounts exist; `seeding` resolves when the rest of the catalog does.
 */
export async function startDevStack(options: DevStackOptions) {
  const { databaseUrl, ports = {} } = options;
  await createDatabaseIfAbsent(databaseUrl);

  const [inbox, identityProvider, commerce] = await Promise.all([
    startInbox({ port: ports.inbox ?? 0 }),
    startIdentityProvider({ port: ports.identityProvider ?? 0 }),
    startCommerceFakes({ port: ports.paymentGateway ?? 0 }),
  ]);
  const port = ports.api || (await getPort({ host: HOST }));
  const configuration = loadConfiguration({
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: options.storageDirectory,
    PUBLIC_URL: `http://${HOST}:${port}`,
    CORS_ORIGINS: options.corsOrigins?.join(','),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Surimono <no-reply@example.com>',
    OIDC_PROVIDERS: JSON.stringify([identityProvider.provider]),
    ...commerce.environment,
    ...options.environment,
  });
  const dependencies = createDependencies(configuration);
  const app = await createApp(dependencies);
  app.addHook('onRequest', async request => options.beforeRequest?.(request.url));
  const apiUrl = await app.listen({ host: HOST, port });

  await migrateDatabase(databaseUrl, dependencies.logger);
  const [isNewDatabase] = await Promise.all([
    seedAccounts(dependencies.database),
    seedDevEssentials(dependencies),
  ]);
  const jobRunner = startJobRunner(dependencies);

  const seedController = new AbortController();
  const seeding = seedDevContent(dependencies, {
    scope: options.seedScope,
    reportProgress(progress) {
      seedController.signal.throwIfAborted();
      options.onSeedProgress?.(progress);
    },
  });
  const seedSettlement = Promise.allSettled([seeding]);

  return {
    apiUrl,
    inbox,
    identityProvider,
    commerce,
    dependencies,
    isNewDatabase,
    seeding,
    async stop() {
      seedController.abort();
      await Promise.all([app.close(), jobRunner.stop(), seedSettlement]);
      await Promise.all([inbox, identityProvider, commerce].map(fake => fake.stop()));
      await closeDependencies(dependencies);
    },
  };
}
