import type { SizeMm } from '@surimono/document';
import { colord } from 'colord';
import { DEFAULT_SKIN_TONE } from './colors';
import type { BodyMm, ProductAppearance } from './types';

interface VariantFields {
  bodyMm: BodyMm;
  printAreaMm: SizeMm;
  /** Has an alpha below 1 for a clear material. */
  colourHex: string;
}

/** Returns how a catalog variant looks. `skinTone` applies to tattoo stickers only. */
export function getProductAppearance(
  { type }: Pick<ProductAppearance, 'type'>,
  { bodyMm, printAreaMm, colourHex }: VariantFields,
  skinTone: string = DEFAULT_SKIN_TONE,
): ProductAppearance {
  const materialColor = colord(colourHex).alpha() < 1 ? null : colourHex.slice(0, 7);
  return { type, bodyMm, printAreaMm, color: type === 'tattoo' ? skinTone : materialColor };
}
