import { clampNumber, type SizeMm } from '@surimono/document';
import type { BodyMm } from './types';

/** The T-shirt body that the drawing and the mesh are modeled at, before scaling to a size. */
export const REFERENCE_SHIRT_MM = { w: 520, h: 700 };

/** Distance from the top of the reference shirt to the lower edge of its front collar. */
export const SHIRT_NECK_DROP_MM = 110;

const COLLAR_TO_PRINT_MM = 48;

/** Returns the distance from the top of a T-shirt to the top of its print area. */
export function getShirtPrintTop(bodyMm: BodyMm): number {
  return (SHIRT_NECK_DROP_MM * bodyMm.h) / REFERENCE_SHIRT_MM.h + COLLAR_TO_PRINT_MM;
}

export interface ToteDimensions {
  depth: number;
  hemHeight: number;
  handleHeight: number;
  /** Distance between the centers of a handle's two ends. */
  handleSpan: number;
  handleWidth: number;
  /** Distance from the opening to the top of the print area. */
  printTop: number;
}

/** Returns the millimeter dimensions that the tote drawing and the tote mesh share. */
export function getToteDimensions(bodyMm: BodyMm, printAreaMm: SizeMm): ToteDimensions {
  const depth = bodyMm.d ?? 0;
  const hemHeight = clampNumber(bodyMm.h * 0.08, 20, 30);
  return {
    depth,
    hemHeight,
    handleHeight: clampNumber(bodyMm.h * (depth > 0 ? 0.54 : 0.58), 110, 260),
    handleSpan: clampNumber(bodyMm.w * 0.38, 86, 170),
    handleWidth: clampNumber(bodyMm.w * 0.075, 19, depth > 0 ? 30 : 25),
    printTop: (bodyMm.h + hemHeight - printAreaMm.h) / 2,
  };
}
