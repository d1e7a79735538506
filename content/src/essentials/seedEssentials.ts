import type { CatalogService } from '@surimono/server/modules/catalog/service';
import { EFFECT_PRESETS } from '../effects/effectPresets';
import { DIGITAL_FORMATS } from './digitalFormats';
import { PHOTO_TOPICS } from './photoTopics';
import { PRODUCTS } from './products';
import { listSynonymGroups } from './synonyms/synonymGroups';

/** Adds what the app needs before a design can be made. */
export async function seedEssentials(catalog: CatalogService): Promise<void> {
  await catalog.addDigitalFormats(DIGITAL_FORMATS);
  for (const product of PRODUCTS) {
    await catalog.addProduct(product);
  }
  await catalog.addSynonyms(listSynonymGroups());
  await catalog.addCategories(PHOTO_TOPICS);
  await catalog.addEffectPresets(EFFECT_PRESETS);
}
