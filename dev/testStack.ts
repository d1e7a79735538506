import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { startChildProcess } from './childProcess';

export interface TestStackAddresses {
  appUrl: string;
  apiUrl: string;
  inboxUrl: string;
  gatewayUrl: string;
  databaseUrl: string;
  storageDirectory: string;
}

/** A template is listed only once the worker has rendered its preview. */
async function waitForSeedJobs({ databaseUrl }: TestStackAddresses) {
  const pool = new pg.Pool({ connectionString: databaseUrl });
  while (
    (
      await pool.query(
        'select from graphile_worker.jobs where last_error is null and run_at <= now()',
      )
    ).rowCount
  ) {
    await setTimeout(200);
  }
  await pool.end();
}

/**
 * Starts the API, worker, fakes and built browser app in a child process, on a new database.
 * With `appUrl`, the API accepts the app that is served there, and none is built.
 */
export async function startTestStack({ appUrl }: { appUrl?: string } = {}) {
  const stack = await startChildProcess<TestStackAddresses>(
    new URL('testStackProcess.ts', import.meta.url),
    appUrl ? [appUrl] : [],
  );
  await waitForSeedJobs(stack);
  return stack;
}
