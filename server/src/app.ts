import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { MAX_UPLOAD_BYTES } from '@surimono/contracts/uploads';
import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies';
import { registerAccessControl } from './http/accessControl';
import { registerConnectionDraining } from './http/connectionDraining';
import { handleError, handleNotFound } from './http/errorHandler';
import { registerJsonParser } from './http/jsonParser';
import { registerOpenApi } from './http/openApi';
import type { App } from './http/types';

/** Long enough for a 20 MB upload over a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 5 * 60_000;
const PREFLIGHT_CACHE_SECONDS = 7200;

export async function createApp(dependencies: Dependencies): Promise<App> {
  const { corsOrigins } = dependencies.configuration;
  const app = Fastify({
    loggerInstance: dependencies.logger,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  registerJsonParser(app);
  registerConnectionDraining(app);

  await app.register(helmet, {
    // Credentials are bearer tokens, which another origin's page cannot cause to be sent.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: { imgSrc: ["'self'", 'data:', 'blob:'], upgradeInsecureRequests: null },
    },
  });
  await app.register(cors, {
    origin: corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  await app.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 20 } });

  registerAccessControl(app, dependencies.database);
  await registerOpenApi(app);
  for (const area of dependencies.areas) {
    await app.register(async scope => area.registerRoutes(scope.withTypeProvider(), dependencies));
  }
  return app;
}
