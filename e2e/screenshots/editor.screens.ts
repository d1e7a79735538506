import { createSolidFill } from '@surimono/document';
import { createPhoto, createStripes } from '../editor/layerFixtures';
import { test } from '../support/editor';

const NAVY = '#223A70';
const CREAM = '#FFF8EC';

async function createPoster(member) {
  return {
    background: createSolidFill(CREAM),
    layers: [
      createStripes('pattern', [CREAM, '#FFE5B4'], {
        x: 0,
        y: 0,
        w: 1080,
        h: 1080,
        tiling: { tileWidth: 120, angle: 45 },
      }),
      await createPhoto(member, { x: 90, y: 400, w: 520, h: 520, cornerRadius: 0.08 }),
      {
        id: 'bubble',
        type: 'shape',
        shape: 'speechBubble',
        cornerRadius: 0.3,
        x: 660,
        y: 400,
        w: 330,
        h: 250,
        fill: createSolidFill('#F8B500'),
      },
      {
        id: 'code',
        type: 'shape',
        shape: 'qrCode',
        url: 'https://example.com',
        x: 770,
        y: 700,
        w: 220,
        h: 220,
      },
      { id: 'price', type: 'text', text: '500円', x: 715, y: 448, w: 220, h: 104, fontSize: 80 },
      {
        id: 'title',
        type: 'text',
        text: '夏の新刊',
        x: 180,
        y: 100,
        w: 720,
        h: 234,
        fontSize: 180,
        fill: createSolidFill(NAVY),
      },
    ],
  };
}

test('editor with an empty T-shirt', async ({ openEditor, captureScreen, t }) => {
  const { tapButtons } = await openEditor({ formatKey: 'tshirt-280x330', colour: 'Navy' });
  await captureScreen('editor-empty');
  await tapButtons(t('editor.tools.images'));
  await captureScreen('editor-images');
  await tapButtons(t('common.done'), t('editor.tools.shapes'));
  await captureScreen('editor-shapes');
  await tapButtons(t('editor.shapes.heart'));
  await captureScreen('editor-product-selection');
});

test('editor panels for a design', async ({ page, member, openEditor, captureScreen, t }) => {
  const { tapButtons, tapCanvas } = await openEditor(await createPoster(member));
  await tapCanvas({ x: 680, y: 500 });
  await captureScreen('editor-selection');
  await tapButtons(t('editor.tools.layers'));
  await captureScreen('editor-layers');
  await page.getByRole('checkbox', { name: t('editor.layerTypes.image') }).tap();
  await tapButtons(t('common.done'), t('editor.tools.mask'));
  await captureScreen('editor-mask');
  await page.getByRole('radio', { name: '夏の新刊' }).tap();
  await captureScreen('editor-mask-applied');
  await tapButtons(t('common.done'), t('editor.tools.quickEdit'));
  await captureScreen('editor-quick-edit');
});

test('editor panels for a shape', async ({ page, member, openEditor, captureScreen, t }) => {
  const { tapButtons, tapCanvas } = await openEditor(await createPoster(member));
  await tapCanvas({ x: 680, y: 500 });
  await tapButtons(t('editor.tools.color'));
  await captureScreen('editor-color');
  await tapButtons(t('editor.color.custom'));
  await captureScreen('editor-color-custom');
  await tapButtons(t('editor.color.custom'));
  await page.getByRole('tab', { name: t('editor.fill.linear') }).tap();
  await captureScreen('editor-gradient');
  await tapButtons(t('common.done'), t('editor.tools.shapeStyle'));
  await captureScreen('editor-shape-style');
  await tapButtons(t('common.done'), t('editor.tools.position'));
  await captureScreen('editor-align');
  await page.getByRole('tab', { name: t('editor.position.tabs.size') }).tap();
  await captureScreen('editor-size');
});

test('editor panels for a pattern, offline', async ({
  context,
  member,
  openEditor,
  captureScreen,
  t,
}) => {
  const { tapButtons, tapCanvas, dragSlider } = await openEditor(await createPoster(member));
  await tapCanvas({ x: 400, y: 1020 });
  await tapButtons(t('editor.tools.color'));
  await captureScreen('editor-recolor');
  await tapButtons(t('editor.color.eyedropper'));
  await captureScreen('editor-eyedropper');
  await tapButtons(t('common.done'), t('editor.tools.pattern'));
  await context.setOffline(true);
  await dragSlider(t('editor.pattern.scale'), 0.7);
  await captureScreen('editor-pattern-offline');
});

test('editor on a small product', async ({ openEditor, captureScreen, t }) => {
  const { tapButtons } = await openEditor({ formatKey: 'tattoo-50x50' });
  await tapButtons(t('editor.tools.layers'));
  await captureScreen('editor-layers-empty');
  await tapButtons(t('common.done'), t('editor.tools.background'));
  await captureScreen('editor-background');
});
