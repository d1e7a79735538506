import { expect } from '@playwright/test';
import { startTestStack } from '@surimono/dev/testStack';
import pg from 'pg';

/** A template is listed only once the worker has rendered its preview. */
async function waitForSeedJobs(databaseUrl: string) {
  const pool = new pg.Pool({ connectionString: databaseUrl });
  await expect
    .poll(
      async () =>
        (await pool.query('select task_identifier, last_error from graphile_worker.jobs')).rows,
      { intervals: [200], timeout: 600_000 },
    )
    .toEqual([]);
  await pool.end();
}

export default async function startSharedStack() {
  const stack = await startTestStack();
  process.env.TEST_STACK = JSON.stringify(stack);
  await waitForSeedJobs(stack.databaseUrl);
  return stack.stop;
}
