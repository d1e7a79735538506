import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@surimono/contracts/auth';
import { sql } from 'kysely';
import { randomInt } from 'node:crypto';
import type { Database, Transaction } from '../../database/connection';
import type { CodePurpose } from '../../database/tables/accounts';
import { addToNow } from '../../database/time';
import { ApiError } from '../../http/apiError';
import { enqueueJob } from '../../jobs/queue';
import { selectUser } from '../account/repository';
import { countAttempt, resetAttempts } from './attemptLimits';
import { hashPassword, verifyPassword } from './passwords';

/*
 * Limits are counted per address, whether or not it is registered, so that no response reveals
 * which addresses are.
 */

export interface CodeOwner {
  userId: string;
  purpose: CodePurpose;
}

function getExpiryTime() {
  return addToNow(CODE_LIFETIME_MINUTES, 'minutes');
}

/** Revokes the current code and queues the mail. The job generates the code, so no table holds it. */
export async function scheduleCode(transaction: Transaction, owner: CodeOwner): Promise<void> {
  const pendingCode = { codeHash: null, expiresAt: getExpiryTime() };
  await transaction
    .insertInto('emailCodes')
    .values({ ...owner, ...pendingCode })
    .onConflict(conflict => conflict.columns(['userId', 'purpose']).doUpdateSet(pendingCode))
    .execute();
  await enqueueJob(transaction, 'sendCodeMail', owner, {
    jobKey: `code:${owner.purpose}:${owner.userId}`,
    priority: -10,
    maxAttempts: 8,
  });
}

/** Generates the scheduled code. Null if it is no longer needed. */
export async function generateCode(database: Database, owner: CodeOwner): Promise<string | null> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const { numUpdatedRows } = await database
    .updateTable('emailCodes')
    .set({ codeHash: await hashPassword(code), expiresAt: getExpiryTime() })
    .where('userId', '=', owner.userId)
    .where('purpose', '=', owner.purpose)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n ? code : null;
}

export function findUnexpiredCode(database: Database, email: string, purpose: CodePurpose) {
  return database
    .selectFrom('emailCodes')
    .innerJoin('users', 'users.id', 'emailCodes.userId')
    .select(['userId', 'purpose', 'codeHash'])
    .where(expression => expression.and({ email, purpose }))
    .where('expiresAt', '>', sql<Date>`now()`)
    .executeTakeFirst();
}

export async function countCodeRequest(database: Database, subject: string): Promise<void> {
  await countAttempt(database, 'codeRequest', subject);
  await countAttempt(database, 'dailyCodeRequest', subject);
}

export async function requestCode(database: Database, email: string, purpose: CodePurpose) {
  await countCodeRequest(database, `${purpose}:${email}`);
  await database.transaction().execute(async transaction => {
    const user = await selectUser(transaction, { email }).forShare().executeTakeFirst();
    await resetAttempts(transaction, 'code', `${purpose}:${email}`);
    if (user && !(purpose === 'verification' && user.emailVerified)) {
      await scheduleCode(transaction, { userId: user.id, purpose });
    }
  });
}

/** Consumes a correct code and runs `onRedeemed` in the same transaction. */
export async function redeemCode<Result>(
  database: Database,
  { email, purpose, code }: { email: string; purpose: CodePurpose; code: string },
  onRedeemed: (transaction: Transaction, userId: string) => Promise<Result>,
): Promise<Result> {
  const invalidCodeError = new ApiError(
    'invalid_code',
    `code is incorrect, already used, or older than ${CODE_LIFETIME_MINUTES} minutes`,
  );
  await countAttempt(database, 'code', `${purpose}:${email}`);
  const storedCode = await findUnexpiredCode(database, email, purpose);
  if (!(await verifyPassword(storedCode?.codeHash, code)) || !storedCode) {
    throw invalidCodeError;
  }
  return database.transaction().execute(async transaction => {
    // The user is always locked before the code, which rules out a deadlock with `requestCode`.
    await selectUser(transaction, { email }).forNoKeyUpdate().execute();
    const { numDeletedRows } = await transaction
      .deleteFrom('emailCodes')
      .where(expression => expression.and(storedCode))
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) {
      throw invalidCodeError;
    }
    return onRedeemed(transaction, storedCode.userId);
  });
}
