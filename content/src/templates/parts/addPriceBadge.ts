import type { ArtReference, Circle } from '../canvas/canvasTypes';
import type { TemplateCanvas } from '../canvas/TemplateCanvas';

/** Adds a tilted round `badge` with a price or a few words on it. */
export function addPriceBadge(
  canvas: TemplateCanvas,
  text: string,
  [x, y, radius]: Circle,
  { badge, fontId, textColor }: { badge: ArtReference; fontId: string; textColor: string },
): void {
  canvas.addArt(badge, [x - radius, y - radius, radius * 2, radius * 2]);
  canvas.addText(
    text,
    [x - radius * 0.68, y - radius * 0.53, radius * 1.36, radius * 1.06],
    fontId,
    textColor,
    { rotation: -8, lineHeight: 1.15 },
  );
}
