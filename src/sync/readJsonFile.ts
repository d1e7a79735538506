import type { SyncContext } from './syncContext';

/**
 * Returns undefined for a file that is not JSON, as a power cut can leave it, after keeping a copy
 * and reporting it. A failure to read the file rejects.
 */
export async function readJsonFile(
  { fileStorage, emitEvent }: SyncContext,
  path: string,
): Promise<unknown> {
  const text = await fileStorage.readText(path);
  try {
    return JSON.parse(text);
  } catch {
    await fileStorage.copyFile(path, `${path}.damaged`);
    emitEvent({ type: 'fileDamaged' });
    return undefined;
  }
}
