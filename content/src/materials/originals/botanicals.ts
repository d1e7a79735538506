import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRing,
  drawStar,
  drawTaperedLine,
  repeatAlongPath,
} from '../../drawing/primitives';
import type { Shape } from '../../drawing/shape';
import { GOLD, GREEN, PINK, RED, SAGE, TEAL, YELLOW } from '../colors';
import { defineDrawings } from '../defineDrawings';
import { drawDaisyPetals, drawLeaf, drawSprig } from './motifs';

function drawLaurel(): Shape {
  return drawSprig('M-10 92C60 84 116 10 58-64', 10, drawLeaf(19).scale(0.31), 30).mirrorX();
}

export const BOTANICALS = defineDrawings(
  {
    keyPrefix: 'botanical',
    category: 'ornaments',
    tags: 'botanical leaf plant ornament ボタニカル 葉 植物 飾り',
  },
  {
    laurel: {
      names: ['Laurel wreath', '月桂冠'],
      tags: 'award winner げっけいかん 月桂樹 優勝 記念',
      draw: () => [[GOLD, drawLaurel()]],
    },
    'laurel-sides': {
      names: ['Award laurels', '受賞の月桂樹'],
      tags: 'ranking star ローレル ランキング 周年',
      draw: () => [
        [
          GOLD,
          drawSprig('M76 66C116 40 122-10 100-46', 6, drawLeaf(21).scale(0.28), 32)
            .mirrorX()
            .add(drawStar(5, 9).repeatLinearly(3, 24).translate(0, -60)),
        ],
      ],
    },
    'laurel-low': {
      names: ['Open laurel', '横長の月桂樹'],
      tags: 'logo ローレル ロゴ',
      draw: () => [
        [GREEN, drawSprig('M-12 30Q60 26 108-18', 7, drawLeaf(19).scale(0.26), 32).mirrorX()],
      ],
    },
    wreath: {
      names: ['Berry wreath', '木の実のリース'],
      tags: 'christmas frame クリスマス フレーム',
      draw: () => [
        [SAGE, drawLeaf().moveTo(0, -80, 0.26, 128).repeatRadially(18)],
        [
          GREEN,
          drawRing(80, 1.6).add(drawLeaf().moveTo(0, -80, 0.3, 58).rotate(8).repeatRadially(18)),
        ],
        [RED, drawCircle(3.4, 0, -4).repeatRadially(3).translate(0, -82).repeatRadially(6)],
      ],
    },
    olive: {
      names: ['Olive branch', 'オリーブの枝'],
      tags: 'natural cafe ナチュラル カフェ',
      draw: () => [
        [SAGE, drawSprig('M-80 70Q-30-10 50-44', 5, drawLeaf(13).scale(0.58), 32)],
        [GREEN, drawEllipse(7, 10).rotate(-20).repeatLinearly(2, 44, -36).translate(-12, 12)],
      ],
    },
    eucalyptus: {
      names: ['Eucalyptus', 'ユーカリ'],
      tags: 'wedding natural 結婚式 ナチュラル',
      draw: () => [[TEAL, drawSprig('M-10 100Q-20 10 14-70', 5, drawEllipse(15, 17, 0, -18), 68)]],
    },
    fern: {
      names: ['Fern', 'シダ'],
      tags: 'forest tropical 森 南国',
      draw: () => {
        const stem = 'M-24 80Q-24-30 40-100';
        return [
          [
            GREEN,
            drawLine(`M-22 104L${stem.slice(1)}`, 2.2).add(
              repeatAlongPath(stem, 18, (_, fraction) =>
                drawLeaf(11)
                  .rotate(68)
                  .mirrorX()
                  .scale(0.56 - fraction ** 1.5 * 0.48),
              ),
            ),
          ],
        ];
      },
    },
    palm: {
      names: ['Palm frond', 'ヤシの葉'],
      tags: 'summer tropical 夏 南国',
      draw: () => [[GREEN, drawSprig('M-80 90Q-50 0 30-36', 13, drawLeaf(6).scale(0.86), 40)]],
    },
    wheat: {
      names: ['Ear of wheat', '麦の穂'],
      tags: 'bakery beer むぎ パン ビール',
      draw: () => [
        [
          GOLD,
          drawSprig(
            'M0 76V-70',
            6,
            drawLeaf(21).moveTo(0, -2, 0.33).add(drawLine('M0 0V-50', 0.9)),
            40,
          )
            .add(drawLine('M0 40V104', 2))
            .rotate(18),
        ],
      ],
    },
    daisy: {
      names: ['Daisy', 'デイジー'],
      tags: 'flower spring 花 春 マーガレット',
      draw: () => [
        [PINK, drawDaisyPetals()],
        [YELLOW, drawCircle(27)],
      ],
    },
    tulip: {
      names: ['Folk tulip', '北欧風チューリップ'],
      tags: 'flower spring 花 春',
      draw: () => [
        [GREEN, drawLine('M0-10V100', 5).add(drawLeaf(24).moveTo(0, 96, 0.86, 38).mirrorX())],
        [RED, drawPath('M0-100L20-70L44-92C56-30 34-6 0-6Z').mirrorX().roundCorners(2)],
      ],
    },
    mimosa: {
      names: ['Mimosa', 'ミモザ'],
      tags: 'flower spring 花 春',
      draw: () => [
        [
          SAGE,
          drawSprig('M-40 100Q-50 40-76 0', 12, drawLeaf(12).scale(0.24), 50).add(
            drawSprig('M-40 100Q10 70 56 62', 12, drawLeaf(12).scale(0.24), 50),
            drawSprig('M-40 100Q-20 0 30-60', 5, drawLine('M0 0V-34', 1.4)),
          ),
        ],
        [
          YELLOW,
          repeatAlongPath('M-28 54Q-8-14 30-60', 5, (_, fraction) =>
            drawCircle(6.4, 10, -14)
              .add(drawCircle(7, 24, -24), drawCircle(5, 24, -8), drawCircle(5, 0, -28))
              .mirrorX()
              .scale(1.1 - fraction * 0.4),
          ),
        ],
      ],
    },
    holly: {
      names: ['Holly', 'ヒイラギ'],
      tags: 'christmas winter 柊 クリスマス 冬',
      draw: () => [
        [
          GREEN,
          drawPath('M0 0Q10-18 28-20Q18-38 32-54Q16-62 20-82Q6-84 0-104Z')
            .mirrorX()
            .subtract(drawTaperedLine('M0-10V-90', 3))
            .rotate(58)
            .mirrorX(),
        ],
        [RED, drawCircle(13, 0, -16).repeatRadially(3).translate(0, 4)],
      ],
    },
  },
);
