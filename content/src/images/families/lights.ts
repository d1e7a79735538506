import { createCircle, createGradient, createPath, repeatMarkup } from '../markup';
import type { ImageFamily } from '../scene';
import { applySmoothstep, createRamp, formatRgb, getFalloff, mixColors } from '../shading';

export const MESH_GRADIENT: ImageFamily = {
  key: 'gradient',
  tags: 'mesh abstract blur simple グラデーション 抽象 シンプル',
  variants: [
    [
      'peach',
      'Peach gradient',
      'ピーチのグラデーション',
      'portrait',
      ['#FFD9A8', '#FF8F8F', '#F9C4DD', '#B99AF0'],
    ],
    [
      'soda',
      'Soda gradient',
      'ソーダのグラデーション',
      'landscape',
      ['#B7F3DE', '#62C4F0', '#FBF8D4', '#8F9DF4'],
    ],
    [
      'neon',
      'Neon gradient',
      'ネオンのグラデーション',
      'landscape',
      ['#1A0F5C', '#F0288C', '#2D5BF0', '#FF9A4A'],
    ],
    [
      'midnight',
      'Midnight gradient',
      '真夜中のグラデーション',
      'portrait',
      ['#070B24', '#1D2E7A', '#0C6B7A', '#4A1F6E'],
    ],
    [
      'citrus',
      'Citrus gradient',
      'シトラスのグラデーション',
      'square',
      ['#FFF1A0', '#FFB340', '#C9EB84', '#FF6F59'],
    ],
    [
      'greige',
      'Muted gradient',
      'くすみカラーのグラデーション',
      'square',
      ['#F2E9DE', '#D9B8AE', '#B9C4B4', '#C9BBCB'],
    ],
  ],
  createScene({ width, height, colors, random: { sampleNoise } }) {
    const [getTopColor, getBottomColor] = [
      createRamp(colors.slice(0, 2)),
      createRamp(colors.slice(2)),
    ];
    return {
      sampleCount: 200,
      grain: 5,
      shadePixel(x, y) {
        const horizontalRatio = applySmoothstep(
          0,
          1,
          x / width + 0.34 * sampleNoise(x * 0.7, y * 0.8),
        );
        const verticalRatio = applySmoothstep(
          0.1,
          0.9,
          y / height + 0.3 * sampleNoise(x * 0.8 + 9, y * 0.6),
        );
        return mixColors(
          getTopColor(horizontalRatio),
          getBottomColor(horizontalRatio),
          verticalRatio,
        );
      },
    };
  },
};

export const BOKEH: ImageFamily = {
  key: 'bokeh',
  tags: 'light sparkle blur abstract 玉ボケ 光 キラキラ イルミネーション',
  variants: [
    [
      'gold',
      'Golden bokeh',
      '金色の玉ボケ',
      'landscape',
      ['#1C1008', '#7A4618', '#FFC566', '#FFE9B8'],
    ],
    [
      'pink',
      'Pink bokeh',
      'ピンクの玉ボケ',
      'portrait',
      ['#EE9DBB', '#FBD5D8', '#FFFFFF', '#FFF0CE'],
    ],
    [
      'blue',
      'Winter lights',
      '冬のイルミネーション',
      'square',
      ['#060F30', '#17428A', '#6CC6FF', '#E2F2FF'],
    ],
    [
      'green',
      'Sunlight through leaves',
      '木漏れ日',
      'landscape',
      ['#3E8238', '#B7D968', '#F8FFC8', '#FFFFFF'],
    ],
    ['neon', 'City lights', '夜の街明かり', 'square', ['#120826', '#4A1660', '#FF5FA8', '#58D4F4']],
  ],
  createScene({
    width,
    height,
    colors: [dark, light, ...lights],
    random: { getFloat, sampleNoise },
  }) {
    const getColor = createRamp([dark, light]);
    const slope = getFloat(-0.6, 0.6);
    const getBandY = (x: number) => height * 0.6 + slope * (x - width / 2);
    const gradients = lights.map((color, index) =>
      createGradient(`disc${index}`, 'radial', [
        [0, color, 0.7],
        [0.88, color, 0.9],
        [1, color, 0],
      ]),
    );
    const discs = repeatMarkup(190, (index, fraction) => {
      const x = getFloat(0, width);
      const y = getBandY(x) + getFloat(-0.85, 0.85) * getFloat(0.2, 1) * height;
      return createCircle(
        x,
        y,
        0.006 + 0.085 * (1 - fraction) ** 2.4,
        `url(#disc${index % 2})`,
        getFloat(0.06, 0.25 + fraction * 0.7),
      );
    });
    return {
      sampleCount: 120,
      grain: 2,
      markup: gradients.join('') + discs,
      shadePixel: (x, y) =>
        getColor(0.85 * getFalloff(y - getBandY(x), 0, 0.42) + 0.2 * sampleNoise(x * 1.6, y * 1.6)),
    };
  },
};

export const HOLOGRAM: ImageFamily = {
  key: 'hologram',
  tags: 'holographic iridescent abstract y2k ホログラム オーロラ 虹色 ゆめかわ',
  variants: [
    [
      'pastel',
      'Pastel hologram',
      'パステルのホログラム',
      'square',
      ['#FBB8E0', '#B9AEF8', '#A2EEF0', '#FDF6C4'],
    ],
    [
      'pearl',
      'Mother of pearl',
      'パールの輝き',
      'landscape',
      ['#F8E4EE', '#DCDDF6', '#D8F2EE', '#FFFAEE'],
    ],
    [
      'vivid',
      'Vivid hologram',
      'ビビッドなホログラム',
      'portrait',
      ['#FF5CC0', '#6A4CF4', '#38DCF0', '#F8F08A'],
    ],
    [
      'dark',
      'Dark chrome',
      'ダーククローム',
      'square',
      ['#0C0A1E', '#47258C', '#1B8FA8', '#14123A'],
    ],
  ],
  createScene({ colors, random: { sampleNoise } }) {
    const getColor = createRamp([...colors, colors[0]]);
    return {
      sampleCount: 500,
      grain: 4,
      shadePixel(x, y) {
        const warp = sampleNoise(x * 1.1 + 5, y * 1.1, 2);
        const thickness = sampleNoise(x * 0.7 + warp * 0.5, y * 1.2 + warp * 0.5);
        return mixColors(
          getColor((9 + thickness * 0.7 + x * 0.5) % 1),
          [255, 255, 255],
          0.45 * Math.sin(thickness * 3.4 + y * 2) ** 16,
        );
      },
    };
  },
};

export const STAGE: ImageFamily = {
  key: 'stage',
  tags: 'spotlight concert live music idol ステージ スポットライト ライブ 音楽 アイドル',
  variants: [
    [
      'violet',
      'Violet stage lights',
      '紫のステージ照明',
      'landscape',
      ['#0A0518', '#45188A', '#E050C0', '#FFF0FA'],
    ],
    [
      'blue',
      'Blue stage lights',
      '青いステージ照明',
      'portrait',
      ['#020816', '#0C3682', '#38A8F0', '#F0FCFF'],
    ],
    [
      'amber',
      'Amber stage lights',
      '金色のステージ照明',
      'square',
      ['#100703', '#6A300C', '#F0A838', '#FFFAE4'],
    ],
    [
      'red',
      'Red stage lights',
      '赤いステージ照明',
      'square',
      ['#0E0204', '#6A0A1A', '#F03C40', '#FFEEDD'],
    ],
  ],
  createScene({ width, height, colors, random: { getFloat, pickItem, sampleNoise } }) {
    const getColor = createRamp(colors);
    const [lampCount, spread] = [pickItem([4, 5, 6]), pickItem([-0.7, -0.45, 0.5])];
    const lampPositions = Array.from(
      { length: lampCount },
      (_, index) => ((index + 0.5) / lampCount) * width,
    );
    return {
      sampleCount: 360,
      grain: 3,
      markup: repeatMarkup(260, () =>
        createCircle(
          getFloat(0, width),
          getFloat(0, height),
          0.0006 + getFloat() ** 4 * 0.003,
          colors[3],
          getFloat(0.15, 0.8),
        ),
      ),
      shadePixel(x, y) {
        const beams = lampPositions.reduce((sum, lampX) => {
          const offset = x - lampX - ((lampX - width / 2) * spread * (y - 0.04)) / height;
          const beam =
            applySmoothstep(1.25, 0.5, Math.abs(offset) / (0.012 + y * 0.12)) *
            applySmoothstep(0.02, 0.05, y);
          return (
            sum +
            (0.66 * beam) / (1 + y * 4.5) +
            0.7 * getFalloff(x - lampX, y - 0.04, 0.02) +
            0.2 * getFalloff(x - lampX, y - 0.04, 0.1)
          );
        }, 0);
        const floor = 0.5 * getFalloff((x - width / 2) * 0.14, y - height * 0.92, 0.06);
        return getColor((0.09 + beams + floor) * (1 + 0.2 * sampleNoise(x * 2.5, y * 3, 4)));
      },
    };
  },
};

export const FACETS: ImageFamily = {
  key: 'facets',
  tags: 'polygon geometric crystal abstract ポリゴン 幾何学 クリスタル 抽象',
  variants: [
    [
      'ice',
      'Ice facets',
      '氷のポリゴン',
      'landscape',
      ['#F4FBFF', '#B5E2F6', '#6FA8E6', '#4A58B8'],
    ],
    [
      'ember',
      'Ember facets',
      '炎のポリゴン',
      'square',
      ['#FFD45E', '#F6803C', '#CC2E56', '#4E1650'],
    ],
    [
      'graphite',
      'Graphite facets',
      '黒のポリゴン',
      'landscape',
      ['#4A4E58', '#2C2F37', '#1A1C22', '#0B0C10'],
    ],
    [
      'mint',
      'Mint facets',
      'ミントのポリゴン',
      'portrait',
      ['#FBFAD8', '#B4EAC4', '#4FC0B0', '#1E7488'],
    ],
  ],
  createScene({ width, height, colors, random: { getFloat, sampleNoise } }) {
    const getColor = createRamp(colors);
    const cellSize = getFloat(0.11, 0.17);
    const getVertex = (column: number, row: number) =>
      `${(column - 1 + 0.38 * sampleNoise(column * 3, row * 3)) * cellSize} ${(row - 1 + 0.38 * sampleNoise(column * 3 + 90, row * 3)) * cellSize}`;
    const markup = repeatMarkup(Math.ceil(height / cellSize) + 2, row =>
      repeatMarkup(Math.ceil(width / cellSize) + 2, column =>
        repeatMarkup(2, half =>
          createPath(
            `M${getVertex(column + half, row + half)}L${getVertex(column + 1, row)}L${getVertex(column, row + 1)}Z`,
            formatRgb(
              getColor(((column + row - 1) * cellSize) / (width + height) + getFloat(-0.08, 0.08)),
            ),
          ),
        ),
      ),
    );
    return {
      sampleCount: 60,
      grain: 0,
      markup,
      shadePixel: (x, y) => getColor((x + y) / (width + height)),
    };
  },
};
