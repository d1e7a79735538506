import { ApiError } from '../http/apiError';
import type { TaskRequest, TaskResponse } from './messages';

/* The entry point of a `TaskProcess`. */

const inputChunks = process.stdin[Symbol.asyncIterator]();

/** The parent sends one task at a time, so no chunk holds bytes of the next. */
async function readInputBytes(byteCount: number): Promise<Buffer> {
  const bytes = Buffer.alloc(byteCount);
  for (let offset = 0; offset < byteCount;) {
    offset += (await inputChunks.next()).value.copy(bytes, offset);
  }
  return bytes;
}

async function runTask({
  moduleUrl,
  functionName,
  input,
  byteCount,
}: TaskRequest): Promise<TaskResponse> {
  try {
    const bytes = await readInputBytes(byteCount);
    const tasks = await import(moduleUrl);
    return { result: await tasks[functionName](input, bytes) };
  } catch (error) {
    return error instanceof ApiError
      ? { refusal: { code: error.code, message: error.message, cause: error.cause } }
      : { error };
  }
}

// A terminal or supervisor signals the whole process group, but the parent has tasks to drain.
process.on('SIGTERM', () => {}).on('SIGINT', () => {});
process.on('disconnect', () => process.exit());
process.on('message', async (request: TaskRequest) => process.send!(await runTask(request)));
