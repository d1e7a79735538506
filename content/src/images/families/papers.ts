import { traceCurve } from '../../drawing/curves';
import { createPath, createStroke, formatTransform, repeatMarkup, traceSkyline } from '../markup';
import type { ImageFamily } from '../scene';
import {
  applySmoothstep,
  createRamp,
  formatRgb,
  getFalloff,
  mixColors,
  parseRgb,
} from '../shading';

export const WASHI: ImageFamily = {
  key: 'washi',
  tags: 'paper japanese texture 和紙 わし 紙 和風 テクスチャ',
  variants: [
    [
      'natural',
      'Natural washi',
      '生成りの和紙',
      'landscape',
      ['#F6F0E1', '#E9DDC3', '#FFFDF6', '#B39C6E'],
    ],
    [
      'indigo',
      'Indigo washi',
      '藍染めの和紙',
      'portrait',
      ['#24426E', '#14264A', '#6484B2', '#E0BE6C'],
    ],
    ['pink', 'Pink washi', '桜色の和紙', 'square', ['#FBE9EA', '#F2C9D1', '#FFFAFA', '#D9B25F']],
    [
      'red',
      'Festive red washi',
      '紅色の和紙',
      'square',
      ['#C4352E', '#981C22', '#E2705C', '#EBC86E'],
    ],
    [
      'matcha',
      'Matcha washi',
      '抹茶色の和紙',
      'square',
      ['#C7D09E', '#A3B378', '#EBF0D0', '#F8F3DC'],
    ],
  ],
  createScene({
    width,
    height,
    colors: [light, dark, fiber, fleck],
    random: { getFloat, sampleNoise },
  }) {
    const getColor = createRamp([light, dark]);
    const getPlacement = (scale: number) =>
      formatTransform(getFloat(0, width), getFloat(0, height), scale, getFloat(0, 360));
    const fibers = repeatMarkup(1500, () => {
      const [bend, counterBend, thickness] = [
        getFloat(-0.4, 0.4),
        getFloat(-0.4, 0.4),
        getFloat(0.012, 0.03),
      ];
      return createPath(
        `M0 0C.3 ${bend} .6 ${counterBend} 1 0C.6 ${counterBend + thickness} .3 ${bend + thickness} 0 0`,
        fiber,
        getFloat(0.2, 0.7),
        getPlacement(0.025 + getFloat() ** 7 * 0.17),
      );
    });
    const flecks = repeatMarkup(130, () =>
      createPath(
        'M0 0L1 .1L.8 .9L.1 .7Z',
        fleck,
        getFloat(0.5, 0.95),
        getPlacement(0.002 + getFloat() ** 5 * 0.012),
      ),
    );
    return {
      sampleCount: 400,
      grain: 6,
      markup: fibers + flecks,
      shadePixel: (x, y) =>
        getColor(0.5 + 0.25 * sampleNoise(x * 2, y * 2, 3) + 0.2 * sampleNoise(x * 40, y * 40, 2)),
    };
  },
};

export const WATERCOLOR: ImageFamily = {
  key: 'watercolor',
  tags: 'watercolour watercolor paint texture abstract 水彩 すいさい にじみ テクスチャ',
  variants: [
    [
      'blush',
      'Blush watercolour',
      'ピンクの水彩',
      'landscape',
      ['#FFFAF5', '#F9C79E', '#F291AC', '#EE9CC4'],
    ],
    [
      'aqua',
      'Aqua watercolour',
      '水色の水彩',
      'square',
      ['#F8FDFD', '#9FE0D2', '#66BDE0', '#5B8FD6'],
    ],
    [
      'hydrangea',
      'Hydrangea watercolour',
      '紫陽花色の水彩',
      'portrait',
      ['#FCFAFF', '#F2B5D8', '#92B4EE', '#9A7FD6'],
    ],
    [
      'meadow',
      'Meadow watercolour',
      '若草色の水彩',
      'square',
      ['#FDFDF4', '#EEE488', '#A8D184', '#5DB09A'],
    ],
    [
      'autumn',
      'Autumn watercolour',
      '秋色の水彩',
      'square',
      ['#FFF9EE', '#F6D074', '#EE9C5A', '#CC6455'],
    ],
  ],
  createScene({ width, height, colors: [paper, ...pigments], random: { sampleNoise } }) {
    const [paperColor, pigmentColors] = [parseRgb(paper), pigments.map(parseRgb)];
    return {
      sampleCount: 600,
      grain: 5,
      shadePixel(x, y) {
        const bleed = sampleNoise(x * 5, y * 5, 5);
        const granulation = 1 + 0.09 * sampleNoise(x * 150, y * 150);
        const vignette = 0.26 - 0.62 * getFalloff(x / width - 0.5, y / height - 0.5, 0.46);
        return pigmentColors.reduce((color, pigment, index) => {
          const wetness =
            0.6 * sampleNoise(x * 1.1 + index * 9, y * 1.1) +
            (index % 2 ? 0.13 : -0.13) * bleed +
            vignette;
          if (wetness < 0) {
            return mixColors(color, pigment, 0.07 + wetness * 0.3);
          }
          // Pigment collects at the edge of a wash as it dries.
          const density =
            0.07 +
            applySmoothstep(0, 0.012, wetness) *
              (0.16 + 0.24 * Math.exp(-wetness * 26) + wetness * (0.75 + 0.45 * bleed));
          return mixColors(color, pigment, density * granulation);
        }, paperColor);
      },
    };
  },
};

export const GOLD_LEAF: ImageFamily = {
  key: 'foil',
  tags: 'metal leaf japanese texture celebration 箔 屏風 和風 正月 お祝い テクスチャ',
  variants: [
    [
      'gold',
      'Gold leaf screen',
      '金箔の屏風',
      'landscape',
      ['#9A6E22', '#CBA045', '#EACB74', '#FBF0BC'],
    ],
    ['silver', 'Silver leaf', '銀箔', 'square', ['#858B94', '#B2B7BE', '#D9DCE0', '#F8F9FA']],
    [
      'rose',
      'Rose gold leaf',
      'ピンクゴールドの箔',
      'square',
      ['#A86B5E', '#D29C8A', '#EDC4B2', '#FCE9DE'],
    ],
    ['black', 'Black leaf', '黒箔', 'portrait', ['#0F0E10', '#211F22', '#3A3532', '#6B5C42']],
  ],
  createScene({ colors, random: { getFloat, sampleNoise } }) {
    const getColor = createRamp(colors);
    const [leafCount, phase] = [getFloat(4, 7), getFloat(0, 2)];
    return {
      sampleCount: 700,
      grain: 6,
      shadePixel(x, y) {
        const crease = sampleNoise(x * 16, y * 40, 3);
        const row = y * leafCount + crease * 0.006 + 0.4;
        const column = x * leafCount + Math.floor(row) * 0.5 + crease * 0.006 + 0.3;
        const overlap = row % 1 < 0.035 || column % 1 < 0.035 ? -0.08 : 0;
        const leafTone = sampleNoise(Math.floor(column) * 7 + x * 2, Math.floor(row) * 7 + y * 2);
        return getColor(
          0.52 + 0.24 * Math.sin((x + y) * 3 - phase) + 0.09 * leafTone + 0.045 * crease + overlap,
        );
      },
    };
  },
};

export const SUMINAGASHI: ImageFamily = {
  key: 'marbling',
  tags: 'suminagashi ink japanese abstract 墨流し マーブリング 和風 抽象',
  variants: [
    [
      'indigo',
      'Indigo marbling',
      '藍の墨流し',
      'landscape',
      ['#F6F3EA', '#A9C4DA', '#1F3F6E', '#D9C08A'],
    ],
    ['ink', 'Ink marbling', '墨流し', 'square', ['#F5F2EB', '#BDBAB4', '#2B2A2C', '#E4E0D8']],
    [
      'candy',
      'Candy marbling',
      'パステルのマーブル',
      'portrait',
      ['#FFF5EE', '#F9B9CB', '#B7A0E4', '#A8E0DC'],
    ],
    [
      'latte',
      'Latte marbling',
      'カフェラテのマーブル',
      'square',
      ['#FAF0DF', '#DDB98C', '#7A4E32', '#EBD5B3'],
    ],
    [
      'jade',
      'Jade marbling',
      '翡翠色のマーブル',
      'square',
      ['#0F3D38', '#1F7A68', '#A6D8BE', '#145448'],
    ],
  ],
  createScene({ colors: [ground, tint, ink, accent], random: { sampleNoise } }) {
    const getColor = createRamp(
      [
        ground,
        ground,
        tint,
        ground,
        tint,
        ink,
        tint,
        ground,
        accent,
        ground,
        ground,
        ink,
        tint,
        ground,
      ].flatMap(color => [color, color, color]),
    );
    return {
      sampleCount: 1100,
      grain: 4,
      shadePixel(x, y) {
        const warpedX = x + 0.2 * sampleNoise(x * 1.2, y * 1.2, 2);
        const warpedY = y + 0.2 * sampleNoise(warpedX * 1.6 + 8, y * 1.6);
        return getColor(
          (20 + warpedY * 1.8 + 0.6 * sampleNoise(warpedX * 0.9, warpedY * 0.9 + 4)) % 1,
        );
      },
    };
  },
};

export const PAPER_CUT: ImageFamily = {
  key: 'paper-cut',
  tags: 'paper layers wave abstract 切り絵 ペーパークラフト 波 抽象',
  variants: [
    [
      'ocean',
      'Blue paper waves',
      '青い紙の波',
      'landscape',
      ['#F0F9FB', '#9ADBE4', '#2F8FC0', '#173C73'],
    ],
    [
      'coral',
      'Coral paper waves',
      'コーラルの紙の波',
      'portrait',
      ['#FFF4E8', '#FCC79E', '#F2797A', '#A83A68'],
    ],
    [
      'forest',
      'Green paper waves',
      '緑の紙の波',
      'square',
      ['#F6F6E6', '#C3D9A0', '#5FA07A', '#1F5450'],
    ],
    [
      'violet',
      'Violet paper waves',
      '紫の紙の波',
      'square',
      ['#1B1340', '#452A86', '#9A4CC0', '#F49AC8'],
    ],
    [
      'white',
      'White paper waves',
      '白い紙の波',
      'square',
      ['#F4F2EE', '#F8F7F4', '#EFECE6', '#FFFFFF'],
    ],
  ],
  createScene({ width, height, colors, random: { sampleNoise } }) {
    const getColor = createRamp(colors);
    const markup = repeatMarkup(2, side =>
      repeatMarkup(5, (index, depth) => {
        const getY = (x: number) =>
          height * (0.9 + depth * 0.22 - (0.3 * x) / width) +
          0.055 * sampleNoise(x * 1.3 + side * 9, index * 0.22);
        const edge = traceCurve(t => [t * width, getY(t * width)], 100);
        const shadow = repeatMarkup(8, step =>
          createStroke(edge, '#140A28', 0.004 + step * step * 0.0007, 0.022),
        );
        return `<g transform="rotate(${side * 180} ${width / 2} ${height / 2})">${shadow}${createPath(traceSkyline(width, height * 2, getY), formatRgb(getColor(0.2 + depth * 0.8)))}</g>`;
      }),
    );
    return { sampleCount: 12, grain: 3, markup, shadePixel: () => getColor(0) };
  },
};
