import { z } from 'zod';
import { addressInputSchema, addressSchema, MAX_RECIPIENT_NAME_LENGTH } from './addresses';
import { cartSchema } from './cart';
import { createTextSchema, idSchema, languageSchema, timestampSchema } from './fields';
import { convertToHalfWidth } from './inputNormalization';
import { lineItemSchema } from './lineItems';
import { orderActorRoleSchema, orderStatusSchema } from './orderTransitions';
import { cardSummarySchema, declineReasonSchema, paymentStatusSchema } from './payments';
import { totalsSchema } from './pricing';

export const orderItemSchema = lineItemSchema.extend({
  /** The order's own copy of the approved render. Null once the order is anonymized. */
  renderPath: z.string().nullable(),
});

export const orderEventSchema = z.object({
  id: idSchema,
  type: z.enum(['status_changed', 'tracking_corrected', 'refunded']),
  /** The order's status after the event. */
  status: orderStatusSchema,
  actorRole: orderActorRoleSchema,
  /** The display name of a staff actor. Null in responses to members. */
  actorName: z.string().nullable(),
  createdAt: timestampSchema,
});

/** An item of `GET /orders?page=`, newest first. */
export const orderSummarySchema = totalsSchema.extend({
  id: idSchema,
  /** The short reference shown to members and staff. */
  orderNumber: z.string(),
  /** Null once the account has been deleted. */
  userId: idSchema.nullable(),
  status: orderStatusSchema,
  items: z.array(orderItemSchema),
  /** Null once the order is anonymized. */
  address: addressSchema.nullable(),
  /** The gateway's charge id. Null until the charge has a definite outcome. */
  paymentId: z.string().nullable(),
  paymentStatus: paymentStatusSchema,
  declineReason: declineReasonSchema.nullable(),
  card: cardSummarySchema.nullable(),
  carrier: z.string().nullable(),
  trackingNo: z.string().nullable(),
  shipByDate: z.iso.date(),
  arrivalDate: z.iso.date(),
  createdAt: timestampSchema,
});

/** `events` is in chronological order. */
export const orderSchema = orderSummarySchema.extend({ events: z.array(orderEventSchema) });

/** `POST /orders`, with an `Idempotency-Key` header. */
export const placeOrderRequestSchema = z.object({
  address: addressInputSchema,
  paymentToken: z.string().min(1).max(2000),
  cartVersion: z.string().min(1).max(200),
  /** The date that the member reviewed. If it has moved, the order is refused as `cart_changed`. */
  arrivalDate: z.iso.date().nullish(),
});

/** `POST /orders/:id/reorder`: the cart, and the number of items whose variant is withdrawn. */
export const reorderResponseSchema = cartSchema.extend({ unavailableItemCount: z.int() });

/** `GET /orders/:id/receipt`. `addressee` defaults to the recipient's name. */
export const receiptQuerySchema = z.object({
  language: languageSchema.optional(),
  addressee: createTextSchema(MAX_RECIPIENT_NAME_LENGTH).optional(),
});

/** `PUT /staff/orders/:id/shipment`. `carrier` is a key of `CARRIERS` or another carrier's name. */
export const shipmentSchema = z.object({
  trackingNo: z
    .string()
    .overwrite(convertToHalfWidth)
    .max(40)
    .regex(/^([A-Z\d][A-Z\d -]*)?$/i, 'Expected letters, digits, spaces and hyphens')
    .nullish(),
  carrier: createTextSchema(60).nullish(),
});

/** `POST /staff/orders/:id/status`. `shipped` requires `trackingNo`. */
export const changeOrderStatusRequestSchema = shipmentSchema.extend({ status: orderStatusSchema });

export type OrderItem = z.infer<typeof orderItemSchema>;
export type OrderEvent = z.infer<typeof orderEventSchema>;
export type OrderSummary = z.infer<typeof orderSummarySchema>;
export type Order = z.infer<typeof orderSchema>;
export type PlaceOrderRequest = z.infer<typeof placeOrderRequestSchema>;
export type ReorderResponse = z.infer<typeof reorderResponseSchema>;
export type ReceiptQuery = z.infer<typeof receiptQuerySchema>;
export type Shipment = z.infer<typeof shipmentSchema>;
export type ChangeOrderStatusRequest = z.infer<typeof changeOrderStatusRequestSchema>;

export function getReceiptFileName({ orderNumber }: OrderSummary): string {
  return `receipt-${orderNumber}.pdf`;
}
