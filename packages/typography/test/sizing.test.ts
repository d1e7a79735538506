import { getFrameCorners, textLayerSchema } from '@surimono/document';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fitTextFrame, layoutText } from '../src';
import { createFittedLayer, createLayout, FONT_SIZE, fonts } from './layoutFixtures';

describe('sizing', () => {
  it('fits both sides under auto', async () => {
    expect(await createFittedLayer({ text: '春夏秋\n冬' })).toMatchObject({ w: 300, h: 200 });
  });

  it('keeps the wrap length under wrap', async () => {
    const fields = { text: '春夏秋冬花', sizing: 'wrap', w: 250, h: 250 };
    expect(await createFittedLayer(fields)).toMatchObject({ w: 250, h: 300 });
    expect(await createFittedLayer({ ...fields, writingMode: 'vertical' })).toMatchObject({
      w: 300,
      h: 250,
    });
  });

  it('shrinks eight characters to two lines of 50 px in a 200×100 frame', async () => {
    const layout = await createLayout({
      text: '春夏秋冬花鳥風月',
      sizing: 'shrink',
      w: 200,
      h: 100,
    });
    expect(layout.fontSize).toBeCloseTo(50, 1);
    expect(layout.lines).toHaveLength(2);
    expect(layout.isOverflowing).toBe(false);
  });

  it('shrinks a word instead of splitting it, and never enlarges', async () => {
    const narrow = await createLayout({ text: 'Festival', sizing: 'shrink', w: 200 });
    expect(narrow.lines.map(line => line.text)).toEqual(['Festival']);
    expect((await createLayout({ text: 'Festival', sizing: 'shrink' })).fontSize).toBe(FONT_SIZE);
  });

  it('reports overflow at a tenth of the font size', async () => {
    const layout = await createLayout({ text: '祭'.repeat(500), sizing: 'shrink', w: 100, h: 100 });
    expect(layout).toMatchObject({ fontSize: 10, isOverflowing: true });
  });

  it('gives empty text a frame of one em', async () => {
    expect(await createFittedLayer({ text: '', arc: 90 })).toMatchObject({ w: 100, h: 100 });
  });

  it.each([
    ['start', 0],
    ['center', 450],
    ['end', 900],
  ])('aligns a line to the %s of the frame', async (align, expectedX) => {
    const { lines } = await createLayout({ text: '祭', sizing: 'wrap', align });
    expect(lines[0].box).toEqual({ x: expectedX, y: 0, w: 100, h: 100 });
  });

  it.each([
    [{ align: 'start' }, 0],
    [{ align: 'end' }, 1],
    [{ align: 'start', flipX: true }, 1],
    [{ align: 'start', writingMode: 'vertical' }, 1],
  ])('keeps the anchor of a rotated frame with %j at corner %i', async (fields, cornerIndex) => {
    const before = await createFittedLayer({ text: '春', rotation: 30, ...fields });
    const after = await createFittedLayer({ ...before, text: '春夏秋\n冬' });
    expect(getFrameCorners(after)[cornerIndex].x).toBeCloseTo(
      getFrameCorners(before)[cornerIndex].x,
    );
    expect(getFrameCorners(after)[cornerIndex].y).toBeCloseTo(
      getFrameCorners(before)[cornerIndex].y,
    );
  });

  it('shares one layout between layers that differ only in position', async () => {
    const layer = await createFittedLayer({ text: '祭' });
    expect(layoutText({ ...layer, x: 40, rotation: 15 }, fonts)).toBe(layoutText(layer, fonts));
  });

  it('yields a valid, stable frame that contains any text', async () => {
    const graphemes = [
      ...'祭あー「」。、12Afi!. \n\u3000\u200d\ufe0f…',
      '👧🏽',
      '🇯🇵',
      '한',
      '\ud800',
    ];
    const fieldsArbitrary = fc.record({
      text: fc.string({ unit: fc.constantFrom(...graphemes), maxLength: 30, size: 'max' }),
      fontId: fc.constantFrom('noto-sans-jp-400', 'sawarabi-gothic-400', 'lobster-400'),
      writingMode: fc.constantFrom('horizontal', 'vertical'),
      align: fc.constantFrom('start', 'center', 'end'),
      letterSpacing: fc.double({ min: -0.5, max: 2, noNaN: true }),
      lineHeight: fc.double({ min: 0.5, max: 4, noNaN: true }),
      arc: fc.oneof(fc.constant(0), fc.integer({ min: -360, max: 360 })),
    });
    await fc.assert(
      fc.asyncProperty(fieldsArbitrary, async fields => {
        const layer = await createFittedLayer(fields);
        const layout = layoutText(layer, fonts);
        expect(textLayerSchema.safeParse(layer).success).toBe(true);
        expect(fitTextFrame(layer, fonts)).toBe(layer);
        expect(layout.isOverflowing).toBe(false);
        expect(layout.pathData).not.toMatch(/NaN|Infinity/);
      }),
      { seed: 2027, numRuns: 500 },
    );
  });
});

describe('arc text', () => {
  const text = '春夏秋冬花鳥風月';
  const lineLength = text.length * FONT_SIZE;

  it('closes into a ring at 360°', async () => {
    const { naturalSize, inkBounds } = await createLayout({ text, arc: 360 });
    const expectedDiameter = lineLength / Math.PI + FONT_SIZE;
    expect(naturalSize.w).toBeCloseTo(expectedDiameter);
    expect(naturalSize.h).toBeCloseTo(expectedDiameter);
    expect(inkBounds.w / expectedDiameter).toBeCloseTo(1, 1);
  });

  it.each([
    [180, -1],
    [-180, 1],
  ])('offsets the middle of a %i° arc by one radius from its ends', async (arc, direction) => {
    const { lines } = await createLayout({ text, arc });
    const [startY, middleY] = lines[0].spine.split(' A ').map(part => +part.split(' ').at(-1));
    expect(middleY - startY).toBeCloseTo((direction * lineLength) / Math.PI, 1);
  });

  it('keeps its size and single line when its fitted frame becomes fixed', async () => {
    const layer = await createFittedLayer({ text, arc: 270 });
    const layout = await createLayout({ ...layer, sizing: 'shrink' });
    expect(layout).toMatchObject({ fontSize: FONT_SIZE, lines: [{ text }] });
  });

  it('does not apply to vertical text', async () => {
    const curved = await createLayout({ text, arc: 90, writingMode: 'vertical' });
    expect(curved.pathData).toBe((await createLayout({ text, writingMode: 'vertical' })).pathData);
  });
});
