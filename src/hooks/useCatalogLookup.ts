import { useFormatsQuery } from '@/queries/formats';
import { useProductsQuery } from '@/queries/products';

/** Finds formats and variants by id. Each lookup gives undefined until its list has loaded. */
export function useCatalogLookup() {
  const formats = useFormatsQuery().data;
  const products = useProductsQuery().data;
  return {
    findFormat: (formatId: string) => formats?.find(format => format.id === formatId),
    findGoods(variantId: string | null) {
      for (const product of products ?? []) {
        const variant = product.variants.find(({ id }) => id === variantId);
        if (variant) {
          return { product, variant };
        }
      }
    },
  };
}
