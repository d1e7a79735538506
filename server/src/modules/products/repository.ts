import type { Product } from '@surimono/contracts/products';
import type { Database } from '../../database/connection';

export async function listProducts(database: Database): Promise<Product[]> {
  const products = await database.selectFrom('products').selectAll().orderBy('position').execute();
  const variants = await database
    .selectFrom('productVariants')
    .selectAll()
    .orderBy('position')
    .execute();
  return products.map(product => ({
    ...product,
    variants: variants.filter(variant => variant.productId === product.id),
  }));
}
