import { inflateRect, intersectRects, type DesignDocument, type Point } from '@surimono/document';
import { readPixels } from '../pixels';
import { translateRect } from '../rects';
import type { RenderResources } from '../resources';
import { BYTES_PER_PIXEL } from '../surfaces';
import { LayerBitmapCache } from './LayerBitmapCache';
import { getActiveGrid, getOverviewGrid, getPageGrid } from './pixelGrids';
import { PlaneCompositor } from './PlaneCompositor';
import type { PixelGrid, PixelViewport, SceneFrame } from './sceneFrame';
import { SceneImages } from './SceneImages';
import type { SceneNode } from './SceneNode';
import { buildSceneNodes, splitNodes } from './sceneNodes';
import { ScenePlanes } from './ScenePlanes';

const LAYER_BITMAP_BUDGET_BYTES = 64 * 1024 * 1024;
/** A slider has stopped when its value has been constant for this long. */
const SCRUB_SETTLE_MS = 200;
/** The scene counts as busy for this long after a change. */
const BUSY_DURATION_MS = 600;

export interface SceneOptions {
  resources: RenderResources;
  /** Schedules the next frame, as `requestAnimationFrame` does. Changes until then are drawn once. */
  requestFrame(callback: () => void): void;
  /** How far layers and the background extend beyond the document, in document pixels. */
  bleedPx?: number;
  maxBitmapBytes?: number;
}

type FrameListener = (frame: SceneFrame) => void;

/** The editor's retained drawing of a document: one bitmap per layer, composited incrementally. */
export class Scene {
  private readonly bitmaps: LayerBitmapCache;
  private readonly images: SceneImages;
  private readonly planes: ScenePlanes;
  private listener: FrameListener | null = null;
  private document: DesignDocument | null = null;
  private viewport: PixelViewport | null = null;
  private nodes: readonly SceneNode[] = [];
  private transform: { document: DesignDocument | null; layerIds: Set<string> } | null = null;
  private areNodesStale = false;
  private isFrameRequested = false;
  private isLoadingFonts = false;
  private lastChangeTimeMs = 0;
  private scrubTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: SceneOptions) {
    const { resources, maxBitmapBytes = LAYER_BITMAP_BUDGET_BYTES } = options;
    this.bitmaps = new LayerBitmapCache(resources, maxBitmapBytes);
    this.images = new SceneImages(resources, () => this.invalidate());
    this.planes = new ScenePlanes(resources.skia, this.bitmaps);
  }

  get bitmapByteCount(): number {
    return this.bitmaps.byteCount;
  }

  /**
   * Starts sending frames to `listener`. The returned function stops that and frees every surface,
   * bitmap and image; the scene can be attached again afterwards.
   */
  attach(listener: FrameListener): () => void {
    this.listener = listener;
    this.invalidate();
    return () => {
      clearTimeout(this.scrubTimer);
      this.listener = null;
      this.nodes = [];
      this.planes.clear();
      this.bitmaps.retainLayers([]);
      this.images.synchronize([]);
    };
  }

  /** Tests whether an edit or gesture is under way, which background drawing should not disturb. */
  isBusy(): boolean {
    const isChanging = Date.now() - this.lastChangeTimeMs < BUSY_DURATION_MS;
    return this.listener !== null && (isChanging || this.transform !== null);
  }

  setDocument(document: DesignDocument): void {
    if (document !== this.document) {
      this.document = document;
      this.invalidate();
    }
  }

  setViewport(viewport: PixelViewport): void {
    this.viewport = viewport;
    this.invalidate();
  }

  /**
   * Moves these layers, and the layers that they mask, to the frame's `active` plane, which the
   * view transforms without redrawing. Frames show the current document until `endTransform`.
   */
  beginTransform(layerIds: readonly string[]): void {
    this.transform = { document: this.document, layerIds: new Set(layerIds) };
    this.invalidate();
  }

  endTransform(): void {
    this.transform = null;
    this.invalidate();
  }

  /**
   * Returns the layer's highest alpha, from 0 to 1, within `radius` document pixels of `point`
   * on either axis. It includes the mask and effects, and ignores the layer's opacity.
   */
  getLayerAlpha(layerId: string, point: Point, radius = 0): number {
    const node = this.updateNodes().find(({ layer }) => layer.id === layerId);
    const grid = this.getProbeGrid(point, radius);
    let maxAlpha = 0;
    if (node) {
      this.bitmaps.withBitmap(node, grid, ({ image, pixelRect }) => {
        const area = intersectRects(pixelRect, grid.pixelRect);
        const data = area
          ? readPixels(image, translateRect(area, -pixelRect.x, -pixelRect.y)).data
          : [];
        for (let offset = 3; offset < data.length; offset += BYTES_PER_PIXEL) {
          maxAlpha = Math.max(maxAlpha, data[offset]!);
        }
      });
    }
    return maxAlpha / 255;
  }

  /** Returns the composited color at `point` as `#RRGGBB`, or null where nothing is drawn. */
  getColorAt(point: Point): string | null {
    const grid = this.getProbeGrid(point, 0);
    const pageGrid = this.getPageGrid();
    if (!pageGrid || !intersectRects(pageGrid.pixelRect, grid.pixelRect)) {
      return null;
    }
    const compositor = new PlaneCompositor(this.options.resources.skia, this.bitmaps, grid);
    try {
      const { surface } = compositor.update(this.updateNodes(), this.document);
      const { data } = readPixels(surface.getCanvas(), { x: 0, y: 0, w: 1, h: 1 });
      const digits = Array.from(data.subarray(0, 3), value => value.toString(16).padStart(2, '0'));
      return data[3] === 0 ? null : `#${digits.join('').toUpperCase()}`;
    } finally {
      compositor.dispose();
    }
  }

  private getPageGrid(): PixelGrid | null {
    const { document, viewport } = this;
    return document && viewport && getPageGrid(document, this.options.bleedPx ?? 0, viewport);
  }

  private getProbeGrid({ x, y }: Point, radius: number): PixelGrid {
    const scale = this.viewport?.scale ?? 1;
    const pixel = { x: Math.floor(x * scale), y: Math.floor(y * scale), w: 1, h: 1 };
    return { pixelRect: inflateRect(pixel, Math.round(radius * scale)), scale };
  }

  private invalidate(): void {
    this.areNodesStale = true;
    this.lastChangeTimeMs = Date.now();
    if (this.listener && !this.isFrameRequested) {
      this.isFrameRequested = true;
      this.options.requestFrame(() => {
        this.isFrameRequested = false;
        this.listener?.(this.drawFrame());
      });
    }
  }

  private updateNodes(): readonly SceneNode[] {
    const document = this.transform?.document ?? this.document;
    if (this.areNodesStale && this.listener && document) {
      this.areNodesStale = false;
      this.images.synchronize(document.layers);
      void this.loadFonts(document);
      this.nodes = buildSceneNodes(document, this.nodes, this.options.resources.fonts, layerId =>
        this.images.findImage(layerId),
      );
      this.bitmaps.retainLayers(this.nodes);
      this.scheduleExactRedraw();
    }
    return this.nodes;
  }

  /** Replaces the cross-fade of a color slider with the exact drawing once the slider stops. */
  private scheduleExactRedraw(): void {
    clearTimeout(this.scrubTimer);
    if (this.nodes.some(node => node.scrub)) {
      this.scrubTimer = setTimeout(() => {
        this.nodes = this.nodes.map(node => (node.scrub ? { ...node, scrub: undefined } : node));
        this.invalidate();
      }, SCRUB_SETTLE_MS);
    }
  }

  private async loadFonts({ layers }: DesignDocument): Promise<void> {
    const { fonts } = this.options.resources;
    const textLayers = layers.filter(layer => layer.type === 'text');
    const pendingLayers = textLayers.filter(layer => !fonts.isPrepared(layer));
    if (this.isLoadingFonts || pendingLayers.length === 0) {
      return;
    }
    this.isLoadingFonts = true;
    // One call keeps the registry from evicting any of the document's fonts. If a font is
    // unreadable, the other layers still get theirs, and the next change tries it again.
    await fonts
      .prepare(textLayers)
      .catch(() => Promise.allSettled(pendingLayers.map(layer => fonts.prepare([layer]))));
    this.isLoadingFonts = false;
    if (pendingLayers.some(layer => fonts.isPrepared(layer))) {
      this.invalidate();
    }
  }

  private drawFrame(): SceneFrame {
    const { document, planes } = this;
    const nodes = this.updateNodes();
    const pageGrid = this.getPageGrid();
    const overviewGrid =
      document && pageGrid && getOverviewGrid(document, this.options.bleedPx ?? 0, pageGrid);
    const split = this.transform && splitNodes(nodes, this.transform.layerIds);
    const activeGrid = split && pageGrid && getActiveGrid(split.active, pageGrid.scale);
    return {
      overview: planes.drawPlane('overview', overviewGrid, nodes, document),
      base: planes.drawPlane('base', pageGrid, nodes, document),
      below: planes.drawPlane('below', pageGrid, split?.below, document),
      active: planes.drawPlane('active', activeGrid, split?.active),
      above: planes.drawPlane('above', split?.above.length === 0 ? null : pageGrid, split?.above),
    };
  }
}
