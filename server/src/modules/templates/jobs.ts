import { listImageRefs } from '@surimono/document';
import type { CatalogJobPayloads } from '../../areas/catalog/jobs';
import { computeDigest } from '../../digest';
import type { Stores } from '../../stores';
import { createProcessPool } from '../../processPool/createProcessPool';
import type * as previewTasks from '../../tasks/previewTasks';
import { analyzeImageColors } from '../assets/colorAnalysis';
import { writeImage } from '../media/renditions';
import { updateTemplate } from './service';

// Drawing is synchronous and would stall other jobs.
const previewPool = createProcessPool<typeof previewTasks>('previewTasks', {
  processCount: 1,
  // JOB_CONCURRENCY bounds the queue.
  maxQueueLength: Infinity,
});

export async function renderTemplatePreview(
  { database, storage }: Stores,
  { templateId }: CatalogJobPayloads['renderTemplatePreview'],
): Promise<void> {
  const { documentJson: document } = await database
    .selectFrom('templates')
    .select('documentJson')
    .where('id', '=', templateId)
    .executeTakeFirstOrThrow();
  const images = new Map<string, Uint8Array | null>();
  for (const imageRef of listImageRefs(document)) {
    images.set(imageRef, await storage.readFile(imageRef));
  }
  const preview = await previewPool.run('renderPreview', { document, images });
  const previewPath = `catalog/templates/${computeDigest(Buffer.from(preview.bytes))}.webp`;
  await writeImage(storage, previewPath, preview);
  const { dominantColor } = await analyzeImageColors(preview.renditions.thumbnail);
  await updateTemplate(database, templateId, { previewPath, dominantColor });
}
