import sharp from 'sharp';
import { expect, it } from 'vitest';
import { getPointBounds, getQrCodeModules, getShapePathData } from '../src';
import { createShape } from './fixtures';

async function rasterizeShape(fields) {
  const layer = createShape('shape', fields);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${layer.w + 20}" height="${layer.h + 20}"><path transform="translate(10 10)" d="${getShapePathData(layer)}"/></svg>`;
  const alpha = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  return (x, y) => alpha[(y + 10) * (layer.w + 20) + x + 10] > 0;
}

it.each(['rectangle', 'ellipse', 'line', 'triangle', 'star', 'heart', 'speechBubble'])(
  'the outline of a %s spans its frame',
  async shape => {
    const isFilled = await rasterizeShape({ shape, w: 120, h: 80, cornerRadius: 0.5 });
    const points = Array.from({ length: 140 * 100 }, (_, index) => ({
      x: (index % 140) - 10,
      y: Math.floor(index / 140) - 10,
    }));
    expect(getPointBounds(points.filter(({ x, y }) => isFilled(x, y)))).toEqual({
      x: 0,
      y: 0,
      w: 119,
      h: 79,
    });
    expect(isFilled(60, 40)).toBe(true);
    expect(isFilled(1, 1)).toBe(false);
  },
);

it('draws every module of a QR code, inside a quiet zone of 4 modules', async () => {
  const url = 'https://example.com/新刊';
  const modules = getQrCodeModules(url);
  const side = modules.length * 4;
  const isFilled = await rasterizeShape({ shape: 'qrCode', url, w: side, h: side });
  expect(modules.map((row, y) => row.map((_, x) => isFilled(x * 4 + 2, y * 4 + 2)))).toEqual(
    modules,
  );
  expect(modules.findIndex(row => row.includes(true))).toBe(4);
});

it('encodes the longest URL, and one with an unpaired surrogate', () => {
  expect(getQrCodeModules('祭'.repeat(500)).length).toBeGreaterThan(100);
  expect(getQrCodeModules('\ud83d')).toHaveLength(29);
});
