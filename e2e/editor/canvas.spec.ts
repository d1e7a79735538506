import { createSolidFill } from '@surimono/document';
import { getButton } from '../support/controls';
import { expect, getCanvas, test } from '../support/editor';
import { dragTouch, getCenterPoint, moveTouches, pinchTouches } from '../support/touch';
import { BLUE, createSquare, RED, WHITE } from './layerFixtures';

const background = createSolidFill(WHITE);
/** Within 5 document pixels, which is under 2 points on screen. */
const matchCoordinate = (value: number) => expect.closeTo(value, -1);

test('a drag renders no React component and commits one undo step on release', async ({
  page,
  openEditor,
}) => {
  // React reports every commit to the DevTools hook, in production builds too.
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commitCount++,
    };
  });
  const { dragCanvas, readColors, tapButtons, expectSavedDocument } = await openEditor({
    background,
    layers: [createSquare('square', 100, 100)],
  });
  const readCommitCount = () => page.evaluate(() => window.commitCount);
  const readCenterColors = () => readColors({ x: 220, y: 220 }, { x: 800, y: 720 });
  const undoButton = page.getByRole('button', { name: 'Undo' });
  await expect.poll(readCenterColors).toEqual([RED, WHITE]);

  // Background queries of the screens behind may also render, so a drag that one overlaps is repeated.
  await expect(async () => {
    if (await undoButton.isEnabled()) {
      await tapButtons('Undo');
      await expectSavedDocument().toMatchObject({ layers: [{ x: 100 }] });
      await expect(page.getByRole('status', { name: 'Saved', exact: true })).toBeVisible();
    }
    const countBefore = await readCommitCount();
    let countAtRelease = 0;
    await dragCanvas(
      { x: 220, y: 220 },
      { x: 800, y: 720 },
      {
        stepCount: 30,
        async beforeRelease() {
          await expect.poll(readCenterColors).toEqual([WHITE, RED]);
          await expect(undoButton).toBeDisabled();
          countAtRelease = await readCommitCount();
        },
      },
    );
    await expect(undoButton).toBeEnabled();
    expect(countAtRelease).toBe(countBefore);
    expect(await readCommitCount()).toBeGreaterThan(countBefore);
  }).toPass();

  await tapButtons('Undo');
  await expect.poll(readCenterColors).toEqual([RED, WHITE]);
  await expect(undoButton).toBeDisabled();
  await tapButtons('Redo');
  await expectSavedDocument().toMatchObject({
    layers: [{ x: matchCoordinate(680), y: matchCoordinate(600) }],
  });
});

test('a later drag shows the edits made since the last, and nothing beyond the page', async ({
  openEditor,
}) => {
  const { dragCanvas, tapCanvas, tapButtons, readColors } = await openEditor({
    background,
    layers: [
      createSquare('deleted', 100, 700),
      createSquare('dragged', 100, 100),
      createSquare('above', 800, 400, { w: 160, fill: createSolidFill(BLUE) }),
    ],
  });
  const readProbes = () =>
    readColors({ x: 220, y: 820 }, { x: 930, y: 470 }, { x: 1000, y: 480 }, { x: 220, y: 220 });
  await expect.poll(readProbes).toEqual([RED, BLUE, WHITE, RED]);
  await dragCanvas({ x: 220, y: 220 }, { x: 420, y: 220 });
  await tapCanvas({ x: 220, y: 820 });
  await tapButtons('Delete');
  await dragCanvas(
    { x: 420, y: 220 },
    { x: 1000, y: 520 },
    {
      async beforeRelease() {
        await expect.poll(readProbes).toEqual([WHITE, BLUE, RED, WHITE]);
        expect(await readColors({ x: 1100, y: 480 })).not.toEqual([RED]);
      },
    },
  );
  await expect.poll(readProbes).toEqual([WHITE, BLUE, RED, WHITE]);
});

test('a drag near the center snaps to it, with a guide and a haptic tick', async ({
  page,
  openEditor,
}) => {
  await page.addInitScript(() => {
    navigator.vibrate = () => (window.hasVibrated = true);
  });
  const { dragCanvas, readColors, expectSavedDocument } = await openEditor({
    background,
    layers: [createSquare('square', 100, 100)],
  });
  const readGuide = () => readColors({ x: 537, y: 1000 }, { x: 540, y: 1000 });
  await expect.poll(readGuide).toEqual([WHITE, WHITE]);
  await dragCanvas(
    { x: 220, y: 220 },
    { x: 550, y: 220 },
    { beforeRelease: () => expect.poll(readGuide).not.toEqual([WHITE, WHITE]) },
  );
  await expect.poll(readGuide).toEqual([WHITE, WHITE]);
  expect(await page.evaluate(() => window.hasVibrated)).toBe(true);
  await expectSavedDocument().toMatchObject({ layers: [{ x: expect.closeTo(420) }] });
});

test('a tap on a transparent corner selects the layer below', async ({ openEditor }) => {
  const { tapCanvas, tapButtons, readColors } = await openEditor({
    background,
    layers: [
      createSquare('below', 300, 300),
      createSquare('circle', 300, 300, {
        shape: 'ellipse',
        w: 700,
        h: 700,
        fill: createSolidFill(BLUE),
      }),
    ],
  });
  const readCornerAndCenter = () => readColors({ x: 330, y: 330 }, { x: 650, y: 650 });
  await expect.poll(readCornerAndCenter).toEqual([RED, BLUE]);
  await tapCanvas({ x: 330, y: 330 });
  await tapButtons('Delete');
  await expect.poll(readCornerAndCenter).toEqual([WHITE, BLUE]);
});

test('the corner, side and rotate handles transform the selection', async ({
  page,
  openEditor,
}) => {
  const { tapCanvas, dragCanvas, getScreenPoint, expectSavedDocument } = await openEditor({
    layers: [createSquare('square', 200, 200)],
  });
  await tapCanvas({ x: 300, y: 300 });
  await dragCanvas({ x: 440, y: 440 }, { x: 600, y: 600 });
  await dragCanvas({ x: 600, y: 400 }, { x: 800, y: 400 });
  const center = await getScreenPoint({ x: 500, y: 400 });
  const handleDistance = (await getScreenPoint({ x: 500, y: 600 })).y + 40 - center.y;
  await dragTouch(
    page,
    { x: center.x, y: center.y + handleDistance },
    { x: -handleDistance * 0.95, y: 0 },
  );
  await expectSavedDocument().toMatchObject({
    layers: [{ w: matchCoordinate(600), h: matchCoordinate(400), rotation: 45 }],
  });
});

test('two fingers scale and rotate the selection', async ({ page, openEditor }) => {
  const { tapCanvas, getScreenPoint, expectSavedDocument } = await openEditor({
    layers: [createSquare('square', 420, 420)],
  });
  await tapCanvas({ x: 540, y: 540 });
  const { x, y } = await getScreenPoint({ x: 540, y: 540 });
  await moveTouches(
    page,
    [-1, 1].map(sign => [
      { x: x + sign * 30, y },
      { x, y: y + sign * 60 },
    ]),
  );
  await expectSavedDocument().toMatchObject({
    layers: [{ w: matchCoordinate(480), rotation: 90 }],
  });
});

test('an 8000 px canvas at maximum zoom keeps a screen-sized surface, and a double tap fits it', async ({
  page,
  openEditor,
}) => {
  const { readColors } = await openEditor({
    formatKey: 'custom',
    width: 8000,
    height: 8000,
    background,
    layers: [createSquare('dot', 3995, 3995, { w: 10, h: 10 })],
  });
  const readCanvasWidth = async () => (await getCanvas(page).boundingBox())!.width;
  const fittedWidth = await readCanvasWidth();
  const center = await getCenterPoint(getCanvas(page));
  await pinchTouches(page, center, 6);
  await pinchTouches(page, center, 6);
  await expect.poll(readCanvasWidth).toBeCloseTo(8000, 0);
  // The dot is under half a pixel wide until the view is redrawn at the new zoom.
  await expect.poll(() => readColors({ x: 4000, y: 4000 })).toEqual([RED]);
  const pixelCounts = await page
    .locator('canvas')
    .evaluateAll(canvases => canvases.map(({ width, height }) => width * height));
  const { width, height } = page.viewportSize()!;
  expect(Math.max(...pixelCounts)).toBeLessThan(2 * width * height);

  await expect(async () => {
    await page.touchscreen.tap(center.x, center.y + 100);
    await page.touchscreen.tap(center.x, center.y + 100);
    await expect.poll(readCanvasWidth, { timeout: 2000 }).toBeCloseTo(fittedWidth, 0);
  }).toPass();
});

test('a locked layer stays in place, and a duplicate is offset', async ({ openEditor }) => {
  const { tapCanvas, tapButtons, dragCanvas, expectSavedDocument } = await openEditor({
    layers: [createSquare('square', 400, 400)],
  });
  await tapCanvas({ x: 500, y: 500 });
  await tapButtons('Lock');
  await dragCanvas({ x: 500, y: 500 }, { x: 600, y: 600 });
  await tapButtons('Unlock', 'Duplicate');
  await expectSavedDocument().toMatchObject({
    layers: [{ x: 400, locked: false }, { x: expect.closeTo(443.2) }],
  });
});

test('a product shows its print area, bleed and selection in millimeters', async ({
  page,
  openEditor,
}) => {
  const { tapCanvas } = await openEditor({
    formatKey: 'tshirt-280x330',
    layers: [createSquare('square', 900, 900, { w: 1181, h: 591 })],
  });
  await expect(page.getByText('Print area 280 × 330 mm')).toBeVisible();
  await expect(page.getByText('Bleed 3 mm')).toBeVisible();
  await tapCanvas({ x: 1200, y: 1200 });
  await expect(page.getByText('100 × 50 mm')).toBeVisible();
});

test('leaving directly after an edit saves it', async ({ page, openEditor }) => {
  const { dragCanvas, tapButtons, expectSavedDocument } = await openEditor({
    layers: [createSquare('square', 100, 100)],
  });
  await dragCanvas({ x: 220, y: 220 }, { x: 820, y: 220 });
  await tapButtons('Back', 'Test design', 'Back');
  await expect(getButton(page, 'Test design')).toBeVisible();
  await expectSavedDocument().toMatchObject({ layers: [{ x: matchCoordinate(700) }] });
});

test('the 501st layer is refused with the limit', async ({ page, openEditor }) => {
  const layers = Array.from({ length: 500 }, (_, index) =>
    createSquare(`square-${index}`, index, index, { w: 20, h: 20 }),
  );
  const { tapButtons } = await openEditor({ layers });
  await tapButtons('Shapes', 'Star');
  await expect(page.getByRole('alert')).toContainText('500 layers');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('text keeps its size on screen when the view shrinks as it does for a keyboard', async ({
  page,
  openEditor,
}) => {
  const caption = {
    id: 'caption',
    type: 'text',
    text: '新刊',
    fontSize: 100,
    x: 440,
    y: 1700,
    w: 200,
    h: 130,
  } as const;
  const { tapButtons } = await openEditor({ formatKey: 'story', layers: [caption] });
  const fittedWidth = (await getCanvas(page).boundingBox())!.width;
  await tapButtons('Quick edit');
  await page.getByRole('textbox', { name: 'Text 1' }).tap();
  await page.setViewportSize({ width: 390, height: 480 });
  await expect
    .poll(async () => (await getCanvas(page).boundingBox())!.width)
    .toBeCloseTo(fittedWidth);
  await expect(page.getByRole('img', { name: 'Selection' })).toBeInViewport({ ratio: 0.99 });
});
