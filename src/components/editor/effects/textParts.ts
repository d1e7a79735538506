import {
  textEffectParametersSchema,
  type TextEffectParameters,
  type TextLayer,
} from '@surimono/document';
import { ensureContrast } from './presetLayers';

export const TEXT_PART_KINDS = ['strokes', 'extrusion', 'shadows', 'label'] as const;

export type TextPartKind = (typeof TEXT_PART_KINDS)[number];

/** One adjustable piece of a text effect. `index` is 0 for the kinds that occur once. */
export interface TextPart {
  kind: TextPartKind;
  index: number;
}

const STROKE_COLORS = ['#FF4F9A', '#FFD83D', '#5B4BFF', '#141316'];

export function countTextParts(parameters: TextEffectParameters, kind: TextPartKind): number {
  return [parameters[kind] ?? []].flat().length;
}

export function listTextParts(parameters: TextEffectParameters): TextPart[] {
  return TEXT_PART_KINDS.flatMap(kind =>
    Array.from({ length: countTextParts(parameters, kind) }, (_, index) => ({ kind, index })),
  );
}

/** Returns the layer's effect with one more part of `kind`, or null if it cannot have another. */
export function addTextPart(layer: TextLayer, kind: TextPartKind): TextEffectParameters | null {
  const parameters = layer.textEffectParameters;
  const { strokes, shadows } = parameters;
  const strokeColor = STROKE_COLORS[strokes.length % STROKE_COLORS.length]!;
  const additions: Omit<TextEffectParameters, 'hollow'> = {
    strokes: [
      ...strokes,
      {
        color: strokes.length === 0 ? ensureContrast(layer, strokeColor) : strokeColor,
        width: 0.06,
      },
    ],
    shadows: [...shadows, { color: '#00000073', offsetX: 0.05, offsetY: 0.07, blur: 0.04 }],
    extrusion: parameters.extrusion ? null : { color: '#5B4BFF', offsetX: 0.1, offsetY: 0.1 },
    label: parameters.label
      ? null
      : { color: ensureContrast(layer, '#FFB020'), padding: 0.2, radius: 0.1 },
  };
  const extended = { ...parameters, [kind]: additions[kind] };
  return additions[kind] && textEffectParametersSchema.safeParse(extended).success
    ? extended
    : null;
}

export function removeTextPart(
  parameters: TextEffectParameters,
  { kind, index }: TextPart,
): TextEffectParameters {
  const value = parameters[kind];
  const remaining = {
    ...parameters,
    [kind]: Array.isArray(value) ? value.filter((_, itemIndex) => itemIndex !== index) : null,
  };
  return { ...remaining, hollow: remaining.hollow && canBeHollow(remaining) };
}

/** Hollow text needs something around its glyphs to be visible. */
export function canBeHollow(parameters: TextEffectParameters): boolean {
  return listTextParts(parameters).some(part => part.kind !== 'label');
}
