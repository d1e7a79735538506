import {
  effectSchema,
  staffEffectPresetListSchema,
  staffEffectPresetSchema,
} from '@surimono/contracts/staff/effectPresets';
import type { Dependencies } from '../../dependencies';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import type { App } from '../../http/types';
import { createProcessPool } from '../../processPool/createProcessPool';
import type * as previewTasks from '../../tasks/previewTasks';
import { createEffectSample, listStaffEffectPresets, saveEffectPreset } from './effects';

export function registerStaffEffectRoutes(app: App, dependencies: Dependencies): void {
  const { database } = dependencies;
  const config = { access: 'staff' } as const;
  // The process, and the renderer with it, is loaded only while staff look at effects.
  const previewPool = createProcessPool<typeof previewTasks>('previewTasks', {
    processCount: 1,
    maxQueueLength: 200,
  });
  app.addHook('onClose', () => previewPool.close());

  app.get(
    '/staff/effect-presets',
    { config, schema: { response: { 200: staffEffectPresetListSchema } } },
    () => listStaffEffectPresets(database),
  );

  app.put(
    '/staff/effect-presets',
    { config, schema: { body: staffEffectPresetSchema, response: NO_CONTENT_RESPONSE } },
    async ({ body }, reply) => {
      await saveEffectPreset(database, body);
      return reply.status(204).send();
    },
  );

  app.post(
    '/staff/effect-presets/preview',
    { config, schema: { description: 'A sample with the effect, as WebP.', body: effectSchema } },
    async ({ body }, reply) => {
      const { bytes } = await previewPool.run(
        'renderPreview',
        await createEffectSample(dependencies, body),
      );
      return reply.type('image/webp').send(bytes);
    },
  );
}
