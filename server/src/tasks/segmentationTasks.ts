import sharp from 'sharp';
import { createCutout } from '../modules/backgroundRemoval/createCutout';
import type { ModelSettings } from '../modules/backgroundRemoval/model';
import { type UploadTarget, writeToTarget } from '../modules/uploads/uploadTarget';

// Each image is processed once, so libvips's operation cache would only retain memory.
sharp.cache(false);

export async function storeCutout(
  { model, target }: { model: ModelSettings; target: UploadTarget },
  bytes: Uint8Array,
) {
  return writeToTarget(target, await createCutout({ bytes, model }));
}
