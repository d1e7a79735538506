import {
  createLayer,
  getCoverCrop,
  type IllustrationLayer,
  type ImageLayer,
  positionCrop,
} from '@surimono/document';
import { getCatalogId } from '@surimono/server/modules/catalog/ids';
import type {
  ArtOptions,
  ArtReference,
  LayerFrame,
  PhotoOptions,
  PhotoRequest,
  TemplateResources,
} from './canvasTypes';

/** Centers a material in the frame at the largest size that fits, unless it stretches or tiles. */
export function createArtLayer(
  art: ArtReference,
  { stretches, alignsBottom, ...fields }: LayerFrame & ArtOptions,
  { getMaterial }: TemplateResources,
): IllustrationLayer {
  const [key, ...colours] = typeof art === 'string' ? [art] : art;
  const { artwork } = getMaterial(key);
  const scale = Math.min(fields.w / artwork.width, fields.h / artwork.height);
  const { w, h } =
    stretches || fields.tiling ? fields : { w: artwork.width * scale, h: artwork.height * scale };
  return createLayer('illustration', {
    ...fields,
    x: fields.x + (fields.w - w) / 2,
    y: fields.y + (fields.h - h) * (alignsBottom ? 1 : 0.5),
    w,
    h,
    assetId: getCatalogId('asset', key),
    artwork,
    colours: artwork.palette.map((color, index) => colours[index] ?? color),
  });
}

/** Crops the requested photo to cover the frame. */
export async function createPhotoLayer(
  request: PhotoRequest,
  fields: LayerFrame & PhotoOptions,
  { getPhoto }: TemplateResources,
): Promise<ImageLayer> {
  const { id, source, storagePath, widthPx, heightPx, credit } = await getPhoto(request);
  const sourceSize = { width: widthPx, height: heightPx };
  const focus = source === 'provider' ? request.photoFocus : request.imageFocus;
  return createLayer('image', {
    ...fields,
    assetId: id,
    credit,
    imageRef: storagePath,
    sourceSize,
    crop: positionCrop(getCoverCrop(sourceSize, fields), { x: 0.5, y: 0.5, ...focus }),
  });
}
