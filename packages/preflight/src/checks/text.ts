import {
  convertMmToPx,
  getCenter,
  POINTS_PER_INCH,
  PRINT_DPI,
  removeLayers,
  scaleLayer,
  transformLayers,
  updateLayer,
} from '@surimono/document';
import { THRESHOLD_EPSILON, type LayerCheck } from './checkContext';

function convertPxToPoints(lengthPx: number): number {
  return (lengthPx / PRINT_DPI) * POINTS_PER_INCH;
}

/** Warns when the drawn font size is below the product's minimum. The fix enlarges the layer. */
export const checkTextSize: LayerCheck = (
  { outlineLayer, textLayout, hasInkInside },
  { conditions },
) => {
  if (!textLayout || !hasInkInside) {
    return null;
  }
  // Both sizes are compared as they are shown, to a tenth of a point.
  const exactSizePt = convertPxToPoints(textLayout.fontSize);
  const sizePt = Math.floor(exactSizePt * 10 + THRESHOLD_EPSILON) / 10;
  const minimumSizePt =
    Math.round(convertPxToPoints(convertMmToPx(conditions.minTextSizeMm)) * 10) / 10;
  if (sizePt >= minimumSizePt) {
    return null;
  }
  return {
    code: 'small_text',
    layerId: outlineLayer.id,
    sizePt,
    minimumSizePt,
    fix: document =>
      transformLayers(document, [outlineLayer.id], target =>
        scaleLayer(target, minimumSizePt / exactSizePt, getCenter(outlineLayer)),
      ),
  };
};

/** Warns about characters that no bundled font has. The fix deletes them. */
export const checkGlyphs: LayerCheck = ({ outlineLayer, textLayout }) => {
  if (outlineLayer.type !== 'text' || !textLayout?.missingCharacters.length) {
    return null;
  }
  const characters = [...textLayout.missingCharacters];
  const text = characters.reduce(
    (remainingText, character) => remainingText.split(character).join(''),
    outlineLayer.text,
  );
  return {
    code: 'missing_glyph',
    layerId: outlineLayer.id,
    characters,
    fix: document =>
      text.trim() === ''
        ? removeLayers(document, [outlineLayer.id])
        : updateLayer(document, outlineLayer.id, { text }),
  };
};
