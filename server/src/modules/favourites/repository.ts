import type { Favourite } from '@surimono/contracts/favourites';
import type { Database } from '../../database/connection';
import { selectPublishedTemplates, toTemplate } from '../templates/repository';

type FavouriteKey = Pick<Favourite, 'userId' | 'templateId'>;

export async function listFavourites(
  database: Database,
  userId: string,
  publicUrl: string,
): Promise<Favourite[]> {
  const rows = await selectPublishedTemplates(database)
    .innerJoin('favourites', 'favourites.templateId', 'templates.id')
    .select('favourites.createdAt')
    .where('userId', '=', userId)
    .orderBy('favourites.createdAt', 'desc')
    .execute();
  return rows.map(row => ({
    userId,
    templateId: row.id,
    createdAt: row.createdAt.toISOString(),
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
