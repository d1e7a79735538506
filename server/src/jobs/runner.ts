import {
  parseCronItems,
  run,
  type RunnerOptions,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { AreaJobs } from '../areas/area';
import { AREA_JOBS } from '../areas/jobs';
import { createConnectionPool } from '../database/connection';
import { isConnectionError } from '../database/errors';
import type { Dependencies } from '../dependencies';
import { createJobLogger } from './jobLogger';
import { maintainLeases } from './leases';

/** Covers a scheduled run that fell due while the pool was being replaced. */
const CRON_BACKFILL_MS = 60_000;
const RESTART_DELAY_MS = 500;
/** After a failed batch of results, graphile-worker 0.17 can wait forever for the next ones. */
const RESULT_FLUSH_TIMEOUT_MS = 2000;

// Payloads are type-checked by `enqueueJob`, the only code that writes them.
const areaJobs = AREA_JOBS as AreaJobs<Record<string, unknown>>[];

export function createRunnerOptions(dependencies: Dependencies) {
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
    // Unbatched, a job's result is not awaited at shutdown, and a failure to store it is uncaught.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  } satisfies RunnerOptions;
}

function listCronItems() {
  return parseCronItems(
    areaJobs
      .flatMap(({ schedules = {} }) => Object.entries(schedules))
      // The next scheduled run takes the place of a retry.
      .flatMap(([task, match]) =>
        match
          ? [{ task, match, options: { backfillPeriod: CRON_BACKFILL_MS, maxAttempts: 1 } }]
          : [],
      ),
  );
}

/**
 * Runs one worker pool until `signal` aborts or a queue query fails. Such a failure can leave the
 * pool with a lock on a job that it is not running, which only the end of its lease releases.
 */
async function runWorkerPool(dependencies: Dependencies, signal: AbortSignal): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  const leaseController = new AbortController();
  let leaseMaintenance: Promise<void> | undefined;
  events.once('pool:create', ({ workerPool }) => {
    leaseMaintenance = maintainLeases(dependencies, workerPool.id, leaseController.signal);
  });
  const workerExits: Promise<void>[] = [];
  events.on('worker:create', ({ worker }) => void workerExits.push(worker.promise));
  const stopRequest = new Promise(resolve => {
    events
      .once('worker:getJob:error', resolve)
      .once('pool:fatalError', resolve)
      .once('stop', resolve);
    signal.addEventListener('abort', resolve, { signal: leaseController.signal });
  });
  const { connectionString, maxPoolSize, ...options } = createRunnerOptions(dependencies);
  const pgPool = createConnectionPool(
    {
      url: connectionString,
      poolSize: maxPoolSize,
      queryTimeoutMs: dependencies.configuration.queryTimeoutMs,
    },
    dependencies.logger,
  );
  try {
    const runner = await run({ ...options, pgPool, events, parsedCronItems: listCronItems() });
    await stopRequest;
    // `stop` rejects if the runner has already stopped itself.
    const shutdown = Promise.allSettled([runner.stop(), runner.promise]);
    await Promise.allSettled(workerExits);
    await Promise.race([
      shutdown,
      sleep(RESULT_FLUSH_TIMEOUT_MS, null, { signal: leaseController.signal }),
    ]);
  } finally {
    leaseController.abort();
    void pgPool.end();
    await leaseMaintenance;
  }
}

async function superviseWorkerPools(dependencies: Dependencies, signal: AbortSignal) {
  const { logger } = dependencies;
  while (!signal.aborted) {
    await runWorkerPool(dependencies, signal).catch((error: Error) => {
      if (!isConnectionError(error)) {
        throw error;
      }
      logger.error({ err: error }, 'The job queue is unavailable');
    });
    if (!signal.aborted) {
      logger.warn('Replacing the worker pool after a queue failure');
      await sleep(RESTART_DELAY_MS);
    }
  }
}

/** Processes queued and scheduled jobs, across database outages. `stop` waits for those in progress. */
export function startJobRunner(dependencies: Dependencies): { stop(): Promise<void> } {
  const controller = new AbortController();
  const supervision = superviseWorkerPools(dependencies, controller.signal);
  return {
    stop() {
      controller.abort();
      return supervision;
    },
  };
}
