import { updateLayer } from '@surimono/document';
import { getColorDifference } from '../colors';
import { getSampleRatio, SOLID_INK_ALPHA } from '../inkMap';
import type { LayerCheck } from './checkContext';

/** The darkest 8-bit channel that counts as paper white; `removesWhite` clears all of these. */
const MIN_WHITE_CHANNEL = 235;
const MIN_WHITE_BORDER_RATIO = 0.75;
const MAX_WHITE_PRODUCT_DIFFERENCE = 4;

/** Warns when imported art has an opaque white surround that would print as a box. */
export const checkWhiteBox: LayerCheck = (
  { layer, borderSamples, hasInkInside },
  { conditions: { productColor } },
) => {
  const isImportedImage =
    layer.type === 'image' && layer.assetId === null && layer.maskSourceLayerId === null;
  if (
    !isImportedImage ||
    !hasInkInside ||
    layer.removesWhite ||
    (productColor && getColorDifference(productColor, '#FFFFFF') < MAX_WHITE_PRODUCT_DIFFERENCE)
  ) {
    return null;
  }
  const whiteRatio = getSampleRatio(
    borderSamples,
    ({ color: { r, g, b }, alpha }) =>
      alpha >= SOLID_INK_ALPHA * layer.opacity && Math.min(r, g, b) >= MIN_WHITE_CHANNEL,
  );
  return whiteRatio >= MIN_WHITE_BORDER_RATIO
    ? {
        code: 'white_box',
        layerId: layer.id,
        fix: document => updateLayer(document, layer.id, { removesWhite: true }),
      }
    : null;
};
