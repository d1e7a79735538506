/** The model's contour is taken to be within this many mask pixels of the real one. */
const BAND_RADIUS = 2;
const COLOR_RADIUS = 4;
/** Favors pixels far from the contour, while a thin limb that has none still gets a color. */
const SAMPLE_WEIGHT_EXPONENT = 16;
const MIN_SAMPLE_WEIGHT = 1e-9;

/** The local color distribution of the foreground or the background. */
export interface ColorPlanes {
  means: [red: Float32Array, green: Float32Array, blue: Float32Array];
  /** Summed over the channels. */
  variance: Float32Array;
}

/** Square planes at the model's resolution, which `applyMatte` interpolates. */
export interface MatteGuide {
  sidePx: number;
  /** The model's mask within the band around its contour; exactly 0 or 1 elsewhere. */
  prior: Float32Array;
  /** 1 within the band, otherwise 0. */
  band: Float32Array;
  foreground: ColorPlanes;
  background: ColorPlanes;
}

/** Box-blurs the rows of a square plane, and writes them as columns. */
function blurAndTranspose(plane: Float32Array, sidePx: number, radius: number): Float32Array {
  const result = new Float32Array(plane.length);
  for (let row = 0; row < sidePx; row++) {
    for (let column = 0; column < sidePx; column++) {
      const start = row * sidePx + Math.max(0, column - radius);
      const end = row * sidePx + Math.min(sidePx, column + radius + 1);
      // A running sum would not return to exactly 0 or 1.
      let sum = 0;
      for (let index = start; index < end; index++) {
        sum += plane[index]!;
      }
      result[column * sidePx + row] = sum / (end - start);
    }
  }
  return result;
}

function blurPlane(plane: Float32Array, sidePx: number, radius: number): Float32Array {
  return blurAndTranspose(blurAndTranspose(plane, sidePx, radius), sidePx, radius);
}

/**
 * `coverage` is the fraction of each pixel's neighborhood that belongs to the class. Colors are
 * estimated only where `region` is not 0.
 */
function estimateColors(
  rgb: Uint8Array,
  coverage: Float32Array,
  region: Float32Array,
  sidePx: number,
): ColorPlanes {
  const weights = coverage.map(value => value ** SAMPLE_WEIGHT_EXPONENT + MIN_SAMPLE_WEIGHT);
  const createPlane = () => new Float32Array(coverage.length);
  const means: ColorPlanes['means'] = [createPlane(), createPlane(), createPlane()];
  const variance = createPlane();

  function estimateChannel(row: number, column: number, channel: number) {
    const lastRow = Math.min(sidePx - 1, row + COLOR_RADIUS);
    const lastColumn = Math.min(sidePx - 1, column + COLOR_RADIUS);
    let weightSum = 0;
    let sum = 0;
    let squareSum = 0;
    for (let y = Math.max(0, row - COLOR_RADIUS); y <= lastRow; y++) {
      for (let x = Math.max(0, column - COLOR_RADIUS); x <= lastColumn; x++) {
        const weight = weights[y * sidePx + x]!;
        const value = rgb[3 * (y * sidePx + x) + channel]!;
        weightSum += weight;
        sum += weight * value;
        squareSum += weight * value * value;
      }
    }
    const mean = sum / weightSum;
    means[channel]![row * sidePx + column] = mean;
    variance[row * sidePx + column]! += Math.max(0, squareSum / weightSum - mean * mean);
  }

  for (let index = 0; index < region.length; index++) {
    for (let channel = 0; region[index] && channel < 3; channel++) {
      estimateChannel(Math.floor(index / sidePx), index % sidePx, channel);
    }
  }
  return { means, variance };
}

/** Describes both sides of the contour of `mask`. `rgb` is the square image that the model saw. */
export function createMatteGuide(rgb: Uint8Array, mask: Float32Array, sidePx: number): MatteGuide {
  const binaryMask = mask.map(Math.round);
  // Where the model is unsure over a wide area, its mask alone would leave a translucent patch.
  const smoothedMask = blurPlane(binaryMask, sidePx, 1);
  const coverage = blurPlane(binaryMask, sidePx, BAND_RADIUS);
  const band = coverage.map(value => Number(value > 0 && value < 1));
  const backgroundCoverage = coverage.map(value => 1 - value);
  // Interpolation reads one pixel beyond the band.
  const colorRegion = blurPlane(band, sidePx, 1);
  return {
    sidePx,
    band,
    prior: mask.map((value, index) =>
      band[index] ? (value + smoothedMask[index]!) / 2 : coverage[index]!,
    ),
    foreground: estimateColors(rgb, coverage, colorRegion, sidePx),
    background: estimateColors(rgb, backgroundCoverage, colorRegion, sidePx),
  };
}
