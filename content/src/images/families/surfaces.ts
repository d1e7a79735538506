import type { ImageFamily } from '../scene';
import { applySmoothstep, createRamp, getFalloff, mixColors, parseRgb } from '../shading';

export const MARBLE: ImageFamily = {
  key: 'marble',
  tags: 'stone texture luxury 大理石 だいりせき 石 高級 テクスチャ',
  variants: [
    [
      'white',
      'White marble',
      '白い大理石',
      'landscape',
      ['#FBFAF8', '#E2E2E4', '#85878E', '#B5B4B6'],
    ],
    [
      'black',
      'Black and gold marble',
      '黒と金の大理石',
      'square',
      ['#121214', '#2C2C31', '#D8B568', '#77767A'],
    ],
    [
      'pink',
      'Pink marble',
      'ピンクの大理石',
      'portrait',
      ['#FBEEEC', '#EBC9C8', '#BE9460', '#FFFFFF'],
    ],
    ['green', 'Green marble', '緑の大理石', 'square', ['#0F332D', '#25594B', '#CFE2D2', '#5F9580']],
    [
      'beige',
      'Beige marble',
      'ベージュの大理石',
      'square',
      ['#F4ECDF', '#E0D0B8', '#A48560', '#FFFBF2'],
    ],
  ],
  createScene({ colors: [light, dark, vein, hairline], random: { sampleNoise } }) {
    const getColor = createRamp([light, dark]);
    const [veinColor, hairlineColor] = [parseRgb(vein), parseRgb(hairline)];
    return {
      sampleCount: 750,
      grain: 2,
      shadePixel(x, y) {
        const turbulence = sampleNoise(x * 1.7, y * 1.7, 7);
        const strength = sampleNoise(x * 1.6 + 30, y * 1.6);
        const veinDistance = Math.abs(
          sampleNoise((x + y) * 0.8 + turbulence * 0.17, (x - y) * 0.25),
        );
        const hairlineDistance = Math.abs(
          sampleNoise((x + y * 0.4) * 2.4 - turbulence * 0.4, y * 1.2 + 12),
        );
        const ground = mixColors(
          getColor(0.25 + 0.3 * turbulence + 0.5 / (1 + veinDistance * 9)),
          hairlineColor,
          (0.45 - 0.4 * strength) / (1 + 1600 * hairlineDistance ** 2),
        );
        return mixColors(
          ground,
          veinColor,
          (0.75 + 0.55 * strength) / (1 + veinDistance * 20 + 1500 * veinDistance ** 2),
        );
      },
    };
  },
};

export const WOOD: ImageFamily = {
  key: 'wood',
  tags: 'plank table texture cafe 木目 もくめ 板 カフェ テクスチャ',
  variants: [
    ['oak', 'Oak boards', 'オークの板', 'landscape', ['#E2BF8E', '#CFA36C', '#A97A48', '#5E3F22']],
    [
      'walnut',
      'Walnut boards',
      'ウォールナットの板',
      'square',
      ['#86593A', '#66402A', '#472A1B', '#1E110A'],
    ],
    [
      'white',
      'Whitewashed boards',
      '白い板',
      'square',
      ['#FAF8F3', '#EEE9E0', '#D6CEC1', '#968C7E'],
    ],
    ['hinoki', 'Hinoki boards', '檜の板', 'portrait', ['#F8E8CA', '#F0D8AE', '#DDB884', '#A67E4E']],
  ],
  createScene({ colors, random: { getFloat, sampleNoise } }) {
    const getColor = createRamp(colors);
    const boardCount = getFloat(4, 6.5);
    return {
      sampleCount: 800,
      grain: 4,
      shadePixel(x, y) {
        const position = y * boardCount + 0.4;
        const boardOffset = Math.floor(position) * 13;
        const growth = 40 + y * 46 + 3.4 * sampleNoise(x * 0.6 + boardOffset, y * 4.5, 2);
        const ring = (growth % 1) ** 3 * applySmoothstep(1, 0.82, growth % 1);
        const pores = sampleNoise(x * 9 + boardOffset, y * 300);
        const joint = applySmoothstep(0.485, 0.497, Math.abs((position % 1) - 0.5));
        return getColor(
          0.24 +
            0.14 * sampleNoise(x * 0.7, boardOffset + y) +
            0.34 * ring +
            0.08 * pores +
            0.65 * joint,
        );
      },
    };
  },
};

export const SATIN: ImageFamily = {
  key: 'satin',
  tags: 'silk fabric drape texture luxury サテン シルク 布 高級 テクスチャ',
  variants: [
    [
      'champagne',
      'Champagne satin',
      'シャンパン色のサテン',
      'landscape',
      ['#B1946E', '#DEC8A6', '#F1E3CB', '#FFFCF4'],
    ],
    ['red', 'Red satin', '赤いサテン', 'square', ['#38040E', '#820E20', '#BC2236', '#F27A7A']],
    ['navy', 'Navy satin', '紺のサテン', 'portrait', ['#050A1E', '#101F4A', '#243F80', '#7F9FD8']],
    [
      'pink',
      'Pink satin',
      'ピンクのサテン',
      'square',
      ['#C98496', '#EBB2C0', '#F8D3DB', '#FFF6F7'],
    ],
  ],
  createScene({ colors, random: { sampleNoise } }) {
    const getColor = createRamp(colors);
    const getHeight = (x: number, y: number) =>
      sampleNoise(
        (y + x * 0.6 + 0.2 * sampleNoise(x * 0.7, y * 0.6 + 7)) * 2.2,
        (x - y * 0.6) * 0.4,
      );
    return {
      sampleCount: 400,
      grain: 3,
      shadePixel(x, y) {
        const slope = Math.atan((getHeight(x, y + 0.008) - getHeight(x, y)) * 14);
        return getColor(0.42 + 0.3 * slope + 0.28 * getFalloff(slope - 0.75, 0, 0.26));
      },
    };
  },
};

export const WATER: ImageFamily = {
  key: 'water',
  tags: 'pool sea summer ripple texture 水面 みなも プール 海 夏',
  variants: [
    [
      'pool',
      'Sunlit pool',
      'プールの水面',
      'landscape',
      ['#1A9CCB', '#45C4DE', '#A2E9F0', '#FFFFFF'],
    ],
    [
      'lagoon',
      'Emerald lagoon',
      'エメラルドの浅瀬',
      'portrait',
      ['#1FA8A0', '#68D3BC', '#C4F0D8', '#FFFFF4'],
    ],
    [
      'deep',
      'Deep blue water',
      '深い青の水面',
      'square',
      ['#08285E', '#11549C', '#3E9AD2', '#D2F2FF'],
    ],
    ['clear', 'Clear water', '透明な水面', 'square', ['#B7D6E6', '#D3E9F2', '#ECF7FA', '#FFFFFF']],
  ],
  createScene({ height, colors, random: { getFloat, sampleNoise } }) {
    const getColor = createRamp(colors);
    const frequency = getFloat(3.4, 5);
    return {
      sampleCount: 700,
      grain: 2,
      shadePixel(x, y) {
        const noiseX = x * frequency + 0.1 * sampleNoise(x * 9, y * 11);
        const noiseY = y * frequency * 1.4 + 0.1 * sampleNoise(x * 9 + 20, y * 11);
        const first = 1 / (1 + 9 * Math.abs(sampleNoise(noiseX, noiseY)));
        const second = 1 / (1 + 7 * Math.abs(sampleNoise(noiseX * 1.5 + 40, noiseY * 1.5)));
        return getColor(
          0.2 - (0.24 * y) / height + 0.42 * first + 0.2 * second + 0.5 * first * second,
        );
      },
    };
  },
};
