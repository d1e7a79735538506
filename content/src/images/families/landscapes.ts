import {
  createCircle,
  createGradient,
  createPath,
  formatTransform,
  repeatMarkup,
  traceSkyline,
} from '../markup';
import type { ImageFamily } from '../scene';
import {
  applySmoothstep,
  createRamp,
  formatRgb,
  getFalloff,
  mixColors,
  parseRgb,
} from '../shading';
import { createStars } from './skies';

export const MOUNTAINS: ImageFamily = {
  key: 'mountains',
  tags: 'mountain landscape nature travel 山 やま 風景 自然 旅行',
  variants: [
    [
      'dawn',
      'Mountains at dawn',
      '夜明けの山並み',
      'landscape',
      ['#8FA8D8', '#FCDCC4', '#7C80B4', '#1E2650'],
    ],
    [
      'mist',
      'Misty blue mountains',
      '霧の山並み',
      'portrait',
      ['#B4D6E6', '#F0F6F4', '#6CA0B4', '#143C50'],
    ],
    [
      'sunset',
      'Mountains at sunset',
      '夕暮れの山並み',
      'landscape',
      ['#E8707A', '#FFD08A', '#B8506C', '#34183E'],
    ],
    [
      'ink',
      'Ink-wash mountains',
      '水墨画風の山',
      'square',
      ['#E6E0D2', '#F6F2E8', '#92928E', '#1E1F22'],
    ],
    [
      'green',
      'Green mountains',
      '新緑の山',
      'square',
      ['#9CD2E8', '#F6F8DC', '#78B48C', '#1A4E3C'],
    ],
  ],
  createScene({
    width,
    height,
    colors: [zenith, haze, middle, foreground],
    random: { getFloat, sampleNoise },
  }) {
    const [getSkyColor, getRidgeColor] = [
      createRamp([zenith, haze]),
      createRamp([haze, middle, foreground]),
    ];
    const [sunX, sunY] = [width * getFloat(0.2, 0.8), height * 0.33];
    const ridges = repeatMarkup(6, (index, depth) => {
      const baseline = height * (0.46 + depth * 0.42);
      const tone = 0.2 + depth * 0.8;
      return (
        createGradient(`ridge${index}`, 'linear', [
          [0.1, formatRgb(getRidgeColor(tone))],
          [0.75, formatRgb(getRidgeColor(tone * (0.2 + depth * 0.45)))],
        ]) +
        createPath(
          traceSkyline(
            width,
            baseline + 0.26,
            x =>
              baseline + (0.06 + depth * 0.04) * sampleNoise(x * (1.6 - depth * 0.8), index * 7, 7),
          ),
          `url(#ridge${index})`,
        )
      );
    });
    return {
      sampleCount: 120,
      grain: 3,
      markup: createCircle(sunX, sunY, 0.06, '#FFFCF0', 0.9) + ridges,
      shadePixel: (x, y) =>
        getSkyColor((y / height) * 2 + 0.4 * getFalloff(x - sunX, y - sunY, 0.25)),
    };
  },
};

export const SEA: ImageFamily = {
  key: 'sea',
  tags: 'sea ocean horizon landscape nature travel 海 うみ 水平線 風景 自然 旅行',
  variants: [
    ['summer', 'Summer sea', '夏の海', 'landscape', ['#2E8CE0', '#CDEEFA', '#0478A8', '#FFFFFF']],
    [
      'sunset',
      'Sunset over the sea',
      '夕日と海',
      'landscape',
      ['#5A4C96', '#FFA468', '#27224E', '#FFEEB4'],
    ],
    [
      'moonlight',
      'Moonlit sea',
      '月夜の海',
      'portrait',
      ['#050B26', '#27447C', '#030818', '#EEF2FF'],
    ],
    [
      'dawn',
      'Calm sea at dawn',
      '朝焼けの海',
      'portrait',
      ['#9CB4E6', '#FDD8D2', '#5C84B4', '#FFFAEA'],
    ],
    [
      'tropical',
      'Tropical sea',
      '南国の海',
      'square',
      ['#48B4EA', '#E4FAF6', '#06A8A4', '#FFFFF4'],
    ],
  ],
  createScene({
    width,
    height,
    colors: [zenith, haze, water, light],
    random: { getFloat, sampleNoise },
  }) {
    const getSkyColor = createRamp([haze, zenith]);
    const [waterColor, lightColor] = [parseRgb(water), parseRgb(light)];
    const horizonY = height * getFloat(0.48, 0.58);
    const [sunX, sunY] = [width * getFloat(0.3, 0.7), horizonY * getFloat(0.4, 0.75)];
    return {
      sampleCount: 760,
      grain: 2,
      shadePixel(x, y) {
        if (y < horizonY) {
          const sunDistance = Math.sqrt((x - sunX) ** 2 + (y - sunY) ** 2);
          const sky = getSkyColor(1 - y / horizonY + 0.09 * sampleNoise(x * 1.2, y * 9, 3));
          return mixColors(
            sky,
            lightColor,
            applySmoothstep(0.042, 0.038, sunDistance) + 0.75 * Math.exp(-sunDistance * 10),
          );
        }
        const proximity = (y - horizonY) / (height - horizonY);
        const distance = 1 / (proximity + 0.14);
        const wave = sampleNoise((x - width / 2) * distance * 5, distance * 19, 4);
        const surface = mixColors(
          getSkyColor(proximity * 0.8),
          waterColor,
          0.52 + proximity * 0.2 - wave * 0.42,
        );
        const reflection = getFalloff(x - sunX, 0, 0.06 + proximity * 0.13);
        return mixColors(
          surface,
          lightColor,
          reflection *
            (0.14 + applySmoothstep(0.5 - reflection * 0.5, 0.8 - reflection * 0.3, wave)),
        );
      },
    };
  },
};

export const BEACH: ImageFamily = {
  key: 'beach',
  tags: 'beach sea sand wave summer travel 砂浜 ビーチ 海 波 夏 旅行',
  variants: [
    [
      'turquoise',
      'Turquoise shore',
      'ターコイズの波打ち際',
      'portrait',
      ['#F4E4C6', '#8FE0D2', '#1CB0C0', '#086A9C'],
    ],
    [
      'white',
      'White sand beach',
      '白い砂浜',
      'landscape',
      ['#FAF4E8', '#BDF0EC', '#5CCDE6', '#2492D6'],
    ],
    [
      'pink',
      'Pink sand beach',
      'ピンクの砂浜',
      'square',
      ['#F8DAD2', '#C2EAE0', '#62C6CC', '#3290B4'],
    ],
    [
      'black',
      'Black sand beach',
      '黒い砂浜',
      'square',
      ['#34343A', '#4E8088', '#1E5C70', '#0C2E46'],
    ],
  ],
  createScene({ width, height, colors, random: { getFloat, sampleNoise } }) {
    const getColor = createRamp(colors);
    const slope = getFloat(-0.4, 0.4);
    return {
      sampleCount: 700,
      grain: 7,
      shadePixel(x, y) {
        const detail = sampleNoise(x * 12, y * 12, 4);
        const depth =
          height * 0.58 -
          y +
          slope * (x - width / 2) +
          0.06 * sampleNoise(x * 1.7, y, 2) +
          0.006 * detail;
        if (depth < 0) {
          return mixColors(
            getColor(0),
            [96, 72, 48],
            0.16 * applySmoothstep(-0.11, -0.02, depth) +
              0.14 * Math.exp(depth * 120) +
              0.015 * (1 + detail),
          );
        }
        const lace = 1 / (1 + 14 * Math.abs(sampleNoise(x * 15, y * 20) + detail * 0.7));
        const getFoam = (distance: number) =>
          distance < 0
            ? 0
            : applySmoothstep(0, 0.004, distance) *
              (Math.exp(-distance * (44 + 36 * detail)) * 1.3 + lace * Math.exp(-distance * 13));
        return mixColors(
          getColor((depth / height) ** 0.75 * 1.45 + 0.025 * detail),
          [255, 255, 255],
          getFoam(depth) + 0.8 * getFoam(depth - 0.19 + 0.05 * Math.sin(x * 5) + 0.01 * detail),
        );
      },
    };
  },
};

export const FOREST: ImageFamily = {
  key: 'forest',
  tags: 'forest trees landscape nature camping 森 もり 木 風景 自然 キャンプ',
  variants: [
    ['mist', 'Misty forest', '霧の森', 'landscape', ['#C6DEDA', '#F0F4EA', '#5E9484', '#0E302C']],
    ['winter', 'Winter forest', '冬の森', 'portrait', ['#A4C0E4', '#F6F9FE', '#A2BAD8', '#39557F']],
    ['autumn', 'Autumn forest', '秋の森', 'square', ['#F4B878', '#FDEBC4', '#CC7040', '#44201E']],
    ['night', 'Forest at night', '夜の森', 'square', ['#080E2C', '#3E5C94', '#1A2E58', '#040816']],
  ],
  createScene(parameters) {
    const {
      width,
      height,
      colors,
      random: { getFloat, sampleNoise },
    } = parameters;
    const [getSkyColor, getTreeColor] = [
      createRamp(colors.slice(0, 2)),
      createRamp(colors.slice(1)),
    ];
    const traceConifer = () =>
      repeatMarkup(
        2,
        side =>
          `M0-1${repeatMarkup(13, (_, level) => {
            const reach = (side ? -1 : 1) * (0.025 + level * 0.2) * getFloat(0.75, 1.2);
            const y = level * 0.86 - 0.9 + getFloat(-0.015, 0.015);
            return `L${reach.toFixed(3)} ${y.toFixed(3)}L${(reach * 0.42).toFixed(3)} ${(y - 0.012).toFixed(3)}`;
          })}V.2H${side ? 0.01 : -0.01}Z`,
      );
    const layers = repeatMarkup(5, (index, depth) => {
      const color = formatRgb(getTreeColor(0.14 + depth * 0.86));
      const getGroundY = (x: number) =>
        height * (0.46 + depth * 0.58) + 0.06 * sampleNoise(x * 0.9, index * 5);
      return (
        createPath(traceSkyline(width, height + 0.1, getGroundY), color) +
        repeatMarkup(Math.round(width * (56 - depth * 44)), (_, fraction) => {
          const x = fraction * width + getFloat(-0.02, 0.02);
          return createPath(
            traceConifer(),
            color,
            1,
            formatTransform(x, getGroundY(x), (0.07 + depth ** 1.5 * 0.2) * getFloat(0.6, 1.25), 0),
          );
        })
      );
    });
    return {
      sampleCount: 120,
      grain: 3,
      markup: createStars(parameters, 300, () => getFloat(0, height / 2)) + layers,
      shadePixel: (_, y) => getSkyColor((y / height) * 1.9),
    };
  },
};
