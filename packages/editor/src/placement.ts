import {
  centerLayer,
  clampNumber,
  createLayer,
  getCenter,
  getDocumentRect,
  getFrameBounds,
  getMaskSourceId,
  intersectRects,
  mapLayers,
  reorderLayers,
  resizeCrop,
  translateLayer,
  type Artwork,
  type DesignDocument,
  type GradientLayer,
  type IllustrationLayer,
  type ImageLayer,
  type ImageSource,
  type Layer,
  type Point,
  type Rect,
  type ShapeLayer,
  type SizePx,
} from '@surimono/document';

/** Shares of the document that a new layer takes. */
const IMAGE_COVERAGE = 0.7;
const ARTWORK_COVERAGE = 0.5;
const SHAPE_COVERAGE = 0.4;
/** Fractions of the document's shorter side. */
const CASCADE_STEP = 0.04;
const PATTERN_TILE_WIDTH = 0.2;
const MAX_CASCADE_COUNT = 6;
/** A multiple of the document's longer side. */
const MAX_LAYER_SCALE = 8;

const SHAPE_DEFAULTS: Record<ShapeLayer['shape'], { aspectRatio: number; cornerRadius?: number }> =
  {
    rectangle: { aspectRatio: 1 },
    ellipse: { aspectRatio: 1 },
    line: { aspectRatio: 40, cornerRadius: 0.5 },
    triangle: { aspectRatio: 1.15 },
    star: { aspectRatio: 1.05 },
    heart: { aspectRatio: 1.12 },
    speechBubble: { aspectRatio: 1.3, cornerRadius: 0.3 },
    qrCode: { aspectRatio: 1 },
  };

/** An illustration, calligraphy or pattern from the catalog. */
export interface ArtworkSource extends Partial<
  Pick<IllustrationLayer, 'assetId' | 'credit' | 'colours'>
> {
  artwork: Artwork;
  isPattern?: boolean;
}

/** Returns the longest side that a layer may be given. */
export function getMaxLayerSide({ width, height }: SizePx): number {
  return Math.max(width, height) * MAX_LAYER_SCALE;
}

/** Returns the offset between a layer and its copy. */
export function getCascadeOffset({ width, height }: SizePx): Point {
  const distance = Math.min(width, height) * CASCADE_STEP;
  return { x: distance, y: distance };
}

/** Returns `layer` on the canvas's vertical axis, nearest its center, where it covers no content. */
function findClearPosition<Target extends Layer>(document: DesignDocument, layer: Target) {
  const center = getCenter(getDocumentRect(document));
  const contentBounds = document.layers
    .filter(otherLayer => !otherLayer.hidden && !isBackdrop(otherLayer, document))
    .map(otherLayer => getFrameBounds(otherLayer));
  const clearance = (layer.h + getCascadeOffset(document).y) / 2;
  const getDistance = (y: number) => Math.round(Math.abs(y - center.y));
  return [center.y, ...contentBounds.flatMap(({ y, h }) => [y + h + clearance, y - clearance])]
    .filter(y => y >= clearance && y <= document.height - clearance)
    .sort((first, second) => getDistance(first) - getDistance(second))
    .map(y => centerLayer(layer, { x: center.x, y }))
    .find(candidate => !contentBounds.some(bounds => intersectRects(bounds, candidate)));
}

/**
 * Centers `layer` on the canvas, offset where it would exactly hide a layer of the same size. Text
 * goes below or above the content at the center if it fits.
 */
export function positionNewLayer<Target extends Layer>(
  document: DesignDocument,
  layer: Target,
): Target {
  const clearLayer = layer.type === 'text' && findClearPosition(document, layer);
  if (clearLayer) {
    return clearLayer;
  }
  const center = getCenter(getDocumentRect(document));
  const step = getCascadeOffset(document);
  const candidates = Array.from({ length: MAX_CASCADE_COUNT }, (_, index) =>
    centerLayer(layer, { x: center.x + step.x * index, y: center.y + step.y * index }),
  );
  const isUnoccupied = (candidate: Target) =>
    !document.layers.some(otherLayer =>
      (['x', 'y', 'w', 'h'] as const).every(key => Math.abs(otherLayer[key] - candidate[key]) < 1),
    );
  return candidates.find(isUnoccupied) ?? centerLayer(layer, center);
}

/**
 * Moves a layer that was resized from `original` so that, on each axis, it stays centered if it
 * was centered, and on the canvas if it was on the canvas.
 */
export function preservePlacement<Target extends Layer>(
  { width, height }: SizePx,
  original: Layer,
  resized: Target,
): Target {
  const from = getFrameBounds(original);
  const to = getFrameBounds(resized);
  const getOffset = (axis: 'x' | 'y', side: 'w' | 'h', length: number) => {
    const wasCentered = Math.abs(from[axis] - (length - from[side]) / 2) < 1;
    const wasInside = from[axis] >= 0 && from[axis] + from[side] <= length;
    const freeLength = length - to[side];
    if (!wasInside || freeLength < 0) {
      return 0;
    }
    return (wasCentered ? freeLength / 2 : clampNumber(to[axis], 0, freeLength)) - to[axis];
  };
  return translateLayer(resized, { x: getOffset('x', 'w', width), y: getOffset('y', 'h', height) });
}

function getInitialFrame({ width, height }: SizePx, aspectRatio: number, coverage: number): Rect {
  const w = Math.min(width, height * aspectRatio) * coverage;
  return { x: 0, y: 0, w, h: w / aspectRatio };
}

export function createImageLayer(size: SizePx, image: ImageSource): ImageLayer {
  const { imageRef, sourceSize, assetId, credit } = image;
  const aspectRatio = sourceSize ? sourceSize.width / sourceSize.height : 1;
  const frame = getInitialFrame(size, aspectRatio, IMAGE_COVERAGE);
  return createLayer('image', { ...frame, imageRef, sourceSize, assetId, credit });
}

/** A pattern covers the canvas and its bleed; other artwork keeps its aspect ratio. */
export function createArtworkLayer(
  size: SizePx,
  { isPattern, ...fields }: ArtworkSource,
  bleedPx: number,
): IllustrationLayer {
  if (isPattern) {
    const tileWidth = Math.min(size.width, size.height) * PATTERN_TILE_WIDTH;
    return createLayer('illustration', {
      ...fields,
      ...getDocumentRect(size, bleedPx),
      tiling: { tileWidth },
    });
  }
  const aspectRatio = fields.artwork.width / fields.artwork.height;
  return createLayer('illustration', {
    ...fields,
    ...getInitialFrame(size, aspectRatio, ARTWORK_COVERAGE),
  });
}

export function createShapeLayer(
  size: SizePx,
  fields: Pick<ShapeLayer, 'shape'> & Partial<Pick<ShapeLayer, 'fill' | 'url'>>,
): ShapeLayer {
  const { aspectRatio, cornerRadius } = SHAPE_DEFAULTS[fields.shape];
  return createLayer('shape', {
    ...fields,
    ...getInitialFrame(size, aspectRatio, SHAPE_COVERAGE),
    cornerRadius,
  });
}

export function createGradientLayer(size: SizePx): GradientLayer {
  return createLayer('gradient', getInitialFrame(size, size.width / size.height, IMAGE_COVERAGE));
}

/** Tests whether `layer` is upright, unmasked and covers the whole canvas. */
export function isBackdrop(layer: Layer, { width, height }: SizePx): boolean {
  const { x, y, w, h, rotation } = layer;
  const coversCanvas = x <= 1 && y <= 1 && x + w >= width - 1 && y + h >= height - 1;
  return coversCanvas && rotation === 0 && getMaskSourceId(layer) === null;
}

/** Returns the index above the run of backdrops at the bottom of the document. */
export function getBackdropIndex(document: DesignDocument): number {
  const index = document.layers.findIndex(layer => !isBackdrop(layer, document));
  return index === -1 ? document.layers.length : index;
}

/** Tests whether `layer` can take the canvas's aspect ratio without distortion. */
export function canBeBackdrop(layer: Layer): boolean {
  return layer.type === 'illustration'
    ? layer.tiling !== null
    : (layer.type === 'image' || layer.type === 'gradient') && layer.maskSourceLayerId === null;
}

/** Makes a layer cover the canvas and its bleed, behind everything but other backdrops. */
export function convertToBackdrop(
  document: DesignDocument,
  layerId: string,
  bleedPx: number,
): DesignDocument {
  const frame = { ...getDocumentRect(document, bleedPx), rotation: 0 };
  const otherLayers = document.layers.filter(layer => layer.id !== layerId);
  const resized = mapLayers(document, [layerId], layer =>
    layer.type === 'image'
      ? { ...layer, ...frame, crop: resizeCrop(layer, frame) }
      : { ...layer, ...frame },
  );
  return reorderLayers(resized, [layerId], getBackdropIndex({ ...document, layers: otherLayers }));
}
