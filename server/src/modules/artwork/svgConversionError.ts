type SvgConversionErrorCode = 'svg_invalid' | 'svg_unsupported_feature' | 'svg_too_large';

/** A fault in the SVG file. `message` names the cause and can be shown to the operator. */
export class SvgConversionError extends Error {
  constructor(
    readonly code: SvgConversionErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'SvgConversionError';
  }
}

export function createInvalidSvgError(reason: string): SvgConversionError {
  return new SvgConversionError('svg_invalid', `Invalid SVG: ${reason}`);
}

export function createUnsupportedFeatureError(feature: string): SvgConversionError {
  return new SvgConversionError('svg_unsupported_feature', `Unsupported SVG feature: ${feature}`);
}

export function assertWithinLimit(value: number, limit: number, unit: string): void {
  if (value > limit) {
    throw new SvgConversionError('svg_too_large', `SVG exceeds the limit of ${limit} ${unit}`);
  }
}
