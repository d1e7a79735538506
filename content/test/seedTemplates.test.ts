import { getCatalogId } from '@surimono/server/modules/catalog/ids';
import { updateTemplate } from '@surimono/server/modules/templates/service';
import { startCatalogServer } from '@surimono/server/test/catalog/catalogServer';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createPhotoLayer } from '../src/templates/canvas/assetLayers';
import { getTemplatePhoto } from '../src/templates/getTemplatePhoto';
import { seedFeaturedTemplates, seedTemplates } from '../src/templates/seedTemplates';

let fixture;

beforeAll(async () => {
  fixture = await startCatalogServer();
});
afterAll(() => fixture.server.stop());

describe('seeding templates in the small scope', () => {
  async function seedSmallScope() {
    const progress = [];
    const context = {
      catalog: fixture.catalog,
      scope: 'small',
      reportProgress: report => progress.push(report),
    };
    await seedFeaturedTemplates(context);
    await seedTemplates(context);
    return progress;
  }

  async function listTitles() {
    const rows = await fixture.server.database.selectFrom('templates').select('title').execute();
    return rows.map(({ title }) => title).sort();
  }

  it('adds four templates once, and keeps a staff edit on a second run', async () => {
    expect(await seedSmallScope()).toHaveLength(4);
    await updateTemplate(fixture.server.database, getCatalogId('template', 'summer-sale'), {
      title: 'Winter sale',
    });

    expect(await seedSmallScope()).toEqual([]);
    expect(await listTitles()).toEqual([
      'Bakery emblem tote',
      'Nap club college tee',
      'New Year sunrise',
      'Winter sale',
    ]);
  });
});

describe('filling a photo frame', () => {
  function fillFrame(request) {
    const context = { catalog: fixture.catalog, scope: 'small' };
    return createPhotoLayer(
      request,
      { id: 'photo', x: 0, y: 0, w: 100, h: 100 },
      { getPhoto: photoRequest => getTemplatePhoto(context, photoRequest) },
    );
  }

  beforeAll(async () => {
    const bytes = await sharp({
      create: { width: 400, height: 200, channels: 3, background: '#3366CC' },
    })
      .jpeg()
      .toBuffer();
    await fixture.catalog.addPhoto({
      key: 'test/harbor',
      name: 'Quiet harbor',
      source: 'provider',
      provider: 'Test Provider',
      creator: 'Test Creator',
      sourceUrl: 'https://example.com/harbor',
      license: 'CC-BY-4.0',
      bytes,
    });
  });

  it('uses a matching provider photo with its credit, cropped around photoFocus', async () => {
    const layer = await fillFrame({
      query: 'harbor',
      imageKey: 'image/gradient-soda',
      photoFocus: { x: 0.75 },
    });
    const { id, storagePath } = await fixture.catalog.findAsset('test/harbor');
    expect(layer).toMatchObject({
      assetId: id,
      imageRef: storagePath,
      credit: expect.stringContaining('Test Creator'),
      crop: { x: 0.5, y: 0, w: 0.5, h: 1 },
    });
  });

  it('adds and uses the built-in image when no provider photo matches', async () => {
    const layer = await fillFrame({ query: 'volcano', imageKey: 'image/gradient-soda' });
    const { id, storagePath } = await fixture.catalog.findAsset('image/gradient-soda');
    expect(layer).toMatchObject({ assetId: id, imageRef: storagePath, credit: null });
  });
});
