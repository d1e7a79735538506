import {
  clampNumber,
  convertMmToPx,
  listFillColors,
  mapLayers,
  type Layer,
} from '@surimono/document';
import type { LayerAnalysis } from '../analyzeLayer';
import {
  getAlpha,
  getColorDifference,
  getLightness,
  listInkColors,
  mapLayerColors,
  setLightness,
} from '../colors';
import { getSampleRatio, MIN_INK_ALPHA, type InkSample } from '../inkMap';
import type { PrintWarning } from '../types';
import { createCoverageReader, type CheckContext, type LayerCheck } from './checkContext';

/** The CIEDE2000 difference below which ink is hard to see on the product. */
const MIN_COLOR_DIFFERENCE = 18;
/** The share of an image's ink that must differ from the product for it to be visible. */
const MIN_DISTINCT_RATIO = 0.02;
/** The share of a layer's ink that may lie directly on a product of a similar color. */
const MAX_EXPOSED_RATIO = 0.25;
const MIN_OUTLINE_WIDTH_MM = 1.5;
const MIN_OUTLINE_WIDTH_RATIO = 0.02;

function areColorsIndistinct(colors: readonly string[], productColor: string): boolean {
  const inkColors = colors.filter(color => getAlpha(color) >= MIN_INK_ALPHA);
  return (
    inkColors.length > 0 &&
    inkColors.every(color => getColorDifference(color, productColor) < MIN_COLOR_DIFFERENCE)
  );
}

function areSamplesIndistinct(samples: readonly InkSample[], productColor: string): boolean {
  let distinctCount = 0;
  // Exits after a few samples for a typical photograph.
  return samples.every(({ color }) => {
    distinctCount += Number(getColorDifference(color, productColor) >= MIN_COLOR_DIFFERENCE);
    return distinctCount < samples.length * MIN_DISTINCT_RATIO;
  });
}

function isLayerIndistinct({ layer, ink, textLayout }: LayerAnalysis, productColor: string) {
  if (layer.type === 'image') {
    return areSamplesIndistinct(ink?.samples ?? [], productColor);
  }
  const isOnlyEmoji = layer.type === 'text' && textLayout?.pathData === '';
  return !isOnlyEmoji && areColorsIndistinct(listInkColors(layer), productColor);
}

/** Outlines an image; gives any other layer the same hues at the opposite lightness. */
function increaseContrast(layer: Layer, productColor: string, minStrokeWidthMm: number): Layer {
  const isDarkProduct = getLightness(productColor) < 50;
  if (layer.type === 'image') {
    const widthPx = convertMmToPx(Math.max(MIN_OUTLINE_WIDTH_MM, minStrokeWidthMm));
    const outline = {
      color: isDarkProduct ? '#FFFFFF' : '#141316',
      width: clampNumber(widthPx / Math.min(layer.w, layer.h), MIN_OUTLINE_WIDTH_RATIO, 1),
    };
    return { ...layer, imageEffectParameters: { ...layer.imageEffectParameters, outline } };
  }
  const invertLightness = (color: string) => {
    const lightness = getLightness(color);
    return setLightness(
      color,
      isDarkProduct ? Math.min(100, 104 - lightness / 3) : 40 - lightness / 3,
    );
  };
  // A label or outline keeps its color, or the recolored text would vanish into it.
  const isHollowText = layer.type === 'text' && layer.textEffectParameters.hollow;
  return mapLayerColors(layer, invertLightness, isHollowText ? invertLightness : color => color);
}

/** Warns when all of a layer's colors are close to the product's and no other ink backs it. */
export const checkContrast: LayerCheck = (analysis, context) => {
  const { layer, outlineLayer, ink, hasInkInside } = analysis;
  const { productColor, minStrokeWidthMm } = context.conditions;
  if (!ink || !hasInkInside || !productColor || !isLayerIndistinct(analysis, productColor)) {
    return null;
  }
  const getOtherCoverage = createCoverageReader(ink, context);
  if (getSampleRatio(ink.samples, sample => getOtherCoverage(sample) < 0.5) <= MAX_EXPOSED_RATIO) {
    return null;
  }
  const isMaskedImage = layer.type === 'image' && layer !== outlineLayer;
  return {
    code: 'low_contrast',
    layerId: layer.id,
    fix: isMaskedImage
      ? null
      : checkedDocument =>
          mapLayers(checkedDocument, [layer.id], target =>
            increaseContrast(target, productColor, minStrokeWidthMm),
          ),
  };
};

export function checkBackgroundContrast({
  document,
  conditions,
}: CheckContext): PrintWarning | null {
  return conditions.productColor &&
    areColorsIndistinct(listFillColors(document.background), conditions.productColor)
    ? {
        code: 'low_contrast',
        layerId: null,
        fix: checkedDocument => ({ ...checkedDocument, background: null }),
      }
    : null;
}
