import { idParamsSchema } from '@surimono/contracts/fields';
import { createPageSchema, pageQuerySchema } from '@surimono/contracts/paging';
import { uploadQuerySchema, uploadSchema } from '@surimono/contracts/uploads';
import { crc32 } from 'node:zlib';
import type { Dependencies } from '../../dependencies';
import { getIdempotencyKey, idempotencyHeadersSchema } from '../../http/idempotency';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import type { App } from '../../http/types';
import { readUploadedChunks } from '../../http/uploadedFile';
import { listLibraryUploads, removeLibraryUpload } from './repository';
import { createUpload } from './service';

export function registerUploadRoutes(app: App, dependencies: Dependencies): void {
  const { database, imagePool } = dependencies;

  app.post(
    '/uploads',
    {
      config: { access: 'member' },
      schema: {
        description: 'Stores the multipart field `file`.',
        querystring: uploadQuerySchema,
        headers: idempotencyHeadersSchema,
        response: { 200: uploadSchema },
      },
    },
    async request => {
      imagePool.assertCapacity();
      const { purpose } = request.query;
      const chunks = await readUploadedChunks(request);
      const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
      const checksum = chunks.reduce((value, chunk) => crc32(chunk, value), 0);
      const idempotencyKey = getIdempotencyKey(request, [purpose, byteCount, checksum]);
      return createUpload(dependencies, chunks, {
        ownerId: request.user.id,
        purpose,
        idempotencyKey,
      });
    },
  );

  app.get(
    '/uploads',
    {
      config: { access: 'member' },
      schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(uploadSchema) } },
    },
    request => listLibraryUploads(database, request.user.id, request.query.page),
  );

  app.delete(
    '/uploads/:id',
    {
      config: { access: 'member' },
      schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await removeLibraryUpload(database, request.user.id, request.params.id);
      return reply.status(204).send();
    },
  );
}
