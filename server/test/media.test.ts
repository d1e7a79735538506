import { randomBytes } from 'node:crypto';
import { seedEssentials } from '@surimono/content/essentials/seedEssentials';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { enqueueJob } from '../src/jobs/queue';
import { createCatalogService } from '../src/modules/catalog/service';
import { createImageDocument, putDesign } from './support/designs';
import { createPng } from './support/images';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
afterAll(server.stop);
const member = await server.createUser();

test.each([
  ['thumbnail', 400, 200],
  ['proxy', 1280, 640],
])('serves the %s of a 2000x1000 upload as a %ix%i WebP', async (rendition, width, height) => {
  const { storagePath } = (await member.uploadFile(await createPng(2000, 1000, '#FF000080'))).body;
  const { bytes, headers } = await member.get(`/media/${storagePath}?rendition=${rendition}`);
  expect(await sharp(bytes).metadata()).toMatchObject({
    format: 'webp',
    width,
    height,
    hasAlpha: true,
  });
  expect(headers['content-type']).toBe('image/webp');
  expect(headers['cache-control']).toContain('private');
});

test('hides an upload and its renditions from other members and from staff', async () => {
  const { storagePath } = (await member.uploadFile(await createPng())).body;
  const [otherMember, staff] = [
    await server.createUser(),
    await server.createUser({ role: 'staff' }),
  ];
  for (const suffix of ['', '?rendition=proxy', '.proxy.webp']) {
    const responses = await Promise.all(
      [otherMember, staff, server.anonymous].map(user =>
        user.get(`/media/${storagePath}${suffix}`),
      ),
    );
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 401]);
  }
  expect((await otherMember.get(`/media/catalog%2F..%2F${storagePath}`)).status).toBe(404);
});

test.each(['..%2F', '%2E%2E%2F', '...%2F', 'a%2F..%2F..%2F', 'a...%2F...%2F...%2F', '..%5C'])(
  "does not serve another member's upload through the caller's directory and %s",
  async separator => {
    const owner = await server.createUser();
    const { storagePath } = (await owner.uploadFile(await createPng())).body;
    const url = storagePath.replace('uploads/', `/media/uploads/${member.user.id}/${separator}`);
    expect((await member.get(url)).status).toBe(404);
  },
);

test('serves a catalog file to anyone, and generates its missing rendition once', async () => {
  await server.storage.writeFile('catalog/test/sea.png', await createPng(800, 800));
  const { bytes, headers } = await server.anonymous.get(
    '/media/catalog/test/sea.png?rendition=thumbnail',
  );
  expect(headers['cache-control']).toContain('immutable');
  expect(await server.storage.readFile('catalog/test/sea.png.thumbnail.webp')).toEqual(bytes);
  for (const path of [
    'sea.png.thumbnail.webp?rendition=proxy',
    'absent.png',
    'sea.png/child.png',
    '',
  ]) {
    expect((await member.get(`/media/catalog/test/${path}`)).status, path).toBe(404);
  }
});

test('collects expired uploads only while nothing refers to them', async () => {
  await seedEssentials(createCatalogService(server.dependencies));
  const owner = await server.createUser();
  const uploadPng = async purpose => (await owner.uploadFile(await createPng(), purpose)).body;
  const [libraryImage, placedImage, removedImage, thumbnail, attachment] = await Promise.all(
    [
      'image',
      'image',
      'image',
      'thumbnail',
      'chatAttachment',
      'thumbnail',
      'chatAttachment',
      'printRender',
    ].map(uploadPng),
  );
  const { body: design } = await putDesign(owner, {
    documentJson: createImageDocument(placedImage.storagePath),
    thumbnailPath: thumbnail.storagePath,
  });
  await owner.post('/chat/messages', { attachmentPath: attachment.storagePath });
  await Promise.all([placedImage, removedImage].map(({ id }) => owner.delete(`/uploads/${id}`)));

  async function collectAndListOriginals() {
    await server.database
      .updateTable('uploads')
      .set({ collectAfter: new Date(0) })
      .where('collectAfter', 'is not', null)
      .execute();
    await enqueueJob(server.database, 'collectUploads', {});
    expect(await server.runJobs()).toEqual([]);
    const files = (await server.listStoredFiles()).filter(file => file.includes(owner.user.id));
    return [...new Set(files.map(file => file.replace(/\.\w+\.webp$/, '')))];
  }
  const listPaths = (...uploads) => uploads.map(({ storagePath }) => storagePath).sort();

  expect(await collectAndListOriginals()).toEqual(
    listPaths(libraryImage, placedImage, thumbnail, attachment),
  );
  await owner.delete(`/designs/${design.id}`);
  expect(await collectAndListOriginals()).toEqual(listPaths(libraryImage, attachment));
});

test.each([0, 1, 65_535, 65_536, 200_000])('serves a file of %i bytes whole', async byteCount => {
  const storagePath = `catalog/sizes/${byteCount}.png`;
  const bytes = randomBytes(byteCount);
  await server.storage.writeFile(storagePath, bytes);
  const response = await server.anonymous.get(`/media/${storagePath}`);
  expect(response.headers['content-length']).toBe(String(byteCount));
  expect(response.bytes.equals(bytes)).toBe(true);
});
