import { setImmediate } from 'node:timers/promises';
import sharp from 'sharp';
import { createRandom } from '../drawing/random';
import { getSceneSize, type Scene } from './scene';

const ROWS_PER_TASK = 32;
/** In pixels. A prime, so the grain does not line up from row to row. */
const GRAIN_PERIOD = 262_139;
const JPEG_QUALITY = 86;

async function shadeScene(
  { shadePixel, sampleCount }: Scene,
  sceneWidth: number,
  sceneHeight: number,
) {
  const width = Math.round(sceneWidth * sampleCount);
  const height = Math.round(sceneHeight * sampleCount);
  const pixels = new Uint8ClampedArray(width * height * 3);
  for (let row = 0, offset = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const color = shadePixel((column + 0.5) / sampleCount, (row + 0.5) / sampleCount);
      pixels[offset++] = color[0];
      pixels[offset++] = color[1];
      pixels[offset++] = color[2];
    }
    if (row % ROWS_PER_TASK === 0) {
      // In development the API shares this event loop.
      await setImmediate();
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

function compositeSpan(
  pixels: Uint8ClampedArray,
  overlay: Uint8Array | undefined,
  deviations: Int8Array,
): void {
  for (let index = 0, offset = 0; offset < pixels.length; index++) {
    const deviation = deviations[index] ?? 0;
    const alpha = overlay?.[index * 4 + 3] ?? 0;
    for (let channel = 0; channel < 3; channel++, offset++) {
      const value = pixels[offset] ?? 0;
      const blend =
        alpha === 0 ? 0 : (((overlay?.[index * 4 + channel] ?? 0) - value) * alpha) >> 8;
      pixels[offset] = value + blend + deviation;
    }
  }
}

/** Composites `overlay` (RGBA) and adds grain to `pixels` (RGB) in 8 bits, which costs less than sharp. */
async function compositePixels(
  pixels: Uint8ClampedArray,
  overlay: Uint8Array | null,
  grain: number,
): Promise<void> {
  const { getFloat } = createRandom('grain');
  const deviations = Int8Array.from({ length: GRAIN_PERIOD }, () =>
    Math.round(getFloat(-grain, grain)),
  );
  const pixelCount = pixels.length / 3;
  for (let start = 0; start < pixelCount; start += GRAIN_PERIOD) {
    const end = Math.min(pixelCount, start + GRAIN_PERIOD);
    compositeSpan(
      pixels.subarray(start * 3, end * 3),
      overlay?.subarray(start * 4, end * 4),
      deviations,
    );
    await setImmediate();
  }
}

/** Renders `scene` as a JPEG file. */
export async function renderScene(
  scene: Scene,
  widthPx: number,
  heightPx: number,
): Promise<Buffer> {
  const { width, height } = getSceneSize(widthPx, heightPx);
  const size = `width="${widthPx}" height="${heightPx}" viewBox="0 0 ${width} ${height}"`;
  const shading = await shadeScene(scene, width, height);
  const [background, overlay] = await Promise.all([
    shading.resize(widthPx, heightPx, { fit: 'fill', kernel: 'linear' }).raw().toBuffer(),
    scene.markup
      ? sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${scene.markup}</svg>`))
          .raw()
          .toBuffer()
      : null,
  ]);
  const pixels = new Uint8ClampedArray(background.buffer, background.byteOffset, background.length);
  await compositePixels(pixels, overlay, scene.grain);
  return sharp(pixels, { raw: { width: widthPx, height: heightPx, channels: 3 } })
    .jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
    .toBuffer();
}
