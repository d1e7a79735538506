import type { Address } from '@surimono/contracts/addresses';
import type { AcknowledgedWarning, ProductSummary } from '@surimono/contracts/lineItems';
import type { OrderEvent } from '@surimono/contracts/orders';
import type { OrderActorRole, OrderStatus } from '@surimono/contracts/orderTransitions';
import type { CardSummary, DeclineReason, PaymentStatus } from '@surimono/contracts/payments';
import type { Totals } from '@surimono/contracts/pricing';
import type { ProductVariant } from '@surimono/contracts/products';
import type { Generated, JSONColumnType } from 'kysely';

interface LineItemColumns {
  id: Generated<string>;
  designId: string | null;
  title: string;
  variantId: string;
  quantity: number;
  acknowledgedWarnings: JSONColumnType<AcknowledgedWarning[]>;
}

export interface CommerceTables {
  addresses: {
    id: string;
    userId: string;
    address: JSONColumnType<Address>;
    /** When the member last made this address the default. */
    defaultedAt: Date | null;
    createdAt: Generated<Date>;
  };
  cartItems: LineItemColumns & {
    position: Generated<number>;
    userId: string;
    /** The format that the render was made for. */
    formatId: string;
    renderPath: string;
    /** Null on a reordered line, whose render belongs to the earlier order. */
    documentHash: string | null;
    /** The price that the member last saw. Totals always use the variant's current price. */
    quotedUnitPriceJpy: number;
    /** The line is out of the cart, and kept only so that its removal can be undone. */
    isRemoved: Generated<boolean>;
  };
  orders: Totals & {
    id: string;
    orderNumber: Generated<string>;
    userId: string | null;
    status: Generated<OrderStatus>;
    address: JSONColumnType<Address | null, string, null>;
    paymentStatus: Generated<PaymentStatus>;
    /** The gateway's single-use token, kept only while `paymentStatus` is `pending`. */
    paymentToken: string | null;
    chargeAttemptCount: Generated<number>;
    paymentId: string | null;
    refundId: string | null;
    declineReason: DeclineReason | null;
    card: JSONColumnType<CardSummary | null, string | null, string | null>;
    carrier: string | null;
    trackingNo: string | null;
    shipByDate: string;
    arrivalDate: string;
    createdAt: Generated<Date>;
  };
  orderItems: LineItemColumns & {
    orderId: string;
    position: number;
    /** The cart line that loses this quantity when the order is paid. */
    cartItemId: string;
    variant: JSONColumnType<ProductVariant>;
    product: JSONColumnType<ProductSummary>;
    unitPriceJpy: number;
    renderPath: string | null;
  };
  orderEvents: {
    id: Generated<string>;
    position: Generated<number>;
    orderId: string;
    type: OrderEvent['type'];
    status: OrderStatus;
    actorRole: OrderActorRole;
    actorId: string | null;
    actorName: string | null;
    isMailed: Generated<boolean>;
    createdAt: Generated<Date>;
  };
}
