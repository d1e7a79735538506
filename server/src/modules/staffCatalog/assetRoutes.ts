import { idParamsSchema } from '@surimono/contracts/fields';
import {
  artworkPreviewSchema,
  assetChangesSchema,
  newAssetSchema,
  staffAssetPageSchema,
  staffAssetQuerySchema,
} from '@surimono/contracts/staff/assets';
import type { Dependencies } from '../../dependencies';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import type { App } from '../../http/types';
import { readUploadedFile } from '../../http/uploadedFile';
import { createProcessPool } from '../../processPool/createProcessPool';
import type * as artworkTasks from '../../tasks/artworkTasks';
import { convertArtworkToSvg } from '../artwork/convertArtworkToSvg';
import { addUploadedAsset, editAsset, searchStaffAssets } from './assets';

export function registerStaffAssetRoutes(app: App, dependencies: Dependencies): void {
  const { database, configuration } = dependencies;
  const config = { access: 'staff' } as const;
  // Converting a large SVG would block the event loop.
  const artworkPool = createProcessPool<typeof artworkTasks>('artworkTasks', {
    processCount: 1,
    maxQueueLength: 24,
  });
  app.addHook('onClose', () => artworkPool.close());
  const convertSvgFile = (bytes: Buffer) => artworkPool.run('convertSvgFile', bytes);

  app.get(
    '/staff/assets',
    {
      config,
      schema: { querystring: staffAssetQuerySchema, response: { 200: staffAssetPageSchema } },
    },
    ({ query }) => searchStaffAssets(database, query, configuration.publicUrl),
  );

  app.post(
    '/staff/assets/preview',
    { config, schema: { response: { 200: artworkPreviewSchema } } },
    async request => {
      const artwork = await convertSvgFile(await readUploadedFile(request));
      return { svg: convertArtworkToSvg(artwork), palette: artwork.palette };
    },
  );

  app.post(
    '/staff/assets',
    { config, schema: { querystring: newAssetSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      await addUploadedAsset(
        dependencies,
        request.query,
        await readUploadedFile(request),
        convertSvgFile,
      );
      return reply.status(204).send();
    },
  );

  app.put(
    '/staff/assets/:id',
    {
      config,
      schema: { params: idParamsSchema, body: assetChangesSchema, response: NO_CONTENT_RESPONSE },
    },
    async ({ params, body }, reply) => {
      await editAsset(database, params.id, body);
      return reply.status(204).send();
    },
  );
}
