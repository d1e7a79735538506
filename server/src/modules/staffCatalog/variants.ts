import {
  hasSameSizeAndColor,
  isSameVariant,
  type VariantFields,
} from '@surimono/contracts/staff/products';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { addVariants } from '../products/service';

/**
 * Stores `fields` in the variant of their size, color and print area, which is added if it is new.
 * If that is not `editedVariantId`, the edited one is deactivated: designs and cart lines that refer
 * to it never turn into other goods.
 */
export function saveVariant(
  database: Database,
  productId: string,
  fields: VariantFields,
  editedVariantId?: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const product = await transaction
      .selectFrom('products')
      .selectAll()
      .where('id', '=', productId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new ApiError('not_found', `No product has id ${productId}`));
    const variants = await transaction
      .selectFrom('productVariants')
      .selectAll()
      .where('productId', '=', productId)
      .execute();
    const target = variants.find(variant => isSameVariant(variant, fields));
    const activeVariant = variants.find(
      variant =>
        variant.active && variant.id !== editedVariantId && hasSameSizeAndColor(variant, fields),
    );
    if (activeVariant && (fields.active || activeVariant === target)) {
      throw new ApiError(
        'variant_exists',
        `Variant ${activeVariant.id} is ${fields.sizeLabel}, ${fields.colour}`,
      );
    }
    const updateVariant = (id: string, changes: Partial<VariantFields>) =>
      transaction.updateTable('productVariants').set(changes).where('id', '=', id).execute();
    if (editedVariantId && editedVariantId !== target?.id) {
      await updateVariant(editedVariantId, { active: false });
    }
    await (target ? updateVariant(target.id, fields) : addVariants(transaction, product, [fields]));
  });
}

export async function editVariant(
  database: Database,
  id: string,
  fields: VariantFields,
): Promise<void> {
  const { productId } = await database
    .selectFrom('productVariants')
    .select('productId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `No variant has id ${id}`));
  await saveVariant(database, productId, fields, id);
}
