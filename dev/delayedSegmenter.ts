import type { Segmenter } from '@surimono/server/adapters/segmenter';
import { processUpload } from '@surimono/server/modules/uploads/processUpload';
import { writeToTarget } from '@surimono/server/modules/uploads/uploadTarget';
import { setTimeout } from 'node:timers/promises';

/** A segmenter for tests, which returns the same image after `delayMs`. */
export function createDelayedSegmenter(delayMs: number): Segmenter {
  return {
    async removeBackground(bytes, target, signal) {
      await setTimeout(delayMs, undefined, { signal });
      return writeToTarget(target, await processUpload({ bytes, purpose: 'image' }));
    },
    assertCapacity() {},
    async close() {},
  };
}
