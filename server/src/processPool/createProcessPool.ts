import PQueue from 'p-queue';
import { ApiError } from '../http/apiError';
import { getEntryPointUrl } from './entryPoints';
import { type TaskCall, type TaskOptions, TaskProcess } from './TaskProcess';

type TaskModule<Tasks> = Record<keyof Tasks, (input: never, bytes: Uint8Array) => unknown>;

/**
 * Runs a module's exported functions in child processes. Worker threads would share libuv's pool,
 * and its priority, with the API, and a crash in a native codec would end the API too.
 */
export interface ProcessPool<Tasks extends TaskModule<Tasks>> {
  /** Rejects at once with `server_busy` when the queue is full, and when `signal` aborts the task. */
  run<Name extends keyof Tasks & string>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
    options?: TaskOptions,
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  /** Throws `server_busy` when the queue is full, so that a caller need not buffer its input. */
  assertCapacity(): void;
  /** Finishes the accepted tasks, then terminates the processes. */
  close(): Promise<void>;
}

interface ProcessPoolOptions {
  processCount: number;
  maxQueueLength: number;
}

/** Creates a pool for `tasks/<moduleName>`. Each file there is an entry point of the build. */
export function createProcessPool<Tasks extends TaskModule<Tasks>>(
  moduleName: string,
  { processCount, maxQueueLength }: ProcessPoolOptions,
): ProcessPool<Tasks> {
  const moduleUrl = getEntryPointUrl('tasks', moduleName).href;
  const queue = new PQueue({ concurrency: processCount });
  let idleProcesses: TaskProcess[] = [];

  function assertCapacity() {
    if (queue.pending + queue.size >= processCount + maxQueueLength) {
      throw new ApiError('server_busy', `The ${moduleName} queue holds ${maxQueueLength} tasks`);
    }
  }

  async function runInProcess(call: TaskCall, options: TaskOptions) {
    idleProcesses = idleProcesses.filter(({ isAlive }) => isAlive);
    const taskProcess = idleProcesses.pop() ?? new TaskProcess();
    return taskProcess.runTask(call, options).finally(() => idleProcesses.push(taskProcess));
  }

  return {
    assertCapacity,
    async run(functionName, input, options = {}) {
      assertCapacity();
      const response = await queue.add(
        () => runInProcess({ moduleUrl, functionName, input }, options),
        { signal: options.signal },
      );
      if ('refusal' in response) {
        const { code, message, cause } = response.refusal;
        throw new ApiError(code, message, undefined, { cause });
      }
      if ('error' in response) {
        throw response.error;
      }
      return response.result as never;
    },
    async close() {
      await queue.onIdle();
      idleProcesses.forEach(taskProcess => taskProcess.terminate());
    },
  };
}
