import { effectPresetListSchema } from '@surimono/contracts/effectPresets';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/types';
import { CATALOG_READ_CONFIG } from '../catalog/responseCache';
import { listEffectPresets } from './repository';

export function registerEffectPresetRoutes(app: App, { database }: Dependencies): void {
  app.get(
    '/effect-presets',
    { config: CATALOG_READ_CONFIG, schema: { response: { 200: effectPresetListSchema } } },
    () => listEffectPresets(database),
  );
}
