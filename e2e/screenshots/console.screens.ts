import { createI18n } from '../../console/src/i18n/createI18n';
import {
  clickButton,
  createTextFile,
  getDialog,
  isolatedTest as test,
  openConsole,
  openSection,
} from '../console/consoleFixtures';
import { GRADIENT_SVG, TWO_COLOR_SVG } from '../console/sampleArtwork';
import { seedSampleShop } from '../console/sampleShop';
import { listSeriousViolations } from '../support/accessibility';
import { expect } from '../support/fixtures';
import { saveScreenshot } from '../support/screenCapture';

const QUICK_VARIANTS = ['light-en', 'dark-ja'];

function createConsoleCapture(locale) {
  const language = locale.slice(0, 2);
  async function capturePage(page, name, { isLoading = false } = {}) {
    for (const colorScheme of ['light', 'dark']) {
      const variant = `${colorScheme}-${language}`;
      if (process.env.SCREENSHOT_VARIANTS !== 'quick' || QUICK_VARIANTS.includes(variant)) {
        await page.emulateMedia({ colorScheme });
        if (!isLoading) {
          await expect(page.locator('[aria-busy=true]')).toHaveCount(0, { timeout: 0 });
        }
        await saveScreenshot(page, `console-${name}.1440-${variant}`);
        expect.soft(await listSeriousViolations(page), `axe: ${name}.${variant}`).toEqual([]);
      }
    }
  }
  return { t: createI18n(language).t, capturePage };
}

test('console: orders and chat', async ({ context, stack, staff, locale }) => {
  const { t, capturePage } = createConsoleCapture(locale);
  const signInPage = await openConsole(context, stack);
  await signInPage.getByLabel(t('account.email')).waitFor();
  await capturePage(signInPage, 'sign-in');
  await signInPage.close();

  const page = await openConsole(context, stack, staff);
  await page.getByText(t('orders.empty')).waitFor();
  await capturePage(page, 'overview-empty');
  const orders = await seedSampleShop(stack, staff);
  await page.reload();
  await page.getByRole('table').waitFor();
  await capturePage(page, 'overview');

  await openSection(page, t('common.navigation.orders'));
  await page.getByLabel(t('orders.selectAll')).check();
  await capturePage(page, 'orders');
  for (const sheet of ['tickets', 'pickList']) {
    const [popup] = await Promise.all([
      page.waitForEvent('popup'),
      page.getByRole('link', { name: t(`orders.print.${sheet}`) }).click(),
    ]);
    await popup.setViewportSize(page.viewportSize());
    await popup.getByRole('table').first().waitFor();
    await capturePage(popup, `print-${sheet}`);
    await popup.close();
  }
  await clickButton(page, t('shipping.export.open'));
  await page.getByLabel('Shift_JIS').check();
  await clickButton(page, t('shipping.export.submit', { count: 4 }));
  await page.getByRole('alert').waitFor();
  await capturePage(page, 'address-export');
  await clickButton(page, t('common.back'));

  await clickButton(page, t('shipping.import.title'));
  const rows = ['123456789014', '4.44E+11', '123456789013'].map(
    (trackingNo, index) => `${orders[index].orderNumber},${trackingNo}`,
  );
  await page
    .locator('input[type=file]')
    .setInputFiles(createTextFile('labels.csv', ['注文番号,送り状番号', ...rows].join('\n')));
  await getDialog(page).getByRole('table').waitFor();
  await capturePage(page, 'tracking-import');
  await clickButton(page, t('common.close'));

  await clickButton(page, orders[0].orderNumber);
  await page.getByText(t('orders.fields.timeline'), { exact: true }).waitFor();
  await capturePage(page, 'order-detail');
  await clickButton(page, t('orders.actions.shipped'));
  await page.getByLabel(t('shipping.trackingNo')).fill('1234-5678-9014');
  await capturePage(page, 'order-shipment');

  await page.goto(`${stack.apiUrl}/console/chat/${orders[0].userId}`);
  await page.getByRole('log').waitFor();
  await capturePage(page, 'chat');

  let disconnect;
  const disconnection = new Promise(resolve => (disconnect = resolve));
  await page.route('**/staff/orders?*', route => disconnection.then(() => route.abort()));
  await openSection(page, t('common.navigation.orders'));
  await capturePage(page, 'orders-loading', { isLoading: true });
  disconnect();
  await page.getByText(t('common.loadFailed')).waitFor();
  await capturePage(page, 'orders-offline');
});

test('console: catalogue', async ({ consolePage: page, stack, staff, locale }) => {
  const { t, capturePage } = createConsoleCapture(locale);
  async function captureList(path, name) {
    await page.goto(`${stack.apiUrl}/console/${path}`);
    await page.getByRole('heading', { level: 1 }).waitFor();
    await capturePage(page, name);
  }
  async function captureDrawer(opener, name) {
    await opener.click();
    await getDialog(page).waitFor();
    await capturePage(page, name);
  }
  const cards = page
    .getByRole('button')
    .filter({ has: page.getByText(t('catalog.publication.states.published'), { exact: true }) });

  const template = await staff.get(`/templates/${(await staff.get('/templates')).items[0].id}`);
  const thumbnail = await staff.uploadFile(
    await staff.downloadMedia(template.previewPath),
    'thumbnail',
  );
  await staff.put(`/designs/${template.id}`, {
    ...template,
    thumbnailPath: thumbnail.storagePath,
    updatedAt: new Date().toISOString(),
  });
  await captureList('templates', 'templates');
  await captureDrawer(
    page.getByRole('button', { name: t('catalog.templates.add') }),
    'template-designs',
  );
  await getDialog(page).getByRole('button', { name: template.title }).click();
  await captureDrawer(
    getDialog(page).getByText(t('catalog.publication.states.scheduled')),
    'template-new',
  );

  await captureList('materials?collection=provider', 'photos');
  await captureDrawer(cards.first(), 'photo-edit');
  await captureList('materials', 'materials');
  await clickButton(page, t('catalog.assets.add'));
  await page.locator('input[type=file]').setInputFiles([TWO_COLOR_SVG, GRADIENT_SVG]);
  await page.getByRole('alert').waitFor();
  await capturePage(page, 'material-upload');

  for (const kind of ['text', 'image']) {
    await captureList(`effects?kind=${kind}`, `effects-${kind}`);
    await captureDrawer(cards.nth(1), `effect-${kind}-edit`);
  }
  await captureList('synonyms', 'synonyms');
  await captureDrawer(page.getByRole('row').nth(1), 'synonym-edit');
  await captureList('products?type=tote', 'products');
  await captureDrawer(page.getByRole('row').nth(1), 'variant-edit');
});
