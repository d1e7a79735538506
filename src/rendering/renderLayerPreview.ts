import { createDocument, isMaskTarget, type Layer } from '@surimono/document';
import { getVisualBounds } from '@surimono/renderer';
import type { DesignRenderer } from './DesignRenderer';

const EMPTY_DOCUMENT = createDocument({ width: 1, height: 1 });

/** Renders a layer alone, upright, opaque and unmasked, as a data URI whose longer side is `sidePx`. */
export async function renderLayerPreview(
  renderer: DesignRenderer,
  layer: Layer,
  { sidePx, signal }: { sidePx: number; signal: AbortSignal },
): Promise<string> {
  const unmaskedLayer = isMaskTarget(layer) ? { ...layer, maskSourceLayerId: null } : layer;
  const subject = { ...unmaskedLayer, rotation: 0, opacity: 1, hidden: false };
  if (subject.type === 'text') {
    await renderer.fonts.prepare([subject]);
  }
  const region = getVisualBounds(subject, renderer.fonts);
  return renderer.renderDataUri(
    { ...EMPTY_DOCUMENT, layers: [subject] },
    { region, scale: sidePx / Math.max(region.w, region.h), signal },
  );
}
