import { findDesignVariant } from '@surimono/contracts/variantOptions';
import { useDesignQuery } from './designs';
import { useProductsQuery } from './products';

/** Returns a design with its product, on `variantId` if that is given. `data` is null for a digital design. */
export function useProductDesignQuery(designId: string, variantId?: string) {
  const design = useDesignQuery(designId);
  const products = useProductsQuery();

  function combineData() {
    if (!design.data || !products.data) {
      return undefined;
    }
    const match = findDesignVariant(products.data, design.data.draft);
    if (!match) {
      return null;
    }
    const variant = match.product.variants.find(({ id }) => id === variantId) ?? match.variant;
    return { ...design.data, product: match.product, variant };
  }

  return {
    data: combineData(),
    error: design.error ?? products.error,
    refetch: () => Promise.all([design.refetch(), products.refetch()]),
    /** The design is read from this device, which needs no network. */
    isReadingDesign: !design.data && !design.error,
  };
}

export type ProductDesign = NonNullable<ReturnType<typeof useProductDesignQuery>['data']>;
