import type { Product, ProductVariant } from './products';

type VariantList = Pick<Product, 'variants'>;

/** Returns the active variants in the size of `variant`, one per color. */
export function listColorVariants({ variants }: VariantList, variant: ProductVariant) {
  return variants.filter(({ active, sizeLabel }) => active && sizeLabel === variant.sizeLabel);
}

/** Returns one active variant per size, in the color of `variant` where that size has it. */
export function listSizeVariants({ variants }: VariantList, variant: { colour?: string }) {
  const variantsBySize = new Map<string, ProductVariant>();
  for (const candidate of variants) {
    if (
      candidate.active &&
      (candidate.colour === variant.colour || !variantsBySize.has(candidate.sizeLabel))
    ) {
      variantsBySize.set(candidate.sizeLabel, candidate);
    }
  }
  return [...variantsBySize.values()];
}

/**
 * Returns the product and variant that a design is shown on: its own variant while that is
 * active, otherwise another of its format. Undefined for a digital format.
 */
export function findDesignVariant(
  products: readonly Product[],
  design: { formatId: string; variantId?: string | null },
): { product: Product; variant: ProductVariant } | undefined {
  const candidates = products.flatMap(product =>
    product.variants
      .filter(({ formatId }) => formatId === design.formatId)
      .map(variant => ({ product, variant })),
  );
  const stored = candidates.find(({ variant }) => variant.id === design.variantId);
  return stored?.variant.active
    ? stored
    : (candidates.find(({ variant }) => variant.active) ?? stored ?? candidates[0]);
}
