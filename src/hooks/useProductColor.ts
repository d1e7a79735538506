import type { DesignDocument } from '@surimono/document';
import { createMockup, getProductAppearance } from '@surimono/mockups';
import { useCatalogLookup } from './useCatalogLookup';
import { useSkinTone } from './useSkinTone';

/** Returns a function that gives the color that the editor shows behind a variant's ink. */
export function useProductColor(): (variantId: string | null) => string | undefined {
  const { findGoods } = useCatalogLookup();
  const [skinTone] = useSkinTone();
  return variantId => {
    const goods = findGoods(variantId);
    return (
      goods &&
      createMockup(getProductAppearance(goods.product, goods.variant, skinTone)).surfaceColor
    );
  };
}

/** Gives a document without a background `color`, so that white ink stays visible off its product. */
export function fillEmptyBackground(
  document: DesignDocument,
  color: string | undefined,
): DesignDocument {
  return document.background || !color
    ? document
    : { ...document, background: { type: 'solid', color } };
}
