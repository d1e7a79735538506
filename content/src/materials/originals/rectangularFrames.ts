import {
  drawCircle,
  drawDiamond,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  drawTaperedLine,
  repeatRandomly,
} from '../../drawing/primitives';
import type { Shape } from '../../drawing/shape';
import { BROWN, GOLD, INDIGO, INK, PURPLE, RED, ROSE, SKY, TEAL, WHITE, YELLOW } from '../colors';
import { defineDrawings } from '../defineDrawings';
import {
  drawDoubleBorder,
  drawLeaf,
  drawMeanderUnit,
  drawNotchedRect,
  drawPostageStamp,
} from './motifs';

/** Copies a shape drawn around the origin, as the top left corner, to all four corners. */
function repeatAtCorners(corner: Shape, halfWidth = 100, halfHeight = halfWidth): Shape {
  return corner.translate(-halfWidth, -halfHeight).mirrorX().mirrorY();
}

export const RECTANGULAR_FRAMES = defineDrawings(
  { keyPrefix: 'frame', category: 'frames', tags: 'frame border フレーム 枠 わく 飾り枠' },
  {
    'art-deco': {
      names: ['Art deco frame', 'アールデコの枠'],
      tags: 'elegant 高級 レトロ',
      draw: () => [
        [
          GOLD,
          repeatAtCorners(
            drawLine('M0 100V22H22V0H100', 2, 'sharp').add(
              drawLine('M6 100V6H100M0 0H14V14H0ZM12 60V28H28V12H60', 0.9, 'sharp'),
            ),
          ).overlay(drawDiamond(9, 6).translate(0, -97).repeatRadially(4), 2),
        ],
      ],
    },
    flourish: {
      names: ['Flourished frame', 'クラシックな枠'],
      tags: 'certificate wedding 賞状 結婚式 エレガント',
      draw: () => {
        const scroll = drawLine(
          'M100 3H62C46 3 40 18 28 16C18 14 20 2 28 3C33 4 32 10 28 9M100 8H66',
          1.3,
        ).add(drawLeaf().moveTo(48, 10, 0.15, 112));
        return [
          [
            GOLD,
            repeatAtCorners(
              scroll.add(
                scroll.scale(-1, 1).rotate(-90),
                drawLeaf(28).moveTo(16, 16, 0.22, -45),
                drawCircle(2, 21, 21),
              ),
            ),
          ],
        ];
      },
    },
    notched: {
      names: ['Notched frame', '隅入りの枠'],
      tags: 'menu classic メニュー お品書き',
      draw: () => [[GOLD, drawDoubleBorder(drawNotchedRect(200, 200, 14))]],
    },
    'double-line': {
      names: ['Double-line frame', '二重線の枠'],
      tags: 'simple portrait シンプル 縦長',
      draw: () => [[INK, drawDoubleBorder(drawRect(200, 250))]],
    },
    meander: {
      names: ['Meander frame', '雷文の枠'],
      tags: 'ramen chinese 中華 ラーメン',
      draw: () => [
        [
          RED,
          drawMeanderUnit()
            .repeatLinearly(9, 20)
            .translate(0, -102)
            .add(drawRect(17.8, 17.8).cutOutline(3, 1.8).translate(-102, -102))
            .repeatRadially(4),
        ],
      ],
    },
    lattice: {
      names: ['Lattice corners', '組子の枠'],
      tags: 'japanese shoji 和風 格子',
      draw: () => [
        [
          BROWN,
          repeatAtCorners(
            drawLine('M0 100V0H100', 3, 'sharp').add(
              drawLine('M0 9H100M9 0V100M0 18H36V0M18 0V36H0M0 27H27V0', 1.1, 'sharp'),
            ),
          ),
        ],
      ],
    },
    corners: {
      names: ['Corner marks', 'コーナー枠'],
      tags: 'simple bracket シンプル 角',
      draw: () => [[INK, repeatAtCorners(drawLine('M0 34V0H34', 3, 'sharp'))]],
    },
    'kagi-brackets': {
      names: ['Japanese quotation marks', 'かぎかっこ'],
      tags: 'bracket quote 鉤括弧 セリフ 見出し',
      draw: () => [[INK, drawLine('M-110 0V-60H-70', 5, 'sharp').repeatRadially(2)]],
    },
    'crop-marks': {
      names: ['Crop marks', 'トンボ'],
      tags: 'print doujin 印刷 原稿 同人',
      draw: () => [
        [
          INK,
          repeatAtCorners(drawLine('M0 22H16V0M0 16H22V0', 0.9, 'sharp')).add(
            drawLine('M-16-92H16M0-100V-84', 0.9)
              .add(drawRing(4, 0.9).translate(0, -92))
              .repeatRadially(4),
          ),
        ],
      ],
    },
    'instant-photo': {
      names: ['Instant photo', 'インスタント写真'],
      tags: 'picture oshi 写真 推し',
      draw: () => {
        const card = drawRect(160, 200, 3).subtract(drawRect(138, 144).translate(0, -16));
        return [
          [INK, card, 0.25],
          [WHITE, card.offset(-0.8)],
        ];
      },
    },
    film: {
      names: ['Film frame', 'フィルム'],
      tags: 'photo movie retro 写真 映画 レトロ',
      draw: () => [
        [
          INK,
          drawRect(210, 176).subtract(
            drawRect(186, 124, 4),
            drawRect(9, 12, 2).repeatLinearly(10, 21).translate(0, 75).mirrorY(),
          ),
        ],
      ],
    },
    stamp: {
      names: ['Postage stamp frame', '切手の枠'],
      tags: 'mail travel きって 手紙 旅行',
      draw: () => [[TEAL, drawPostageStamp().subtract(drawRect(130, 162))]],
    },
    viewfinder: {
      names: ['Viewfinder', '録画画面'],
      tags: 'camera video vlog カメラ 動画 配信',
      draw: () => [
        [
          INK,
          repeatAtCorners(drawLine('M0 26V0H26', 2, 'sharp'), 128, 72).add(
            repeatAtCorners(drawLine('M0 7V0H7', 1), 22, 15),
            drawRect(20, 10, 2)
              .cutOutline(1.2, 1.2)
              .add(drawRect(2, 4).translate(11))
              .translate(106, -58),
          ),
        ],
        [RED, drawCircle(5, -113, -58)],
      ],
    },
    window: {
      names: ['Retro window', 'レトロなウィンドウ'],
      tags: 'computer y2k stream パソコン 配信 平成',
      draw: () => [
        [
          PURPLE,
          drawRect(230, 170, 8).subtract(
            drawRect(223, 142, 5).translate(0, 10.5),
            drawCircle(4, -88, -73).repeatLinearly(3, 13),
            drawRect(150, 1.4).repeatLinearly(3, 0, 4.5).translate(28, -73),
          ),
        ],
      ],
    },
    wavy: {
      names: ['Wavy frame', 'なみなみの枠'],
      tags: 'cute pop かわいい ポップ',
      draw: () => [
        [
          ROSE,
          drawRect(180, 180)
            .add(drawCircle(13, 0, 88).repeatLinearly(7, 29.3).repeatRadially(4))
            .roundCorners(-9)
            .toOutline(5),
        ],
      ],
    },
    scalloped: {
      names: ['Scalloped border', 'スカラップの枠'],
      tags: 'cute card かわいい カード',
      draw: () => [
        [
          SKY,
          drawRect(200, 200)
            .toOutline(9)
            .add(drawCircle(9, 0, 91).repeatLinearly(11, 18.2).repeatRadially(4)),
        ],
      ],
    },
    stitched: {
      names: ['Stitched frame', 'ステッチの枠'],
      tags: 'dashed handmade 点線 ハンドメイド',
      draw: () => [
        [
          BROWN,
          drawLine('M-4 100H4', 2.2)
            .repeatLinearly(12, 15)
            .add(drawLine('M93 100Q100 100 100 93', 2.2))
            .repeatRadially(4),
        ],
      ],
    },
    checker: {
      names: ['Chequered border', '市松の枠'],
      tags: 'race check いちまつ チェッカー',
      draw: () => [
        [
          INDIGO,
          drawRect(10, 10)
            .repeatLinearly(2, 10, 10)
            .repeatLinearly(10, 20)
            .repeatLinearly(10, 0, 20)
            .subtract(drawRect(160, 160)),
        ],
      ],
    },
    airmail: {
      names: ['Airmail border', 'エアメールの枠'],
      tags: 'letter travel 手紙 旅行',
      draw: () =>
        [RED, INDIGO].map((color, index) => [
          color,
          drawRect(13, 420)
            .repeatLinearly(9, 44)
            .translate(index * 22)
            .rotate(45)
            .intersect(drawRect(240, 166).toOutline(8)),
        ]),
    },
    marquee: {
      names: ['Marquee lights', '電飾の枠'],
      tags: 'theatre sign sale 看板 ライブ セール',
      draw: () => [
        [RED, drawRect(236, 156, 12).toOutline(16)],
        [
          YELLOW,
          drawCircle(4.4, 0, 70)
            .repeatLinearly(12, 20)
            .mirrorY()
            .add(drawCircle(4.4, 110).repeatLinearly(6, 0, 20).mirrorX()),
        ],
      ],
    },
    sketch: {
      names: ['Sketched box', '手描き風の枠'],
      tags: 'doodle rough ラフ 手書き',
      draw: () => [
        [
          INK,
          repeatRandomly('sketch', 8, ({ getFloat }, index) =>
            drawTaperedLine(
              `M-104 ${getFloat(88, 96)}Q0 ${getFloat(86, 98)} 104 ${getFloat(88, 96)}`,
              index < 4 ? 2.6 : 1.2,
            ).rotate(index * 90),
          ),
        ],
      ],
    },
    cyber: {
      names: ['Cyber frame', 'サイバーな枠'],
      tags: 'game stream ゲーム 配信 近未来',
      draw: () => [
        [
          TEAL,
          drawLine('M-128 56V-54L-110-72H-30L-22-65H128V-56', 1.6, 'sharp')
            .add(
              drawPath('M-128-20V-54L-110-72H-70L-76-66H-107L-122-51V-26Z'),
              drawPath('M0-74H6L11-69H5Z').repeatLinearly(6, 10).translate(88),
            )
            .repeatRadially(2),
        ],
      ],
    },
  },
);
