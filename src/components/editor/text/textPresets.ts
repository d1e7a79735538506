import { createLayer, type SizePx, type TextLayer } from '@surimono/document';

export const TEXT_PRESET_IDS = ['heading', 'body', 'vertical', 'arc'] as const;

export type TextPresetId = (typeof TEXT_PRESET_IDS)[number];

interface TextPreset extends Partial<TextLayer> {
  /** The font size as a fraction of the geometric mean of the document's sides. */
  relativeSize: number;
}

const TEXT_PRESETS: Record<TextPresetId, TextPreset> = {
  heading: { relativeSize: 0.12 },
  body: {
    relativeSize: 0.045,
    fontId: 'noto-sans-jp-400',
    sizing: 'wrap',
    align: 'start',
    lineHeight: 1.6,
  },
  vertical: {
    relativeSize: 0.12,
    fontId: 'noto-serif-jp-900',
    writingMode: 'vertical',
    align: 'start',
    lineHeight: 1.5,
  },
  arc: { relativeSize: 0.1, fontId: 'zen-maru-gothic-900', arc: 120, letterSpacing: 0.05 },
};

const WRAP_WIDTH_COVERAGE = 0.7;

/** Creates a text layer sized for a document. */
export function createPresetLayer(
  presetId: TextPresetId,
  text: string,
  { width, height }: SizePx,
): TextLayer {
  const { relativeSize, ...fields } = TEXT_PRESETS[presetId];
  const fontSize = Math.round(Math.sqrt(width * height) * relativeSize);
  return createLayer('text', {
    ...fields,
    x: 0,
    y: 0,
    w: width * WRAP_WIDTH_COVERAGE,
    h: fontSize,
    text,
    fontSize,
  });
}
