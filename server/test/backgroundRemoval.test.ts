import { createDelayedSegmenter } from '@surimono/dev/delayedSegmenter';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { loadConfiguration } from '../src/configuration';
import { applyMatte } from '../src/modules/backgroundRemoval/applyMatte';
import { createMatteGuide } from '../src/modules/backgroundRemoval/matteGuide';
import { createPng, createSubjectPhoto, readPixel } from './support/images';
import { startTestServer } from './support/testServer';

const ROUTE = '/images/remove-background';
const ONE_HOUR_MS = 3_600_000;

const server = await startTestServer({
  environment: { SEGMENTATION_QUEUE_LENGTH: '1', SEGMENTATION_TIMEOUT_MS: String(ONE_HOUR_MS) },
});
afterAll(server.stop);
const member = await server.createUser();
const photo = await createSubjectPhoto('#FFFFFF', '#203020');

async function startDelayedServer(delayMs, environment = {}) {
  const segmenter = createDelayedSegmenter(delayMs);
  const delayedServer = await startTestServer({
    environment,
    overrideDependencies: () => ({ segmenter }),
  });
  onTestFinished(delayedServer.stop);
  const owner = await delayedServer.createUser();
  const { body: upload } = await owner.uploadFile(await createPng());
  return { app: delayedServer.app, segmenter, owner, upload };
}

/** Measures an 800×600 cutout of `photo` against the disc that it shows. */
function measureCutout(pixels) {
  const result = { minInteriorAlpha: 255, maxExteriorAlpha: 0, minValueOnWhite: 255 };
  for (let index = 0; index < 800 * 600; index++) {
    const radius = Math.hypot((index % 800) - 399.5, Math.floor(index / 800) - 299.5);
    const [red, green, blue, alpha] = pixels.subarray(4 * index, 4 * index + 4);
    const valueOnWhite = 255 - ((255 - Math.min(red, green, blue)) * alpha) / 255;
    result.minValueOnWhite = Math.min(result.minValueOnWhite, valueOnWhite);
    if (radius < 197) {
      result.minInteriorAlpha = Math.min(result.minInteriorAlpha, alpha);
    } else if (radius > 203) {
      result.maxExteriorAlpha = Math.max(result.maxExteriorAlpha, alpha);
    }
  }
  return result;
}

function expectCleanCutout(pixels) {
  const { minValueOnWhite, ...alphas } = measureCutout(pixels);
  expect(alphas).toEqual({ minInteriorAlpha: 255, maxExteriorAlpha: 0 });
  expect(minValueOnWhite).toBeGreaterThan(240);
}

test('cuts out a white subject with an opaque interior and no dark rim, and keeps the original', async () => {
  const { body: original } = await member.uploadFile(photo);
  const { body: cutout } = await member.post(ROUTE, { uploadId: original.id });
  expect(cutout).toMatchObject({ widthPx: 800, heightPx: 600, bgRemoved: true });
  const { bytes } = await member.get(`/media/${cutout.storagePath}`);
  expectCleanCutout(await sharp(bytes).raw().toBuffer());
  expect((await member.get('/uploads')).body.items).toEqual([cutout, original]);
});

test.each([197, 203])(
  'moves the contour of a mask with radius %i to the real edge',
  async radius => {
    const sidePx = 200;
    const mask = Float32Array.from({ length: sidePx * sidePx }, (_, index) =>
      Number(
        Math.hypot(4 * ((index % sidePx) - 99.5), 3 * (Math.floor(index / sidePx) - 99.5)) < radius,
      ),
    );
    const rgb = await sharp(photo).resize(sidePx, sidePx, { fit: 'fill' }).raw().toBuffer();
    const pixels = new Uint8ClampedArray(await sharp(photo).ensureAlpha().raw().toBuffer());
    applyMatte(pixels, { width: 800, height: 600 }, createMatteGuide(rgb, mask, sidePx));
    expectCleanCutout(pixels);
  },
);

test('cuts out a catalog image into a private upload', async () => {
  const storagePath = 'catalog/photos/disc.jpg';
  await server.storage.writeFile(storagePath, photo);
  const { body: cutout } = await member.post(ROUTE, { storagePath });
  const mediaUrl = `/media/${cutout.storagePath}`;
  expect((await readPixel((await member.get(mediaUrl)).bytes, 0, 0))[3]).toBe(0);
  expect((await (await server.createUser()).get(mediaUrl)).status).toBe(404);
});

test('refuses every source that is neither a catalog image nor an image of the caller', async () => {
  const { body: foreign } = await (await server.createUser()).uploadFile(photo);
  const { body: attachment } = await member.uploadFile(photo, 'chatAttachment');
  for (const [source, code] of [
    [{ uploadId: foreign.id }, 'upload_not_found'],
    [{ uploadId: attachment.id }, 'upload_not_found'],
    [{ uploadId: randomUUID() }, 'upload_not_found'],
    [{ storagePath: foreign.storagePath }, 'invalid_request'],
    [{ storagePath: `catalog/../${foreign.storagePath}` }, 'not_found'],
    [{ storagePath: 'catalog/photos/absent.jpg' }, 'not_found'],
  ]) {
    expect((await member.post(ROUTE, source)).body.code, JSON.stringify(source)).toBe(code);
  }
});

test('refuses a request while the queue is full, and accepts one once it has drained', async () => {
  const { segmenter } = server.dependencies;
  const { body: upload } = await member.uploadFile(photo);
  const controller = new AbortController();
  const target = { storageOptions: server.dependencies.configuration.storage, basePath: 'cutout' };
  const tasks = [1, 2, 3].map(() => segmenter.removeBackground(photo, target, controller.signal));
  await expect(tasks.pop()).rejects.toMatchObject({ code: 'server_busy', status: 503 });

  controller.abort();
  await Promise.all(tasks.map(task => expect(task).rejects.toBe(controller.signal.reason)));
  await vi.waitFor(segmenter.assertCapacity, { timeout: 60_000 });
  expect((await member.post(ROUTE, { uploadId: upload.id })).status).toBe(200);
});

test('fails at the time limit and stores nothing', async () => {
  const { owner, upload } = await startDelayedServer(ONE_HOUR_MS, {
    SEGMENTATION_TIMEOUT_MS: '20',
  });
  const { status, body } = await owner.post(ROUTE, { uploadId: upload.id });
  expect([status, body.code]).toEqual([504, 'background_removal_timeout']);
  expect((await owner.get('/uploads')).body.items).toEqual([upload]);
});

test('cancels the work when the client closes the connection', async () => {
  const { app, segmenter, owner, upload } = await startDelayedServer(ONE_HOUR_MS, {
    SEGMENTATION_TIMEOUT_MS: String(ONE_HOUR_MS),
  });
  const { mock } = vi.spyOn(segmenter, 'removeBackground');
  const controller = new AbortController();
  const response = fetch((await app.listen({ host: '127.0.0.1', port: 0 })) + ROUTE, {
    method: 'POST',
    headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ uploadId: upload.id }),
    signal: controller.signal,
  });
  await expect.poll(() => mock.calls.length, { timeout: 60_000 }).toBe(1);
  controller.abort();
  await expect(response).rejects.toThrow();
  await expect(mock.results[0].value).rejects.toMatchObject({ name: 'AbortError' });
  expect((await owner.get('/uploads')).body.items).toEqual([upload]);
});

test('the stand-in returns the same image as a new upload', async () => {
  const { owner, upload } = await startDelayedServer(1);
  const { body: result } = await owner.post(ROUTE, { uploadId: upload.id });
  const readFile = async ({ storagePath }) => (await owner.get(`/media/${storagePath}`)).bytes;
  expect(result.id).not.toBe(upload.id);
  expect(await readFile(result)).toEqual(await readFile(upload));
});

test('the time limit defaults to 30 s, and a missing model file is named at start-up', () => {
  const environment = { ...server.environment, SEGMENTATION_TIMEOUT_MS: '' };
  expect(loadConfiguration(environment).segmentation.timeoutMs).toBe(30_000);
  expect(() =>
    loadConfiguration({ ...environment, SEGMENTATION_MODEL_PATH: 'absent.onnx' }),
  ).toThrow(/SEGMENTATION_MODEL_PATH/);
});
