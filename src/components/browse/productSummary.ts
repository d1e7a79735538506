import type { Product } from '@surimono/contracts/products';

/** Returns the products that can be ordered, with only their active variants. */
export function listOrderableProducts(products: Product[]): Product[] {
  return products
    .map(product => ({ ...product, variants: product.variants.filter(variant => variant.active) }))
    .filter(product => product.variants.length > 0);
}

export function getLowestPriceJpy(product: Product): number {
  return Math.min(...product.variants.map(variant => variant.unitPriceJpy));
}
