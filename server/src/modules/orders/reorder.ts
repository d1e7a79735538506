import type { Transaction } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { lockCart } from '../cart/repository';
import { mergeCartItem } from '../cart/service';
import { getOrder } from './repository';

/**
 * Adds an order's items to the cart with the order's own renders, at current prices. Returns the
 * number of items that were skipped because their variant is no longer offered.
 */
export async function reorderItems(
  transaction: Transaction,
  userId: string,
  orderId: string,
): Promise<number> {
  await lockCart(transaction, userId);
  const { items } = await getOrder(transaction, { id: orderId, userId });
  const activeVariants = await transaction
    .selectFrom('productVariants')
    .select(['id', 'formatId'])
    .where(
      'id',
      'in',
      items.map(item => item.variantId),
    )
    .where('active', '=', true)
    .execute();

  let unavailableItemCount = 0;
  for (const { designId, title, variantId, quantity, renderPath, ...item } of items) {
    const variant = activeVariants.find(({ id }) => id === variantId);
    if (!renderPath || variant?.formatId !== item.variant.formatId) {
      unavailableItemCount += 1;
      continue;
    }
    await mergeCartItem(transaction, {
      userId,
      designId,
      title,
      variantId,
      formatId: variant.formatId,
      quantity,
      renderPath,
      documentHash: null,
      quotedUnitPriceJpy: item.unitPriceJpy,
      acknowledgedWarnings: JSON.stringify(item.acknowledgedWarnings),
    });
  }
  if (unavailableItemCount === items.length) {
    throw new ApiError('variant_unavailable', `Every variant of order ${orderId} is withdrawn`);
  }
  return unavailableItemCount;
}
