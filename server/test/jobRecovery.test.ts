import { run } from 'graphile-worker';
import { sql } from 'kysely';
import { EventEmitter, once } from 'node:events';
import { afterAll, expect, test } from 'vitest';
import { addToNow } from '../src/database/time';
import { releaseAbandonedJobs } from '../src/jobs/leases';
import { enqueueJob } from '../src/jobs/queue';
import { createRunnerOptions } from '../src/jobs/runner';
import { scheduleOrphanDeletion } from '../src/modules/media/orphanDeletion';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
afterAll(server.stop);
const { database } = server;

async function findLockHolder() {
  const { rows } = await sql`select locked_by from graphile_worker.jobs`.execute(database);
  return rows[0].lockedBy;
}

test("a job is unlocked only when its lock is old and its worker's lease has expired", async () => {
  const events = new EventEmitter();
  const completion = once(events, 'complete');
  const runner = await run({
    ...createRunnerOptions(server.dependencies),
    taskList: { deleteFiles: async () => void (await completion) },
  });
  await enqueueJob(database, 'deleteFiles', {});
  await expect.poll(findLockHolder, { timeout: 60_000 }).not.toBeNull();
  const poolId = await findLockHolder();

  await releaseAbandonedJobs(database, 3600);
  expect(await findLockHolder()).toBe(poolId);
  const lease = { poolId, expiresAt: addToNow(1, 'days') };
  await database.insertInto('workerLeases').values(lease).execute();
  await releaseAbandonedJobs(database, 0);
  expect(await findLockHolder()).toBe(poolId);
  await database.updateTable('workerLeases').set('expiresAt', new Date(0)).execute();
  await releaseAbandonedJobs(database, 0);
  expect(await findLockHolder()).toBeNull();

  events.emit('complete');
  await runner.stop();
});

test('a transaction cannot claim files whose orphan deletion has run', async () => {
  const cancelDeletion = await scheduleOrphanDeletion(database, { directories: ['orders/late'] });
  await server.runJobs({ includeScheduled: true });
  await expect(database.transaction().execute(cancelDeletion)).rejects.toMatchObject({
    code: 'service_unavailable',
  });
});
