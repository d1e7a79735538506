import type { Segmenter } from '@surimono/server/adapters/segmenter';
import { processUpload } from '@surimono/server/modules/uploads/processUpload';
import { setTimeout } from 'node:timers/promises';

/** A segmenter for tests, which returns the same image after `delayMs`. */
export function createDelayedSegmenter(delayMs: number): Segmenter {
  return {
    async removeBackground(bytes, signal) {
      await setTimeout(delayMs, undefined, { signal });
      return processUpload({ bytes, purpose: 'image' });
    },
    assertCapacity() {},
    async close() {},
  };
}
