import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createRandom } from '../src/drawing/random';
import { BUILT_IN_IMAGES, IMAGE_FAMILIES } from '../src/images/builtInImages';
import { renderScene } from '../src/images/renderScene';

const PREVIEW_PX = 64;

describe('built-in images', () => {
  it('has at least 100 images of 2400 px or more, in at least 15 families', () => {
    expect(new Set(BUILT_IN_IMAGES.map(({ key }) => key)).size).toBe(BUILT_IN_IMAGES.length);
    expect(BUILT_IN_IMAGES.length).toBeGreaterThanOrEqual(100);
    expect(IMAGE_FAMILIES.length).toBeGreaterThanOrEqual(15);
    expect(
      Math.min(...BUILT_IN_IMAGES.flatMap(({ widthPx, heightPx }) => [widthPx, heightPx])),
    ).toBe(2400);
  });

  it('encodes a JPEG file of the declared size', async () => {
    const { widthPx, heightPx, renderJpeg } = BUILT_IN_IMAGES.find(
      ({ key }) => key === 'image/gradient-peach',
    );
    expect(await sharp(await renderJpeg()).metadata()).toMatchObject({
      format: 'jpeg',
      width: widthPx,
      height: heightPx,
    });
  });

  it.each(IMAGE_FAMILIES)(
    'draws $key identically from one seed and differently from another',
    async ({ createScene, variants: [[, , , , colors]] }) => {
      const renderPreview = seed => {
        const scene = createScene({ width: 1, height: 1, colors, random: createRandom(seed) });
        expect(scene.markup ?? '').not.toMatch(/NaN|undefined|Infinity/);
        return renderScene({ ...scene, sampleCount: PREVIEW_PX }, PREVIEW_PX, PREVIEW_PX);
      };
      const [first, repeated, other] = await Promise.all(
        ['first', 'first', 'other'].map(renderPreview),
      );
      expect(first.equals(repeated)).toBe(true);
      expect(first.equals(other)).toBe(false);
    },
  );
});
