import type { IdentityProvider } from '@surimono/contracts/auth';
import { type MutableToken, OAuth2Server } from 'oauth2-mock-server';

const HOST = '127.0.0.1';
const CLIENT_ID = 'surimono-dev';

/** Every sign-in through the local provider is this person. */
const SOCIAL_ACCOUNT_CLAIMS = {
  sub: 'social-member',
  email: 'social@example.com',
  email_verified: true,
  name: 'Social Member',
};

/** Starts an OpenID Connect provider that approves every authorization request at once. */
export async function startIdentityProvider({ port }: { port: number }) {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('ES256');
  await server.start(port, HOST);
  const issuer = `http://${HOST}:${server.address().port}`;
  server.issuer.url = issuer;
  server.service.on('beforeTokenSigning', ({ payload }: MutableToken) =>
    Object.assign(payload, SOCIAL_ACCOUNT_CLAIMS),
  );

  return {
    provider: {
      id: 'local',
      name: 'Local ID',
      issuer,
      clientId: CLIENT_ID,
    } satisfies IdentityProvider,
    createIdToken: (claims: object = {}) =>
      server.issuer.buildToken({
        scopesOrTransform: (_header, payload) =>
          Object.assign(payload, SOCIAL_ACCOUNT_CLAIMS, { aud: CLIENT_ID }, claims),
      }),
    stop: () => server.stop(),
  };
}
