import { seedEssentials } from '@surimono/content/essentials/seedEssentials';
import { seedContent } from '@surimono/content/seed';
import type { SeedContext } from '@surimono/content/seedContext';
import { seedCoverTemplates } from '@surimono/content/templates/seedTemplates';
import { createCatalogService } from '@surimono/server/modules/catalog/service';
import type { Stores } from '@surimono/server/stores';
import { seedSamplePhotos } from './samplePhotos/seedSamplePhotos';

/** `reportProgress` throws once the stack is stopping, which ends the seed. */
export type DevSeedOptions = Omit<SeedContext, 'catalog'>;

/** Seeds what the app cannot start without. */
export function seedDevEssentials(stores: Stores): Promise<void> {
  return seedEssentials(createCatalogService(stores));
}

/** Seeds a template for each row of Home, the sample photos that fill the others, and the rest. */
export async function seedDevContent(stores: Stores, options: DevSeedOptions): Promise<void> {
  const context = { ...options, catalog: createCatalogService(stores) };
  await seedCoverTemplates(context);
  await seedSamplePhotos(context);
  await seedContent(context);
}
