import type { Session } from '@surimono/contracts/auth';
import type { User } from '@surimono/contracts/users';
import DataLoader from 'dataloader';
import { type RawBuilder, sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import type { Database } from '../../database/connection';
import { prepareQuery } from '../../database/preparedQuery';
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

const selectSessions = prepareQuery((database, tokenHashes: RawBuilder<string[]>) =>
  database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select([
      'tokenHash',
      sql<boolean>`expires_at < now() + ${sql.lit(`${SESSION_LIFETIME_DAYS - 1} days`)}`.as(
        'isRenewalDue',
      ),
    ])
    // The subquery hides the array's length, which would otherwise cause replanning on every call.
    .where(sql<boolean>`token_hash = any((select ${tokenHashes}::text[])::text[])`)
    .where('expiresAt', '>', sql<Date>`now()`),
);

/** Returns the user of each unexpired session, and extends a session at most once a day. */
async function findSessionUsers(database: Database, tokenHashes: string[]) {
  const users = new Map<string, User>();
  for (const { tokenHash, isRenewalDue, ...user } of await selectSessions(database, tokenHashes)) {
    users.set(tokenHash, toUser(user));
    if (isRenewalDue) {
      await database
        .updateTable('sessions')
        .set({ expiresAt: addToNow(SESSION_LIFETIME_DAYS, 'days') })
        .where('tokenHash', '=', tokenHash)
        .execute();
    }
  }
  return tokenHashes.map(tokenHash => users.get(tokenHash));
}

/**
 * Loads users by bearer token, with one query for the requests of one event loop turn. Nothing is
 * cached, so a revocation applies to every process at once.
 */
export function createSessionLoader(database: Database) {
  return new DataLoader(
    (tokens: readonly string[]) => findSessionUsers(database, tokens.map(computeDigest)),
    { cache: false, batchScheduleFn: setImmediate },
  );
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
