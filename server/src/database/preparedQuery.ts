import { type Compilable, type CompiledQuery, type Kysely, type RawBuilder, sql } from 'kysely';
import type { Tables } from './tables';

type Placeholders<Values> = { [Index in keyof Values]: RawBuilder<Values[Index]> };

const statementNames = new Map<string, string>();

/**
 * Returns a function that runs a query which Kysely compiles once and PostgreSQL plans once per
 * connection. Use it for frequent lookups whose best plan does not depend on `Values`. `buildQuery`
 * must take every value from its placeholders or from `sql.lit`.
 */
export function prepareQuery<Values extends unknown[], Row>(
  buildQuery: (
    database: Kysely<Tables>,
    ...placeholders: Placeholders<Values>
  ) => Compilable<Row> | RawBuilder<Row>,
) {
  let compiledQuery: CompiledQuery<Row> | undefined;
  return async (database: Kysely<Tables>, ...values: Values): Promise<Row[]> => {
    if (!compiledQuery) {
      const placeholders = values.map((_, index) => sql.raw(`$${index + 1}`));
      compiledQuery = buildQuery(database, ...(placeholders as Placeholders<Values>)).compile(
        database,
      );
      statementNames.set(compiledQuery.sql, `query_${statementNames.size}`);
    }
    return (await database.executeQuery<Row>({ ...compiledQuery, parameters: values })).rows;
  };
}

export function findStatementName(text: string): string | undefined {
  return statementNames.get(text);
}
