import { createSubjectPhoto } from '@surimono/server/test/support/images';
import { randomBytes } from 'node:crypto';
import { expect } from '../support/fixtures';
import { clickButton, getDialog, openDialog, openSection, test } from './consoleFixtures';

// Members see none of what these tests add, so they can share the stack.

test('a provider photo needs its license, and is scheduled in Japan time', async ({
  consolePage,
  staff,
}) => {
  const name = randomBytes(3).toString('hex');
  const drawer = getDialog(consolePage);
  await openSection(consolePage, 'Materials and photos');
  await clickButton(consolePage, 'Provider photos');
  await openDialog(consolePage, 'Add files');
  await drawer.locator('input[type=file]').setInputFiles({
    name: `${name}.JPG`,
    mimeType: 'image/jpeg',
    buffer: await createSubjectPhoto(`#${name}`, 'white'),
  });
  await drawer.getByText('Scheduled').click();
  await drawer.getByLabel('Publish at').fill('2999-01-01T09:00');
  await drawer.getByLabel('Provider', { exact: true }).fill('Sample library');
  await clickButton(drawer, 'Add 1 file');
  await expect(drawer.getByRole('listitem')).toContainText(
    'A provider photo needs a provider and a licence',
  );
  await expect(drawer.getByText("1 of the files couldn't be added")).toBeVisible();

  await drawer.getByRole('combobox', { name: 'Licence' }).fill('Public domain');
  await clickButton(drawer, 'Add 1 file');
  await expect(consolePage.getByRole('button', { name: `${name} 800 × 600` })).toContainText(
    'From Tue 1 Jan',
  );
  const { items } = await staff.get('/staff/assets?kind=stockImage&source=provider');
  expect(items.find(item => item.name === name)).toMatchObject({
    state: 'scheduled',
    publishedAt: '2999-01-01T00:00:00.000Z',
  });
});

test('a text effect is built with a live sample and saved as a draft', async ({
  consolePage,
  staff,
}) => {
  const name = randomBytes(8).toString('hex');
  const drawer = getDialog(consolePage);
  await openSection(consolePage, 'Effects');
  await openDialog(consolePage, 'New effect');
  const sample = drawer.getByRole('img', { name: 'Sample with this effect' });
  const plainSampleUrl = await sample.getAttribute('src', { timeout: 0 });
  await clickButton(drawer.getByRole('region', { name: 'Outline' }), 'Add');
  await drawer.getByRole('slider', { name: 'Width' }).press('End');
  await drawer.getByLabel('Colour').fill('00a050');
  await expect(sample).not.toHaveAttribute('src', plainSampleUrl);
  await drawer.getByLabel('Name (English)').fill(name);
  await drawer.getByLabel('Name (Japanese)').fill('太ふち');
  await drawer.getByText('Draft').click();
  await clickButton(drawer, 'Save');

  await expect(consolePage.getByRole('button', { name })).toContainText('Draft');
  const { preset } = (await staff.get('/staff/effect-presets')).find(
    item => item.preset.name === name,
  );
  expect(preset.parameters.strokes).toEqual([{ color: '#00A050', width: 0.3 }]);
});
