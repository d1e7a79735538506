import { createPathSampler } from '../../drawing/curves';
import {
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawPolarCurve,
  drawRing,
  drawStar,
  drawTaperedLine,
  repeatAlongPath,
} from '../../drawing/primitives';
import { createRandom } from '../../drawing/random';
import { repeatShape, Shape } from '../../drawing/shape';
import {
  BLUE,
  BROWN,
  CREAM,
  GOLD,
  GREEN,
  LILAC,
  ORANGE,
  PINK,
  PURPLE,
  RED,
  ROSE,
  SAGE,
  WHITE,
  YELLOW,
} from '../colors';
import { defineDrawings, type ColorLayer } from '../defineDrawings';
import {
  drawLeaf,
  drawMapleLeaf,
  drawPineCrown,
  drawPlumSilhouette,
  drawRaindrop,
  drawSakura,
  drawSakuraPetal,
  drawSprig,
  drawStamens,
} from './motifs';

function drawFloweringBranch(
  branchPaths: string[],
  blossom: Shape,
  colors: [string, string],
  positions: [number, number, number][],
): ColorLayer[] {
  const repeatAtPositions = (shape: Shape) =>
    Shape.fromShapes(positions.map(([x, y, scale]) => shape.moveTo(x, y, scale, x * 7)));
  const buds = branchPaths.map(pathData =>
    drawEllipse(4.5, 5.5, ...createPathSampler(pathData)(1).getPoint()),
  );
  return [
    [
      BROWN,
      Shape.fromShapes(
        branchPaths.map((pathData, index) => drawTaperedLine(pathData, index ? 4.5 : 9, 'start')),
      ),
    ],
    [colors[0], repeatAtPositions(blossom).add(...buds)],
    [colors[1], repeatAtPositions(drawStamens(5, 42))],
  ];
}

export const JAPANESE_PLANTS = defineDrawings(
  { keyPrefix: 'japan', category: 'japanese', tags: 'japan japanese 和風 和 日本' },
  {
    sakura: {
      names: ['Cherry blossom', '桜'],
      tags: 'sakura spring flower さくら 春 花 花見',
      draw: () => [
        [PINK, drawSakuraPetal().repeatRadially(5)],
        [ROSE, drawStamens(5, 40)],
      ],
    },
    'sakura-branch': {
      names: ['Cherry branch', '桜の枝'],
      tags: 'sakura blossom spring さくら 春 花見',
      draw: () =>
        drawFloweringBranch(
          [
            'M-120 50C-70 40-40 10 0 0S80-20 118-52',
            'M-62 29Q-50-20-18-56',
            'M-6 2Q40 30 92 26',
            'M36-10Q40-40 56-66',
          ],
          drawSakuraPetal().repeatRadially(5),
          [PINK, ROSE],
          [
            [-76, 22, 0.2],
            [-44, -20, 0.25],
            [-18, 24, 0.19],
            [12, -16, 0.27],
            [54, 26, 0.22],
            [82, -28, 0.21],
            [46, -46, 0.13],
          ],
        ),
    },
    ume: {
      names: ['Plum blossom', '梅'],
      tags: 'flower new-year うめ 花 正月',
      draw: () => [
        [RED, drawPlumSilhouette()],
        [CREAM, drawStamens(7, 46)],
      ],
    },
    'ume-branch': {
      names: ['Plum branch', '梅の枝'],
      tags: 'blossom new-year うめ 正月 年賀状',
      draw: () =>
        drawFloweringBranch(
          [
            'M-80 100L-52 46L-14 28L4-26L44-52L58-104',
            'M-52 46L-60-4L-44-52',
            'M-14 28L38 30L88-4',
            'M4-26L-10-84',
          ],
          drawPlumSilhouette(),
          [RED, CREAM],
          [
            [-60, -4, 0.18],
            [-24, 40, 0.15],
            [6, -22, 0.22],
            [46, 26, 0.19],
            [48, -62, 0.15],
          ],
        ),
    },
    momiji: {
      names: ['Maple leaf', '紅葉'],
      tags: 'autumn もみじ こうよう 秋 楓',
      draw: () => [[RED, drawMapleLeaf()]],
    },
    ginkgo: {
      names: ['Ginkgo leaf', '銀杏'],
      tags: 'autumn いちょう 秋',
      draw: () => [
        [
          YELLOW,
          drawPath('M0-34L10-78C46-84 86-56 98-16C56-4 12 10 3 50V100H0Z')
            .mirrorX()
            .roundCorners(2)
            .subtract(
              repeatShape(4, index =>
                drawTaperedLine(
                  `M2 26Q${8 + index * 6} ${-14 + index * 2} ${22 + index * 19} ${-66 + index * index * 4.4}`,
                  1.8,
                ),
              ).mirrorX(),
            ),
        ],
      ],
    },
    kiku: {
      names: ['Chrysanthemum', '菊'],
      tags: 'flower autumn きく 花 秋',
      draw: () => {
        const petals = drawTaperedLine('M0-8V-100', 22, 'end').repeatRadially(20);
        return [
          [ORANGE, petals.overlay(petals.scale(0.66).rotate(9), 2).subtract(drawCircle(20))],
          [GOLD, drawCircle(17)],
        ];
      },
    },
    tsubaki: {
      names: ['Camellia', '椿'],
      tags: 'flower winter つばき 花 冬',
      draw: () => {
        const leaf = drawLeaf(30).subtract(drawTaperedLine('M0-20V-90', 3));
        return [
          [GREEN, leaf.moveTo(30, 30, 0.95, 112).add(leaf.moveTo(-30, -30, 0.85, -38))],
          [RED, drawPlumSilhouette().add(drawCircle(86)).scale(0.76)],
          [
            CREAM,
            drawPath('M-20-14H20L14 22Q0 28-14 22Z').subtract(
              drawLine('M-7-14L-5 16M7-14L5 16', 1.6),
            ),
          ],
          [
            YELLOW,
            drawCircle(5.5, 0, -17)
              .repeatLinearly(4, 12)
              .add(drawCircle(5.5, 0, -27).repeatLinearly(3, 12)),
          ],
        ];
      },
    },
    matsu: {
      names: ['Pine', '松'],
      tags: 'tree new-year まつ 正月 松竹梅',
      draw: () => [
        [SAGE, drawPineCrown().moveTo(56, -52, 0.72).subtract(drawPineCrown().offset(4))],
        [GREEN, drawPineCrown()],
      ],
    },
    take: {
      names: ['Bamboo', '竹'],
      tags: 'tanabata たけ 笹 七夕 松竹梅',
      draw: () => {
        const stalk = drawPath('M0-24H10Q6 0 10 24H0Z')
          .mirrorX()
          .roundCorners(2)
          .repeatLinearly(4, 0, 51);
        const leaves = repeatShape(3, index =>
          drawLeaf(12)
            .translate(0, -6)
            .moveTo(0, 0, index === 1 ? 0.6 : 0.5, (index - 1) * 36),
        );
        return [
          [SAGE, stalk.moveTo(22, 18, 0.82, 7)],
          [
            GREEN,
            stalk
              .translate(-10)
              .add(
                leaves.moveTo(0, -52, 1, 72),
                leaves.moveTo(-20, 0, 0.95, -108),
                leaves.moveTo(28, 20, 0.8, 112),
              ),
          ],
        ];
      },
    },
    'sakura-crest': {
      names: ['Cherry blossom crest', '桜紋'],
      tags: 'sakura kamon さくら 家紋',
      draw: () => [[ROSE, drawSakura().scale(0.8).add(drawRing(95, 9))]],
    },
    'sakura-outline': {
      names: ['Double cherry blossom', '八重桜の線画'],
      tags: 'sakura line さくら 春',
      draw: () => {
        const blossom = drawSakuraPetal().repeatRadially(5).add(drawCircle(20));
        return [
          [
            ROSE,
            blossom
              .rotate(36)
              .scale(0.94)
              .toOutline(3)
              .subtract(blossom)
              .add(blossom.toOutline(3.4), drawStamens(5, 42)),
          ],
        ];
      },
    },
    'sakura-petal': {
      names: ['Cherry petal', '桜の花びら'],
      tags: 'sakura spring さくら はなびら 春',
      draw: () => [[PINK, drawSakuraPetal().moveTo(0, 0, 2, 24)]],
    },
    'sakura-shower': {
      names: ['Falling cherry petals', '桜吹雪'],
      tags: 'sakura spring さくらふぶき 花びら 春 卒業',
      draw: () =>
        (
          [
            [PINK, 26],
            [ROSE, 7],
          ] as const
        ).map(([color, count]) => {
          const random = createRandom(color);
          return [
            color,
            repeatAlongPath('M-110 80C-20 90 0-60 110-80', count, index =>
              (index % 6 === 2 ? drawSakura() : drawSakuraPetal()).moveTo(
                (((index * 0.618) % 1) - 0.5) * 100,
                0,
                random.getFloat(0.09, 0.16),
                random.getFloat(0, 360),
              ),
            ),
          ];
        }),
    },
    susuki: {
      names: ['Pampas grass', 'すすき'],
      tags: 'autumn tsukimi 秋 月見 薄',
      draw: () => {
        const stem = drawLine('M0 0Q-4-90 14-140', 2).add(
          repeatShape(6, index =>
            drawTaperedLine(
              `M${13 - index * 2} ${-138 + index * 7}q${14 + index} ${-34 + index * 3} ${44 + index} ${-30 + index * 7}`,
              4.4,
            ),
          ),
        );
        return [
          [
            GOLD,
            stem.add(
              stem.moveTo(-6, 0, 0.85, -22),
              stem.moveTo(6, 0, 0.7, 20),
              drawTaperedLine('M0 0Q-30-100-84-66', 5),
              drawTaperedLine('M2 0Q40-76 92-40', 5),
            ),
          ],
        ];
      },
    },
    asagao: {
      names: ['Morning glory', '朝顔'],
      tags: 'summer flower あさがお 夏 花 暑中見舞い',
      draw: () => [
        [
          GREEN,
          drawLeaf(30)
            .add(drawLeaf(34).moveTo(0, -14, 0.6, 68).mirrorX())
            .moveTo(52, 52, 0.8, 132)
            .add(drawLine('M-40 40C-70 90-116 64-100 44C-86 30-70 60-104 92', 3)),
        ],
        [BLUE, drawPolarCurve(radians => 70 + 4 * Math.abs(Math.sin(radians * 2.5)))],
        [WHITE, drawStar(5, 64, 11).add(drawCircle(19))],
        [YELLOW, drawCircle(7)],
      ],
    },
    wisteria: {
      names: ['Wisteria', '藤'],
      tags: 'flower spring ふじ 花 春',
      draw: () => {
        const raceme = repeatShape(8, index =>
          drawRaindrop()
            .translate(0, 112)
            .rotate(-52 + index * 3)
            .mirrorX()
            .moveTo(0, index * (24 - index * 0.8), 0.16 - index * 0.014),
        );
        return [
          [LILAC, raceme.moveTo(54, 4, 0.72).mirrorX()],
          [PURPLE, raceme.translate(0, 4)],
          [SAGE, drawSprig('M0 0Q40-14 78-6', 4, drawLeaf().scale(0.24)).mirrorX()],
        ];
      },
    },
  },
);
