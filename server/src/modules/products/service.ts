import type { Format } from '@surimono/contracts/formats';
import type { Product } from '@surimono/contracts/products';
import { getPrintAreaSize } from '@surimono/document';
import type { Database, Transaction } from '../../database/connection';
import { getCatalogId } from '../catalog/ids';
import type { ProductInput, VariantInput } from '../catalog/inputs';
import { insertFormats } from '../formats/repository';

type ProductRow = Omit<Product, 'variants'>;

function getFormatKey({ type }: ProductRow, { printAreaMm }: VariantInput): string {
  return `${type}-${printAreaMm.w}x${printAreaMm.h}`;
}

/** A print area that several sizes share is named after the product alone. */
function createFormat(
  product: ProductRow,
  variant: VariantInput,
  variants: readonly VariantInput[],
): Omit<Format, 'id'> {
  const key = getFormatKey(product, variant);
  const isShared = variants.some(
    otherVariant =>
      otherVariant.sizeLabel !== variant.sizeLabel && getFormatKey(product, otherVariant) === key,
  );
  const { width, height } = getPrintAreaSize(variant.printAreaMm);
  return {
    key,
    kind: 'product',
    group: product.type,
    name: isShared ? product.name : `${product.name} (${variant.sizeLabel})`,
    nameJa: isShared ? product.nameJa : `${product.nameJa}（${variant.sizeLabelJa}）`,
    widthPx: width,
    heightPx: height,
    productId: product.id,
  };
}

/** Adds the variants that do not exist, and a format for each new print area. */
export async function addVariants(
  transaction: Transaction,
  product: ProductRow,
  variants: readonly VariantInput[],
): Promise<void> {
  await insertFormats(
    transaction,
    variants.map(variant => createFormat(product, variant, variants)),
  );
  const rows = variants.map(variant => {
    const formatKey = getFormatKey(product, variant);
    return {
      ...variant,
      id: getCatalogId('variant', `${formatKey}/${variant.sizeLabel}/${variant.colour}`),
      productId: product.id,
      formatId: getCatalogId('format', formatKey),
    };
  });
  await transaction
    .insertInto('productVariants')
    .values(rows)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export function addProduct(
  database: Database,
  { variants, ...fields }: ProductInput,
): Promise<void> {
  const product = { ...fields, id: getCatalogId('product', fields.type) };
  return database.transaction().execute(async transaction => {
    await transaction
      .insertInto('products')
      .values(product)
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await addVariants(transaction, product, variants);
  });
}
