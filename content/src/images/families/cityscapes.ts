import {
  createCircle,
  createGradient,
  createPath,
  createStroke,
  repeatMarkup,
  traceSkyline,
} from '../markup';
import type { ImageFamily } from '../scene';
import { applySmoothstep, createRamp, formatRgb, getFalloff } from '../shading';
import { createStars } from './skies';

export const CITY: ImageFamily = {
  key: 'city',
  tags: 'city skyline buildings night landscape 街 都市 夜景 ビル シティポップ 風景',
  variants: [
    [
      'twilight',
      'City at twilight',
      '夕暮れの街',
      'landscape',
      ['#23246C', '#F890A0', '#15123A', '#FFDC96'],
    ],
    [
      'night',
      'City at night',
      '都会の夜景',
      'portrait',
      ['#040920', '#2A5298', '#050A1C', '#FFE6A4'],
    ],
    ['neon', 'Neon city', 'ネオンの街', 'landscape', ['#10062C', '#B42C9C', '#0C0622', '#62ECFF']],
    ['dawn', 'City at dawn', '夜明けの街', 'square', ['#6C9CD8', '#FFE2C0', '#35467A', '#FFF6DC']],
  ],
  createScene(parameters) {
    const {
      width,
      height,
      colors: [zenith, haze, wall, light],
      random: { getFloat },
    } = parameters;
    const [getSkyColor, getWallColor] = [createRamp([zenith, haze]), createRamp([haze, wall])];
    const buildings = repeatMarkup(4, (_layerIndex, depth) =>
      repeatMarkup(Math.round(width * (24 - depth * 11)), (_index, fraction) => {
        const windowSize = 0.006 + depth * 0.005;
        const columnCount = Math.round(getFloat(4, 8));
        const buildingWidth = (columnCount + 1) * windowSize;
        const buildingHeight = 0.3 - depth * 0.24 + getFloat() ** 2.5 * 0.22;
        const [left, top] = [fraction * width - getFloat(0.02, 0.05), height - buildingHeight];
        const roof = `M${left + windowSize} ${top}v${-getFloat(0, 0.014)}h${buildingWidth / 2}V${top}Z`;
        const antenna =
          getFloat() < 0.25 ? `M${left + buildingWidth / 2} ${top}v-.045h.0016v.045Z` : '';
        const windows = repeatMarkup(
          Math.min(20, Math.floor(buildingHeight / windowSize / 1.4)),
          row => {
            const litFraction = getFloat() ** 2;
            return repeatMarkup(columnCount, column =>
              getFloat() < litFraction
                ? `M${(left + (column + 0.7) * windowSize).toFixed(4)} ${(top + (row * 1.4 + 1) * windowSize).toFixed(4)}h${windowSize * 0.6}v${windowSize * 0.6}h${-windowSize * 0.6}Z`
                : '',
            );
          },
        );
        return (
          createPath(
            `M${left} ${top}h${buildingWidth}V${height}H${left}Z${roof}${antenna}`,
            formatRgb(getWallColor(0.3 + depth * 0.7)),
          ) + createPath(windows, light, 0.3 + depth * 0.6)
        );
      }),
    );
    return {
      sampleCount: 200,
      grain: 3,
      markup:
        createStars(parameters, 400, () => getFloat() * getFloat(0, height * 0.7)) + buildings,
      shadePixel: (x, y) =>
        getSkyColor(
          (y / (height - 0.25)) ** 1.8 + 0.06 * parameters.random.sampleNoise(x * 1.2, y * 8, 3),
        ),
    };
  },
};

export const NEON_GRID: ImageFamily = {
  key: 'neon-grid',
  tags: 'synthwave retro game cyber stream ネオン レトロ ゲーム サイバー 配信',
  variants: [
    [
      'magenta',
      'Magenta horizon',
      'マゼンタの地平線',
      'landscape',
      ['#0E0428', '#8A1A8C', '#FF48B4', '#FFDC5E'],
    ],
    [
      'cyan',
      'Cyan horizon',
      'シアンの地平線',
      'portrait',
      ['#030A22', '#124A94', '#30DCF8', '#F8B4F0'],
    ],
    [
      'green',
      'Green horizon',
      'グリーンの地平線',
      'square',
      ['#020E0E', '#0A5046', '#3CF0A0', '#F0FFA0'],
    ],
  ],
  createScene(parameters) {
    const {
      width,
      height,
      colors: [dark, glow, neon, sun],
      random: { getFloat, sampleNoise },
    } = parameters;
    const getColor = createRamp([dark, glow, neon]);
    const [centerX, horizonY, radius] = [width / 2, height * 0.62, getFloat(0.17, 0.25)];
    const sunY = horizonY - radius * 0.7;
    const slits = repeatMarkup(
      6,
      (index, fraction) =>
        `M0 ${sunY + index * radius * 0.12}h${width}v${radius * (0.1 - fraction * 0.05)}H0Z`,
    );
    const disc = `<clipPath id="slits"><path d="M0 0H${width}V${sunY - radius * 0.015}H0Z${slits}"/></clipPath>${createGradient(
      'sun',
      'linear',
      [
        [0.1, sun],
        [0.8, neon],
      ],
    )}<g clip-path="url(#slits)">${createCircle(centerX, sunY, radius, 'url(#sun)')}</g>`;
    const ridge = traceSkyline(
      width,
      horizonY,
      x =>
        horizonY -
        applySmoothstep(0.12, 0.5, Math.abs(x - centerX)) *
          (0.15 - 0.12 * Math.abs(sampleNoise(x * 3.4, 0, 2))),
    );
    const grid =
      repeatMarkup(
        41,
        index =>
          `M${centerX + (index - 20) * 0.036} ${horizonY}L${centerX + (index - 20) * 0.24} ${height}`,
      ) +
      repeatMarkup(
        12,
        (_, fraction) => `M0 ${horizonY + (height - horizonY) * fraction ** 2.2}H${width}`,
      );
    return {
      sampleCount: 150,
      grain: 3,
      markup:
        createStars(parameters, 400, () => getFloat(0, horizonY)) +
        disc +
        createPath(ridge, dark) +
        createStroke(ridge + grid, neon, 0.007, 0.18) +
        createStroke(ridge + grid, neon, 0.0018),
      shadePixel: (x, y) =>
        getColor(
          0.46 * getFalloff(0, y - horizonY, y < horizonY ? 0.36 : 0.16) +
            0.2 * getFalloff(x - centerX, y - sunY, 0.38),
        ),
    };
  },
};
