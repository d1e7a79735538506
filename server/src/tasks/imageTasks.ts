import sharp from 'sharp';
import { processUpload } from '../modules/uploads/processUpload';
import { type UploadTarget, writeToTarget } from '../modules/uploads/uploadTarget';

// Each image is processed once, so libvips's operation cache would only retain memory.
sharp.cache(false);

export { encodeRendition } from '../modules/media/renditions';

export async function storeImage(
  input: Parameters<typeof processUpload>[0] & { target: UploadTarget },
) {
  return writeToTarget(input.target, await processUpload(input));
}
