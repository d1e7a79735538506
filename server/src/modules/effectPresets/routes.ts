import { effectPresetListSchema } from '@surimono/contracts/effectPresets';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/types';
import { listEffectPresets } from './repository';

export function registerEffectPresetRoutes(app: App, { database }: Dependencies): void {
  app.get(
    '/effect-presets',
    { config: { access: 'member' }, schema: { response: { 200: effectPresetListSchema } } },
    () => listEffectPresets(database),
  );
}
