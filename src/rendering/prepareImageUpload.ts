import { MAX_IMAGE_EDGE_PX } from '@surimono/contracts/uploads';
import type { SizePx } from '@surimono/document';
import type { ImageCodec } from '@surimono/renderer';

const JPEG_QUALITY = 92;

/** Reduces an image to the upload limit. `size` is null for a file that only the server can decode. */
export async function prepareImageUpload(
  codec: ImageCodec,
  bytes: Uint8Array,
): Promise<{ bytes: Uint8Array; size: SizePx | null }> {
  const image = await codec.decodeImage(bytes, MAX_IMAGE_EDGE_PX).catch(() => null);
  if (!image) {
    return { bytes, size: null };
  }
  try {
    const size = { width: image.width(), height: image.height() };
    if (Math.max(size.width, size.height) < MAX_IMAGE_EDGE_PX) {
      return { bytes, size };
    }
    const isJpeg = bytes[0] === 0xff && bytes[1] === 0xd8;
    return { bytes: await codec.encodeImage(image, isJpeg ? 'jpeg' : 'png', JPEG_QUALITY), size };
  } finally {
    image.dispose();
  }
}
