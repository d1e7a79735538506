import { getButton } from '../support/controls';
import { openDesign } from '../support/designs';
import { createEditorDriver } from '../support/editor';
import { expect, test } from '../support/fixtures';

const findTemplate = async member => (await member.get('/templates?group=squarePost')).items[0];

test('acceptance 3: the text and font replaced in a template persist after autosave', async ({
  page,
  member,
  openApp,
}) => {
  const template = await findTemplate(member);
  const editor = createEditorDriver(page, { width: template.widthPx, height: template.heightPx });
  const findEditedLayer = async () =>
    (await member.get('/designs')).items[0]?.documentJson.layers.find(
      layer => layer.text === '新刊あります',
    );
  await openApp();
  await editor.tapButtons(template.title, 'Use');
  await page.getByRole('textbox', { name: 'Text 1', exact: true }).fill('新刊あります');
  await editor.tapButtons('Done', 'Layers');
  await page.getByRole('checkbox', { name: '新刊あります' }).tap();
  await editor.tapButtons('Done', 'Fonts', 'Search fonts');
  await page.getByRole('searchbox').fill('Yuji Mai');
  await page.getByRole('radio', { name: 'Yuji Mai' }).tap();
  await expect.poll(findEditedLayer).toMatchObject({ fontId: 'yuji-mai-400' });

  await page.reload();
  await openDesign(page, template.title);
  await editor.tapButtons('Layers');
  await page.getByRole('checkbox', { name: '新刊あります' }).tap();
  await editor.tapButtons('Done', 'Fonts', 'Search fonts');
  await page.getByRole('searchbox').fill('Yuji Mai');
  await expect(page.getByRole('radio', { name: 'Yuji Mai' })).toBeChecked();
});

test('a template found by its Japanese title is favourited offline and syncs later', async ({
  page,
  context,
  member,
  openApp,
}) => {
  const template = await findTemplate(member);
  await openApp();
  await page.getByRole('searchbox').fill(template.titleJa);
  await expect(page.getByRole('heading', { name: 'Make goods' })).toBeHidden();
  await getButton(page, template.title).tap();
  await getButton(page, 'Use').waitFor();

  await context.setOffline(true);
  await getButton(page, 'Add to favourites').tap();
  await getButton(page, 'Back').tap();
  await page.getByRole('tab', { name: 'My Designs' }).tap();
  await page.getByRole('tab', { name: 'Favourites' }).tap();
  await expect(getButton(page, template.title)).toBeVisible();
  expect(await member.get('/favourites')).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => member.get('/favourites')).toMatchObject([{ templateId: template.id }]);
  await getButton(page, template.title).tap();
  await getButton(page, 'Remove from favourites').tap();
  await expect.poll(() => member.get('/favourites')).toEqual([]);
});
