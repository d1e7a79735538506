import { createPathSampler } from '../../drawing/curves';
import {
  drawCircle,
  drawDiamond,
  drawLine,
  drawPath,
  drawRect,
  drawStar,
  drawTaperedLine,
} from '../../drawing/primitives';
import type { Shape } from '../../drawing/shape';
import {
  BLUE,
  BROWN,
  CRIMSON,
  GOLD,
  INDIGO,
  INK,
  LILAC,
  ORANGE,
  PINK,
  RED,
  ROSE,
  SKY,
  TAN,
  TEAL,
  WHITE,
  YELLOW,
} from '../colors';
import { defineDrawings, distributeColors, type ColorLayer } from '../defineDrawings';

function drawTape(): Shape {
  return drawRect(200, 48).subtract(
    drawDiamond(4).repeatLinearly(7, 0, 8).translate(100).mirrorX(),
  );
}

function drawGarland(colors: string[], ornament: Shape): ColorLayer[] {
  const cord = 'M-130 0Q0 50 130 0';
  const samplePath = createPathSampler(cord);
  const ornaments = Array.from({ length: 8 }, (_, index) => {
    const { getPoint, degrees } = samplePath((index + 0.7) / 8.4);
    return ornament.moveTo(...getPoint(), 1, degrees - 90);
  });
  return [[BROWN, drawLine(cord, 1.2)], ...distributeColors(colors, ornaments)];
}

export const RIBBONS = defineDrawings(
  { keyPrefix: 'ribbon', category: 'labels', tags: 'ribbon banner heading リボン 見出し タイトル' },
  {
    classic: {
      names: ['Classic ribbon', '定番リボン'],
      tags: 'title 帯',
      draw: () => [
        [CRIMSON, drawPath('M72-6H128L114 12L128 30H72Z').mirrorX()],
        [BROWN, drawPath('M72 18H96L72 30Z').mirrorX()],
        [RED, drawRect(192, 38)],
      ],
    },
    arched: {
      names: ['Arched ribbon', 'アーチリボン'],
      tags: 'curve カーブ',
      draw: () => [
        [INDIGO, drawPath('M76 0Q104 6 132 20L113 29L116 51Q92 39 68 34Z').mirrorX()],
        [INK, drawPath('M68 34L70 16L90 25Z').mirrorX()],
        [BLUE, drawPath('M-100-10Q0-46 100-10L90 25Q0-8-90 25Z')],
      ],
    },
    waving: {
      names: ['Waving ribbon', 'なびくリボン'],
      tags: 'flag wave 波',
      draw: () => [
        [ROSE, drawPath('M70-28Q100-26 128-40L118-16L134 0Q104 12 70 8Z').repeatRadially(2)],
        [PINK, drawPath('M-94-22C-30-42 30 4 94-16V22C30 42-30-4-94 16Z')],
      ],
    },
    stencil: {
      names: ['One-colour ribbon', '単色リボン'],
      tags: 'smile curve ロゴ カーブ',
      draw: () => [
        [
          INK,
          drawPath('M76 10Q104 4 126-8L120 16L140 30Q112 44 82 48Z')
            .mirrorX()
            .overlay(drawPath('M-92-16Q0 12 92-16L100 20Q0 52-100 20Z'), 2.4),
        ],
      ],
    },
    outline: {
      names: ['Outlined ribbon', '線画リボン'],
      tags: 'line simple シンプル',
      draw: () => [
        [
          INK,
          drawLine(
            'M0-19H96V19H0M96-6H128L114 12L128 31H74V19M74 31L96 19M88-12V4M83-12V-3',
            2,
          ).mirrorX(),
        ],
      ],
    },
    swallowtail: {
      names: ['Swallowtail strip', '切り込みリボン'],
      tags: 'flat label 帯 ラベル',
      draw: () => [
        [
          TEAL,
          drawPath('M0-22H120L104 0L120 22H0Z')
            .mirrorX()
            .subtract(drawRect(5, 1.2).repeatLinearly(23, 9).translate(0, 16).mirrorY()),
        ],
      ],
    },
    'two-tier': {
      names: ['Two-tier ribbon', '二段リボン'],
      tags: 'double 二行',
      draw: () => [
        [
          ORANGE,
          drawPath('M70-54H124L112-37L124-20H70Z')
            .repeatRadially(2)
            .add(drawPath('M-90-8V-44L90 8V44Z')),
        ],
        [YELLOW, drawRect(180, 36).translate(0, 26).mirrorY()],
      ],
    },
    slanted: {
      names: ['Slanted strip', '斜めの帯'],
      tags: 'sport caption テロップ スポーツ',
      draw: () => [
        [
          RED,
          drawPath('M-88-20H102L88 20H-102Z').add(
            drawPath('M107-20H115L101 20H93ZM120-20H123L109 20H106Z').repeatRadially(2),
          ),
        ],
      ],
    },
    arrow: {
      names: ['Arrow strip', '矢印の帯'],
      tags: 'next step やじるし 案内',
      draw: () => [[ORANGE, drawPath('M-110 0L-122-22H84L102 0ZM92-22H102L120 0H110Z').mirrorY()]],
    },
    bookmark: {
      names: ['Hanging banner', 'しおりリボン'],
      tags: 'bookmark vertical 縦 ランキング',
      draw: () => [[CRIMSON, drawPath('M-48-100H48V100L0 70L-48 100Z').cutOutline(1.4, 6)]],
    },
    corner: {
      names: ['Corner ribbon', 'コーナーリボン'],
      tags: 'new sale 角 新作',
      draw: () => [
        [CRIMSON, drawPath('M20-100H90L100-88H20ZM-100 20V90L-88 100V20Z')],
        [RED, drawPath('M10-100H90L-100 90V10Z')],
      ],
    },
    bow: {
      names: ['Gift bow', 'ちょうちょリボン'],
      tags: 'present cute プレゼント かわいい 推し',
      draw: () => [
        [
          ROSE,
          drawPath('M4 0Q40 30 70 80L44 76L34 100Q14 56 0 14Z')
            .overlay(drawPath('M8-12C36-48 84-72 96-44C104-20 100 14 84 24C62 32 30 18 8 8Z'), 3)
            .subtract(drawTaperedLine('M14-4Q40-20 64-20', 5))
            .mirrorX()
            .overlay(drawRect(30, 36, 11).translate(0, -2), 3),
        ],
      ],
    },
    'thin-bow': {
      names: ['Thin bow', '細リボン'],
      tags: 'ballet girly ガーリー 量産型',
      draw: () => [
        [
          PINK,
          drawTaperedLine('M0 0C30-60 100-66 88-24C80 0 30 4 0 0', 9)
            .add(drawTaperedLine('M0 0C40 30 10 70 62 112', 9))
            .mirrorX()
            .add(drawCircle(7)),
        ],
      ],
    },
    bunting: {
      names: ['Bunting', 'ガーランド'],
      tags: 'party birthday flag 旗 誕生日 パーティー',
      draw: () => drawGarland([ROSE, YELLOW, TEAL, LILAC], drawPath('M-14 0H14L0 32Z')),
    },
    'star-garland': {
      names: ['Star garland', '星のガーランド'],
      tags: 'party christmas ほし クリスマス',
      draw: () =>
        drawGarland(
          [GOLD, YELLOW],
          drawStar(5, 13).roundCorners(1).translate(0, 20).add(drawLine('M0 0V10', 1)),
        ),
    },
    tape: {
      names: ['Masking tape', 'マスキングテープ'],
      tags: 'washi scrapbook マステ コラージュ',
      draw: () => [[TAN, drawTape(), 0.85]],
    },
    'striped-tape': {
      names: ['Striped tape', 'ストライプのテープ'],
      tags: 'washi scrapbook マステ コラージュ',
      draw: () => [
        [SKY, drawTape()],
        [WHITE, drawRect(7, 240).repeatLinearly(13, 16).rotate(40).intersect(drawTape()), 0.6],
      ],
    },
    pennant: {
      names: ['Pennant', 'ペナント'],
      tags: 'team college flag 旗 部活 チーム',
      draw: () => [
        [INDIGO, drawPath('M-90-48L120 0L-90 48Z').cutOutline(1.4, 5)],
        [
          GOLD,
          drawRect(14, 100, 2).translate(-96).add(drawRect(22, 6).translate(-112, 32).mirrorY()),
        ],
      ],
    },
  },
);
