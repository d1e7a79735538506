import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createMockup, getProductAppearance, SKIN_TONES, toSvgAttributes } from '../src';
import { APPEARANCES } from './appearances';

/** Renders one pixel per millimeter. */
async function renderMockup({ sizeMm, basePaths, shadingPaths }) {
  const elements = [...basePaths, ...shadingPaths].map(path => {
    const attributes = Object.entries(toSvgAttributes(path)).map(
      ([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
    );
    return `<path ${attributes.join(' ')}/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizeMm}" height="${sizeMm}">${elements.join('')}</svg>`;
  const data = await sharp(Buffer.from(svg)).raw().toBuffer();
  return (x, y) => data.subarray(4 * (Math.floor(y) * sizeMm + Math.floor(x)));
}

test.each(APPEARANCES)(
  'puts the whole print area of a $bodyMm.w × $bodyMm.h $type on its colored surface',
  async appearance => {
    const mockup = createMockup(appearance);
    const { x, y, w, h } = mockup.printArea;
    expect({ w, h }).toEqual(appearance.printAreaMm);
    expect(JSON.stringify(mockup)).not.toMatch(/NaN|Infinity/);

    const getPixel = await renderMockup(mockup);
    expect(getPixel(0, 0)[3]).toBe(0);
    for (const sampleX of [x, x + w / 2, x + w - 1]) {
      for (const sampleY of [y, y + h / 2, y + h - 1]) {
        const [red, green, blue, alpha] = getPixel(sampleX, sampleY);
        expect(alpha, `alpha at ${sampleX}, ${sampleY}`).toBe(255);
        expect(green - Math.max(red, blue), `color at ${sampleX}, ${sampleY}`).toBeGreaterThan(100);
      }
    }
  },
);

test('shows a tattoo sticker on the chosen skin tone, and a clear bag as translucent', async () => {
  const variant = { ...APPEARANCES.at(-1), colourHex: '#FFFFFF33' };
  const tattoo = createMockup(getProductAppearance({ type: 'tattoo' }, variant, SKIN_TONES[4]));
  expect(tattoo.surfaceColor).toBe(SKIN_TONES[4]);

  const bag = createMockup(getProductAppearance({ type: 'polybag' }, variant, SKIN_TONES[4]));
  const getPixel = await renderMockup(bag);
  expect(getPixel(bag.sizeMm / 2, bag.sizeMm / 2)[3]).toBeLessThan(220);
});
