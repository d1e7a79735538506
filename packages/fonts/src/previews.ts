/** A family's name in its own face. The baseline starts at the origin, and y points down. */
export interface FontPreview {
  pathData: string;
  /** The ink bounds: left, top, right and bottom. */
  bounds: [number, number, number, number];
}

/** The content of `PREVIEWS_FILE_NAME`, by family id. */
export type FontPreviews = Readonly<Record<string, FontPreview>>;

/** Bundled beside the font files, which keeps it out of the JavaScript bundle. */
export const PREVIEWS_FILE_NAME = 'previews.json';
export const PREVIEW_UNITS_PER_EM = 200;
