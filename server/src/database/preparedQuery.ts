import {
  type Compilable,
  type CompiledQuery,
  type Kysely,
  type PostgresPool,
  type PostgresPoolClient,
  type RawBuilder,
  sql,
} from 'kysely';
import type pg from 'pg';
import type { Tables } from './tables';
import { isStalePlanError } from './errors';

type Placeholders<Values> = { [Index in keyof Values]: RawBuilder<Values[Index]> };

const statementNames = new Map<string, string>();

/**
 * Returns a function that runs a query which Kysely compiles once and PostgreSQL plans once per
 * connection. Use it for frequent lookups whose best plan does not depend on `Values`. `buildQuery`
 * must take every value from its placeholders or from `sql.lit`.
 */
export function prepareQuery<Values extends unknown[], Row>(
  buildQuery: (database: Kysely<Tables>, ...placeholders: Placeholders<Values>) => Compilable<Row>,
) {
  let compiledQuery: CompiledQuery<Row> | undefined;
  return async (database: Kysely<Tables>, ...values: Values): Promise<Row[]> => {
    if (!compiledQuery) {
      const placeholders = values.map((_, index) => sql.raw(`$${index + 1}`));
      compiledQuery = buildQuery(database, ...(placeholders as Placeholders<Values>)).compile();
      statementNames.set(compiledQuery.sql, `query_${statementNames.size}`);
    }
    return (await database.executeQuery<Row>({ ...compiledQuery, parameters: values })).rows;
  };
}

/** Adapts `pool` for Kysely, which cannot name a statement, so that those of `prepareQuery` are named. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      let isStale = false;
      const runQuery = (text: string, values: unknown[]) =>
        client.query({ text, values, name: statementNames.get(text) }).catch(error => {
          isStale ||= isStalePlanError(error);
          throw error;
        });
      return {
        // The overload for cursors is unused, because the dialect is given no cursor class.
        query: runQuery as unknown as PostgresPoolClient['query'],
        release: isBroken => client.release(isBroken || isStale),
      };
    },
  };
}
