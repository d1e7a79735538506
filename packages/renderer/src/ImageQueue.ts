import { getUncroppedSize, type ImageLayer } from '@surimono/document';
import type { ImageLease, RenderResources } from './resources';
import { BYTES_PER_PIXEL } from './surfaces';

const MAX_LOADING_COUNT = 4;
const MAX_LOADING_BYTES = 64 * 1024 * 1024;

/** Hands out the images of `layers` in order, loading the next few within a byte budget. */
export class ImageQueue {
  private readonly requests: { imageRef: string; sidePx: number; lease?: Promise<ImageLease> }[];

  constructor(
    private readonly resources: RenderResources,
    layers: readonly ImageLayer[],
    scale: number,
  ) {
    this.requests = layers.map(layer => {
      const { width, height } = getUncroppedSize(layer);
      return { imageRef: layer.imageRef, sidePx: Math.ceil(Math.max(width, height) * scale) };
    });
  }

  /** Returns the image of the next layer, which the caller releases. */
  dequeueImage(): Promise<ImageLease> {
    let byteCount = 0;
    this.requests.slice(0, MAX_LOADING_COUNT).forEach((request, index) => {
      byteCount += request.sidePx ** 2 * BYTES_PER_PIXEL;
      if (!request.lease && (index === 0 || byteCount <= MAX_LOADING_BYTES)) {
        request.lease = this.resources.acquireImage(request.imageRef, request.sidePx);
        // A failure is reported when its layer takes the image.
        request.lease.catch(() => {});
      }
    });
    return this.requests.shift()!.lease!;
  }

  /** Releases the images that were loaded ahead and never taken. */
  dispose(): void {
    void Promise.allSettled(this.requests.map(async ({ lease }) => (await lease)?.release()));
  }
}
