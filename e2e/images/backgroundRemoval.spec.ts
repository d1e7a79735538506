import { createPng } from '@surimono/server/test/support/images';
import { expect, test } from '../support/editor';
import {
  BACKDROP_POINT,
  createImageDesign,
  PAGE_COLOR,
  REMOVAL_URL,
  SUBJECT_POINT,
} from './imageFixtures';

const ORIGINAL_COLORS = ['#FFFFFF', '#000000'];
const CUTOUT_COLORS = ['#FFFFFF', PAGE_COLOR];

const expectColors = editor => expect.poll(() => editor.readColors(SUBJECT_POINT, BACKDROP_POINT));

test('acceptance 4: Remove background replaces the image with a cutout, and undo restores it', async ({
  member,
  openEditor,
}) => {
  const design = await createImageDesign(member);
  const editor = await openEditor(design);
  await editor.tapButtons('Remove background');
  await expectColors(editor).toEqual(CUTOUT_COLORS);
  await editor
    .expectSavedDocument()
    .toMatchObject({ layers: [{ w: 800, originalImageRef: design.layers[0].imageRef }] });

  await editor.tapButtons('Undo');
  await expectColors(editor).toEqual(ORIGINAL_COLORS);
  await editor.tapButtons('Redo');
  await expectColors(editor).toEqual(CUTOUT_COLORS);
  await editor.tapButtons('Use original');
  await expectColors(editor).toEqual(ORIGINAL_COLORS);
});

test('acceptance 5: offline, Remove background says so and changes nothing', async ({
  page,
  context,
  member,
  openEditor,
}) => {
  const editor = await openEditor(await createImageDesign(member));
  await expectColors(editor).toEqual(ORIGINAL_COLORS);
  await context.setOffline(true);
  await editor.tapButtons('Remove background');
  await expect(page.getByRole('alert')).toHaveText("You're offline");
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
  await expectColors(editor).toEqual(ORIGINAL_COLORS);
});

test('fails after 30 s without a response, and succeeds on retry', async ({
  page,
  member,
  openEditor,
}) => {
  await page.clock.install();
  const editor = await openEditor(await createImageDesign(member));
  let requestCount = 0;
  await page.route(REMOVAL_URL, route => ++requestCount > 1 && route.continue());
  await editor.tapButtons('Remove background');
  await expect.poll(() => requestCount).toBe(1);
  await page.clock.fastForward(30_000);
  await expect(page.getByRole('alert')).toHaveText("Couldn't remove background, try again");

  await editor.tapButtons('Retry');
  await expectColors(editor).toEqual(CUTOUT_COLORS);
});

test('keeps running while its panel is closed, until Cancel aborts the request', async ({
  page,
  member,
  openEditor,
}) => {
  const editor = await openEditor(await createImageDesign(member));
  const requests = [];
  await page.route(REMOVAL_URL, route => void requests.push(route.request()));
  await editor.tapButtons('Remove background');
  await expect.poll(() => requests.length).toBe(1);
  await editor.tapButtons('Done', 'Remove background', 'Cancel');
  await expect
    .poll(() => requests.map(request => request.failure()?.errorText))
    .toEqual(['net::ERR_ABORTED']);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
  await expect(page.getByText("Couldn't remove background")).toBeHidden();
});

test('cuts out a provider photo and keeps its credit, leaving the next selected photo alone', async ({
  page,
  member,
  openEditor,
}) => {
  const [photo] = (await member.get('/assets?kind=stockImage&source=provider&q=puffin')).items;
  const layer = {
    type: 'image',
    y: 400,
    w: 450,
    h: 300,
    imageRef: photo.storagePath,
    credit: 'Credit line',
  };
  const editor = await openEditor({
    layers: [
      { ...layer, id: 'left', x: 40 },
      { ...layer, id: 'right', x: 590 },
    ],
  });
  await editor.tapButtons('Remove background');
  await expect(page.getByText('Background removed')).toBeVisible();
  await editor.tapCanvas({ x: 200, y: 550 });
  await expect(page.getByRole('region', { name: 'Remove background' })).toBeHidden();
  await editor.expectSavedDocument().toMatchObject({
    layers: [
      layer,
      {
        ...layer,
        imageRef: expect.stringMatching(/^uploads\//),
        originalImageRef: photo.storagePath,
      },
    ],
  });
});

test('keeps the photo when the model finds no subject', async ({ page, member, openEditor }) => {
  const editor = await openEditor(await createImageDesign(member));
  const emptyCutout = await member.uploadFile(await createPng(800, 600, '#00000000'));
  await page.route(REMOVAL_URL, route => route.fulfill({ json: emptyCutout }));
  await editor.tapButtons('Remove background');
  await expect(page.getByRole('alert')).toContainText('No clear subject was found.');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
  expect((await member.get('/uploads')).items).not.toContainEqual(emptyCutout);
});
