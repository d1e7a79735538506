import { execFile, fork } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { getEntryPointUrl, NODE_ARGUMENTS } from './entryPoints';
import type { TaskRequest, TaskResponse } from './messages';

export type TaskCall = Omit<TaskRequest, 'byteCount'>;

export interface TaskOptions {
  /** Joined as the function's second argument. Unlike its input, they are not copied in this process. */
  chunks?: readonly Uint8Array[];
  signal?: AbortSignal;
}

const IDLE_TIMEOUT_MS = 5 * 60_000;

/** Linux keeps a priority per thread, so this is called before the process starts its threads. */
function lowerPriority(pid: number): void {
  setPriority(pid, constants.priority.PRIORITY_LOW);
  // Under Linux's idle policy, a request need not wait for the end of the task's time slice either.
  // Where `chrt` is missing, the priority alone applies.
  execFile('chrt', ['--idle', '--all-tasks', '--pid', '0', String(pid)], () => {});
}

/** A low-priority child process that runs one task at a time, and exits when it has been idle. */
export class TaskProcess {
  private readonly child = fork(getEntryPointUrl('processPool', 'taskRunner'), {
    execArgv: NODE_ARGUMENTS,
    serialization: 'advanced',
    stdio: ['pipe', 'inherit', 'inherit', 'ipc'],
  });
  private readonly exitController = new AbortController();
  private idleTimer: NodeJS.Timeout | undefined;

  constructor() {
    const { child, exitController } = this;
    child.on('error', error => this.terminate(error));
    child.stdin?.on('error', error => this.terminate(error));
    child.on('exit', (code, signal) =>
      exitController.abort(new Error(`The task process exited with ${signal ?? code}`)),
    );
    if (child.pid !== undefined) {
      lowerPriority(child.pid);
    }
  }

  get isAlive(): boolean {
    return !this.exitController.signal.aborted;
  }

  /** Rejects if the process exits first. Aborting `signal` terminates it. */
  async runTask(call: TaskCall, { chunks = [], signal }: TaskOptions): Promise<TaskResponse> {
    const { child } = this;
    const terminate = () => this.terminate();
    clearTimeout(this.idleTimer);
    signal?.addEventListener('abort', terminate);
    child.ref();
    try {
      const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
      child.send({ ...call, byteCount } satisfies TaskRequest);
      chunks.forEach(chunk => child.stdin!.write(chunk));
      const [response] = await once(child, 'message', { signal: this.exitController.signal });
      return response;
    } finally {
      signal?.removeEventListener('abort', terminate);
      // An idle process does not keep its parent alive.
      child.unref();
      child.channel?.unref();
      this.idleTimer = setTimeout(terminate, IDLE_TIMEOUT_MS).unref();
    }
  }

  terminate(reason?: Error): void {
    this.exitController.abort(reason);
    this.child.kill('SIGKILL');
  }
}
