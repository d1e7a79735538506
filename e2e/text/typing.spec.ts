import { readFile } from 'node:fs/promises';
import { createSolidFill } from '@surimono/document';
import { WHITE } from '../editor/layerFixtures';
import { expect, test } from '../support/editor';
import { decodePixels } from '../support/pixels';
import {
  CANVAS_CENTER,
  createText,
  FIRST_CHARACTER_CENTER,
  getTextInput,
  INK,
} from './textFixtures';

const INK_PIXEL = [0x14, 0x13, 0x16, 255];

test('adds a heading, draws it while typing, and undoes the typing in one step', async ({
  page,
  openEditor,
}) => {
  const editor = await openEditor();
  await editor.tapButtons('Text', 'Add a heading');
  await expect(getTextInput(page)).toBeFocused();
  await page.keyboard.type('■■■');
  await expect(getTextInput(page)).toHaveValue('■■■');
  await expect.poll(() => editor.readColors(CANVAS_CENTER, { x: 670, y: 540 })).toEqual([INK, INK]);

  await editor.tapButtons('Done', 'Undo');
  await editor.expectSavedDocument().toMatchObject({ layers: [{ text: 'Heading' }] });
});

test('keeps an IME composition of しんかん across autosave and commits 新刊 once', async ({
  page,
  openEditor,
}) => {
  const editor = await openEditor();
  await editor.tapButtons('Text', 'Add a heading');
  await expect(getTextInput(page)).toBeFocused();
  const session = await page.context().newCDPSession(page);
  const composeText = (text: string) =>
    session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });

  for (const reading of ['し', 'しん', 'しんか', 'しんかん']) {
    await composeText(reading);
  }
  await editor.expectSavedDocument().toMatchObject({ layers: [{ text: 'しんかん' }] });
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await composeText('新刊');
  await session.send('Input.insertText', { text: '新刊' });

  await expect(getTextInput(page)).toHaveValue('新刊');
  await editor.expectSavedDocument().toMatchObject({ layers: [{ text: '新刊' }] });
});

test('adds body, vertical and curved text in white on a dark background', async ({
  page,
  openEditor,
}) => {
  const editor = await openEditor({ background: createSolidFill('#101840') });
  for (const presetName of ['Body text', 'Vertical text', 'Curved text']) {
    await editor.tapButtons('Text', presetName);
    await expect(getTextInput(page)).toBeFocused();
    await editor.tapButtons('Done');
  }
  const fill = createSolidFill(WHITE);
  await editor.expectSavedDocument().toMatchObject({
    layers: [
      { sizing: 'wrap', fill },
      { writingMode: 'vertical', fill },
      { arc: 120, fill },
    ],
  });
});

test('shrinks, then wraps, a heading that outgrows the canvas, and restores its size', async ({
  page,
  openEditor,
}) => {
  const editor = await openEditor({ layers: [createText()] });
  await editor.tapCanvas(FIRST_CHARACTER_CENTER);
  await editor.tapButtons('Edit text');
  const centeredFrame = { x: expect.closeTo(54), w: expect.closeTo(972) };
  for (const [characterCount, expectedFields] of [
    [6, { ...centeredFrame, sizing: 'auto', fontSize: expect.closeTo(162) }],
    [30, { ...centeredFrame, sizing: 'wrap', fontSize: 100 }],
    [2, { x: expect.closeTo(340), sizing: 'auto', fontSize: 200 }],
  ] as const) {
    await getTextInput(page).fill('祭'.repeat(characterCount));
    await editor.expectSavedDocument().toMatchObject({ layers: [expectedFields] });
  }
});

test('removes text that is left blank, and one undo restores it', async ({ openEditor }) => {
  const editor = await openEditor({ layers: [createText()] });
  await editor.tapCanvas(FIRST_CHARACTER_CENTER);
  await editor.tapButtons('Edit text', 'Clear text', 'Done');
  await editor.expectSavedDocument().toMatchObject({ layers: [] });
  await editor.tapButtons('Undo');
  await expect.poll(() => editor.readColors(FIRST_CHARACTER_CENTER)).toEqual([INK]);
});

test('names a character that no font has and the 5,000-character limit', async ({
  page,
  openEditor,
}) => {
  const editor = await openEditor({ layers: [createText({ text: '祭한' })] });
  await editor.tapButtons('No font has 한');
  await getTextInput(page).fill('祭り');
  await expect(page.getByText('No font has')).toBeHidden();

  const overlongText = '祭'.repeat(5002);
  await getTextInput(page).fill(overlongText);
  await expect(page.getByText('up to 5,000 characters. Remove 2 ')).toBeVisible();
  await expect(getTextInput(page)).toHaveValue(overlongText);
});

test('exports the latest text while the field has focus', async ({ page, openEditor }) => {
  const editor = await openEditor({ layers: [createText()] });
  await editor.tapCanvas(FIRST_CHARACTER_CENTER);
  await editor.tapButtons('Edit text');
  await expect(getTextInput(page)).toBeFocused();
  await page.keyboard.insertText('■■');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    editor.tapButtons('Export', 'Save to Photos'),
  ]);
  const { getPixel } = await decodePixels(await readFile(await download.path()));
  expect(getPixel(840, 540)).toEqual(INK_PIXEL);
});

test('orders the latest text while the field has focus', async ({ page, member, openEditor }) => {
  const editor = await openEditor({ formatKey: 'tattoo-75x75', layers: [createText({ x: 240 })] });
  await editor.tapCanvas({ x: 340, y: 540 });
  await editor.tapButtons('Edit text');
  await expect(getTextInput(page)).toBeFocused();
  await page.keyboard.insertText('■');
  await editor.tapButtons('Order');
  await page.getByRole('button', { name: /^Add to Cart/ }).tap();

  await expect.poll(async () => (await member.get('/cart')).items).toHaveLength(1);
  const [{ renderPath }] = (await member.get('/cart')).items;
  const { getPixel } = await decodePixels(await member.downloadMedia(renderPath));
  const bleedPx = 35;
  expect(getPixel(680 + bleedPx, 540 + bleedPx)).toEqual(INK_PIXEL);
});
