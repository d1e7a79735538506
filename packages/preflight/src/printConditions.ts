import { getAlpha, removeAlpha } from './colors';
import type { PrintConditions } from './types';

const FABRIC_PRODUCT_TYPES = ['tshirt', 'tote'];

/** Returns the print conditions of a catalog product in the color of `variant`. */
export function getPrintConditions(
  product: { type: string; minTextSizeMm: number; minStrokeWidthMm: number },
  variant: { colourHex: string },
): PrintConditions {
  return {
    productColor: getAlpha(variant.colourHex) < 1 ? null : removeAlpha(variant.colourHex),
    isFabric: FABRIC_PRODUCT_TYPES.includes(product.type),
    minTextSizeMm: product.minTextSizeMm,
    minStrokeWidthMm: product.minStrokeWidthMm,
  };
}
