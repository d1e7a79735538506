import { getPolarPoint, TAU } from '../../drawing/curves';
import {
  drawCircle,
  drawDiamond,
  drawLine,
  drawPath,
  drawRect,
  drawRegularPolygon,
  drawRing,
  drawTaperedLine,
  traceWave,
} from '../../drawing/primitives';
import { repeatShape, Shape } from '../../drawing/shape';
import {
  BLUE,
  BROWN,
  CRIMSON,
  GOLD,
  GREEN,
  INDIGO,
  ORANGE,
  PURPLE,
  RED,
  ROSE,
  TEAL,
} from '../colors';
import { defineDrawings } from '../defineDrawings';
import { drawLeaf } from './motifs';

/** A triangular lattice whose points are 100 units apart. */
const HEXAGONAL_TILE = [100, 173.2, 'staggered'] as const;
const SQUARE_TILE = [100, 100, 'staggered'] as const;
const SCALE_TILE = [100, 50, 'staggered'] as const;

/** Removes the parts of a disc of radius 50 that the next rows of a wave pattern cover. */
function clipToScale(shape: Shape): Shape {
  return shape.subtract(drawCircle(50, 50, 25).mirrorX(), drawCircle(50, 0, 50));
}

function drawFourPetals(): Shape {
  return drawLeaf(30).translate(0, -16).repeatRadially(4).add(drawCircle(11));
}

export const JAPANESE_PATTERNS = defineDrawings(
  {
    keyPrefix: 'pattern',
    category: 'wagara',
    tags: 'pattern seamless japanese traditional 和柄 わがら 和風 模様 パターン 背景',
  },
  {
    seigaiha: {
      names: ['Seigaiha waves', '青海波'],
      tags: 'sea せいがいは 波 なみ 海',
      tile: SCALE_TILE,
      draw: () => [[INDIGO, clipToScale(repeatShape(4, index => drawRing(47.5 - index * 11, 5)))]],
    },
    asanoha: {
      names: ['Asanoha hemp leaf', '麻の葉'],
      tags: 'star あさのは',
      tile: HEXAGONAL_TILE,
      draw: () => [[ROSE, drawLine('M0 0H50M0 0V57.74', 2.4).repeatRadially(6)]],
    },
    shippo: {
      names: ['Shippō circles', '七宝'],
      tags: 'shippo しっぽう 輪',
      tile: SQUARE_TILE,
      draw: () => [[GOLD, drawRing(50, 2.6).add(drawCircle(5, 50).repeatRadially(4))]],
    },
    ichimatsu: {
      names: ['Ichimatsu check', '市松'],
      tags: 'checkerboard いちまつ チェック',
      tile: SQUARE_TILE,
      draw: () => [[GREEN, drawRect(50, 50).translate(-25, -25)]],
    },
    yagasuri: {
      names: ['Yagasuri arrows', '矢絣'],
      tags: 'feather graduation やがすり 矢羽根 卒業',
      tile: [100, 100],
      draw: () => {
        const feather = drawPath('M2-15L25-42V8L2 35Z')
          .mirrorX()
          .add(drawRect(4, 50).translate(0, 60));
        return [[PURPLE, feather.translate(-25).add(feather.scale(1, -1).translate(25, 16))]];
      },
    },
    kikko: {
      names: ['Kikkō tortoiseshell', '亀甲花菱'],
      tags: 'kikko hexagon きっこう 六角形',
      tile: HEXAGONAL_TILE,
      draw: () => {
        const hexagon = drawRegularPolygon(6, 57.8);
        return [
          [
            GOLD,
            hexagon.toOutline(2.4).add(hexagon.toOutline(1.6, 8), drawFourPetals().scale(0.25)),
          ],
        ];
      },
    },
    kagome: {
      names: ['Kagome basket weave', '籠目'],
      tags: 'bamboo かごめ 竹',
      tile: HEXAGONAL_TILE,
      draw: () => [[BROWN, drawLine('M-50 40.3H50M-50 46.3H50', 2.2).repeatRadially(6)]],
    },
    uroko: {
      names: ['Uroko scales', '鱗'],
      tags: 'triangle うろこ 三角',
      tile: [100, 140, 'staggered'],
      draw: () => [[CRIMSON, drawPath('M0-70L50 0H-50Z')]],
    },
    tatewaku: {
      names: ['Tatewaku rising steam', '立涌'],
      tags: 'wavy たてわく 曲線',
      tile: [80, 120],
      draw: () => {
        const wave = traceWave(240, 9, 2);
        return [
          [
            TEAL,
            drawLine(wave, 4)
              .add(drawLine(wave, 1.4).translate(0, 6))
              .moveTo(23, 0, 1, 90)
              .mirrorX(),
          ],
        ];
      },
    },
    kanoko: {
      names: ['Kanoko tie-dye', '鹿の子'],
      tags: 'shibori かのこ 絞り',
      tile: SQUARE_TILE,
      draw: () => [
        [
          RED,
          drawDiamond(45)
            .roundCorners(11)
            .subtract(drawDiamond(28).roundCorners(9))
            .add(drawCircle(7)),
        ],
      ],
    },
    'same-komon': {
      names: ['Sharkskin dots', '鮫小紋'],
      tags: 'komon さめこもん 江戸小紋',
      tile: SQUARE_TILE,
      draw: () => [
        [
          INDIGO,
          repeatShape(7, ringIndex => {
            const radius = 46.5 - ringIndex * 7;
            const dotCount = Math.round(radius * 0.9);
            const points = Array.from({ length: dotCount }, (_, index) =>
              getPolarPoint(radius, (index / dotCount) * TAU),
            );
            return Shape.fromShapes(
              points
                .filter(([x, y]) => Math.hypot(Math.abs(x) - 50, y - 50) > 51)
                .map(point => drawCircle(1.8, ...point)),
            );
          }),
        ],
      ],
    },
    'kiku-nami': {
      names: ['Chrysanthemum waves', '菊青海波'],
      tags: 'flower autumn きく 花 秋',
      tile: SCALE_TILE,
      draw: () => [
        [
          ORANGE,
          clipToScale(
            drawTaperedLine('M0-8V-47', 8.4, 'end').repeatRadially(24).add(drawCircle(9)),
          ),
        ],
      ],
    },
    'hana-shippo': {
      names: ['Flower shippō', '花七宝'],
      tags: 'shippo はなしっぽう 花',
      tile: [100, 100],
      draw: () => [
        [
          INDIGO,
          drawCircle(50)
            .intersect(drawCircle(50, 50, 50))
            .repeatRadially(4),
        ],
        [RED, drawFourPetals().scale(0.17).repeatLinearly(2, 50, 50).translate(25, 25)],
      ],
    },
    waribishi: {
      names: ['Split diamonds', '割菱'],
      tags: 'hishi わりびし ひし形',
      tile: [140, 90, 'staggered'],
      draw: () => [
        [PURPLE, drawDiamond(24, 15.4).repeatLinearly(2, 28, 18).repeatLinearly(2, 28, -18)],
      ],
    },
    irekobishi: {
      names: ['Nested diamonds', '入子菱'],
      tags: 'hishi いれこびし ひし形',
      tile: [140, 84, 'staggered'],
      draw: () => [
        [
          GREEN,
          repeatShape(3, index => drawDiamond(70, 42).toOutline(index ? 2.4 : 2, index * 9)).add(
            drawDiamond(15, 9),
          ),
        ],
      ],
    },
    'bishamon-kikko': {
      names: ['Bishamon armour', '毘沙門亀甲'],
      tags: 'kikko hexagon びしゃもんきっこう',
      tile: HEXAGONAL_TILE,
      draw: () => [
        [
          INDIGO,
          drawRegularPolygon(6, 33.4)
            .rotate(30)
            .translate(33.33)
            .repeatRadially(3)
            .toOutline(2)
            .add(drawLine('M0 0H40', 9, 'sharp').repeatRadially(3)),
        ],
      ],
    },
    raimon: {
      names: ['Raimon thunder scroll', '雷文'],
      tags: 'meander ramen らいもん 中華 ラーメン',
      tile: [100, 100, 'staggered'],
      draw: () => [
        [RED, drawLine('M0 0V-18H-45V18H-9V-9H-36V9H-18V0H-27', 4.2, 'sharp').repeatRadially(2)],
      ],
    },
    igeta: {
      names: ['Igeta well frames', '井桁絣'],
      tags: 'kasuri いげた かすり',
      tile: SQUARE_TILE,
      draw: () => [
        [
          INDIGO,
          drawRect(42, 5).translate(0, 8).repeatRadially(4).add(drawRect(5, 5).translate(50)),
        ],
      ],
    },
    sankuzushi: {
      names: ['Sankuzushi weave', '三崩し'],
      tags: 'basket さんくずし 網代',
      tile: SQUARE_TILE,
      draw: () => {
        const bars = drawRect(46, 9).repeatLinearly(3, 0, 16);
        return [[TEAL, bars.add(bars.moveTo(50, 0, 1, 90))]];
      },
    },
    higaki: {
      names: ['Higaki cypress fence', '檜垣'],
      tags: 'herringbone ひがき ヘリンボーン',
      tile: [120, 40],
      draw: () => [[BROWN, drawLine('M-60-40L20 40M0 20L80-60', 2.4)]],
    },
    fundo: {
      names: ['Linked counterweights', '分銅繋ぎ'],
      tags: 'fundo wavy ふんどうつなぎ',
      tile: SQUARE_TILE,
      draw: () => [
        [GOLD, drawLine('M-25-25A25 25 0 0 1 0 0A25 25 0 0 0 25 25', 3.4).repeatRadially(4)],
      ],
    },
    amime: {
      names: ['Amime fishing net', '網目'],
      tags: 'mesh あみめ 大漁',
      tile: [60, 100],
      draw: () => [
        [
          BLUE,
          drawLine(traceWave(200, 15, 2), 2.4)
            .moveTo(15, 0, 1, 90)
            .mirrorX(),
        ],
      ],
    },
    'yoroke-jima': {
      names: ['Wavering stripes', 'よろけ縞'],
      tags: 'yukata よろけじま 浴衣 ストライプ',
      tile: [120, 160],
      draw: () => [
        [
          INDIGO,
          repeatShape(8, index =>
            drawLine(traceWave(480, 5, 3), index % 2 ? 2 : 4.5).moveTo(
              index * 15 - 60,
              26 * Math.sin((index / 8) * TAU),
              1,
              90,
            ),
          ),
        ],
      ],
    },
    'misuji-goshi': {
      names: ['Three-line lattice', '三筋格子'],
      tags: 'check みすじごうし 歌舞伎 チェック',
      tile: [100, 100],
      draw: () => [[CRIMSON, drawRect(100, 3.4).repeatLinearly(3, 0, 10).repeatRadially(4)]],
    },
    nowaki: {
      names: ['Windblown grass', '野分'],
      tags: 'sashiko のわき 刺し子 草',
      tile: SQUARE_TILE,
      draw: () => [
        [
          GREEN,
          drawLine('M-50 0A50 50 0 0 1 50 0M0 50C-4 10 6-14 30-18M0 50C-14 16-20-18 4-36', 2.6),
        ],
      ],
    },
    komezashi: {
      names: ['Rice stitch', '米刺し'],
      tags: 'sashiko embroidery こめざし 刺し子 刺繍',
      tile: [80, 80],
      draw: () => [[INDIGO, drawLine('M0 0H18M14 14L31 31M32 0H40', 3.4).repeatRadially(4)]],
    },
  },
);
