import { sql } from 'kysely';
import type { JobPayloads } from '../areas/jobs';
import type { Database } from '../database/connection';

interface JobOptions {
  runAt?: Date;
  /** Default 25, which spans about three days. */
  maxAttempts?: number;
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  /** Lower runs first; default 0. */
  priority?: number;
  /** Jobs with the same queue name run one at a time. */
  queueName?: string;
}

/** Adds a job. Pass the transaction that causes it, so that both commit or neither does. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  database: Database,
  name: Name,
  payload: JobPayloads[Name],
  options: JobOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      queue_name => ${options.queueName ?? null},
      run_at => ${options.runAt ?? null},
      max_attempts => ${options.maxAttempts ?? null},
      job_key => ${options.jobKey ?? null},
      priority => ${options.priority ?? null}
    )
  `.execute(database);
}

export async function cancelJob(database: Database, jobKey: string): Promise<void> {
  await sql`select from graphile_worker.remove_job(${jobKey})`.execute(database);
}
