import {
  createDocument,
  createLayer,
  intersectRects,
  type ImageLayer,
  type Rect,
} from '@surimono/document';
import type { RgbaPixels } from '@surimono/renderer';
import type { DesignRenderer } from './DesignRenderer';

const TRIM_SIDE_PX = 800;
const COVERAGE_SIDE_PX = 128;
const MIN_SUBJECT_COVERAGE = 0.002;
/** Fainter pixels are paper grain or compression noise. */
const MIN_CONTENT_ALPHA = 24;
/** Keeps the anti-aliased edge, which the raster is too coarse to show. */
const PADDING_PX = 2;

/** Draws an image layer stretched to a square. */
function rasterizeImage(
  renderer: DesignRenderer,
  fields: Pick<ImageLayer, 'imageRef'> &
    Partial<Pick<ImageLayer, 'crop' | 'removesWhite' | 'whitePoint'>>,
  sidePx: number,
): Promise<RgbaPixels> {
  const layers = [createLayer('image', { ...fields, x: 0, y: 0, w: sidePx, h: sidePx })];
  return renderer.renderPixels(
    createDocument({ width: sidePx, height: sidePx, background: null, layers }),
  );
}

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
  renderer: DesignRenderer,
  { imageRef, crop, removesWhite, whitePoint }: ImageLayer,
): Promise<Rect | null> {
  const fields = { imageRef, crop, removesWhite, whitePoint };
  const bounds = findVisibleBounds(await rasterizeImage(renderer, fields, TRIM_SIDE_PX));
  return bounds || removesWhite
    ? bounds
    : findVisibleBounds(
        await rasterizeImage(renderer, { ...fields, removesWhite: true }, TRIM_SIDE_PX),
      );
}

/** Tests whether more than specks remain of a cutout. A landscape often leaves nothing else. */
export async function hasSubject(renderer: DesignRenderer, imageRef: string): Promise<boolean> {
  const { data } = await rasterizeImage(renderer, { imageRef }, COVERAGE_SIDE_PX);
  const alphaSum = data.reduce((sum, value, offset) => (offset % 4 === 3 ? sum + value : sum), 0);
  return alphaSum / 255 / COVERAGE_SIDE_PX ** 2 >= MIN_SUBJECT_COVERAGE;
}
