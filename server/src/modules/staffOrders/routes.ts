import { idParamsSchema } from '@surimono/contracts/fields';
import {
  bulkResultSchema,
  bulkStatusRequestSchema,
  dailySalesSchema,
  memberSummarySchema,
  orderSelectionSchema,
  overviewSchema,
  staffOrderListSchema,
  staffOrderPageSchema,
  staffOrderQuerySchema,
  staffOrderSchema,
} from '@surimono/contracts/staff/orders';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/types';
import { changeOrderStatus } from '../orders/transitions';
import { applyOrderChanges } from './applyOrderChanges';
import { getOverview, listDailySales } from './overview';
import { findSelectedOrders, getMember, getStaffOrder, listOrderQueue } from './repository';

export function registerOrderQueueRoutes(app: App, { database }: Dependencies): void {
  const config = { access: 'staff' } as const;

  app.get('/staff/overview', { config, schema: { response: { 200: overviewSchema } } }, () =>
    getOverview(database),
  );

  app.get('/staff/sales', { config, schema: { response: { 200: dailySalesSchema } } }, () =>
    listDailySales(database),
  );

  app.get(
    '/staff/members/:id',
    { config, schema: { params: idParamsSchema, response: { 200: memberSummarySchema } } },
    ({ params }) => getMember(database, params.id),
  );

  app.get(
    '/staff/orders',
    {
      config,
      schema: { querystring: staffOrderQuerySchema, response: { 200: staffOrderPageSchema } },
    },
    ({ query }) => listOrderQueue(database, query),
  );

  app.get(
    '/staff/orders/:id',
    { config, schema: { params: idParamsSchema, response: { 200: staffOrderSchema } } },
    ({ params }) => getStaffOrder(database, params.id),
  );

  app.post(
    '/staff/orders/lookup',
    { config, schema: { body: orderSelectionSchema, response: { 200: staffOrderListSchema } } },
    ({ body }) => findSelectedOrders(database, body.orderIds),
  );

  app.post(
    '/staff/orders/status',
    { config, schema: { body: bulkStatusRequestSchema, response: { 200: bulkResultSchema } } },
    ({ user, body: { orderIds, status } }) =>
      applyOrderChanges(
        orderIds.map(orderId => ({ orderId })),
        ({ orderId }) =>
          changeOrderStatus(database, { id: orderId }, { status }, { role: 'staff', user }),
      ),
  );
}
