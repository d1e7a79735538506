import type { SizePx } from './geometry';

export const PRINT_DPI = 300;
export const BLEED_MM = 3;
export const MM_PER_INCH = 25.4;
export const POINTS_PER_INCH = 72;

export interface SizeMm {
  w: number;
  h: number;
}

/** Converts millimeters to unrounded pixels of a product document. */
export function convertMmToPx(lengthMm: number): number {
  return (lengthMm / MM_PER_INCH) * PRINT_DPI;
}

/** Converts pixels of a product document to millimeters. */
export function convertPxToMm(lengthPx: number): number {
  return (lengthPx / PRINT_DPI) * MM_PER_INCH;
}

/** Returns the document size of a print area. */
export function getPrintAreaSize({ w, h }: SizeMm): SizePx {
  return { width: Math.round(convertMmToPx(w)), height: Math.round(convertMmToPx(h)) };
}

/** Returns the size of the print render: the print area with bleed on every side. */
export function getPrintRenderSize({ w, h }: SizeMm): SizePx {
  return getPrintAreaSize({ w: w + 2 * BLEED_MM, h: h + 2 * BLEED_MM });
}
