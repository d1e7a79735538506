import type { Favourite } from '@surimono/contracts/favourites';
import type { RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { prepareQuery } from '../../database/preparedQuery';
import { formatTimestamp } from '../../database/time';
import { selectPublishedTemplates, toTemplate } from '../templates/repository';

type FavouriteKey = Pick<Favourite, 'userId' | 'templateId'>;

const selectFavourites = prepareQuery((database, userId: RawBuilder<string>) =>
  selectPublishedTemplates(database)
    .innerJoin('favourites', 'favourites.templateId', 'templates.id')
    .select(formatTimestamp('favourites.createdAt').as('createdAt'))
    .where('userId', '=', userId)
    .orderBy('favourites.createdAt', 'desc'),
);

export async function listFavourites(
  database: Database,
  userId: string,
  publicUrl: string,
): Promise<Favourite[]> {
  const rows = await selectFavourites(database, userId);
  return rows.map(row => ({
    userId,
    templateId: row.id,
    createdAt: row.createdAt,
    template: toTemplate(row, publicUrl),
  }));
}

export async function insertFavourite(database: Database, key: FavouriteKey): Promise<void> {
  await database
    .insertInto('favourites')
    .values(key)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteFavourite(database: Database, key: FavouriteKey): Promise<void> {
  await database
    .deleteFrom('favourites')
    .where(({ and }) => and(key))
    .execute();
}
