import { z } from 'zod';

export const MIN_QUANTITY = 1;
export const MAX_QUANTITY = 999;
export const FLAT_SHIPPING_JPY = 770;
export const FREE_SHIPPING_THRESHOLD_JPY = 11_000;
export const TAX_RATE_PERCENT = 10;

export const quantitySchema = z.int().min(MIN_QUANTITY).max(MAX_QUANTITY);

export const totalsSchema = z.object({
  subtotalJpy: z.int(),
  shippingJpy: z.int(),
  totalJpy: z.int(),
});
export type Totals = z.infer<typeof totalsSchema>;

export interface PricedLine {
  unitPriceJpy: number;
  quantity: number;
}

/** Returns the tax-inclusive price of one line. */
export function calculateLineTotal({ unitPriceJpy, quantity }: PricedLine): number {
  return unitPriceJpy * quantity;
}

/** Returns subtotal, shipping and total. An empty list has no shipping fee. */
export function calculateTotals(lines: readonly PricedLine[]): Totals {
  const subtotalJpy = lines.reduce((sum, line) => sum + calculateLineTotal(line), 0);
  const shippingJpy =
    lines.length === 0 || subtotalJpy >= FREE_SHIPPING_THRESHOLD_JPY ? 0 : FLAT_SHIPPING_JPY;
  return { subtotalJpy, shippingJpy, totalJpy: subtotalJpy + shippingJpy };
}

/** Returns the consumption tax contained in `totalJpy`, rounded down once per invoice. */
export function calculateIncludedTax(totalJpy: number): number {
  return Math.floor((totalJpy * TAX_RATE_PERCENT) / (100 + TAX_RATE_PERCENT));
}

/** Returns the number of pieces in `lines`. */
export function sumQuantities(lines: readonly { quantity: number }[]): number {
  return lines.reduce((sum, line) => sum + line.quantity, 0);
}

/** Formats an amount as "¥3,770", which is the same in English and Japanese. */
export function formatJpy(amountJpy: number): string {
  return `¥${amountJpy.toLocaleString('en-US')}`;
}
