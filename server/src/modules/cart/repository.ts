import type { CartItem } from '@surimono/contracts/cart';
import { calculateLineTotal } from '@surimono/contracts/pricing';
import { productVariantSchema } from '@surimono/contracts/products';
import { type RawBuilder, sql } from 'kysely';
import { prepareLookup } from '../../database/batchedLookup';
import type { Database, Transaction } from '../../database/connection';
import { acquireAdvisoryLock } from '../../database/locks';

/** Serializes cart edits, checkout and the removal of paid lines for one member. */
export function lockCart(transaction: Transaction, userId: string): Promise<void> {
  return acquireAdvisoryLock(transaction, `cart:${userId}`);
}

function buildPendingOrderQuery(database: Database, userId: RawBuilder<string>) {
  return database
    .selectFrom('orders')
    .select('orders.id')
    .where('orders.userId', '=', userId)
    .where('status', '=', sql.lit('pending_payment'));
}

const selectCartItems = prepareLookup(['uuid'], (database, userId) =>
  database
    .selectFrom('cartItems')
    .innerJoin('productVariants', 'productVariants.id', 'cartItems.variantId')
    .innerJoin('products', 'products.id', 'productVariants.productId')
    .leftJoin('designs', 'designs.id', 'cartItems.designId')
    .selectAll('productVariants')
    .select([
      'cartItems.id as itemId',
      'cartItems.designId',
      'cartItems.title',
      'cartItems.formatId as renderFormatId',
      'cartItems.quantity',
      'cartItems.renderPath',
      'cartItems.documentHash',
      'cartItems.quotedUnitPriceJpy',
      'cartItems.acknowledgedWarnings',
      'designs.title as designTitle',
      'designs.documentHash as designHash',
      'products.type',
      'products.name',
      'products.nameJa',
      'products.productionDays',
      buildPendingOrderQuery(database, userId).as('pendingOrderId'),
    ])
    .where('cartItems.userId', '=', userId)
    .where('cartItems.isRemoved', '=', sql.lit(false))
    .orderBy('cartItems.position'),
);

/**
 * Returns the member's lines in order of addition, at current prices, and the pending order of the
 * same snapshot: if there is none, the lines of every paid order are already removed.
 */
export async function readCart(database: Database, userId: string) {
  const rows = await selectCartItems(database, userId);
  const items = rows.map((row): CartItem => ({
    id: row.itemId,
    userId,
    designId: row.designId,
    title: row.designTitle ?? row.title,
    variantId: row.id,
    variant: productVariantSchema.parse(row),
    product: {
      id: row.productId,
      type: row.type,
      name: row.name,
      nameJa: row.nameJa,
      productionDays: row.productionDays,
    },
    quantity: row.quantity,
    unitPriceJpy: row.unitPriceJpy,
    lineTotalJpy: calculateLineTotal(row),
    previousUnitPriceJpy:
      row.quotedUnitPriceJpy === row.unitPriceJpy ? null : row.quotedUnitPriceJpy,
    renderPath: row.renderPath,
    documentHash: row.documentHash,
    acknowledgedWarnings: row.acknowledgedWarnings,
    isAvailable: row.active && row.formatId === row.renderFormatId,
    isRenderOutdated: row.documentHash !== null && row.documentHash !== row.designHash,
  }));
  const pendingOrderId = rows[0]
    ? rows[0].pendingOrderId
    : await findPendingOrderId(database, userId);
  return { items, pendingOrderId };
}

const selectPendingOrder = prepareLookup(['uuid'], buildPendingOrderQuery);

export async function findPendingOrderId(database: Database, userId: string) {
  const [order] = await selectPendingOrder(database, userId);
  return order?.id ?? null;
}

/** Subtracts the order's quantities from the lines that it bought. Pieces added since then stay. */
export async function removePurchasedItems(
  transaction: Transaction,
  userId: string,
  orderId: string,
): Promise<void> {
  await lockCart(transaction, userId);
  await transaction
    .deleteFrom('cartItems')
    .using('orderItems')
    .where('orderItems.orderId', '=', orderId)
    .whereRef('orderItems.cartItemId', '=', 'cartItems.id')
    .whereRef('orderItems.quantity', '>=', 'cartItems.quantity')
    .execute();
  await transaction
    .updateTable('cartItems')
    .from('orderItems')
    .set({ quantity: sql`cart_items.quantity - order_items.quantity` })
    .where('orderItems.orderId', '=', orderId)
    .whereRef('orderItems.cartItemId', '=', 'cartItems.id')
    .execute();
}

/** Returns those of `storagePaths` that are the render of a cart line. */
export async function findCartRenderPaths(
  database: Database,
  storagePaths: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('cartItems')
    .select('renderPath')
    .where('renderPath', '=', sql<string>`any(${storagePaths})`)
    .execute();
  return rows.map(row => row.renderPath);
}
