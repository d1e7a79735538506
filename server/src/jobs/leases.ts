import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../database/connection';
import { addToNow } from '../database/time';
import type { Dependencies } from '../dependencies';

const RENEWALS_PER_LEASE = 4;

async function renewLease(database: Database, poolId: string, leaseSeconds: number) {
  const expiry = { expiresAt: addToNow(leaseSeconds, 'seconds') };
  await database
    .insertInto('workerLeases')
    .values({ poolId, ...expiry })
    .onConflict(conflict => conflict.column('poolId').doUpdateSet(expiry))
    .execute();
}

/**
 * Unlocks the jobs of every pool without a lease, which graphile-worker would do only after four
 * hours. A recent lock is spared, because a pool can take a job before its first renewal.
 */
export async function releaseAbandonedJobs(database: Database, leaseSeconds: number) {
  await sql`
    select from graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < ${addToNow(-leaseSeconds, 'seconds')}
      except
      select pool_id from worker_leases where expires_at > now()
    ))
  `.execute(database);
}

/** Until `signal` aborts, renews the lease of `poolId` and releases the jobs of dead workers. */
export async function maintainLeases(
  { configuration: { jobLeaseSeconds }, database, logger }: Dependencies,
  poolId: string,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await renewLease(database, poolId, jobLeaseSeconds);
      await releaseAbandonedJobs(database, jobLeaseSeconds);
    } catch (error) {
      logger.warn({ err: error }, 'Lease renewal failed');
    }
    await sleep((jobLeaseSeconds * 1000) / RENEWALS_PER_LEASE, null, { signal }).catch(() => {});
  }
}
