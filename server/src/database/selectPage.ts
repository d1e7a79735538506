import { createPage, type Page } from '@surimono/contracts/paging';
import type { SelectQueryBuilder, Simplify } from 'kysely';

/** Runs one page of `query`, whose order must be total, and maps its rows with `toItem`. */
export async function selectPage<Schema, Table extends keyof Schema, Row, Item>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { page, pageSize }: { page: number; pageSize: number },
  toItem: (row: Simplify<Row>) => Item,
): Promise<Page<Item>> {
  const rows = await query
    .offset((page - 1) * pageSize)
    .limit(pageSize + 1)
    .execute();
  return createPage(
    rows.map(row => toItem(row)),
    page,
    pageSize,
  );
}
