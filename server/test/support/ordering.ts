import type { Product } from '@surimono/contracts/products';
import { type TestCard, tokenizeTestCard } from '@surimono/dev/paymentGateway/testCards';
import { createDocument, getPrintAreaSize, getPrintRenderSize } from '@surimono/document';
import { randomUUID } from 'node:crypto';
import { createPng } from './images';
import { requireBody, type TestClient } from './testClient';

export const ADDRESS = {
  name: 'サンプル サークル',
  postalCode: '1500001',
  prefecture: '東京都',
  line1: '渋谷区神宮前1-2-3',
  phone: '09000000000',
};

/** The smallest print area of the catalog, whose renders are the cheapest to process. */
export const PRINT_AREA_MM = { w: 50, h: 50 };
export const RENDER_SIZE = getPrintRenderSize(PRINT_AREA_MM);

export function findSmallestVariant(products: Product[]) {
  return products
    .flatMap(product => product.variants)
    .find(variant => variant.printAreaMm.w === PRINT_AREA_MM.w)!;
}

export function createIdempotencyHeaders() {
  return { 'idempotency-key': randomUUID() };
}

/** Stores a design and its render, and returns the body of `POST /cart/items` for them. */
export async function prepareCartItem(member: TestClient) {
  const variant = findSmallestVariant(await requireBody(member.get('/products')));
  const design = await requireBody(
    member.put(`/designs/${randomUUID()}`, {
      formatId: variant.formatId,
      title: 'Summer',
      documentJson: createDocument(getPrintAreaSize(PRINT_AREA_MM)),
      updatedAt: new Date().toISOString(),
    }),
  );
  const renderBytes = await createPng(RENDER_SIZE.width, RENDER_SIZE.height);
  const render = await requireBody(member.uploadFile(renderBytes, 'printRender'));
  return {
    designId: design.id,
    documentHash: design.documentHash,
    variantId: variant.id,
    quantity: 2,
    renderPath: render.storagePath,
  };
}

/** Tokenizes a test card, and returns the body of `POST /orders` for `cart`. */
export async function prepareOrderRequest(
  gatewayUrl: string,
  { cartVersion }: { cartVersion: string },
  outcome: TestCard['outcome'] = 'approved',
) {
  const { token } = await tokenizeTestCard(gatewayUrl, outcome);
  return { address: ADDRESS, paymentToken: token, cartVersion };
}
