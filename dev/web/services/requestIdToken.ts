import { z } from 'zod';
import type { PlatformServices } from '@/platform/PlatformServices';

const discoverySchema = z.object({ authorization_endpoint: z.url(), token_endpoint: z.url() });
const tokenResponseSchema = z.object({ id_token: z.string() });

/** Loads `url` in a hidden frame and returns the address that it redirects to on this origin. */
function followRedirect(url: string): Promise<URL> {
  const frame = Object.assign(document.createElement('iframe'), { src: url, hidden: true });
  document.body.append(frame);
  return new Promise(resolve => frame.addEventListener('load', resolve))
    .then(() => new URL(String(frame.contentWindow?.location.href)))
    .finally(() => frame.remove());
}

/** The authorization code flow against the local provider, which approves without a prompt. */
export const requestIdToken: PlatformServices['requestIdToken'] = async ({ issuer, clientId }) => {
  const discovery = await fetch(`${issuer}/.well-known/openid-configuration`);
  const endpoints = discoverySchema.parse(await discovery.json());
  const client = { client_id: clientId, redirect_uri: `${location.origin}/oauth-redirect` };
  const query = new URLSearchParams({
    ...client,
    response_type: 'code',
    scope: 'openid email profile',
  });
  const redirectUrl = await followRedirect(`${endpoints.authorization_endpoint}?${query}`);
  const response = await fetch(endpoints.token_endpoint, {
    method: 'POST',
    body: new URLSearchParams({
      ...client,
      grant_type: 'authorization_code',
      code: redirectUrl.searchParams.get('code') ?? '',
    }),
  });
  return tokenResponseSchema.parse(await response.json()).id_token;
};
