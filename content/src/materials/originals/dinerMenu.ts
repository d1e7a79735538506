import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawRegularPolygon,
  drawScallopedDisc,
  traceSpiral,
} from '../../drawing/primitives';
import { CREAM, GREEN, ORANGE, RED, TAN, WHITE, YELLOW } from '../colors';
import { defineDrawings } from '../defineDrawings';
import { OUTLINE_COLOR, OUTLINE_WIDTH, outlineParts } from './outlineParts';

export const DINER_MENU = defineDrawings(
  { keyPrefix: 'food', category: 'food', tags: 'meal diner retro ごはん 食堂 グルメ レトロ' },
  {
    onigiri: {
      names: ['Pickled plum rice ball', '梅おにぎり'],
      tags: 'rice lunch おむすび 米 弁当',
      draw: () => [
        ...outlineParts([WHITE, drawRegularPolygon(3, 134).roundCorners(44)]),
        [
          OUTLINE_COLOR,
          drawRect(66, 58, 4)
            .translate(0, 40)
            .add(drawLine('M-54 22L-51 15M52 30L56 36M34-20L38-14M-62 44L-56 47', 3)),
        ],
        ...outlineParts([RED, drawScallopedDisc(7, 9).translate(0, -36)]),
      ],
    },
    ramen: {
      names: ['Bowl of ramen', '中華そば'],
      tags: 'noodles ラーメン らーめん 麺',
      draw: () => [
        ...outlineParts(
          [GREEN, drawRect(36, 50, 2).moveTo(-62, -18, 1, -14)],
          [YELLOW, drawEllipse(78, 24)],
          [TAN, drawLine('M-26-78L98-96M-26-68L100-74', 4.5)],
          [YELLOW, drawRect(40, 92, 9).translate(10, -42)],
          [WHITE, drawScallopedDisc(10, 17).translate(-34, -12)],
          [WHITE, drawEllipse(22, 18, 58, -8)],
          [RED, drawPath('M0 2H94Q88 60 40 76V90H0Z').mirrorX()],
        ),
        [OUTLINE_COLOR, drawLine('M10-84V0', 2.4).repeatLinearly(3, 10)],
        [ORANGE, drawEllipse(11, 8, 58, -11)],
        [RED, drawLine(traceSpiral(12, 1.75), 3).translate(-34, -14)],
        [
          WHITE,
          drawLine('M-10 10V-10H10V10H-3V-2H3', 3, 'sharp').repeatLinearly(5, 29).translate(0, 28),
        ],
      ],
    },
    gyoza: {
      names: ['Pan-fried gyoza', '焼き餃子'],
      tags: 'dumpling ぎょうざ ギョーザ 中華',
      draw: () => {
        const wrapper = drawPath('M0-52Q16-58 28-46Q48-50 56-32Q76-30 78-10Q98 2 98 26Q60 54 0 54Z')
          .mirrorX()
          .roundCorners(5);
        return [
          ...outlineParts([CREAM, wrapper]),
          ['#DE9A4A', wrapper.intersect(drawEllipse(104, 30, 0, 52))],
          [
            OUTLINE_COLOR,
            drawLine(
              'M0-52V-18M28-46Q28-28 21-14M56-32Q53-16 43-6M78-10Q74-1 64 6',
              OUTLINE_WIDTH,
            ).mirrorX(),
          ],
        ];
      },
    },
    sushi: {
      names: ['Salmon nigiri', 'サーモンの握り'],
      tags: 'sushi fish すし 寿司 魚',
      draw: () => {
        const salmon = drawPath('M-96 14C-84-50 60-62 98 4L88 22C40-8-40-6-84 30Z').roundCorners(7);
        return [
          ...outlineParts(
            [WHITE, drawScallopedDisc(16, 62).scale(1, 0.5).translate(0, 22)],
            [ORANGE, salmon],
          ),
          [CREAM, drawLine('M-12-50Q12-20 6 20', 4).repeatLinearly(5, 31).intersect(salmon)],
          [OUTLINE_COLOR, drawLine('M-36 34L-29 36M2 26L9 24M30 40L37 38M-6 45H0', 3)],
        ];
      },
    },
    curry: {
      names: ['Curry and rice', 'カレーライス'],
      tags: 'spice lunch かれー スパイス ランチ',
      draw: () => [
        ...outlineParts(
          [CREAM, drawCircle(96)],
          ['#B0611F', drawCircle(76)],
          [WHITE, drawScallopedDisc(16, 62).translate(-42, -34).intersect(drawCircle(76))],
          [
            ORANGE,
            drawRect(16, 16, 4)
              .moveTo(50, -14, 1, 20)
              .add(drawRect(16, 16, 4).moveTo(-6, 56, 1, -14)),
          ],
          [YELLOW, drawRect(22, 20, 7).moveTo(34, 34, 1, 30)],
          [RED, drawScallopedDisc(5, 8).translate(-42, -34)],
        ),
        [OUTLINE_COLOR, drawLine('M-8-46L-2-43M-12-8L-6-12M-46 6L-40 9M8-26L13-23', 3)],
      ],
    },
    beer: {
      names: ['Mug of draught beer', '生ビール'],
      tags: 'drink izakaya party びーる 乾杯 居酒屋',
      draw: () => [
        ...outlineParts(
          [WHITE, drawRect(64, 84, 22).toOutline(12).translate(54, 16)],
          [WHITE, drawRect(104, 144, 12).translate(-6, 20)],
        ),
        [YELLOW, drawRect(90, 124, 7).translate(-6, 17)],
        [CREAM, drawLine('M-6-4V60', 8).repeatLinearly(3, 27)],
        ...outlineParts([
          WHITE,
          drawScallopedDisc(9, 46)
            .scale(1, 0.48)
            .translate(-6, -58)
            .add(drawLine('M-40-50V-20', 18))
            .roundCorners(-4),
        ]),
      ],
    },
    'fried-egg': {
      names: ['Fried egg', '目玉焼き'],
      tags: 'breakfast morning たまご 卵 朝食',
      draw: () => [
        ...outlineParts(
          [
            WHITE,
            drawPath(
              'M-10-80C30-92 46-62 70-46C104-22 92 20 72 38C54 56 46 86 4 82C-26 80-36 64-62 54C-104 36-96-6-78-28C-62-48-46-70-10-80Z',
            ),
          ],
          [YELLOW, drawCircle(36, -4, -2)],
        ),
        [WHITE, drawLine('M-26-8Q-23-22-10-25', 5)],
      ],
    },
  },
);
