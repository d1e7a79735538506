export const FONT_CATEGORIES = [
  'sans-serif',
  'serif',
  'display',
  'handwriting',
  'monospace',
] as const;

export type FontCategory = (typeof FONT_CATEGORIES)[number];

export interface ManifestFace {
  weight: number;
  italic: boolean;
  /** Whether the Latin Extended characters are in a second file. */
  hasExtension: boolean;
}

/** One entry of `generated/manifest.json`. */
export interface ManifestFamily {
  id: string;
  name: string;
  category: FontCategory;
  isJapanese: boolean;
  /** An SPDX identifier. */
  license: string;
  copyright: string;
  faces: ManifestFace[];
}

export const EMOJI_FILE_NAME = 'emoji.ttf';

/** The credit that the license of the emoji artwork requires. */
export const EMOJI_FONT_CREDIT = {
  name: 'Twemoji',
  license: 'CC-BY-4.0',
  copyright: 'Copyright Twitter, Inc. and other contributors',
} as const;

export function formatFaceId(
  familyId: string,
  { weight, italic }: Pick<ManifestFace, 'weight' | 'italic'>,
): string {
  return `${familyId}-${weight}${italic ? '-italic' : ''}`;
}

export function getFaceFileName(faceId: string): string {
  return `${faceId}.ttf`;
}

export function getExtensionFileName(faceId: string): string {
  return `${faceId}-latin-ext.ttf`;
}
