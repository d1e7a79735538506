import { createCircle, createPath, repeatMarkup, traceSkyline } from '../markup';
import type { ImageFamily, SceneParameters } from '../scene';
import { applySmoothstep, createRamp, getFalloff, mixColors } from '../shading';

export function createStars(
  { width, random: { getFloat } }: SceneParameters,
  count: number,
  getY: (x: number) => number,
): string {
  return repeatMarkup(count, () => {
    const x = getFloat(0, width);
    return createCircle(
      x,
      getY(x),
      0.0004 + getFloat() ** 9 * 0.0019,
      '#FFFFFF',
      getFloat(0.35, 1),
    );
  });
}

export const NIGHT_SKY: ImageFamily = {
  key: 'night-sky',
  tags: 'night sky stars galaxy space 夜空 星空 よぞら 星 宇宙 夜',
  variants: [
    ['milky-way', 'Milky Way', '天の川', 'landscape', ['#050920', '#182A66', '#6670BC', '#F2DDE4']],
    [
      'nebula',
      'Violet nebula',
      '紫の星雲',
      'portrait',
      ['#0B0620', '#3A1868', '#B04C9E', '#FFD6C8'],
    ],
    ['teal', 'Teal galaxy', '青緑の銀河', 'square', ['#020C16', '#0A3648', '#2E92A0', '#E2F8E8']],
    [
      'dream',
      'Pastel galaxy',
      'ゆめかわの星空',
      'portrait',
      ['#6C68C4', '#A08CE0', '#EEB0DE', '#FFF0E6'],
    ],
    [
      'amber',
      'Amber stardust',
      '琥珀色の星雲',
      'square',
      ['#08070F', '#2A2034', '#A06A48', '#FFE8B8'],
    ],
  ],
  createScene(parameters) {
    const {
      width,
      height,
      colors,
      random: { getFloat, pickItem, sampleNoise },
    } = parameters;
    const getColor = createRamp(colors);
    const slope = getFloat(0.4, 0.9) * pickItem([-1, 1]);
    const getBandY = (x: number) => height / 2 + slope * (x - width / 2);
    return {
      sampleCount: 420,
      grain: 3,
      markup:
        createStars(parameters, 1200, () => getFloat(0, height)) +
        createStars(parameters, 1200, x => getBandY(x) + getFloat(-0.4, 0.4) * getFloat()),
      shadePixel(x, y) {
        const cloud = sampleNoise(x * 2.6, y * 2.6, 6);
        const offset = y - getBandY(x);
        const dustLane = 1 - 0.5 * getFalloff(offset + cloud * 0.11, 0, 0.04);
        return getColor(
          0.06 +
            0.05 * cloud +
            (0.3 * getFalloff(offset, 0, 0.5) + 0.42 * getFalloff(offset, 0, 0.17)) *
              (1 + 0.4 * cloud) *
              dustLane,
        );
      },
    };
  },
};

export const CLOUDS: ImageFamily = {
  key: 'sky',
  tags: 'sky clouds nature 空 そら 雲 くも 自然',
  variants: [
    ['summer', 'Summer sky', '夏の青空', 'landscape', ['#1F74D4', '#A9DCF8', '#B9CDE6', '#FFFFFF']],
    [
      'sunset',
      'Sunset clouds',
      '夕焼け雲',
      'landscape',
      ['#4A4C9C', '#FFAE78', '#A8628E', '#FFCFA4'],
    ],
    [
      'pastel',
      'Candyfloss sky',
      'パステルの空',
      'portrait',
      ['#9DB0F0', '#FBD5E4', '#DDB4E2', '#FFF4F4'],
    ],
    ['spring', 'Spring sky', '春の空', 'portrait', ['#6CB8EA', '#E2F4FA', '#D0E0EE', '#FFFFFF']],
    ['dawn', 'Dawn sky', '夜明けの空', 'square', ['#2A4A9C', '#FBCDB8', '#7A78B4', '#FBCFC0']],
  ],
  createScene({ width, height, colors, random: { sampleNoise } }) {
    const [getSkyColor, getCloudColor] = [
      createRamp(colors.slice(0, 2)),
      createRamp(colors.slice(2)),
    ];
    return {
      sampleCount: 500,
      grain: 2,
      shadePixel(x, y) {
        const distance = 1 / (1.45 - y / height);
        const [noiseX, noiseY] = [(x - width / 2) * distance * 1.7, distance * 3.2];
        const density = sampleNoise(noiseX, noiseY, 6);
        const coverage = applySmoothstep(0, 0.42, density - 0.16 + (0.24 * y) / height);
        const sky = getSkyColor(y / height);
        return coverage === 0
          ? sky
          : mixColors(
              sky,
              getCloudColor(0.72 + 0.9 * (density - sampleNoise(noiseX, noiseY - 0.09, 3))),
              coverage * applySmoothstep(1.15, 0.7, y / height),
            );
      },
    };
  },
};

export const AURORA: ImageFamily = {
  key: 'aurora',
  tags: 'northern lights night sky winter nature オーロラ 夜空 冬 自然',
  variants: [
    [
      'green',
      'Green aurora',
      '緑のオーロラ',
      'landscape',
      ['#040A1E', '#0C2C44', '#5CF8B0', '#5A58D8'],
    ],
    [
      'pink',
      'Pink aurora',
      'ピンクのオーロラ',
      'portrait',
      ['#0A0722', '#2A1C52', '#FF8CC8', '#6A48E8'],
    ],
    ['blue', 'Blue aurora', '青いオーロラ', 'square', ['#030818', '#10285A', '#78E6FF', '#2E54E0']],
    [
      'lime',
      'Lime and crimson aurora',
      '黄緑と紅のオーロラ',
      'square',
      ['#080A16', '#16303A', '#B8FA78', '#D03C84'],
    ],
  ],
  createScene(parameters) {
    const {
      width,
      height,
      colors,
      random: { getFloat, sampleNoise },
    } = parameters;
    const [getSkyColor, getGlowColor] = [
      createRamp(colors.slice(0, 2)),
      createRamp(colors.slice(2)),
    ];
    const ridge = traceSkyline(
      width,
      height,
      x => height - 0.1 + 0.05 * sampleNoise(x * 2.2, 50, 6),
    );
    return {
      sampleCount: 400,
      grain: 3,
      markup:
        createStars(parameters, 700, () => getFloat(0, height)) + createPath(ridge, colors[0]),
      shadePixel: (x, y) =>
        [0.36, 0.55, 0.72].reduce(
          (color, level) => {
            const altitude =
              height * level +
              0.11 * sampleNoise(x * 1.1, level * 20, 2) -
              (x - width / 2) * (0.8 - level) * 0.7 -
              y;
            if (altitude < -0.06) {
              return color;
            }
            const rays =
              1 +
              0.3 *
                sampleNoise((x + (x - width / 2) * altitude * 0.5) * 15, level * 30 + y * 0.5, 3);
            const glow =
              applySmoothstep(-0.05, 0.025, altitude) *
              Math.exp((-altitude * 7.5) / rays) *
              (0.72 + 0.3 * Math.sin(x * 3.4 + level * 22));
            return mixColors(color, getGlowColor(altitude * 4), glow);
          },
          getSkyColor(y / height),
        ),
    };
  },
};
