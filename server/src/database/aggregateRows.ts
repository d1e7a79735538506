import {
  AliasNode,
  ColumnNode,
  IdentifierNode,
  ReferenceNode,
  type SelectionNode,
  type SelectQueryBuilder,
  sql,
} from 'kysely';
import type { Database } from './connection';

type JsonColumns<Row> = { [Name in keyof Row]: Date extends Row[Name] ? never : Row[Name] };

/** A query without `Date` columns, which JSON would turn into strings. */
export type JsonQuery<Row> = Pick<
  SelectQueryBuilder<unknown, never, Row & JsonColumns<Row>>,
  'expressionType' | 'toOperationNode'
>;

function getColumnName({ selection }: SelectionNode): string {
  if (ReferenceNode.is(selection) && ColumnNode.is(selection.column)) {
    return selection.column.column.name;
  }
  if (AliasNode.is(selection) && IdentifierNode.is(selection.alias)) {
    return selection.alias.name;
  }
  throw new Error(`aggregateRows needs named columns, but query selects a ${selection.kind}`);
}

/** Selects a query's rows as one JSON array, which parses several times faster than the rows. */
export function aggregateRows<Row>(
  database: Database,
  buildQuery: (database: Database) => JsonQuery<Row>,
) {
  // The enclosing query converts every identifier to snake_case, except these raw ones.
  const query = buildQuery(database.withoutPlugins());
  const { selections = [] } = query.toOperationNode();
  const names = selections.map(selection => sql.raw(`"${getColumnName(selection)}"`));
  return sql<Row[]>`(
    select coalesce(json_agg(result), '[]') from ${query} as result (${sql.join(names)})
  )`;
}
