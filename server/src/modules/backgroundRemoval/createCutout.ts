import { MAX_IMAGE_EDGE_PX } from '@surimono/contracts/uploads';
import type { InferenceSession } from 'onnxruntime-node';
import sharp from 'sharp';
import { limitLongEdge } from '../media/renditions';
import { readPixels } from '../uploads/decodedImage';
import { encodeUpload, type ProcessedUpload } from '../uploads/encodeUpload';
import { applyMatte } from './applyMatte';
import { createMatteGuide } from './matteGuide';
import { loadModel, type ModelSettings, predictMask } from './model';

interface CutoutInput {
  /** A stored image, which is upright and sRGB. */
  bytes: Uint8Array;
  model: ModelSettings;
}

let session: InferenceSession | undefined;

/** Removes the background of an image. The process loads its model on the first call. */
export async function createCutout({ bytes, model }: CutoutInput): Promise<ProcessedUpload> {
  session ??= await loadModel(model);
  const { inputSizePx } = model;

  async function predictGuide(loadedSession: InferenceSession) {
    const rgb = await sharp(bytes)
      .flatten({ background: 'white' })
      .resize(inputSizePx, inputSizePx, { fit: 'fill' })
      .raw()
      .toBuffer();
    const mask = await predictMask(loadedSession, rgb, inputSizePx);
    return createMatteGuide(rgb, mask, inputSizePx);
  }

  // The full image is decoded on libuv's threads while inference blocks this one.
  const [guide, image] = await Promise.all([
    predictGuide(session),
    readPixels(limitLongEdge(sharp(bytes), MAX_IMAGE_EDGE_PX).ensureAlpha()),
  ]);
  const { buffer, byteOffset, length } = image.pixels;
  applyMatte(new Uint8ClampedArray(buffer, byteOffset, length), image, guide);
  return encodeUpload(image, 'png');
}
