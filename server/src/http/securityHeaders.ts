import helmet from 'helmet';
import type { App } from './types';

const setSecurityHeaders = helmet({
  // Credentials are bearer tokens, which another origin's page cannot cause to be sent.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  contentSecurityPolicy: {
    directives: { imgSrc: ["'self'", 'data:', 'blob:'], upgradeInsecureRequests: null },
  },
});

/** Uses Helmet directly, because its Fastify plugin rebuilds the policy for every request. */
export function registerSecurityHeaders(app: App): void {
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
}
