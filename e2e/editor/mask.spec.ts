import { createSolidFill } from '@surimono/document';
import { expect, test } from '../support/editor';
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
const letter = {
  id: 'letter',
  type: 'text',
  text: 'H',
  fontSize: 700,
  x: 275,
  y: 85,
  w: 530,
  h: 910,
  fill: createSolidFill(GREEN),
} as const;
const LEFT_STEM = { x: 390, y: 400 };
const RIGHT_STEM = { x: 690, y: 750 };
const BETWEEN_STEMS = { x: 500, y: 380 };
const BESIDE_LETTER = { x: 200, y: 700 };

test('acceptance 6: a masked image is visible only inside the letter shapes', async ({
  page,
  member,
  openEditor,
}) => {
  const { tapCanvas, tapButtons, readColors, expectSavedDocument } = await openEditor({
    background,
    layers: [await createPhoto(member), letter],
  });
  const readSamples = async () =>
    (await readColors(LEFT_STEM, RIGHT_STEM, BETWEEN_STEMS, BESIDE_LETTER)).map(roundColor);
  await expect.poll(readSamples).toEqual([GREEN, GREEN, RED, RED]);

  await tapCanvas(BESIDE_LETTER);
  await tapButtons('Mask');
  await page.getByRole('radio', { name: 'H', exact: true }).tap();
  await expect.poll(readSamples).toEqual([RED, BLUE, WHITE, WHITE]);
  await expectSavedDocument().toMatchObject({ layers: [{ maskSourceLayerId: 'letter' }, {}] });

  await tapButtons('Release mask');
  await expect.poll(readSamples).toEqual([GREEN, GREEN, RED, RED]);
});

test('the content moves inside its mask, and deleting the source releases it', async ({
  page,
  member,
  openEditor,
}) => {
  const { dragCanvas, tapButtons, readColors } = await openEditor({
    background,
    layers: [await createPhoto(member), letter],
  });
  const readSamples = async () =>
    (await readColors(LEFT_STEM, RIGHT_STEM, BETWEEN_STEMS)).map(roundColor);
  await tapButtons('Mask');
  await page.getByRole('radio', { name: 'Photo' }).tap();
  await tapButtons('Move content');
  await dragCanvas({ x: 400, y: 540 }, { x: 610, y: 540 });
  await expect.poll(readSamples).toEqual([RED, RED, WHITE]);
  await tapButtons('Edit shape', 'Delete');
  await expect.poll(readSamples).toEqual([RED, RED, RED]);
});

test('shapes and multicolored illustrations are disabled as sources, with the reason', async ({
  page,
  member,
  openEditor,
}) => {
  const { tapButtons } = await openEditor({
    layers: [
      createSquare('square', 0, 0),
      createStripes('flag', [RED, BLUE]),
      createStripes('block', [RED]),
      await createPhoto(member),
    ],
  });
  await tapButtons('Mask');
  await expect(page.getByRole('radio', { name: 'Illustration', exact: true })).toBeEnabled();
  await expect(
    page.getByRole('radio', { name: 'Illustration Has more than one colour' }),
  ).toBeDisabled();
  await expect(
    page.getByRole('radio', { name: /^Rectangle Only text or a single-colour/ }),
  ).toBeDisabled();
});

test('an illustration reduced to one color masks a new gradient', async ({ openEditor }) => {
  const { tapButtons, expectSavedDocument } = await openEditor({
    layers: [createStripes('flag', [RED, BLUE])],
  });
  await tapButtons('Mask', 'Make it one colour', 'New gradient');
  await expectSavedDocument().toMatchObject({
    layers: [{ type: 'gradient', maskSourceLayerId: 'flag' }, { colours: [RED, RED] }],
  });
});
