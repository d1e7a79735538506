import { RENDITION_EDGE_PX } from '@surimono/contracts/uploads';
import type { DesignDocument } from '@surimono/document';
import { createNodeFontRegistry } from '@surimono/fonts/node';
import { createNodeRenderer } from '@surimono/renderer/node';
import sharp from 'sharp';
import { encodeRenditions } from '../modules/media/renditions';

const fonts = createNodeFontRegistry();

/** Renders a template's preview. `images` has the bytes of each `imageRef`, or null if missing. */
export async function renderPreview(input: {
  document: DesignDocument;
  images: ReadonlyMap<string, Uint8Array | null>;
}) {
  const renderer = await createNodeRenderer({
    fonts,
    async readImage(imageRef) {
      const bytes = input.images.get(imageRef);
      if (!bytes) {
        throw new Error(`No file has storage path ${imageRef}`);
      }
      return bytes;
    },
  });
  const { data, width, height } = await renderer.renderPixels(input.document, {
    maxSidePx: RENDITION_EDGE_PX.proxy,
  });
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  return {
    renditions: await encodeRenditions(image),
    bytes: await image.webp({ quality: 90, smartSubsample: true, effort: 2 }).toBuffer(),
  };
}
