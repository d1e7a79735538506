import type { Layer } from '@surimono/document';
import type { FontRegistry } from '@surimono/typography';
import type { SkiaApi } from './drawContext';
import type { SkImage } from './skiaTypes';

/** A decoded image that stays valid until `release` is called. */
export interface ImageLease {
  image: SkImage;
  release(): void;
}

export interface RenderResources {
  skia: SkiaApi;
  fonts: FontRegistry;
  /** Loads an image. The drawing has no use for a longer side above `maxSidePx`. */
  acquireImage(imageRef: string, maxSidePx: number): Promise<ImageLease>;
}

/** A font or image that a visible layer needs could not be loaded. */
export class MissingResourceError extends Error {
  readonly kind: 'font' | 'image';
  /** The `fontId` or `imageRef`. */
  readonly resourceId: string;
  readonly layer: Layer;

  constructor(kind: 'font' | 'image', resourceId: string, layer: Layer, cause: unknown) {
    super(`Cannot load ${kind} "${resourceId}" of layer "${layer.id}"`, { cause });
    this.name = 'MissingResourceError';
    this.kind = kind;
    this.resourceId = resourceId;
    this.layer = layer;
  }
}
