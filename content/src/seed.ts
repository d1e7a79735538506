import { seedEssentials } from './essentials/seedEssentials';
import { seedImages } from './images/seedImages';
import { seedMaterials } from './materials/seedMaterials';
import type { SeedContext } from './seedContext';

/** Templates come last, because they are filled with assets from the catalog. */
const CONTENT_STAGES: ((context: SeedContext) => Promise<void>)[] = [seedMaterials, seedImages];

/** Adds the starter content that is missing. Requires `seedEssentials`. */
export async function seedContent(context: SeedContext): Promise<void> {
  for (const seedStage of CONTENT_STAGES) {
    await seedStage(context);
  }
}

export async function seedCatalog(context: SeedContext): Promise<void> {
  await seedEssentials(context.catalog);
  await seedContent(context);
}
