import { createLayer } from '@surimono/document';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { deliverRequest, dropRequest, dropResponse, SimulatedDevice } from './SimulatedDevice';
import { createPng, startSyncServer } from './syncServer';

const server = await startSyncServer();
afterAll(server.stop);

let member;
let device: SimulatedDevice;

beforeEach(async () => {
  member = await server.createUser();
  device = await new SimulatedDevice(server, member).launchApp();
});

async function createPhotoDesign(bytes, title?) {
  const imageRef = await device.workspace.uploads.addFile(bytes, 'image');
  return device.createDesign([createLayer('image', { imageRef, x: 0, y: 0, w: 60, h: 40 })], title);
}

test('a photo added offline is uploaded once, despite a lost response and a restart, before its design', async () => {
  const designId = await createPhotoDesign(await createPng(60, 40));
  for (const interceptRequest of [dropRequest, dropResponse]) {
    device.interceptRequest = interceptRequest;
    await expect(device.syncDesigns()).rejects.toMatchObject({ code: 'no_network' });
    await device.launchApp();
  }
  device.interceptRequest = deliverRequest;
  await device.syncDesigns();

  const uploads = (await member.get('/uploads')).body.items;
  expect(uploads).toHaveLength(1);
  expect((await member.get(`/designs/${designId}`)).body).toMatchObject({
    thumbnailPath: expect.stringMatching(/^uploads\//),
    documentJson: {
      layers: [{ imageRef: uploads[0].storagePath, sourceSize: { width: 60, height: 40 } }],
    },
  });
});

test('a design with a refused file is reported and does not block the next design', async () => {
  await createPhotoDesign(Buffer.from('not an image'), 'Broken');
  await createPhotoDesign(await createPng(60, 40), 'Whole');
  await device.syncDesigns();
  expect(await device.listDesigns()).toMatchObject([
    { title: 'Broken', localDirty: true },
    { title: 'Whole', localDirty: false },
  ]);
  expect(device.events).toContainEqual({
    type: 'designRefused',
    title: 'Broken',
    refusal: expect.objectContaining({ code: 'unsupported_file_type' }),
  });
});

test('eviction keeps the images of drafts and removes all others', async () => {
  const bytes = await createPng(60, 40);
  await createPhotoDesign(bytes);
  await device.syncDesigns();
  const unusedPath = await device.workspace.uploads.resolveStoragePath(
    await device.workspace.uploads.addFile(bytes, 'image'),
  );
  device.interceptRequest = dropRequest;
  await device.launchApp();

  const { media, uploads } = device.workspace;
  const [{ imageRefs }] = device.listDrafts();
  await media.evictFiles(new Set(imageRefs), 0);
  expect(uploads.store.getState()).toEqual([]);
  expect(await media.readBytes(imageRefs[0])).toEqual(bytes);
  await expect(media.readBytes(unusedPath)).rejects.toMatchObject({ code: 'no_network' });
});

test('a queued image that is removed from My uploads is sent only for a design, and stays unlisted', async () => {
  const { uploads } = device.workspace;
  const designId = await createPhotoDesign(await createPng(60, 40));
  await uploads.addFile(await createPng(10, 10), 'image');
  for (const { localRef } of uploads.store.getState()) {
    await uploads.unlistFile(localRef);
  }
  await uploads.sendPendingImages();
  await device.syncDesigns();

  expect((await member.get(`/designs/${designId}`)).status).toBe(200);
  expect(uploads.store.getState().slice(0, 2)).toMatchObject([
    { upload: { widthPx: 60 } },
    { upload: null },
  ]);
  expect((await member.get('/uploads')).body.items).toEqual([]);
});
