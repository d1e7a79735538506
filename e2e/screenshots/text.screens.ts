import { createSolidFill } from '@surimono/document';
import { expect, test } from '../support/editor';
import { createText } from '../text/textFixtures';

const POSTER = {
  background: createSolidFill('#FFF8EC'),
  layers: [
    createText({
      text: '「コーヒー、12杯。」',
      fontId: 'shippori-mincho-b1-800',
      writingMode: 'vertical',
      fill: createSolidFill('#B5330F'),
      fontSize: 90,
      x: 900,
      y: 100,
      w: 117,
      h: 770,
    }),
  ],
};

test('text tools', async ({ page, t, openEditor, captureScreen }) => {
  const editor = await openEditor(POSTER);
  const textInput = page.getByRole('textbox', { name: t('text.input.label') });
  await editor.tapButtons(t('text.tools.add'));
  await captureScreen('text-add');

  await editor.tapButtons(t('text.presets.arc.label'));
  await textInput.fill('新刊あります한');
  await expect(
    page.getByText(t('text.notices.missingCharacters', { characters: '한' })),
  ).toBeVisible();
  await captureScreen('text-edit-missing-character');

  await textInput.fill('新刊あります☕');
  await editor.tapButtons(t('common.done'), t('text.tools.format'));
  await captureScreen('text-format');
  await page.getByRole('tab', { name: t('text.format.sizing.wrap'), exact: true }).tap();
  await page.getByRole('textbox').scrollIntoViewIfNeeded();
  await captureScreen('text-format-frame');
});

test('font picker', async ({ page, t, openEditor, captureScreen }) => {
  const editor = await openEditor(POSTER);
  const tapChip = (name: string) => page.getByRole('checkbox', { name, exact: true }).tap();
  await editor.tapButtons(t('text.tools.fonts'));
  await captureScreen('text-fonts');
  await tapChip(t('text.fonts.groups.starred'));
  await captureScreen('text-fonts-empty');
  await editor.tapButtons(t('text.fonts.search'));
  await page.getByRole('searchbox').fill('latin script');
  await captureScreen('text-fonts-search');
});
