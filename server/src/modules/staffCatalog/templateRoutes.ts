import { idParamsSchema } from '@surimono/contracts/fields';
import {
  newTemplateSchema,
  staffTemplatePageSchema,
  templateChangesSchema,
} from '@surimono/contracts/staff/templates';
import { templateQuerySchema } from '@surimono/contracts/templates';
import type { Dependencies } from '../../dependencies';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import type { App } from '../../http/types';
import { updateTemplate } from '../templates/service';
import { findPublication, resolvePublication } from './publicationState';
import { createTemplateFromDesign, searchStaffTemplates } from './templates';

export function registerStaffTemplateRoutes(app: App, dependencies: Dependencies): void {
  const { database } = dependencies;
  const config = { access: 'staff' } as const;

  app.get(
    '/staff/templates',
    {
      config,
      schema: { querystring: templateQuerySchema, response: { 200: staffTemplatePageSchema } },
    },
    ({ query }) => searchStaffTemplates(database, query),
  );

  app.post(
    '/staff/templates',
    { config, schema: { body: newTemplateSchema, response: NO_CONTENT_RESPONSE } },
    async ({ user, body }, reply) => {
      await createTemplateFromDesign(dependencies, user.id, body);
      return reply.status(204).send();
    },
  );

  app.put(
    '/staff/templates/:id',
    {
      config,
      schema: {
        params: idParamsSchema,
        body: templateChangesSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ params: { id }, body }, reply) => {
      const { title, titleJa, tags } = body;
      const publication = resolvePublication(
        body,
        await findPublication(database, 'templates', id),
      );
      await updateTemplate(database, id, { title, titleJa, tags, ...publication });
      return reply.status(204).send();
    },
  );
}
