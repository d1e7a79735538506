import { Logger as JobLogger } from 'graphile-worker';
import { type Logger, redactEmailAddresses } from '../logger';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

/** Forwards graphile-worker's messages without their metadata, which includes job payloads. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(({ taskIdentifier, jobId }) => (level, message) => {
    logger[LOG_LEVELS[level]]({ jobName: taskIdentifier, jobId }, redactEmailAddresses(message));
  });
}
