import { Piscina } from 'piscina';
import { ApiError } from './http/apiError';

type TaskModule<Tasks> = Record<keyof Tasks, (input: never) => unknown>;

/** Runs a module's exported functions in worker threads. A `Buffer` crosses as a `Uint8Array`. */
export interface ThreadPool<Tasks extends TaskModule<Tasks>> {
  /** Rejects at once with `server_busy` when the queue is full. `signal` terminates the task's thread. */
  run<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    signal?: AbortSignal,
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  /** Throws `server_busy` when the queue is full, so that a caller need not buffer its input. */
  assertCapacity(): void;
  close(): Promise<void>;
}

interface ThreadPoolOptions {
  threadCount: number;
  maxQueueLength: number;
}

const IDLE_TIMEOUT_MS = 5 * 60_000;

function locateModule(moduleName: string) {
  const resolveUrl = (relativeUrl: string) => new URL(relativeUrl, import.meta.url).href;
  if (!import.meta.url.endsWith('.ts')) {
    return { filename: resolveUrl(`${moduleName}.js`) };
  }
  return {
    filename: resolveUrl(`threads/${moduleName}.ts`),
    // A worker thread does not inherit the TypeScript loader of its parent.
    execArgv: ['--import', resolveUrl('../scripts/registerTypeScript.js')],
  };
}

/** Creates a pool for `threads/<moduleName>`. Each file there is an entry point of the build. */
export function createThreadPool<Tasks extends TaskModule<Tasks>>(
  moduleName: string,
  { threadCount, maxQueueLength }: ThreadPoolOptions,
): ThreadPool<Tasks> {
  const { filename, execArgv } = locateModule(moduleName);
  const pool = new Piscina({
    execArgv,
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  // Without a listener, an error in an idle thread would end the process.
  pool.on('error', error => process.emitWarning(error));
  let taskCount = 0;

  function assertCapacity() {
    if (taskCount >= threadCount + maxQueueLength) {
      throw new ApiError('server_busy', `The ${moduleName} queue holds ${maxQueueLength} tasks`);
    }
  }

  return {
    assertCapacity,
    async run(name, input, signal) {
      assertCapacity();
      taskCount += 1;
      try {
        // Given per task, a module that fails to load rejects the task instead of stalling the pool.
        return await pool.run(input, { filename, name, signal });
      } catch (error) {
        throw ApiError.restore(error);
      } finally {
        taskCount -= 1;
      }
    },
    close: () => pool.close(),
  };
}
