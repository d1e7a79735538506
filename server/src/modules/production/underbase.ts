import { convertMmToPx, type SizePx } from '@surimono/document';

/** One byte per pixel, from 0 (no ink) to 255. */
export interface Coverage extends SizePx {
  data: Uint8Array;
}

/** The white plate is this much smaller than the ink, so that misregistration shows no white rim. */
const CHOKE_MM = 0.2;

/**
 * Erodes `coverage` by a disc of radius `CHOKE_MM`. A neighbor just beyond the radius counts in
 * part, which keeps the fractional pixel. Outside the image there is no ink.
 */
export function chokeCoverage({ data, width, height }: Coverage): Uint8Array {
  const radiusPx = convertMmToPx(CHOKE_MM);
  const marginPx = Math.ceil(radiusPx);
  const stride = width + 2 * marginPx;
  const paddedData = new Uint8Array(stride * (height + 2 * marginPx));
  for (let y = 0; y < height; y++) {
    paddedData.set(data.subarray(y * width, (y + 1) * width), (y + marginPx) * stride + marginPx);
  }

  const offsets: number[] = [];
  const allowances: number[] = [];
  for (let y = -marginPx; y <= marginPx; y++) {
    for (let x = -marginPx; x <= marginPx; x++) {
      const excessPx = Math.max(0, Math.hypot(x, y) - radiusPx);
      if (excessPx < 1) {
        offsets.push(y * stride + x);
        allowances.push(Math.round(255 * excessPx));
      }
    }
  }

  const chokedData = new Uint8Array(data.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const centerIndex = (y + marginPx) * stride + x + marginPx;
      let minimum = paddedData[centerIndex]!;
      for (let index = 0; minimum > 0 && index < offsets.length; index++) {
        minimum = Math.min(
          minimum,
          paddedData[centerIndex + offsets[index]!]! + allowances[index]!,
        );
      }
      chokedData[y * width + x] = minimum;
    }
  }
  return chokedData;
}
