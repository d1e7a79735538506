import { sql } from 'kysely';
import type { JobPayloads } from '../areas/jobs';
import type { Database } from '../database/connection';
import { addToNow } from '../database/time';

const FAILED_JOB_RETENTION_DAYS = 30;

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

/** Returns false if the job has already been started. */
export async function cancelJob(database: Database, jobKey: string): Promise<boolean> {
  const { rows } = await sql`
    select from graphile_worker.remove_job(${jobKey}) where attempts = 0
  `.execute(database);
  return rows.length > 0;
}

/** Deletes the jobs whose last attempt failed more than `FAILED_JOB_RETENTION_DAYS` ago. */
export async function deleteExhaustedJobs(database: Database): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and run_at < ${addToNow(-FAILED_JOB_RETENTION_DAYS, 'days')}
    ))
  `.execute(database);
}
