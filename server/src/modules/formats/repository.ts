import type { Format } from '@surimono/contracts/formats';
import type { Database } from '../../database/connection';
import { getCatalogId } from '../catalog/ids';

export function listFormats(database: Database): Promise<Format[]> {
  return database.selectFrom('formats').selectAll().orderBy('position').execute();
}

export function findFormat(database: Database, id: string): Promise<Format | undefined> {
  return database.selectFrom('formats').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function insertFormats(
  database: Database,
  formats: readonly Omit<Format, 'id'>[],
): Promise<void> {
  await database
    .insertInto('formats')
    .values(formats.map(format => ({ ...format, id: getCatalogId('format', format.key) })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
