import { favouriteListSchema } from '@surimono/contracts/favourites';
import { idSchema } from '@surimono/contracts/fields';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import type { App } from '../../http/types';
import { isTemplatePublished } from '../templates/repository';
import { deleteFavourite, insertFavourite, listFavourites } from './repository';

const writeSchema = { params: z.object({ templateId: idSchema }), response: NO_CONTENT_RESPONSE };

export function registerFavouriteRoutes(app: App, { database, configuration }: Dependencies): void {
  app.get(
    '/favourites',
    { config: { access: 'member' }, schema: { response: { 200: favouriteListSchema } } },
    ({ user }) => listFavourites(database, user.id, configuration.publicUrl),
  );

  app.put(
    '/favourites/:templateId',
    { config: { access: 'member' }, schema: writeSchema },
    async ({ user, params: { templateId } }, reply) => {
      if (!(await isTemplatePublished(database, templateId))) {
        throw new ApiError('not_found', `No published template has id ${templateId}`);
      }
      await insertFavourite(database, { userId: user.id, templateId });
      return reply.status(204).send();
    },
  );

  app.delete(
    '/favourites/:templateId',
    { config: { access: 'member' }, schema: writeSchema },
    async ({ user, params: { templateId } }, reply) => {
      await deleteFavourite(database, { userId: user.id, templateId });
      return reply.status(204).send();
    },
  );
}
