import { sql } from 'kysely';
import type { Database } from '../../src/database/connection';

/** Makes delayed jobs and retries due now. */
export async function advanceJobSchedule(database: Database): Promise<void> {
  await sql`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs), run_at => now()
    )
  `.execute(database);
}
