import { storagePathSchema } from '@surimono/contracts/fields';
import { mediaQuerySchema } from '@surimono/contracts/uploads';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { getContentType } from '../../adapters/storage';
import type { Dependencies } from '../../dependencies';
import { authenticateRequest } from '../../http/accessControl';
import { ApiError } from '../../http/apiError';
import type { App } from '../../http/types';
import { isCatalogPath, isValidFilePath } from './paths';
import { canReadPrivateFile, readRendition } from './service';

const PUBLIC_CACHE_HEADERS = { 'cache-control': 'public, max-age=31536000, immutable' };
const PRIVATE_CACHE_HEADERS = {
  'cache-control': 'private, max-age=86400',
  vary: 'Origin, Authorization',
};

export function registerMediaRoutes(app: App, dependencies: Dependencies): void {
  async function isEntitled(request: FastifyRequest, storagePath: string): Promise<boolean> {
    const user = await authenticateRequest(dependencies.database, request);
    return isValidFilePath(storagePath) && canReadPrivateFile(dependencies, user, storagePath);
  }

  app.get(
    '/media/*',
    {
      // Only catalog files are public; the handler authenticates a request for any other.
      config: { access: 'public' },
      schema: { params: z.object({ '*': storagePathSchema }), querystring: mediaQuerySchema },
    },
    async (request, reply) => {
      const storagePath = request.params['*'];
      const { rendition } = request.query;
      const isPublic = isCatalogPath(storagePath);
      const file =
        (isPublic || (await isEntitled(request, storagePath))) &&
        (rendition
          ? await readRendition(dependencies, storagePath, rendition)
          : await dependencies.storage.openFile(storagePath));
      if (!file) {
        throw new ApiError('not_found', 'No file has this storage path');
      }
      return reply
        .type(rendition ? 'image/webp' : getContentType(storagePath))
        .header('content-length', file.byteLength)
        .headers(isPublic ? PUBLIC_CACHE_HEADERS : PRIVATE_CACHE_HEADERS)
        .send('stream' in file ? file.stream : file);
    },
  );
}
