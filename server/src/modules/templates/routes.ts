import { idParamsSchema } from '@surimono/contracts/fields';
import {
  templateDetailSchema,
  templatePageSchema,
  templateQuerySchema,
  templateSectionListSchema,
} from '@surimono/contracts/templates';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import type { App } from '../../http/types';
import { findTemplateDetail, listTemplateSections } from './repository';
import { searchTemplates } from './service';

export function registerTemplateRoutes(app: App, { database, configuration }: Dependencies): void {
  app.get(
    '/templates',
    {
      config: { access: 'member' },
      schema: { querystring: templateQuerySchema, response: { 200: templatePageSchema } },
    },
    ({ query }) => searchTemplates(database, query, configuration.publicUrl),
  );

  app.get(
    '/templates/sections',
    { config: { access: 'member' }, schema: { response: { 200: templateSectionListSchema } } },
    () => listTemplateSections(database, configuration.publicUrl),
  );

  app.get(
    '/templates/:id',
    {
      config: { access: 'member' },
      schema: { params: idParamsSchema, response: { 200: templateDetailSchema } },
    },
    async ({ params }) => {
      const template = await findTemplateDetail(database, params.id, configuration.publicUrl);
      if (!template) {
        throw new ApiError('not_found', `No published template has id ${params.id}`);
      }
      return template;
    },
  );
}
