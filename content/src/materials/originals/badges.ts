import {
  drawCircle,
  drawDiamond,
  drawEllipse,
  drawLine,
  drawPath,
  drawPolarCurve,
  drawRect,
  drawRegularPolygon,
  drawRing,
  drawScallopedDisc,
  drawStar,
  traceWave,
} from '../../drawing/primitives';
import { repeatShape } from '../../drawing/shape';
import {
  BLUE,
  BROWN,
  CREAM,
  CRIMSON,
  GOLD,
  GREEN,
  INDIGO,
  INK,
  ORANGE,
  PINK,
  RED,
  ROSE,
  TAN,
  YELLOW,
} from '../colors';
import { defineDrawings } from '../defineDrawings';
import { drawNotchedRect, drawPlumBlossom, drawShield, drawSparkle } from './motifs';

export const BADGES = defineDrawings(
  { keyPrefix: 'badge', category: 'labels', tags: 'badge label sticker バッジ ラベル シール' },
  {
    rosette: {
      names: ['Rosette', 'ロゼット'],
      tags: 'award prize oshi 賞 推し',
      draw: () => [
        [CRIMSON, drawPath('M6 40H46L68 128L42 116L26 138Z').mirrorX()],
        [GOLD, drawScallopedDisc(22, 68)],
        [CREAM, drawCircle(56).cutOutline(1.4, 4)],
      ],
    },
    starburst: {
      names: ['Price burst', 'ギザギザシール'],
      tags: 'sale new セール 値札 新刊',
      draw: () => [[RED, drawStar(20, 100, 82)]],
    },
    seal: {
      names: ['Certificate seal', '認定シール'],
      tags: 'gold quality 金 品質',
      draw: () => [
        [
          GOLD,
          drawStar(44, 100, 93).subtract(
            drawRing(82, 2),
            drawCircle(1.4, 0, -75).repeatRadially(60),
          ),
        ],
      ],
    },
    scalloped: {
      names: ['Scalloped badge', 'もこもこバッジ'],
      tags: 'cute flower かわいい 花形',
      draw: () => [
        [
          PINK,
          drawScallopedDisc(14, 80).subtract(drawRect(7, 2, 1).translate(0, 72).repeatRadially(36)),
        ],
      ],
    },
    wavy: {
      names: ['Wavy badge', 'なみなみバッジ'],
      tags: 'new pop ポップ 新作',
      draw: () => [[YELLOW, drawPolarCurve(radians => 94 + 6 * Math.cos(radians * 12))]],
    },
    shield: {
      names: ['Shield emblem', '盾のエンブレム'],
      tags: 'team crest チーム 部活 紋章',
      draw: () => [[INDIGO, drawShield().cutOutline(2.4, 7)]],
    },
    winged: {
      names: ['Winged emblem', '翼のエンブレム'],
      tags: 'team band wing 羽 チーム バンド',
      draw: () => [
        [
          GOLD,
          repeatShape(4, index =>
            drawPath(`M20 ${index * 15 - 34}H${132 - index * 20}q-4 12-20 12H20Z`),
          )
            .mirrorX()
            .overlay(drawCircle(46).cutOutline(1.6, 4), 3),
        ],
      ],
    },
    hexagon: {
      names: ['Hexagon badge', '六角バッジ'],
      tags: 'outdoor logo アウトドア ロゴ',
      draw: () => [[GREEN, drawRegularPolygon(6, 100).roundCorners(12).cutOutline(2.4, 7)]],
    },
    diamond: {
      names: ['Diamond badge', 'ひし形バッジ'],
      tags: 'vintage logo ヴィンテージ ロゴ',
      draw: () => [[BROWN, drawDiamond(124, 82).roundCorners(8).cutOutline(1.6, 6)]],
    },
    ticket: {
      names: ['Ticket', 'チケット'],
      tags: 'coupon live クーポン ライブ 半券',
      draw: () => [
        [
          ORANGE,
          drawNotchedRect(220, 100, 11).subtract(
            drawCircle(2, 62).repeatLinearly(11, 0, 10),
            drawRect(144, 76, 5).toOutline(1.4).translate(-21),
          ),
        ],
      ],
    },
    tag: {
      names: ['Price tag', '値札タグ'],
      tags: 'sale gift ねふだ セール 荷札',
      draw: () => [
        [
          TAN,
          drawPath('M-100-20L-68-50H100V50H-68L-100 20Z')
            .roundCorners(6)
            .subtract(drawCircle(7, -76)),
        ],
        [BROWN, drawRing(9, 4).translate(-76)],
      ],
    },
    plaque: {
      names: ['Vintage plaque', 'アンティークラベル'],
      tags: 'cafe classic カフェ クラシック',
      draw: () => [
        [
          INDIGO,
          drawPath('M0 0V-72C20-54 70-70 80-44Q104-44 102-18Q102-6 114 0Z')
            .mirrorX()
            .mirrorY()
            .cutOutline(1.4, 6),
        ],
      ],
    },
    oval: {
      names: ['Oval label', '楕円ラベル'],
      tags: 'retro bakery レトロ 喫茶',
      draw: () => [
        [
          GREEN,
          drawEllipse(110, 70)
            .cutOutline(2.4, 5)
            .subtract(drawSparkle().moveTo(88, 0, 0.09).mirrorX()),
        ],
      ],
    },
    crossbar: {
      names: ['Circle with bar', '帯付きの丸バッジ'],
      tags: 'logo sign ロゴ 看板',
      draw: () => [
        [
          INK,
          drawCircle(88)
            .cutOutline(2, 6)
            .subtract(drawStar(5, 9).repeatLinearly(3, 26).translate(0, -52))
            .overlay(drawNotchedRect(224, 52, 7), 3),
        ],
      ],
    },
    medal: {
      names: ['Medal', 'メダル'],
      tags: 'winner ranking 優勝 ランキング',
      draw: () => [
        [BLUE, drawPath('M-14-40L24-124H60L18-34Z').mirrorX()],
        [GOLD, drawCircle(60, 0, 10)],
        [YELLOW, drawCircle(50, 0, 10).cutOutline(1.6, 4)],
      ],
    },
    crown: {
      names: ['Crown', '王冠'],
      tags: 'king ranking おうかん クラウン ランキング 生誕祭',
      draw: () => [
        [
          GOLD,
          drawPath('M0-58L36 4L88-34L70 50H0ZM0 57H69V72H0Z')
            .add(drawCircle(10, 91, -41), drawCircle(11, 0, -66))
            .mirrorX()
            .subtract(drawDiamond(9, 13).translate(0, 20)),
        ],
      ],
    },
    senjafuda: {
      names: ['Senjafuda name slip', '千社札'],
      tags: 'japanese vertical せんじゃふだ 和風 名札',
      draw: () => [
        [
          INK,
          drawRect(72, 200)
            .subtract(drawNotchedRect(60, 188, 6))
            .add(drawNotchedRect(60, 188, 6).toOutline(1, 2.4)),
        ],
        [RED, drawRect(46, 34).subtract(drawPlumBlossom().scale(0.13)).translate(0, -68)],
      ],
    },
    postmark: {
      names: ['Postmark', '消印'],
      tags: 'mail travel stamp けしいん 旅行 スタンプ',
      draw: () => [
        [
          INDIGO,
          drawLine(traceWave(120, 4, 2.5), 2.4)
            .repeatLinearly(4, 0, 15)
            .translate(112)
            .subtract(drawCircle(58))
            .add(drawRing(52, 3), drawRing(45, 1.2)),
        ],
      ],
    },
    'sticky-note': {
      names: ['Sticky note', 'ふせん'],
      tags: 'memo paper 付箋 メモ',
      draw: () => [
        [YELLOW, drawPath('M-90-90H90V54L54 90H-90Z')],
        [GOLD, drawPath('M90 54L54 90V54Z')],
      ],
    },
    peeling: {
      names: ['Peeling sticker', 'めくれたシール'],
      tags: 'round sale 丸 ステッカー',
      draw: () => [
        [ROSE, drawCircle(100).subtract(drawPath('M120-8L-8 120H120Z'))],
        [PINK, drawCircle(100, 112, 112).intersect(drawPath('M120-8L-8 120V-8Z'))],
      ],
    },
    pin: {
      names: ['Location pin', 'マップピン'],
      tags: 'map booth 地図 場所 スペース',
      draw: () => [
        [
          RED,
          drawPath('M0-100A72 72 0 0 1 72-28C72 20 24 62 0 100Z')
            .mirrorX()
            .subtract(drawCircle(34, 0, -28)),
        ],
      ],
    },
  },
);
