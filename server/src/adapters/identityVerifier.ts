import { emailSchema, type IdentityProvider } from '@surimono/contracts/auth';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../http/apiError';

export interface VerifiedIdentity {
  subject: string;
  /** An address that the provider has verified. */
  email: string;
  name: string | undefined;
}

export interface IdentityVerifier {
  verifyIdToken(providerId: string, idToken: string): Promise<VerifiedIdentity>;
}

const DISCOVERY_TIMEOUT_MS = 10_000;
const CLOCK_TOLERANCE_SECONDS = 30;
const KEY_RETRIEVAL_ERROR_CODES = ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'];

const discoverySchema = z.object({ jwks_uri: z.url() });
const claimsSchema = z.object({
  sub: z.string(),
  email: emailSchema,
  // Some providers send the boolean as a string.
  email_verified: z.literal([true, 'true']),
  name: z.string().optional().catch(undefined),
});

/** Verifies OpenID Connect ID tokens with the keys that each issuer publishes. */
export function createOidcVerifier(providers: IdentityProvider[]): IdentityVerifier {
  const keySetsByIssuer = new Map<string, JWTVerifyGetKey>();

  async function discoverKeySet(issuer: string): Promise<JWTVerifyGetKey> {
    const response = await fetch(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`, {
      signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS),
    });
    const keySet = createRemoteJWKSet(
      new URL(discoverySchema.parse(await response.json()).jwks_uri),
    );
    keySetsByIssuer.set(issuer, keySet);
    return keySet;
  }

  async function verifyToken({ id, issuer, clientId }: IdentityProvider, idToken: string) {
    try {
      const keySet = keySetsByIssuer.get(issuer) ?? (await discoverKeySet(issuer));
      return await jwtVerify(idToken, keySet, {
        issuer,
        audience: clientId,
        requiredClaims: ['sub', 'exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
    } catch (cause) {
      if (cause instanceof errors.JOSEError && !KEY_RETRIEVAL_ERROR_CODES.includes(cause.code)) {
        throw new ApiError('invalid_id_token', `idToken is invalid: ${cause.message}`);
      }
      throw new ApiError('service_unavailable', `Provider "${id}" is unavailable`, undefined, {
        cause,
      });
    }
  }

  return {
    async verifyIdToken(providerId, idToken) {
      const provider = providers.find(({ id }) => id === providerId);
      if (!provider) {
        throw new ApiError('unknown_provider', `provider "${providerId}" is not configured`);
      }
      const { payload } = await verifyToken(provider, idToken);
      const { data: claims } = claimsSchema.safeParse(payload);
      if (!claims) {
        throw new ApiError('provider_email_unverified', 'idToken has no verified email claim');
      }
      return { subject: claims.sub, email: claims.email, name: claims.name };
    },
  };
}
