import { expect, type Page } from '@playwright/test';
import { readPixel } from '@surimono/server/test/support/images';
import type { TFunction } from 'i18next';
import { getButton, getField } from './controls';
import { openCart } from './ordering';

export function openChatTab(page: Page, t: TFunction) {
  return page.getByRole('tab', { name: t('common.tabs.Chat') }).click();
}

export async function attachImage(page: Page, t: TFunction, buffer: Buffer) {
  await getButton(page, t('chat.attach')).click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, t('chat.library')).click(),
  ]);
  await chooser.setFiles({ name: 'proof.png', mimeType: 'image/png', buffer });
  await getButton(page, t('chat.removeAttachment')).waitFor();
}

/** Waits until the first attachment, which in the app's inverted list is the newest, shows `color`. */
export async function expectAttachmentColor(page: Page, color: number[]) {
  const attachment = getButton(page, 'Attached image').first();
  const measureDifference = async () => {
    const pixel = await readPixel(await attachment.screenshot(), 60, 60);
    return Math.max(...color.map((value, index) => Math.abs(value - pixel[index])));
  };
  await expect.poll(measureDifference).toBeLessThan(8);
}

export async function sendMessage(page: Page, t: TFunction, text: string) {
  await getField(page, t('chat.message')).fill(text);
  await getButton(page, t('chat.send')).click();
}

export async function startOrderInquiry(page: Page, t: TFunction, orderNumber: string) {
  await openCart(page, t);
  await getButton(page, t('account.menu.orders')).click();
  await page.getByRole('button', { name: orderNumber }).click();
  await getButton(page, t('commerce.order.ask')).click();
}
