import { intersectRects, type Layer, type Rect } from '@surimono/document';
import { drawLayer } from '../drawLayer';
import { containsRect, translateRect } from '../rects';
import type { RenderResources } from '../resources';
import type { SkImage } from '../skiaTypes';
import { BYTES_PER_PIXEL, rasterizeRegion } from '../surfaces';
import { listChangedFields } from './colorScrubbing';
import type { PixelGrid } from './sceneFrame';
import type { SceneNode } from './SceneNode';
import { getNodePixelRect, hasPreparedFonts } from './sceneNodes';

/** Enough for undo, a slider's keyframes, and the zoom levels with and without an open panel. */
const MAX_VERSIONS_PER_LAYER = 4;
/** A layer with more pixels than this is rasterized only where it is in view. */
const MAX_COMPLETE_PIXEL_COUNT = 512 * 512;
const POSITION_TOLERANCE_PX = 1e-6;
/** Fields that are applied when the bitmap is composited, or do not affect its pixels. */
const PLACEMENT_FIELDS = new Set(['x', 'y', 'opacity', 'locked']);

/** A layer at full opacity. `pixelRect` is in document coordinates times the grid's scale. */
export interface LayerBitmap {
  image: SkImage;
  pixelRect: Rect;
}

interface CacheEntry extends LayerBitmap {
  node: SceneNode;
  scale: number;
  isComplete: boolean;
}

function getByteCount({ w, h }: Rect): number {
  return w * h * BYTES_PER_PIXEL;
}

/** Documents share structure, so the unchanged fields of an edited layer keep their identity. */
function hasSameAppearance(first: Layer, second: Layer): boolean {
  const hasEqualEffects =
    first.type === 'image' &&
    second.type === 'image' &&
    listChangedFields(first.imageEffectParameters, second.imageEffectParameters).length === 0;
  return (
    first === second ||
    listChangedFields(first, second).every(
      (field: string) =>
        PLACEMENT_FIELDS.has(field) || (field === 'imageEffectParameters' && hasEqualEffects),
    )
  );
}

/** Tests whether two nodes differ at most by a translation and by opacity. */
function hasSamePixels(first: SceneNode, second: SceneNode): boolean {
  if (first.image !== second.image || !hasSameAppearance(first.layer, second.layer)) {
    return false;
  }
  if (!first.maskSource || !second.maskSource) {
    return first.maskSource === second.maskSource;
  }
  const maskShift = Math.hypot(
    first.maskSource.x - first.layer.x - (second.maskSource.x - second.layer.x),
    first.maskSource.y - first.layer.y - (second.maskSource.y - second.layer.y),
  );
  return (
    maskShift < POSITION_TOLERANCE_PX && hasSameAppearance(first.maskSource, second.maskSource)
  );
}

/** Keeps rasterized layers within a byte budget. A moved or faded layer reuses its bitmap. */
export class LayerBitmapCache {
  byteCount = 0;
  /** By layer id; each list has the most recently used version first. */
  private readonly versions = new Map<string, CacheEntry[]>();

  constructor(
    private readonly resources: Pick<RenderResources, 'skia' | 'fonts'>,
    private readonly maxBytes: number,
  ) {}

  /**
   * Calls `consume` with a bitmap that covers `node` within `grid`; it is valid only during the
   * call. Returns false if the bitmap has to be drawn and its font has been evicted.
   */
  withBitmap(node: SceneNode, grid: PixelGrid, consume: (bitmap: LayerBitmap) => void): boolean {
    const { skia, fonts } = this.resources;
    const { scale } = grid;
    const nodeRect = getNodePixelRect(node, scale);
    const visibleRect = intersectRects(nodeRect, grid.pixelRect);
    if (!visibleRect) {
      return true;
    }
    const cachedBitmap = this.findBitmap(node, scale, visibleRect);
    if (cachedBitmap) {
      consume(cachedBitmap);
      return true;
    }
    if (!hasPreparedFonts(node, fonts)) {
      return false;
    }

    const isComplete =
      nodeRect.w * nodeRect.h <=
      Math.max(MAX_COMPLETE_PIXEL_COUNT, 1.5 * visibleRect.w * visibleRect.h);
    const pixelRect = isComplete ? nodeRect : visibleRect;
    const drawable = { ...node, layer: { ...node.layer, opacity: 1 } };
    const image = rasterizeRegion(skia, pixelRect, scale, context =>
      drawLayer(context, drawable, { fonts, image: node.image }),
    );
    const entry = { image, pixelRect, node, scale, isComplete };
    try {
      consume(entry);
    } finally {
      this.storeEntry(entry);
    }
    return true;
  }

  /** Disposes the bitmaps of every layer that is not among `nodes`. */
  retainLayers(nodes: readonly SceneNode[]): void {
    const layerIds = new Set(nodes.map(node => node.layer.id));
    this.versions.forEach((entries, layerId) => {
      if (!layerIds.has(layerId)) {
        this.truncateVersions(entries, 0);
        this.versions.delete(layerId);
      }
    });
  }

  private findBitmap(node: SceneNode, scale: number, visibleRect: Rect): LayerBitmap | null {
    const entries = this.versions.get(node.layer.id) ?? [];
    for (const [index, entry] of entries.entries()) {
      if (entry.scale !== scale || !hasSamePixels(entry.node, node)) {
        continue;
      }
      // Whole pixels keep compositing on Skia's copy path, which is 30 times faster than resampling.
      const pixelRect = translateRect(
        entry.pixelRect,
        Math.round((node.layer.x - entry.node.layer.x) * scale),
        Math.round((node.layer.y - entry.node.layer.y) * scale),
      );
      if (entry.isComplete || containsRect(pixelRect, visibleRect)) {
        entries.unshift(...entries.splice(index, 1));
        return { image: entry.image, pixelRect };
      }
    }
    return null;
  }

  /**
   * Makes room by dropping older versions only. Evicting another layer's current bitmap would make
   * every redraw of an over-budget document miss on every layer.
   */
  private storeEntry(entry: CacheEntry): void {
    const entries = this.versions.get(entry.node.layer.id) ?? [];
    this.versions.set(entry.node.layer.id, entries);
    entries.unshift(entry);
    this.byteCount += getByteCount(entry.pixelRect);
    this.truncateVersions(entries, MAX_VERSIONS_PER_LAYER);
    for (const otherEntries of this.versions.values()) {
      if (this.byteCount <= this.maxBytes) {
        return;
      }
      this.truncateVersions(otherEntries, otherEntries[0]?.scale === entry.scale ? 1 : 0);
    }
    if (this.byteCount > this.maxBytes) {
      this.truncateVersions(entries, 0);
    }
  }

  private truncateVersions(entries: CacheEntry[], versionCount: number): void {
    for (const { image, pixelRect } of entries.splice(versionCount)) {
      this.byteCount -= getByteCount(pixelRect);
      image.dispose();
    }
  }
}
