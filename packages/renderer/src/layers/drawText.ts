import type { Rect, TextLayer } from '@surimono/document';
import type { TextLayout } from '@surimono/typography';
import { beginGroup } from '../beginGroup';
import type { DrawContext } from '../drawContext';
import { drawTextLabel, drawTextUnderlays } from '../effects/textEffects';
import { createColorPaint, createFillPaint, createPaint } from '../paints';
import { getPath } from '../pathCache';
import { BLEND_DESTINATION_OUT } from '../skiaEnums';

/** Draws a text layer with its effects, all of which `bounds` contains. */
export function drawText(
  context: DrawContext,
  layer: TextLayer,
  layout: TextLayout,
  bounds: Rect,
): void {
  if (!layout.inkBounds) {
    return;
  }
  const { canvas } = context;
  const effect = layer.textEffectParameters;
  const glyphPath = getPath(context, layout.pathData);
  const emojiParts = layout.colorLayers.map(({ pathData, color }) => ({
    path: getPath(context, pathData),
    color,
  }));
  const geometry = { layout, bounds, paths: [glyphPath, ...emojiParts.map(part => part.path)] };

  if (effect.label) {
    const isCurved = layer.arc !== 0 && layer.writingMode === 'horizontal';
    drawTextLabel(context, geometry, effect.label, isCurved);
  }
  if (effect.hollow) {
    beginGroup(context, bounds);
    drawTextUnderlays(context, geometry, effect);
    const eraser = createPaint(context);
    eraser.setBlendMode(BLEND_DESTINATION_OUT);
    canvas.drawPath(glyphPath, eraser);
    canvas.restore();
  } else {
    drawTextUnderlays(context, geometry, effect);
    canvas.drawPath(glyphPath, createFillPaint(context, layer.fill, layout.inkBounds));
  }
  emojiParts.forEach(({ path, color }) => canvas.drawPath(path, createColorPaint(context, color)));
}
