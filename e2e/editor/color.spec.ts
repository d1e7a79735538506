import { createSolidFill } from '@surimono/document';
import { expect, test } from '../support/editor';
import { dragTouch, getCenterPoint } from '../support/touch';
import {
  BLUE,
  createPhoto,
  createSquare,
  createStripes,
  GREEN,
  RED,
  roundColor,
  WHITE,
} from './layerFixtures';

const background = createSolidFill(WHITE);
const CENTER = { x: 540, y: 540 };

test('undo with the color panel open reverts only the color', async ({ page, openEditor }) => {
  const { dragCanvas, tapButtons, readColors } = await openEditor({
    background,
    layers: [createSquare('square', 100, 100)],
  });
  await dragCanvas({ x: 220, y: 220 }, CENTER);
  await tapButtons('Colour');
  await page.getByRole('radio', { name: GREEN }).tap();
  await expect.poll(() => readColors(CENTER)).toEqual([GREEN]);
  await tapButtons('Undo');
  await expect.poll(() => readColors(CENTER, { x: 220, y: 220 })).toEqual([RED, WHITE]);
  await expect(page.getByRole('radio', { name: RED }).first()).toBeChecked();
});

test('a color comes from the hue slider, the shade area, a hex code or the eyedropper', async ({
  page,
  member,
  openEditor,
}) => {
  const { tapCanvas, tapButtons, dragSlider, readColors } = await openEditor({
    layers: [await createPhoto(member), createSquare('square', 420, 420)],
  });
  const expectColor = (color: string) =>
    expect.poll(async () => (await readColors(CENTER)).map(roundColor)).toEqual([color]);
  await tapCanvas(CENTER);
  await tapButtons('Colour', 'Custom colour');
  await dragTouch(
    page,
    await getCenterPoint(page.getByRole('slider', { name: 'Saturation and brightness' })),
    { x: 190, y: -60 },
  );
  await dragSlider('Hue', 0);
  await expectColor('#FF0000');

  const hexField = page.getByRole('textbox', { name: 'Hex code' });
  await hexField.fill('１２ａｂ９ｆ');
  await hexField.blur();
  await expectColor('#12AB9F');
  await hexField.clear();
  await hexField.pressSequentially('0000z');
  await hexField.blur();
  await expect(page.getByRole('alert')).toContainText('Enter a colour code');
  await expectColor('#12AB9F');

  await tapButtons('Eyedropper');
  await tapCanvas({ x: 850, y: 300 });
  await expectColor(BLUE);
  expect(roundColor(await hexField.inputValue())).toBe(BLUE);
});

test('the background becomes a color, a gradient with an added and moved stop, and none', async ({
  page,
  openEditor,
}) => {
  const { tapButtons, dragSlider, readColors, expectSavedDocument } = await openEditor();
  await tapButtons('Background');
  await page.getByRole('radio', { name: RED }).tap();
  await expect.poll(() => readColors(CENTER)).toEqual([RED]);

  await page.getByRole('tab', { name: 'Linear' }).tap();
  await tapButtons('Add a colour');
  await dragTouch(
    page,
    await getCenterPoint(page.getByRole('slider', { name: 'Gradient colour 2' })),
    { x: -54, y: 0 },
  );
  await dragSlider('Angle', 0.125);
  await page.getByRole('radio', { name: GREEN }).tap();
  await expectSavedDocument().toMatchObject({
    background: {
      type: 'linear',
      angle: 45,
      stops: [{ color: RED }, { color: GREEN, offset: expect.closeTo(0.25, 1) }, { offset: 1 }],
    },
  });

  await page.getByRole('tab', { name: 'Radial' }).tap();
  await tapButtons('Remove this colour');
  await expectSavedDocument().toMatchObject({
    background: { type: 'radial', stops: [{ color: RED }, { offset: 1 }] },
  });
  await page.getByRole('tab', { name: 'None' }).tap();
  await expectSavedDocument().toMatchObject({ background: null });
});

test('one color of an illustration is replaced and restored', async ({ page, openEditor }) => {
  const { tapCanvas, tapButtons, readColors } = await openEditor({
    layers: [createStripes('flag', [RED, BLUE])],
  });
  const readStripes = () => readColors({ x: 440, y: 500 }, { x: 640, y: 500 });
  await tapCanvas(CENTER);
  await tapButtons('Colour');
  await page.getByRole('radio', { name: 'Colour 2' }).tap();
  await page.getByRole('radio', { name: GREEN }).tap();
  await expect.poll(readStripes).toEqual([RED, GREEN]);
  await tapButtons('Original colours');
  await expect.poll(readStripes).toEqual([RED, BLUE]);
});

test('a pattern is scaled and turned', async ({ openEditor }) => {
  const { tapCanvas, tapButtons, dragSlider, expectSavedDocument } = await openEditor({
    layers: [createStripes('pattern', [RED, BLUE], { tiling: { tileWidth: 50 } })],
  });
  await tapCanvas(CENTER);
  await tapButtons('Pattern');
  await dragSlider('Scale', 1);
  await dragSlider('Angle', 0.625);
  await expectSavedDocument().toMatchObject({
    layers: [{ tiling: { tileWidth: 1080, angle: 45 } }],
  });
});

test('60 updates in one drag of the opacity slider are one undo step', async ({
  page,
  openEditor,
}) => {
  const { tapCanvas, tapButtons, dragSlider, readColors } = await openEditor({
    background,
    layers: [createSquare('square', 420, 420)],
  });
  await tapCanvas(CENTER);
  await tapButtons('Opacity');
  await dragSlider('Opacity', 0, { stepCount: 60 });
  await expect.poll(() => readColors(CENTER)).toEqual([WHITE]);
  await tapButtons('Undo');
  await expect.poll(() => readColors(CENTER)).toEqual([RED]);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});
