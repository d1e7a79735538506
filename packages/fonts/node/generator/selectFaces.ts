import type { SourceFace, SourceFamily } from './sourcePackages';

export const REGULAR_WEIGHT = 400;
const BOLD_WEIGHT = 700;
const MAX_LATIN_WEIGHT_COUNT = 4;

function selectWeights({ isJapanese, category, faces }: SourceFamily): number[] {
  const weights = [...new Set(faces.map(face => face.weight))];
  const heaviestWeight = Math.max(...weights);
  if (!isJapanese) {
    return weights.length <= MAX_LATIN_WEIGHT_COUNT
      ? weights
      : [Math.min(...weights), REGULAR_WEIGHT, BOLD_WEIGHT, heaviestWeight];
  }
  // A Japanese face is about a hundred times the size of a Latin one.
  return [
    REGULAR_WEIGHT,
    ...(category === 'sans-serif' ? [BOLD_WEIGHT] : []),
    ...(heaviestWeight >= BOLD_WEIGHT ? [heaviestWeight] : []),
  ];
}

/** The size budget allows Latin Extended files only for upright faces that are not light. */
function limitExtension(face: SourceFace): SourceFace {
  return face.italic || face.weight < REGULAR_WEIGHT ? { ...face, extensionFilePath: null } : face;
}

/** Returns the faces of `family` to bundle: upright first, each style from light to heavy. */
export function selectFaces(family: SourceFamily): SourceFace[] {
  const weights = selectWeights(family);
  return family.faces
    .filter(face => weights.includes(face.weight))
    .map(limitExtension)
    .sort(
      (first, second) =>
        Number(first.italic) - Number(second.italic) || first.weight - second.weight,
    );
}
