import type { Cart } from '@surimono/contracts/cart';
import type { PlaceOrderRequest } from '@surimono/contracts/orders';
import type { User } from '@surimono/contracts/users';
import { randomUUID } from 'node:crypto';
import type { Storage } from '../../adapters/storage';
import type { Transaction } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import { lockCart } from '../cart/repository';
import { calculateCartSchedule, getCart } from '../cart/service';
import { enqueuePaymentJob } from '../payments/paymentQueue';
import { recordOrderEvent } from './events';
import { copyRenders, getOrderDirectory, getOrderRenderPath } from './orderFiles';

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

/** Snapshots the cart as a `pending_payment` order, enqueues its charge and returns its id. */
export async function placeOrder(
  transaction: Transaction,
  storage: Storage,
  user: User,
  request: PlaceOrderRequest,
): Promise<string> {
  if (!user.emailVerified) {
    throw new ApiError('email_unverified', 'Placing an order requires a verified e-mail address');
  }
  await lockCart(transaction, user.id);
  const cart = await getCart(transaction, user.id);
  assertCartOrderable(cart, request);

  const order = await transaction
    .insertInto('orders')
    .values({
      id: randomUUID(),
      userId: user.id,
      subtotalJpy: cart.subtotalJpy,
      shippingJpy: cart.shippingJpy,
      totalJpy: cart.totalJpy,
      address: JSON.stringify(request.address),
      paymentToken: request.paymentToken,
      ...calculateCartSchedule(cart.items),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await insertOrderItems(transaction, order.id, cart);
  await recordOrderEvent(transaction, order, 'status_changed', { role: 'member' });
  await enqueuePaymentJob(transaction, 'chargeOrder', order.id);

  try {
    await copyRenders(
      storage,
      order.id,
      cart.items.map(item => item.renderPath),
    );
  } catch (error) {
    await storage.deleteDirectory(getOrderDirectory(order.id));
    throw error;
  }
  return order.id;
}
