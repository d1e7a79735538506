import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { isReadTimeout, isStalePlanError } from './errors';
import { findStatementName } from './preparedQuery';

/**
 * Adapts `pool` for Kysely, which cannot name a statement, so that those of `prepareQuery` are
 * named. It also discards a connection that an error has left unusable.
 */
export function createDialectPool(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      let isUnusable = false;
      const runQuery = (text: string, values: unknown[]) =>
        client.query({ text, values, name: findStatementName(text) }).catch(async error => {
          isUnusable ||= isStalePlanError(error) || isReadTimeout(error);
          if (isReadTimeout(error)) {
            // The rollback would otherwise wait behind the unanswered query.
            await client.end();
          }
          throw error;
        });
      return {
        // The overload for cursors is unused, because the dialect is given no cursor class.
        query: runQuery as unknown as PostgresPoolClient['query'],
        release: isBroken => client.release(isBroken || isUnusable),
      };
    },
  };
}
