import { clampNumber, type SizePx } from '@surimono/document';
import type { MatteGuide } from './matteGuide';

/** Color and the model count equally when the squared contrast is this multiple of the noise. */
const NOISE_FACTOR = 2;
/** Sensor and compression noise, as a squared distance in 8-bit RGB. */
const MIN_NOISE = 300;
/** An estimate within this distance of 0 or 1 becomes fully transparent or opaque. */
const ALPHA_MARGIN = 0.25;

/**
 * Returns each pixel's preceding sample in a guide of `sidePx`, its distance from that sample, and
 * the spans of pixels that share one.
 */
function mapAxis(lengthPx: number, sidePx: number) {
  const positions = Float32Array.from({ length: lengthPx }, (_, index) =>
    clampNumber(((index + 0.5) * sidePx) / lengthPx - 0.5, 0, sidePx - 1),
  );
  const indices = Int32Array.from(positions, position => Math.min(position, sidePx - 2));
  const spans = Array.from(new Set(indices), sampleIndex => ({
    sampleIndex,
    start: indices.indexOf(sampleIndex),
    end: indices.lastIndexOf(sampleIndex) + 1,
  }));
  return {
    indices,
    spans,
    fractions: positions.map((position, index) => position - indices[index]!),
  };
}

/** The positions of the guide's planes in a sample. A color takes three, followed by its variance. */
const FOREGROUND = 0;
const BACKGROUND = 4;
const VARIANCE = 3;
const BAND = 8;
const PRIOR = 9;

/**
 * A pixel's alpha is its position between the local background and foreground colors, as far as
 * those two are distinct; otherwise it is the model's. The background's share is then removed from
 * its color.
 */
function refinePixel(pixels: Uint8ClampedArray, offset: number, sample: Float64Array): void {
  let contrast = Number.EPSILON;
  let projection = 0;
  let distance = 0;
  for (let channel = 0; channel < 3; channel++) {
    const axis = sample[FOREGROUND + channel]! - sample[BACKGROUND + channel]!;
    const difference = pixels[offset + channel]! - sample[BACKGROUND + channel]!;
    contrast += axis * axis;
    projection += axis * difference;
    distance += difference * difference;
  }
  const colorAlpha = clampNumber(projection / contrast, 0, 1);
  const residual = distance - (projection * projection) / contrast;
  const noise =
    MIN_NOISE + residual + sample[FOREGROUND + VARIANCE]! + sample[BACKGROUND + VARIANCE]!;
  const confidence = (sample[BAND]! * contrast) / (contrast + NOISE_FACTOR * noise);
  const estimate = confidence * colorAlpha + (1 - confidence) * sample[PRIOR]!;
  const alpha = clampNumber((estimate - ALPHA_MARGIN) / (1 - 2 * ALPHA_MARGIN), 0, 1);

  // The margin makes some mixed pixels opaque, and those would otherwise form a rim.
  const coverage = confidence * colorAlpha + (1 - confidence) * alpha;
  for (let channel = 0; channel < 3; channel++) {
    const foregroundValue = sample[FOREGROUND + channel]!;
    const mixedValue = coverage * foregroundValue + (1 - coverage) * sample[BACKGROUND + channel]!;
    pixels[offset + channel] = foregroundValue + alpha * (pixels[offset + channel]! - mixedValue);
  }
  pixels[offset + 3]! *= alpha;
}

/** Makes the background of RGBA `pixels` transparent, in place, and refines those near the contour. */
export function applyMatte(
  pixels: Uint8ClampedArray,
  { width, height }: SizePx,
  { sidePx, prior, band, foreground, background }: MatteGuide,
): void {
  const columns = mapAxis(width, sidePx);
  const rows = mapAxis(height, sidePx);
  const planes = [
    ...[foreground, background].flatMap(({ means, variance }) => [...means, variance]),
    band,
    prior,
  ];
  const leftSample = new Float64Array(planes.length);
  const rightSample = new Float64Array(planes.length);
  const sample = new Float64Array(planes.length);
  const packedPixels = new Uint32Array(pixels.buffer, pixels.byteOffset, width * height);

  function interpolateVertically(result: Float64Array, cell: number, y: number) {
    for (let index = 0; index < planes.length; index++) {
      result[index] = planes[index]![cell]! * (1 - y) + planes[index]![cell + sidePx]! * y;
    }
  }

  function refineSpan(row: number, cell: number, start: number, end: number) {
    interpolateVertically(leftSample, cell, rows.fractions[row]!);
    interpolateVertically(rightSample, cell + 1, rows.fractions[row]!);
    for (let column = start; column < end; column++) {
      const x = columns.fractions[column]!;
      for (let index = 0; index < sample.length; index++) {
        sample[index] = leftSample[index]! * (1 - x) + rightSample[index]! * x;
      }
      refinePixel(pixels, 4 * (row * width + column), sample);
    }
  }

  function processRow(row: number) {
    for (const { sampleIndex, start, end } of columns.spans) {
      const cell = rows.indices[row]! * sidePx + sampleIndex;
      if (band[cell] || band[cell + 1] || band[cell + sidePx] || band[cell + sidePx + 1]) {
        refineSpan(row, cell, start, end);
      } else if (prior[cell] === 0) {
        for (let column = start; column < end; column++) {
          packedPixels[row * width + column] = 0;
        }
      }
    }
  }

  for (let row = 0; row < height; row++) {
    processRow(row);
  }
}
