import type { CanvasKit } from 'canvaskit-wasm';
import { BYTES_PER_PIXEL, SurfaceAllocationError } from './surfaces';

/**
 * Returns a CanvasKit whose CPU surfaces are premultiplied, as native Skia's are.
 * Its default, unpremultiplied surfaces composite ten times slower.
 */
export function withPremultipliedSurfaces(canvasKit: CanvasKit): CanvasKit {
  const overrides: Pick<CanvasKit, 'MakeSurface'> = {
    MakeSurface(width, height) {
      const pixels = canvasKit.Malloc(Uint8Array, width * height * BYTES_PER_PIXEL);
      const surface = canvasKit.MakeRasterDirectSurface(
        {
          width,
          height,
          colorType: canvasKit.ColorType.RGBA_8888,
          alphaType: canvasKit.AlphaType.Premul,
          colorSpace: canvasKit.ColorSpace.SRGB,
        },
        pixels,
        width * BYTES_PER_PIXEL,
      );
      if (!surface) {
        canvasKit.Free(pixels);
        throw new SurfaceAllocationError({ width, height });
      }
      surface.getCanvas().clear(canvasKit.TRANSPARENT);
      surface.dispose = () => {
        surface.delete();
        canvasKit.Free(pixels);
      };
      return surface;
    },
  };
  return Object.assign(Object.create(canvasKit), overrides);
}
