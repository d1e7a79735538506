import type { DesignDocument } from '@surimono/document';
import type { FontRegistry } from '@surimono/typography';
import type { SkiaApi } from './drawContext';
import type { ImageCodec } from './imageCodec';
import type { SkImage } from './skiaTypes';

/** A decoded image that stays valid until `release` is called. */
export interface ImageLease {
  image: SkImage;
  release(): void;
}

export interface RenderResources extends Pick<ImageCodec, 'applyColorMatrix'> {
  skia: SkiaApi;
  fonts: FontRegistry;
  /** Loads an image. The drawing has no use for a longer side above `maxSidePx`. */
  acquireImage(imageRef: string, maxSidePx: number): Promise<ImageLease>;
}

interface MissingResource {
  kind: 'font' | 'image';
  /** The `fontId` or `imageRef`. */
  resourceId: string;
  layerId: string;
}

/** A font or image that a visible layer needs could not be loaded. */
export class MissingResourceError extends Error implements MissingResource {
  readonly kind: MissingResource['kind'];
  readonly resourceId: string;
  readonly layerId: string;
  readonly cause: unknown;
  /** Counted from 1 at the top, as in the layer list. */
  readonly layerPosition: number;

  constructor(
    { kind, resourceId, layerId }: MissingResource,
    { layers }: DesignDocument,
    cause: unknown,
  ) {
    super(`Cannot load ${kind} "${resourceId}" of layer "${layerId}"`);
    this.cause = cause;
    this.name = 'MissingResourceError';
    this.kind = kind;
    this.resourceId = resourceId;
    this.layerId = layerId;
    this.layerPosition = layers.length - layers.findIndex(layer => layer.id === layerId);
  }
}
