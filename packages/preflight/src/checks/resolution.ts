import {
  getCenter,
  getDocumentRect,
  getFrameBounds,
  intersectRects,
  PRINT_DPI,
  scaleLayer,
  transformLayers,
} from '@surimono/document';
import { THRESHOLD_EPSILON, type LayerCheck } from './checkContext';

/** The lowest resolution at which an image prints sharply. */
export const MIN_IMAGE_DPI = 150;

/** Warns when the cropped image has too few pixels for its frame. The fix shrinks it. */
export const checkResolution: LayerCheck = ({ layer, outlineLayer }, context) => {
  if (layer.type !== 'image' || layer.sourceSize === null) {
    return null;
  }
  const dpi =
    PRINT_DPI *
    Math.min(
      (layer.sourceSize.width * layer.crop.w) / layer.w,
      (layer.sourceSize.height * layer.crop.h) / layer.h,
    );
  const roundedDpi = Math.floor(dpi + THRESHOLD_EPSILON);
  if (roundedDpi >= MIN_IMAGE_DPI) {
    return null;
  }
  const origin = getCenter(
    intersectRects(getFrameBounds(outlineLayer), getDocumentRect(context.document)) ?? outlineLayer,
  );
  return {
    code: 'low_resolution',
    layerId: layer.id,
    dpi: roundedDpi,
    minimumDpi: MIN_IMAGE_DPI,
    fix: document =>
      transformLayers(document, [outlineLayer.id], target =>
        scaleLayer(target, dpi / MIN_IMAGE_DPI, origin),
      ),
  };
};
