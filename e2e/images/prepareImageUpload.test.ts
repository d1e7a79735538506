import { MAX_UPLOAD_BYTES } from '@surimono/contracts/uploads';
import { createNodeFontRegistry } from '@surimono/fonts/node';
import { createSkiaImageCodec } from '@surimono/renderer';
import { createNodeRenderer } from '@surimono/renderer/node';
import { createHeic } from '@surimono/server/test/support/heic';
import {
  createNoise,
  createPng,
  createPngWithDeclaredSize,
  createSolidImage,
  readPixel,
} from '@surimono/server/test/support/images';
import { createPdf } from '@surimono/server/test/support/pdf';
import { expect, test } from 'vitest';
import { prepareImageUpload } from '@/rendering/prepareImageUpload';

const { resources } = await createNodeRenderer({ fonts: createNodeFontRegistry() });
const skiaCodec = createSkiaImageCodec(resources.skia);
const unusedCodec = { decodeImage: () => expect.unreachable('decodeImage was called') };

function prepareBytes(codec, bytes) {
  return prepareImageUpload(codec, {
    sizeBytes: bytes.length,
    readBytes: async () => new Uint8Array(bytes),
  });
}

const truncateFile = async file => (await file).subarray(0, -100);

test.each([
  ['an empty file', () => Buffer.alloc(0), 'file_empty'],
  ['20 MB plus one byte', () => Buffer.alloc(MAX_UPLOAD_BYTES + 1), 'file_too_large'],
  ['121 megapixels', () => createPngWithDeclaredSize(11_000), 'too_many_pixels'],
  ['a GIF', () => createNoise(8).gif().toBuffer(), 'unsupported_file_type'],
  ['a cut-off JPEG', () => truncateFile(createNoise(64).jpeg().toBuffer()), 'file_corrupt'],
  ['a cut-off PNG', () => truncateFile(createNoise(64).png().toBuffer()), 'file_corrupt'],
  ['a cut-off WebP', () => truncateFile(createNoise(64).webp().toBuffer()), 'file_corrupt'],
  ['a cut-off HEIC', () => truncateFile(createHeic()), 'file_corrupt'],
  ['a cut-off PDF', () => truncateFile(createPdf()), 'file_corrupt'],
])('refuses %s without decoding it', async (_name, createFile, code) => {
  await expect(prepareBytes(unusedCodec, await createFile())).rejects.toMatchObject({ code });
});

test.each([
  [
    'a rotated Display P3 JPEG',
    () =>
      createSolidImage(80, 40)
        .withMetadata({ orientation: 6 })
        .withIccProfile('p3')
        .jpeg()
        .toBuffer(),
    { width: 40, height: 80 },
  ],
  [
    'a JPEG with appended data',
    async () => Buffer.concat([await createNoise(8).jpeg().toBuffer()], 9000),
    { width: 8, height: 8 },
  ],
  ['a PNG of exactly 4000 px', () => createPng(4000, 10), { width: 4000, height: 10 }],
  ['a HEIC', createHeic, null],
  ['a PDF', createPdf, null],
])('keeps the bytes of %s', async (_name, createFile, size) => {
  const bytes = new Uint8Array(await createFile());
  expect(await prepareBytes(unusedCodec, bytes)).toEqual({ bytes, size });
});

test('reduces a large JPEG with Skia, upright', async () => {
  const photo = await createSolidImage(100, 84, 'black')
    .extend({ right: 4100, background: 'white' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { bytes, size } = await prepareBytes(skiaCodec, photo);
  expect(size).toEqual({ width: 80, height: 4000 });
  expect(await readPixel(bytes, 40, 40)).toEqual([0, 0, 0, 255]);
  expect(await readPixel(bytes, 40, 3900)).toEqual([255, 255, 255, 255]);
});

test('reduces a large PNG with Skia, keeping its alpha', async () => {
  const { bytes, size } = await prepareBytes(skiaCodec, await createPng(4100, 41, '#FF000080'));
  expect(size).toEqual({ width: 4000, height: 40 });
  expect(await readPixel(bytes, 20, 20)).toEqual([255, 0, 0, 128]);
});
