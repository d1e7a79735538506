import {
  getDocumentRect,
  intersectRects,
  type DesignDocument,
  type ImageLayer,
  type Rect,
  type SizePx,
  type TextLayer,
} from '@surimono/document';
import { FontLoadError, type FontRegistry } from '@surimono/typography';
import { convertToSkColor } from './colors';
import { findTextLayer, getDrawableBounds, listDrawables, type Drawable } from './drawables';
import { drawBackground } from './drawBackground';
import { withDrawContext, type DrawContext } from './drawContext';
import { drawLayer } from './drawLayer';
import { ImageQueue } from './ImageQueue';
import { getImageRect, readPixels, type RgbaPixels } from './pixels';
import { convertToSkRect } from './rects';
import { MissingResourceError, type ImageLease, type RenderResources } from './resources';
import { CLIP_INTERSECT } from './skiaEnums';
import type { SkImage } from './skiaTypes';
import { createSurface } from './surfaces';
import { getVisualBounds } from './visualBounds';

/** Larger outputs are drawn in horizontal bands, which bounds each offscreen layer to 64 MB. */
const MAX_BAND_PIXEL_COUNT = 4000 * 4000;
/** The longest time between yields to the event loop, unless one layer takes longer. */
const TIME_SLICE_MS = 40;
const PAUSE_POLL_INTERVAL_MS = 100;

export interface RenderOptions {
  /** Output pixels per document pixel; 1 by default. */
  scale?: number;
  /** Reduces the scale so that the output's longer side is at most this. */
  maxSidePx?: number;
  /** The area to draw, in document pixels; the document by default. The background covers it. */
  region?: Rect;
  /** Drawn under the background; transparent by default. */
  matteColor?: string;
  /** Draws only these layers, with their masks and without the background. */
  layerIds?: readonly string[];
  /** While this returns true, drawing waits between layers. */
  isPaused?(): boolean;
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

class RenderAbortedError extends Error {
  constructor() {
    super('The render was aborted');
    this.name = 'AbortError';
  }
}

function waitForTimeout(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

function getOutputSize({ w, h }: Rect, { scale = 1, maxSidePx = Infinity }: RenderOptions): SizePx {
  const outputScale = Math.min(scale, maxSidePx / Math.max(w, h));
  return {
    width: Math.max(1, Math.round(w * outputScale)),
    height: Math.max(1, Math.round(h * outputScale)),
  };
}

function splitIntoBands(region: Rect, { width, height }: SizePx): Rect[] {
  const rowCount = Math.floor(MAX_BAND_PIXEL_COUNT / width);
  const bandHeight = (rowCount * region.h) / height;
  return Array.from({ length: Math.ceil(height / rowCount) }, (_, index) => ({
    ...region,
    y: region.y + index * bandHeight,
    h: Math.min(bandHeight, region.h - index * bandHeight),
  }));
}

async function prepareFonts(
  fonts: FontRegistry,
  document: DesignDocument,
  layer: TextLayer,
): Promise<void> {
  try {
    await fonts.prepare([layer]);
  } catch (error) {
    const fontId = error instanceof FontLoadError ? error.fontId : layer.fontId;
    throw new MissingResourceError(
      { kind: 'font', resourceId: fontId, layerId: layer.id },
      document,
      error,
    );
  }
}

interface DrawJob {
  target: Omit<DrawContext, 'trackResource'>;
  document: DesignDocument;
  fonts: FontRegistry;
  images: ImageQueue;
  bands: Rect[];
}

async function dequeueLayerImage(
  { images, document }: DrawJob,
  layer: ImageLayer,
): Promise<ImageLease> {
  try {
    return await images.dequeueImage();
  } catch (error) {
    throw new MissingResourceError(
      { kind: 'image', resourceId: layer.imageRef, layerId: layer.id },
      document,
      error,
    );
  }
}

async function loadAndDrawLayer(job: DrawJob, drawable: Drawable): Promise<void> {
  const { target, document, fonts, bands } = job;
  const lease =
    drawable.layer.type === 'image' ? await dequeueLayerImage(job, drawable.layer) : null;
  try {
    const textLayer = findTextLayer(drawable);
    // A concurrent render can evict the font between `prepare` and the continuation of this one.
    while (textLayer && !fonts.isPrepared(textLayer)) {
      await prepareFonts(fonts, document, textLayer);
    }
    const bounds = getDrawableBounds(drawable, fonts);
    for (const band of bands.filter(candidate => bounds && intersectRects(candidate, bounds))) {
      target.canvas.save();
      target.canvas.clipRect(convertToSkRect(band), CLIP_INTERSECT, false);
      drawLayer(target, drawable, { fonts, image: lease?.image ?? null });
      target.canvas.restore();
    }
  } finally {
    lease?.release();
  }
}

/**
 * Draws `document` on a CPU surface and returns the image, which the caller disposes.
 * Images are decoded as their turn nears and released once drawn. It never draws a placeholder.
 *
 * @throws MissingResourceError if a font or image cannot be loaded.
 */
export async function drawDocument(
  resources: RenderResources,
  document: DesignDocument,
  options: RenderOptions = {},
): Promise<SkImage> {
  const { region = getDocumentRect(document), matteColor, layerIds, onProgress, signal } = options;
  const size = getOutputSize(region, options);
  const bands = splitIntoBands(region, size);
  const scale = size.width / region.w;
  const { skia, fonts, applyColorMatrix } = resources;
  const drawables = listDrawables(document).filter(
    ({ layer }) =>
      layer.opacity > 0 &&
      (!layerIds || layerIds.includes(layer.id)) &&
      (layer.type !== 'image' || intersectRects(region, getVisualBounds(layer, fonts))),
  );
  const imageLayers = drawables.map(({ layer }) => layer).filter(layer => layer.type === 'image');
  const images = new ImageQueue(resources, imageLayers, scale);
  const surface = createSurface(skia, size);
  try {
    const canvas = surface.getCanvas();
    const target = { skia, canvas, scale, applyColorMatrix };
    canvas.scale(scale, size.height / region.h);
    canvas.translate(-region.x, -region.y);
    if (matteColor) {
      canvas.clear(convertToSkColor(matteColor));
    }
    if (!layerIds) {
      withDrawContext(target, context => drawBackground(context, document));
    }

    let sliceStartMs = Date.now();
    for (const [index, drawable] of drawables.entries()) {
      while (options.isPaused?.() && !signal?.aborted) {
        await waitForTimeout(PAUSE_POLL_INTERVAL_MS);
      }
      if (Date.now() - sliceStartMs > TIME_SLICE_MS) {
        onProgress?.(index / drawables.length);
        await waitForTimeout(0);
        sliceStartMs = Date.now();
      }
      if (signal?.aborted) {
        throw new RenderAbortedError();
      }
      await loadAndDrawLayer({ target, document, fonts, images, bands }, drawable);
    }
    onProgress?.(1);
    return surface.makeImageSnapshot();
  } finally {
    images.dispose();
    surface.dispose();
  }
}

/** Draws `document` and returns its unpremultiplied pixels. */
export async function renderDocumentPixels(
  resources: RenderResources,
  document: DesignDocument,
  options?: RenderOptions,
): Promise<RgbaPixels> {
  const image = await drawDocument(resources, document, options);
  try {
    return readPixels(image, getImageRect(image));
  } finally {
    image.dispose();
  }
}
