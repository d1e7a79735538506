import { photoAssetSchema } from '@surimono/contracts/assets';
import { getBuiltInImage } from '../images/builtInImages';
import { renderPhotoInput } from '../images/seedImages';
import type { SeedContext } from '../seedContext';
import type { PhotoRequest, TemplatePhoto } from './canvas/canvasTypes';

/**
 * Returns the best provider photo for `query`, or else the built-in image `imageKey`, which is
 * added to the catalog if the image stage has not reached it.
 */
export async function getTemplatePhoto(
  { catalog, scope }: Pick<SeedContext, 'catalog' | 'scope'>,
  { query, imageKey }: PhotoRequest,
): Promise<TemplatePhoto> {
  if (query) {
    const { items } = await catalog.searchAssets({
      kind: 'stockImage',
      source: 'provider',
      q: query,
    });
    if (items.length > 0) {
      return photoAssetSchema.parse(items[0]);
    }
  }
  const missingKeys = await catalog.findMissingAssetKeys([imageKey]);
  if (missingKeys.has(imageKey)) {
    await catalog.addPhoto(await renderPhotoInput(getBuiltInImage(imageKey), scope));
  }
  return photoAssetSchema.parse(await catalog.findAsset(imageKey));
}
