import { clampNumber, type SizePx } from '@surimono/document';
import type { MatteGuide } from './matteGuide';

/** Color and the model count equally when the squared contrast is this multiple of the noise. */
const NOISE_FACTOR = 2;
/** Sensor and compression noise, as a squared distance in 8-bit RGB. */
const MIN_NOISE = 300;
/** An estimate within this distance of 0 or 1 becomes fully transparent or opaque. */
const ALPHA_MARGIN = 0.25;

/** Returns each pixel's preceding sample in a guide of `sidePx`, and its distance from it. */
function mapAxis(lengthPx: number, sidePx: number) {
  const positions = Float32Array.from({ length: lengthPx }, (_, index) =>
    clampNumber(((index + 0.5) * sidePx) / lengthPx - 0.5, 0, sidePx - 1),
  );
  const indices = Int32Array.from(positions, position => Math.min(position, sidePx - 2));
  return { indices, fractions: positions.map((position, index) => position - indices[index]!) };
}

/**
 * Makes the background of RGBA `pixels` transparent, in place. Near the contour, a pixel's alpha is
 * its position between the local background and foreground colors, as far as those two are
 * distinct; otherwise it is the model's. The background's share is then removed from its color.
 */
export function applyMatte(
  pixels: Uint8ClampedArray,
  { width, height }: SizePx,
  { sidePx, prior, band, foreground, background }: MatteGuide,
): void {
  const columns = mapAxis(width, sidePx);
  const rows = mapAxis(height, sidePx);
  const foregroundColor = new Float64Array(3);
  const backgroundColor = new Float64Array(3);
  const touchesBand = Uint8Array.from(band, (value, cell) =>
    Number(value || band[cell + 1] || band[cell + sidePx] || band[cell + sidePx + 1]),
  );

  function samplePlane(plane: Float32Array, cell: number, x: number, y: number) {
    const top = plane[cell]! * (1 - x) + plane[cell + 1]! * x;
    const bottom = plane[cell + sidePx]! * (1 - x) + plane[cell + sidePx + 1]! * x;
    return top * (1 - y) + bottom * y;
  }

  function refinePixel(offset: number, cell: number, x: number, y: number) {
    let contrast = Number.EPSILON;
    let projection = 0;
    let distance = 0;
    for (let channel = 0; channel < 3; channel++) {
      foregroundColor[channel] = samplePlane(foreground.means[channel]!, cell, x, y);
      backgroundColor[channel] = samplePlane(background.means[channel]!, cell, x, y);
      const axis = foregroundColor[channel]! - backgroundColor[channel]!;
      const difference = pixels[offset + channel]! - backgroundColor[channel]!;
      contrast += axis * axis;
      projection += axis * difference;
      distance += difference * difference;
    }
    const colorAlpha = clampNumber(projection / contrast, 0, 1);
    const residual = distance - (projection * projection) / contrast;
    const noise =
      MIN_NOISE +
      residual +
      samplePlane(foreground.variance, cell, x, y) +
      samplePlane(background.variance, cell, x, y);
    const confidence =
      (samplePlane(band, cell, x, y) * contrast) / (contrast + NOISE_FACTOR * noise);
    const estimate = confidence * colorAlpha + (1 - confidence) * samplePlane(prior, cell, x, y);
    const alpha = clampNumber((estimate - ALPHA_MARGIN) / (1 - 2 * ALPHA_MARGIN), 0, 1);

    // The margin makes some mixed pixels opaque, and those would otherwise form a rim.
    const coverage = confidence * colorAlpha + (1 - confidence) * alpha;
    for (let channel = 0; channel < 3; channel++) {
      const mixedValue =
        coverage * foregroundColor[channel]! + (1 - coverage) * backgroundColor[channel]!;
      pixels[offset + channel] =
        foregroundColor[channel]! + alpha * (pixels[offset + channel]! - mixedValue);
    }
    pixels[offset + 3]! *= alpha;
  }

  const packedPixels = new Uint32Array(pixels.buffer, pixels.byteOffset, width * height);
  for (let row = 0; row < height; row++) {
    const firstCell = rows.indices[row]! * sidePx;
    for (let column = 0; column < width; column++) {
      const cell = firstCell + columns.indices[column]!;
      const index = row * width + column;
      if (touchesBand[cell]) {
        refinePixel(4 * index, cell, columns.fractions[column]!, rows.fractions[row]!);
      } else if (prior[cell] === 0) {
        packedPixels[index] = 0;
      }
    }
  }
}
