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
import { CATALOG_READ_CONFIG } from '../catalog/responseCache';
import { findTemplateDetail, listTemplateSections } from './repository';
import { searchTemplates } from './service';

export function registerTemplateRoutes(app: App, { database, configuration }: Dependencies): void {
  app.get(
    '/templates',
    {
      config: CATALOG_READ_CONFIG,
      schema: { querystring: templateQuerySchema, response: { 200: templatePageSchema } },
    },
    ({ query }) => searchTemplates(database, query, configuration.publicUrl),
  );

  app.get(
    '/templates/sections',
    { config: CATALOG_READ_CONFIG, schema: { response: { 200: templateSectionListSchema } } },
    () => listTemplateSections(database, configuration.publicUrl),
  );

  app.get(
    '/templates/:id',
    {
      config: CATALOG_READ_CONFIG,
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
