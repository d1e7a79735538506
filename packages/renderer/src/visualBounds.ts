import {
  getCenter,
  getFrameCorners,
  getPointBounds,
  inflateRect,
  rotatePoint,
  uniteRects,
  type ImageEffectParameters,
  type ImageLayer,
  type Layer,
  type Rect,
  type TextLayer,
} from '@surimono/document';
import { layoutText, type FontRegistry } from '@surimono/typography';
import { getTotalStrokeWidth } from './effects/textEffects';
import { SHAPE_MITER_LIMIT } from './layers/drawShape';
import { BLUR_EXTENT_SIGMAS } from './paints';
import { getLocalRect, getShorterSide, translateRect } from './rects';

type Shadow = NonNullable<ImageEffectParameters['shadow']>;

function getShadowBounds(casterBounds: Rect, shadow: Shadow, unitPx: number): Rect {
  return inflateRect(
    translateRect(casterBounds, shadow.offsetX * unitPx, shadow.offsetY * unitPx),
    BLUR_EXTENT_SIGMAS * shadow.blur * unitPx,
  );
}

function getTextBounds(layer: TextLayer, fonts: FontRegistry): Rect {
  const { inkBounds, lines, fontSize } = layoutText(layer, fonts);
  const { strokes, shadows, extrusion, label } = layer.textEffectParameters;
  const outlinedBounds = inflateRect(
    inkBounds ?? getLocalRect(layer),
    getTotalStrokeWidth(strokes) * fontSize,
  );
  const bodyBounds = extrusion
    ? uniteRects([
        outlinedBounds,
        translateRect(outlinedBounds, extrusion.offsetX * fontSize, extrusion.offsetY * fontSize),
      ])
    : outlinedBounds;
  // The square ends of a curved label are not axis-aligned.
  const labelMargin = (label?.padding ?? 0) * fontSize + (layer.arc === 0 ? 0 : fontSize / 2);
  return uniteRects([
    bodyBounds,
    ...shadows.map(shadow => getShadowBounds(bodyBounds, shadow, fontSize)),
    ...(label ? lines : []).map(line =>
      inflateRect(line.box, labelMargin * (layer.arc === 0 ? 1 : Math.SQRT2)),
    ),
  ]);
}

function getImageBounds(layer: ImageLayer): Rect {
  const { outline, shadow } = layer.imageEffectParameters;
  const unitPx = getShorterSide(layer);
  const bodyBounds = inflateRect(getLocalRect(layer), (outline?.width ?? 0) * unitPx);
  return shadow
    ? uniteRects([bodyBounds, getShadowBounds(bodyBounds, shadow, unitPx)])
    : bodyBounds;
}

/** Returns the bounds of everything that `layer` draws, in its frame before flip and rotation. */
export function getLocalVisualBounds(layer: Layer, fonts: FontRegistry): Rect {
  switch (layer.type) {
    case 'text':
      return getTextBounds(layer, fonts);
    case 'image':
      return getImageBounds(layer);
    case 'shape': {
      const hasAcuteCorners = !['rectangle', 'ellipse', 'line'].includes(layer.shape);
      const halfWidth = (layer.stroke?.width ?? 0) / 2;
      return inflateRect(
        getLocalRect(layer),
        halfWidth * (hasAcuteCorners ? SHAPE_MITER_LIMIT : 1),
      );
    }
    default:
      return getLocalRect(layer);
  }
}

/**
 * Returns axis-aligned document bounds that contain `layer` with its strokes, shadows and other
 * effects. The fonts of a text layer must be prepared.
 */
export function getVisualBounds(layer: Layer, fonts: FontRegistry): Rect {
  const { x, y, w, h } = getLocalVisualBounds(layer, fonts);
  const corners = getFrameCorners({
    x: layer.x + (layer.flipX ? layer.w - x - w : x),
    y: layer.y + (layer.flipY ? layer.h - y - h : y),
    w,
    h,
    rotation: 0,
  });
  const center = getCenter(layer);
  return getPointBounds(corners.map(corner => rotatePoint(corner, center, layer.rotation)));
}
