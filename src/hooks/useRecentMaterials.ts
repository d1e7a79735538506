import {
  materialAssetSchema,
  type MaterialAsset,
  type MaterialKind,
} from '@surimono/contracts/assets';
import { useStoredValue } from './useStoredValue';

const MAX_RECENT_MATERIAL_COUNT = 12;
const recentMaterialsSchema = materialAssetSchema.array();

/** The materials last added on this device, kept with their artwork so that they work offline. */
export function useRecentMaterials(kind: MaterialKind) {
  const [recentMaterials, updateMaterials] = useStoredValue(
    `recentMaterials/${kind}`,
    recentMaterialsSchema,
    [],
  );
  const recordMaterial = (material: MaterialAsset) =>
    updateMaterials(materials =>
      [material, ...materials.filter(({ id }) => id !== material.id)].slice(
        0,
        MAX_RECENT_MATERIAL_COUNT,
      ),
    );
  return { recentMaterials, recordMaterial };
}
