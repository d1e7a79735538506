import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Database, Transaction } from '../database/connection';
import { acquireAdvisoryLock } from '../database/locks';
import { computeDigest } from '../digest';
import { ApiError } from './apiError';

export const requiredIdempotencyHeadersSchema = z.looseObject({
  'idempotency-key': z.string().min(1).max(200),
});
export const idempotencyHeadersSchema = requiredIdempotencyHeadersSchema.partial();

export interface IdempotencyKey {
  userId: string;
  /** The request path, so that one key can be used for an upload and for what refers to it. */
  scope: string;
  key: string;
  fingerprint: string;
}

/**
 * Returns the request's `Idempotency-Key`, or null without one. `parameters` is what must be equal
 * for a request to count as a retry; the same key with other parameters is refused.
 */
export function getIdempotencyKey(
  request: FastifyRequest,
  parameters: unknown = request.body,
): IdempotencyKey | null {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string') {
    return null;
  }
  return {
    userId: request.user.id,
    scope: request.url.replace(/\?.*/, ''),
    key,
    fingerprint: computeDigest(JSON.stringify([parameters])),
  };
}

/** Returns what `runIdempotently` recorded for the key, if it has committed. */
export async function findRecordedOutcome<Result>(
  database: Database,
  { fingerprint, ...identity }: IdempotencyKey,
): Promise<{ result: Result } | undefined> {
  const record = await database
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'result'])
    .where(expression => expression.and(identity))
    .executeTakeFirst();
  if (record && record.fingerprint !== fingerprint) {
    throw new ApiError('idempotency_key_reused', 'Idempotency-Key was used with other parameters');
  }
  return record && { result: record.result as Result };
}

/**
 * Runs `operation` in a transaction, at most once per key. A retry, even a concurrent one, gets the
 * first result, which must therefore be JSON. A failed operation does not consume the key.
 */
export function runIdempotently<Result>(
  database: Database,
  idempotencyKey: IdempotencyKey | null,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    if (!idempotencyKey) {
      return operation(transaction);
    }
    const { userId, scope, key } = idempotencyKey;
    await acquireAdvisoryLock(transaction, `idempotency:${userId}:${scope}:${key}`);
    const outcome = await findRecordedOutcome<Result>(transaction, idempotencyKey);
    if (outcome) {
      return outcome.result;
    }
    const result = await operation(transaction);
    await transaction
      .insertInto('idempotencyKeys')
      .values({ ...idempotencyKey, result: JSON.stringify(result ?? null) })
      .execute();
    return result;
  });
}
