import { seedEssentials } from '@surimono/content/essentials/seedEssentials';
import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from '@surimono/dev/database';
import { Migrator, sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { loadConfiguration } from '../src/configuration';
import { createDatabase } from '../src/database/connection';
import { migrateDatabase, MIGRATIONS } from '../src/database/migrate';
import { createLogger } from '../src/logger';
import { createCatalogService } from '../src/modules/catalog/service';
import { createCatalogVersionReader } from '../src/modules/catalog/version';
import { createPng } from './support/images';
import { startTestServer } from './support/testServer';

const server = await startTestServer({ environment: { CORS_ORIGINS: 'https://app.example.com' } });
afterAll(server.stop);
const { anonymous } = server;

describe('configuration', () => {
  test('names every missing variable at once', () => {
    for (const name of [
      'PUBLIC_URL',
      'SMTP_URL',
      'DATABASE_URL',
      'STORAGE_DIRECTORY',
      'PAYMENT_GATEWAY_URL',
    ]) {
      expect(() => loadConfiguration({ SMTP_URL: '' })).toThrow(`${name}: `);
    }
  });

  test('names an invalid variable without quoting its value', () => {
    const environment = { ...server.environment, DATABASE_URL: 'mysql://user:secret@host' };
    expect(() => loadConfiguration(environment)).toThrow(
      /DATABASE_URL: must start with postgres:\/\/$/,
    );
  });

  test('.env.example sets every required variable', () => {
    const example = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));
    expect(loadConfiguration(example).port).toBe(4000);
  });
});

describe('HTTP', () => {
  test('reports unknown routes, malformed URLs and malformed JSON as {code, message}', async () => {
    const responses = [
      await anonymous.get('/absent'),
      await anonymous.get('/designs/%E3'),
      await anonymous.post('/auth/login', Buffer.from('{'), { 'content-type': 'application/json' }),
    ];
    expect(responses.map(({ body }) => body)).toEqual(
      ['not_found', 'invalid_request', 'invalid_request'].map(code => ({
        code,
        message: expect.any(String),
      })),
    );
  });

  test.each([
    ['https://app.example.com', 'https://app.example.com'],
    ['https://other.example.com', undefined],
  ])('answers the origin %s with the allowed origin %s', async (origin, expected) => {
    const { headers } = await anonymous.sendRequest('GET', '/health', undefined, { origin });
    expect(headers['access-control-allow-origin']).toBe(expected);
    expect(headers['x-content-type-options']).toBe('nosniff');
  });
});

describe('outages', () => {
  test('storage: uploads and readiness fail with 503, and recover', async () => {
    const member = await server.createUser();
    const directory = server.environment.STORAGE_DIRECTORY;
    const listStatuses = async () => [
      (await anonymous.get('/health')).status,
      (await anonymous.get('/ready')).status,
      (await member.uploadFile(await createPng())).status,
    ];
    await rm(directory, { recursive: true });
    await writeFile(directory, '');
    expect(await listStatuses()).toEqual([200, 503, 503]);
    await rm(directory);
    await mkdir(directory, { recursive: true });
    expect(await listStatuses()).toEqual([200, 200, 200]);
    expect((await member.get('/uploads')).body.items).toHaveLength(1);
  });

  test('mail: registration succeeds, and the retried job delivers a working code', async () => {
    vi.spyOn(server.dependencies.mailer, 'sendMail').mockRejectedValueOnce(
      new Error('SMTP is down'),
    );
    const credentials = { email: 'retry@example.com', password: 'correct horse' };
    await anonymous.post('/auth/register', { ...credentials, displayName: 'Circle' });
    expect(await server.runJobs()).toMatchObject([{ name: 'sendCodeMail' }]);
    expect(await server.runJobs({ includeScheduled: true })).toEqual([]);
    const [code] = server.sentMail[0].text.match(/\d{6}/);
    expect((await anonymous.post('/auth/login', { ...credentials, code })).status).toBe(200);
  });

  test('database: the API recovers after its connections are dropped', async () => {
    await Promise.all([1, 2, 3].map(() => anonymous.get('/health')));
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()
    `.execute(server.database);
    await expect
      .poll(async () => (await anonymous.get('/health')).status, { timeout: 30_000 })
      .toBe(200);
  });
});

test('a running API answers 503 once per connection after a migration changes its columns', async () => {
  const upgradedServer = await startTestServer({ environment: { DATABASE_POOL_SIZE: '1' } });
  onTestFinished(upgradedServer.stop);
  const member = await upgradedServer.createUser();
  const getStatus = async () => (await member.get('/account')).status;
  expect(await getStatus()).toBe(200);
  await sql`alter table users add nickname text`.execute(upgradedServer.database);
  expect([await getStatus(), await getStatus()]).toEqual([503, 200]);
});

async function createEmptyDatabase() {
  const url = getDatabaseUrl(`surimono_test_${randomBytes(8).toString('hex')}`);
  await createDatabaseIfAbsent(url);
  onTestFinished(() => dropDatabase(url));
  return url;
}

test('a database of release 1.0.0 migrates with its catalog', async () => {
  const url = await createEmptyDatabase();
  const database = createDatabase({ url, poolSize: 2 }, createLogger('silent'));
  onTestFinished(() => database.destroy());
  const provider = { getMigrations: async () => MIGRATIONS };
  await new Migrator({ db: database.withoutPlugins(), provider }).migrateTo('007_workerLeases');
  const catalog = createCatalogService({ database, storage: server.storage });
  await seedEssentials(catalog);
  const products = await catalog.listProducts();

  await migrateDatabase(url, createLogger('silent'));
  expect(products).toHaveLength(4);
  expect(await catalog.listProducts()).toEqual(products);
  const readVersion = createCatalogVersionReader(database);
  const version = await readVersion();
  await database.updateTable('products').set({ productionDays: 9 }).execute();
  expect(await readVersion()).not.toBe(version);
});

test('three processes can migrate a new database at once', async () => {
  const url = await createEmptyDatabase();
  const results = await Promise.allSettled(
    [1, 2, 3].map(() => migrateDatabase(url, createLogger('silent'))),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});

test('a logged error omits addresses and database row values', () => {
  const lines = [];
  const cause = Object.assign(new Error('duplicate key'), { detail: 'Key (line1)=(神宮前1-2-3)' });
  const error = new Error('550 <booth@example.com> rejected', { cause });
  createLogger('info', { write: line => lines.push(line) }).error(
    { err: error },
    'Delivery failed',
  );
  expect(JSON.parse(lines[0]).err).toMatchObject({
    message: '550 <[redacted]> rejected',
    cause: { message: 'duplicate key' },
  });
  expect(lines[0]).not.toMatch(/booth@|神宮前/);
});
