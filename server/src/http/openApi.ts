import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@surimono/contracts/errors';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../package.json';
import type { App } from './types';

/** Serves `/openapi.json`, which describes the routes that are registered after this call. */
export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Surimono API', version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: route =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...route.schema,
          security: route.route.config?.access === 'public' ? [] : [{ bearerToken: [] }],
          response: { ...(route.schema?.response as object), '4xx': errorResponseSchema },
        },
      }),
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
