import type { OrderItem, OrderSummary } from '@surimono/contracts/orders';
import { PRODUCT_TYPES } from '@surimono/contracts/products';

interface BlankTotal extends Pick<OrderItem, 'product' | 'variant' | 'quantity'> {
  orderNumbers: Set<string>;
}

/** Totals the blanks that `orders` need, ordered by product, color and size. */
export function sumBlanks(orders: OrderSummary[]): BlankTotal[] {
  const totalsByVariantId = new Map<string, BlankTotal>();
  for (const { orderNumber, items } of orders) {
    for (const { product, variant, quantity } of items) {
      const total = totalsByVariantId.get(variant.id) ?? {
        product,
        variant,
        quantity: 0,
        orderNumbers: new Set(),
      };
      total.quantity += quantity;
      total.orderNumbers.add(orderNumber);
      totalsByVariantId.set(variant.id, total);
    }
  }
  return [...totalsByVariantId.values()].sort(
    (first, second) =>
      PRODUCT_TYPES.indexOf(first.product.type) - PRODUCT_TYPES.indexOf(second.product.type) ||
      first.variant.colour.localeCompare(second.variant.colour) ||
      first.variant.bodyMm.w - second.variant.bodyMm.w,
  );
}
