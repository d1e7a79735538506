import { createHash } from 'node:crypto';
import { getButton, tapButton } from '../support/controls';
import { createDesign, openDesign } from '../support/designs';
import { getCanvas } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { completeCheckout, createPrintDesign, openAddToCart, openCart } from '../support/ordering';
import { decodePixels } from '../support/pixels';

const waitForCart = page => expect(page.getByRole('button', { name: 'Checkout' })).toBeEnabled();

/** Returns the SHA-256 of the file that the Print file tab shows. */
async function hashProof(page) {
  await page.getByRole('tab', { name: 'Print file' }).tap();
  const digest = await page
    .getByRole('img', { name: 'Print file' })
    .locator('img')
    .evaluate(async ({ src }) => [
      ...new Uint8Array(
        await crypto.subtle.digest('SHA-256', await (await fetch(src)).arrayBuffer()),
      ),
    ]);
  return Buffer.from(digest).toString('hex');
}

test('orders each of the four products with the bytes that were shown for approval', async ({
  page,
  member,
  openApp,
}) => {
  const renderSizes = {
    'tshirt-280x330': [3378, 3969],
    'tote-200x260': [2433, 3142],
    'tattoo-50x50': [661, 661],
    'polybag-190x250': [2315, 3024],
  };
  const formatKeys = Object.keys(renderSizes);
  await Promise.all(
    formatKeys.map(formatKey => createPrintDesign(member, { formatKey, title: formatKey })),
  );
  await openApp();

  const proofHashes = [];
  for (const formatKey of formatKeys) {
    await openAddToCart(page, formatKey);
    proofHashes.push(await hashProof(page));
    await tapButton(page, 'Add to Cart');
    await waitForCart(page);
  }
  await completeCheckout(page);
  await expect(page.getByText('Paid', { exact: true })).toBeVisible();

  const [order] = (await member.get('/orders')).items;
  expect(order.totalJpy).toBe(2800 + 1500 + 300 + 220 + 770);
  expect(order.items.map(item => item.product.type)).toEqual([
    'tshirt',
    'tote',
    'tattoo',
    'polybag',
  ]);
  for (const [index, item] of order.items.entries()) {
    const bytes = await member.downloadMedia(item.renderPath);
    const { width, height, getPixel } = await decodePixels(bytes);
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(proofHashes[index]);
    expect([width, height]).toEqual(renderSizes[item.title]);
    expect(getPixel(width / 2, height * 0.4)).toEqual([0xd4, 0x1f, 0x6b, 255]);
    expect(getPixel(0, 0)[3]).toBe(0);
  }
});

test('adds several T-shirt sizes in one pass, acknowledging the warnings of the chosen colour', async ({
  page,
  member,
  openApp,
}) => {
  await createPrintDesign(member, { formatKey: 'tshirt-280x330', sizeLabel: 'M' });
  await openApp();
  await openAddToCart(page);
  await expect(page.getByText('Print check passed')).toBeVisible();
  await page.getByLabel('Quantity: XXL').fill('３');
  await page.getByRole('radio', { name: 'Navy' }).tap();
  await tapButton(page, 'Add to Cart');
  await tapButton(page, 'Print it as it is');
  await waitForCart(page);

  const { items } = await member.get('/cart');
  const proof = {
    renderPath: items[0].renderPath,
    acknowledgedWarnings: [{ code: 'low_contrast', layerName: '夏祭り' }],
  };
  expect(items).toMatchObject([
    { ...proof, variant: { colour: 'Navy', sizeLabel: 'M' }, quantity: 1 },
    { ...proof, variant: { colour: 'Navy', sizeLabel: 'XXL' }, quantity: 3 },
  ]);
});

test('refits a copy for a size with another print area and leaves the original unchanged', async ({
  page,
  member,
  openApp,
}) => {
  const original = await createPrintDesign(member, { formatKey: 'tattoo-50x50' });
  await openApp();
  await openAddToCart(page);
  await tapButton(page, 'One more: Mini');
  await tapButton(page, 'Size: Mini');
  await page.getByText('Small', { exact: true }).tap();
  await expect(page.getByText('we fitted a copy of your design')).toBeVisible();
  await tapButton(page, 'Add to Cart');
  await waitForCart(page);

  const [item] = (await member.get('/cart')).items;
  expect(item).toMatchObject({ variant: { sizeLabel: 'Small' }, quantity: 2 });
  expect((await member.get(`/designs/${item.designId}`)).documentJson.width).toBe(886);
  expect(await member.get(`/designs/${original.id}`)).toMatchObject({
    formatId: original.formatId,
    documentJson: { width: 591 },
  });
});

test('refuses a blank design and leads back to the editor', async ({ page, member, openApp }) => {
  await createDesign(member, { formatKey: 'tattoo-50x50' });
  await openApp();
  await openAddToCart(page);
  await expect(page.getByRole('alert')).toContainText('Nothing to print');
  await expect(page.getByRole('button', { name: 'Add to Cart' })).toBeDisabled();
  await tapButton(page, 'Edit design');
  await expect(getButton(page, 'Order')).toBeVisible();
});

test.describe('a line approved while offline', () => {
  test.beforeEach(async ({ page, context, member, openApp }) => {
    await createPrintDesign(member, { formatKey: 'tattoo-50x50' });
    await openApp();
    await openAddToCart(page);
    // A phone has its fonts bundled; the browser must have fetched them before it goes offline.
    await expect(page.getByRole('button', { name: 'Add to Cart' })).toBeEnabled();
    await tapButton(page, 'Back');

    await context.setOffline(true);
    await tapButton(page, 'Order');
    await tapButton(page, 'One more: Mini');
    await tapButton(page, 'Add to Cart');
    await expect(page.getByText('Waiting for a connection')).toBeVisible();
  });

  test('waits in the cart and is sent on reconnecting', async ({ page, context, member }) => {
    await expect(page.getByRole('tab', { name: 'Cart, 1' })).toBeVisible();
    expect((await member.get('/cart')).items).toEqual([]);

    await context.setOffline(false);
    await waitForCart(page);
    expect((await member.get('/cart')).items).toMatchObject([{ quantity: 2 }]);
  });

  test('needs a new proof if the design is edited before it is sent', async ({
    page,
    context,
    member,
  }) => {
    await openDesign(page);
    await expect(async () => {
      await getCanvas(page).tap({ force: true });
      await expect(getButton(page, 'Delete')).toBeVisible({
        timeout: 5000,
      });
    }).toPass();
    await tapButton(page, 'Delete');
    await tapButton(page, 'Back');
    await context.setOffline(false);
    await openCart(page);
    await tapButton(page, 'Review new proof');
    expect((await member.get('/cart')).items).toEqual([]);

    await tapButton(page, 'Approve proof');
    await waitForCart(page);
    const { items } = await member.get('/cart');
    expect(items).toMatchObject([{ quantity: 2, isRenderOutdated: false }]);
    const render = await decodePixels(await member.downloadMedia(items[0].renderPath));
    expect(render.getPixel(render.width / 2, render.height * 0.4)[3]).toBe(0);
  });
});
