import type { PhotoInput } from '@surimono/server/modules/catalog/inputs';
import { pMapIterable } from 'p-map';
import { STARTER_CREDIT } from '../materials/material';
import type { SeedContext, SeedScope } from '../seedContext';
import { BUILT_IN_IMAGES, type BuiltInImage } from './builtInImages';

const SMALL_SCOPE_IMAGE_COUNT = 3;
const SMALL_SCOPE_SCALE = 0.5;
/** Leaves threads of libuv's pool of four free for the API, which shares it in development. */
const RENDER_CONCURRENCY = 2;

/** Generates a built-in image as the argument of `catalog.addPhoto`. */
export async function renderPhotoInput(
  { key, name, nameJa, tags, renderJpeg }: BuiltInImage,
  scope: SeedScope,
): Promise<PhotoInput> {
  const bytes = await renderJpeg(scope === 'small' ? SMALL_SCOPE_SCALE : 1);
  return { ...STARTER_CREDIT, key, name, nameJa, tags, bytes };
}

/** Generates and stores the missing built-in images, in display order. */
export async function seedImages({ catalog, scope, reportProgress }: SeedContext): Promise<void> {
  await catalog.addCategories([
    {
      kind: 'stockImage',
      key: 'textures',
      name: 'Textures',
      nameJa: 'テクスチャ',
      keywords: ['texture'],
    },
    {
      kind: 'stockImage',
      key: 'abstract',
      name: 'Abstract',
      nameJa: '抽象・グラデ',
      keywords: ['abstract'],
    },
  ]);
  const images =
    scope === 'small' ? BUILT_IN_IMAGES.slice(0, SMALL_SCOPE_IMAGE_COUNT) : BUILT_IN_IMAGES;
  const missingKeys = await catalog.findMissingAssetKeys(images.map(({ key }) => key));
  const photos = pMapIterable(
    images.filter(({ key }) => missingKeys.has(key)),
    image => renderPhotoInput(image, scope),
    { concurrency: RENDER_CONCURRENCY },
  );
  let completedCount = 0;
  for await (const photo of photos) {
    await catalog.addPhoto(photo);
    reportProgress({
      stage: 'images',
      completedCount: ++completedCount,
      totalCount: missingKeys.size,
    });
  }
}
