import { createSolidFill } from '@surimono/document';
import { WHITE } from '../editor/layerFixtures';
import { expect, test } from '../support/editor';
import { createText, FIRST_CHARACTER_CENTER, INK } from './textFixtures';

test('turns text vertical about its center', async ({ page, openEditor }) => {
  const editor = await openEditor({ background: createSolidFill(WHITE), layers: [createText()] });
  await editor.tapCanvas(FIRST_CHARACTER_CENTER);
  await editor.tapButtons('Format');
  await page.getByRole('tab', { name: 'Vertical' }).tap();
  await page.getByRole('tab', { name: 'Align top' }).tap();

  await expect(page.getByRole('slider', { name: 'Curve' })).toBeHidden();
  await expect
    .poll(() => editor.readColors({ x: 540, y: 440 }, { x: 540, y: 640 }, { x: 375, y: 470 }))
    .toEqual([INK, INK, WHITE]);
  await editor.expectSavedDocument().toMatchObject({
    layers: [{ writingMode: 'vertical', align: 'start', w: 260, h: 400 }],
  });
});

test('sets size, spacing and curve by dragging, one undo step per drag', async ({ openEditor }) => {
  const editor = await openEditor({ layers: [createText()] });
  await editor.tapCanvas(FIRST_CHARACTER_CENTER);
  await editor.tapButtons('Format');
  await editor.dragSlider('Size', 0);
  await editor.dragSlider('Letter spacing', 1);
  await editor.dragSlider('Curve', 0.75);
  await editor.dragSlider('Line spacing', 1);
  await editor.expectSavedDocument().toMatchObject({
    layers: [{ fontSize: 4, letterSpacing: 1, arc: 180, lineHeight: 3 }],
  });
  await editor.tapButtons('Undo');
  await editor.expectSavedDocument().toMatchObject({ layers: [{ arc: 180, lineHeight: 1.3 }] });
});

test('wraps at the chosen box width and accepts a full-width size', async ({
  page,
  openEditor,
}) => {
  const editor = await openEditor({ layers: [createText()] });
  await editor.tapCanvas(FIRST_CHARACTER_CENTER);
  await editor.tapButtons('Format');
  await page.getByRole('tab', { name: 'Wrap', exact: true }).tap();
  await editor.dragSlider('Box width', 0);
  await page.getByRole('textbox', { name: 'Exact size (px)' }).fill('５０');
  await editor.expectSavedDocument().toMatchObject({
    layers: [{ sizing: 'wrap', fontSize: 50, w: 54, h: expect.closeTo(130) }],
  });
});

test('fills text with a gradient', async ({ page, openEditor }) => {
  const editor = await openEditor({ layers: [createText()] });
  await editor.tapCanvas(FIRST_CHARACTER_CENTER);
  await editor.tapButtons('Colour');
  await page.getByRole('tab', { name: 'Linear' }).tap();
  await editor.expectSavedDocument().toMatchObject({ layers: [{ fill: { type: 'linear' } }] });
  const [startColor, endColor] = await editor.readColors({ x: 400, y: 490 }, { x: 680, y: 590 });
  expect(startColor).not.toBe(endColor);
});
