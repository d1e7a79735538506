/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { Skia } from '@shopify/react-native-skia';
import { createSkiaImageCodec, readPixels } from '@surimono/renderer';
import sharp from 'sharp';
import { readSrgbConversion } from '@/platform/native/iccProfile';
import { withSrgbConversion } from '@/platform/native/withSrgbConversion';

const SRGB_PIXEL = [212, 61, 107, 255];
const createImage = () =>
  sharp(Buffer.from(SRGB_PIXEL), { raw: { width: 1, height: 1, channels: 4 } });

/** Ignores the profile, as native Skia does. CanvasKit would apply it. */
const unmanagedCodec = {
  async decodeImage(bytes, maxSidePx) {
    const untaggedBytes = await sharp(bytes, { ignoreIcc: true }).png().toBuffer();
    return createSkiaImageCodec(Skia).decodeImage(untaggedBytes, maxSidePx);
  },
};

async function getMaxChannelError(codec, bytes) {
  const { data } = readPixels(await codec.decodeImage(bytes, 1), { x: 0, y: 0, w: 1, h: 1 });
  return Math.max(...SRGB_PIXEL.map((value, index) => Math.abs(value - data[index])));
}

test.each([
  ['png', {}],
  ['jpeg', { quality: 100 }],
  ['webp', { lossless: true }],
])('converts a Display P3 %s to sRGB', async (format, options) => {
  const bytes = await createImage().withIccProfile('p3').toFormat(format, options).toBuffer();
  expect(await getMaxChannelError(unmanagedCodec, bytes)).toBeGreaterThan(10);
  expect(await getMaxChannelError(withSrgbConversion(Skia, unmanagedCodec), bytes)).toBeLessThan(3);
});

test('needs no conversion for an sRGB, CMYK, absent or truncated profile', async () => {
  const files = await Promise.all([
    createImage().withIccProfile('srgb').png().toBuffer(),
    createImage().withIccProfile('cmyk').jpeg().toBuffer(),
    createImage().png().toBuffer(),
  ]);
  const truncatedFile = (await createImage().withIccProfile('p3').jpeg().toBuffer()).subarray(
    0,
    200,
  );
  expect([...files, truncatedFile].map(readSrgbConversion)).toEqual([null, null, null, null]);
});
