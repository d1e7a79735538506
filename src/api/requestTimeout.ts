import { RequestError } from './RequestError';

interface TimeoutOptions {
  /** Names the request in error messages. */
  description: string;
  timeoutMs: number;
  signal?: AbortSignal;
}

/** Runs a network operation, and maps its failure to `timeout` or `no_network`. */
export async function runWithTimeout<Result>(
  { description, timeoutMs, signal }: TimeoutOptions,
  operation: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortOperation = () => controller.abort();
  let timer = setTimeout(abortOperation, timeoutMs);
  signal?.addEventListener('abort', abortOperation);
  if (signal?.aborted) {
    abortOperation();
  }
  try {
    return await operation(controller.signal, () => {
      clearTimeout(timer);
      timer = setTimeout(abortOperation, timeoutMs);
    });
  } catch (error) {
    if (signal?.aborted) {
      throw error;
    }
    throw controller.signal.aborted
      ? new RequestError('timeout', `${description} timed out after ${timeoutMs} ms`)
      : new RequestError('no_network', `${description} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortOperation);
  }
}
