import type { Configuration } from '../configuration';
import type { StoredImage, UploadTarget } from '../modules/uploads/uploadTarget';
import { createProcessPool } from '../processPool/createProcessPool';
import type * as segmentationTasks from '../tasks/segmentationTasks';

export interface Segmenter {
  /** Stores the image `bytes` at `target` without its background. Rejects as soon as `signal` aborts. */
  removeBackground(
    bytes: Uint8Array,
    target: UploadTarget,
    signal: AbortSignal,
  ): Promise<StoredImage>;
  /** Throws `server_busy` when the queue is full. */
  assertCapacity(): void;
  close(): Promise<void>;
}

/** Runs an ONNX salient-object model in child processes, one image per process at a time. */
export function createOnnxSegmenter({
  model,
  workerCount,
  maxQueueLength,
}: Configuration['segmentation']): Segmenter {
  // The pool's processes inherit this, and ONNX Runtime reads it as it loads.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const pool = createProcessPool<typeof segmentationTasks>('segmentationTasks', {
    processCount: workerCount,
    maxQueueLength,
  });
  return {
    assertCapacity: pool.assertCapacity,
    close: pool.close,
    removeBackground: (bytes, target, signal) =>
      pool.run('storeCutout', { model, target }, { chunks: [bytes], signal }),
  };
}
