import type { TextLayer } from '@surimono/document';
import { LineBreaker } from 'linebreak';
import type { FontRegistry, ResolvedGrapheme } from '../fonts/fontRegistry';
import { createRegistryCache } from '../registryCache';
import { joinText, type Cluster } from './cluster';
import { markPunctuationBlanks, violatesKinsoku } from './punctuation';
import { shapeHorizontal, type FontFeatures } from './shapeHorizontal';
import { shapeVertical } from './shapeVertical';

/** The size-independent part of a layout. */
export interface ShapedText {
  paragraphs: Cluster[][];
  missingCharacters: string[];
  isFontMissing: boolean;
}

const MAX_CACHED_CHARACTER_COUNT = 60_000;
const NO_LIGATURES: FontFeatures = { liga: false, clig: false };

const getCachedShaping = createRegistryCache<ShapedText>(
  MAX_CACHED_CHARACTER_COUNT,
  (_shapedText, key) => key.length,
);

function splitIntoParagraphs(graphemes: readonly ResolvedGrapheme[]): ResolvedGrapheme[][] {
  let paragraph: ResolvedGrapheme[] = [];
  const paragraphs = [paragraph];
  for (const grapheme of graphemes) {
    if (grapheme.text === '\n') {
      paragraph = [];
      paragraphs.push(paragraph);
    } else {
      paragraph.push(grapheme);
    }
  }
  return paragraphs;
}

/** Applies Unicode Standard Annex 14, and kinsoku for the marks that it omits, such as `～`. */
function markBreakOpportunities(clusters: readonly Cluster[]): void {
  const breaker = new LineBreaker(joinText(clusters));
  let opportunity = breaker.nextBreak();
  let offset = 0;
  let previous: Cluster | undefined;
  for (const cluster of clusters) {
    while (opportunity && opportunity.position < offset) {
      opportunity = breaker.nextBreak();
    }
    cluster.canBreakBefore =
      opportunity?.position === offset && !!previous && !violatesKinsoku(previous, cluster);
    previous = cluster;
    offset += cluster.text.length;
  }
}

/** Shapes the text of `layer` into clusters in em units. The result is cached. */
export function shapeText(layer: TextLayer, fonts: FontRegistry): ShapedText {
  const isVertical = layer.writingMode === 'vertical';
  // A ligature can be neither spaced nor bent.
  const usesLigatures = layer.letterSpacing === 0 && (isVertical || layer.arc === 0);
  const key = [layer.fontId, isVertical, usesLigatures, layer.text].join('\n');
  return getCachedShaping(fonts, key, () => {
    const { graphemes, missingCharacters, isFontMissing } = fonts.resolveFonts(layer);
    const shapeParagraph = isVertical ? shapeVertical : shapeHorizontal;
    const paragraphs = splitIntoParagraphs(graphemes).map(paragraph => {
      const clusters = shapeParagraph(paragraph, usesLigatures ? {} : NO_LIGATURES);
      markBreakOpportunities(clusters);
      markPunctuationBlanks(clusters, isVertical);
      return clusters;
    });
    return { paragraphs, missingCharacters, isFontMissing };
  });
}
