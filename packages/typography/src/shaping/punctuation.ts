import { clampNumber } from '@surimono/document';
import { measureInk, type Cluster } from './cluster';

const OPENING_PATTERN = /^[「『（〔［｛〈《【〖〘〝‘“([{]/;
const CLOSING_PATTERN = /^[」』）〕］｝〉》】〗〙〟’”、。，．)\]},.]/;
const NON_STARTER_PATTERN = /^[！？!?ー〜～…‥・：；々ぁぃぅぇぉっゃゅょァィゥェォッャュョ]/;

const HALF_EM = 0.5;
const MIN_FULL_WIDTH_ADVANCE_EM = 0.9;
/** Kept between the ink of a wide brush or display glyph and the trimmed edge. */
const SIDE_BEARING_EM = 0.05;

function limitBlank(emptyLength: number): number {
  return clampNumber(emptyLength - SIDE_BEARING_EM, 0, HALF_EM);
}

/** Records the empty half of each full-width bracket, comma and period of `clusters`. */
export function markPunctuationBlanks(clusters: readonly Cluster[], isVertical: boolean): void {
  const axis = isVertical ? 'y' : 'x';
  for (const cluster of clusters) {
    if (cluster.advance < MIN_FULL_WIDTH_ADVANCE_EM) {
      continue;
    }
    if (OPENING_PATTERN.test(cluster.text)) {
      cluster.leadingBlank = limitBlank(measureInk(cluster, axis).start);
    } else if (CLOSING_PATTERN.test(cluster.text)) {
      cluster.trailingBlank = limitBlank(cluster.advance - measureInk(cluster, axis).end);
    }
  }
}

/** Returns the blank that is removed between consecutive punctuation marks, as in `。」` or `」「`. */
export function getPunctuationOverlap(previous: Cluster, next: Cluster): number {
  if (previous.trailingBlank > 0 && next.leadingBlank + next.trailingBlank > 0) {
    return previous.trailingBlank;
  }
  return previous.leadingBlank > 0 ? next.leadingBlank : 0;
}

/** Whether a break between two clusters would end or start a line with a prohibited character. */
export function violatesKinsoku(previous: Cluster, next: Cluster): boolean {
  return (
    OPENING_PATTERN.test(previous.text) ||
    CLOSING_PATTERN.test(next.text) ||
    NON_STARTER_PATTERN.test(next.text)
  );
}
