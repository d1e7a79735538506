import type { BackgroundRemovalRequest } from '@surimono/contracts/backgroundRemoval';
import type { UserUpload } from '@surimono/contracts/uploads';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { isCatalogPath } from '../media/paths';
import { findOwnedUpload } from '../uploads/repository';
import { storeUpload } from '../uploads/service';

const RASTER_EXTENSION_PATTERN = /\.(jpe?g|png|webp)$/;

async function readSourceImage(
  { database, storage }: Dependencies,
  ownerId: string,
  source: BackgroundRemovalRequest,
): Promise<Uint8Array> {
  if ('uploadId' in source) {
    const upload = await findOwnedUpload(database, ownerId, source.uploadId);
    const bytes = upload?.purpose === 'image' && (await storage.readFile(upload.storagePath));
    if (!bytes) {
      throw new ApiError(
        'upload_not_found',
        `The caller has no upload with purpose image and id ${source.uploadId}`,
      );
    }
    return bytes;
  }
  const { storagePath } = source;
  const isImage = isCatalogPath(storagePath) && RASTER_EXTENSION_PATTERN.test(storagePath);
  const bytes = isImage && (await storage.readFile(storagePath));
  if (!bytes) {
    throw new ApiError('not_found', `The catalog has no image at "${storagePath}"`);
  }
  return bytes;
}

/** Stores a copy of the source without its background. Aborting `controller` cancels the work. */
export async function removeBackground(
  dependencies: Dependencies,
  ownerId: string,
  source: BackgroundRemovalRequest,
  controller: AbortController,
): Promise<UserUpload> {
  const { segmenter, configuration } = dependencies;
  const { timeoutMs } = configuration.segmentation;
  segmenter.assertCapacity();
  const timer = setTimeout(() => {
    const message = `Background removal exceeded ${timeoutMs} ms`;
    controller.abort(new ApiError('background_removal_timeout', message));
  }, timeoutMs);
  try {
    const bytes = await readSourceImage(dependencies, ownerId, source);
    return await storeUpload(
      dependencies,
      { ownerId, purpose: 'image', bgRemoved: true, idempotencyKey: null },
      target => segmenter.removeBackground(bytes, target, controller.signal),
    );
  } catch (error) {
    throw controller.signal.reason ?? error;
  } finally {
    clearTimeout(timer);
  }
}
