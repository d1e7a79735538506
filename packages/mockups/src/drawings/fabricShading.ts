import { getBrightness, isDarkColor } from '../colors';
import type { MockupPath } from '../types';
import type { PathBuilder, ShadingBand } from './PathBuilder';

export const SHADOW_COLOR = '#0E0C16';

/** Folds show as shadows on light fabric and as highlights on dark fabric. */
export function createFabricShading(
  builder: PathBuilder,
  color: string,
  shadows: readonly ShadingBand[],
  highlights: readonly ShadingBand[],
): MockupPath[] {
  const brightness = getBrightness(color);
  return [
    ...builder.createShading(highlights, '#FFFFFF', 0.085 + 0.04 * brightness),
    ...builder.createShading(
      shadows,
      isDarkColor(color) ? '#000000' : SHADOW_COLOR,
      0.235 + 0.3 * (1 - brightness) ** 2,
    ),
  ];
}

/** Returns a line that is darker than light fabric and lighter than dark fabric. */
export function createSeam(
  builder: PathBuilder,
  color: string,
  data: string,
  strength: number,
  width: number,
): MockupPath {
  const seamColor = isDarkColor(color) ? '#FFFFFF' : SHADOW_COLOR;
  return builder.createStroke(data, seamColor, 0.16 * strength, width);
}
