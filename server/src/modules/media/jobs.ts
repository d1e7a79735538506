import { renditionSchema } from '@surimono/contracts/uploads';
import type { CoreJobPayloads } from '../../areas/core/jobs';
import type { Stores } from '../../stores';
import { getRenditionPath } from './paths';

/** Deletes files with their renditions, and whole directories. */
export async function deleteFiles(
  { storage }: Stores,
  { storagePaths = [], directories = [] }: CoreJobPayloads['deleteFiles'],
): Promise<void> {
  for (const storagePath of storagePaths) {
    const renditionPaths = renditionSchema.options.map(rendition =>
      getRenditionPath(storagePath, rendition),
    );
    await Promise.all([storagePath, ...renditionPaths].map(path => storage.deleteFile(path)));
  }
  for (const directory of directories) {
    await storage.deleteDirectory(directory);
  }
}
