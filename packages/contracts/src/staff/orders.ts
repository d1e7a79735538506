import { z } from 'zod';
import { idSchema } from '../fields';
import { orderSchema, orderSummarySchema } from '../orders';
import { ORDER_STATUSES, type OrderStatus, orderStatusSchema } from '../orderTransitions';
import { createPageSchema, pageQuerySchema } from '../paging';
import { allowEmptyParameter } from '../queryParameters';
import { searchQuerySchema } from '../search';
import { userSchema } from '../users';

const MAX_SELECTED_ORDER_COUNT = 100;
export const SALES_DAY_COUNT = 30;

/** Paid for and not yet shipped. */
export const OPEN_ORDER_STATUSES: readonly OrderStatus[] = ['paid', 'in_production'];

export const orderQueueSchema = z.enum(['open', ...ORDER_STATUSES, 'all']);

/** `GET /staff/orders`. `q` is an order number, or the start of a name or an e-mail address. */
export const staffOrderQuerySchema = pageQuerySchema.extend({
  queue: allowEmptyParameter(orderQueueSchema.default('all')),
  q: searchQuerySchema,
  userId: allowEmptyParameter(idSchema.optional()),
});

/** `GET /staff/members/:id` */
export const memberSummarySchema = userSchema.pick({ id: true, displayName: true, email: true });

const memberField = { member: memberSummarySchema.nullable() };

export const staffOrderSummarySchema = orderSummarySchema.extend(memberField);
export const staffOrderPageSchema = createPageSchema(staffOrderSummarySchema);

/** `GET /staff/orders/:id` */
export const staffOrderSchema = orderSchema.extend(memberField);

export const orderSelectionSchema = z.object({
  orderIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_SELECTED_ORDER_COUNT)
    .overwrite(orderIds => [...new Set(orderIds)]),
});

/** `POST /staff/orders/lookup`: the selected orders, by ship-by date. */
export const staffOrderListSchema = z.array(staffOrderSummarySchema);

/** Shipping is absent, because each order needs its own tracking number. */
export const bulkStatusSchema = orderStatusSchema.extract([
  'in_production',
  'delivered',
  'cancelled',
]);

/** `POST /staff/orders/status` */
export const bulkStatusRequestSchema = orderSelectionSchema.extend({ status: bulkStatusSchema });

/** Each order changes or is skipped on its own. A skipped order was not in a status that allows the change. */
export const bulkResultSchema = z.object({
  changedOrderIds: z.array(idSchema),
  skippedOrderIds: z.array(idSchema),
});

/** `GET /staff/overview`. Dates are in Asia/Tokyo. */
export const overviewSchema = z.object({
  lateCount: z.int(),
  dueTodayCount: z.int(),
  paidCount: z.int(),
  inProductionCount: z.int(),
  unansweredChatCount: z.int(),
});

/** `GET /staff/sales`: orders that are charged and not cancelled, per day, ending today. */
export const dailySalesSchema = z.array(
  z.object({ date: z.iso.date(), orderCount: z.int(), totalJpy: z.int() }),
);

export type StaffOrderQuery = z.infer<typeof staffOrderQuerySchema>;
export type MemberSummary = z.infer<typeof memberSummarySchema>;
export type StaffOrderSummary = z.infer<typeof staffOrderSummarySchema>;
export type StaffOrder = z.infer<typeof staffOrderSchema>;
export type BulkStatusRequest = z.infer<typeof bulkStatusRequestSchema>;
export type BulkResult = z.infer<typeof bulkResultSchema>;
export type Overview = z.infer<typeof overviewSchema>;
export type DailySales = z.infer<typeof dailySalesSchema>;
