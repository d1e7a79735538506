import {
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  drawTaperedLine,
  repeatAlongPath,
  traceSpiral,
} from '../../drawing/primitives';
import { repeatShape, Shape } from '../../drawing/shape';
import { BLUE, GOLD, GREEN, INDIGO, INK, ORANGE, RED, SKY, WHITE, YELLOW } from '../colors';
import { defineDrawings, type ColorLayer } from '../defineDrawings';
import { drawDragonfly, drawLeaf, drawMist, drawPlover } from './motifs';

const FUJI_OUTLINE = 'M-120 50C-70 26-38-16-20-52L-8-49L2-53L10-50L20-52C38-16 70 26 120 50Z';
const FUJI_SNOW = 'M-60-60H60V-22L38-4L24-18L14 2L1-16L-12 2L-22-17L-38-3L-60-22Z';

function drawFujiLayers(): ColorLayer[] {
  const mountain = drawPath(FUJI_OUTLINE);
  return [
    [INDIGO, mountain],
    [WHITE, mountain.offset(-2.5).intersect(drawPath(FUJI_SNOW)).roundCorners(1.5)],
  ];
}

export const JAPANESE_SCENERY = defineDrawings(
  { keyPrefix: 'japan', category: 'japanese', tags: 'japan japanese 和風 和 日本' },
  {
    'fuji-sunrise': {
      names: ['Mount Fuji at sunrise', '富士山と初日の出'],
      tags: 'mountain new-year ふじさん 正月 年賀状',
      draw: () => [
        [RED, drawCircle(52, 36, -46)],
        ...drawFujiLayers(),
        [
          GOLD,
          drawMist()
            .moveTo(-78, -14, 0.46)
            .add(drawMist().moveTo(86, 14, 0.4)),
        ],
      ],
    },
    wave: {
      names: ['Great wave', '大波'],
      tags: 'sea ocean summer なみ 海 夏 浮世絵',
      draw: () => {
        const body = drawPath(
          'M-115 70C-78 44-74-62 6-68C48-70 72-42 62-14C54-34 26-36 14-16C-4 18 40 62 115 70Z',
        );
        const crest = 'M-44-46C-14-80 52-80 66-30Q68-18 62-10';
        const foam = repeatAlongPath(crest, 11, (_, fraction) =>
          drawCircle(6 + 7 * Math.sin(fraction * 2.7)),
        );
        const currents = repeatShape(4, index =>
          drawTaperedLine(
            `M${-88 + index * 30} 68C${-56 + index * 8} ${30 + index * 5} ${-62 + index * 13} ${-46 + index * 8} ${8 + index * 5} ${-58 + index * 6}`,
            4,
          ),
        );
        return [
          [
            INDIGO,
            body.add(
              foam.offset(2.4),
              drawCircle(4.5, 88, -24),
              drawCircle(3.4, 78, 8),
              drawCircle(2.6, 94, -2),
              drawCircle(3, 86, -52),
            ),
          ],
          [SKY, currents],
          [WHITE, foam],
        ];
      },
    },
    kingyo: {
      names: ['Goldfish', '金魚'],
      tags: 'summer festival fish きんぎょ 夏祭り 夏',
      draw: () => {
        const fins = drawPath('M0 8C30 14 64 44 58 92C40 78 20 92 10 70Q2 56 0 44Z')
          .subtract(
            drawTaperedLine('M6 24Q34 46 44 76', 2),
            drawTaperedLine('M4 28Q18 50 24 72', 2),
          )
          .add(drawLeaf(30).moveTo(24, -44, 0.38, 122));
        return [
          [ORANGE, fins.mirrorX().rotate(30)],
          [
            RED,
            drawPath('M0-96C36-94 46-34 0 24Z')
              .add(drawCircle(11, 23, -74))
              .mirrorX()
              .rotate(30),
          ],
          [WHITE, drawCircle(7, 24, -75).mirrorX().rotate(30)],
          [INK, drawCircle(4, 25, -76).mirrorX().rotate(30)],
        ];
      },
    },
    cloud: {
      names: ['Auspicious cloud', '瑞雲'],
      tags: 'kumo swirl くも ずいうん 雲',
      draw: () => [
        [
          GOLD,
          drawCircle(38, -6, -18)
            .add(
              drawCircle(29, -56, 8),
              drawCircle(28, 38, 4),
              drawCircle(26, -12, 22),
              drawPath('M20 30C60 44 96 30 122 0C98 14 78 10 60 0Z'),
            )
            .subtract(
              drawLine(traceSpiral(30, 1.7), 3.6).moveTo(-6, -16, 1, 130),
              drawLine(traceSpiral(21, 1.4), 3.6).moveTo(-56, 9, 1, 30),
              drawTaperedLine('M8 30Q50 36 92 20', 3.6),
            ),
        ],
      ],
    },
    mist: {
      names: ['Egasumi mist', 'エ霞'],
      tags: 'cloud kasumi かすみ 雲 正月',
      draw: () => [[GOLD, drawMist()]],
    },
    'moon-clouds': {
      names: ['Moon in the mist', '月に霞'],
      tags: 'tsukimi autumn night つき 月見 十五夜 秋',
      draw: () => [
        [YELLOW, drawCircle(72)],
        [
          INDIGO,
          drawMist()
            .moveTo(-48, 42, 0.68)
            .add(drawMist().moveTo(66, -28, 0.46)),
        ],
      ],
    },
    fuji: {
      names: ['Mount Fuji', '富士山'],
      tags: 'mountain travel ふじさん 山 旅行',
      draw: drawFujiLayers,
    },
    chidori: {
      names: ['Plover', '千鳥'],
      tags: 'bird ちどり 鳥 かき氷',
      draw: () => [[INDIGO, drawPlover().rotate(-15)]],
    },
    'wave-crests': {
      names: ['Wave crests', '青海波の飾り'],
      tags: 'seigaiha sea せいがいは 波 なみ 海',
      draw: () => {
        const rings = repeatShape(4, index => drawRing(38 - index * 9, 4));
        const rows = [1, 2, 3].reduce(
          (shape, count) =>
            shape
              .subtract(drawCircle(40, 0, count * 22).repeatLinearly(count, 80))
              .add(rings.translate(0, count * 22).repeatLinearly(count, 80)),
          Shape.fromShapes([]),
        );
        return [[INDIGO, rows.intersect(drawRect(300, 132))]];
      },
    },
    stream: {
      names: ['Flowing water', '流水'],
      tags: 'river ryusui summer りゅうすい 川 夏',
      draw: () => [
        [
          BLUE,
          repeatShape(3, index =>
            drawTaperedLine(
              `M${-80 + index * 14} ${-52 + index * 8}H30A${22 - index * 8} ${22 - index * 8} 0 0 1 30 ${-8 - index * 8}H-40A${7 + index * 8} ${7 + index * 8} 0 0 0-40 ${6 + index * 8}H${110 - index * 18}`,
              4.4,
            ),
          ).scale(1.2, 0.9),
        ],
      ],
    },
    tombo: {
      names: ['Red dragonfly', '赤とんぼ'],
      tags: 'autumn insect 蜻蛉 秋',
      draw: () => [[RED, drawDragonfly().rotate(30)]],
    },
    'snow-rabbit': {
      names: ['Snow rabbit', '雪うさぎ'],
      tags: 'winter 兎 冬 和菓子',
      draw: () => {
        const body = drawPath('M-92 44C-100 0-50-50 14-50C70-50 96-6 88 44Q0 58-92 44Z')
          .roundCorners(12)
          .add(drawCircle(14, 92, 20));
        return [
          [SKY, body.offset(3)],
          [WHITE, body],
          [
            GREEN,
            drawLeaf(18)
              .moveTo(-44, -12, 0.72, 62)
              .add(drawLeaf(18).moveTo(-52, -20, 0.68, 30)),
          ],
          [RED, drawCircle(7, -58, 12)],
        ];
      },
    },
  },
);
