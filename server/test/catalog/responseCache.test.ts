import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { convertSvgToArtwork } from '../../src/modules/artwork/convertSvgToArtwork';
import { createUniqueSvg } from '../routeCases/fixture';
import { startCatalogServer } from './catalogServer';

const { server, catalog, member } = await startCatalogServer();
afterAll(server.stop);
const { database } = server;

const renameRows = (connection, tableName, name) =>
  connection.updateTable(tableName).set({ name }).execute();
const readFirstName = async (url, headers = {}) =>
  (await member.sendRequest('GET', url, undefined, headers)).body[0].name;

test('repeats a response to members only, and not when the request says no-cache', async () => {
  const response = await member.get('/formats');
  await sql`
    alter table formats disable trigger count_catalog_write;
    update formats set name = 'Uncounted';
    alter table formats enable trigger count_catalog_write;
  `.execute(database);
  expect(await member.get('/formats')).toMatchObject({
    body: response.body,
    headers: { 'content-type': response.headers['content-type'] },
  });
  expect(await readFirstName('/formats', { 'cache-control': 'no-cache' })).toBe('Uncounted');
  expect((await server.anonymous.get('/formats')).status).toBe(401);
});

test('shows each of two overlapping transactions as soon as it commits', async () => {
  const previousName = await readFirstName('/products');
  await database.transaction().execute(async transaction => {
    await renameRows(transaction, 'products', 'Committed last');
    await renameRows(database, 'formats', 'Committed first');
    expect(await readFirstName('/formats')).toBe('Committed first');
    expect(await readFirstName('/products')).toBe(previousName);
  });
  expect(await readFirstName('/products')).toBe('Committed last');
});

test('lists a scheduled asset once it is due, without a further write', async () => {
  const artwork = convertSvgToArtwork(createUniqueSvg());
  const publishedAt = new Date(Date.now() + 1500);
  await catalog.addMaterials([{ key: 'due', kind: 'pattern', name: 'Due', artwork, publishedAt }]);
  await expect
    .poll(async () => (await member.get('/assets?kind=pattern')).body.items, { timeout: 60_000 })
    .toMatchObject([{ name: 'Due' }]);
});

test('does not repeat an error as a success', async () => {
  const url = `/templates/${member.user.id}`;
  expect([(await member.get(url)).status, (await member.get(url)).status]).toEqual([404, 404]);
});
