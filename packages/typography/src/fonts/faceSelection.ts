import { isEmojiPresentation, isExtendedPictographic } from 'unicode-segmenter/emoji';

export interface FaceDescriptor {
  id: string;
  familyId: string;
  weight: number;
  italic: boolean;
  category: string;
  fileName: string;
  /** A second file of the same design that holds the Latin Extended characters. */
  extensionFileName: string | null;
}

type FaceStyle = Pick<FaceDescriptor, 'weight' | 'italic'>;

interface FallbackChain {
  /** In order of preference. */
  faces: FaceDescriptor[];
  isFontMissing: boolean;
}

const EMOJI_FILE_NAME = 'emoji.ttf';
const SANS_FALLBACK_FAMILY_ID = 'noto-sans-jp';
const SERIF_FALLBACK_FAMILY_ID = 'noto-serif-jp';
const REGULAR_WEIGHT = 400;
/** Exceeds every weight difference, so that slant is matched before weight. */
const SLANT_MISMATCH_DISTANCE = 1000;

const LATIN_EXTENDED_PATTERN = /^[\u0100-\u02ff\u1e00-\u1eff\u2020\u20a0-\u20cf]/;
/** The emoji variation selector, the keycap mark or a skin tone modifier. */
const EMOJI_MODIFIER_PATTERN = /\ufe0f|\u20e3|\ud83c[\udffb-\udfff]/;
const TEXT_VARIATION_SELECTOR = '\ufe0e';

/** Returns the face closest to `style`, or undefined when `faces` is empty. */
export function findNearestFace<Face extends FaceStyle>(
  faces: readonly Face[],
  style: FaceStyle,
): Face | undefined {
  const getDistance = (face: Face) =>
    Math.abs(face.weight - style.weight) +
    (face.italic === style.italic ? 0 : SLANT_MISMATCH_DISTANCE);
  return [...faces].sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Lists the face `fontId`, then the Japanese fallback faces that match its category and weight. */
export function createFallbackChain(
  faces: readonly FaceDescriptor[],
  fontId: string,
): FallbackChain {
  const primaryFace = faces.find(face => face.id === fontId);
  const weight =
    primaryFace?.weight ?? Number(/-(\d+)(-italic)?$/.exec(fontId)?.[1] ?? REGULAR_WEIGHT);
  const familyIds =
    primaryFace?.category === 'serif'
      ? [SERIF_FALLBACK_FAMILY_ID, SANS_FALLBACK_FAMILY_ID]
      : [SANS_FALLBACK_FAMILY_ID];
  const fallbackFaces = familyIds.map(familyId =>
    findNearestFace(
      faces.filter(face => face.familyId === familyId),
      { weight, italic: false },
    ),
  );
  return {
    faces: [...new Set([primaryFace, ...fallbackFaces])].filter(face => face !== undefined),
    isFontMissing: !primaryFace,
  };
}

/** Lists the files that may draw `grapheme`, in order of preference. */
export function listCandidateFiles(grapheme: string, { faces }: FallbackChain): string[] {
  const codePoint = grapheme.codePointAt(0) ?? 0;
  const isLatinExtended = LATIN_EXTENDED_PATTERN.test(grapheme);
  const textFileNames = faces.flatMap(({ fileName, extensionFileName }) =>
    isLatinExtended && extensionFileName ? [fileName, extensionFileName] : [fileName],
  );
  const prefersEmoji =
    EMOJI_MODIFIER_PATTERN.test(grapheme) ||
    (isEmojiPresentation(codePoint) && !grapheme.includes(TEXT_VARIATION_SELECTOR));
  if (prefersEmoji) {
    return [EMOJI_FILE_NAME, ...textFileNames];
  }
  return isExtendedPictographic(codePoint) ? [...textFileNames, EMOJI_FILE_NAME] : textFileNames;
}
