import { effectPresetSchema } from '@surimono/contracts/effectPresets';
import type { Effect, StaffEffectPreset } from '@surimono/contracts/staff/effectPresets';
import { createDocument, createLayer, getCoverCrop, type Layer } from '@surimono/document';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/apiError';
import type { Stores } from '../../stores';
import { createCatalogService } from '../catalog/service';
import { getRenditionPath } from '../media/paths';
import { resolvePublication, toPublicationFields } from './publicationState';

const SAMPLE_SIZE = { width: 480, height: 360 };
const SAMPLE_FRAME = { x: 40, y: 40, w: 400, h: 280 };

export async function listStaffEffectPresets(database: Database): Promise<StaffEffectPreset[]> {
  const rows = await database.selectFrom('effectPresets').selectAll().orderBy('position').execute();
  return rows.map(row => ({ preset: effectPresetSchema.parse(row), ...toPublicationFields(row) }));
}

export async function saveEffectPreset(
  database: Database,
  request: StaffEffectPreset,
): Promise<void> {
  const row = { ...request.preset, ...resolvePublication(request) };
  await database
    .insertInto('effectPresets')
    .values(row)
    .onConflict(conflict => conflict.columns(['kind', 'key']).doUpdateSet(row))
    .execute();
}

async function getSamplePhoto(stores: Stores) {
  for (const source of ['provider', 'builtin'] as const) {
    const {
      items: [photo],
    } = await createCatalogService(stores).searchAssets({ kind: 'stockImage', source });
    if (photo?.kind === 'stockImage') {
      return photo;
    }
  }
  throw new ApiError('not_found', 'The catalog has no photo to apply the effect to');
}

/** Returns the preview task's input for `effect` on sample text or on the catalog's first photo. */
export async function createEffectSample(stores: Stores, effect: Effect) {
  const images = new Map<string, Uint8Array | null>();
  let layer: Layer;
  if (effect.kind === 'text') {
    layer = createLayer('text', {
      ...SAMPLE_FRAME,
      y: 90,
      h: 170,
      text: '祭Aa',
      fontId: 'noto-sans-jp-900',
      fontSize: 130,
      sizing: 'wrap',
      textEffectParameters: effect.parameters,
    });
  } else {
    const { storagePath, widthPx: width, heightPx: height } = await getSamplePhoto(stores);
    images.set(
      storagePath,
      await stores.storage.readFile(getRenditionPath(storagePath, 'thumbnail')),
    );
    layer = createLayer('image', {
      ...SAMPLE_FRAME,
      imageRef: storagePath,
      sourceSize: { width, height },
      crop: getCoverCrop({ width, height }, SAMPLE_FRAME),
      imageEffectParameters: effect.parameters,
    });
  }
  return { document: createDocument({ ...SAMPLE_SIZE, layers: [layer] }), images };
}
