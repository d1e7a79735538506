import type { Cluster } from '../shaping/cluster';
import { isPhraseBoundary } from '../shaping/phraseBoundaries';
import { getPunctuationOverlap, violatesKinsoku } from '../shaping/punctuation';

export interface LineItem {
  cluster: Cluster;
  /** The distance from the line's start to the cluster's origin, in em units. */
  offset: number;
}

export interface Line {
  items: LineItem[];
  /** In em units, without the blank halves of punctuation at either end. */
  length: number;
  /** Whether the line ends inside a word that is longer than the maximum length. */
  endsInsideWord: boolean;
}

/** Lengths are in em units. */
interface BreakOptions {
  maxLength: number;
  letterSpacing: number;
  /** Whether a line ends early rather than inside a Japanese phrase. */
  preservesPhrases: boolean;
}

/** The fraction of `maxLength` that a line keeps when it ends early for a phrase. */
const MIN_PHRASE_LINE_FILL = 0.4;

/** Absorbs rounding, so that text never wraps in a frame that was fitted to it. */
export const LENGTH_TOLERANCE_EM = 1e-3;

function getEndOffset(item: LineItem | undefined): number {
  return item ? item.offset + item.cluster.advance - item.cluster.trailingBlank : 0;
}

function getNextOffset(previous: LineItem | undefined, next: Cluster, letterSpacing: number) {
  if (!previous) {
    return -next.leadingBlank;
  }
  const { cluster, offset } = previous;
  const spacing = cluster.advance > 0 ? letterSpacing : 0;
  return offset + Math.max(0, cluster.advance + spacing - getPunctuationOverlap(cluster, next));
}

/**
 * Returns how many of `items` stay on the line, given that the last one does not fit. In order of
 * preference, the break is at a phrase boundary, at a break opportunity, or inside a word.
 */
function findBreakIndex(
  items: readonly LineItem[],
  { maxLength, preservesPhrases }: BreakOptions,
): number {
  const minPhraseOffset = preservesPhrases ? maxLength * MIN_PHRASE_LINE_FILL : Infinity;
  let opportunityIndex: number | undefined;
  let forcedBreakIndex: number | undefined;
  for (let index = items.length - 1; index > 0; index--) {
    const previous = items[index - 1]?.cluster;
    const next = items[index];
    if (!previous || !next || (opportunityIndex !== undefined && next.offset < minPhraseOffset)) {
      break;
    }
    if (next.cluster.canBreakBefore) {
      if (isPhraseBoundary(previous.text, next.cluster.text)) {
        return index;
      }
      opportunityIndex ??= index;
    } else if (!violatesKinsoku(previous, next.cluster)) {
      forcedBreakIndex ??= index;
    }
  }
  return opportunityIndex ?? forcedBreakIndex ?? items.length - 1;
}

/** Trailing spaces are dropped, so that they affect neither alignment nor overflow. */
function createLine(items: LineItem[], nextCluster: Cluster | undefined): Line {
  while (items[items.length - 1]?.cluster.isWhitespace) {
    items.pop();
  }
  return {
    items,
    length: getEndOffset(items[items.length - 1]),
    endsInsideWord: nextCluster?.canBreakBefore === false,
  };
}

function breakParagraph(clusters: readonly Cluster[], options: BreakOptions): Line[] {
  const { maxLength, letterSpacing } = options;
  const lines: Line[] = [];
  let items: LineItem[] = [];
  let startIndex = 0;
  for (let cluster = clusters[0]; cluster; cluster = clusters[startIndex + items.length]) {
    const item = {
      cluster,
      offset: getNextOffset(items[items.length - 1], cluster, letterSpacing),
    };
    items.push(item);
    const isTooLong = getEndOffset(item) > maxLength + LENGTH_TOLERANCE_EM;
    if (isTooLong && !cluster.isWhitespace && items.length > 1) {
      const breakIndex = findBreakIndex(items, options);
      startIndex += breakIndex;
      lines.push(createLine(items.slice(0, breakIndex), clusters[startIndex]));
      items = [];
    }
  }
  lines.push(createLine(items, undefined));
  return lines;
}

/** Breaks paragraphs into lines of at most `options.maxLength`. */
export function breakLines(paragraphs: readonly Cluster[][], options: BreakOptions): Line[] {
  return paragraphs.flatMap(clusters => breakParagraph(clusters, options));
}
