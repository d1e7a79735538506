import type { DesignDocument } from '@surimono/document';
import type { ImageLease, RenderResources } from '../resources';
import type { SkImage } from '../skiaTypes';
import { BYTES_PER_PIXEL } from '../surfaces';

export const PROXY_SIDE_PX = 1280;
const SCENE_IMAGE_BUDGET_BYTES = 64 * 1024 * 1024;
const RETRY_DELAY_MS = 3000;

interface ImageSlot {
  lease: ImageLease | null;
  /** The size of the latest request; null when it has to be made again. */
  requestedSidePx: number | null;
  retryTimer?: ReturnType<typeof setTimeout>;
}

/** Halves the proxy size until `imageCount` square images fit the budget. */
function getProxySidePx(imageCount: number): number {
  let sidePx = PROXY_SIDE_PX;
  while (imageCount * sidePx * sidePx * BYTES_PER_PIXEL > SCENE_IMAGE_BUDGET_BYTES) {
    sidePx /= 2;
  }
  return sidePx;
}

/** Holds a decoded proxy of each image in the open document, and retries those that fail to load. */
export class SceneImages {
  private readonly slots = new Map<string, ImageSlot>();
  /** The `imageRef` that each layer shows, by layer id. */
  private shownRefs = new Map<string, string>();

  constructor(
    private readonly resources: RenderResources,
    private readonly onChange: () => void,
  ) {}

  findImage(layerId: string): SkImage | null {
    const imageRef = this.shownRefs.get(layerId);
    return (imageRef && this.slots.get(imageRef)?.lease?.image) || null;
  }

  /** Requests the images of `layers` and releases all others. */
  synchronize(layers: DesignDocument['layers']): void {
    const imageLayers = layers.filter(layer => layer.type === 'image');
    // A layer keeps its image while the next one loads, as when an upload replaces a local file.
    this.shownRefs = new Map(
      imageLayers.map(({ id, imageRef }) => {
        const slot = this.slots.get(imageRef);
        const isLoading = !slot?.lease && slot?.retryTimer === undefined;
        return [id, isLoading ? (this.shownRefs.get(id) ?? imageRef) : imageRef];
      }),
    );
    const imageRefs = new Set(imageLayers.map(layer => layer.imageRef));
    const retainedRefs = new Set([...imageRefs, ...this.shownRefs.values()]);
    this.slots.forEach((slot, imageRef) => {
      if (!retainedRefs.has(imageRef)) {
        clearTimeout(slot.retryTimer);
        slot.lease?.release();
        this.slots.delete(imageRef);
      }
    });
    const sidePx = getProxySidePx(imageRefs.size);
    imageRefs.forEach(imageRef => {
      const slot = this.slots.get(imageRef) ?? { lease: null, requestedSidePx: null };
      this.slots.set(imageRef, slot);
      if (slot.requestedSidePx !== sidePx) {
        void this.loadImage(imageRef, slot, sidePx);
      }
    });
  }

  private async loadImage(imageRef: string, slot: ImageSlot, sidePx: number): Promise<void> {
    slot.requestedSidePx = sidePx;
    const lease = await this.resources.acquireImage(imageRef, sidePx).catch(() => null);
    if (this.slots.get(imageRef) !== slot || slot.requestedSidePx !== sidePx) {
      lease?.release();
    } else if (lease) {
      slot.lease?.release();
      slot.lease = lease;
      this.onChange();
    } else {
      slot.retryTimer = setTimeout(() => {
        slot.requestedSidePx = null;
        this.onChange();
      }, RETRY_DELAY_MS);
    }
  }
}
