import { expect, type Page } from '@playwright/test';
import type { Product } from '@surimono/contracts/products';
import {
  getTestCardNumber,
  tokenizeTestCard,
  type TestCard,
} from '@surimono/dev/paymentGateway/testCards';
import type { TestStackAddresses } from '@surimono/dev/testStack';
import { createLayer, getPrintAreaSize, getPrintRenderSize } from '@surimono/document';
import { createRequire } from 'node:module';
import { ADDRESS } from '@surimono/server/test/support/ordering';
import sharp from 'sharp';
import type { Member } from './apiClient';
import { tapButton } from './controls';
import { createDesign, openDesign } from './designs';

const { createI18n } = createRequire(import.meta.url)('../../src/i18n/createI18n');
const { t: translateToEnglish } = createI18n('en');

interface GoodsOptions {
  formatKey?: string;
  title?: string;
  sizeLabel?: string;
  colour?: string;
  quantity?: number;
}

/** Stores a design of a disc above a line of text, which passes the print check on light goods. */
export function createPrintDesign(
  member: Member,
  { formatKey = 'tote-200x260', title, sizeLabel, colour }: GoodsOptions = {},
) {
  const [w, h] = formatKey.match(/\d+/g)!.map(Number);
  const { width, height } = getPrintAreaSize({ w, h });
  const diameter = Math.round(Math.min(width, height) * 0.6);
  const top = Math.round((height - diameter * 1.4) / 2);
  const left = Math.round((width - diameter) / 2);
  const layers = [
    createLayer('shape', {
      shape: 'ellipse',
      x: left,
      y: top,
      w: diameter,
      h: diameter,
      fill: { type: 'solid', color: '#D41F6B' },
    }),
    createLayer('text', {
      text: '夏祭り',
      fontId: 'noto-sans-jp-900',
      fontSize: Math.round(diameter / 3.2),
      sizing: 'wrap',
      align: 'center',
      x: left,
      y: top + diameter,
      w: diameter,
      h: diameter * 0.4,
      fill: { type: 'solid', color: '#1F2A48' },
    }),
  ];
  return createDesign(member, { formatKey, title, sizeLabel, colour, layers });
}

/** Adds a new design to the cart through the API, with a render of a ringed disc. */
export async function seedCartItem(member: Member, options: GoodsOptions = {}) {
  const design = await createPrintDesign(member, options);
  const products: Product[] = await member.get('/products');
  const variant = products
    .flatMap(product => product.variants)
    .find(({ id }) => id === design.variantId)!;
  const { width, height } = getPrintRenderSize(variant.printAreaMm);
  const artwork = `<svg width="${width}" height="${height}" viewBox="-50 -50 100 100">
    <circle r="28" fill="#D41F6B"/><circle r="38" fill="none" stroke="#E9A820" stroke-width="5"/></svg>`;
  const render = await member.uploadFile(
    await sharp(Buffer.from(artwork)).png().toBuffer(),
    'printRender',
  );
  await member.post('/cart/items', {
    designId: design.id,
    documentHash: design.documentHash,
    variantId: variant.id,
    quantity: options.quantity ?? 1,
    renderPath: render.storagePath,
  });
  return design;
}

/** Orders the member's cart through the API and waits for the outcome of the charge. */
export async function seedOrder(
  stack: TestStackAddresses,
  member: Member,
  outcome: TestCard['outcome'] = 'approved',
) {
  const { cartVersion } = await member.get('/cart');
  const { token: paymentToken } = await tokenizeTestCard(stack.gatewayUrl, outcome);
  const { id } = await member.post('/orders', { address: ADDRESS, paymentToken, cartVersion });
  await expect
    .poll(async () => (await member.get(`/orders/${id}`)).status)
    .not.toBe('pending_payment');
  return member.get(`/orders/${id}`);
}

export function openCart(page: Page, t = translateToEnglish) {
  return page.getByRole('tab', { name: t('common.tabs.Cart') }).tap();
}

/** Types `ADDRESS` in full-width digits, letting the postal code fill in the city. */
export async function fillAddressForm(page: Page, t = translateToEnglish) {
  await page.getByLabel(t('commerce.address.name')).fill(ADDRESS.name);
  await page.getByLabel(t('commerce.address.postalCode')).fill('１５０ー０００１');
  const streetField = page.getByLabel(t('commerce.address.line1'));
  await expect(streetField).toHaveValue('渋谷区神宮前');
  await streetField.fill(ADDRESS.line1);
  await page.getByLabel(t('commerce.address.phone')).fill('０９０－００００－００００');
}

export function getCardForm(page: Page) {
  return page.frameLocator('iframe[src*="/payments/card-form"]');
}

/** Types a test card into the embedded page and submits it. */
export async function submitCard(page: Page, outcome: TestCard['outcome'] = 'approved') {
  const form = getCardForm(page);
  await form.getByLabel(/^(Card number|カード番号)$/).fill(getTestCardNumber(outcome));
  await form
    .getByLabel(/^(Expiry date|有効期限)$/)
    .fill(`12${(new Date().getFullYear() + 3) % 100}`);
  await form.getByLabel(/^(Security code|セキュリティコード)$/).fill('123');
  await form.getByRole('button').tap();
}

/** Confirms the rights to the artwork and places the order. */
export async function confirmOrder(page: Page, t = translateToEnglish) {
  await page.getByRole('checkbox', { name: t('commerce.checkout.rights') }).tap();
  await tapButton(page, t('commerce.checkout.placeOrder'));
}

/** Goes from the Cart to Order Confirmation, for a member without a saved address. */
export async function completeCheckout(page: Page, outcome: TestCard['outcome'] = 'approved') {
  await tapButton(page, 'Checkout');
  await fillAddressForm(page);
  await tapButton(page, 'Use this address');
  await submitCard(page, outcome);
  await confirmOrder(page);
}

/** Goes from the tabs through the editor to Add to Cart. */
export async function openAddToCart(page: Page, title?: string, t = translateToEnglish) {
  await openDesign(page, title);
  await tapButton(page, t('editor.order'));
}
