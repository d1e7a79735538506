import { CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPTS } from '@surimono/contracts/auth';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { addToNow } from '../../database/time';
import { computeDigest } from '../../digest';
import { ApiError } from '../../http/apiError';

const ATTEMPT_LIMITS = {
  password: { maxCount: 10, windowMinutes: 15, description: 'password attempts' },
  code: {
    maxCount: MAX_CODE_ATTEMPTS,
    windowMinutes: CODE_LIFETIME_MINUTES,
    description: 'attempts per code',
  },
  codeRequest: { maxCount: 5, windowMinutes: 60, description: 'code requests' },
  dailyCodeRequest: { maxCount: 15, windowMinutes: 24 * 60, description: 'code requests' },
};

type LimitName = keyof typeof ATTEMPT_LIMITS;

function getKeyHash(limitName: LimitName, subject: string): string {
  return computeDigest(`${limitName}:${subject}`);
}

/**
 * Counts an attempt on `subject`, and throws `too_many_attempts` past the limit. Call it before the
 * check that it guards and outside any transaction, so that concurrent and failed attempts count.
 */
export async function countAttempt(database: Database, limitName: LimitName, subject: string) {
  const { maxCount, windowMinutes, description } = ATTEMPT_LIMITS[limitName];
  const isExpired = sql`attempt_counters.expires_at <= now()`;
  const { attemptCount, expiresAt } = await database
    .insertInto('attemptCounters')
    .values({
      keyHash: getKeyHash(limitName, subject),
      attemptCount: 1,
      expiresAt: addToNow(windowMinutes, 'minutes'),
    })
    .onConflict(conflict =>
      conflict.column('keyHash').doUpdateSet({
        attemptCount: sql`case when ${isExpired} then 1 else attempt_counters.attempt_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else attempt_counters.expires_at end`,
      }),
    )
    .returning(['attemptCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (attemptCount > maxCount) {
    const retryAfterSeconds = Math.max(1, Math.ceil((expiresAt.getTime() - Date.now()) / 1000));
    throw new ApiError(
      limitName === 'code' ? 'too_many_code_attempts' : 'too_many_attempts',
      `Exceeded the limit of ${maxCount} ${description} in ${windowMinutes} minutes`,
      { retryAfterSeconds, retryAfterMinutes: Math.ceil(retryAfterSeconds / 60) },
    );
  }
}

export async function resetAttempts(database: Database, limitName: LimitName, subject: string) {
  await database
    .deleteFrom('attemptCounters')
    .where('keyHash', '=', getKeyHash(limitName, subject))
    .execute();
}
