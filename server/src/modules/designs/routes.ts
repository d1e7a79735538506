import {
  deleteDesignQuerySchema,
  designChangesQuerySchema,
  designChangesSchema,
  designSchema,
  saveDesignRequestSchema,
  saveDesignResponseSchema,
  setDesignFavouriteRequestSchema,
} from '@surimono/contracts/designs';
import { idParamsSchema } from '@surimono/contracts/fields';
import { createPageSchema, pageQuerySchema } from '@surimono/contracts/paging';
import type { User } from '@surimono/contracts/users';
import { MAX_DOCUMENT_BYTES } from '@surimono/document';
import type { Dependencies } from '../../dependencies';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import type { App } from '../../http/types';
import { type DesignKey, listDesignChanges, listDesigns } from './repository';
import { saveDesign } from './saveDesign';
import { deleteDesign, getDesign, setDesignFavourite } from './service';

/** The byte allowance for the fields beside `documentJson`. */
const ENVELOPE_BYTES = 64 * 1024;

function getDesignKey({ params, user }: { params: { id: string }; user: User }): DesignKey {
  return { id: params.id, ownerId: user.id };
}

export function registerDesignRoutes(app: App, dependencies: Dependencies): void {
  const { database } = dependencies;

  app.get(
    '/designs',
    {
      config: { access: 'member' },
      schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(designSchema) } },
    },
    request => listDesigns(database, request.user.id, request.query.page),
  );

  app.get(
    '/designs/changes',
    {
      config: { access: 'member' },
      schema: { querystring: designChangesQuerySchema, response: { 200: designChangesSchema } },
    },
    request => listDesignChanges(database, request.user.id, request.query.cursor),
  );

  app.get(
    '/designs/:id',
    {
      config: { access: 'member' },
      schema: { params: idParamsSchema, response: { 200: designSchema } },
    },
    request => getDesign(database, getDesignKey(request)),
  );

  app.put(
    '/designs/:id',
    {
      config: { access: 'member' },
      bodyLimit: MAX_DOCUMENT_BYTES + ENVELOPE_BYTES,
      schema: {
        params: idParamsSchema,
        body: saveDesignRequestSchema,
        response: { 200: saveDesignResponseSchema },
      },
    },
    request => saveDesign(database, getDesignKey(request), request.body),
  );

  app.put(
    '/designs/:id/favourite',
    {
      config: { access: 'member' },
      schema: {
        params: idParamsSchema,
        body: setDesignFavouriteRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await setDesignFavourite(database, getDesignKey(request), request.body.favourite);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/designs/:id',
    {
      config: { access: 'member' },
      schema: {
        params: idParamsSchema,
        querystring: deleteDesignQuerySchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await deleteDesign(dependencies, getDesignKey(request), request.query);
      return reply.status(204).send();
    },
  );
}
