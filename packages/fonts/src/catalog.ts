import manifest from '../generated/manifest.json';
import { JAPANESE_NAMES } from './japaneseNames';
import {
  formatFaceId,
  getExtensionFileName,
  getFaceFileName,
  type FontCategory,
  type ManifestFamily,
} from './manifest';

export interface FontFace {
  /** `<family id>-<weight>`, with the suffix `-italic` for an italic face. */
  id: string;
  familyId: string;
  weight: number;
  italic: boolean;
  category: FontCategory;
  fileName: string;
  extensionFileName: string | null;
}

export interface FontFamily extends Omit<ManifestFamily, 'faces'> {
  nameJa: string | null;
  /** Additional search terms, separated by spaces. */
  keywords: string;
  /** Upright faces first, each group from light to heavy. */
  faces: FontFace[];
}

function createFamily(family: ManifestFamily): FontFamily {
  return {
    ...family,
    nameJa: JAPANESE_NAMES[family.id]?.name ?? null,
    keywords: JAPANESE_NAMES[family.id]?.keywords ?? '',
    faces: family.faces.map(face => {
      const id = formatFaceId(family.id, face);
      return {
        id,
        familyId: family.id,
        weight: face.weight,
        italic: face.italic,
        category: family.category,
        fileName: getFaceFileName(id),
        extensionFileName: face.hasExtension ? getExtensionFileName(id) : null,
      };
    }),
  };
}

/** Every bundled family, ordered by id. */
export const FONT_FAMILIES: readonly FontFamily[] = (manifest as ManifestFamily[]).map(
  createFamily,
);
export const FONT_FACES: readonly FontFace[] = FONT_FAMILIES.flatMap(family => family.faces);

const familiesById = new Map(FONT_FAMILIES.map(family => [family.id, family]));
const facesById = new Map(FONT_FACES.map(face => [face.id, face]));

/** Returns the bundled family with the id `familyId`, such as `noto-sans-jp`. */
export function getFontFamily(familyId: string): FontFamily | undefined {
  return familiesById.get(familyId);
}

/** Returns the bundled face with the id `fontId`, such as `noto-sans-jp-700`. */
export function getFontFace(fontId: string): FontFace | undefined {
  return facesById.get(fontId);
}
