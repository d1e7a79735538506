import {
  createDocument,
  createLayer,
  intersectRects,
  type ImageLayer,
  type Rect,
} from '@surimono/document';
import type { RgbaPixels } from '@surimono/renderer';
import type { DesignRenderer } from './DesignRenderer';

const RASTER_SIDE_PX = 800;
/** Fainter pixels are paper grain or compression noise. */
const MIN_CONTENT_ALPHA = 24;
/** Keeps the anti-aliased edge, which the raster is too coarse to show. */
const PADDING_PX = 2;

/** Returns fractions of the raster; null when it is empty or has no margin. */
function findVisibleBounds({ data, width, height }: RgbaPixels): Rect | null {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (data[4 * (y * width + x) + 3]! >= MIN_CONTENT_ALPHA) {
        left = Math.min(left, x - PADDING_PX);
        top = Math.min(top, y - PADDING_PX);
        right = Math.max(right, x + 1 + PADDING_PX);
        bottom = y + 1 + PADDING_PX;
      }
    }
  }
  const bounds = intersectRects(
    { x: left / width, y: top / height, w: (right - left) / width, h: (bottom - top) / height },
    { x: 0, y: 0, w: 1, h: 1 },
  );
  return bounds && bounds.w * bounds.h < 1 ? bounds : null;
}

/**
 * Returns the part of an image's crop inside its transparent margins or, failing that, its white
 * ones, in fractions of the crop. Null when there is nothing to trim.
 */
export async function findContentBounds(
  renderer: Pick<DesignRenderer, 'renderPixels'>,
  { imageRef, crop, removesWhite, whitePoint }: ImageLayer,
): Promise<Rect | null> {
  async function measureContent(fields: Pick<ImageLayer, 'removesWhite'>) {
    const frame = { x: 0, y: 0, w: RASTER_SIDE_PX, h: RASTER_SIDE_PX };
    const layers = [createLayer('image', { ...frame, ...fields, imageRef, crop, whitePoint })];
    const document = createDocument({ width: frame.w, height: frame.h, background: null, layers });
    return findVisibleBounds(await renderer.renderPixels(document));
  }

  const bounds = await measureContent({ removesWhite });
  return bounds ?? (removesWhite ? null : measureContent({ removesWhite: true }));
}
