import type { ColorMatrix } from './effects/colorMatrices';
import type {
  ColorFilterFactory,
  DataFactory,
  ImageFactory,
  ImageFilterFactory,
  PathBuilderFactory,
  PathFactory,
  RuntimeEffectFactory,
  ShaderFactory,
  SkCanvas,
  SkHostRect,
  SkImage,
  SkMatrix,
  SkPaint,
  SurfaceFactory,
} from './skiaTypes';

/** The part of React Native Skia's `Skia` object that the renderer uses. */
export interface SkiaApi {
  ColorFilter: ColorFilterFactory;
  Data: DataFactory;
  Image: ImageFactory;
  ImageFilter: ImageFilterFactory;
  Matrix(): SkMatrix;
  Paint(): SkPaint;
  Path: PathFactory;
  PathBuilder: PathBuilderFactory;
  RuntimeEffect: RuntimeEffectFactory;
  Shader: ShaderFactory;
  Surface: SurfaceFactory;
  XYWHRect(x: number, y: number, width: number, height: number): SkHostRect;
}

/** Returns a copy of `image` with `matrix` applied, which the caller disposes. */
export type ApplyColorMatrix = (image: SkImage, matrix: ColorMatrix) => SkImage;

interface Disposable {
  dispose(): void;
}

export interface DrawContext {
  skia: SkiaApi;
  canvas: SkCanvas;
  /** Surface pixels per document pixel. */
  scale: number;
  applyColorMatrix?: ApplyColorMatrix;
  /** Registers `resource` for disposal at the end of the drawing, and returns it. */
  trackResource<Resource extends Disposable>(resource: Resource): Resource;
}

/** Calls `draw`, then restores the canvas state and disposes every tracked resource. */
export function withDrawContext(
  target: Omit<DrawContext, 'trackResource'>,
  draw: (context: DrawContext) => void,
): void {
  const { canvas } = target;
  const resources: Disposable[] = [];
  const saveCount = canvas.save();
  try {
    draw({
      ...target,
      trackResource(resource) {
        resources.push(resource);
        return resource;
      },
    });
  } finally {
    canvas.restoreToCount(saveCount);
    resources.forEach(resource => resource.dispose());
  }
}
