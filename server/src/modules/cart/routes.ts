import {
  addCartItemRequestSchema,
  cartSchema,
  updateCartItemRequestSchema,
} from '@surimono/contracts/cart';
import { idParamsSchema } from '@surimono/contracts/fields';
import type { Dependencies } from '../../dependencies';
import {
  getIdempotencyKey,
  idempotencyHeadersSchema,
  runIdempotently,
} from '../../http/idempotency';
import type { App } from '../../http/types';
import { addCartItem, getCart, removeCartItem, restoreCartItem, updateCartItem } from './service';

export function registerCartRoutes(app: App, { database }: Dependencies): void {
  const config = { access: 'member' } as const;
  const response = { 200: cartSchema };

  app.get('/cart', { config, schema: { response } }, ({ user }) => getCart(database, user.id));

  app.post(
    '/cart/items',
    {
      config,
      schema: { headers: idempotencyHeadersSchema, body: addCartItemRequestSchema, response },
    },
    async request => {
      await runIdempotently(database, getIdempotencyKey(request), transaction =>
        addCartItem(transaction, request.user.id, request.body),
      );
      return getCart(database, request.user.id);
    },
  );

  app.patch(
    '/cart/items/:id',
    { config, schema: { params: idParamsSchema, body: updateCartItemRequestSchema, response } },
    async ({ user, params, body }) => {
      await updateCartItem(database, user.id, params.id, body);
      return getCart(database, user.id);
    },
  );

  app.delete(
    '/cart/items/:id',
    { config, schema: { params: idParamsSchema, response } },
    async ({ user, params }) => {
      await removeCartItem(database, user.id, params.id);
      return getCart(database, user.id);
    },
  );

  app.post(
    '/cart/items/:id/restore',
    {
      config,
      schema: { description: 'Undoes the most recent removal.', params: idParamsSchema, response },
    },
    async ({ user, params }) => {
      await restoreCartItem(database, user.id, params.id);
      return getCart(database, user.id);
    },
  );
}
