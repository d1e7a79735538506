import type { UploadPurpose } from '@surimono/contracts/uploads';
import sharp from 'sharp';
import { processUpload } from '../modules/uploads/processUpload';
import { type UploadTarget, writeToTarget } from '../modules/uploads/uploadTarget';

// Each image is processed once, so libvips's operation cache would only retain memory.
sharp.cache(false);

export { encodeRendition } from '../modules/media/renditions';

export async function storeImage(
  { purpose, target }: { purpose: UploadPurpose; target: UploadTarget },
  bytes: Uint8Array,
) {
  return writeToTarget(target, await processUpload({ bytes, purpose }));
}
