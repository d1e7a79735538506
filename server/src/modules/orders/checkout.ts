import type { Cart } from '@surimono/contracts/cart';
import type { PlaceOrderRequest } from '@surimono/contracts/orders';
import type { User } from '@surimono/contracts/users';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { findRecordedOutcome, type IdempotencyKey, runIdempotently } from '../../http/idempotency';
import type { Stores } from '../../stores';
import { lockCart } from '../cart/repository';
import { calculateCartSchedule, getCart } from '../cart/service';
import { scheduleOrphanDeletion } from '../media/orphanDeletion';
import { enqueuePaymentJob } from '../payments/paymentQueue';
import { recordOrderEvent } from './events';
import { copyRenders, getOrderDirectory, getOrderRenderPath } from './orderFiles';
import type { OrderReference } from './repository';

function assertCartOrderable(
  { items, cartVersion, arrivalDate, pendingOrderId }: Cart,
  request: PlaceOrderRequest,
): void {
  if (pendingOrderId) {
    throw new ApiError('checkout_in_progress', `Order ${pendingOrderId} is awaiting its charge`, {
      orderId: pendingOrderId,
    });
  }
  if (request.cartVersion !== cartVersion) {
    throw new ApiError('cart_changed', 'cartVersion is not the current version of the cart');
  }
  if (items.length === 0) {
    throw new ApiError('cart_empty', 'The cart has no items');
  }
  const unavailableItem = items.find(item => !item.isAvailable);
  if (unavailableItem) {
    throw new ApiError('variant_unavailable', `Variant ${unavailableItem.variantId} is withdrawn`);
  }
  const outdatedItem = items.find(item => item.isRenderOutdated);
  if (outdatedItem) {
    throw new ApiError(
      'render_outdated',
      `The design of cart item ${outdatedItem.id} changed after its render was approved`,
    );
  }
  if (request.arrivalDate && request.arrivalDate !== arrivalDate) {
    throw new ApiError('cart_changed', `arrivalDate is now ${arrivalDate}`);
  }
}

async function insertOrderItems(transaction: Transaction, orderId: string, { items }: Cart) {
  const rows = items.map((item, position) => ({
    orderId,
    position,
    cartItemId: item.id,
    // Null, instead of a foreign key violation, if the design is being deleted concurrently.
    designId: transaction
      .selectFrom('designs')
      .select('id')
      .where('id', '=', item.designId)
      .forKeyShare(),
    title: item.title,
    variantId: item.variantId,
    variant: JSON.stringify(item.variant),
    product: JSON.stringify(item.product),
    quantity: item.quantity,
    unitPriceJpy: item.unitPriceJpy,
    renderPath: getOrderRenderPath(orderId, item.renderPath),
    acknowledgedWarnings: JSON.stringify(item.acknowledgedWarnings),
  }));
  await transaction.insertInto('orderItems').values(rows).execute();
}

/** Snapshots the cart as a `pending_payment` order, and enqueues its charge. */
async function insertOrder(
  transaction: Transaction,
  { id, userId }: Required<OrderReference>,
  request: PlaceOrderRequest,
): Promise<void> {
  await lockCart(transaction, userId);
  const cart = await getCart(transaction, userId);
  assertCartOrderable(cart, request);

  const order = await transaction
    .insertInto('orders')
    .values({
      id,
      userId,
      subtotalJpy: cart.subtotalJpy,
      shippingJpy: cart.shippingJpy,
      totalJpy: cart.totalJpy,
      address: JSON.stringify(request.address),
      paymentToken: request.paymentToken,
      ...calculateCartSchedule(cart.items),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await insertOrderItems(transaction, id, cart);
  await recordOrderEvent(transaction, order, 'status_changed', { role: 'member' });
  await enqueuePaymentJob(transaction, 'chargeOrder', id);
}

/**
 * Returns the id of the new order, or of the one that `idempotencyKey` has placed. The renders are
 * copied before the transaction, so that slow storage cannot exhaust the database's connections;
 * `cartVersion` covers their paths.
 */
export async function placeOrder(
  { database, storage }: Stores,
  user: User,
  request: PlaceOrderRequest,
  idempotencyKey: IdempotencyKey | null,
): Promise<string> {
  if (!user.emailVerified) {
    throw new ApiError('email_unverified', 'Placing an order requires a verified e-mail address');
  }
  // Read first: if a concurrent retry has changed the cart, its outcome is visible by then.
  const cart = await getCart(database, user.id);
  const outcome = idempotencyKey && (await findRecordedOutcome<string>(database, idempotencyKey));
  if (outcome) {
    return outcome.result;
  }
  assertCartOrderable(cart, request);

  const id = randomUUID();
  const directories = [getOrderDirectory(id)];
  const cancelDeletion = await scheduleOrphanDeletion(database, { directories });
  await copyRenders(
    storage,
    id,
    cart.items.map(item => item.renderPath),
  );
  return runIdempotently(database, idempotencyKey, async transaction => {
    await insertOrder(transaction, { id, userId: user.id }, request);
    await cancelDeletion(transaction);
    return id;
  });
}
