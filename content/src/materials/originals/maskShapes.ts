import { traceCurve } from '../../drawing/curves';
import {
  drawCircle,
  drawDiamond,
  drawEllipse,
  drawPath,
  drawPolarCurve,
  drawRect,
  drawRegularPolygon,
  drawScallopedDisc,
  drawStar,
} from '../../drawing/primitives';
import { createRandom } from '../../drawing/random';
import { repeatShape, Shape } from '../../drawing/shape';
import {
  BLUE,
  BROWN,
  CRIMSON,
  GOLD,
  GREEN,
  INDIGO,
  INK,
  LILAC,
  ORANGE,
  PINK,
  PURPLE,
  RED,
  ROSE,
  SAGE,
  SKY,
  TAN,
  TEAL,
  YELLOW,
} from '../colors';
import { defineDrawings } from '../defineDrawings';
import {
  drawArch,
  drawCloud,
  drawCrescent,
  drawFanPaper,
  drawHeart,
  drawLightning,
  drawPlumSilhouette,
  drawPostageStamp,
  drawQuatrefoil,
  drawRaindrop,
  drawSakuraPetal,
  drawSnowRing,
} from './motifs';

export const MASK_SHAPES = defineDrawings(
  {
    keyPrefix: 'shape',
    category: 'shapes',
    tags: 'shape mask solid silhouette 図形 マスク 切り抜き シルエット',
  },
  {
    circle: {
      names: ['Circle', '円'],
      tags: 'round 丸 まる',
      draw: () => [[RED, drawCircle(100)]],
    },
    arch: { names: ['Arch', 'アーチ'], tags: 'window 窓', draw: () => [[TAN, drawArch()]] },
    heart: { names: ['Heart', 'ハート'], tags: 'love 推し', draw: () => [[ROSE, drawHeart()]] },
    blob: {
      names: ['Blob', '流体シェイプ'],
      tags: 'organic fluid ゆるい',
      draw: () => [
        [
          SAGE,
          drawPolarCurve(
            radians =>
              86 +
              10 * Math.sin(radians * 3) +
              7 * Math.cos(radians * 2 + 1) +
              3 * Math.sin(radians * 5),
          ),
        ],
      ],
    },
    pebble: {
      names: ['Pebble', '小石'],
      tags: 'organic blob ゆるい 丸',
      draw: () => [
        [SKY, drawPath('M-96 10C-100-50-30-88 30-80S108-20 96 26S30 86-20 80S-93 52-96 10Z')],
      ],
    },
    splash: {
      names: ['Splash', 'スプラッシュ'],
      tags: 'paint blob ペンキ しぶき',
      draw: () => [
        [
          TEAL,
          drawPolarCurve(
            radians =>
              78 + 16 * Math.sin(radians * 7 + Math.sin(radians * 2)) + 7 * Math.cos(radians * 3),
          ).roundCorners(10),
        ],
      ],
    },
    star: {
      names: ['Rounded star', 'まるい星'],
      tags: 'ほし スター',
      draw: () => [[YELLOW, drawStar(5, 110, 62).roundCorners(12)]],
    },
    sakura: {
      names: ['Cherry blossom shape', '桜形'],
      tags: 'sakura flower さくら 花',
      draw: () => [[PINK, drawSakuraPetal().scale(1.15, 1).repeatRadially(5).add(drawCircle(30))]],
    },
    plum: {
      names: ['Plum blossom shape', '梅形'],
      tags: 'flower うめ 花',
      draw: () => [[RED, drawPlumSilhouette()]],
    },
    flower: {
      names: ['Eight-petal flower', '花形'],
      tags: 'daisy はな',
      draw: () => [[ORANGE, drawScallopedDisc(8, 70)]],
    },
    quatrefoil: {
      names: ['Quatrefoil', '四つ葉形'],
      tags: 'clover クローバー',
      draw: () => [[GREEN, drawQuatrefoil()]],
    },
    yukiwa: {
      names: ['Snow ring', '雪輪'],
      tags: 'japanese ゆきわ 和風',
      draw: () => [[SKY, drawSnowRing()]],
    },
    fan: {
      names: ['Fan paper', '扇面'],
      tags: 'japanese おうぎ 和風',
      draw: () => [[GOLD, drawFanPaper()]],
    },
    matsukawa: {
      names: ['Pine-bark diamond', '松皮菱'],
      tags: 'japanese まつかわびし 和風',
      draw: () => [
        [INDIGO, drawDiamond(110, 66).add(drawDiamond(66, 40).translate(0, 48).mirrorY())],
      ],
    },
    katomado: {
      names: ['Temple window', '花頭窓'],
      tags: 'japanese かとうまど 和風 寺',
      draw: () => [
        [
          BROWN,
          drawPath('M0-100Q12-84 34-82Q52-80 54-62Q74-58 72-34C70 20 72 70 88 100H0Z').mirrorX(),
        ],
      ],
    },
    fuji: {
      names: ['Mount Fuji shape', '富士山形'],
      tags: 'mountain ふじさん 山',
      draw: () => [[BLUE, drawPath('M0-64H30Q56 20 120 64H0Z').mirrorX().roundCorners(5)]],
    },
    squircle: {
      names: ['Squircle', 'ふっくら四角'],
      tags: 'icon square アイコン 角丸',
      draw: () => [
        [
          LILAC,
          drawPolarCurve(
            radians => 100 / (Math.cos(radians) ** 4 + Math.sin(radians) ** 4) ** 0.25,
          ),
        ],
      ],
    },
    capsule: {
      names: ['Capsule', 'カプセル'],
      tags: 'pill oval 長丸',
      draw: () => [[PINK, drawRect(120, 200, 60)]],
    },
    hexagon: {
      names: ['Hexagon', '六角形'],
      tags: 'polygon 亀甲',
      draw: () => [[GOLD, drawRegularPolygon(6, 100)]],
    },
    octagon: {
      names: ['Octagon', '八角形'],
      tags: 'polygon 多角形',
      draw: () => [[CRIMSON, drawRegularPolygon(8, 100).rotate(22.5)]],
    },
    diamond: {
      names: ['Diamond', 'ひし形'],
      tags: 'rhombus ダイヤ',
      draw: () => [[PURPLE, drawDiamond(78, 100)]],
    },
    triangle: {
      names: ['Rounded triangle', 'おにぎり形'],
      tags: 'onigiri 三角',
      draw: () => [[SAGE, drawRegularPolygon(3, 130).roundCorners(36)]],
    },
    semicircle: {
      names: ['Semicircle', '半円'],
      tags: 'half dome ドーム',
      draw: () => [[ORANGE, drawPath('M-100 0A100 100 0 0 1 100 0Z')]],
    },
    drop: {
      names: ['Drop', 'しずく'],
      tags: 'water rain 水 雫',
      draw: () => [[BLUE, drawRaindrop()]],
    },
    egg: {
      names: ['Egg', 'たまご形'],
      tags: 'easter 卵 イースター',
      draw: () => [[TAN, drawPath('M0-100C44-100 76-26 76 24A76 76 0 0 1 0 100Z').mirrorX()]],
    },
    leaf: {
      names: ['Leaf shape', 'リーフ形'],
      tags: 'natural 葉',
      draw: () => [[GREEN, drawPath('M-90 90V0A90 90 0 0 1 0-90H90V0A90 90 0 0 1 0 90Z')]],
    },
    cloud: { names: ['Cloud', '雲形'], tags: 'sky くも 空', draw: () => [[SKY, drawCloud()]] },
    crescent: {
      names: ['Crescent', '三日月'],
      tags: 'moon みかづき 月',
      draw: () => [[YELLOW, drawCrescent()]],
    },
    lightning: {
      names: ['Lightning bolt', 'イナズマ'],
      tags: 'thunder 雷 稲妻',
      draw: () => [[YELLOW, drawLightning()]],
    },
    stamp: {
      names: ['Postage stamp', '切手形'],
      tags: 'mail きって',
      draw: () => [[TEAL, drawPostageStamp()]],
    },
    cat: {
      names: ['Cat head', 'ねこ形'],
      tags: 'pet 猫 ペット',
      draw: () => [
        [
          INK,
          drawEllipse(100, 76, 0, 16).add(drawPath('M18-54L84-98L94-6Z').roundCorners(8).mirrorX()),
        ],
      ],
    },
    bear: {
      names: ['Bear head', 'くま形'],
      tags: 'teddy 熊 ぬいぐるみ',
      draw: () => [[BROWN, drawEllipse(94, 80, 0, 12).add(drawCircle(28, 66, -56).mirrorX())]],
    },
    rabbit: {
      names: ['Rabbit head', 'うさぎ形'],
      tags: 'bunny 兎',
      draw: () => [
        [
          PINK,
          drawEllipse(74, 60, 0, 44).add(drawEllipse(23, 58).moveTo(34, -46, 1, 10).mirrorX()),
        ],
      ],
    },
    sunset: {
      names: ['Striped sun', 'レトロな夕日'],
      tags: 'retro sunset シティポップ 太陽',
      draw: () => [
        [
          ORANGE,
          drawCircle(100).subtract(
            repeatShape(5, index => drawRect(200, 3 + index * 1.8).translate(0, 8 + index * 19)),
          ),
        ],
      ],
    },
    slats: {
      names: ['Diagonal slats', '斜めスリット'],
      tags: 'stripe collage ストライプ コラージュ',
      draw: () => [
        [
          INDIGO,
          Shape.fromShapes(
            [120, 190, 230, 190, 120].map((length, index) =>
              drawRect(36, length, 18).translate(index * 40, index % 2 ? 10 : -6),
            ),
          ).rotate(30),
        ],
      ],
    },
    panes: {
      names: ['Window panes', '格子窓'],
      tags: 'arch grid 窓 分割',
      draw: () => [
        [
          BLUE,
          drawArch().subtract(
            drawRect(4, 200),
            drawRect(150, 4).repeatLinearly(2, 0, 64).translate(0, 4),
          ),
        ],
      ],
    },
    'torn-paper': {
      names: ['Torn paper', '破れた紙'],
      tags: 'collage ripped ちぎり紙 コラージュ',
      draw: () => {
        const { sampleNoise } = createRandom('torn-paper');
        const drawHalf = (row: number) =>
          drawPath(
            `${traceCurve(t => [t * 220 - 110, -70 + 7 * sampleNoise(t * 3, row, 5)])}V1H-110Z`,
          );
        return [[TAN, drawHalf(0).add(drawHalf(9).rotate(180))]];
      },
    },
  },
);
