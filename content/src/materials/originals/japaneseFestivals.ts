import { getPolarPoint, TAU } from '../../drawing/curves';
import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawRegularPolygon,
  drawRing,
  drawTaperedLine,
  repeatRandomly,
} from '../../drawing/primitives';
import { repeatShape, type Shape } from '../../drawing/shape';
import {
  BLUE,
  CREAM,
  CRIMSON,
  GOLD,
  INDIGO,
  INK,
  ORANGE,
  PINK,
  RED,
  ROSE,
  SAGE,
  SKY,
  TAN,
  WHITE,
  YELLOW,
} from '../colors';
import { defineDrawings, distributeColors, type ColorLayer } from '../defineDrawings';
import { drawPlumBlossom, drawSparkle } from './motifs';

function drawLanternLayers(body: Shape, halfHeight: number): ColorLayer[] {
  const ribs = repeatShape(9, (_, fraction) => {
    const y = (fraction - 0.5) * halfHeight * 1.6;
    return drawLine(`M-90 ${y * 0.85}Q0 ${y * 1.2} 90 ${y * 0.85}`, 1.6);
  });
  const caps = drawRect(62, 16, 3).translate(0, halfHeight).mirrorY();
  return [
    [RED, body],
    [CRIMSON, ribs.intersect(body)],
    [INK, caps.add(drawLine(`M-16 ${-halfHeight - 6}a16 16 0 0 1 32 0`, 3.4))],
  ];
}

/** Draws three parallel cords along a path. */
function drawCords(pathData: string): Shape {
  return drawLine(pathData, 11).subtract(drawLine(pathData, 5.4)).add(drawLine(pathData, 2.8));
}

function drawSpark(startRadius: number, endRadius: number, width: number): Shape {
  return drawTaperedLine(`M0 ${-startRadius}V${-endRadius}`, width, 'end');
}

export const JAPANESE_FESTIVALS = defineDrawings(
  { keyPrefix: 'japan', category: 'japanese', tags: 'japan japanese 和風 和 日本' },
  {
    fireworks: {
      names: ['Chrysanthemum firework', '菊花火'],
      tags: 'hanabi summer festival はなび 夏祭り 夏',
      draw: () => [
        [ROSE, drawSpark(52, 92, 6).repeatRadially(24)],
        [ORANGE, drawSpark(26, 66, 4.6).rotate(7.5).repeatRadially(24)],
        [
          YELLOW,
          drawSpark(6, 32, 4.6)
            .repeatRadially(12)
            .add(drawCircle(2.4, 0, -99).rotate(7.5).repeatRadially(24)),
        ],
      ],
    },
    lantern: {
      names: ['Paper lantern', '提灯'],
      tags: 'chochin festival izakaya ちょうちん 祭り 居酒屋',
      draw: () => drawLanternLayers(drawRect(108, 164, 46), 84),
    },
    'mizuhiki-bow': {
      names: ['Mizuhiki bow', '水引 蝶結び'],
      tags: 'gift knot celebration みずひき のし お祝い',
      draw: () => {
        const cord = drawCords('M-130 0H-10C30 0 84-22 72-48C58-74 14-36 0 0C-10 24-30 46-56 60')
          .intersect(drawRect(250, 400))
          .subtract(drawCircle(9, -58, 61));
        return [
          [GOLD, cord.scale(-1, 1)],
          [RED, cord.overlay(drawRect(3.4, 22, 1.7).repeatLinearly(4, 4.6), 1)],
        ];
      },
    },
    'mizuhiki-plum': {
      names: ['Mizuhiki plum knot', '水引 梅結び'],
      tags: 'gift wedding new-year みずひき お祝い 正月',
      draw: () => {
        const loop = repeatShape(3, index => drawRing(25 - index * 4.6, 3.2)).translate(0, -25);
        const knot = loop
          .subtract(drawRing(20.4, 15).translate(0, -25).rotate(72))
          .repeatRadially(5);
        return [
          [
            GOLD,
            drawRect(260, 3)
              .repeatLinearly(3, 0, 4.6)
              .subtract(drawCircle(28, 0, -25).repeatRadially(5)),
          ],
          [RED, knot],
        ];
      },
    },
    'lantern-string': {
      names: ['String of lanterns', '祭り提灯'],
      tags: 'chochin summer festival ちょうちん 夏祭り 盆踊り',
      draw: () => {
        const repeatOnString = (shape: Shape) =>
          repeatShape(7, index =>
            shape.moveTo((index - 3) * 36, 37 - (index - 3) ** 2 * 1.38, 0.19),
          );
        return [
          [INK, drawLine('M-130 0Q0 36 130 0', 1.2)],
          ...drawLanternLayers(drawEllipse(72, 82), 80).map(([color, shape]): ColorLayer => [
            color,
            repeatOnString(shape),
          ]),
        ];
      },
    },
    'fireworks-dots': {
      names: ['Peony firework', '牡丹花火'],
      tags: 'hanabi summer festival はなび 夏祭り',
      draw: () =>
        distributeColors(
          [YELLOW, SKY, BLUE],
          Array.from({ length: 6 }, (_, index) =>
            drawCircle(1.8 + index * 0.6, 0, -18 - index * 15.5)
              .rotate(index * 9)
              .repeatRadially(20),
          ),
        ),
    },
    'fireworks-willow': {
      names: ['Willow firework', 'しだれ花火'],
      tags: 'hanabi summer festival はなび 夏祭り 柳',
      draw: () => [
        [
          GOLD,
          repeatRandomly('willow', 44, (random, index) => {
            const [x, y] = getPolarPoint(
              index % 2 ? 96 : random.getFloat(52, 72),
              (index / 44) * TAU,
            );
            return drawTaperedLine(
              `M${x * 0.1} ${y * 0.1}Q${x * 0.75} ${y * 0.8} ${x} ${y * 0.85 + 30}`,
              2.8,
              'end',
            ).add(drawCircle(1.4, x * 1.03, y * 0.87 + 37));
          }),
        ],
      ],
    },
    'fireworks-rising': {
      names: ['Rising firework', '打ち上げ花火'],
      tags: 'hanabi summer festival はなび 花火大会',
      draw: () => [
        [
          ORANGE,
          drawSpark(12, 56, 4)
            .add(
              drawSpark(8, 38, 3)
                .add(drawSparkle().moveTo(0, -60, 0.09))
                .rotate(11.25),
            )
            .repeatRadially(16)
            .add(drawTaperedLine('M0 66Q0 110-8 150', 3)),
        ],
      ],
    },
    uchiwa: {
      names: ['Round fan', 'うちわ'],
      tags: 'summer festival 団扇 夏 祭り',
      draw: () => {
        const paper = drawEllipse(76, 70, 0, -26).subtract(drawCircle(30, 0, 48));
        return [
          [
            TAN,
            drawLine('M0 46V104', 10).add(
              repeatShape(9, index => drawLine('M0 0V-40', 1.8).moveTo(0, 50, 1, (index - 4) * 17)),
            ),
          ],
          [INDIGO, paper],
          [
            WHITE,
            drawSpark(8, 40, 4)
              .repeatRadially(16)
              .translate(-20, -40)
              .add(drawSpark(5, 22, 3).repeatRadially(12).translate(40, -8)),
          ],
        ];
      },
    },
    furin: {
      names: ['Wind chime', '風鈴'],
      tags: 'summer ふうりん 夏 暑中見舞い',
      draw: () => [
        [INDIGO, drawLine('M0-110V0Q0 14 6 26', 1.8).add(drawCircle(5, 0, -2))],
        [SKY, drawCircle(44, 0, -44).intersect(drawRect(100, 84).translate(0, -52))],
        [WHITE, drawTaperedLine('M-32-48Q-30-72-8-78', 5)],
        [
          RED,
          drawPlumBlossom()
            .moveTo(14, -38, 0.16)
            .add(drawPath('M-8 28L20 20Q30 66 54 98L26 112Q2 76-8 28Z')),
        ],
      ],
    },
    koinobori: {
      names: ['Carp streamers', 'こいのぼり'],
      tags: 'children may 鯉のぼり こどもの日 端午',
      draw: () => {
        const carp = drawPath('M-66-18Q10-34 92-20L70 0L92 20Q10 34-66 18Z').roundCorners(2);
        const repeatPair = (shape: Shape) => shape.repeatLinearly(2, 0, 62);
        return [
          [GOLD, drawLine('M-74-76V104', 5).add(drawCircle(9, -74, -80))],
          [INDIGO, carp.translate(0, -31)],
          [RED, carp.translate(0, 31)],
          [
            WHITE,
            repeatPair(
              drawCircle(11, -44, -2).add(
                drawLine('M0-18a9 9 0 0 1 0 18a9 9 0 0 1 0 18', 2.4)
                  .repeatLinearly(4, 19)
                  .translate(14),
              ),
            ),
          ],
          [INK, repeatPair(drawCircle(5.5, -44, -2))],
        ];
      },
    },
    dango: {
      names: ['Hanami dango', '花見団子'],
      tags: 'sweets spring だんご 和菓子 春',
      draw: () => [
        [TAN, drawLine('M-66 92L52-72', 6)],
        [SAGE, drawCircle(31, -22, 31)],
        [TAN, drawCircle(31, 10, -14)],
        [CREAM, drawCircle(29.6, 10, -14)],
        [PINK, drawCircle(31, 42, -59)],
      ],
    },
    wagasa: {
      names: ['Paper umbrella', '和傘'],
      tags: 'parasol kyoto わがさ 蛇の目 京都',
      draw: () => [
        [CRIMSON, drawRegularPolygon(32, 100)],
        [CREAM, drawRing(58, 20)],
        [INK, drawLine('M0 0V-103', 1).repeatRadially(32).add(drawCircle(11))],
      ],
    },
  },
);
