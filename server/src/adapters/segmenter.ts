import type { Configuration } from '../configuration';
import type { ProcessedUpload } from '../modules/uploads/encodeUpload';
import { createThreadPool } from '../threadPool';
import type * as segmentationTasks from '../threads/segmentationTasks';

export interface Segmenter {
  /** Returns the stored image `bytes` without its background. Rejects as soon as `signal` aborts. */
  removeBackground(bytes: Uint8Array, signal: AbortSignal): Promise<ProcessedUpload>;
  /** Throws `server_busy` when the queue is full. */
  assertCapacity(): void;
  close(): Promise<void>;
}

/** Runs an ONNX salient-object model in worker threads, one image per thread at a time. */
export function createOnnxSegmenter({
  model,
  workerCount,
  maxQueueLength,
}: Configuration['segmentation']): Segmenter {
  // ONNX Runtime reads this as it loads, and a worker thread's `process.env` is only a copy.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const pool = createThreadPool<typeof segmentationTasks>('segmentationTasks', {
    threadCount: workerCount,
    maxQueueLength,
  });
  return {
    assertCapacity: pool.assertCapacity,
    close: pool.close,
    removeBackground: (bytes, signal) =>
      new Promise((resolve, reject) => {
        signal.throwIfAborted();
        // Terminating the thread would unload its model, so it polls this flag between stages.
        const cancellationFlag = new Uint8Array(new SharedArrayBuffer(1));
        signal.addEventListener('abort', () => {
          Atomics.store(cancellationFlag, 0, 1);
          reject(signal.reason);
        });
        pool.run('createCutout', { bytes, model, cancellationFlag }).then(resolve, reject);
      }),
  };
}
