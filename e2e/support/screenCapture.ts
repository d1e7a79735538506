import { expect, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import { listSeriousViolations, listSmallTargets } from './accessibility';
import { PHONE_CONTEXT_OPTIONS } from './browser';

const OUTPUT_DIRECTORY = new URL('../../artifacts/screenshots/', import.meta.url);
const VIEWPORTS = [
  PHONE_CONTEXT_OPTIONS.viewport,
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
];
/** The variants that SCREENSHOT_VARIANTS=quick keeps. */
const QUICK_VARIANTS = ['390-light-en', '320-dark-ja'];
const MAX_FRAME_COUNT = 4;

/** Saves the first frame that equals the one before it; a spinner never settles, so the count is bounded. */
export async function saveScreenshot(page: Page, fileStem: string) {
  let previousFrame: Buffer | undefined;
  let frame = await page.screenshot();
  for (let count = 1; count < MAX_FRAME_COUNT && !previousFrame?.equals(frame); count++) {
    await page.waitForTimeout(200);
    [previousFrame, frame] = [frame, await page.screenshot()];
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(new URL(`${fileStem}.png`, OUTPUT_DIRECTORY), frame);
}

export async function captureVariants(
  page: Page,
  name: string,
  language: string,
  { isLoading = false } = {},
) {
  const isQuick = process.env.SCREENSHOT_VARIANTS === 'quick';
  for (const viewport of VIEWPORTS) {
    for (const colorScheme of ['light', 'dark'] as const) {
      const variant = `${viewport.width}-${colorScheme}-${language}`;
      if (isQuick && !QUICK_VARIANTS.includes(variant)) {
        continue;
      }
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      if (!isLoading) {
        await expect(page.locator('[aria-busy=true]').filter({ visible: true })).toHaveCount(0);
      }
      await saveScreenshot(page, `${name}.${variant}`);
      if (QUICK_VARIANTS.includes(variant)) {
        expect.soft(await listSeriousViolations(page), `axe: ${name}.${variant}`).toEqual([]);
        expect.soft(await listSmallTargets(page), `touch targets: ${name}.${variant}`).toEqual([]);
      }
    }
  }
  await page.setViewportSize(PHONE_CONTEXT_OPTIONS.viewport);
  await page.emulateMedia({ colorScheme: 'light' });
}
