import { contours } from 'd3-contour';
import { createPathSampler, getPolarPoint, TAU, traceCurve } from '../../drawing/curves';
import {
  drawEllipse,
  drawPolarCurve,
  drawTaperedLine,
  repeatRandomly,
} from '../../drawing/primitives';
import { createRandom } from '../../drawing/random';
import { repeatShape, Shape } from '../../drawing/shape';
import { GOLD, INDIGO, INK, RED } from '../colors';
import { defineDrawings } from '../defineDrawings';

const SAMPLE_COLUMN_COUNT = 260;
const SAMPLE_ROW_COUNT = 72;

/**
 * Simulates one pass of an ink brush. Ink density is sampled along and across the path, and its
 * zero contour becomes the outline. `dryness` (0 to 1) opens streaks between the bristles towards
 * the end; `endWidth` is the final fraction of `width`.
 */
function drawBrushStroke(pathData: string, width: number, dryness: number, endWidth = 0.6): Shape {
  const { sampleNoise } = createRandom(pathData);
  const samplePath = createPathSampler(pathData);
  const getLateralOffset = (row: number) => (row / SAMPLE_ROW_COUNT - 0.5) * 2.6;
  const densities = Array.from({ length: SAMPLE_COLUMN_COUNT * SAMPLE_ROW_COUNT }, (_, index) => {
    const progress = (index % SAMPLE_COLUMN_COUNT) / SAMPLE_COLUMN_COUNT;
    const lateralOffset = getLateralOffset(Math.floor(index / SAMPLE_COLUMN_COUNT));
    const paperGrain = sampleNoise(progress * 60, lateralOffset * 11, 2);
    const bristles = sampleNoise(progress * 1.6, lateralOffset * 3.6 + 20, 3);
    const headDistance = Math.max(0, 1 - (progress - 0.006) / 0.05);
    const edge =
      1 -
      Math.hypot(lateralOffset, headDistance) +
      0.08 * sampleNoise(progress * 9, lateralOffset, 3) +
      0.035 * paperGrain;
    const remainingInk =
      0.85 - dryness * (progress ** 1.5 + 0.25 * lateralOffset ** 2) - 1.7 * progress ** 16;
    return Math.min(
      edge * 4,
      remainingInk + 0.85 * bristles + 0.2 * paperGrain,
      (0.99 - progress) * 14 + bristles - 0.7,
    );
  });
  const { coordinates } = contours()
    .size([SAMPLE_COLUMN_COUNT, SAMPLE_ROW_COUNT])
    .contour(densities, 0);
  return Shape.fromContours(
    coordinates.flat().map(ring =>
      ring.map(([column = 0, row = 0]) => {
        const progress = column / SAMPLE_COLUMN_COUNT;
        const pressure = 1 - (1 - endWidth) * progress + 0.08 * Math.cos(progress * 10);
        return samplePath(progress).getPoint((getLateralOffset(row) * width * pressure) / 2);
      }),
    ),
  );
}

function traceEnso(startTurn: number, turnCount: number, radiusLoss: number): string {
  return traceCurve(t =>
    getPolarPoint(84 - radiusLoss * t + 1.5 * Math.sin(t * 11), (startTurn + t * turnCount) * TAU),
  );
}

function drawInkBlot(seed: string, radius: number): Shape {
  const { sampleNoise } = createRandom(seed);
  return drawPolarCurve(
    radians => radius * (1 + 0.06 * sampleNoise(Math.cos(radians), Math.sin(radians), 6)),
  );
}

function drawDroplets(seed: string, count: number, minDistance: number): Shape {
  return repeatRandomly(seed, count, ({ getFloat }) => {
    const radius = 0.6 + getFloat() ** 5 * 6;
    return drawEllipse(radius, radius * getFloat(1, 1.4), 0, getFloat(minDistance, 100)).rotate(
      getFloat(0, 360),
    );
  });
}

export const BRUSH_STROKES = defineDrawings(
  {
    keyPrefix: 'brush',
    kind: 'calligraphy',
    category: 'strokes',
    tags: 'calligraphy brush ink stroke 筆 墨 書道 和風',
  },
  {
    enso: {
      names: ['Ensō', '円相'],
      tags: 'enso circle zen えんそう 丸 禅',
      draw: () => [[INK, drawBrushStroke(traceEnso(0.58, 0.96, 2), 28, 0.85, 0.55)]],
    },
    bold: {
      names: ['Bold stroke', '太い筆の線'],
      tags: 'band heading 帯 見出し',
      draw: () => [[INK, drawBrushStroke('M-120 6Q0-8 120-2', 46, 0.6, 0.85)]],
    },
    'enso-bold': {
      names: ['Bold ensō', '太い円相'],
      tags: 'enso circle zen えんそう 丸 禅',
      draw: () => [[INK, drawBrushStroke(traceEnso(0.9, 1.04, -4), 46, 0.95, 0.7)]],
    },
    'enso-fine': {
      names: ['Fine ensō', '細い円相'],
      tags: 'enso circle frame えんそう 丸 枠',
      draw: () => [[INK, drawBrushStroke(traceEnso(0.45, 1.14, 9), 11, 0.55, 0.4)]],
    },
    'enso-open': {
      names: ['Open ensō', 'かすれた円相'],
      tags: 'enso circle dry えんそう 丸 かすれ',
      draw: () => [[INK, drawBrushStroke(traceEnso(0.12, 0.95, 0), 24, 1.25, 1.2)]],
    },
    dry: {
      names: ['Dry stroke', 'かすれた線'],
      tags: 'rough かすれ',
      draw: () => [[INK, drawBrushStroke('M-120 0Q0 6 120-4', 34, 1.25, 1)]],
    },
    underline: {
      names: ['Brush underline', '筆の下線'],
      tags: 'line divider ライン 罫線',
      draw: () => [[RED, drawBrushStroke('M-120 6Q-10-6 120-4', 13, 0.6, 0.25)]],
    },
    sweep: {
      names: ['Sweeping stroke', '払い'],
      tags: 'curve はらい 曲線',
      draw: () => [[INK, drawBrushStroke('M-100 50Q30 60 110-64', 38, 0.85, 0.25)]],
    },
    vertical: {
      names: ['Vertical stroke', '縦の筆の線'],
      tags: 'band 帯 縦書き',
      draw: () => [[INK, drawBrushStroke('M2-120Q-6 0 2 120', 50, 0.65, 0.8)]],
    },
    wave: {
      names: ['Flowing stroke', '流れる筆の線'],
      tags: 'wave river 波 川',
      draw: () => [[INDIGO, drawBrushStroke('M-120 24C-50-80 20 84 120-30', 28, 0.9, 0.5)]],
    },
    swirl: {
      names: ['Brush swirl', '筆の渦'],
      tags: 'spiral うずまき',
      draw: () => [
        [
          INK,
          drawBrushStroke(
            traceCurve(t => getPolarPoint(20 + 76 * t, t * 2.2 * TAU)),
            19,
            0.8,
            0.8,
          ),
        ],
      ],
    },
    cross: {
      names: ['Brush cross', '筆のバツ'],
      tags: 'versus ばつ 対決 コラボ',
      draw: () => [
        [
          RED,
          drawBrushStroke('M-80-80Q-6-14 90 90', 34, 0.8).add(
            drawBrushStroke('M78-86Q14 6-92 88', 32, 0.9),
          ),
        ],
      ],
    },
    patch: {
      names: ['Painted patch', '筆の塗り'],
      tags: 'mask background マスク 背景',
      draw: () => [
        [
          GOLD,
          repeatShape(5, index =>
            drawBrushStroke(
              `M${-108 - (index % 3) * 6} ${index * 30 - 56}q110-10 236-8`,
              46,
              0.4,
              0.95,
            ),
          ).rotate(-8),
        ],
      ],
    },
    square: {
      names: ['Brush square', '筆の四角い枠'],
      tags: 'frame border フレーム',
      draw: () => [
        [
          INK,
          repeatShape(4, index =>
            drawBrushStroke(`M-96-84Q0 ${index - 90} 108-85`, 15, 0.6, 0.75).rotate(index * 90),
          ),
        ],
      ],
    },
    sun: {
      names: ['Ink disc', '墨の丸'],
      tags: 'sun circle mask 日の丸 太陽 マスク',
      draw: () => [
        [RED, drawInkBlot('sun', 80).add(drawBrushStroke(traceEnso(0.6, 1.3, -5), 26, 0.9, 0.9))],
      ],
    },
    splash: {
      names: ['Ink splash', '墨しぶき'],
      tags: 'blot splatter インク 飛沫',
      draw: () => [
        [
          INK,
          drawInkBlot('splash', 40)
            .add(
              repeatRandomly('rays', 26, ({ getFloat }) =>
                drawTaperedLine(`M0 0V${48 + getFloat() ** 2 * 46}`, getFloat(3, 9), 'end').rotate(
                  getFloat(0, 360),
                ),
              ),
            )
            .roundCorners(-3)
            .add(drawDroplets('splash', 50, 54)),
        ],
      ],
    },
    spatter: {
      names: ['Ink spatter', '墨の飛沫'],
      tags: 'dots splatter しぶき インク',
      draw: () => [[INK, drawDroplets('spatter', 120, 4).scale(1.2, 1)]],
    },
  },
);
