import cards from '@surimono/dev/cards.json';
import { startIdentityProvider } from '@surimono/dev/identityProvider';
import { seedDevEssentials } from '@surimono/dev/seed';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createCatalogService } from '../src/modules/catalog/service';
import { createTestDocument } from './support/designs';
import { createPng } from './support/images';
import { ADDRESS, createIdempotencyHeaders, findSmallestVariant } from './support/ordering';
import { createFileForm, createHttpClient, requireBody } from './support/testClient';
import { startTestServer } from './support/testServer';

/* An outside client: it uses HTTP, sends no optional field, and relies on these response fields. */

const FIELDS = {
  user: 'id authSubject email displayName role createdAt',
  format: 'id kind name widthPx heightPx productId',
  product: 'id type has3d variants',
  variant: 'id productId formatId sizeLabel colour printAreaMm unitPriceJpy active',
  template: 'id formatId title tags previewUrl publishedAt',
  asset: 'id kind name fileUrl recolourable',
  design: 'id ownerId formatId variantId title documentJson documentHash thumbnailPath updatedAt',
  upload: 'id ownerId storagePath widthPx heightPx bgRemoved',
  cart: 'items subtotalJpy shippingJpy totalJpy cartVersion',
  cartItem: 'id userId designId variantId quantity renderPath',
  order:
    'id userId items subtotalJpy shippingJpy totalJpy address paymentId status trackingNo createdAt',
  orderItem: 'variantId quantity unitPriceJpy renderPath',
  message: 'id userId senderRole body attachmentPath sentAt',
};

const identityProvider = await startIdentityProvider({ port: 0 });
const server = await startTestServer({
  environment: { OIDC_PROVIDERS: JSON.stringify([identityProvider.provider]) },
});
afterAll(() => Promise.all([server.stop(), identityProvider.stop()]));
await seedDevEssentials(server);
const apiUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
const createClient = (session?) => createHttpClient(() => apiUrl, session?.token);
const anonymous = createClient();
const member = createClient(await server.createUser());

function expectFields(entity, name) {
  expect(Object.keys(entity)).toEqual(expect.arrayContaining(FIELDS[name].split(' ')));
}

async function expectError(response, status, code) {
  expect(await response).toMatchObject({ status, body: { code, message: expect.any(String) } });
}

/** Returns the first item of a list that has one page. */
async function getFirstItem(url) {
  const { items, next } = await requireBody(member.get(url));
  expect(next).toBeNull();
  return items[0];
}

function saveDesign(id, formatId, layers = []) {
  const documentJson = { schemaVersion: 1, width: 591, height: 591, background: null, layers };
  const updatedAt = new Date().toISOString();
  return requireBody(
    member.put(`/designs/${id}`, { formatId, title: 'A', documentJson, updatedAt }),
  );
}

test('accounts: register, log in, social sign-in, log out and delete', async () => {
  const credentials = { email: 'outside@example.com', password: 'correct horse' };
  const session = await requireBody(
    anonymous.post('/auth/register', { ...credentials, displayName: 'Circle' }),
  );
  expectFields(session.user, 'user');
  const wrongCredentials = { ...credentials, password: 'wrong' };
  await expectError(anonymous.post('/auth/login', wrongCredentials), 401, 'invalid_credentials');
  await expectError(anonymous.post('/auth/login', credentials), 403, 'email_unverified');
  expect((await createClient(session).post('/auth/logout')).status).toBe(204);
  await expectError(createClient(session).get('/cart'), 401, 'unauthenticated');

  const idToken = await identityProvider.createIdToken();
  const social = await requireBody(anonymous.post('/auth/social', { provider: 'local', idToken }));
  expect((await createClient(social).delete('/account')).status).toBe(204);
});

test('catalog: lists accept empty parameters', async () => {
  const catalog = createCatalogService(server);
  const names = { key: 'sea', title: 'Sea', titleJa: '海', tags: [] };
  await catalog.addTemplate({ ...names, formatKey: 'square-post', document: createTestDocument() });
  await catalog.addPhoto({ key: 'sea', name: 'Sea', bytes: await createPng() });
  await server.runJobs();

  expectFields((await requireBody(member.get('/formats')))[0], 'format');
  const [product] = await requireBody(member.get('/products'));
  expectFields(product, 'product');
  expectFields(product.variants[0], 'variant');
  const template = await getFirstItem('/templates?formatId=&q=&page=');
  expectFields(template, 'template');
  expect(await requireBody(member.get(`/templates/${template.id}`))).toHaveProperty('documentJson');
  expectFields(await getFirstItem('/assets?kind=&q=&page=&source='), 'asset');
  expect(await getFirstItem('/assets?kind=stockImage&source=provider')).toBeUndefined();
  const fonts = await requireBody(member.get('/assets?kind=font&page=1'));
  expectFields(fonts.items[0], 'asset');
  expect(fonts.next).toBe(2);
});

test('uploads: the purpose defaults to image, and a retry returns the first upload', async () => {
  const form = createFileForm(await createPng());
  const headers = createIdempotencyHeaders();
  const upload = await requireBody(member.post('/uploads', form, headers));
  expectFields(upload, 'upload');
  expect(await requireBody(member.post('/uploads?purpose=', form, headers))).toEqual(upload);
  expect((await member.get(`/media/${upload.storagePath}`)).status).toBe(200);
  const cutout = member.post('/images/remove-background', { uploadId: upload.id });
  expectFields(await requireBody(cutout), 'upload');
});

test('designs: layers need only their common fields, and a later write replaces the design', async () => {
  const [format] = await requireBody(member.get('/formats'));
  const { storagePath } = await requireBody(member.uploadFile(await createPng()));
  const frame = { x: 0, y: 0, w: 9, h: 9, rotation: 0, opacity: 1, locked: false, hidden: false };
  const layers = [
    { type: 'text', text: '祭' },
    { type: 'image', imageRef: storagePath, maskSourceLayerId: 'text' },
    { type: 'illustration', colours: ['#D41F6B'] },
    { type: 'shape' },
    { type: 'gradient' },
  ].map(layer => ({ ...frame, ...layer, id: layer.type }));
  const { id } = await saveDesign(randomUUID(), format.id);
  expectFields(await saveDesign(id, format.id, layers), 'design');
  expect((await member.get(`/designs/${id}`)).body.documentJson.layers).toMatchObject(layers);
  expectFields(await getFirstItem('/designs?page='), 'design');
  expect((await member.delete(`/designs/${id}`)).status).toBe(204);
  await expectError(member.get(`/designs/${id}`), 404, 'not_found');
});

test('commerce: cart, card token, order conflicts, staff status and cancellation', async () => {
  const variant = findSmallestVariant(await requireBody(member.get('/products')));
  const sidePx = Math.round(((variant.printAreaMm.w + 6) / 25.4) * 300);
  const render = await requireBody(
    member.uploadFile(await createPng(sidePx, sidePx), 'printRender'),
  );
  const { id: designId, documentHash } = await saveDesign(randomUUID(), variant.formatId);
  const line = { designId, documentHash, variantId: variant.id, renderPath: render.storagePath };
  const cart = await requireBody(member.post('/cart/items', { ...line, quantity: 1 }));
  expectFields(cart, 'cart');
  expectFields(cart.items[0], 'cartItem');

  const { tokenizationUrl } = await requireBody(member.get('/payments/config'));
  const { cardNumber } = cards.find(({ outcome }) => outcome === 'approved');
  const card = { cardNumber, expiryMonth: 1, expiryYear: new Date().getFullYear() + 1, cvc: '123' };
  const { token } = await requireBody(createHttpClient(() => tokenizationUrl).post('', card));
  const placeOrder = ({ cartVersion }, headers = createIdempotencyHeaders()) =>
    member.post('/orders', { address: ADDRESS, paymentToken: token, cartVersion }, headers);
  const itemUrl = `/cart/items/${cart.items[0].id}`;
  const updateLine = changes => requireBody(member.patch(itemUrl, changes));

  await expectError(placeOrder(cart, {}), 400, 'invalid_request');
  const resizedCart = await updateLine({ quantity: 2 });
  await expectError(placeOrder(cart), 409, 'cart_changed');
  const shape = { id: 'shape', type: 'shape', x: 0, y: 0, w: 9, h: 9 };
  const edit = await saveDesign(designId, variant.formatId, [shape]);
  await expectError(placeOrder(resizedCart), 409, 'render_outdated');
  const finalCart = await updateLine({
    renderPath: line.renderPath,
    documentHash: edit.documentHash,
  });
  const order = await requireBody(placeOrder(finalCart));
  expect(order).toMatchObject({ status: 'pending_payment', address: ADDRESS, totalJpy: 1370 });
  expectFields(order.items[0], 'orderItem');
  await expectError(placeOrder(finalCart), 409, 'checkout_in_progress');

  const staff = createClient(await server.createUser({ role: 'staff' }));
  const delivery = staff.post(`/staff/orders/${order.id}/status`, { status: 'delivered' });
  await expectError(delivery, 409, 'invalid_transition');
  const { events } = await requireBody(member.post(`/orders/${order.id}/cancel`));
  expect(events).toMatchObject([{ status: 'pending_payment' }, { status: 'cancelled' }]);
  expectFields(await getFirstItem('/orders?page='), 'order');
  expect(await requireBody(member.delete(itemUrl))).toMatchObject({ items: [], totalJpy: 0 });
});

test('chat: since is exclusive, and may be empty', async () => {
  const message = await requireBody(member.post('/chat/messages', { body: 'Hello' }));
  expectFields(message, 'message');
  expect((await member.get('/chat/messages?since=')).body.items).toEqual([message]);
  expect((await member.get(`/chat/messages?since=${message.sentAt}`)).body.items).toEqual([]);
});
