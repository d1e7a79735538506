import { loadFontFile } from '@surimono/fonts/node';
import path from 'node:path';
import type { Connect, Plugin } from 'vite';

function registerRoutes({ middlewares }: { middlewares: Connect.Server }) {
  middlewares.use('/fonts', (request, response, next) => {
    loadFontFile(path.basename(request.url ?? '')).then(
      bytes => response.setHeader('Cache-Control', 'max-age=86400').end(bytes),
      next,
    );
  });
  middlewares.use('/oauth-redirect', (_request, response) => {
    response.setHeader('Content-Type', 'text/html').end();
  });
}

/** Serves what a phone has built in: the bundled fonts and the sign-in redirect target. */
export const deviceRoutesPlugin: Plugin = {
  name: 'device-routes',
  configureServer: registerRoutes,
  configurePreviewServer: registerRoutes,
};
