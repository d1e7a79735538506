import {
  getPointBounds,
  inflateRect,
  intersectRects,
  uniteRects,
  type Rect,
} from '@surimono/document';
import { convertToSkColor } from '../colors';
import { withDrawContext, type DrawContext, type SkiaApi } from '../drawContext';
import { getImageRect } from '../pixels';
import { roundRectOut, scaleRect } from '../rects';
import type { PixelGrid, SceneFrame } from '../scene/sceneFrame';
import type { SkSurface } from '../skiaTypes';
import { createSurface } from '../surfaces';
import {
  drawBrushStroke,
  drawRetouchedImage,
  type BrushStroke,
  type RetouchSources,
} from './brushStrokes';

type FrameListener = (frame: SceneFrame) => void;

/** An image under the brush, at the resolution of its sources. It presents frames as a `Scene` does. */
export class RetouchPreview {
  private readonly grid: PixelGrid;
  private target: { surface: SkSurface; listener: FrameListener } | null = null;
  private strokes: readonly BrushStroke[] = [];
  private changedRects: Rect[] = [];

  constructor(
    private readonly skia: SkiaApi,
    private readonly sources: RetouchSources,
    private readonly requestFrame: (callback: () => void) => void,
  ) {
    const { image, size } = sources;
    this.grid = { pixelRect: getImageRect(image), scale: image.width() / size.width };
  }

  /** Holds a surface, and sends frames to `listener`, until the returned function is called. */
  attach(listener: FrameListener): () => void {
    const { w: width, h: height } = this.grid.pixelRect;
    const surface = createSurface(this.skia, { width, height });
    surface.getCanvas().scale(this.grid.scale, this.grid.scale);
    this.target = { surface, listener };
    this.showStrokes(this.strokes);
    return () => {
      this.target = null;
      surface.dispose();
    };
  }

  /** Redraws the image with exactly these strokes. */
  showStrokes(strokes: readonly BrushStroke[]): void {
    this.strokes = strokes;
    this.drawRegion(this.grid.pixelRect, context => {
      context.canvas.clear(convertToSkColor('#00000000'));
      drawRetouchedImage(context, this.sources, strokes);
    });
  }

  /** Adds part of a stroke in progress, which stays until the next `showStrokes`. */
  addSegment(segment: BrushStroke): void {
    const bounds = inflateRect(getPointBounds(segment.points), segment.widthPx / 2);
    const rect = intersectRects(
      roundRectOut(scaleRect(bounds, this.grid.scale)),
      this.grid.pixelRect,
    );
    if (rect) {
      this.drawRegion(rect, context => drawBrushStroke(context, this.sources, segment));
    }
  }

  private drawRegion(pixelRect: Rect, draw: (context: DrawContext) => void): void {
    if (!this.target) {
      return;
    }
    const canvas = this.target.surface.getCanvas();
    withDrawContext({ skia: this.skia, canvas, scale: this.grid.scale }, draw);
    if (this.changedRects.push(pixelRect) === 1) {
      this.requestFrame(() => this.presentFrame());
    }
  }

  private presentFrame(): void {
    const changedRects = [uniteRects(this.changedRects)];
    this.changedRects = [];
    this.target?.listener({
      overview: null,
      base: { ...this.grid, surface: this.target.surface, changedRects },
      below: null,
      active: null,
      above: null,
    });
  }
}
