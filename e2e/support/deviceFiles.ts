import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** Answers the file picker that `openPicker` opens. */
export async function chooseDeviceFile(
  page: Page,
  buffer: Buffer,
  openPicker: () => Promise<void>,
  name = 'photo.jpg',
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** Returns the file that `startDownload` saves or shares. */
export async function receiveDeviceFile(page: Page, startDownload: () => Promise<void>) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 180_000 }),
    startDownload(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Empties every stored file whose path contains `pathPart`, as a power cut can. */
export function truncateStoredFiles(page: Page, pathPart: string): Promise<void> {
  return page.evaluate(async part => {
    const request = indexedDB.open('surimono-files');
    await new Promise(resolve => (request.onsuccess = resolve));
    const transaction = request.result.transaction('files', 'readwrite');
    const store = transaction.objectStore('files');
    const keys = store.getAllKeys();
    const listPaths = () => keys.result.map(String).filter(key => key.includes(part));
    keys.onsuccess = () => listPaths().forEach(key => store.put(new File([], key), key));
    await new Promise(resolve => (transaction.oncomplete = resolve));
  }, pathPart);
}
