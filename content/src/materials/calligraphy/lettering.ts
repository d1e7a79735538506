import { textLayerSchema, type Artwork, type TextLayer } from '@surimono/document';
import { layoutText, type FontRegistry } from '@surimono/typography';
import svgpath from 'svgpath';
import { toRomaji } from 'wanakana';
import { interleaveLists } from '../../interleaveLists';
import { INK } from '../colors';
import type { Credit, MaterialDefinition } from '../material';
import { BRUSH_FONT_ID, WORD_GROUPS } from './words';

export const YUJI_CREDIT: Credit = {
  creator: 'Yuji Kataoka',
  license: 'OFL-1.1',
  provider: 'Yuji fonts',
  sourceUrl: 'https://github.com/Kinutafontfactory/Yuji',
};

export const CALLIGRAPHY_TAGS = 'calligraphy brush japanese 筆文字 書道 和風';

const WRITING_MODE_NAMES_JA = { vertical: '縦書き', horizontal: '横書き' };

/** Returns the outlines of `text` at 200 units per em, cropped to the ink. */
export function outlineText(
  fonts: FontRegistry,
  settings: Pick<TextLayer, 'text' | 'fontId' | 'writingMode'>,
): Artwork {
  const layer = textLayerSchema.parse({
    id: 'lettering',
    type: 'text',
    x: 0,
    y: 0,
    w: 1,
    h: 1,
    fontSize: 200,
    align: 'start',
    letterSpacing: -0.1,
    lineHeight: 1.05,
    ...settings,
  });
  const { pathData, inkBounds } = layoutText(layer, fonts);
  if (!inkBounds) {
    throw new Error(`Font ${settings.fontId} has no outlines for text "${settings.text}"`);
  }
  return {
    width: Math.ceil(inkBounds.w),
    height: Math.ceil(inkBounds.h),
    palette: [INK],
    paths: [
      {
        data: svgpath(pathData).translate(-inkBounds.x, -inkBounds.y).round(1).toString(),
        paletteIndex: 0,
      },
    ],
  };
}

/** Defines one material per single character, and a vertical and a horizontal one per longer word. */
export function defineLettering(fonts: FontRegistry): MaterialDefinition[] {
  const words = interleaveLists(
    WORD_GROUPS.map(group => group.words.map(word => ({ group, word }))),
  );
  return (['vertical', 'horizontal'] as const).flatMap(writingMode =>
    words.flatMap(
      ({
        group: { category },
        word: [slug, text, reading, meaning, fontId = BRUSH_FONT_ID],
      }): MaterialDefinition[] => {
        const isSingleCharacter = text.length === 1;
        if (isSingleCharacter && writingMode === 'horizontal') {
          return [];
        }
        const plainText = text.replace('\n', '');
        const names = isSingleCharacter
          ? { key: `word/${slug}`, name: meaning, nameJa: plainText }
          : {
              key: `word/${slug}-${writingMode}`,
              name: `${meaning} (${writingMode})`,
              nameJa: `${plainText}（${WRITING_MODE_NAMES_JA[writingMode]}）`,
            };
        return [
          {
            ...YUJI_CREDIT,
            ...names,
            kind: 'calligraphy',
            category,
            tags: [
              ...new Set([
                plainText,
                reading,
                toRomaji(reading),
                slug,
                meaning.toLowerCase(),
                ...CALLIGRAPHY_TAGS.split(' '),
              ]),
            ],
            createArtwork: () => outlineText(fonts, { text, fontId, writingMode }),
          },
        ];
      },
    ),
  );
}
