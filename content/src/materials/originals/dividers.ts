import { TAU, traceCurve } from '../../drawing/curves';
import {
  drawCircle,
  drawDiamond,
  drawLine,
  drawPath,
  drawRect,
  drawTaperedLine,
  repeatRandomly,
  traceWave,
} from '../../drawing/primitives';
import type { Shape } from '../../drawing/shape';
import { BLUE, BROWN, GOLD, GREEN, INDIGO, INK, ORANGE, PINK, PURPLE, RED, ROSE } from '../colors';
import { defineDrawings } from '../defineDrawings';
import { drawLeaf, drawMeanderUnit, drawSakura, drawSparkle, drawSprig } from './motifs';

/** Draws a tapering rule on each side of `center`, starting `gap` from the middle. */
function drawRuleAround(center: Shape, gap: number): Shape {
  return center.add(drawTaperedLine(`M${gap} 0H130`, 1.6, 'start').mirrorX());
}

export const DIVIDERS = defineDrawings(
  {
    keyPrefix: 'divider',
    category: 'ornaments',
    tags: 'divider line rule ライン 罫線 区切り 飾り線',
  },
  {
    diamond: {
      names: ['Diamond divider', 'ダイヤのライン'],
      tags: 'elegant 上品',
      draw: () => [
        [GOLD, drawRuleAround(drawDiamond(7).add(drawDiamond(3.5).translate(14).mirrorX()), 22)],
      ],
    },
    flourish: {
      names: ['Flourish divider', 'クラシックな飾り罫'],
      tags: 'wedding scroll 結婚式 エレガント',
      draw: () => [
        [
          GOLD,
          drawRuleAround(
            drawLine('M64 0C40 0 34-16 20-14C10-12 12-2 19-3C23-4 22-9 19-8', 1.4)
              .mirrorX()
              .mirrorY()
              .add(drawLeaf().scale(0.18).mirrorY()),
            62,
          ),
        ],
      ],
    },
    sakura: {
      names: ['Cherry blossom divider', '桜のライン'],
      tags: 'sakura spring さくら 春',
      draw: () => [
        [
          ROSE,
          drawRuleAround(
            drawSakura()
              .scale(0.13)
              .add(drawSakura().moveTo(24, 0, 0.08, 36).mirrorX()),
            38,
          ),
        ],
      ],
    },
    leaves: {
      names: ['Leaf divider', 'リーフのライン'],
      tags: 'natural 葉 ナチュラル',
      draw: () => [
        [GREEN, drawSprig('M6 0H116', 8, drawLeaf().scale(0.16)).mirrorX().add(drawCircle(3))],
      ],
    },
    stars: {
      names: ['Star divider', '星のライン'],
      tags: 'sparkle ほし キラキラ',
      draw: () => [
        [
          GOLD,
          drawRuleAround(
            drawSparkle()
              .scale(0.15)
              .add(drawSparkle().moveTo(20, 0, 0.08).mirrorX()),
            32,
          ),
        ],
      ],
    },
    heart: {
      names: ['Heart line', 'ハートの一筆書き'],
      tags: 'love wedding 結婚式 手書き',
      draw: () => [[ROSE, drawLine('M-130 10C-70 2-30 24 0 10C30-6 18-30 0-12', 1.8).mirrorX()]],
    },
    double: {
      names: ['Thick and thin rule', '子持ち罫'],
      tags: 'double menu 二重線 お品書き',
      draw: () => [[INK, drawRect(260, 3.4).add(drawRect(260, 1).translate(0, 5.4))]],
    },
    dots: {
      names: ['Dotted line', '点線'],
      tags: 'leader ドット',
      draw: () => [[INK, drawCircle(1.8).repeatLinearly(30, 9)]],
    },
    dashes: {
      names: ['Dashed line', '破線'],
      tags: 'stitch ステッチ 切り取り線',
      draw: () => [[BROWN, drawRect(9, 2.4, 1.2).repeatLinearly(18, 15)]],
    },
    wave: {
      names: ['Wavy line', '波線'],
      tags: 'underline なみせん 下線',
      draw: () => [[BLUE, drawLine(traceWave(260, 4, 11.5), 3)]],
    },
    zigzag: {
      names: ['Zigzag line', 'ギザギザ線'],
      tags: 'pop ジグザグ',
      draw: () => [[ORANGE, drawLine('M-10 5L0-5L10 5', 3).repeatLinearly(13, 20)]],
    },
    loops: {
      names: ['Looping line', 'くるくる線'],
      tags: 'doodle 手書き ループ',
      draw: () => [
        [
          ROSE,
          drawLine(
            traceCurve(
              t => [t * 250 + 9 * Math.sin(t * TAU * 10), 9 * Math.cos(t * TAU * 10)],
              500,
            ),
            2,
          ),
        ],
      ],
    },
    lace: {
      names: ['Lace edge', 'レースのライン'],
      tags: 'scallop cute スカラップ ガーリー',
      draw: () => [
        [
          PINK,
          drawPath('M-10-6H10V2A10 10 0 0 1-10 2Z')
            .subtract(
              drawCircle(2, 0, 7),
              drawCircle(1.4, 5, 4).mirrorX(),
              drawRect(8, 1.6).translate(0, -2),
            )
            .repeatLinearly(13, 20),
        ],
      ],
    },
    meander: {
      names: ['Meander band', '雷文のライン'],
      tags: 'ramen 中華 ラーメン',
      draw: () => [[RED, drawMeanderUnit().repeatLinearly(13, 20)]],
    },
    ichimatsu: {
      names: ['Chequered band', '市松のライン'],
      tags: 'japanese race いちまつ 和風',
      draw: () => [[INDIGO, drawRect(8, 8).repeatLinearly(2, 8, 8).repeatLinearly(16, 16)]],
    },
    hazard: {
      names: ['Diagonal band', '斜線のライン'],
      tags: 'caution stripe 注意 ストライプ',
      draw: () => [[INK, drawPath('M0-6H8L0 6H-8Z').repeatLinearly(17, 15)]],
    },
    pulse: {
      names: ['Heartbeat line', '心電図ライン'],
      tags: 'pulse 鼓動 ドキドキ',
      draw: () => [[RED, drawLine('M-130 0H-36L-28-10L-18 8L-6-34L8 28L18-8L26 0H130', 2.6)]],
    },
    waveform: {
      names: ['Sound wave', '音の波形'],
      tags: 'music podcast 音楽 配信 歌ってみた',
      draw: () => [
        [
          PURPLE,
          repeatRandomly('waveform', 41, ({ getFloat }, index) =>
            drawRect(3.4, 5 + getFloat(8, 50) * Math.sin((index / 40) * Math.PI), 1.7).translate(
              index * 6.4,
            ),
          ),
        ],
      ],
    },
  },
);
