import { getImageByteCount, PROXY_SIDE_PX, type ImageLease } from '@surimono/renderer';

type DecodedImage = ImageLease['image'];

const MAX_UNUSED_BYTES = 24 * 1024 * 1024;
/** Smallest first. Few sizes let the editor, thumbnails and previews share one decoded image. */
const PROXY_SIDES_PX = [8, 4, 2, 1].map(divisor => PROXY_SIDE_PX / divisor);

interface CacheEntry {
  promise: Promise<DecodedImage>;
  image?: DecodedImage;
  leaseCount: number;
}

/** Shares decoded display-size images, and keeps recently released ones within a byte budget. */
export class ProxyImageCache {
  /** Least recently used first. */
  private readonly entries = new Map<string, CacheEntry>();

  constructor(
    private readonly loadImage: (imageRef: string, sidePx: number) => Promise<DecodedImage>,
    private readonly maxUnusedBytes = MAX_UNUSED_BYTES,
  ) {}

  async acquireImage(imageRef: string, maxSidePx: number): Promise<ImageLease> {
    const getKey = (sidePx: number) => `${sidePx}:${imageRef}`;
    const usableSidesPx = PROXY_SIDES_PX.filter(side => side >= Math.min(maxSidePx, PROXY_SIDE_PX));
    const sidePx = usableSidesPx.find(side => this.entries.has(getKey(side))) ?? usableSidesPx[0]!;
    const key = getKey(sidePx);
    const entry = this.entries.get(key) ?? {
      promise: this.loadImage(imageRef, sidePx),
      leaseCount: 0,
    };
    this.entries.set(key, entry);
    entry.leaseCount++;
    try {
      entry.image = await entry.promise;
    } catch (error) {
      this.entries.delete(key);
      throw error;
    }
    return {
      image: entry.image,
      release: () => {
        entry.leaseCount--;
        this.entries.delete(key);
        this.entries.set(key, entry);
        this.evictUnusedImages(this.maxUnusedBytes);
      },
    };
  }

  /** Disposes the least recently used images without a lease, until the rest fit `maxBytes`. */
  evictUnusedImages(maxBytes: number): void {
    let byteCount = 0;
    for (const [key, { image, leaseCount }] of [...this.entries].reverse()) {
      if (image && leaseCount === 0) {
        byteCount += getImageByteCount(image);
        if (byteCount > maxBytes) {
          this.entries.delete(key);
          image.dispose();
        }
      }
    }
  }
}
