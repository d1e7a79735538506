import { type Rendition, RENDITION_EDGE_PX, renditionSchema } from '@surimono/contracts/uploads';
import sharp, { type Sharp } from 'sharp';
import type { Storage } from '../../adapters/storage';
import { getRenditionPath } from './paths';

export type Renditions = Record<Rendition, Uint8Array>;

export function limitLongEdge(image: Sharp, edgePx: number): Sharp {
  return image.resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true });
}

function resizeToWebp(image: Sharp, rendition: Rendition): Promise<Uint8Array> {
  return limitLongEdge(image.clone(), RENDITION_EDGE_PX[rendition])
    .webp({ quality: 82, effort: 2 })
    .toBuffer();
}

export function encodeRendition(input: { bytes: Uint8Array; rendition: Rendition }) {
  return resizeToWebp(sharp(input.bytes).autoOrient(), input.rendition);
}

export async function encodeRenditions(image: Sharp): Promise<Renditions> {
  const [thumbnail, proxy] = await Promise.all([
    resizeToWebp(image, 'thumbnail'),
    resizeToWebp(image, 'proxy'),
  ]);
  return { thumbnail, proxy };
}

/** Stores an image with its renditions. */
export async function writeImage(
  storage: Storage,
  storagePath: string,
  { bytes, renditions }: { bytes: Uint8Array; renditions: Renditions },
): Promise<void> {
  await Promise.all([
    storage.writeFile(storagePath, bytes),
    ...renditionSchema.options.map(rendition =>
      storage.writeFile(getRenditionPath(storagePath, rendition), renditions[rendition]),
    ),
  ]);
}
