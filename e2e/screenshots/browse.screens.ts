import { getButton } from '../support/controls';
import { truncateStoredFiles } from '../support/deviceFiles';
import { test } from '../support/fixtures';
import { createPrintDesign } from '../support/ordering';

test('Home, template search and Template Detail', async ({
  page,
  member,
  openApp,
  t,
  captureScreen,
  locale,
}) => {
  const sections = await member.get('/templates/sections');
  const getTitle = template => (locale === 'ja-JP' ? template.titleJa : template.title);
  await openApp();
  await captureScreen('home');

  for (const group of ['squarePost', 'tshirt']) {
    const [template] = sections.find(section => section.group === group).templates;
    await page.getByRole('checkbox', { name: t(`browse.groups.${group}`) }).tap();
    await captureScreen(`home-grid-${group}`);
    await getButton(page, getTitle(template)).tap();
    await page.getByRole('button', { name: t('browse.template.addFavourite') }).tap();
    await captureScreen(`template-${group}`);
    await getButton(page, t('browse.template.use')).tap();
    await page.getByRole('button', { name: t('common.done') }).tap();
    await getButton(page, t('common.back')).tap();
  }
  await page.getByRole('searchbox').fill('zzzzqq');
  await page.getByText(t('browse.home.noResultsTitle')).waitFor();
  await captureScreen('home-no-results');

  await page.getByRole('tab', { name: t('common.tabs.MyDesigns') }).tap();
  await page.getByText(t('browse.designs.notSynced')).first().waitFor({ state: 'hidden' });
  await captureScreen('my-designs');
  await page.getByRole('tab', { name: t('browse.designs.favourites') }).tap();
  await captureScreen('my-designs-favourites');
});

test('Format Picker', async ({ page, openApp, t, captureScreen }) => {
  await openApp();
  await page.getByRole('button', { name: t('browse.newDesign') }).tap();
  await captureScreen('format-goods');
  await page.getByRole('button', { expanded: false }).first().tap();
  await captureScreen('format-sizes');
  await page.getByRole('tab', { name: t('browse.formats.digital') }).tap();
  await captureScreen('format-digital');
  await page.getByRole('button', { name: /8000 px/ }).tap();
  await page.getByLabel(t('browse.formats.width')).fill('99');
  await page.getByLabel(t('browse.formats.height')).fill('600');
  await getButton(page, t('browse.formats.create')).tap();
  await captureScreen('format-custom-error');
});

test('My Designs: empty states and sheets', async ({ page, member, openApp, t, captureScreen }) => {
  await openApp();
  await page.getByRole('tab', { name: t('common.tabs.MyDesigns') }).tap();
  await captureScreen('my-designs-empty');
  await page.getByRole('tab', { name: t('browse.designs.favourites') }).tap();
  await captureScreen('my-designs-no-favourites');

  const { title } = await createPrintDesign(member, { title: '新刊のお知らせ' });
  await openApp();
  await page.getByRole('tab', { name: t('common.tabs.MyDesigns') }).tap();
  const menuButton = page.getByRole('button', { name: t('browse.designs.menu', { title }) });
  await menuButton.tap();
  await captureScreen('my-designs-menu');
  await page.getByRole('button', { name: t('browse.designs.rename') }).tap();
  await captureScreen('my-designs-rename');
  await page.getByRole('button', { name: t('common.close') }).tap();
  await menuButton.tap();
  await page.getByRole('button', { name: t('common.delete') }).tap();
  await captureScreen('my-designs-delete');
});

test('Home: loading, error and offline', async ({ page, context, openApp, t, captureScreen }) => {
  await page.route('**/{templates/sections,products}', () => {});
  await openApp();
  await captureScreen('home-loading', { isLoading: true });
  await page.unrouteAll();
  await page.route('**/templates/sections', route => route.abort());
  await page.reload();
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await captureScreen('home-error');
  await context.setOffline(true);
  await captureScreen('home-offline');
});

test('Home after a start with a damaged file', async ({ page, openApp, t, captureScreen }) => {
  await openApp();
  await truncateStoredFiles(page, 'replica.json');
  await page.reload();
  await page.getByText(t('common.sync.fileDamaged')).waitFor();
  await captureScreen('home-damaged-file');
});
