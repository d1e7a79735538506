import type { Session } from '@surimono/contracts/auth';
import type { User } from '@surimono/contracts/users';
import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { prepareLookup } from '../../database/batchedLookup';
import type { Database } from '../../database/connection';
import { addToNow } from '../../database/time';
import { computeDigest } from '../../digest';
import { toUser, type UserRow } from '../account/repository';

/** A session expires after this many days without use. */
const SESSION_LIFETIME_DAYS = 30;
const TOKEN_BYTE_LENGTH = 32;

export async function createSession(database: Database, user: UserRow): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_LENGTH).toString('base64url');
  await database
    .insertInto('sessions')
    .values({
      tokenHash: computeDigest(token),
      userId: user.id,
      expiresAt: addToNow(SESSION_LIFETIME_DAYS, 'days'),
    })
    .execute();
  return { token, user: toUser(user) };
}

const selectSession = prepareLookup(['text'], (database, tokenHash) =>
  database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(
      sql<boolean>`expires_at < now() + ${sql.lit(`${SESSION_LIFETIME_DAYS - 1} days`)}`.as(
        'isRenewalDue',
      ),
    )
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', sql<Date>`now()`),
);

/**
 * Returns the user of an unexpired session, and extends the session at most once a day. Nothing is
 * cached, so a revocation applies to every process at once.
 */
export async function findSessionUser(database: Database, token: string): Promise<User | null> {
  const tokenHash = computeDigest(token);
  const [row] = await selectSession(database, tokenHash);
  if (!row) {
    return null;
  }
  if (row.isRenewalDue) {
    await database
      .updateTable('sessions')
      .set({ expiresAt: addToNow(SESSION_LIFETIME_DAYS, 'days') })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return toUser(row);
}

export async function revokeSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', computeDigest(token)).execute();
}

export async function revokeUserSessions(
  database: Database,
  userId: string,
  exceptToken?: string,
): Promise<void> {
  const deletion = database.deleteFrom('sessions').where('userId', '=', userId);
  await (
    exceptToken ? deletion.where('tokenHash', '!=', computeDigest(exceptToken)) : deletion
  ).execute();
}
