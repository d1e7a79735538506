import type { Rect, SizeMm } from '@surimono/document';

export interface BodyMm extends SizeMm {
  /** Depth of the gusset; 0 or absent for a flat product. */
  d?: number | null;
}

export interface ProductAppearance {
  type: 'tshirt' | 'tote' | 'tattoo' | 'polybag';
  bodyMm: BodyMm;
  printAreaMm: SizeMm;
  /** `#RRGGBB`, or null for clear film. For a tattoo sticker, the skin tone. */
  color: string | null;
}

/** A nonzero fill, or a stroke with round caps and joins when `strokeWidth` is present. */
export interface MockupPath {
  data: string;
  color: string;
  opacity: number;
  strokeWidth?: number;
}

/** A square picture of a product. All coordinates are millimeters. */
export interface Mockup {
  sizeMm: number;
  bounds: Rect;
  printArea: Rect;
  /** The color behind the ink. */
  surfaceColor: string;
  /** Drawn under the artwork. */
  basePaths: MockupPath[];
  /** Drawn over the artwork, so that the print shares the product's folds. */
  shadingPaths: MockupPath[];
}
