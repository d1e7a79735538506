import { startCatalogServer } from '@surimono/server/test/catalog/catalogServer';
import { updateAsset } from '@surimono/server/modules/assets/service';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { seedImages } from '../src/images/seedImages';
import { seedMaterials } from '../src/materials/seedMaterials';

describe('seeding materials and images in the small scope', () => {
  let fixture;
  let initialProgress;

  async function seedAssets() {
    const progress = [];
    const context = {
      catalog: fixture.catalog,
      scope: 'small',
      reportProgress: report => progress.push(report),
    };
    await seedMaterials(context);
    await seedImages(context);
    return progress;
  }

  beforeAll(async () => {
    fixture = await startCatalogServer();
    initialProgress = await seedAssets();
  });
  afterAll(() => fixture.server.stop());

  it.each([
    ['illustration', 'Cherry blossom', 57],
    ['pattern', 'Seigaiha waves', 24],
    ['calligraphy', 'Festival', 28],
    ['stockImage', 'Cherry blossoms and blue sky', 3],
  ])('lists kind %s starting with %s', async (kind, expectedName, expectedCount) => {
    const assets = await fixture.listAll('/assets', { kind });
    expect(assets).toHaveLength(expectedCount);
    expect(assets[0]).toMatchObject({ name: expectedName, recolourable: kind !== 'stockImage' });
  });

  it.each([
    ['illustration', 'ねこ', 'Sitting calico'],
    ['pattern', 'せいがいは', 'Seigaiha waves'],
    ['calligraphy', 'yume', 'Dream'],
    ['stockImage', '海', 'Summer sea'],
  ])('finds kind %s by the query %s', async (kind, q, expectedName) => {
    const assets = await fixture.listAll('/assets', { kind, q });
    expect(assets.map(({ name }) => name)).toContain(expectedName);
  });

  it('reports progress up to the total of each stage', () => {
    const finalReports = initialProgress.filter(
      report => report.completedCount === report.totalCount,
    );
    expect(finalReports.map(({ stage }) => stage)).toEqual(['materials', 'images']);
  });

  it('generates nothing on a second run and keeps a staff edit', async () => {
    const { id } = await fixture.catalog.findAsset('frame/art-deco');
    await updateAsset(fixture.server.database, id, { name: 'Gold frame' });
    expect(await seedAssets()).toEqual([]);
    expect(await fixture.catalog.findAsset('frame/art-deco')).toMatchObject({ name: 'Gold frame' });
  });
});
