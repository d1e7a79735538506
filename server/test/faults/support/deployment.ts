import { startCommerceFakes } from '@surimono/dev/commerce';
import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from '@surimono/dev/database';
import { startInbox } from '@surimono/dev/inbox/inbox';
import { seedDevEssentials } from '@surimono/dev/seed';
import { sql } from 'kysely';
import { randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { afterAll, afterEach, beforeAll, expect, vi } from 'vitest';
import { createDatabase } from '../../../src/database/connection';
import { createLogger } from '../../../src/logger';
import { openStores } from '../../../src/stores';
import { findLoggedSecrets } from '../../support/logSecrets';
import {
  ADDRESS,
  createIdempotencyHeaders,
  prepareCartItem,
  prepareOrderRequest,
} from '../../support/ordering';
import { createHttpClient, requireBody } from '../../support/testClient';
import { createBucketClient, S3_VARIABLES } from './bucket';
import { startFaultProxy } from './faultProxy';
import { createProcessGroup } from './processGroup';

const POSTGRES_PORT = 5432;
export const WAIT_OPTIONS = { timeout: 240_000, interval: 300 };

/**
 * Registers hooks that start two API processes and two workers at once, on an unmigrated database
 * and an empty bucket. They reach PostgreSQL, S3 and SMTP through fault proxies. After each test,
 * no process may have exited by itself, answered 500 or logged a secret.
 */
export async function setUpDeployment(extraEnvironment = {}) {
  const databaseUrl = getDatabaseUrl(`surimono_test_${randomBytes(8).toString('hex')}`);
  const inbox = await startInbox({ port: 0 });
  const commerce = await startCommerceFakes({ port: 0 });
  const proxies = {
    database: await startFaultProxy(databaseUrl, POSTGRES_PORT),
    storage: await startFaultProxy(S3_VARIABLES.S3_ENDPOINT),
    mail: await startFaultProxy(inbox.smtpUrl),
  };
  const bucket = createBucketClient();
  const environment = {
    ...S3_VARIABLES,
    ...commerce.environment,
    PUBLIC_URL: 'http://127.0.0.1',
    MAIL_FROM: 'Surimono <mail@example.com>',
    DATABASE_URL: proxies.database.url,
    S3_BUCKET: bucket.name,
    S3_ENDPOINT: proxies.storage.url,
    SMTP_URL: proxies.mail.url,
    PAYMENT_GATEWAY_TIMEOUT_MS: '',
    JOB_LEASE_SECONDS: '4',
    ...extraEnvironment,
  };
  const apis = createProcessGroup('start:server', environment);
  const workers = createProcessGroup('start:worker', environment);
  const secrets = [
    ...Object.values(ADDRESS),
    commerce.gateway.apiKey,
    S3_VARIABLES.S3_SECRET_ACCESS_KEY,
  ];
  const getOutput = () => apis.getOutput() + workers.getOutput();

  const database = createDatabase({ url: databaseUrl, poolSize: 3 }, createLogger('error'));

  beforeAll(async () => {
    await Promise.all([bucket.create(), createDatabaseIfAbsent(databaseUrl)]);
    await Promise.all([apis, apis, workers, workers].map(group => group.startReplica()));
    const stores = await openStores(environment);
    await seedDevEssentials(stores);
    await stores.database.destroy();
  });
  afterAll(async () => {
    await Promise.all([apis.killAll(), workers.killAll(), database.destroy()]);
    await Promise.all([...Object.values(proxies), inbox, commerce].map(service => service.stop()));
    await Promise.all([dropDatabase(databaseUrl), bucket.delete()]);
  });
  afterEach(() => {
    Object.values(proxies).forEach(proxy => proxy.setMode('forwarding'));
    commerce.gateway.setInterceptor(null);
    expect([...apis.listCrashes(), ...workers.listCrashes()]).toEqual([]);
    expect(getOutput().match(/^.*"internal_error".*$/gm)).toBeNull();
    expect(findLoggedSecrets(getOutput(), secrets)).toEqual([]);
  });

  const createClient = (token?) => createHttpClient(() => apis.selectNext().url, token);

  async function registerMember() {
    const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
    const session = await requireBody(
      createClient().post('/auth/register', { ...credentials, displayName: 'Circle' }),
    );
    secrets.push(...Object.values(credentials), session.token);
    const client = createClient(session.token);
    const listMail = () => inbox.messages.filter(({ to }) => to === credentials.email);
    return {
      ...session,
      ...client,
      listMail,
      /** Waits for the mailed code and redeems it. */
      async verifyEmail() {
        const { text } = await vi.waitUntil(() => listMail().at(-1), WAIT_OPTIONS);
        const [code] = text.match(/\d{6}/);
        secrets.push(code);
        return requireBody(client.post('/auth/verify-email', { code }));
      },
    };
  }

  async function prepareOrder(cart, outcome?) {
    const request = await prepareOrderRequest(commerce.url, cart, outcome);
    secrets.push(request.paymentToken);
    return request;
  }

  /** Returns a verified member who has a design and its render. */
  async function createCustomer() {
    const member = await registerMember();
    await member.verifyEmail();
    const cartItem = await prepareCartItem(member);
    return {
      ...member,
      cartItem,
      getOrder: ({ id }) => requireBody(member.get(`/orders/${id}`)),
      /** Fills the cart, and returns a function that submits its order, always with the same key. */
      async prepareCheckout() {
        const request = await prepareOrder(await requireBody(member.post('/cart/items', cartItem)));
        const headers = createIdempotencyHeaders();
        return () => member.post('/orders', request, headers);
      },
    };
  }

  return {
    database,
    environment,
    apis,
    workers,
    proxies,
    bucket,
    gateway: commerce.gateway,
    getOutput,
    createClient,
    registerMember,
    createCustomer,
    prepareOrder,
    /** Delays the gateway's responses until `release` is called. */
    holdGateway() {
      const events = new EventEmitter();
      const firstRequest = once(events, 'request');
      const release = once(events, 'release');
      commerce.gateway.setInterceptor(async () => {
        events.emit('request');
        await release;
      });
      return { waitForRequest: () => firstRequest, release: () => events.emit('release') };
    },
    /** Returns the jobs named `name` that are running or have attempts left. */
    async listJobs(name) {
      const { rows } = await sql`
        select attempts, locked_by is not null as is_locked, last_error from graphile_worker.jobs
        where task_identifier = ${name} and (attempts < max_attempts or locked_by is not null)
      `.execute(database);
      return rows;
    },
  };
}
