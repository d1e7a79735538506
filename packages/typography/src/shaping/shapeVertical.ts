import type { ResolvedGrapheme } from '../fonts/fontRegistry';
import { createTranslation, type Matrix } from '../matrix';
import { createCluster, joinText, measureInk, transformOutlines, type Cluster } from './cluster';
import {
  createHorizontalCluster,
  shapeGlyphGroups,
  shapeHorizontal,
  type FontFeatures,
  type GlyphGroup,
} from './shapeHorizontal';
import { splitIntoRuns } from './splitIntoRuns';
import {
  getShiftWithoutVerticalForm,
  isRotatedWithoutVerticalForm,
  isUpright,
} from './verticalOrientation';

const CLOCKWISE_QUARTER_TURN: Matrix = [0, 1, -1, 0, 0, 0];
const UPRIGHT_FEATURES: FontFeatures = { vert: true, kern: false, liga: false, clig: false };
const CELL_SIZE_EM = 1;
/** Reached only by marks, as in `!!!`: three digits rotate their run. */
const MAX_COMBINED_COUNT = 3;

/** A word, a code such as A4, or a number that is longer than two digits or has a separator. */
const ROTATED_RUN_PATTERN = /\p{L}[\p{L}\d'’-]|\d\p{L}|\d{3}|\d[.,:/]\d/u;
const LEADER_PATTERN = /^[‥…]/;
const SINGLE_UPRIGHT_PATTERN = /^[\p{Lu}\p{Ll}%&#@+$¥]$/u;

function rotateCluster(cluster: Cluster): Cluster {
  return { ...cluster, outlines: transformOutlines(cluster.outlines, CLOCKWISE_QUARTER_TURN) };
}

/** Moves ink that sat on the baseline, as a Latin font's ellipsis does, to the center line. */
function centerInk(cluster: Cluster): Cluster {
  const { start, end } = measureInk(cluster, 'x');
  const translation = createTranslation(-(start + end) / 2, 0);
  return { ...cluster, outlines: transformOutlines(cluster.outlines, translation) };
}

function createUprightCluster(group: GlyphGroup): Cluster {
  const cluster = createHorizontalCluster(group);
  const hasVerticalForm = group.glyphs.some(glyph => glyph.isSubstituted);
  if (!hasVerticalForm && isRotatedWithoutVerticalForm(group.text)) {
    const rotatedCluster = rotateCluster(cluster);
    return LEADER_PATTERN.test(group.text) ? centerInk(rotatedCluster) : rotatedCluster;
  }
  const shift = hasVerticalForm ? 0 : getShiftWithoutVerticalForm(group.text);
  const translation = createTranslation(shift - cluster.advance / 2, CELL_SIZE_EM / 2 - shift);
  return createCluster(group.text, CELL_SIZE_EM, transformOutlines(cluster.outlines, translation));
}

/** Sets `clusters` side by side in one cell (tate-chu-yoko), condensed if they exceed its width. */
function combineUpright(clusters: readonly Cluster[]): Cluster {
  const width = clusters.reduce((sum, cluster) => sum + cluster.advance, 0);
  const scaleX = Math.min(1, CELL_SIZE_EM / width);
  let x = -width / 2;
  const outlines = clusters.flatMap(cluster => {
    const transform: Matrix = [scaleX, 0, 0, 1, x * scaleX, CELL_SIZE_EM / 2];
    x += cluster.advance;
    return transformOutlines(cluster.outlines, transform);
  });
  return createCluster(joinText(clusters), CELL_SIZE_EM, outlines);
}

function getCombinationClass({ text }: Cluster): 'digit' | 'mark' | null {
  if (/^\d+$/.test(text)) {
    return 'digit';
  }
  return /^[!?]+$/.test(text) ? 'mark' : null;
}

/** Rotates a run that has a word or a long number; otherwise its short tokens stay upright. */
function shapeLatinRun(graphemes: readonly ResolvedGrapheme[], features: FontFeatures): Cluster[] {
  const clusters = shapeHorizontal(graphemes, features);
  if (ROTATED_RUN_PATTERN.test(joinText(graphemes))) {
    return clusters.map(rotateCluster);
  }
  return splitIntoRuns(clusters, getCombinationClass).flatMap(({ key, items }) => {
    if (key !== null && items.length <= MAX_COMBINED_COUNT) {
      return [combineUpright(items)];
    }
    return items.map(cluster =>
      key !== null || SINGLE_UPRIGHT_PATTERN.test(cluster.text)
        ? combineUpright([cluster])
        : rotateCluster(cluster),
    );
  });
}

/** Shapes one paragraph top to bottom. `features` applies to its Latin runs. */
export function shapeVertical(
  graphemes: readonly ResolvedGrapheme[],
  features: FontFeatures,
): Cluster[] {
  return splitIntoRuns(graphemes, ({ text }) => isUpright(text)).flatMap(
    ({ key: isUprightRun, items }) =>
      isUprightRun
        ? shapeGlyphGroups(items, UPRIGHT_FEATURES).map(createUprightCluster)
        : shapeLatinRun(items, features),
  );
}
