import { createSolidFill } from '@surimono/document';
import { expect, test } from '../support/editor';
import { dragTouch, getCenterPoint } from '../support/touch';
import { BLUE, createSquare, RED } from './layerFixtures';

const CENTER = { x: 540, y: 540 };

test('the layer list reorders, hides and locks', async ({ page, openEditor }) => {
  const { tapButtons, readColors, expectSavedDocument } = await openEditor({
    layers: [
      createSquare('square', 420, 420),
      createSquare('circle', 420, 420, { shape: 'ellipse', fill: createSolidFill(BLUE) }),
    ],
  });
  await tapButtons('Layers');
  await expect.poll(() => readColors(CENTER)).toEqual([BLUE]);
  await dragTouch(
    page,
    await getCenterPoint(page.getByRole('img', { name: 'Reorder Ellipse' })),
    { x: 0, y: 80 },
    { stepCount: 16 },
  );
  await expect.poll(() => readColors(CENTER)).toEqual([RED]);
  await tapButtons('Hide Rectangle', 'Lock Ellipse');
  await expect.poll(() => readColors(CENTER)).toEqual([BLUE]);
  await expectSavedDocument().toMatchObject({
    layers: [
      { id: 'circle', locked: true },
      { id: 'square', hidden: true },
    ],
  });
});

test('a long layer list scrolls by touch', async ({ page, openEditor }) => {
  const squares = Array.from({ length: 7 }, (_, index) => createSquare(`square-${index}`, 0, 0));
  const { tapButtons } = await openEditor({
    layers: [createSquare('star', 0, 0, { shape: 'star' }), ...squares],
  });
  await tapButtons('Layers');
  const lastRow = page.getByRole('checkbox', { name: 'Star' });
  await expect(lastRow).not.toBeInViewport();
  await dragTouch(
    page,
    await getCenterPoint(page.getByRole('checkbox', { name: 'Rectangle' }).nth(4)),
    { x: 0, y: -200 },
  );
  await expect(lastRow).toBeInViewport();
});

test('a layer is selected, sized, moved and flipped without a canvas gesture', async ({
  page,
  openEditor,
}) => {
  const { tapButtons, expectSavedDocument } = await openEditor({
    layers: [createSquare('square', 100, 100), createSquare('star', 0, 0, { shape: 'star' })],
  });
  await tapButtons('Layers');
  await page.getByRole('checkbox', { name: 'Rectangle' }).tap();
  await tapButtons('Done', 'Position');
  await page.getByRole('tab', { name: 'Size' }).tap();
  await page.getByRole('textbox', { name: 'Width (px)' }).fill('４００');
  await page.getByRole('tab', { name: 'Align' }).tap();
  await tapButtons('Right', 'Middle');
  await page.getByRole('tab', { name: 'Nudge' }).tap();
  await page.getByRole('checkbox', { name: '20 px' }).tap();
  await tapButtons('Move left', 'Move down');
  await page.getByRole('tab', { name: 'Arrange' }).tap();
  await tapButtons('Flip horizontal', 'To front');
  await expectSavedDocument().toMatchObject({
    layers: [{ id: 'star' }, { x: 660, y: 440, w: 400, h: 240, flipX: true }],
  });
  await tapButtons('Undo');
  await expectSavedDocument().toMatchObject({ layers: [{ x: 660, flipX: true }, { id: 'star' }] });
});

test('several layers are selected by tapping, then aligned and distributed', async ({
  page,
  openEditor,
}) => {
  const { tapCanvas, tapButtons, expectSavedDocument } = await openEditor({
    layers: [createSquare('a', 0, 100), createSquare('b', 260, 500), createSquare('c', 800, 800)],
  });
  await tapCanvas({ x: 100, y: 200 });
  await tapButtons('More', 'Select multiple');
  await expect(page.getByText('1 selected')).toBeVisible();
  await tapCanvas({ x: 400, y: 650 });
  await tapCanvas({ x: 900, y: 900 });
  await tapButtons('Position', 'Top', 'Space across');
  await expectSavedDocument().toMatchObject({ layers: [0, 400, 800].map(x => ({ x, y: 100 })) });
});

test('grouped layers move together until they are ungrouped', async ({ page, openEditor }) => {
  const { tapCanvas, tapButtons, dragCanvas, expectSavedDocument } = await openEditor({
    layers: [createSquare('a', 100, 100), createSquare('b', 700, 100)],
  });
  await tapCanvas({ x: 220, y: 220 });
  await tapButtons('More', 'Select all');
  await expect(page.getByText('2 selected')).toBeVisible();
  await tapButtons('More', 'Group');
  await expect(page.getByText('840 × 240 px')).toBeVisible();
  await tapButtons('Deselect');
  await dragCanvas({ x: 220, y: 220 }, { x: 220, y: 540 });
  await tapButtons('More', 'Ungroup');
  const expectedLayer = { y: expect.closeTo(420), groupId: null };
  await expectSavedDocument().toMatchObject({ layers: [expectedLayer, expectedLayer] });
});
