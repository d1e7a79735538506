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
