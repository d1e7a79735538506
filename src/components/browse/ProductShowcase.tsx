import type { Product } from '@surimono/contracts/products';
import { ProductMockup } from '@/components/products/ProductMockup';
import { useTemplateSectionsQuery } from '@/queries/templates';

/** A product that shows its first template, or blank if it has none. */
export function ProductShowcase({ product, size }: { product: Product; size: number }) {
  const template = useTemplateSectionsQuery().data?.find(({ group }) => group === product.type)
    ?.templates[0];
  const templateVariant = product.variants.find(({ id }) => id === template?.variantId);
  const variant = templateVariant ?? product.variants[0];
  return (
    variant && (
      <ProductMockup
        product={product}
        variant={variant}
        size={size}
        artworkPath={templateVariant && template?.previewPath}
      />
    )
  );
}
