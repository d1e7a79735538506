import { randomUUID } from 'node:crypto';
import type { CodePurpose } from '../../src/database/tables/accounts';
import { generateCode, requestCode } from '../../src/modules/auth/codes';
import { PASSWORD, type RouteFixture } from './fixture';
import type { RouteCases } from './types';

export async function createUserWithCode({ server }: RouteFixture, purpose: CodePurpose) {
  const caller = await server.createUser({ emailVerified: false });
  await requestCode(server.database, caller.user.email, purpose);
  return { caller, code: await generateCode(server.database, { userId: caller.user.id, purpose }) };
}

async function prepareCodeRequest({ server }: RouteFixture) {
  const { user } = await server.createUser({ emailVerified: false });
  return { body: { email: user.email } };
}

/** Routes that need no session. */
export const PUBLIC_ROUTES: RouteCases = {
  'GET /health': () => ({}),
  'GET /ready': () => ({}),
  'GET /openapi.json': () => ({}),
  'GET /console': () => ({}),
  'GET /console/*': () => ({ parameter: 'orders' }),
  'GET /seller': () => ({}),
  'GET /payments/card-form': () => ({}),
  'GET /assets/:id/artwork.svg': ({ assetId }) => ({ parameter: assetId }),
  'GET /auth/providers': () => ({}),
  'POST /auth/register': () => ({
    body: { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName: 'Circle' },
  }),
  'POST /auth/login': ({ member }) => ({ body: { email: member.user.email, password: PASSWORD } }),
  'POST /auth/social': async ({ identityProvider: { provider, createIdToken } }) => ({
    body: { provider: provider.id, idToken: await createIdToken() },
  }),
  'POST /auth/verification-code': prepareCodeRequest,
  'POST /auth/password-reset-code': prepareCodeRequest,
  async 'POST /auth/reset-password'(fixture) {
    const { caller, code } = await createUserWithCode(fixture, 'passwordReset');
    return { body: { email: caller.user.email, code, newPassword: PASSWORD } };
  },
};
