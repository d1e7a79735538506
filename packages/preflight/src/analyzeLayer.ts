import {
  convertMmToPx,
  getCenter,
  getDocumentRect,
  inflateRect,
  intersectRects,
  rotatePoint,
  type DesignDocument,
  type Layer,
  type Point,
  type Rect,
} from '@surimono/document';
import { layoutText, type TextLayout } from '@surimono/typography';
import {
  createInkMap,
  getSampleRatio,
  isSemiTransparent,
  MAX_SEMI_TRANSPARENT_RATIO,
  MIN_INK_ALPHA,
  readSample,
  type InkMap,
  type InkSample,
} from './inkMap';
import type { PrintCheckerDependencies } from './types';

/** Ink may pass the edge of the print area by this much before it counts as cut. */
const CLIP_TOLERANCE_MM = 0.25;

const RASTER_SIDE_PX = 160;
const EDGE_RASTER_SIDE_PX = 400;
/** A probe renders a small part of a layer at 8 times the resolution of its raster. */
const PROBE_SIDE_PX = 64;
const PROBE_SIDE_RATIO = PROBE_SIDE_PX / (8 * RASTER_SIDE_PX);
const PROBE_COUNT = 3;
const MIN_PROBE_TRANSLUCENT_RATIO = 0.25;
const BORDER_SAMPLES_PER_SIDE = 16;
/** Distance of the border samples from the frame's center, as a fraction of its size. */
const BORDER_SAMPLE_OFFSET = 0.48;

/** The measurements of a drawn layer. They do not depend on the product's color. */
export interface LayerAnalysis {
  layer: Layer;
  /** The layer that gives the ink its outline: the mask source, or `layer` itself. */
  outlineLayer: Layer;
  textLayout: TextLayout | null;
  ink: InkMap | null;
  /** Just inside the frame of an image; empty for other layers. */
  borderSamples: InkSample[];
  hasInkInside: boolean;
  hasInkOutside: boolean;
  /** False when the raster's partial alpha is only fine, opaque detail averaged together. */
  hasTranslucentAreas: boolean;
}

function isTranslucent({ isSmooth, alpha }: InkSample): boolean {
  return isSmooth && isSemiTransparent(alpha);
}

function listBorderPoints(layer: Layer): Point[] {
  const center = getCenter(layer);
  return Array.from({ length: BORDER_SAMPLES_PER_SIDE }, (_, index) => {
    const tangentOffset =
      ((index + 0.5) / BORDER_SAMPLES_PER_SIDE - 0.5) * 2 * BORDER_SAMPLE_OFFSET;
    return [-BORDER_SAMPLE_OFFSET, BORDER_SAMPLE_OFFSET].flatMap(normalOffset => [
      { x: center.x + tangentOffset * layer.w, y: center.y + normalOffset * layer.h },
      { x: center.x + normalOffset * layer.w, y: center.y + tangentOffset * layer.h },
    ]);
  })
    .flat()
    .map(point => rotatePoint(point, center, layer.rotation));
}

/** Returns the parts of `bounds` beyond each edge of `area`. */
function listOverhangs(bounds: Rect, area: Rect): Rect[] {
  const right = area.x + area.w;
  const bottom = area.y + area.h;
  return [
    { ...bounds, w: area.x - bounds.x },
    { ...bounds, h: area.y - bounds.y },
    { ...bounds, x: right, w: bounds.x + bounds.w - right },
    { ...bounds, y: bottom, h: bounds.y + bounds.h - bottom },
  ].flatMap(overhang => intersectRects(overhang, bounds) ?? []);
}

/** Renders one layer at low resolution and measures its ink. */
export async function analyzeLayer(
  { fonts, getVisualBounds, renderPixels }: PrintCheckerDependencies,
  document: DesignDocument,
  layer: Layer,
  outlineLayer: Layer,
): Promise<LayerAnalysis> {
  /** `rect` grows to whole raster pixels, away from the print area when it lies before it. */
  async function renderRect(rect: Rect, maxSidePx: number) {
    const pitch = Math.ceil(Math.max(rect.w, rect.h, 1) / maxSidePx);
    const w = Math.max(1, Math.ceil(rect.w / pitch)) * pitch;
    const h = Math.max(1, Math.ceil(rect.h / pitch)) * pitch;
    const x = rect.x + rect.w < 0 ? rect.x + rect.w - w : rect.x;
    const y = rect.y + rect.h < 0 ? rect.y + rect.h - h : rect.y;
    const region = { x, y, w, h };
    const pixels = await renderPixels(document, { region, scale: 1 / pitch, layerIds: [layer.id] });
    return { pixels, region };
  }

  async function containsInk(rects: readonly Rect[]) {
    for (const rect of rects) {
      const { data } = (await renderRect(rect, EDGE_RASTER_SIDE_PX)).pixels;
      for (let offset = 3; offset < data.length; offset += 4) {
        if ((data[offset] ?? 0) >= MIN_INK_ALPHA * 255) {
          return true;
        }
      }
    }
    return false;
  }

  async function confirmTranslucency({ samples, bounds }: InkMap) {
    const candidates = samples.filter(isTranslucent);
    if (candidates.length <= samples.length * MAX_SEMI_TRANSPARENT_RATIO) {
      return false;
    }
    const stride = Math.ceil(candidates.length / PROBE_COUNT);
    const radius = Math.max(PROBE_SIDE_PX, PROBE_SIDE_RATIO * Math.max(bounds.w, bounds.h)) / 2;
    for (const { x, y } of candidates.filter((_, index) => index % stride === 0)) {
      const probe = await renderRect(inflateRect({ x, y, w: 0, h: 0 }, radius), PROBE_SIDE_PX);
      const probeSamples = createInkMap(probe.pixels, probe.region)?.samples ?? [];
      if (getSampleRatio(probeSamples, isTranslucent) >= MIN_PROBE_TRANSLUCENT_RATIO) {
        return true;
      }
    }
    return false;
  }

  if (outlineLayer.type === 'text') {
    await fonts.prepare([outlineLayer]);
  }
  const textLayout = outlineLayer.type === 'text' ? layoutText(outlineLayer, fonts) : null;
  const { pixels, region } = await renderRect(getVisualBounds(outlineLayer), RASTER_SIDE_PX);
  const ink = createInkMap(pixels, region);

  // The first raster is too coarse to decide at an edge, so each side of it is rendered again.
  const printArea = getDocumentRect(document);
  const toleratedArea = inflateRect(printArea, convertMmToPx(CLIP_TOLERANCE_MM));
  const overhangs = ink ? listOverhangs(ink.bounds, toleratedArea) : [];
  const insideBounds = ink && intersectRects(ink.bounds, printArea);
  return {
    layer,
    outlineLayer,
    textLayout,
    ink,
    borderSamples:
      layer.type === 'image'
        ? listBorderPoints(layer).map(point => readSample(pixels, region, point))
        : [],
    hasInkInside:
      insideBounds !== null && (overhangs.length === 0 || (await containsInk([insideBounds]))),
    hasInkOutside: await containsInk(overhangs),
    hasTranslucentAreas: ink !== null && (await confirmTranslucency(ink)),
  };
}
