import type { DesignDocument, Layer, Rect } from '@surimono/document';
import type { FontRegistry } from '@surimono/typography';

/** Unpremultiplied RGBA bytes in row-major order. */
export interface Pixels {
  data: ArrayLike<number>;
  width: number;
  height: number;
}

/** The renderer's functions that the checks use. */
export interface PrintCheckerDependencies {
  fonts: FontRegistry;
  /** Returns the document bounds of `layer` with its effects. Its fonts are prepared. */
  getVisualBounds(layer: Layer): Rect;
  renderPixels(
    document: DesignDocument,
    options: { region: Rect; scale: number; layerIds: readonly string[] },
  ): Promise<Pixels>;
}

/** The properties of a product variant that decide how a design prints. */
export interface PrintConditions {
  /** Null for a clear material. */
  productColor: string | null;
  isFabric: boolean;
  minTextSizeMm: number;
  minStrokeWidthMm: number;
}

export type PrintFix = (document: DesignDocument) => DesignDocument;

export type PrintWarning = {
  /** Null for the document's background. */
  layerId: string | null;
  /** Returns the checked document without this fault. Null when there is no automatic fix. */
  fix: PrintFix | null;
} & (
  | { code: 'low_resolution'; dpi: number; minimumDpi: number }
  | { code: 'clipped'; isOutside: boolean }
  | { code: 'short_bleed' }
  | { code: 'semi_transparent' }
  | { code: 'white_box' }
  | { code: 'low_contrast' }
  | { code: 'small_text'; sizePt: number; minimumSizePt: number }
  | { code: 'thin_stroke'; widthMm: number; minimumWidthMm: number }
  | { code: 'missing_glyph'; characters: string[] }
);

export interface PrintCheckResult {
  /** True when no ink falls inside the print area. */
  isBlank: boolean;
  /** Topmost layer first, the background last. */
  warnings: PrintWarning[];
}
