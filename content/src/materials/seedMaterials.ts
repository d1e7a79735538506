import { setImmediate } from 'node:timers/promises';
import type { SeedContext } from '../seedContext';
import { MATERIAL_CATEGORIES } from './categories';
import { buildMaterial, type Material, type MaterialDefinition } from './material';
import { loadMaterialLibrary } from './materialLibrary';

const BATCH_SIZE = 200;
const SMALL_SCOPE_COUNT_PER_CATEGORY = { illustration: 3, pattern: 8, calligraphy: 4 };

function selectSmallScope(definitions: MaterialDefinition[]): MaterialDefinition[] {
  const countsByCategory = new Map<string, number>();
  return definitions.filter(({ kind, category }) => {
    const count = (countsByCategory.get(category) ?? 0) + 1;
    countsByCategory.set(category, count);
    return count <= SMALL_SCOPE_COUNT_PER_CATEGORY[kind];
  });
}

/** Adds the missing illustrations, patterns and calligraphy, in display order. */
export async function seedMaterials({
  catalog,
  scope,
  reportProgress,
}: SeedContext): Promise<void> {
  await catalog.addCategories([...MATERIAL_CATEGORIES]);
  const library = await loadMaterialLibrary();
  const definitions =
    scope === 'small' ? selectSmallScope(library.definitions) : library.definitions;
  const missingKeys = await catalog.findMissingAssetKeys(definitions.map(({ key }) => key));
  const missingDefinitions = definitions.filter(({ key }) => missingKeys.has(key));

  const totalCount = missingDefinitions.length;
  for (let offset = 0; offset < totalCount; offset += BATCH_SIZE) {
    const batch: Material[] = [];
    for (const definition of missingDefinitions.slice(offset, offset + BATCH_SIZE)) {
      batch.push(buildMaterial(definition));
      // In development the API shares this event loop.
      await setImmediate();
    }
    await catalog.addMaterials(batch);
    reportProgress({ stage: 'materials', completedCount: offset + batch.length, totalCount });
  }
}
