import type { Page } from '@playwright/test';
import { createSolidFill } from '@surimono/document';
import { createEditorDriver, expect, getCanvas, test } from '../support/editor';
import {
  BLUE,
  createPhoto,
  createTwoColorPng,
  GREEN,
  RED,
  roundColor,
  WHITE,
} from './layerFixtures';

async function pickLibraryPhoto(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Photo library' }).tap();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

test('every shape is added, and a rectangle gets round corners and a border', async ({
  openEditor,
}) => {
  const { tapButtons, dragSlider, expectSavedDocument } = await openEditor();
  for (const name of [
    'Gradient',
    'Ellipse',
    'Line',
    'Triangle',
    'Star',
    'Heart',
    'Speech bubble',
    'Rectangle',
  ]) {
    await tapButtons('Shapes', name);
  }
  await tapButtons('Style');
  await dragSlider('Corners', 1);
  await dragSlider('Border', 1);
  await expectSavedDocument().toMatchObject({
    layers: [
      { type: 'gradient' },
      ...['ellipse', 'line', 'triangle', 'star', 'heart', 'speechBubble'].map(shape => ({ shape })),
      { shape: 'rectangle', cornerRadius: 0.5, stroke: { width: expect.closeTo(64.8) } },
    ],
  });
});

test('a QR code needs a web address, which can be changed later', async ({ page, openEditor }) => {
  const { tapButtons, expectSavedDocument } = await openEditor();
  const urlField = page.getByRole('textbox', { name: 'Web address' });
  await tapButtons('Shapes', 'QR code');
  await urlField.fill('my shop');
  await tapButtons('Add QR code');
  await expect(page.getByRole('alert')).toContainText('Enter a web address');
  await urlField.fill('example.com');
  await tapButtons('Add QR code', 'Link');
  await expect(urlField).toHaveValue('https://example.com');
  await urlField.fill('example.com/booth');
  await expectSavedDocument().toMatchObject({
    layers: [{ shape: 'qrCode', url: 'https://example.com/booth' }],
  });
});

test('a library photo is added and set as the background', async ({ page, openEditor }) => {
  const { tapButtons, readColors, expectSavedDocument } = await openEditor({
    formatKey: 'video-thumbnail',
  });
  await tapButtons('Images');
  await pickLibraryPhoto(page, await createTwoColorPng(RED, BLUE));
  await tapButtons('More', 'Set as background');
  await expect
    .poll(async () => (await readColors({ x: 30, y: 30 }, { x: 1250, y: 690 })).map(roundColor))
    .toEqual([RED, BLUE]);
  await expectSavedDocument().toMatchObject({
    layers: [
      {
        imageRef: expect.stringMatching(/^uploads\//),
        w: 1280,
        crop: { w: 1, h: expect.closeTo(0.5625) },
      },
    ],
  });
});

test('Replace keeps the frame and corners', async ({ page, member, openEditor }) => {
  const { tapButtons, readColors } = await openEditor({
    background: createSolidFill(WHITE),
    layers: [await createPhoto(member, { cornerRadius: 0.5 })],
  });
  await tapButtons('Layers');
  await page.getByRole('checkbox', { name: 'Photo' }).tap();
  await tapButtons('Done', 'Replace');
  await pickLibraryPhoto(page, await createTwoColorPng(GREEN, GREEN));
  await expect
    .poll(async () => (await readColors({ x: 200, y: 500 }, { x: 200, y: 200 })).map(roundColor))
    .toEqual([GREEN, WHITE]);
});

test('quick edit swaps a photo and shrinks longer text into its frame', async ({
  page,
  member,
  openEditor,
}) => {
  const title = {
    id: 'title',
    type: 'text',
    text: '新刊',
    fontSize: 100,
    x: 440,
    y: 0,
    w: 200,
    h: 130,
  } as const;
  const { tapButtons, readColors, expectSavedDocument } = await openEditor({
    background: createSolidFill(WHITE),
    layers: [await createPhoto(member), title],
  });
  await tapButtons('Quick edit');
  await page.getByRole('textbox', { name: 'Text 1' }).fill('■■■■■■■■');
  await tapButtons('Replace photo 1');
  await pickLibraryPhoto(page, await createTwoColorPng(GREEN, GREEN));
  await expect
    .poll(async () => (await readColors({ x: 540, y: 540 }, { x: 290, y: 70 })).map(roundColor))
    .toEqual([GREEN, WHITE]);
  await expectSavedDocument().toMatchObject({
    layers: [{ w: 800 }, { ...title, text: '■■■■■■■■', sizing: 'shrink' }],
  });
});

test('text added over a dark layer is white, and stays centered as it grows', async ({
  page,
  openEditor,
}) => {
  const panel = { id: 'panel', type: 'shape', x: 200, y: 200, w: 680, h: 680 } as const;
  const { tapButtons, expectSavedDocument } = await openEditor({
    background: createSolidFill(WHITE),
    layers: [panel],
  });
  await tapButtons('Text', 'Vertical text');
  await page.getByRole('textbox', { name: 'Your text' }).fill('締切は明日の正午です');
  await expectSavedDocument().toMatchObject({
    layers: [{}, { fill: { color: WHITE }, y: expect.closeTo(54), h: expect.closeTo(972) }],
  });
});

test('Reuse opens a copy that is refitted to another format', async ({
  page,
  member,
  openEditor,
}) => {
  const { tapButtons } = await openEditor({
    layers: [await createPhoto(member, { x: 0, y: 0, w: 1080, h: 1080 })],
  });
  await tapButtons('Reuse: use on another product or format');
  await page.getByRole('tab', { name: 'Digital' }).tap();
  await page.getByRole('button', { name: /^Story/ }).tap();
  await expect(getCanvas(page)).toHaveAccessibleName('Canvas, 1080 × 1920 px');
  const { readColors } = createEditorDriver(page, { width: 1080, height: 1920 });
  await expect
    .poll(async () => (await readColors({ x: 40, y: 40 }, { x: 1040, y: 1880 })).map(roundColor))
    .toEqual([RED, BLUE]);
});

test('Reuse gives a post the colour of the shirt, and not the default title “T-shirt”', async ({
  page,
  member,
  openEditor,
}) => {
  const { tapButtons } = await openEditor({
    formatKey: 'tshirt-280x330',
    colour: 'Navy',
    title: 'T-shirt',
  });
  const [{ variants }] = await member.get('/products');
  const { colourHex } = variants.find(variant => variant.colour === 'Navy');
  await tapButtons('Reuse: use on another product or format');
  await page.getByRole('tab', { name: 'Digital' }).tap();
  await page.getByRole('button', { name: /^Story/ }).tap();
  await expect
    .poll(async () => (await member.get('/designs')).items.find(design => !design.variantId))
    .toMatchObject({ title: 'Story', documentJson: { background: { color: colourHex } } });
});
