import { idParamsSchema } from '@surimono/contracts/fields';
import {
  orderSchema,
  orderSummarySchema,
  placeOrderRequestSchema,
  reorderResponseSchema,
} from '@surimono/contracts/orders';
import { createPageSchema, pageQuerySchema } from '@surimono/contracts/paging';
import type { Dependencies } from '../../dependencies';
import {
  getIdempotencyKey,
  idempotencyHeadersSchema,
  requiredIdempotencyHeadersSchema,
  runIdempotently,
} from '../../http/idempotency';
import type { App } from '../../http/types';
import { getCart } from '../cart/service';
import { placeOrder } from './checkout';
import { reorderItems } from './reorder';
import { getOrder, listMemberOrders } from './repository';
import { changeOrderStatus } from './transitions';

export function registerOrderRoutes(app: App, dependencies: Dependencies): void {
  const { database } = dependencies;
  const config = { access: 'member' } as const;
  const response = { 200: orderSchema };

  app.post(
    '/orders',
    {
      config,
      schema: {
        headers: requiredIdempotencyHeadersSchema,
        body: placeOrderRequestSchema,
        response,
      },
    },
    async request => {
      const { user, body } = request;
      const id = await placeOrder(dependencies, user, body, getIdempotencyKey(request));
      return getOrder(database, { id, userId: user.id });
    },
  );

  app.get(
    '/orders',
    {
      config,
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(orderSummarySchema) },
      },
    },
    ({ user, query }) => listMemberOrders(database, user.id, query.page),
  );

  app.get(
    '/orders/:id',
    { config, schema: { params: idParamsSchema, response } },
    ({ user, params }) => getOrder(database, { id: params.id, userId: user.id }),
  );

  app.post(
    '/orders/:id/cancel',
    { config, schema: { params: idParamsSchema, response } },
    async ({ user, params }) => {
      const reference = { id: params.id, userId: user.id };
      await changeOrderStatus(database, reference, { status: 'cancelled' }, { role: 'member' });
      return getOrder(database, reference);
    },
  );

  app.post(
    '/orders/:id/reorder',
    {
      config,
      schema: {
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        response: { 200: reorderResponseSchema },
      },
    },
    async request => {
      const { user, params } = request;
      const unavailableItemCount = await runIdempotently(
        database,
        getIdempotencyKey(request, null),
        transaction => reorderItems(transaction, user.id, params.id),
      );
      return { ...(await getCart(database, user.id)), unavailableItemCount };
    },
  );
}
