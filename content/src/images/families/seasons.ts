import { getPolarPoint } from '../../drawing/curves';
import { getCyclicItem } from '../../drawing/random';
import { drawSakuraPetal, drawStamens } from '../../materials/originals/motifs';
import {
  createCircle,
  createGradient,
  createPath,
  createStroke,
  formatTransform,
  repeatMarkup,
} from '../markup';
import type { ImageFamily } from '../scene';
import { createRamp, formatRgb, getFalloff, mixColors, parseRgb } from '../shading';

export const FIREWORKS: ImageFamily = {
  key: 'fireworks',
  tags: 'night summer festival japan 花火 はなび 夏祭り 夏 夜空',
  variants: [
    [
      'festival',
      'Festival fireworks',
      '夏祭りの花火',
      'landscape',
      ['#1C2258', '#FFC860', '#FF6C9C', '#6CD8FF'],
    ],
    [
      'gold',
      'Golden fireworks',
      '金色の花火',
      'portrait',
      ['#2A1A24', '#FFD684', '#FFAE52', '#FFF0CC'],
    ],
    ['blue', 'Blue fireworks', '青い花火', 'square', ['#0E2656', '#7CD4FF', '#B49CFF', '#DCF8FF']],
    [
      'pink',
      'Pink fireworks',
      'ピンクの花火',
      'portrait',
      ['#341856', '#FF8CBE', '#FFDCA8', '#C8A0FF'],
    ],
  ],
  createScene({ width, height, colors: [horizon, ...sparkColors], random: { getFloat } }) {
    const getSkyColor = createRamp(['#04050F', horizon]);
    const phase = getFloat(0.1, 0.38);
    const bursts = [0.3, 0.22, 0.18, 0.13, 0.1, 0.08].map((radius, index) => ({
      radius,
      x: radius + (width - 2 * radius) * (0.04 + 0.92 * ((phase + index * 0.618) % 1)),
      y: height * (0.33 + index * 0.1 + getFloat(-0.02, 0.02)),
      color: parseRgb(getCyclicItem(sparkColors, index)),
    }));
    const markup = bursts.map(({ x, y, radius, color }) =>
      repeatMarkup(Math.round(radius * 700 + 40), (index, fraction) => {
        // Sparks lie on a sphere, so they crowd towards the rim in projection.
        const [deltaX, deltaY] = getPolarPoint(
          radius * Math.sqrt(1 - fraction ** 2 * 0.98) * getFloat(0.93, 1.03),
          index * 2.39996,
        );
        const [endX, endY] = [x + deltaX, y + deltaY + radius * 0.1];
        const trail = `M${x + deltaX * 0.55} ${y + deltaY * 0.55 + radius * 0.02}Q${x + deltaX * 0.82} ${y + deltaY * 0.82 + radius * 0.04} ${endX} ${endY}`;
        return (
          createStroke(trail, formatRgb(color), 0.002, getFloat(0.5, 1)) +
          createCircle(
            endX,
            endY,
            0.001 + radius * 0.005,
            formatRgb(mixColors(color, [255, 255, 255], 0.55)),
          )
        );
      }),
    );
    return {
      sampleCount: 150,
      grain: 2,
      markup: markup.join(''),
      shadePixel: (x, y) =>
        bursts.reduce(
          (color, burst) =>
            mixColors(
              color,
              burst.color,
              0.24 * getFalloff(x - burst.x, y - burst.y, burst.radius),
            ),
          getSkyColor(y / height),
        ),
    };
  },
};

export const BLOSSOMS: ImageFamily = {
  key: 'sakura',
  tags: 'cherry blossom flower spring japan 桜 さくら 花 春 花見',
  variants: [
    [
      'sky',
      'Cherry blossoms and blue sky',
      '桜と青空',
      'landscape',
      ['#86C4F0', '#F0F6FC', '#FFF0F4', '#F7A8C2'],
    ],
    [
      'pink',
      'Cherry blossom haze',
      '桜色の背景',
      'portrait',
      ['#FBDDE6', '#FFF9F6', '#FFF4F7', '#F194B2'],
    ],
    [
      'night',
      'Cherry blossoms at night',
      '夜桜',
      'landscape',
      ['#0E1238', '#40285E', '#FDDCEA', '#D070A8'],
    ],
    [
      'gold',
      'Cherry blossoms on gold',
      '金地に桜',
      'square',
      ['#D2A850', '#F6E6B0', '#FFFFFF', '#F5B4C0'],
    ],
    [
      'mint',
      'Cherry blossoms on mint',
      '若葉色と桜',
      'square',
      ['#B4E0D2', '#F8FBEE', '#FFFFFF', '#F6AEC2'],
    ],
  ],
  createScene({ width, height, colors, random: { getFloat, sampleNoise } }) {
    const [getSkyColor, getPetalColor] = [
      createRamp(colors.slice(0, 2)),
      createRamp(colors.slice(2)),
    ];
    const petal = drawSakuraPetal().toPathData(1);
    const blossom = drawSakuraPetal().repeatRadially(5).toPathData(1);
    const stamens = drawStamens(5, 34).toPathData(1);
    const gradients = repeatMarkup(4, (index, depth) =>
      createGradient(`petal${index}`, 'radial', [
        [0, colors[3]],
        [0.75, formatRgb(getPetalColor(0.75 - depth * 0.75))],
      ]),
    );
    const blossoms = repeatMarkup(170, (index, depth) => {
      const progress = getFloat() ** 1.3;
      const [x, y] = [progress * width * 0.75, getFloat(-0.03, 0.42 * (1 - progress) ** 2 + 0.02)];
      const [centerX, centerY] = index % 3 ? [x, y] : [width - x * 0.7, height - y * 0.7];
      const transform = `${formatTransform(centerX, centerY, getFloat(0.0003, 0.0004 + depth * 0.00025), getFloat(0, 360))} scale(1 ${getFloat(0.75, 1)})`;
      return (
        createPath(blossom, `url(#petal${Math.round(depth * 3)})`, 0.6 + depth * 0.4, transform) +
        createPath(stamens, '#D8527E', depth * 0.8, transform)
      );
    });
    const petals = repeatMarkup(60, () =>
      createPath(
        petal,
        formatRgb(getPetalColor(getFloat(0.2, 0.9))),
        getFloat(0.5, 0.95),
        formatTransform(
          getFloat(0, width),
          getFloat(0, height),
          getFloat(0.00012, 0.00036),
          getFloat(0, 360),
        ),
      ),
    );
    return {
      sampleCount: 150,
      grain: 2,
      markup: gradients + blossoms + petals,
      shadePixel: (x, y) =>
        mixColors(
          getSkyColor(y / height),
          getPetalColor(0.6),
          (getFalloff(x * 0.55, y, 0.36) + getFalloff((width - x) * 0.6, height - y, 0.26)) *
            (0.85 + 0.3 * sampleNoise(x * 8, y * 8)),
        ),
    };
  },
};
