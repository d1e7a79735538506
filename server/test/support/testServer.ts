import { startCommerceFakes } from '@surimono/dev/commerce';
import { dropDatabase } from '@surimono/dev/database';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { MailMessage } from '../../src/adapters/mailer';
import { createApp } from '../../src/app';
import { loadConfiguration } from '../../src/configuration';
import { closeDependencies, createDependencies, type Dependencies } from '../../src/dependencies';
import type { Environment } from '../../src/environment';
import { createRunnerOptions } from '../../src/jobs/runner';
import { createLogger } from '../../src/logger';
import { insertUser, type UserRow } from '../../src/modules/account/repository';
import { createSession } from '../../src/modules/auth/sessions';
import { advanceJobSchedule } from './jobs';
import { createTestClient } from './testClient';
import { createTestDatabase } from './testDatabase';

export interface TestServerOptions {
  environment?: Environment;
  /** Replaces adapters; receives the default ones, so that a replacement can wrap them. */
  overrideDependencies?: (defaults: Dependencies) => Partial<Dependencies>;
}

/** Builds the app on its own database and storage directory. Jobs run only in `runJobs`. */
export async function startTestServer(options: TestServerOptions = {}) {
  const databaseUrl = await createTestDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'surimono-test-'));
  const commerce = await startCommerceFakes({ port: 0 });
  const environment = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '6',
    STORAGE_DIRECTORY: storageDirectory,
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Surimono <mail@example.com>',
    JOB_CONCURRENCY: '1',
    ...commerce.environment,
    ...options.environment,
  };

  const sentMail: MailMessage[] = [];
  const logLines: string[] = [];
  const logger = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (line.includes('"msg":"internal_error"')) {
        console.error(JSON.parse(line).err);
      }
    },
  });
  const defaults: Dependencies = {
    ...createDependencies(loadConfiguration(environment), logger),
    mailer: { sendMail: async message => void sentMail.push(message) },
  };
  const dependencies = { ...defaults, ...options.overrideDependencies?.(defaults) };
  const { database, storage } = dependencies;
  const app = await createApp(dependencies);

  return {
    app,
    dependencies,
    database,
    storage,
    commerce,
    environment,
    sentMail,
    logLines,
    anonymous: createTestClient(app),
    createClient: (token: string) => createTestClient(app, token),

    /** Inserts a verified member, unless `fields` say otherwise, and returns a signed-in client. */
    async createUser(fields: Partial<UserRow> = {}) {
      const row = await insertUser(database, {
        email: `${randomUUID()}@example.com`,
        displayName: 'Test member',
        emailVerified: true,
        ...fields,
      });
      const session = await createSession(database, row!);
      return { ...session, ...createTestClient(app, session.token) };
    },

    /**
     * Runs jobs until none is due, and returns those that have failed. `includeScheduled` first
     * makes delayed jobs and retries due.
     */
    async runJobs({ includeScheduled = false } = {}) {
      if (includeScheduled) {
        await advanceJobSchedule(database);
      }
      await runOnce(createRunnerOptions(dependencies));
      const { rows } = await sql<{ name: string; lastError: string }>`
        select task_identifier as name, last_error from graphile_worker.jobs
        where last_error is not null
      `.execute(database);
      return rows;
    },

    async listStoredFiles() {
      const entries = await readdir(storageDirectory, { recursive: true, withFileTypes: true });
      return entries
        .filter(entry => entry.isFile())
        .map(entry => path.relative(storageDirectory, path.join(entry.parentPath, entry.name)))
        .sort();
    },

    async stop() {
      await app.close();
      await Promise.all([closeDependencies(defaults), commerce.stop()]);
      await Promise.all([dropDatabase(databaseUrl), rm(storageDirectory, { recursive: true })]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['createUser']>>;
