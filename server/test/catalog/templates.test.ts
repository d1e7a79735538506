import { createDocument, createLayer } from '@surimono/document';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { getCatalogId } from '../../src/modules/catalog/ids';
import { updateTemplate } from '../../src/modules/templates/service';
import { createPng, readPixel } from '../support/images';
import { startCatalogServer } from './catalogServer';

const { server, catalog, member, listAll } = await startCatalogServer();
afterAll(server.stop);

await catalog.addPhoto({ key: 'blue', name: 'Blue', bytes: await createPng(20, 20, '#0000FF') });
const photo = await catalog.findAsset('blue');

function createBanner(imageRef = photo.storagePath) {
  const layers = [
    createLayer('image', { imageRef, x: 0, y: 0, w: 100, h: 100 }),
    createLayer('text', { text: '祭', x: 120, y: 20, w: 64, h: 84 }),
  ];
  return createDocument({ width: 300, height: 250, layers });
}

function addTemplate(title: string, fields = {}) {
  const defaults = {
    formatKey: 'banner-300x250',
    titleJa: title,
    tags: [],
    document: createBanner(),
  };
  return catalog.addTemplate({ ...defaults, key: title, title, ...fields });
}

async function listTitles(parameters = {}) {
  return (await listAll('/templates', parameters)).map(template => template.title);
}

await addTemplate('Festival', {
  titleJa: '夏祭りのお知らせ',
  tags: ['summer'],
  publishedAt: new Date(0),
});
await addTemplate('Cafe');
await addTemplate('Goldfish', {
  formatKey: 'tattoo-50x50',
  tags: ['summer'],
  document: createDocument({ width: 591, height: 591 }),
  placement: 'first',
});
await addTemplate('Draft', { publishedAt: null });
const titlesBeforePreviews = await listTitles();
const failedJobs = await server.runJobs();
const festivalId = getCatalogId('template', 'Festival');

describe('templates', () => {
  test('lists a published template once the worker has rendered its preview', async () => {
    expect([titlesBeforePreviews, failedJobs]).toEqual([[], []]);
    expect(await listTitles()).toEqual(['Goldfish', 'Festival', 'Cafe']);
  });

  test('renders the preview with its photo and a transparent background', async () => {
    const { body } = await member.get(`/templates/${festivalId}`);
    const { bytes } = await server.anonymous.get(body.previewUrl);
    const [red, , blue, alpha] = await readPixel(bytes, 50, 50);
    expect([red < 20, blue > 235, alpha]).toEqual([true, true, 255]);
    expect((await readPixel(bytes, 290, 240))[3]).toBe(0);
  });

  test('filters by words, format and group', async () => {
    expect(await listTitles({ q: 'なつ' })).toEqual(['Festival', 'Goldfish']);
    expect(await listTitles({ q: 'タトゥー' })).toEqual(['Goldfish']);
    expect(await listTitles({ group: 'otherBanners' })).toEqual(['Festival', 'Cafe']);
    expect(await listTitles({ formatId: getCatalogId('format', 'tattoo-50x50') })).toEqual([
      'Goldfish',
    ]);
  });

  test('groups sections by format and marks recent templates as new', async () => {
    expect((await member.get('/templates/sections')).body).toMatchObject([
      { group: 'tattoo', templates: [{ title: 'Goldfish', variantId: expect.any(String) }] },
      { group: 'otherBanners', templates: [{ isNew: false }, { isNew: true, variantId: null }] },
    ]);
  });

  test('returns the document and similar templates, those of the same group first', async () => {
    expect((await member.get(`/templates/${festivalId}`)).body).toMatchObject({
      documentJson: { layers: [{ type: 'image' }, { text: '祭' }] },
      similar: [{ title: 'Cafe' }, { title: 'Goldfish' }],
    });
  });

  test('returns 404 for a draft', async () => {
    expect((await member.get(`/templates/${getCatalogId('template', 'Draft')}`)).status).toBe(404);
  });

  test('skips a key that exists', async () => {
    expect(await addTemplate('Cafe')).toBe(false);
  });

  test('refuses a document of another size, or with a private image', async () => {
    await expect(addTemplate('Wrong', { formatKey: 'story' })).rejects.toThrow('1080x1920');
    await expect(
      addTemplate('Private', { document: createBanner('uploads/a/b.png') }),
    ).rejects.toThrow('not a catalog file');
  });
});

describe('favourites', () => {
  test('adds and removes idempotently, for the caller only', async () => {
    const owner = await server.createUser();
    await owner.put(`/favourites/${festivalId}`);
    expect((await owner.put(`/favourites/${festivalId}`)).status).toBe(204);
    expect((await member.delete(`/favourites/${festivalId}`)).status).toBe(204);
    expect((await member.get('/favourites')).body).toEqual([]);
    expect((await owner.get('/favourites')).body).toMatchObject([
      { template: { title: 'Festival' } },
    ]);
    await owner.delete(`/favourites/${festivalId}`);
    expect((await owner.get('/favourites')).body).toEqual([]);
  });

  test('returns 404 for an unknown template', async () => {
    expect((await member.put(`/favourites/${randomUUID()}`)).status).toBe(404);
  });

  test('hides a favourite while its template is withdrawn', async () => {
    const owner = await server.createUser();
    await owner.put(`/favourites/${festivalId}`);
    await updateTemplate(server.database, festivalId, { withdrawnAt: new Date() });
    expect((await owner.get('/favourites')).body).toEqual([]);
    await updateTemplate(server.database, festivalId, { withdrawnAt: null });
    expect((await owner.get('/favourites')).body).toHaveLength(1);
  });
});
