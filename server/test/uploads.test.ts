import { MAX_UPLOAD_BYTES } from '@surimono/contracts/uploads';
import sharp from 'sharp';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { createHeic } from './support/heic';
import {
  createNoise,
  createPng,
  createPngWithDeclaredSize,
  createSolidImage,
  readPixel,
} from './support/images';
import { createJapanesePdf, createPdf } from './support/pdf';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
afterAll(server.stop);
const member = await server.createUser();

async function uploadAndDownload(bytes, purpose = 'image') {
  const { status, body: upload } = await member.uploadFile(bytes, purpose);
  expect(status, upload.message).toBe(200);
  return { upload, stored: (await member.get(`/media/${upload.storagePath}`)).bytes };
}

function expectColor(actual, expected, tolerance = 4) {
  const differences = expected.map((value, index) => Math.abs(value - actual[index]));
  expect(Math.max(...differences), `${actual} against ${expected}`).toBeLessThanOrEqual(tolerance);
}

describe('normalization', () => {
  test('stores a 4032x3024 JPEG with orientation 6 as 3000x4000', async () => {
    const photo = await createSolidImage(4032, 3024)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { upload, stored } = await uploadAndDownload(photo);
    expect(upload).toMatchObject({ widthPx: 3000, heightPx: 4000, bgRemoved: false });
    expect(await sharp(stored).metadata()).toMatchObject({ width: 3000, height: 4000 });
  });

  test.each([
    [1, 5, 5],
    [2, 75, 5],
    [3, 75, 35],
    [4, 5, 35],
    [5, 5, 5],
    [6, 35, 5],
    [7, 35, 75],
    [8, 5, 75],
  ])('moves the first stored corner of orientation %i to (%i, %i)', async (orientation, x, y) => {
    const photo = await createSolidImage(80, 40, 'white')
      .composite([{ input: await createPng(16, 16, 'black'), left: 0, top: 0 }])
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    const { upload, stored } = await uploadAndDownload(photo);
    expect(upload.widthPx).toBe(orientation < 5 ? 80 : 40);
    expectColor(await readPixel(stored, x, y), [0, 0, 0]);
  });

  test('strips EXIF location data', async () => {
    const photo = await createSolidImage(32, 32)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 39/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    const { stored } = await uploadAndDownload(photo, 'chatAttachment');
    expect((await sharp(stored).metadata()).exif).toBeUndefined();
  });

  test('keeps the transparent corners of a 4100x4100 PNG', async () => {
    const artwork = await createSolidImage(4100, 4100, '#00000000')
      .composite([{ input: await createPng(400, 400, '#FF0000') }])
      .png()
      .toBuffer();
    const { upload, stored } = await uploadAndDownload(artwork);
    expect(upload).toMatchObject({ widthPx: 4000, heightPx: 4000 });
    expect((await readPixel(stored, 0, 0))[3]).toBe(0);
    expect(await readPixel(stored, 2000, 2000)).toEqual([255, 0, 0, 255]);
  });

  test.each([
    ['Display P3', image => image.withIccProfile('p3').png(), 2],
    ['CMYK', image => image.removeAlpha().toColourspace('cmyk').withIccProfile('cmyk').jpeg(), 14],
    ['16-bit', image => image.toColourspace('rgb16').png(), 1],
    ['16-bit Display P3', image => image.toColourspace('rgb16').withIccProfile('p3').png(), 2],
    ['palette', image => image.png({ palette: true }), 1],
    ['interlaced', image => image.png({ progressive: true }), 1],
  ])('converts a %s image to 8-bit sRGB', async (_name, encode, tolerance) => {
    const source = await encode(createSolidImage(16, 16, '#C85040')).toBuffer();
    const { stored } = await uploadAndDownload(source);
    expect(await sharp(stored).metadata()).toMatchObject({ space: 'srgb', hasProfile: false });
    expectColor(await readPixel(stored, 8, 8), [200, 80, 64], tolerance);
  });

  test.each([3, 4])('keeps every byte of the pixels of a PNG with %i channels', async channels => {
    const raw = { width: 61, height: 47, channels };
    const pixels = Buffer.from(
      Array.from({ length: 61 * 47 * channels }, (_, index) => (index * index) % 257),
    );
    const { stored } = await uploadAndDownload(await sharp(pixels, { raw }).png().toBuffer());
    expect(await sharp(stored).raw().toBuffer()).toEqual(pixels);
  });

  test('keeps the alpha of a grayscale PNG', async () => {
    const source = await createSolidImage(8, 8, '#80808080').toColourspace('b-w').png().toBuffer();
    const { stored } = await uploadAndDownload(source);
    expectColor(await readPixel(stored, 4, 4), [128, 128, 128, 128], 1);
  });

  test.each(['a.jpeg', 'A.PNG', 'scan', '表紙　最終.png'])(
    'recognizes a PNG named %s by its content',
    async fileName => {
      const { body } = await member.uploadFile(await createPng(), 'image', {}, fileName);
      expect(body.storagePath).toBe(`uploads/${member.user.id}/${body.id}.png`);
    },
  );

  test.each(['png', 'webp'])('stores a %s print render byte for byte', async format => {
    const render = await createNoise(300).toFormat(format).toBuffer();
    const { upload, stored } = await uploadAndDownload(render, 'printRender');
    expect(stored.equals(render)).toBe(true);
    expect(upload).toMatchObject({ widthPx: 300, heightPx: 300 });
  });

  test.each([
    ['#FFFFFF00', true],
    ['#FFFFFF01', false],
  ])('records a print render filled with %s as blank: %s', async (color, isBlank) => {
    const { body } = await member.uploadFile(await createPng(50, 50, color), 'printRender');
    const query = server.database.selectFrom('uploads').select('isBlank').where('id', '=', body.id);
    expect(await query.execute()).toEqual([{ isBlank }]);
  });
});

describe('HEIC', () => {
  const colors = { leftColor: [200, 80, 64], rightColor: [40, 60, 200] };

  test('recognizes a HEIC named a.jpeg by its content', async () => {
    const { body } = await member.uploadFile(createHeic(colors), 'image', {}, 'a.jpeg');
    const { bytes } = await member.get(`/media/${body.storagePath}`);
    expectColor(await readPixel(bytes, 4, 16), colors.leftColor);
    expectColor(await readPixel(bytes, 28, 16), colors.rightColor);
  });

  test('applies the rotation once', async () => {
    const { stored } = await uploadAndDownload(createHeic({ ...colors, quarterTurnCount: 1 }));
    expectColor(await readPixel(stored, 4, 4), colors.rightColor);
    expectColor(await readPixel(stored, 4, 28), colors.leftColor);
  });

  test.each(['profile', 'code point'])('converts Display P3 given as a %s to sRGB', async form => {
    const p3Image = await createSolidImage(1, 1, '#C85040').withIccProfile('p3').png().toBuffer();
    const { icc } = await sharp(p3Image).metadata();
    const leftColor = await readPixel(p3Image, 0, 0);
    expect(leftColor[0]).toBeLessThan(190);
    const { stored } = await uploadAndDownload(
      createHeic({ leftColor, ...(form === 'profile' ? { icc } : { colorPrimaries: 12 }) }),
    );
    expect(await sharp(stored).metadata()).toMatchObject({ format: 'jpeg', hasProfile: false });
    expectColor(await readPixel(stored, 4, 16), [200, 80, 64]);
  });
});

describe('PDF', () => {
  const RED = [255, 0, 0, 255];
  const drawCorner = document => document.rect(0, 0, 50, 10).fill('#FF0000');

  test('renders only the first page, with transparent paper', async () => {
    const { upload, stored } = await uploadAndDownload(
      await createPdf(document => drawCorner(document).addPage().rect(0, 0, 200, 20).fill('blue')),
    );
    expect(upload).toMatchObject({ widthPx: 4000, heightPx: 400 });
    expect(await readPixel(stored, 500, 100)).toEqual(RED);
    expect((await readPixel(stored, 3000, 300))[3]).toBe(0);
  });

  test('applies the page rotation', async () => {
    const { upload, stored } = await uploadAndDownload(
      await createPdf(drawCorner, { pageEntries: { Rotate: 90 } }),
    );
    expect(upload).toMatchObject({ widthPx: 400, heightPx: 4000 });
    expect(await readPixel(stored, 300, 500)).toEqual(RED);
  });

  test('renders only the crop box', async () => {
    const { upload, stored } = await uploadAndDownload(
      await createPdf(drawCorner, { pageEntries: { CropBox: [0, 15, 100, 20] } }),
    );
    expect(upload).toMatchObject({ widthPx: 4000, heightPx: 200 });
    expect(await readPixel(stored, 1990, 190)).toEqual(RED);
    expect((await readPixel(stored, 2010, 190))[3]).toBe(0);
  });

  test.each([
    [
      'Latin text in a standard font',
      () => createPdf(document => document.text('Café — 5 €', 0, 0)),
    ],
    ['Japanese text in an embedded font', () => createJapanesePdf('embedded')],
    ['Japanese text in a Type 3 font', () => createJapanesePdf('type3')],
    ['a scan with invisible recognized text', () => createJapanesePdf('invisible')],
  ])('draws %s', async (_name, createFile) => {
    const { stored } = await uploadAndDownload(await createFile());
    expect((await sharp(stored).extractChannel('alpha').raw().toBuffer()).includes(255)).toBe(true);
  });
});

describe('refusals', () => {
  async function createPaddedPng(byteLength) {
    return Buffer.concat([await createPng()], byteLength);
  }

  async function createTruncatedFile(format) {
    const bytes = await createNoise(200).toFormat(format).toBuffer();
    return bytes.subarray(0, bytes.length / 2);
  }

  test.each([
    ['an empty file', () => Buffer.alloc(0), 400, 'file_empty'],
    ['20 MB plus one byte', () => createPaddedPng(MAX_UPLOAD_BYTES + 1), 413, 'file_too_large'],
    ['30 MB', () => createPaddedPng(30 * 2 ** 20), 413, 'file_too_large'],
    ['121 megapixels', () => createPngWithDeclaredSize(11_000), 413, 'too_many_pixels'],
    ['half a JPEG', () => createTruncatedFile('jpeg'), 422, 'file_corrupt'],
    ['half a PNG', () => createTruncatedFile('png'), 422, 'file_corrupt'],
    ['a cut-off HEIC', () => createHeic().subarray(0, -100), 422, 'file_corrupt'],
    ['a cut-off PDF', async () => (await createPdf()).subarray(0, -100), 422, 'file_corrupt'],
    [
      'a password-protected PDF',
      () => createPdf(undefined, { userPassword: 'secret' }),
      422,
      'pdf_password_protected',
    ],
    [
      'Japanese text without its font',
      () => createJapanesePdf('missing'),
      422,
      'pdf_fonts_not_embedded',
    ],
    ['a blank PDF page', () => createPdf(() => {}), 422, 'pdf_page_blank'],
    ['an AVIF', () => createNoise(8).avif().toBuffer(), 415, 'unsupported_file_type'],
    ['an SVG', () => Buffer.from('<svg width="9" height="9"/>'), 415, 'unsupported_file_type'],
  ])('refuses %s and stores nothing', async (_name, createFile, status, code) => {
    const filesBefore = await server.listStoredFiles();
    const response = await member.uploadFile(await createFile());
    expect([response.status, response.body.code]).toEqual([status, code]);
    expect(await server.listStoredFiles()).toEqual(filesBefore);
  });

  test('refuses a PDF whose conversion times out, and converts the next one', async () => {
    const pdf = await createPdf();
    vi.spyOn(AbortSignal, 'timeout').mockImplementationOnce(() => {
      const controller = new AbortController();
      queueMicrotask(() => controller.abort());
      return controller.signal;
    });
    expect((await member.uploadFile(pdf)).body.code).toBe('file_too_complex');
    expect((await member.uploadFile(pdf)).status).toBe(200);
  });

  test('accepts exactly 20 MB', async () => {
    expect((await member.uploadFile(await createPaddedPng(MAX_UPLOAD_BYTES))).status).toBe(200);
  });

  test('refuses a JPEG print render, which has no alpha', async () => {
    const response = await member.uploadFile(await createNoise(8).jpeg().toBuffer(), 'printRender');
    expect(response.body.code).toBe('unsupported_file_type');
  });

  test('refuses a body without the multipart field', async () => {
    const form = new FormData();
    form.set('image', new Blob([await createPng()]));
    expect((await member.post('/uploads', form)).body.code).toBe('invalid_request');
    expect((await member.post('/uploads', { file: 'x' })).body.code).toBe('invalid_request');
  });
});

describe('Idempotency-Key', () => {
  test('creates one upload and keeps one set of files for concurrent retries', async () => {
    const owner = await server.createUser();
    const png = await createPng();
    const responses = await Promise.all(
      [1, 2, 3].map(() => owner.uploadFile(png, 'image', { 'idempotency-key': 'first' })),
    );
    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
    expect((await owner.get('/uploads')).body.items).toEqual([responses[0].body]);

    await server.runJobs({ includeScheduled: true });
    const { storagePath } = responses[0].body;
    expect((await server.listStoredFiles()).filter(file => file.includes(owner.user.id))).toEqual([
      storagePath,
      `${storagePath}.proxy.webp`,
      `${storagePath}.thumbnail.webp`,
    ]);
  });

  test('refuses the same key with another file, but not from another member', async () => {
    const headers = { 'idempotency-key': 'shared' };
    await member.uploadFile(await createPng(10, 10), 'image', headers);
    const otherFile = await createPng(20, 20);
    expect((await member.uploadFile(otherFile, 'image', headers)).body.code).toBe(
      'idempotency_key_reused',
    );
    const otherMember = await server.createUser();
    expect((await otherMember.uploadFile(otherFile, 'image', headers)).body.widthPx).toBe(20);
  });
});

test('lists only images, newest first, until they are removed', async () => {
  const owner = await server.createUser();
  const { body: first } = await owner.uploadFile(await createPng());
  await owner.uploadFile(await createPng(), 'thumbnail');
  const { body: second } = await owner.uploadFile(await createPng());
  expect((await owner.get('/uploads')).body).toEqual({ items: [second, first], next: null });

  expect((await member.delete(`/uploads/${first.id}`)).status).toBe(404);
  expect((await owner.delete(`/uploads/${first.id}`)).status).toBe(204);
  expect((await owner.get('/uploads')).body.items).toEqual([second]);
  expect((await owner.get(`/media/${first.storagePath}`)).status).toBe(200);
});
