import { getPolarPoint, TAU } from '../../drawing/curves';
import {
  drawCircle,
  drawDiamond,
  drawEllipse,
  drawLine,
  drawPath,
  drawPolarCurve,
  drawRect,
  drawScallopedDisc,
  drawTaperedLine,
  repeatRandomly,
} from '../../drawing/primitives';
import { createRandom } from '../../drawing/random';
import { repeatShape, Shape, type Point } from '../../drawing/shape';
import { BLUE, INDIGO, INK, PINK, RED, ROSE, SAGE, SKY, WHITE, YELLOW } from '../colors';
import { defineDrawings, type ColorLayer } from '../defineDrawings';
import { drawRaindrop } from './motifs';

function drawFocusLines(
  width: number,
  height: number,
  lineCount: number,
  lineWidth: number,
): Shape {
  return repeatRandomly('focus', lineCount, ({ getFloat }, index) => {
    const halfWidth = lineWidth * (0.15 + getFloat() ** 3);
    return drawPath(`M0 ${getFloat(54, 82)}L${halfWidth} 150H${-halfWidth}Z`).rotate(
      ((index + getFloat()) * 360) / lineCount,
    );
  })
    .scale(width / 200, height / 200)
    .intersect(drawRect(width, height));
}

/** Draws an irregular burst whose spikes are joined by concave curves. */
function drawExplosion(seed: string, spikeCount: number, valleyRadius: number): Shape {
  const random = createRandom(seed);
  const curves = Array.from({ length: spikeCount }, (_, index) => {
    const radius = index === spikeCount - 1 ? 100 : random.getFloat(84, 114);
    return `Q${getPolarPoint(valleyRadius, ((index + 0.5) / spikeCount) * TAU)} ${getPolarPoint(radius, ((index + 1) / spikeCount) * TAU)}`;
  });
  return drawPath(`M0-100${curves.join('')}Z`);
}

function drawBubbleLayers(shape: Shape): ColorLayer[] {
  return [
    [INK, shape.offset(3)],
    [WHITE, shape],
  ];
}

/** Draws a 200-unit square of dots, whose radii `getCoverage` scales from 0 to 1. */
function drawHalftone(getCoverage: (x: number, y: number) => number): Shape {
  const centers = Array.from({ length: 20 * 39 }, (_, index): Point => {
    const row = Math.floor(index / 20);
    return [(index % 20) * 10 + (row % 2) * 5 - 97.5, row * 5 - 95];
  });
  return Shape.fromShapes(
    centers
      .filter(center => getCoverage(...center) > 0.08)
      .map(center => drawCircle(3.4 * getCoverage(...center), ...center)),
  );
}

export const MANGA_EFFECTS = defineDrawings(
  { keyPrefix: 'manga', category: 'manga', tags: 'manga comic effect マンガ 漫画 効果' },
  {
    'focus-lines': {
      names: ['Focus lines', '集中線'],
      tags: 'speed zoom しゅうちゅうせん 強調',
      draw: () => [[INK, drawFocusLines(200, 200, 170, 1.8)]],
    },
    'focus-lines-wide': {
      names: ['Bold focus lines, wide', '太い集中線（横長）'],
      tags: 'speed thumbnail しゅうちゅうせん サムネイル',
      draw: () => [[INK, drawFocusLines(320, 180, 90, 4.4)]],
    },
    explosion: {
      names: ['Explosion', '爆発'],
      tags: 'burst boom ばくはつ ドカン アメコミ',
      draw: () => [
        [RED, drawExplosion('outer', 13, 34).scale(1.2, 1)],
        [YELLOW, drawExplosion('inner', 13, 38).scale(0.82, 0.64)],
      ],
    },
    sunburst: {
      names: ['Sunburst', '放射線の背景'],
      tags: 'burst rays sale 放射 サンバースト セール',
      draw: () => [
        [YELLOW, drawPath('M0 0L-13-150H13Z').repeatRadially(18).intersect(drawRect(200, 200))],
      ],
    },
    swirl: {
      names: ['Swirling rays', 'うずまきの背景'],
      tags: 'burst candy 渦 放射 ぐるぐる',
      draw: () => [
        [
          PINK,
          drawPath('M0 0Q60-50 20-160L62-150Q76-36 0 0Z')
            .repeatRadially(12)
            .intersect(drawRect(200, 200)),
        ],
      ],
    },
    'speed-lines': {
      names: ['Speed lines', 'スピード線'],
      tags: 'motion fast 流線 疾走',
      draw: () => [
        [
          INK,
          repeatRandomly('speed', 54, ({ getFloat }, index) =>
            drawDiamond(getFloat(50, 130), 0.25 + getFloat() ** 3 * 1.6).translate(
              getFloat(-110, 110),
              index * 3.3 - 88,
            ),
          ).intersect(drawRect(320, 180)),
        ],
      ],
    },
    'gloom-lines': {
      names: ['Gloom lines', 'どんより線'],
      tags: 'speed shock ガーン 縦線',
      draw: () => [
        [
          INDIGO,
          repeatRandomly('gloom', 36, ({ getFloat }, index) =>
            drawPath(`M-1.2 0H1.2L0 ${getFloat(80, 150)}Z`).translate(index * 5.6),
          ),
        ],
      ],
    },
    flash: {
      names: ['Flash bubble', 'ウニフラッシュ'],
      tags: 'burst thought 吹き出し ウニフラ 心の声',
      draw: () => [
        [
          INK,
          repeatRandomly('flash', 200, ({ getFloat }, index) =>
            drawDiamond(0.8, getFloat(12, 22))
              .translate(0, getFloat(80, 86))
              .rotate(index * 1.8),
          ).scale(1.2, 1),
        ],
      ],
    },
    'solid-flash': {
      names: ['Solid flash', 'ベタフラッシュ'],
      tags: 'burst shock ベタフラ 衝撃',
      draw: () => {
        const random = createRandom('solid-flash');
        return [
          [
            INK,
            drawRect(200, 200).subtract(
              drawPolarCurve(
                (_, index) => (index % 2 ? random.getFloat(48, 58) : random.getFloat(78, 118)),
                260,
              ),
            ),
          ],
        ];
      },
    },
    impact: {
      names: ['Impact burst', '衝撃マーク'],
      tags: 'hit sale バクダン セール',
      draw: () => [[YELLOW, drawExplosion('impact', 16, 42).scale(1.25, 0.95)]],
    },
    'halftone-circle': {
      names: ['Halftone circle', '丸いハーフトーン'],
      tags: 'dots screentone 網点 トーン ドット',
      draw: () => [[ROSE, drawHalftone((x, y) => Math.min(1, 1.35 - Math.hypot(x, y) / 76))]],
    },
    'halftone-fade': {
      names: ['Halftone fade', 'グラデトーン'],
      tags: 'dots screentone gradient 網点 ドット',
      draw: () => [[INK, drawHalftone((_, y) => (y + 110) / 205)]],
    },
    anger: {
      names: ['Anger mark', '怒りマーク'],
      tags: 'angry いかり ムカッ',
      draw: () => [[RED, drawTaperedLine('M20-96Q18-18 96-20', 24).repeatRadially(4).rotate(12)]],
    },
    sweat: {
      names: ['Sweat drops', '汗マーク'],
      tags: 'panic あせ 焦り',
      draw: () => [
        [
          BLUE,
          repeatShape(3, index =>
            drawRaindrop()
              .scale(0.75, 1)
              .translate(0, 260)
              .moveTo(0, 0, index === 1 ? 0.42 : 0.34, -170 + index * 40),
          ),
        ],
      ],
    },
    notice: {
      names: ['Attention marks', '気づきマーク'],
      tags: 'emphasis surprise 強調 ハッ 注目',
      draw: () => [
        [
          YELLOW,
          repeatShape(3, index =>
            drawPath('M-5-50L-15-130H15L5-50Z')
              .roundCorners(3)
              .rotate(index * 36 - 10),
          ),
        ],
      ],
    },
    surprise: {
      names: ['Double exclamation', 'びっくりマーク'],
      tags: 'surprise 驚き 感嘆符',
      draw: () => [
        [
          RED,
          drawPath('M-6-100H46L6 36H-16ZM-24 54H6L-2 86H-32Z')
            .roundCorners(3)
            .repeatLinearly(2, 64, 8),
        ],
      ],
    },
    puff: {
      names: ['Dash cloud', 'ダッシュの煙'],
      tags: 'smoke run けむり ため息',
      draw: () =>
        drawBubbleLayers(
          drawScallopedDisc(7, 42)
            .translate(40)
            .add(drawPath('M10-30Q-40-10-100-18L-44 0L-110 14L-40 16Q-10 20 10 34Z'))
            .roundCorners(1),
        ),
    },
  },
);

export const SPEECH_BUBBLES = defineDrawings(
  {
    keyPrefix: 'bubble',
    category: 'manga',
    tags: 'speech bubble balloon manga 吹き出し ふきだし セリフ マンガ',
  },
  {
    round: {
      names: ['Round bubble', '丸い吹き出し'],
      tags: 'talk 会話',
      draw: () =>
        drawBubbleLayers(drawEllipse(100, 68).add(drawPath('M-46 50Q-46 78-66 94Q-26 88-10 58Z'))),
    },
    shout: {
      names: ['Shout bubble', '叫びの吹き出し'],
      tags: 'burst loud ギザギザ 大声',
      draw: () =>
        drawBubbleLayers(drawExplosion('shout', 15, 54).scale(1.2, 0.9).roundCorners(0.6)),
    },
    thought: {
      names: ['Thought bubble', 'もくもく吹き出し'],
      tags: 'cloud dream 考え 雲',
      draw: () =>
        drawBubbleLayers(
          drawScallopedDisc(10, 72)
            .scale(1.1, 0.76)
            .add(drawCircle(11, -76, 80), drawCircle(6, -98, 98)),
        ),
    },
    vertical: {
      names: ['Tall bubble', '縦書きの吹き出し'],
      tags: 'vertical 縦長',
      draw: () =>
        drawBubbleLayers(
          drawPath('M0-100C50-100 64-60 64 0S50 100 0 100Z')
            .mirrorX()
            .add(drawPath('M56 24Q70 44 90 46Q70 58 50 54Z')),
        ),
    },
    angular: {
      names: ['Angular bubble', 'カクカク吹き出し'],
      tags: 'polygon phone 電話 多角形',
      draw: () =>
        drawBubbleLayers(drawPath('M-84-56L30-68L96-44L104 30L62 60L52 92L26 62L-72 58L-104 6Z')),
    },
    trembling: {
      names: ['Trembling bubble', 'ふるえる吹き出し'],
      tags: 'scared wobbly 不安 ホラー',
      draw: () =>
        drawBubbleLayers(
          drawPolarCurve(
            radians => 88 + 2.4 * Math.sin(radians * 22) + 3 * Math.sin(radians * 5),
          ).scale(1.15, 0.8),
        ),
    },
    pill: {
      names: ['Pill bubble', '横長の吹き出し'],
      tags: 'heading label 見出し',
      draw: () => [[ROSE, drawRect(220, 64, 32).add(drawPath('M-12 30H12L0 50Z'))]],
    },
    circle: {
      names: ['Solid circle bubble', 'まんまる吹き出し'],
      tags: 'point price ポイント 値段',
      draw: () => [[YELLOW, drawCircle(88).add(drawPath('M-72 44L-88 90L-40 74Z'))]],
    },
    chat: {
      names: ['Chat bubble', 'チャットの吹き出し'],
      tags: 'message メッセージ トーク',
      draw: () => [
        [SAGE, drawRect(200, 96, 28).add(drawPath('M80 10H100Q100 38 116 48Q92 50 76 34Z'))],
      ],
    },
    offset: {
      names: ['Offset bubble', '版ずれ吹き出し'],
      tags: 'retro pop レトロ ポップ',
      draw: () => {
        const bubble = drawRect(200, 120, 18).add(drawPath('M-56 58V90L-20 58Z'));
        return [
          [SKY, bubble.translate(8, 8)],
          [INDIGO, bubble.toOutline(3)],
        ];
      },
    },
    pixel: {
      names: ['Pixel bubble', 'ドット絵の吹き出し'],
      tags: 'game retro ゲーム レトロ',
      draw: () => {
        const bubble = drawRect(208, 80).add(
          drawRect(192, 96),
          drawRect(176, 112),
          drawPath('M-60 56V88H-44V80H-36V72H-28V64H-20V56Z'),
        );
        return [
          [INK, bubble],
          [WHITE, bubble.offset(-6)],
        ];
      },
    },
    underline: {
      names: ['Line bubble', '線の吹き出し'],
      tags: 'simple heading シンプル 見出し',
      draw: () => [[INK, drawLine('M-110 0H-12L-16 20L10 0H110', 2.6)]],
    },
    slashes: {
      names: ['Call-out slashes', 'ハの字の強調線'],
      tags: 'heading cheer 見出し 呼びかけ',
      draw: () => [[INK, drawLine('M92 24L114-24M104 24L120 2', 2.8).mirrorX()]],
    },
  },
);
