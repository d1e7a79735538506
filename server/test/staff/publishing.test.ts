import { createDocument, createLayer } from '@surimono/document';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { expectError, startCommerceServer } from '../commerce/commerceServer';
import { createPng, readPixel } from '../support/images';
import { postFile } from './staffRequests';

const { server, staff, variants, createCustomerWithCart } = await startCommerceServer();
const member = await server.createUser();

const listItems = async (client, url) => (await client.get(encodeURI(url))).body.items;
const createSvg = content =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 10 10">${content}</svg>`;
const uploadAsset = (content, fields) =>
  postFile(
    staff,
    `/staff/assets?${new URLSearchParams({ kind: 'illustration', state: 'published', nameJa: '素材', ...fields })}`,
    content,
  );
const listVariants = async sizeLabel =>
  (await member.get('/products')).body
    .flatMap(product => product.variants)
    .filter(variant => variant.sizeLabel === sizeLabel);

test("a template is listed only while published, and outlives its author's account", async () => {
  const author = await server.createUser({ role: 'staff' });
  const uploadImage = async () => (await author.uploadFile(await createPng())).body.storagePath;
  const layer = createLayer('image', {
    x: 0,
    y: 0,
    w: 400,
    h: 300,
    imageRef: await uploadImage(),
    originalImageRef: await uploadImage(),
  });
  const { body: design } = await author.put(`/designs/${randomUUID()}`, {
    formatId: variants.find(variant => variant.sizeLabel === 'Mini').formatId,
    title: 'Source',
    documentJson: createDocument({ width: 591, height: 591, layers: [layer] }),
    updatedAt: new Date().toISOString(),
  });
  const fields = {
    designId: design.id,
    title: 'Lantern',
    titleJa: '提灯',
    tags: ['festival'],
    state: 'draft',
  };
  expectError(await staff.post('/staff/templates', fields), 404, 'not_found');
  await author.post('/staff/templates', fields);
  await author.delete('/account');
  await server.runJobs();

  const [{ id }] = await listItems(staff, '/staff/templates?q=提灯');
  expectError(
    await staff.put(`/staff/templates/${id}`, { ...fields, state: 'scheduled' }),
    400,
    'invalid_request',
  );
  for (const [state, expectedCount] of [
    ['draft', 0],
    ['scheduled', 0],
    ['withdrawn', 0],
    ['published', 1],
  ]) {
    await staff.put(`/staff/templates/${id}`, {
      ...fields,
      state,
      publishedAt: '2999-01-01T00:00:00+09:00',
    });
    expect(await listItems(staff, '/staff/templates')).toMatchObject([{ state }]);
    expect(await listItems(member, '/templates?q=festival')).toHaveLength(expectedCount);
  }
  const [{ imageRef, originalImageRef }] = (await member.get(`/templates/${id}`)).body.documentJson
    .layers;
  expect([(await server.anonymous.get(`/media/${imageRef}`)).status, originalImageRef]).toEqual([
    200,
    null,
  ]);
});

test('an SVG is previewed with its palette and added once; a gradient is refused by name', async () => {
  const svg = createSvg(
    '<rect width="5" height="5" fill="red"/><circle cx="7" cy="7" r="2" fill="blue"/>',
  );
  expect((await postFile(staff, '/staff/assets/preview', svg)).body.palette).toEqual([
    '#FF0000',
    '#0000FF',
  ]);
  expect((await uploadAsset(svg, { name: 'Blocks', tags: 'toy' })).status).toBe(204);
  expect(await listItems(member, '/assets?q=toy')).toMatchObject([
    { name: 'Blocks', tags: ['toy'], license: null },
  ]);
  expectError(await uploadAsset(svg, { name: 'Again' }), 409, 'asset_duplicate');

  const gradient =
    '<linearGradient id="g"><stop stop-color="red"/><stop offset="1"/></linearGradient>';
  const refusal = await uploadAsset(
    createSvg(`${gradient}<rect width="5" height="5" fill="url(#g)"/>`),
    { name: 'Fade' },
  );
  expect(refusal.body).toEqual({
    code: 'svg_unsupported_feature',
    message: 'Unsupported SVG feature: gradients',
  });
});

test('a withdrawn photo leaves the search but is still served; a non-commercial one is refused', async () => {
  const bytes = await createPng(64, 48, '#2060C0');
  expectError(
    await uploadAsset(bytes, { kind: 'stockImage', name: 'Sea', license: 'CC BY-NC 4.0' }),
    422,
    'license_not_allowed',
  );
  await uploadAsset(bytes, { kind: 'stockImage', name: 'Sea' });
  const [{ id, storagePath }] = await listItems(member, '/assets?kind=stockImage&q=sea');
  await staff.put(`/staff/assets/${id}`, {
    name: 'Sea',
    nameJa: '海',
    tags: [],
    state: 'withdrawn',
  });
  expect(await listItems(member, '/assets?kind=stockImage&q=sea')).toEqual([]);
  expect(await listItems(staff, '/staff/assets?kind=stockImage&q=海')).toMatchObject([
    { id, state: 'withdrawn' },
  ]);
  expect((await member.get(`/media/${storagePath}`)).status).toBe(200);
});

test('an effect preset is previewed by the renderer, and served until it is withdrawn', async () => {
  await uploadAsset(await createPng(64, 48, '#C02020'), { kind: 'stockImage', name: 'Brick' });
  const preset = {
    kind: 'image',
    key: 'ash',
    name: 'Ash',
    nameJa: '灰',
    parameters: { saturation: -1 },
  };
  const { bytes } = await staff.post('/staff/effect-presets/preview', preset);
  const [red, green, , alpha] = await readPixel(await sharp(bytes).png().toBuffer(), 240, 180);
  expect([Math.abs(red - green) < 4, alpha]).toEqual([true, 255]);

  await staff.put('/staff/effect-presets', { preset, state: 'published' });
  expect((await member.get('/effect-presets')).body).toMatchObject([preset]);
  await staff.put('/staff/effect-presets', { preset, state: 'withdrawn' });
  expect((await member.get('/effect-presets')).body).toEqual([]);
  expect((await staff.get('/staff/effect-presets')).body).toMatchObject([
    { preset, state: 'withdrawn' },
  ]);
});

test('a synonym group affects search until it is deleted', async () => {
  await uploadAsset(createSvg('<rect width="9" height="9"/>'), { name: 'Keychain' });
  await staff.put('/staff/synonyms', {
    key: 'goods/charm',
    terms: ['keychain', 'アクキー'],
    narrowerTerms: [],
  });
  expect(await listItems(member, '/assets?q=あくきー')).toHaveLength(1);
  expect(await listItems(staff, '/staff/synonyms?q=KEYCH')).toHaveLength(1);
  await staff.delete('/staff/synonyms?key=goods/charm');
  expect(await listItems(member, '/assets?q=あくきー')).toEqual([]);
  expect(await listItems(staff, '/staff/synonyms')).toEqual([]);
});

test('a new print area makes a new variant and format, and takes the old variant off sale', async () => {
  const fields = {
    ...variants.find(variant => variant.sizeLabel === 'Flat A4'),
    sizeLabel: 'Record',
  };
  const addVariant = changes =>
    staff.post(`/staff/products/${fields.productId}/variants`, { ...fields, ...changes });
  expectError(await addVariant({ printAreaMm: { w: 261, h: 100 } }), 400, 'invalid_request');
  await addVariant({});
  expectError(await addVariant({ unitPriceJpy: 1 }), 409, 'variant_exists');

  const [original] = await listVariants('Record');
  await staff.put(`/staff/variants/${original.id}`, { ...fields, printAreaMm: { w: 127, h: 127 } });
  const [deactivatedVariant, replacement] = await listVariants('Record');
  expect(deactivatedVariant).toEqual({ ...original, active: false });
  expect((await member.get('/formats')).body).toContainEqual(
    expect.objectContaining({ id: replacement.formatId, widthPx: 1500 }),
  );

  await staff.put(`/staff/variants/${replacement.id}`, fields);
  expect(await listVariants('Record')).toEqual([original, { ...replacement, active: false }]);
});

test('editing a price, color or production time leaves a past order unchanged', async () => {
  const customer = await createCustomerWithCart();
  const order = await customer.completeOrder();
  const { variant } = customer.line;
  const changes = { unitPriceJpy: 9000, colourHex: '#000000' };
  await staff.put(`/staff/variants/${variant.id}`, { ...variant, ...changes });
  await staff.put(`/staff/products/${variant.productId}`, {
    productionDays: 20,
    minTextSizeMm: 2,
    minStrokeWidthMm: 1,
  });
  expect((await member.get('/products')).body).toContainEqual(
    expect.objectContaining({ productionDays: 20 }),
  );
  expect(await listVariants(variant.sizeLabel)).toMatchObject([changes]);
  expect(await customer.getOrder(order)).toEqual(order);
});
