import DataLoader from 'dataloader';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from './connection';
import { isDataException } from './errors';
import { prepareQuery } from './preparedQuery';

interface ValuesByType {
  uuid: string;
  text: string;
  'text[]': string[];
  boolean: boolean;
  integer: number;
  timestamptz: Date | null;
}

type ParameterTypes = readonly (keyof ValuesByType)[];
type Values<Types extends ParameterTypes> = { [Index in keyof Types]: ValuesByType[Types[Index]] };
type References<Types extends ParameterTypes> = {
  [Index in keyof Types]: RawBuilder<ValuesByType[Types[Index]]>;
};

/** Under load, PostgreSQL runs one batch while this process answers the previous one. */
const DEFAULT_MAX_BATCH_SIZE = 16;

/**
 * As `prepareQuery`, but the calls of one event loop turn share a round trip, which costs this
 * process more than the rest of a small request. Nothing is cached or deduplicated. A batch runs its
 * lookups in sequence, so none may take a lock, and a slow one needs a small `maxBatchSize`.
 */
export function prepareLookup<const Types extends ParameterTypes, Row extends object>(
  types: Types,
  buildQuery: (database: Database, ...references: References<Types>) => Expression<Row>,
  { maxBatchSize = DEFAULT_MAX_BATCH_SIZE } = {},
) {
  // A subquery is evaluated once per call instead of once per row.
  const references = types.map((type, index) =>
    sql.raw(
      type === 'text[]'
        ? `array(select json_array_elements_text(call -> ${index}))`
        : `(select (call ->> ${index})::${type})`,
    ),
  );
  const selectBatch = prepareQuery((database, calls: RawBuilder<string>) => {
    const query = buildQuery(database, ...(references as unknown as References<Types>));
    // The first subquery hides the array's length, which would cause replanning on every call, and
    // `offset 0` keeps the lookup a nested loop, which preserves the order of its rows.
    return sql<Row & { callNumber: number }>`
      select lookup.*, call_number
      from unnest(array(select json_array_elements(${calls})))
        with ordinality as calls (call, call_number),
      lateral (select * from ${query} as result offset 0) as lookup`;
  });

  async function runBatch(database: Database, calls: readonly Values<Types>[]) {
    const results = calls.map((): Row[] => []);
    for (const { callNumber, ...row } of await selectBatch(database, JSON.stringify(calls))) {
      results[callNumber - 1]!.push(row as Row);
    }
    return results;
  }

  const loaders = new WeakMap<Database, DataLoader<Values<Types>, Row[]>>();

  return (database: Database, ...values: Values<Types>): Promise<Row[]> => {
    const loader =
      loaders.get(database) ??
      new DataLoader((calls: readonly Values<Types>[]) => runBatch(database, calls), {
        cache: false,
        batchScheduleFn: setImmediate,
        maxBatchSize,
      });
    loaders.set(database, loader);
    return loader.load(values).catch(async error => {
      // The invalid value may be another caller's.
      if (isDataException(error) && !database.isTransaction) {
        return (await runBatch(database, [values]))[0]!;
      }
      throw error;
    });
  };
}
