import {
  centerLayer,
  convertMmToPx,
  convertPxToMm,
  getCenter,
  getQrCodeModules,
  mapLayers,
  scaleLayer,
  type IllustrationLayer,
  type Layer,
  type ShapeLayer,
} from '@surimono/document';
import { THRESHOLD_EPSILON, type LayerCheck } from './checkContext';

/** The document schema's limit on a relative effect length. */
const MAX_EFFECT_WIDTH = 4;

/** Receives and returns a line width in document pixels. */
type WidthMapper = (widthPx: number) => number;

function mapShapeWidths(layer: ShapeLayer, mapWidth: WidthMapper): ShapeLayer {
  if (layer.shape === 'qrCode') {
    const moduleSize = Math.min(layer.w, layer.h) / getQrCodeModules(layer.url).length;
    return scaleLayer(layer, mapWidth(moduleSize) / moduleSize);
  }
  if (layer.stroke) {
    return { ...layer, stroke: { ...layer.stroke, width: mapWidth(layer.stroke.width) } };
  }
  return centerLayer({ ...layer, w: mapWidth(layer.w), h: mapWidth(layer.h) }, getCenter(layer));
}

function mapArtworkWidths(layer: IllustrationLayer, mapWidth: WidthMapper): IllustrationLayer {
  const { artwork, tiling } = layer;
  const scale = tiling
    ? tiling.tileWidth / artwork.width
    : Math.min(layer.w / artwork.width, layer.h / artwork.height);
  const paths = artwork.paths.map(path =>
    path.stroke
      ? { ...path, stroke: { ...path.stroke, width: mapWidth(path.stroke.width * scale) / scale } }
      : path,
  );
  return { ...layer, artwork: { ...artwork, paths } };
}

/** Replaces the width of every line that `layer` draws. `fontSize` is the drawn size of text. */
function mapStrokeWidths(layer: Layer, fontSize: number, mapWidth: WidthMapper): Layer {
  const mapOutline = (outline: { color: string; width: number }, unitPx: number) =>
    outline.width === 0
      ? outline
      : {
          ...outline,
          width: Math.min(MAX_EFFECT_WIDTH, mapWidth(outline.width * unitPx) / unitPx),
        };
  switch (layer.type) {
    case 'text': {
      const effects = layer.textEffectParameters;
      const strokes = effects.strokes.map(stroke => mapOutline(stroke, fontSize));
      return { ...layer, textEffectParameters: { ...effects, strokes } };
    }
    case 'image': {
      const effects = layer.imageEffectParameters;
      const outline = effects.outline && mapOutline(effects.outline, Math.min(layer.w, layer.h));
      return { ...layer, imageEffectParameters: { ...effects, outline } };
    }
    case 'illustration':
      return mapArtworkWidths(layer, mapWidth);
    case 'shape':
      return mapShapeWidths(layer, mapWidth);
    case 'gradient':
      return layer;
  }
}

/** Warns when a layer's thinnest line is below the product's minimum. The fix widens its lines. */
export const checkStrokes: LayerCheck = (
  { layer, outlineLayer, textLayout, hasInkInside },
  { conditions: { minStrokeWidthMm } },
) => {
  // The effects of a text mask are not drawn.
  if (!hasInkInside || (layer !== outlineLayer && outlineLayer.type === 'text')) {
    return null;
  }
  const minimumWidthPx = convertMmToPx(minStrokeWidthMm);
  let thinnestWidthPx = Infinity;
  const fixedLayer = mapStrokeWidths(outlineLayer, textLayout?.fontSize ?? 0, widthPx => {
    thinnestWidthPx = Math.min(thinnestWidthPx, widthPx);
    return Math.max(widthPx, minimumWidthPx);
  });
  if (thinnestWidthPx + THRESHOLD_EPSILON >= minimumWidthPx) {
    return null;
  }
  return {
    code: 'thin_stroke',
    layerId: outlineLayer.id,
    widthMm: Math.floor(convertPxToMm(thinnestWidthPx) * 100 + THRESHOLD_EPSILON) / 100,
    minimumWidthMm: minStrokeWidthMm,
    fix: document => mapLayers(document, [outlineLayer.id], () => fixedLayer),
  };
};
