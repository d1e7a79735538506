import { EFFECT_PRESETS } from '@surimono/content/effects/effectPresets';
import { seedEssentials } from '@surimono/content/essentials/seedEssentials';
import { FONT_FACES } from '@surimono/fonts';
import { afterAll, expect, test } from 'vitest';
import { startCatalogServer } from './catalogServer';

const { server, catalog, member, listAll } = await startCatalogServer();
afterAll(server.stop);

test('lists 12 digital formats, Custom, and one format per print area', async () => {
  const { body: formats } = await member.get('/formats');
  expect(formats.filter(format => format.kind === 'digital')).toHaveLength(13);
  expect(formats.filter(format => format.kind === 'product')).toHaveLength(1 + 9 + 5 + 2);
  expect(formats.find(format => format.key === 'tshirt-280x330')).toMatchObject({
    name: 'T-shirt',
    group: 'tshirt',
    widthPx: 3307,
    heightPx: 3898,
  });
  expect(formats.find(format => format.key === 'tote-200x260').name).toBe('Tote bag (Flat A4)');
});

test('lists the products with their sizes, and 3D for T-shirts and totes only', async () => {
  const { body: products } = await member.get('/products');
  expect(
    products.map(({ type, has3d, variants }) => [
      type,
      has3d,
      new Set(variants.map(variant => variant.sizeLabel)).size,
    ]),
  ).toEqual([
    ['tshirt', true, 5],
    ['tote', true, 9],
    ['tattoo', false, 5],
    ['polybag', false, 2],
  ]);
});

test.each([
  ['tote', 'Flat A4', 'Natural', 1500],
  ['tote', 'Canvas L', 'Navy', 3000],
  ['tshirt', 'M', 'White', 2800],
  ['tshirt', 'XXL', 'Black', 3700],
])('prices %s %s %s at %i JPY', async (type, sizeLabel, colour, unitPriceJpy) => {
  const { body: products } = await member.get('/products');
  expect(products.find(product => product.type === type).variants).toContainEqual(
    expect.objectContaining({ sizeLabel, colour, unitPriceJpy }),
  );
});

test('keeps an edited price when the seed runs again', async () => {
  await server.database
    .updateTable('productVariants')
    .set({ unitPriceJpy: 333 })
    .where('sizeLabel', '=', 'Mini')
    .execute();
  const { body: expected } = await member.get('/products');
  await seedEssentials(catalog);
  expect((await member.get('/products')).body).toEqual(expected);
});

test('lists the metadata of every bundled font, and searches it', async () => {
  expect(await listAll('/assets', { kind: 'font' })).toHaveLength(FONT_FACES.length);
  expect(await listAll('/assets', { kind: 'font', q: 'noto sans jp 700' })).toMatchObject([
    { fontId: 'noto-sans-jp-700', fileUrl: 'bundle:noto-sans-jp-700.ttf' },
  ]);
});

test('treats empty query parameters as absent', async () => {
  const emptyPage = { items: [], next: null };
  expect((await member.get('/assets?kind=&q=&page=&source=')).body).toEqual(emptyPage);
  expect((await member.get('/templates?formatId=&q=&page=')).body).toEqual(emptyPage);
});

test('serves the effect presets in seed order, without withdrawn ones', async () => {
  const [withdrawnPreset, ...expected] = EFFECT_PRESETS.map(({ kind, key }) => ({ kind, key }));
  await server.database
    .updateTable('effectPresets')
    .set({ withdrawnAt: new Date() })
    .where(({ and }) => and(withdrawnPreset))
    .execute();
  await seedEssentials(catalog);
  expect((await member.get('/effect-presets')).body).toMatchObject(expected);
});
