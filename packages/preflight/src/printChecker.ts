import {
  getMaskSourceId,
  listFillColors,
  type DesignDocument,
  type Layer,
} from '@surimono/document';
import { analyzeLayer, type LayerAnalysis } from './analyzeLayer';
import type { CheckContext } from './checks/checkContext';
import { checkBackgroundContrast, checkContrast } from './checks/contrast';
import { checkPlacement } from './checks/placement';
import { checkResolution } from './checks/resolution';
import { checkStrokes } from './checks/strokes';
import { checkGlyphs, checkTextSize } from './checks/text';
import { checkBackgroundTransparency, checkTransparency } from './checks/transparency';
import { checkWhiteBox } from './checks/whiteBox';
import { getAlpha } from './colors';
import type {
  PrintCheckerDependencies,
  PrintCheckResult,
  PrintConditions,
  PrintWarning,
} from './types';

const LAYER_CHECKS = [
  checkGlyphs,
  checkResolution,
  checkPlacement,
  checkWhiteBox,
  checkContrast,
  checkTransparency,
  checkTextSize,
  checkStrokes,
];
const BACKGROUND_CHECKS = [checkBackgroundContrast, checkBackgroundTransparency];

export interface PrintChecker {
  /**
   * Runs every print check. `yieldControl` is awaited before each unit of work; the caller can
   * pause the check there, or cancel it by rejecting.
   */
  checkDocument(
    document: DesignDocument,
    conditions: PrintConditions,
    yieldControl?: () => Promise<void>,
  ): Promise<PrintCheckResult>;
}

/** Returns each layer that puts ink on the product, with the layer that gives its outline. */
function listDrawnLayers({ layers }: DesignDocument) {
  const layersById = new Map<string | null, Layer>(layers.map(layer => [layer.id, layer]));
  const maskSourceIds = new Set(layers.map(getMaskSourceId));
  return layers
    .filter(layer => !layer.hidden && !maskSourceIds.has(layer.id))
    .map(layer => ({ layer, outlineLayer: layersById.get(getMaskSourceId(layer)) ?? layer }));
}

/** Returns a key that is unique within a result and stable across checks. */
export function getWarningKey({ code, layerId }: PrintWarning): string {
  return `${code}:${layerId ?? ''}`;
}

/** Creates a checker that renders only the layers that changed since an earlier check. */
export function createPrintChecker(dependencies: PrintCheckerDependencies): PrintChecker {
  const cache = new WeakMap<Layer, { documentSize: string; analysis: LayerAnalysis }>();

  async function getAnalysis(document: DesignDocument, layer: Layer, outlineLayer: Layer) {
    const documentSize = `${document.width}x${document.height}`;
    const entry = cache.get(layer);
    if (entry?.documentSize === documentSize && entry.analysis.outlineLayer === outlineLayer) {
      return entry.analysis;
    }
    const analysis = await analyzeLayer(dependencies, document, layer, outlineLayer);
    cache.set(layer, { documentSize, analysis });
    return analysis;
  }

  return {
    async checkDocument(document, conditions, yieldControl) {
      const analyses: LayerAnalysis[] = [];
      for (const { layer, outlineLayer } of listDrawnLayers(document)) {
        await yieldControl?.();
        analyses.push(await getAnalysis(document, layer, outlineLayer));
      }

      const context: CheckContext = { document, conditions, analyses };
      const warnings: PrintWarning[] = BACKGROUND_CHECKS.flatMap(check => check(context) ?? []);
      for (const analysis of analyses) {
        await yieldControl?.();
        warnings.unshift(...LAYER_CHECKS.flatMap(check => check(analysis, context) ?? []));
      }
      const hasBackground = listFillColors(document.background).some(color => getAlpha(color) > 0);
      return {
        isBlank: !hasBackground && !analyses.some(analysis => analysis.hasInkInside),
        // A mask that clips several layers is checked once for each.
        warnings: [...new Map(warnings.map(warning => [getWarningKey(warning), warning])).values()],
      };
    },
  };
}
