import type { User } from '@surimono/contracts/users';
import type { Insertable, Selectable, Updateable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';

export type UserRow = Selectable<Tables['users']>;
type NewUser = Omit<Insertable<Tables['users']>, 'id' | 'authSubject'> & { authSubject?: string };

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    authSubject: row.authSubject,
    email: row.email,
    displayName: row.displayName,
    role: row.role,
    emailVerified: row.emailVerified,
    hasPassword: row.passwordHash !== null,
    language: row.language,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Resolves to undefined if `email` is already registered. */
export function insertUser(database: Database, user: NewUser): Promise<UserRow | undefined> {
  const id = randomUUID();
  return database
    .insertInto('users')
    .values({ id, authSubject: `password:${id}`, ...user })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function selectUser(database: Database, filter: { id: string } | { email: string }) {
  return database
    .selectFrom('users')
    .selectAll()
    .where(expression => expression.and(filter));
}

export function updateUser(
  database: Database,
  id: string,
  changes: Updateable<Tables['users']>,
): Promise<UserRow> {
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
