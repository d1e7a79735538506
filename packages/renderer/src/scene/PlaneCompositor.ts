import { intersectRects, type Rect } from '@surimono/document';
import { convertToSkColor } from '../colors';
import { drawBackground, type DocumentBackground } from '../drawBackground';
import { withDrawContext, type SkiaApi } from '../drawContext';
import { createPaint } from '../paints';
import { containsRect, convertToSkRect, translateRect } from '../rects';
import { CLIP_INTERSECT } from '../skiaEnums';
import type { SkImage, SkSurface } from '../skiaTypes';
import { createSurface, rasterizeRegion } from '../surfaces';
import type { LayerBitmapCache } from './LayerBitmapCache';
import type { PixelGrid, ScenePlane } from './sceneFrame';
import type { SceneNode } from './SceneNode';
import { getNodePixelRect, listChangedRects } from './sceneNodes';

const TRANSPARENT = '#00000000';

/** Composites layer bitmaps on one surface, and redraws only the areas that have changed. */
export class PlaneCompositor {
  private readonly surface: SkSurface;
  private drawnNodes: readonly SceneNode[] | null = null;
  /** Nodes that could not be drawn; their areas are drawn again by the next update. */
  private skippedNodes = new Set<SceneNode>();
  private page: DocumentBackground | null = null;
  private gradientImage: SkImage | null = null;

  constructor(
    private readonly skia: SkiaApi,
    private readonly bitmaps: LayerBitmapCache,
    private readonly grid: PixelGrid,
  ) {
    this.surface = createSurface(skia, { width: grid.pixelRect.w, height: grid.pixelRect.h });
  }

  hasGrid({ pixelRect, scale }: PixelGrid): boolean {
    return (
      scale === this.grid.scale &&
      containsRect(pixelRect, this.grid.pixelRect) &&
      containsRect(this.grid.pixelRect, pixelRect)
    );
  }

  /** Brings the surface up to date with `nodes`, over the background of `page` if given. */
  update(nodes: readonly SceneNode[], page: DocumentBackground | null): ScenePlane {
    const { pixelRect, scale } = this.grid;
    this.updateBackground(page);
    const changedRects = this.drawnNodes
      ? listChangedRects(
          this.drawnNodes.map(node => (this.skippedNodes.has(node) ? { ...node } : node)),
          nodes,
          scale,
        ).flatMap(rect => intersectRects(rect, pixelRect) ?? [])
      : [pixelRect];
    this.skippedNodes.clear();
    changedRects.forEach(rect => this.drawRegion(nodes, rect));
    this.drawnNodes = nodes;
    return {
      ...this.getUnchangedPlane(),
      changedRects: changedRects.map(rect => translateRect(rect, -pixelRect.x, -pixelRect.y)),
    };
  }

  getUnchangedPlane(): ScenePlane {
    return { ...this.grid, surface: this.surface, changedRects: [] };
  }

  dispose(): void {
    this.gradientImage?.dispose();
    this.surface.dispose();
  }

  private updateBackground(page: DocumentBackground | null): void {
    const fields = ['background', 'width', 'height'] as const;
    if (fields.every(field => page?.[field] === this.page?.[field])) {
      return;
    }
    const { pixelRect, scale } = this.grid;
    this.page = page;
    this.drawnNodes = null;
    this.gradientImage?.dispose();
    this.gradientImage =
      page?.background && page.background.type !== 'solid'
        ? rasterizeRegion(this.skia, pixelRect, scale, context => drawBackground(context, page))
        : null;
  }

  private drawRegion(nodes: readonly SceneNode[], region: Rect): void {
    const { skia, grid } = this;
    const background = this.page?.background;
    withDrawContext({ skia, canvas: this.surface.getCanvas(), scale: grid.scale }, context => {
      const { canvas } = context;
      canvas.translate(-grid.pixelRect.x, -grid.pixelRect.y);
      canvas.clipRect(convertToSkRect(region), CLIP_INTERSECT, false);
      canvas.clear(convertToSkColor(background?.type === 'solid' ? background.color : TRANSPARENT));
      if (this.gradientImage) {
        canvas.drawImage(this.gradientImage, grid.pixelRect.x, grid.pixelRect.y);
      }
      const paint = createPaint(context);
      for (const node of nodes) {
        if (!intersectRects(getNodePixelRect(node, grid.scale), region)) {
          continue;
        }
        for (const pass of node.scrub?.keyframes ?? [{ node, alpha: node.layer.opacity }]) {
          paint.setAlphaf(pass.alpha);
          const isDrawn = this.bitmaps.withBitmap(pass.node, grid, ({ image, pixelRect }) =>
            canvas.drawImage(image, pixelRect.x, pixelRect.y, paint),
          );
          if (!isDrawn) {
            this.skippedNodes.add(node);
          }
        }
      }
    });
  }
}
