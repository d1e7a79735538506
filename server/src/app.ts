import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { MAX_UPLOAD_BYTES } from '@surimono/contracts/uploads';
import Fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies';
import { registerAccessControl } from './http/accessControl';
import { registerConnectionDraining } from './http/connectionDraining';
import { handleError, handleNotFound } from './http/errorHandler';
import { registerJsonParser } from './http/jsonParser';
import { registerOpenApi } from './http/openApi';
import { RequestLogController } from './http/requestLog';
import { compileRequestValidator } from './http/requestValidator';
import { compileResponseSerializer } from './http/responseSerializer';
import { registerSecurityHeaders } from './http/securityHeaders';
import type { App } from './http/types';

/** Long enough for a 20 MB upload over a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 5 * 60_000;
const PREFLIGHT_CACHE_SECONDS = 7200;

export async function createApp(dependencies: Dependencies): Promise<App> {
  const { corsOrigins } = dependencies.configuration;
  const app = Fastify({
    loggerInstance: dependencies.logger,
    logController: new RequestLogController(),
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(compileRequestValidator);
  app.setSerializerCompiler(compileResponseSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  registerJsonParser(app);
  registerConnectionDraining(app);
  registerSecurityHeaders(app);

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
