import { FONT_FAMILIES } from '@surimono/fonts';
import { describe, expect, it } from 'vitest';
import { createLayout, FONT_SIZE, measureInkBetween } from './layoutFixtures';

const FONT_IDS = [
  ...FONT_FAMILIES.filter(family => family.isJapanese).map(family => family.faces[0].id),
  'oswald-400',
];

function createVerticalLayout(text, fields = {}) {
  return createLayout({ text, writingMode: 'vertical', ...fields });
}

describe('vertical writing', () => {
  it('sets 「コーヒー、12杯。」 with vertical forms and 12 upright in one cell', async () => {
    const layout = await createVerticalLayout('「コーヒー、12杯。」');
    const measureCell = (top, bottom) => measureInkBetween(layout.pathData, top, bottom);
    const [openingBracket, longVowel, comma, number, period, closingBracket] = [
      [0, 50],
      [150, 250],
      [450, 550],
      [550, 650],
      [750, 800],
      [800, 850],
    ].map(([top, bottom]) => measureCell(top, bottom));

    expect(layout.naturalSize).toEqual({ w: 100, h: 850 });
    expect(openingBracket.width).toBeGreaterThan(openingBracket.height);
    expect(closingBracket.width).toBeGreaterThan(closingBracket.height);
    expect(longVowel.height).toBeGreaterThan(5 * longVowel.width);
    expect(comma.left).toBeGreaterThan(50);
    expect(comma.bottom).toBeLessThan(500);
    expect(period.left).toBeGreaterThan(50);
    expect(period.bottom).toBeLessThan(800);
    expect(number.width).toBeGreaterThan(80);
    expect(number.width).toBeLessThan(100);
    expect(number.height).toBeCloseTo((await createLayout({ text: '12' })).inkBounds.h);
  });

  it.each(FONT_IDS)('has a vertical ー and a top-right 。 in %s', async fontId => {
    const longVowel = (await createVerticalLayout('ー', { fontId })).inkBounds;
    const period = (await createVerticalLayout('。', { fontId })).inkBounds;
    expect(longVowel.h).toBeGreaterThan(1.5 * longVowel.w);
    expect(period.x + period.w / 2).toBeGreaterThan(FONT_SIZE / 2);
    expect(period.y + period.h / 2).toBeLessThan(FONT_SIZE / 2);
  });

  it.each(['Coffee', '2027', '3.5', 'A4', 'Vol. 12'])('rotates %s as one run', async text => {
    const horizontal = await createLayout({ text });
    const vertical = await createVerticalLayout(text);
    expect(vertical.inkBounds.h).toBeCloseTo(horizontal.inkBounds.w);
    expect(vertical.inkBounds.w).toBeCloseTo(horizontal.inkBounds.h);
  });

  it.each(['8', '31', 'T', '!?'])('sets %s upright in one cell', async text => {
    const vertical = await createVerticalLayout(text);
    expect(vertical.naturalSize.h).toBe(FONT_SIZE);
    expect(vertical.inkBounds.h).toBeCloseTo((await createLayout({ text })).inkBounds.h);
  });

  it("centers a Latin font's ellipsis in the column", async () => {
    const { inkBounds } = await createVerticalLayout('…', { fontId: 'oswald-400' });
    expect(inkBounds.x + inkBounds.w / 2).toBeCloseTo(FONT_SIZE / 2);
  });

  it('orders columns from right to left', async () => {
    const { lines } = await createVerticalLayout('春\n夏', { lineHeight: 2 });
    expect(lines[0].box.x - lines[1].box.x).toBeCloseTo(2 * FONT_SIZE);
  });
});
