import { createInMemoryAccounts } from '@surimono/dev/inMemoryAccounts';
import { randomUUID } from 'node:crypto';

const variant = {
  id: randomUUID(),
  productId: randomUUID(),
  formatId: randomUUID(),
  sizeLabel: 'M',
  sizeLabelJa: 'M',
  colour: 'White',
  colourJa: 'ホワイト',
  colourHex: '#FFFFFF',
  bodyMm: { w: 520, h: 700, d: 0 },
  printAreaMm: { w: 50, h: 50 },
  unitPriceJpy: 2800,
  active: true,
};
const product = {
  id: variant.productId,
  type: 'tshirt',
  name: 'T-shirt',
  nameJa: 'Tシャツ',
  has3d: true,
  productionDays: 5,
  minTextSizeMm: 2,
  minStrokeWidthMm: 0.3,
  variants: [variant],
};
const productFormat = {
  id: variant.formatId,
  key: 'tshirt',
  kind: 'product',
  group: 'tshirt',
  name: product.name,
  nameJa: product.nameJa,
  widthPx: 591,
  heightPx: 591,
  productId: product.id,
};
const digitalFormat = {
  ...productFormat,
  id: randomUUID(),
  key: 'square-post',
  kind: 'digital',
  group: 'squarePost',
  name: 'Square post',
  productId: null,
};
const cartItem = {
  id: randomUUID(),
  userId: randomUUID(),
  designId: randomUUID(),
  title: 'Festival shirt',
  variantId: variant.id,
  variant,
  product,
  quantity: 1,
  unitPriceJpy: 2800,
  lineTotalJpy: 2800,
  previousUnitPriceJpy: null,
  acknowledgedWarnings: [],
  renderPath: 'uploads/render.png',
  documentHash: 'hash',
  isAvailable: true,
  isRenderOutdated: false,
};

const BODIES_BY_PATH = {
  '/formats': [digitalFormat, productFormat],
  '/products': [product],
  '/templates/sections': [],
  '/effect-presets': [],
  '/addresses': [],
  '/payments/config': {
    cardFormUrl: 'https://api.test/card',
    tokenizationUrl: 'https://gateway.test/tokens',
  },
  '/designs/changes': { designs: [], deletedIds: [], cursor: 0, hasMore: false },
  '/chat/messages': { items: [], hasMore: false },
  '/cart': {
    items: [cartItem],
    subtotalJpy: 2800,
    shippingJpy: 770,
    totalJpy: 3570,
    cartVersion: '1',
    arrivalDate: '2027-01-20',
    pendingOrderId: null,
  },
};

/** Returns a `fetch` with in-memory accounts and a fixed catalog. Other routes answer 503. */
export function createTestFetch() {
  const accounts = createInMemoryAccounts();
  return async (url, { method, body }) => {
    const { pathname } = new URL(url);
    const fixedBody = method === 'GET' ? BODIES_BY_PATH[pathname] : undefined;
    const { status, json } = pathname.startsWith('/auth/')
      ? await accounts.handleRequest(pathname, body && JSON.parse(body))
      : { status: fixedBody ? 200 : 503, json: fixedBody };
    return { status, text: async () => JSON.stringify(json) ?? '' };
  };
}
