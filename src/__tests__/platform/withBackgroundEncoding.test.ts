/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { Skia } from '@shopify/react-native-skia';
import { createSkiaImageCodec } from '@surimono/renderer';
import { createWorkletRuntime } from 'react-native-worklets';
import sharp from 'sharp';
import { withBackgroundEncoding } from '@/platform/native/withBackgroundEncoding';

// As on a phone, the worklet is evaluated from its compiled source, with nothing but its closure.
jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(() => require('node:vm').createContext()),
  runOnRuntimeAsync: async (runtime, { __initData, __closure }, ...parameters) =>
    require('node:vm')
      .runInContext(`(${__initData.code})`, runtime)
      .apply({ __closure }, parameters),
}));

test('encodes PNG, JPEG and WebP on one worklet runtime', async () => {
  const codec = withBackgroundEncoding(createSkiaImageCodec(Skia));
  const create = { width: 3, height: 2, channels: 3, background: 'red' };
  const image = await codec.decodeImage(await sharp({ create }).png().toBuffer(), 3);
  for (const format of ['png', 'jpeg', 'webp']) {
    const bytes = Buffer.from(await codec.encodeImage(image, format, 90));
    expect(await sharp(bytes).metadata()).toMatchObject({ format, width: 3, height: 2 });
  }
  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
});

test('rejects when Skia returns no bytes', async () => {
  const codec = withBackgroundEncoding(createSkiaImageCodec(Skia));
  const image = { encodeToBytes: () => null, width: () => 8000, height: () => 6000 };
  await expect(codec.encodeImage(image, 'webp')).rejects.toThrow(
    'Cannot encode a 8000×6000 image as webp',
  );
});
