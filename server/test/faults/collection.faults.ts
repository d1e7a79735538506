import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { enqueueJob } from '../../src/jobs/queue';
import { createImageDocument, putDesign } from '../support/designs';
import { createPng } from '../support/images';
import { RENDER_SIZE } from '../support/ordering';
import { requireBody } from '../support/testClient';
import { setUpDeployment } from './support/deployment';

const RACE_ROUND_COUNT = 15;

const { bucket, database, createCustomer, listJobs } = await setUpDeployment();
const bytes = await createPng(RENDER_SIZE.width, RENDER_SIZE.height);

/** For each upload purpose, a request that refers to such an upload. */
const REFERRING_REQUESTS = {
  image: (member, path) => putDesign(member, { documentJson: createImageDocument(path) }),
  thumbnail: (member, thumbnailPath) => putDesign(member, { thumbnailPath }),
  chatAttachment: (member, attachmentPath) => member.post('/chat/messages', { attachmentPath }),
  printRender: (member, renderPath) =>
    member.post('/cart/items', { ...member.cartItem, renderPath }),
};

function uploadForEachPurpose(member) {
  return Promise.all(
    Object.entries(REFERRING_REQUESTS).map(async ([purpose, sendRequest]) => {
      const { storagePath } = await requireBody(member.uploadFile(bytes, purpose));
      return { storagePath, addReference: () => sendRequest(member, storagePath) };
    }),
  );
}

function expireUploads() {
  return database
    .updateTable('uploads')
    .set({ collectAfter: new Date(0) })
    .execute();
}

async function runCollection() {
  await enqueueJob(database, 'collectUploads', {});
  await expect.poll(() => listJobs('collectUploads')).toEqual([]);
  await expect.poll(() => listJobs('deleteFiles')).toEqual([]);
}

/** Returns the number of stored files of each upload: the original and two renditions, or none. */
function countStoredFiles(uploads) {
  return Promise.all(
    uploads.map(async ({ storagePath }) => (await bucket.listFiles(storagePath)).length),
  );
}

test('expired uploads are collected unless a design, cart line or message refers to them', async () => {
  const member = await createCustomer();
  const unreferencedUploads = await uploadForEachPurpose(member);
  const referencedUploads = await uploadForEachPurpose(member);
  await Promise.all(referencedUploads.map(upload => requireBody(upload.addReference())));
  await expireUploads();
  await runCollection();
  expect(await countStoredFiles(unreferencedUploads)).toEqual([0, 0, 0, 0]);
  expect(await countStoredFiles(referencedUploads)).toEqual([3, 3, 3, 3]);
});

test('an order keeps its render after its design is deleted and the upload is collected', async () => {
  const member = await createCustomer();
  const order = await requireBody((await member.prepareCheckout())());
  await requireBody(member.delete(`/designs/${member.cartItem.designId}`));
  await expireUploads();
  await runCollection();
  expect(await bucket.listFiles(member.cartItem.renderPath)).toEqual([]);
  expect((await member.get(`/media/${order.items[0].renderPath}`)).bytes).toEqual(bytes);
});

test('a reference that races with the collector is either refused or keeps its files', async () => {
  const member = await createCustomer();
  for (let round = 0; round < RACE_ROUND_COUNT; round++) {
    const uploads = await uploadForEachPurpose(member);
    await expireUploads();
    const [, ...responses] = await Promise.all([
      runCollection(),
      // The delay sweeps the requests across the collector's transaction.
      ...uploads.map(upload => sleep(round * 2).then(upload.addReference)),
    ]);
    expect(await countStoredFiles(uploads)).toEqual(
      responses.map(({ body }) => (body.code === 'upload_not_found' ? 0 : 3)),
    );
  }
});
