import type { DocumentBackground } from '../drawBackground';
import type { SkiaApi } from '../drawContext';
import type { LayerBitmapCache } from './LayerBitmapCache';
import { PlaneCompositor } from './PlaneCompositor';
import type { PixelGrid, SceneFrame, ScenePlane } from './sceneFrame';
import type { SceneNode } from './SceneNode';

/** Keeps the surface of each plane for as long as its grid stays the same. */
export class ScenePlanes {
  private readonly compositors = new Map<keyof SceneFrame, PlaneCompositor>();

  constructor(
    private readonly skia: SkiaApi,
    private readonly bitmaps: LayerBitmapCache,
  ) {}

  /** A null `grid` frees the plane. Without `nodes`, an existing plane is returned as it is. */
  drawPlane(
    name: keyof SceneFrame,
    grid: PixelGrid | null,
    nodes: readonly SceneNode[] | undefined,
    page: DocumentBackground | null = null,
  ): ScenePlane | null {
    if (!grid || !this.compositors.get(name)?.hasGrid(grid)) {
      this.compositors.get(name)?.dispose();
      this.compositors.delete(name);
    }
    let compositor = this.compositors.get(name);
    if (!grid || !nodes) {
      return compositor?.getUnchangedPlane() ?? null;
    }
    compositor ??= new PlaneCompositor(this.skia, this.bitmaps, grid);
    this.compositors.set(name, compositor);
    return compositor.update(nodes, page);
  }

  clear(): void {
    this.compositors.forEach(compositor => compositor.dispose());
    this.compositors.clear();
  }
}
