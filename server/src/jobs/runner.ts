import {
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type { AreaJobs } from '../areas/area';
import { AREA_JOBS } from '../areas/jobs';
import type { Dependencies } from '../dependencies';
import { createJobLogger } from './jobLogger';

// Payloads are type-checked by `enqueueJob`, the only code that writes them.
const areaJobs = AREA_JOBS as AreaJobs<Record<string, unknown>>[];

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const taskList: TaskList = {};
  for (const [name, handler] of areaJobs.flatMap(({ handlers }) => Object.entries(handlers))) {
    if (name in taskList) {
      throw new Error(`Job ${name} has more than one handler`);
    }
    taskList[name] = payload => handler(dependencies, payload);
  }
  const { database, jobConcurrency } = dependencies.configuration;
  return {
    connectionString: database.url,
    concurrency: jobConcurrency,
    maxPoolSize: jobConcurrency + 1,
    logger: createJobLogger(dependencies.logger),
    noHandleSignals: true,
    taskList,
  };
}

/** Starts processing queued and scheduled jobs. `stop` waits for those in progress. */
export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const cronItems = areaJobs
    .flatMap(({ schedules = {} }) => Object.entries(schedules))
    // The next scheduled run takes the place of a retry.
    .flatMap(([task, match]) =>
      match ? [{ task, match, options: { backfillPeriod: 0, maxAttempts: 1 } }] : [],
    );
  return run({ ...createRunnerOptions(dependencies), parsedCronItems: parseCronItems(cronItems) });
}
