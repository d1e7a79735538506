import { ConfigurationError } from './environment';

const SHUTDOWN_TIMEOUT_MS = 45_000;

/** Runs an entry point, and exits with status 1 if it fails. */
export function runProgram(program: () => Promise<void>): void {
  program().catch((error: unknown) => {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  });
}

/** Resolves on SIGTERM or SIGINT. The process then has `SHUTDOWN_TIMEOUT_MS` to drain. */
export async function waitForShutdownSignal(): Promise<void> {
  await new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  setTimeout(() => {
    console.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}
