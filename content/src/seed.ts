import { seedEssentials } from './essentials/seedEssentials';
import { seedImages } from './images/seedImages';
import { seedMaterials } from './materials/seedMaterials';
import type { SeedContext } from './seedContext';
import { seedFeaturedTemplates, seedTemplates } from './templates/seedTemplates';

/** Featured templates come first, so that their previews render during the slower stages. */
const CONTENT_STAGES: ((context: SeedContext) => Promise<void>)[] = [
  seedFeaturedTemplates,
  seedMaterials,
  seedImages,
  seedTemplates,
];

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
