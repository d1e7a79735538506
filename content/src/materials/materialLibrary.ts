import { convertSvgToArtwork } from '@surimono/server/modules/artwork/convertSvgToArtwork';
import { loadCalligraphy } from './calligraphy/loadCalligraphy';
import { buildMaterial, type Material, type MaterialDefinition } from './material';
import { ORIGINAL_MATERIALS } from './originals/originalMaterials';
import { listSvgIllustrations } from './thirdParty/listSvgIllustrations';

export interface MaterialLibrary {
  /** Every starter material; within each kind, in display order. */
  definitions: MaterialDefinition[];
  /** Builds one material without a database and caches it. Throws for an unknown `key`. */
  getMaterial(key: string): Material;
}

/** Indexes the starter materials. No artwork is drawn or converted until it is requested. */
export async function loadMaterialLibrary(): Promise<MaterialLibrary> {
  const definitions = [
    ...ORIGINAL_MATERIALS,
    ...(await loadCalligraphy()),
    ...(await listSvgIllustrations()).map(({ createSvg, ...metadata }): MaterialDefinition => ({
      ...metadata,
      kind: 'illustration',
      createArtwork: () => convertSvgToArtwork(createSvg()),
    })),
  ];
  const definitionsByKey = new Map(definitions.map(definition => [definition.key, definition]));
  const materialsByKey = new Map<string, Material>();
  return {
    definitions,
    getMaterial(key) {
      const definition = definitionsByKey.get(key);
      if (!definition) {
        throw new Error(`No starter material has the key "${key}"`);
      }
      const material = materialsByKey.get(key) ?? buildMaterial(definition);
      materialsByKey.set(key, material);
      return material;
    },
  };
}
