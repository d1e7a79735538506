import {
  type EffectPreset,
  type EffectPresetInput,
  effectPresetListSchema,
} from '@surimono/contracts/effectPresets';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { createPublication } from '../catalog/publication';

export async function listEffectPresets(database: Database): Promise<EffectPreset[]> {
  const rows = await database
    .selectFrom('effectPresets')
    .selectAll()
    .where('publishedAt', '<=', sql<Date>`now()`)
    .where('withdrawnAt', 'is', null)
    .orderBy('position')
    .execute();
  return effectPresetListSchema.parse(rows);
}

export async function insertEffectPresets(
  database: Database,
  presets: readonly EffectPresetInput[],
): Promise<void> {
  await database
    .insertInto('effectPresets')
    .values(
      effectPresetListSchema.parse(presets).map(preset => ({ ...preset, ...createPublication() })),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
