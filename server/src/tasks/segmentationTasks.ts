import sharp from 'sharp';
import { createCutout } from '../modules/backgroundRemoval/createCutout';
import { type UploadTarget, writeToTarget } from '../modules/uploads/uploadTarget';

// Each image is processed once, so libvips's operation cache would only retain memory.
sharp.cache(false);

export async function storeCutout(
  input: Parameters<typeof createCutout>[0] & { target: UploadTarget },
) {
  return writeToTarget(input.target, await createCutout(input));
}
