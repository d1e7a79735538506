import type { Design, DesignChanges } from '@surimono/contracts/designs';
import type { Page } from '@surimono/contracts/paging';
import { type Selectable, sql } from 'kysely';
import { prepareLookup } from '../../database/batchedLookup';
import type { Database, Transaction } from '../../database/connection';
import { selectPage } from '../../database/selectPage';
import type { Tables } from '../../database/tables';
import { ApiError } from '../../http/apiError';

export type DesignRow = Selectable<Tables['designs']>;

export type DesignKey = Pick<DesignRow, 'id' | 'ownerId'>;

const PAGE_SIZE = 20;

export function toDesign(row: DesignRow): Design {
  return {
    id: row.id,
    ownerId: row.ownerId,
    formatId: row.formatId,
    variantId: row.variantId,
    title: row.title,
    documentJson: row.documentJson,
    documentHash: row.documentHash,
    thumbnailPath: row.thumbnailPath,
    favourite: row.favourite,
    conflictSourceId: row.conflictSourceId,
    updatedAt: row.updatedAt.toISOString(),
  };
}

export function createDesignNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `Design ${id} does not exist`);
}

const selectDesign = prepareLookup(['uuid', 'uuid'], (database, id, ownerId) =>
  database.selectFrom('designs').selectAll().where('id', '=', id).where('ownerId', '=', ownerId),
);

export async function findDesign(database: Database, { id, ownerId }: DesignKey) {
  const [row] = await selectDesign(database, id, ownerId);
  return row;
}

export function findTombstone(database: Database, { id, ownerId }: DesignKey) {
  return database
    .selectFrom('designTombstones')
    .selectAll()
    .where(expression => expression.and({ id, ownerId }))
    .executeTakeFirst();
}

export function listDesigns(
  database: Database,
  ownerId: string,
  page: number,
): Promise<Page<Design>> {
  const query = database
    .selectFrom('designs')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('updatedAt', 'desc')
    .orderBy('id');
  return selectPage(query, { page, pageSize: PAGE_SIZE }, toDesign);
}

/**
 * Returns the owner's next change number, and holds the counter's row lock until the transaction
 * ends. Writes to one owner's designs are therefore serial, and their numbers follow commit order.
 */
export async function allocateChangeNumber(transaction: Transaction, ownerId: string) {
  const { changeNumber } = await transaction
    .insertInto('designChangeCounters')
    .columns(['ownerId', 'changeNumber'])
    // Locking the user first rules out a deadlock with the deletion of the account.
    .expression(
      transaction
        .selectFrom('users')
        .select(['id', sql.lit(1).as('changeNumber')])
        .where('id', '=', ownerId)
        .forKeyShare(),
    )
    .onConflict(conflict =>
      conflict
        .column('ownerId')
        .doUpdateSet({ changeNumber: sql`design_change_counters.change_number + 1` }),
    )
    .returning('changeNumber')
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', 'The account was deleted'));
  return changeNumber;
}

/** Inserts or replaces a design. Throws `not_found` if its id is another member's. */
export async function writeDesign(transaction: Transaction, row: DesignRow): Promise<void> {
  const { id, ownerId, ...fields } = row;
  await transaction
    .insertInto('designs')
    .values({ ...row, documentJson: JSON.stringify(row.documentJson) })
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(
          Object.fromEntries(Object.keys(fields).map(name => [name, sql.ref(`excluded.${name}`)])),
        )
        .where('designs.ownerId', '=', ownerId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => createDesignNotFoundError(id));
}

export function listDesignChanges(
  database: Database,
  ownerId: string,
  cursor: number,
): Promise<DesignChanges> {
  // Both tables are read in one snapshot, or a change between the reads could be skipped.
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async transaction => {
      const designs = await transaction
        .selectFrom('designs')
        .selectAll()
        .where('ownerId', '=', ownerId)
        .where('changeNumber', '>', cursor)
        .orderBy('changeNumber')
        .limit(PAGE_SIZE + 1)
        .execute();
      const [firstOmittedDesign] = designs.splice(PAGE_SIZE);
      const tombstones = await transaction
        .selectFrom('designTombstones')
        .select(['id', 'changeNumber'])
        .where('ownerId', '=', ownerId)
        .where('changeNumber', '>', cursor)
        .where('changeNumber', '<', firstOmittedDesign?.changeNumber ?? Number.MAX_SAFE_INTEGER)
        .orderBy('changeNumber')
        .execute();
      return {
        designs: designs.map(toDesign),
        deletedIds: tombstones.map(({ id }) => id),
        cursor: Math.max(
          designs.at(-1)?.changeNumber ?? cursor,
          tombstones.at(-1)?.changeNumber ?? cursor,
        ),
        hasMore: firstOmittedDesign !== undefined,
      };
    });
}

export async function findUploadsInDesigns(database: Database, storagePaths: string[]) {
  const { rows } = await sql<{ path: string }>`
    select path from unnest(${storagePaths}::text[]) as path
    where exists (select from designs where thumbnail_path = path or upload_paths @> array[path])
  `.execute(database);
  return rows.map(({ path }) => path);
}
