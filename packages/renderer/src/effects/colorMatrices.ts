import type { ImageEffectParameters, ImageFilter } from '@surimono/document';
import { parseColor } from '../colors';

/** Row-major 4×5 matrix over unpremultiplied RGBA in the range 0 to 1. */
export type ColorMatrix = number[];

type Rgb = readonly [number, number, number];

export type ColorAdjustments = Pick<
  ImageEffectParameters,
  'brightness' | 'contrast' | 'saturation' | 'warmth'
>;

const COLUMN_COUNT = 5;
const CHANNELS = [0, 1, 2] as const;
/** Rec. 709. */
const LUMA_WEIGHTS: Rgb = [0.2126, 0.7152, 0.0722];

/** Builds a matrix that keeps alpha from one `[red, green, blue, offset]` row per color channel. */
function buildMatrix(getRow: (channel: 0 | 1 | 2) => number[]): ColorMatrix {
  const colorRows = CHANNELS.flatMap(channel => {
    const row = getRow(channel);
    return [...row.slice(0, 3), 0, ...row.slice(3)];
  });
  return [...colorRows, 0, 0, 0, 1, 0];
}

/** Multiplies each color channel by its gain, then adds its offset. */
export function createChannelMatrix(gains: Rgb, offsets: Rgb = [0, 0, 0]): ColorMatrix {
  return buildMatrix(channel => [
    ...CHANNELS.map(column => (column === channel ? gains[channel] : 0)),
    offsets[channel],
  ]);
}

const IDENTITY_MATRIX = createChannelMatrix([1, 1, 1]);
const GRAYSCALE_MATRIX = buildMatrix(() => [...LUMA_WEIGHTS, 0]);

function interpolateMatrices(start: ColorMatrix, end: ColorMatrix, fraction: number): ColorMatrix {
  return start.map((value, index) => value + (end[index]! - value) * fraction);
}

/** Returns the matrix that applies `matrices` in order. */
export function composeColorMatrices(...matrices: ColorMatrix[]): ColorMatrix {
  return matrices.reduce((first, second) =>
    second.map((value, index) => {
      const column = index % COLUMN_COUNT;
      let sum = column === COLUMN_COUNT - 1 ? value : 0;
      for (let term = 0; term < COLUMN_COUNT - 1; term++) {
        sum += second[index - column + term]! * first[term * COLUMN_COUNT + column]!;
      }
      return sum;
    }),
  );
}

/** Each adjustment runs from -1 to 1; 0 changes nothing. */
export function createAdjustmentMatrix({
  brightness = 0,
  contrast = 0,
  saturation = 0,
  warmth = 0,
}: Partial<ColorAdjustments>): ColorMatrix {
  const exposure = 2 ** brightness;
  const slope = 2 ** contrast;
  const intercept = (1 - slope) / 2;
  return composeColorMatrices(
    interpolateMatrices(IDENTITY_MATRIX, GRAYSCALE_MATRIX, -saturation),
    createChannelMatrix([exposure * (1 + 0.2 * warmth), exposure, exposure * (1 - 0.25 * warmth)]),
    createChannelMatrix([slope, slope, slope], [intercept, intercept, intercept]),
  );
}

function getFilterMatrix(filter: ImageFilter | null): ColorMatrix {
  if (filter?.type === 'duotone') {
    const shadow = parseColor(filter.shadowColor);
    const highlight = parseColor(filter.highlightColor);
    return buildMatrix(channel => [
      ...LUMA_WEIGHTS.map(weight => weight * (highlight[channel] - shadow[channel])),
      shadow[channel],
    ]);
  }
  return filter?.type === 'colorMatrix' ? filter.matrix : IDENTITY_MATRIX;
}

/** Returns the filter at its intensity followed by the adjustments, or null if they change nothing. */
export function getImageColorMatrix(parameters: ImageEffectParameters): ColorMatrix | null {
  const matrix = composeColorMatrices(
    interpolateMatrices(IDENTITY_MATRIX, getFilterMatrix(parameters.filter), parameters.intensity),
    createAdjustmentMatrix(parameters),
  );
  return matrix.every((value, index) => value === IDENTITY_MATRIX[index]) ? null : matrix;
}

/** Paints every pixel in the RGB of `color`, and steepens alpha by `alphaSlope` about one half. */
export function createSilhouetteMatrix(color: string, alphaSlope: number): ColorMatrix {
  const channels = parseColor(color);
  const colorRows = CHANNELS.flatMap(channel => [0, 0, 0, 0, channels[channel]]);
  return [...colorRows, 0, 0, 0, alphaSlope, (1 - alphaSlope) / 2];
}
