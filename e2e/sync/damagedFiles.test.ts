import { createMemoryStorage } from '@surimono/dev/memoryStorage';
import { createLayer } from '@surimono/document';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { loadQueryClient } from '@/queries/queryClient';
import { getWorkspacePath } from '@/sync/workspace';
import { SimulatedDevice } from './SimulatedDevice';
import { createPng, startSyncServer } from './syncServer';

const server = await startSyncServer();
afterAll(server.stop);

let member;
let device: SimulatedDevice;
let fileStorage;

beforeEach(async () => {
  member = await server.createUser();
  device = await new SimulatedDevice(server, member).launchApp();
  ({ fileStorage } = createMemoryStorage(device.disk));
});

const getPath = fileName => `${getWorkspacePath(member.user.id)}/${fileName}`;
const hasDamagedFile = () => device.workspace.statusStore.getState().hasDamagedFile;

test.each([
  ['uploads.json', ''],
  ['outbox.json', '[{"id":"'],
  ['replica.json', '\0\0\0\0'],
])(
  'starts with a damaged %s, and still sends an offline design with its photo',
  async (fileName, text) => {
    const imageRef = await device.workspace.uploads.addFile(await createPng(60, 40), 'image');
    const designId = device.createDesign([
      createLayer('image', { imageRef, x: 0, y: 0, w: 6, h: 4 }),
    ]);
    await device.workspace.flushWrites();
    await fileStorage.writeText(getPath(fileName), text);

    await device.launchApp();
    expect(hasDamagedFile()).toBe(true);
    expect(await fileStorage.readText(getPath(`${fileName}.damaged`))).toBe(text);
    await device.launchApp();
    expect(hasDamagedFile()).toBe(false);

    await device.syncDesigns();
    const { items } = (await member.get('/uploads')).body;
    expect(items).toMatchObject([{ widthPx: 60 }]);
    expect((await member.get(`/designs/${designId}`)).body.documentJson.layers).toMatchObject([
      { imageRef: items[0].storagePath },
    ]);
  },
);

test("replaces a damaged document with the server's version, and leaves the others alone", async () => {
  const designIds = ['Damaged', 'Whole'].map(title => device.createDesign([], title));
  await device.addShapes(designIds[0], 'synced');
  await device.syncDesigns();
  await Promise.all(designIds.map(designId => device.addShapes(designId, 'unsynced')));
  await device.workspace.flushWrites();
  const { draft } = await device.workspace.designs.readDesign(designIds[0]);
  await fileStorage.writeText(getPath(`documents/${draft.documentId}.json`), '');

  await device.launchApp();
  await device.syncDesigns();
  expect(hasDamagedFile()).toBe(true);
  expect(await device.listDesigns()).toMatchObject([
    { title: 'Damaged', layerIds: ['synced'], localDirty: false },
    { title: 'Whole', layerIds: ['unsynced'], localDirty: false },
  ]);
});

test('starts with an empty query cache when its file is damaged', async () => {
  await fileStorage.writeText(getPath('queries-1.json'), '{"quer');
  const { queryClient } = await loadQueryClient(member.user.id, fileStorage);
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});
