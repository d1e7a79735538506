import { ApiError } from '../http/apiError';
import type { TaskRequest, TaskResponse } from './messages';

/* The entry point of a `TaskProcess`. */

async function runTask({ moduleUrl, functionName, input }: TaskRequest): Promise<TaskResponse> {
  try {
    const tasks = await import(moduleUrl);
    return { result: await tasks[functionName](input) };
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
