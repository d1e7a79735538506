import {
  BLEED_MM,
  centerLayer,
  clampNumber,
  convertMmToPx,
  getCenter,
  getCoverCrop,
  getDocumentRect,
  getFrameBounds,
  getFrameCorners,
  inflateRect,
  isPointInFrame,
  mapLayers,
  scaleLayer,
  transformLayers,
  translateLayer,
  type Layer,
  type Rect,
} from '@surimono/document';
import type { LayerAnalysis } from '../analyzeLayer';
import type { LayerCheck } from './checkContext';

/** A background that ends this close to an edge of the print area is meant to reach it. */
const EDGE_SNAP_PX = convertMmToPx(1.5);
/** Greater than `EDGE_SNAP_PX`, so that fitted artwork is not then taken for a background. */
const FIT_MARGIN_PX = convertMmToPx(2);
const BLEED_PX = convertMmToPx(BLEED_MM);
const BLEED_TOLERANCE_PX = 1;
const MIN_FRAME_COVERAGE = 0.95;

function fillsFrame({ layer, outlineLayer, ink }: LayerAnalysis): boolean {
  if (
    layer !== outlineLayer ||
    layer.type === 'text' ||
    (layer.type === 'shape' && layer.shape === 'qrCode')
  ) {
    return false;
  }
  return (
    layer.type === 'gradient' ||
    (layer.type === 'illustration' && layer.tiling !== null) ||
    (ink?.area ?? 0) >= MIN_FRAME_COVERAGE * layer.w * layer.h
  );
}

function containsRect(layer: Layer, rect: Rect): boolean {
  return getFrameCorners({ ...rect, rotation: 0 }).every(corner => isPointInFrame(corner, layer));
}

/** Compares an interval with one axis of the print area, which runs from 0 to `areaLength`. */
function measureInterval(start: number, length: number, areaLength: number) {
  const startOverhang = -start;
  const endOverhang = start + length - areaLength;
  const getShortfall = (overhang: number) =>
    overhang >= -EDGE_SNAP_PX && overhang < BLEED_PX - BLEED_TOLERANCE_PX ? BLEED_PX - overhang : 0;
  const shortfall = getShortfall(startOverhang) + getShortfall(endOverhang);
  return {
    spansArea: Math.min(startOverhang, endOverhang) >= -EDGE_SNAP_PX,
    isShort: shortfall > 0,
    extendedStart: start - getShortfall(startOverhang),
    extendedLength: length + shortfall,
  };
}

/** Resizes an axis-aligned layer to `bounds`. An image is cropped instead of distorted. */
function resizeToBounds(layer: Layer, bounds: Rect): Layer {
  const isQuarterTurned = layer.rotation % 180 !== 0;
  const size = isQuarterTurned ? { w: bounds.h, h: bounds.w } : { w: bounds.w, h: bounds.h };
  const resizedLayer = centerLayer({ ...layer, ...size }, getCenter(bounds));
  if (resizedLayer.type !== 'image') {
    return resizedLayer;
  }
  const { crop } = resizedLayer;
  const cover = getCoverCrop({ width: layer.w, height: layer.h }, size);
  return {
    ...resizedLayer,
    crop: {
      x: crop.x + cover.x * crop.w,
      y: crop.y + cover.y * crop.h,
      w: cover.w * crop.w,
      h: cover.h * crop.h,
    },
  };
}

/** Applies the smallest reduction and move that bring `inkBounds` inside `area`. */
function fitLayer(layer: Layer, inkBounds: Rect, area: Rect): Layer {
  const factor = Math.min(1, area.w / inkBounds.w, area.h / inkBounds.h);
  const center = getCenter(inkBounds);
  const halfWidth = (inkBounds.w * factor) / 2;
  const halfHeight = (inkBounds.h * factor) / 2;
  return translateLayer(scaleLayer(layer, factor, center), {
    x: clampNumber(center.x, area.x + halfWidth, area.x + area.w - halfWidth) - center.x,
    y: clampNumber(center.y, area.y + halfHeight, area.y + area.h - halfHeight) - center.y,
  });
}

/**
 * A filled layer that spans the print area's width or height is a background, and must run
 * through the bleed at each edge that it reaches. Any other layer must stay inside the area.
 */
export const checkPlacement: LayerCheck = (analysis, context) => {
  const { layer, outlineLayer, ink, hasInkInside, hasInkOutside } = analysis;
  const printArea = getDocumentRect(context.document);

  if (hasInkInside && fillsFrame(analysis)) {
    if (containsRect(layer, inflateRect(printArea, BLEED_PX - BLEED_TOLERANCE_PX))) {
      return null;
    }
    const bounds = getFrameBounds(layer);
    const horizontal = measureInterval(bounds.x, bounds.w, printArea.w);
    const vertical = measureInterval(bounds.y, bounds.h, printArea.h);
    if (layer.rotation % 90 === 0 && (horizontal.spansArea || vertical.spansArea)) {
      const extendedBounds = {
        x: horizontal.extendedStart,
        y: vertical.extendedStart,
        w: horizontal.extendedLength,
        h: vertical.extendedLength,
      };
      return horizontal.isShort || vertical.isShort
        ? {
            code: 'short_bleed',
            layerId: layer.id,
            fix: document =>
              mapLayers(document, [layer.id], target => resizeToBounds(target, extendedBounds)),
          }
        : null;
    }
  }

  if (!ink || !hasInkOutside) {
    return null;
  }
  return {
    code: 'clipped',
    layerId: outlineLayer.id,
    isOutside: !hasInkInside,
    fix: document =>
      transformLayers(document, [outlineLayer.id], target =>
        fitLayer(target, ink.bounds, inflateRect(printArea, -FIT_MARGIN_PX)),
      ),
  };
};
