import { createPathSampler, TAU, traceCurve } from '../../drawing/curves';
import {
  drawCircle,
  drawDiamond,
  drawLine,
  drawPath,
  drawRect,
  drawRegularPolygon,
  drawRing,
  traceWave,
} from '../../drawing/primitives';
import { createRandom } from '../../drawing/random';
import { repeatShape, type Shape } from '../../drawing/shape';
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
  WHITE,
  YELLOW,
} from '../colors';
import { defineDrawings, distributeColors, type ColorLayer } from '../defineDrawings';
import { drawQuatrefoil, drawSparkle } from './motifs';

const SQUARE_TILE = [100, 100] as const;
const STAGGERED_TILE = [100, 100, 'staggered'] as const;

/** Fills a 200-unit tile with a 4 × 4 grid of cells, each turned by a random quarter turn. */
function drawRotatedCells(seed: string, cells: Shape[]): Shape[] {
  const random = createRandom(seed);
  return Array.from({ length: 16 }, (_, index) =>
    random
      .pickItem(cells)
      .moveTo(
        (index % 4) * 50 - 75,
        Math.floor(index / 4) * 50 - 75,
        1,
        random.pickItem([0, 90, 180, 270]),
      ),
  );
}

export const GEOMETRIC_PATTERNS = defineDrawings(
  {
    keyPrefix: 'pattern',
    category: 'geometric',
    tags: 'pattern seamless geometric 幾何学 模様 柄 パターン 背景',
  },
  {
    'polka-dots': {
      names: ['Polka dots', '水玉'],
      tags: 'circle みずたま ドット',
      tile: STAGGERED_TILE,
      draw: () => [[ROSE, drawCircle(16)]],
    },
    gingham: {
      names: ['Gingham', 'ギンガムチェック'],
      tags: 'check picnic 格子 ピクニック',
      tile: SQUARE_TILE,
      draw: () => [
        [RED, drawRect(100, 50), 0.45],
        [RED, drawRect(50, 100), 0.45],
      ],
    },
    stripes: {
      names: ['Stripes', 'ストライプ'],
      tags: 'line 縞 しま ボーダー',
      tile: SQUARE_TILE,
      draw: () => [[SKY, drawRect(25, 100).repeatLinearly(2, 50)]],
    },
    'diagonal-stripes': {
      names: ['Candy stripes', '斜めストライプ'],
      tags: 'diagonal 縞 しま 斜線',
      tile: SQUARE_TILE,
      draw: () => [[YELLOW, drawLine('M-50 50L50-50', 26).add(drawLine('M0 50L100-50', 6))]],
    },
    grid: {
      names: ['Graph paper', '方眼'],
      tags: 'grid notebook ほうがん グリッド ノート',
      tile: SQUARE_TILE,
      draw: () => [
        [BLUE, drawRect(100, 0.8).repeatLinearly(5, 0, 20).add(drawRect(100, 2)).repeatRadially(4)],
      ],
    },
    'dot-grid': {
      names: ['Dot grid', 'ドット方眼'],
      tags: 'screentone notebook 点 トーン',
      tile: SQUARE_TILE,
      draw: () => [[INK, drawCircle(2.6).repeatLinearly(4, 25).repeatLinearly(4, 0, 25)]],
    },
    tartan: {
      names: ['Tartan', 'タータンチェック'],
      tags: 'plaid check christmas 制服 クリスマス',
      tile: [200, 200],
      draw: () => [
        [CRIMSON, drawRect(200, 200)],
        ...[0, 90].flatMap((degrees): ColorLayer[] => [
          [GREEN, drawRect(200, 84).rotate(degrees), 0.6],
          [INK, drawRect(200, 14).repeatLinearly(2, 0, 70).rotate(degrees), 0.45],
          [YELLOW, drawRect(200, 3).rotate(degrees), 0.8],
          [WHITE, drawRect(200, 2).repeatLinearly(2, 0, 188).rotate(degrees), 0.6],
        ]),
      ],
    },
    argyle: {
      names: ['Argyle', 'アーガイル'],
      tags: 'diamond knit ひし形 ニット',
      tile: [100, 150],
      draw: () => [
        [TAN, drawDiamond(50, 75)],
        [BROWN, drawLine('M-2-3L2 3', 1.8).repeatLinearly(10, 10, 15).mirrorX()],
      ],
    },
    houndstooth: {
      names: ['Houndstooth', '千鳥格子'],
      tags: 'check ちどりごうし チェック',
      tile: SQUARE_TILE,
      draw: () => [
        [
          INK,
          drawPath(
            'M-50-50H0V0H-50ZM0-50H25L0-25ZM50-50V-25L25 0H0ZM-50 0H-25L-50 25ZM0 0V25L-25 50H-50Z',
          ),
        ],
      ],
    },
    chevron: {
      names: ['Chevron', 'シェブロン'],
      tags: 'zigzag ジグザグ 山形',
      tile: [100, 60],
      draw: () => [[TEAL, drawPath('M0-30L50 5V35L0 0Z').mirrorX()]],
    },
    waves: {
      names: ['Wavy lines', 'なみなみ'],
      tags: 'sea summer 波線 海 夏',
      tile: [100, 40],
      draw: () => [[BLUE, drawLine(traceWave(200, 10, 2), 8)]],
    },
    honeycomb: {
      names: ['Honeycomb', 'ハニカム'],
      tags: 'hexagon 六角形 蜂の巣',
      tile: [100, 173.2, 'staggered'],
      draw: () => [[YELLOW, drawRegularPolygon(6, 52).roundCorners(6)]],
    },
    cubes: {
      names: ['Cubes', 'キューブ'],
      tags: 'isometric 立方体 寄木',
      tile: [100, 173.2, 'staggered'],
      draw: () =>
        [SKY, INDIGO, BLUE].map((color, index) => [
          color,
          drawDiamond(50, 28.87)
            .translate(0, -28.87)
            .offset(0.2)
            .rotate(index * 120),
        ]),
    },
    bricks: {
      names: ['Bricks', 'レンガ'],
      tags: 'wall tile 壁 タイル',
      tile: STAGGERED_TILE,
      draw: () => [[ORANGE, drawRect(94, 44, 4)]],
    },
    crosses: {
      names: ['Crosses', 'クロス'],
      tags: 'plus nordic 十字 北欧',
      tile: STAGGERED_TILE,
      draw: () => [[INK, drawRect(26, 7).repeatRadially(4)]],
    },
    'deco-fans': {
      names: ['Art deco fans', 'アールデコ'],
      tags: 'elegant scallop 扇 高級 レトロ',
      tile: STAGGERED_TILE,
      draw: () => [
        [
          GOLD,
          repeatShape(7, index => drawLine('M0 0V-110', 1.4).moveTo(0, 50, 1, (index - 3) * 10))
            .intersect(drawCircle(43))
            .add(drawRing(49, 2.6), drawRing(43, 1.4))
            .subtract(drawCircle(50, 50, 50).mirrorX()),
        ],
      ],
    },
    moroccan: {
      names: ['Moroccan trellis', 'モロッカン'],
      tags: 'quatrefoil tile タイル',
      tile: SQUARE_TILE,
      draw: () => [
        [TEAL, drawQuatrefoil().scale(0.52).toOutline(4).add(drawDiamond(7).translate(50, 50))],
      ],
    },
    bauhaus: {
      names: ['Modernist blocks', 'モダンタイル'],
      tags: 'bauhaus retro バウハウス 北欧',
      tile: [200, 200],
      draw: () =>
        distributeColors(
          [RED, INDIGO, YELLOW, PINK, TEAL],
          drawRotatedCells('bauhaus', [
            drawPath('M-25-25A50 50 0 0 1 25 25H-25Z'),
            drawCircle(25),
            drawPath('M-25 0A25 25 0 0 1 25 0ZM-25 25A25 25 0 0 1 25 25Z'),
            drawPath('M-25-25A50 50 0 0 1 25 25A50 50 0 0 1-25-25Z'),
          ]),
        ),
    },
    truchet: {
      names: ['Winding maze', 'くねくね迷路'],
      tags: 'truchet curve 曲線',
      tile: [200, 200],
      draw: () =>
        distributeColors(
          [PURPLE],
          drawRotatedCells('truchet', [drawLine('M0-25A25 25 0 0 0 25 0', 11).repeatRadially(2)]),
        ),
    },
    'wavy-check': {
      names: ['Wavy check', 'ゆがみチェッカー'],
      tags: 'y2k groovy checkerboard 市松 韓国風',
      tile: [200, 200],
      draw: () => [
        [
          LILAC,
          repeatShape(8, index => {
            const row = Math.floor(index / 2);
            const samplePath = createPathSampler(
              `M${(index % 2) * 100 + (row % 2) * 50 - 100} ${row * 50 - 100}h50v50h-50z`,
            );
            return drawPath(
              traceCurve(t => {
                const [x, y] = samplePath(t).getPoint();
                return [x + 13 * Math.sin((y / 200) * TAU), y + 13 * Math.sin((x / 200) * TAU)];
              }, 80),
            );
          }),
        ],
      ],
    },
    pinwheels: {
      names: ['Pinwheels', '風車'],
      tags: 'triangle quilt かざぐるま 三角',
      tile: SQUARE_TILE,
      draw: () => [[SAGE, drawPath('M0 0V-50H50Z').repeatRadially(4)]],
    },
    'retro-circles': {
      names: ['Retro circles', 'レトロサークル'],
      tags: 'seventies 昭和 同心円',
      tile: SQUARE_TILE,
      draw: () => [
        [BROWN, drawRing(43, 9).add(drawSparkle().scale(0.17, 0.13).translate(50, 50))],
        [ORANGE, drawRing(29, 11)],
        [YELLOW, drawCircle(19)],
      ],
    },
  },
);
