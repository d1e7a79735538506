import { createPng } from '../support/images';
import { ADDRESS, createIdempotencyHeaders, prepareOrderRequest } from '../support/ordering';
import { createFileForm } from '../support/testClient';
import { PASSWORD } from './fixture';
import { createUserWithCode } from './publicRoutes';
import type { RouteCases } from './types';

/** Routes that any member may call, and that reach only the catalog and the caller's own data. */
export const MEMBER_ROUTES: RouteCases = {
  'GET /account': () => ({}),
  'PATCH /account': () => ({ body: { displayName: 'Renamed circle' } }),
  'DELETE /account': async ({ server }) => ({ caller: await server.createUser() }),
  'POST /auth/logout': async ({ server }) => ({ caller: await server.createUser() }),
  async 'POST /auth/ensure-verification-code'(fixture) {
    const { caller } = await createUserWithCode(fixture, 'verification');
    return { caller };
  },
  async 'POST /auth/correct-email'(fixture) {
    const { caller } = await createUserWithCode(fixture, 'verification');
    return { caller, body: { email: `corrected-${caller.user.email}` } };
  },
  async 'POST /auth/verify-email'(fixture) {
    const { caller, code } = await createUserWithCode(fixture, 'verification');
    return { caller, body: { code } };
  },
  'POST /auth/change-password': async ({ server, passwordHash }) => ({
    caller: await server.createUser({ passwordHash }),
    body: { currentPassword: PASSWORD, newPassword: PASSWORD },
  }),

  'GET /formats': () => ({}),
  'GET /products': () => ({}),
  'GET /effect-presets': () => ({}),
  'GET /assets': () => ({ query: { kind: 'illustration', q: 'festival' } }),
  'GET /assets/categories': () => ({}),
  'GET /assets/suggestions': () => ({ query: { q: 'festi' } }),
  'GET /templates': () => ({ query: { q: 'festival' } }),
  'GET /templates/sections': () => ({}),
  'GET /templates/:id': ({ templateId }) => ({ parameter: templateId }),
  'GET /favourites': () => ({}),
  'PUT /favourites/:templateId': ({ templateId }) => ({ parameter: templateId }),
  'DELETE /favourites/:templateId': ({ templateId }) => ({ parameter: templateId }),

  'GET /designs': () => ({}),
  'GET /designs/changes': () => ({}),
  'GET /uploads': () => ({}),
  'POST /uploads': async () => ({ body: createFileForm(await createPng()) }),

  'GET /addresses': () => ({}),
  'GET /postal-areas': () => ({ query: { postalCode: ADDRESS.postalCode } }),
  'GET /cart': () => ({}),
  'GET /payments/config': () => ({}),
  'GET /orders': () => ({}),
  'POST /orders': async ({ server, resetCart }) => ({
    headers: createIdempotencyHeaders(),
    body: await prepareOrderRequest(server.commerce.url, await resetCart()),
  }),

  'GET /chat/messages': () => ({}),
  'GET /chat/unread': () => ({}),
  'POST /chat/read': ({ reply }) => ({ body: { sentAt: reply.sentAt } }),
};
