import { listFillColors, mapLayers, type Layer } from '@surimono/document';
import {
  getAlpha,
  getLightness,
  listInkColors,
  mapFillColors,
  mapLayerColors,
  removeAlpha,
} from '../colors';
import {
  getSampleRatio,
  isSemiTransparent,
  MAX_SEMI_TRANSPARENT_RATIO,
  MIN_INK_ALPHA,
  SOLID_INK_ALPHA,
  type InkSample,
} from '../inkMap';
import type { PrintConditions, PrintWarning } from '../types';
import {
  createCoverageReader,
  getBackgroundAlpha,
  type CheckContext,
  type LayerCheck,
} from './checkContext';

/** Fabric below this CIELAB lightness is printed over a white underbase. */
const DARK_FABRIC_LIGHTNESS = 50;

function isDarkFabric({ isFabric, productColor }: PrintConditions): boolean {
  return isFabric && productColor !== null && getLightness(productColor) < DARK_FABRIC_LIGHTNESS;
}

/** Removes all transparency and blurred shadows. */
function makeLayerOpaque(translucentLayer: Layer): Layer {
  const layer = mapLayerColors({ ...translucentLayer, opacity: 1 }, removeAlpha);
  switch (layer.type) {
    case 'text': {
      const effects = layer.textEffectParameters;
      const shadows = effects.shadows.filter(shadow => shadow.blur === 0);
      return { ...layer, textEffectParameters: { ...effects, shadows } };
    }
    case 'image': {
      const effects = layer.imageEffectParameters;
      const shadow = effects.shadow?.blur === 0 ? effects.shadow : null;
      return { ...layer, binarizesAlpha: true, imageEffectParameters: { ...effects, shadow } };
    }
    case 'illustration': {
      const paths = layer.artwork.paths.map(path => ({ ...path, opacity: undefined }));
      return { ...layer, artwork: { ...layer.artwork, paths } };
    }
    default:
      return layer;
  }
}

/** Warns about semi-transparent ink that has no solid ink under or over it. */
export const checkTransparency: LayerCheck = (analysis, context) => {
  const { layer, outlineLayer, ink, hasInkInside, hasTranslucentAreas } = analysis;
  if (!ink || !hasInkInside || !isDarkFabric(context.conditions)) {
    return null;
  }
  // Thin strokes have no smooth samples, so uniform transparency is read from the layer's fields.
  const colorAlphas = layer.type === 'image' ? [1] : listInkColors(layer).map(getAlpha);
  const peakAlpha = layer.opacity * Math.max(...colorAlphas);
  const getInkAlpha = (sample: InkSample) =>
    hasTranslucentAreas && sample.isSmooth ? sample.alpha : peakAlpha;
  if (!ink.samples.some(sample => isSemiTransparent(getInkAlpha(sample)))) {
    return null;
  }
  const getOtherCoverage = createCoverageReader(ink, context);
  const semiTransparentRatio = getSampleRatio(ink.samples, sample =>
    isSemiTransparent(1 - (1 - getInkAlpha(sample)) * (1 - getOtherCoverage(sample))),
  );
  if (semiTransparentRatio <= MAX_SEMI_TRANSPARENT_RATIO) {
    return null;
  }
  // Translucent paths over an illustration's own solid ink are shading, and must stay as they are.
  const isCausedByOpacity =
    isSemiTransparent(layer.opacity) &&
    getSampleRatio(ink.samples, sample => isSemiTransparent(getInkAlpha(sample) / layer.opacity)) <=
      MAX_SEMI_TRANSPARENT_RATIO;
  return {
    code: 'semi_transparent',
    layerId: layer.id,
    fix: checkedDocument =>
      mapLayers(checkedDocument, [layer.id, outlineLayer.id], target =>
        isCausedByOpacity ? { ...target, opacity: 1 } : makeLayerOpaque(target),
      ),
  };
};

export function checkBackgroundTransparency({
  document,
  conditions,
}: CheckContext): PrintWarning | null {
  const { background } = document;
  if (
    !background ||
    !isDarkFabric(conditions) ||
    getBackgroundAlpha(document) >= SOLID_INK_ALPHA ||
    listFillColors(background).every(color => getAlpha(color) < MIN_INK_ALPHA)
  ) {
    return null;
  }
  return {
    code: 'semi_transparent',
    layerId: null,
    fix: checkedDocument => ({
      ...checkedDocument,
      background: mapFillColors(background, removeAlpha),
    }),
  };
}
