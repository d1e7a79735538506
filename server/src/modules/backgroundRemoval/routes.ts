import { backgroundRemovalRequestSchema } from '@surimono/contracts/backgroundRemoval';
import { uploadSchema } from '@surimono/contracts/uploads';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import type { App } from '../../http/types';
import { removeBackground } from './service';

export function registerBackgroundRemovalRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/images/remove-background',
    {
      config: { access: 'member' },
      schema: {
        description: 'Returns a new upload. Closing the connection cancels the request.',
        body: backgroundRemovalRequestSchema,
        response: { 200: uploadSchema },
      },
    },
    (request, reply) => {
      const controller = new AbortController();
      reply.raw.once('close', () =>
        controller.abort(new ApiError('invalid_request', 'The client closed the connection')),
      );
      return removeBackground(dependencies, request.user.id, request.body, controller);
    },
  );
}
