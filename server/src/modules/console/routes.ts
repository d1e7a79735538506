import fastifyStatic from '@fastify/static';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import type { App } from '../../http/types';

const DEFAULT_DIRECTORY = fileURLToPath(new URL('../../../../console/dist', import.meta.url));

/** Serves the staff console's build. Its files are public; the routes that it calls are not. */
export async function registerConsoleRoutes(
  app: App,
  buildDirectory = DEFAULT_DIRECTORY,
): Promise<void> {
  if (!existsSync(buildDirectory)) {
    app.log.info('The console is not built, so /console is not served');
    return;
  }
  await app.register(fastifyStatic, { root: path.resolve(buildDirectory), serve: false });

  app.get('/console', { config: { access: 'public' }, schema: { hide: true } }, (_request, reply) =>
    reply.redirect('/console/'),
  );

  app.get(
    '/console/*',
    { config: { access: 'public' }, schema: { hide: true, params: z.object({ '*': z.string() }) } },
    (request, reply) => {
      const filePath = request.params['*'];
      if (filePath.startsWith('assets/')) {
        return reply.sendFile(filePath, { maxAge: '1y', immutable: true });
      }
      // A path without an extension is one of the console's own routes.
      return reply.sendFile(path.extname(filePath) ? filePath : 'index.html');
    },
  );
}
