import type { Page } from '@playwright/test';
import { expect, test } from '../support/editor';
import { dragTouch, getCenterPoint } from '../support/touch';
import { createText, FIRST_CHARACTER_CENTER, INK } from './textFixtures';

const getFamily = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const tapCheckbox = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true }).tap();

test('scrolls the font list without opening a font file', async ({ page, openEditor }) => {
  const editor = await openEditor({ layers: [createText({ text: '■祭' })] });
  await expect.poll(() => editor.readColors(FIRST_CHARACTER_CENTER)).toEqual([INK]);
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));

  await editor.tapButtons('Fonts');
  await expect(getFamily(page, 'Dela Gothic One').locator('svg')).toBeVisible();
  const start = await getCenterPoint(getFamily(page, 'Zen Maru Gothic'));
  await dragTouch(page, start, { x: 0, y: -600 });

  await expect(getFamily(page, 'Dela Gothic One')).not.toBeInViewport();
  expect(requestUrls.filter(url => url.endsWith('.ttf'))).toEqual([]);
});

test('keeps the chosen weight through a family that lacks it', async ({ page, openEditor }) => {
  const editor = await openEditor({ layers: [createText({ text: '新刊' })] });
  await editor.tapButtons('Fonts');
  await tapCheckbox(page, 'Black');
  await getFamily(page, 'Dela Gothic One').tap();
  await expect(getFamily(page, 'Dela Gothic One')).toBeChecked();
  await getFamily(page, 'Zen Maru Gothic').tap();
  await editor.expectSavedDocument().toMatchObject({ layers: [{ fontId: 'zen-maru-gothic-900' }] });
});

test('finds fonts by name, reading and style in both languages', async ({ page, openEditor }) => {
  const editor = await openEditor({ layers: [createText({ text: '新刊' })] });
  await editor.tapButtons('Fonts', 'Search fonts');
  for (const [query, expectedName] of [
    ['playfair disp', 'Playfair Display'],
    ['ＯＳＷＡＬＤ', 'Oswald'],
    ['でら', 'Dela Gothic One'],
    ['ｼｯﾎﾟﾘ', 'Shippori Mincho B1'],
    ['筆文字', 'Yuji Syuku'],
    ['zen　明朝', 'Zen Old Mincho'],
    ['rounded japanese', 'Zen Maru Gothic'],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByRole('radio').first(), query).toHaveAccessibleName(expectedName);
  }
  await page.getByRole('searchbox').fill('(no such font');
  await editor.tapButtons('Show all fonts');
  await expect(getFamily(page, 'Noto Sans JP')).toBeChecked();
});

test('combines the Japanese filter with a category', async ({ page, openEditor }) => {
  const editor = await openEditor({ layers: [createText({ text: 'Sale' })] });
  await editor.tapButtons('Fonts');
  await tapCheckbox(page, 'Handwriting');
  await expect(getFamily(page, 'Pacifico')).toBeVisible();
  await tapCheckbox(page, 'Japanese');
  await expect(getFamily(page, 'Yusei Magic')).toBeVisible();
  await expect(getFamily(page, 'Pacifico')).toBeHidden();
  await expect(getFamily(page, 'Noto Sans JP')).toBeHidden();
});

test('lists starred fonts and the final choice as recent', async ({ page, openEditor }) => {
  const editor = await openEditor({ layers: [createText({ text: '新刊' })] });
  await editor.tapButtons('Fonts');
  await tapCheckbox(page, 'Star Noto Sans JP');
  await getFamily(page, 'Zen Maru Gothic').tap();
  await getFamily(page, 'Dela Gothic One').tap();
  await editor.tapButtons('Done', 'Fonts');

  await tapCheckbox(page, 'Recent');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await expect(getFamily(page, 'Dela Gothic One')).toBeChecked();
  await tapCheckbox(page, 'Starred');
  await expect(getFamily(page, 'Noto Sans JP')).toBeVisible();
  await tapCheckbox(page, 'Star Noto Sans JP');
  await expect(page.getByText('Tap the star beside a font')).toBeVisible();
});

test('offers the picker for a font that this version lacks', async ({ page, openEditor }) => {
  const editor = await openEditor({
    layers: [createText({ text: '新刊', fontId: 'withdrawn-700' })],
  });
  await editor.tapButtons('A font is unavailable. Choose another');
  await getFamily(page, 'Dela Gothic One').tap();
  await expect(page.getByText('A font is unavailable')).toBeHidden();
});
