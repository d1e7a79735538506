import type { App } from './types';

/** Closes each keep-alive connection after its last response, so that shutdown need not time out. */
export function registerConnectionDraining(app: App): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onResponse', (_request, _reply, done) => {
    if (isClosing) {
      setImmediate(() => app.server.closeIdleConnections());
    }
    done();
  });
}
