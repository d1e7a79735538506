import {
  createLayer,
  listFillColors,
  type DesignDocument,
  type TextLayer,
} from '@surimono/document';
import { colord } from 'colord';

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
const LIGHT_TEXT_COLOR = '#FFFFFF';

/** Creates a text layer sized for `document`, in white if the background or product is dark. */
export function createPresetLayer(
  presetId: TextPresetId,
  text: string,
  { width, height, background }: DesignDocument,
  productColor: string | undefined,
): TextLayer {
  const { relativeSize, ...fields } = TEXT_PRESETS[presetId];
  const fontSize = Math.round(Math.sqrt(width * height) * relativeSize);
  const backdropColor = background ? listFillColors(background)[0] : productColor;
  const isBackdropDark = backdropColor !== undefined && colord(backdropColor).isDark();
  return createLayer('text', {
    ...fields,
    x: 0,
    y: 0,
    w: width * WRAP_WIDTH_COVERAGE,
    h: fontSize,
    text,
    fontSize,
    fill: isBackdropDark ? { type: 'solid', color: LIGHT_TEXT_COLOR } : undefined,
  });
}
