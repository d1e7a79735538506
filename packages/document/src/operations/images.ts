import { clampNumber, type Point, type Rect, type SizePx } from '../geometry';
import type { DesignDocument } from '../schema/document';
import type { ImageLayer } from '../schema/layer';
import { mapLayers } from './layers';

/** An image that a layer can show. */
export type ImageSource = Pick<ImageLayer, 'imageRef' | 'sourceSize'> &
  Partial<Pick<ImageLayer, 'assetId' | 'credit'>>;

type FrameSize = Pick<Rect, 'w' | 'h'>;

/** A smaller difference between two aspect ratios comes from rounding to whole pixels. */
const MAX_DISTORTION = 0.005;

/** Returns the largest centered crop of an image that fills `frame` without distortion. */
export function getCoverCrop(sourceSize: SizePx | null, frame: FrameSize): Rect {
  const ratio = sourceSize ? frame.w / frame.h / (sourceSize.width / sourceSize.height) : 1;
  const w = Math.min(1, ratio);
  const h = Math.min(1, 1 / ratio);
  return { x: (1 - w) / 2, y: (1 - h) / 2, w, h };
}

/**
 * Returns the crop for a resized frame. The image keeps its scale until it runs out, and is then
 * enlarged. `anchor` is the point of the current crop that stays fixed, in fractions of its size.
 */
export function resizeCrop(
  { crop, w, h }: ImageLayer,
  frame: FrameSize,
  anchor: Point = { x: 0.5, y: 0.5 },
): Rect {
  const unlimitedW = (crop.w * frame.w) / w;
  const unlimitedH = (crop.h * frame.h) / h;
  const excess = Math.max(1, unlimitedW, unlimitedH);
  const size = { w: unlimitedW / excess, h: unlimitedH / excess };
  return {
    x: clampNumber(crop.x + (crop.w - size.w) * anchor.x, 0, 1 - size.w),
    y: clampNumber(crop.y + (crop.h - size.h) * anchor.y, 0, 1 - size.h),
    ...size,
  };
}

/** Shows another image in a layer, which keeps its frame, effect and mask. */
export function replaceImage(
  document: DesignDocument,
  layerId: string,
  { imageRef, sourceSize, assetId = null, credit = null }: ImageSource,
): DesignDocument {
  return mapLayers(document, [layerId], layer =>
    layer.type === 'image'
      ? {
          ...layer,
          imageRef,
          // Keeping a size makes a file that is not converted yet fill the frame once it is.
          sourceSize: sourceSize ?? layer.sourceSize,
          assetId,
          credit,
          originalImageRef: null,
          crop: getCoverCrop(sourceSize ?? layer.sourceSize, layer),
        }
      : layer,
  );
}

/** Shows a cutout of the layer's image, which has the same aspect ratio, and keeps the original. */
export function setEditedImage(
  document: DesignDocument,
  layerId: string,
  { imageRef, sourceSize }: ImageSource,
): DesignDocument {
  return mapLayers(document, [layerId], layer =>
    layer.type === 'image'
      ? {
          ...layer,
          imageRef,
          sourceSize,
          originalImageRef: layer.originalImageRef ?? layer.imageRef,
        }
      : layer,
  );
}

/** Shows the image that the layer had before the first `setEditedImage`. */
export function restoreOriginalImage(document: DesignDocument, layerId: string): DesignDocument {
  return mapLayers(document, [layerId], layer =>
    layer.type === 'image' && layer.originalImageRef !== null
      ? { ...layer, imageRef: layer.originalImageRef, originalImageRef: null }
      : layer,
  );
}

/** Shrinks the frame of a layer whose image size was unknown to the aspect ratio of `sourceSize`. */
function containSource(layer: ImageLayer, sourceSize: SizePx): ImageLayer {
  const factor = Math.min(layer.w / sourceSize.width, layer.h / sourceSize.height);
  const w = sourceSize.width * factor;
  const h = sourceSize.height * factor;
  return {
    ...layer,
    x: layer.x + (layer.w - w) / 2,
    y: layer.y + (layer.h - h) / 2,
    w,
    h,
    crop: { x: 0, y: 0, w: 1, h: 1 },
  };
}

/** Keeps an image undistorted when its stored size turns out to have another aspect ratio. */
function applySourceSize(layer: ImageLayer, sourceSize: SizePx): ImageLayer {
  if (!layer.sourceSize) {
    return containSource(layer, sourceSize);
  }
  const { width, height } = layer.sourceSize;
  const distortion = Math.abs((sourceSize.width / sourceSize.height) * (height / width) - 1);
  return distortion > MAX_DISTORTION ? { ...layer, crop: getCoverCrop(sourceSize, layer) } : layer;
}

/**
 * Renames an image, as when its upload finishes. `sourceSize` is the size of the stored image;
 * a layer that had none takes its aspect ratio. Returns `document` itself if `fromRef` is unused.
 */
export function replaceImageRef(
  document: DesignDocument,
  fromRef: string,
  toRef: string,
  sourceSize?: SizePx,
): DesignDocument {
  const layerIds = document.layers.map(layer => layer.id);
  return mapLayers(document, layerIds, layer => {
    if (layer.type !== 'image') {
      return layer;
    }
    const renamed =
      layer.originalImageRef === fromRef ? { ...layer, originalImageRef: toRef } : layer;
    if (renamed.imageRef !== fromRef) {
      return renamed;
    }
    return {
      ...(sourceSize ? applySourceSize(renamed, sourceSize) : renamed),
      imageRef: toRef,
      sourceSize: sourceSize ?? renamed.sourceSize,
    };
  });
}
