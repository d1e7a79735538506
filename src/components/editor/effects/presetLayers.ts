import type { EffectPreset } from '@surimono/contracts/effectPresets';
import {
  createLayer,
  getCenter,
  listFillColors,
  positionCrop,
  textEffectParametersSchema,
  type ImageLayer,
  type Layer,
  type TextEffectParameters,
  type TextLayer,
} from '@surimono/document';
import { colord } from 'colord';

export type EffectLayer = TextLayer | ImageLayer;

const NO_TEXT_EFFECT = textEffectParametersSchema.parse({});
const MIN_BRIGHTNESS_DIFFERENCE = 0.25;
const SAMPLE_FRAME = { id: 'sample', x: 0, y: 0, w: 100, h: 100 };
/** Finer dots would be invisible in a preview tile. */
const MIN_PREVIEW_CELL_SIZE = 0.06;

function getTextColor({ fill }: TextLayer) {
  return colord(listFillColors(fill)[0]!);
}

export function getPreviewBackdrop(layer: Layer): string {
  return layer.type === 'text' && getTextColor(layer).isLight() ? '#5B5A63' : '#DEDCE0';
}

/** Returns `color`, or black or white if the text would not be legible against it. */
export function ensureContrast(layer: TextLayer, color: string): string {
  const textColor = getTextColor(layer);
  if (Math.abs(textColor.brightness() - colord(color).brightness()) >= MIN_BRIGHTNESS_DIFFERENCE) {
    return color;
  }
  return textColor.isLight() ? '#141316' : '#FFFFFF';
}

/** Keeps the part of a preset that touches the glyphs distinct from their fill. */
function adaptToText(layer: TextLayer, parameters: TextEffectParameters): TextEffectParameters {
  const {
    hollow,
    label,
    strokes: [innerStroke, ...outerStrokes],
  } = parameters;
  if (hollow) {
    return parameters;
  }
  return innerStroke
    ? {
        ...parameters,
        strokes: [
          { ...innerStroke, color: ensureContrast(layer, innerStroke.color) },
          ...outerStrokes,
        ],
      }
    : { ...parameters, label: label && { ...label, color: ensureContrast(layer, label.color) } };
}

/**
 * Applies a preset of the layer's kind, or removes the effect when given none. An image keeps the
 * adjustments, outline and shadow that the member set, unless the preset has its own.
 */
export function applyPreset(
  layer: EffectLayer,
  preset: EffectPreset | undefined,
  previousPreset?: EffectPreset,
): EffectLayer {
  const presetKey = preset?.key ?? null;
  if (layer.type === 'text') {
    const parameters =
      preset?.kind === 'text' ? adaptToText(layer, preset.parameters) : NO_TEXT_EFFECT;
    return { ...layer, textEffect: presetKey, textEffectParameters: parameters };
  }
  const listSetFields = (source?: EffectPreset) =>
    Object.entries(source?.parameters ?? {}).filter(([, value]) => value);
  const clearedFields = listSetFields(previousPreset).map(([name, value]) => [
    name,
    typeof value === 'number' ? 0 : null,
  ]);
  return {
    ...layer,
    imageEffect: presetKey,
    imageEffectParameters: {
      ...layer.imageEffectParameters,
      ...Object.fromEntries(clearedFields),
      filter: null,
      intensity: 1,
      ...Object.fromEntries(listSetFields(preset)),
    },
  };
}

/** Returns a small layer without effects: the first letters of a text, or a square of an image. */
export function createSampleLayer(layer: EffectLayer): EffectLayer {
  if (layer.type === 'text') {
    const text =
      layer.text
        .match(/[\p{L}\p{N}]/gu)
        ?.slice(0, 2)
        .join('') ?? 'Aa';
    return createLayer('text', { ...SAMPLE_FRAME, text, fontId: layer.fontId, fill: layer.fill });
  }
  const { crop, w, h, imageRef, flipX, flipY, removesWhite, whitePoint } = layer;
  const side = Math.min(w, h);
  const squareCrop = positionCrop(
    { w: crop.w * (side / w), h: crop.h * (side / h) },
    getCenter(crop),
  );
  return createLayer('image', {
    ...SAMPLE_FRAME,
    imageRef,
    flipX,
    flipY,
    removesWhite,
    whitePoint,
    crop: squareCrop,
  });
}

/** Returns `sample` as a tile shows it with `preset`. */
export function createPreviewLayer(sample: EffectLayer, preset: EffectPreset): EffectLayer {
  const layer = applyPreset(sample, preset);
  if (layer.type === 'text' || layer.imageEffectParameters.filter?.type !== 'halftone') {
    return layer;
  }
  const { filter } = layer.imageEffectParameters;
  const cellSize = Math.max(filter.cellSize, MIN_PREVIEW_CELL_SIZE);
  return {
    ...layer,
    imageEffectParameters: { ...layer.imageEffectParameters, filter: { ...filter, cellSize } },
  };
}
