import { containsJapanese, foldSearchText } from '@surimono/contracts/kana';
import { FONT_FAMILIES, getFontFamily, type FontCategory, type FontFamily } from '@surimono/fonts';

export type FontGroup = FontCategory | 'recent' | 'starred';

export interface FontFilter {
  query: string;
  isJapaneseOnly: boolean;
  group: FontGroup | null;
}

export const EMPTY_FONT_FILTER: FontFilter = { query: '', isJapaneseOnly: false, group: null };

const CATEGORY_KEYWORDS: Record<FontCategory, string> = {
  'sans-serif': 'sans gothic ゴシック体 サンセリフ',
  serif: 'serif mincho 明朝体 みんちょうたい セリフ',
  display: 'display decorative デザイン 装飾 そうしょく 見出し みだし',
  handwriting: 'handwriting handwritten script cursive 手書き てがき 筆記体 ひっきたい',
  monospace: 'monospace typewriter 等幅 とうはば タイプライター',
};

/** A varied first screen for each script, in place of the alphabetical one. */
const FEATURED_FAMILY_IDS = [
  'noto-sans-jp',
  'dela-gothic-one',
  'zen-maru-gothic',
  'shippori-mincho-b1',
  'yuji-syuku',
  'mochiy-pop-one',
  'yusei-magic',
  'kaisei-decol',
  'montserrat',
  'playfair-display',
  'bebas-neue',
  'pacifico',
  'abril-fatface',
  'oswald',
  'lobster',
  'caveat',
];

function normalizeSearchText(text: string): string {
  return foldSearchText(text).replace(/sans[\s-]?serif/g, 'sans');
}

function matchesTerms(
  { name, nameJa, keywords, category, isJapanese }: FontFamily,
  terms: string[],
) {
  const searchText = normalizeSearchText(
    [
      name.replace(/ /g, ''),
      nameJa?.replace(/ /g, ''),
      keywords,
      CATEGORY_KEYWORDS[category],
      isJapanese ? 'japanese 日本語 にほんご 和文' : 'latin english 欧文 英語 えいご',
    ].join(' '),
  );
  return terms.every(term => searchText.includes(term));
}

/** A keyword adds a category: the packages class brush and pen faces as serif or sans serif. */
function belongsToCategory(family: FontFamily, category: FontCategory): boolean {
  return family.category === category || family.keywords.split(' ').includes(category);
}

function listFamilies(familyIds: readonly string[]): FontFamily[] {
  return familyIds.flatMap(familyId => getFontFamily(familyId) ?? []);
}

/** Orders all families: `leadingIds`, then the script of `text`, each script with its featured first. */
export function orderFamilies(leadingIds: readonly string[], text: string): FontFamily[] {
  const families = [...listFamilies(FEATURED_FAMILY_IDS), ...FONT_FAMILIES];
  const isJapaneseText = containsJapanese(text);
  const scriptFamilies = families.filter(family => family.isJapanese === isJapaneseText);
  return [...new Set([...listFamilies(leadingIds), ...scriptFamilies, ...families])];
}

/** Returns the `families` that match `filter`. Recent and starred ones keep their own order. */
export function filterFamilies(
  families: readonly FontFamily[],
  { query, isJapaneseOnly, group }: FontFilter,
  savedIds: Record<'recent' | 'starred', readonly string[]>,
): FontFamily[] {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  const groupFamilies =
    group === 'recent' || group === 'starred'
      ? listFamilies(savedIds[group])
      : families.filter(family => group === null || belongsToCategory(family, group));
  return groupFamilies.filter(
    family =>
      (!isJapaneseOnly || family.isJapanese) && (terms.length === 0 || matchesTerms(family, terms)),
  );
}
