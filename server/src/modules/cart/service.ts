import {
  type AddCartItemRequest,
  type Cart,
  type CartItem,
  MAX_CART_LINE_COUNT,
  type UpdateCartItemRequest,
} from '@surimono/contracts/cart';
import { calculateDeliverySchedule } from '@surimono/contracts/deliverySchedule';
import { calculateTotals, MAX_QUANTITY } from '@surimono/contracts/pricing';
import type { Insertable } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { computeDigest } from '../../digest';
import { ApiError } from '../../http/apiError';
import { validateRender } from './renderValidation';
import { lockCart, readCart } from './repository';

type NewCartItem = Insertable<Tables['cartItems']>;

function computeCartVersion(items: CartItem[]): string {
  const lines = items.map(item => [
    item.id,
    item.quantity,
    item.renderPath,
    item.documentHash,
    item.variant,
  ]);
  return computeDigest(JSON.stringify(lines));
}

/** An order ships as one parcel, when its slowest product is ready. `items` must not be empty. */
export function calculateCartSchedule(items: CartItem[]) {
  const productionDays = Math.max(...items.map(item => item.product.productionDays));
  return calculateDeliverySchedule(new Date(), productionDays);
}

export async function getCart(database: Database, userId: string): Promise<Cart> {
  const { items, pendingOrderId } = await readCart(database, userId);
  const availableItems = items.filter(item => item.isAvailable);
  return {
    items,
    ...calculateTotals(availableItems),
    cartVersion: computeCartVersion(items),
    arrivalDate:
      availableItems.length > 0 ? calculateCartSchedule(availableItems).arrivalDate : null,
    pendingOrderId,
  };
}

/**
 * Inserts `item`, or merges it into the line with the same variant and artwork: the same design,
 * or for a reordered item the same render. The caller holds the cart lock.
 */
export async function mergeCartItem(transaction: Transaction, item: NewCartItem): Promise<void> {
  const lines = await transaction
    .selectFrom('cartItems')
    .select(['id', 'designId', 'variantId', 'quantity', 'renderPath', 'documentHash'])
    .where('userId', '=', item.userId)
    .where('isRemoved', '=', false)
    .execute();
  const getArtworkKey = (line: Pick<NewCartItem, 'designId' | 'renderPath' | 'documentHash'>) =>
    line.documentHash ? line.designId : line.renderPath;
  const matchingLine = lines.find(
    line => line.variantId === item.variantId && getArtworkKey(line) === getArtworkKey(item),
  );

  if (!matchingLine) {
    if (lines.length >= MAX_CART_LINE_COUNT) {
      throw new ApiError('cart_full', `A cart holds at most ${MAX_CART_LINE_COUNT} lines`);
    }
    await transaction.insertInto('cartItems').values(item).execute();
    return;
  }
  const quantity = matchingLine.quantity + item.quantity;
  if (quantity > MAX_QUANTITY) {
    throw new ApiError(
      'quantity_limit_exceeded',
      `The line's quantity would be ${quantity}; the maximum is ${MAX_QUANTITY}`,
    );
  }
  await transaction
    .updateTable('cartItems')
    .set({ ...item, quantity })
    .where('id', '=', matchingLine.id)
    .execute();
}

export async function addCartItem(
  transaction: Transaction,
  userId: string,
  request: AddCartItemRequest,
): Promise<void> {
  await lockCart(transaction, userId);
  const { design, variant } = await validateRender(transaction, userId, request);
  await mergeCartItem(transaction, {
    ...request,
    userId,
    title: design.title,
    formatId: design.formatId,
    quotedUnitPriceJpy: variant.unitPriceJpy,
    acknowledgedWarnings: JSON.stringify(request.acknowledgedWarnings ?? []),
  });
}

async function lockCartItem(transaction: Transaction, userId: string, itemId: string) {
  await lockCart(transaction, userId);
  const item = (await readCart(transaction, userId)).items.find(({ id }) => id === itemId);
  if (!item) {
    throw new ApiError('not_found', `Cart item ${itemId} does not exist`);
  }
  return item;
}

export function updateCartItem(
  database: Database,
  userId: string,
  itemId: string,
  { quantity, renderPath, documentHash, acknowledgedWarnings = [] }: UpdateCartItemRequest,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const { designId, variantId, unitPriceJpy } = await lockCartItem(transaction, userId, itemId);
    let query = transaction
      .updateTable('cartItems')
      .set({ quantity, quotedUnitPriceJpy: unitPriceJpy })
      .where('id', '=', itemId);

    if (renderPath && documentHash) {
      if (!designId) {
        throw new ApiError('not_found', `The design of cart item ${itemId} has been deleted`);
      }
      const render = { designId, variantId, renderPath, documentHash };
      const { design } = await validateRender(transaction, userId, render);
      query = query.set({
        renderPath,
        documentHash,
        formatId: design.formatId,
        acknowledgedWarnings: JSON.stringify(acknowledgedWarnings),
      });
    }
    await query.execute();
  });
}

/** The row of the most recent removal is kept, flagged `isRemoved`, for `restoreCartItem`. */
export function removeCartItem(database: Database, userId: string, itemId: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    await lockCartItem(transaction, userId, itemId);
    await deleteRemovedItems(transaction, userId).execute();
    await transaction
      .updateTable('cartItems')
      .set({ isRemoved: true })
      .where('id', '=', itemId)
      .execute();
  });
}

export function restoreCartItem(database: Database, userId: string, itemId: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    await lockCart(transaction, userId);
    const item = await deleteRemovedItems(transaction, userId)
      .where('id', '=', itemId)
      .returningAll()
      .executeTakeFirstOrThrow(
        () => new ApiError('not_found', `Cart item ${itemId} is not the most recent removal`),
      );
    await mergeCartItem(transaction, {
      ...item,
      isRemoved: false,
      acknowledgedWarnings: JSON.stringify(item.acknowledgedWarnings),
    });
  });
}

function deleteRemovedItems(transaction: Transaction, userId: string) {
  return transaction
    .deleteFrom('cartItems')
    .where('userId', '=', userId)
    .where('isRemoved', '=', true);
}
