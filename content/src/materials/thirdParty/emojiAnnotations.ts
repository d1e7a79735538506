import { createRequire } from 'node:module';
import type { CategoryKey } from '../categories';
import type { MaterialMetadata } from '../material';

interface EmojibaseEntry {
  hexcode: string;
  label: string;
  tags?: string[];
  order?: number;
  subgroup?: number;
}

export type Annotation = Pick<MaterialMetadata, 'name' | 'nameJa' | 'tags' | 'category'>;

/** The first pattern that matches a Unicode subgroup gives its category; the rest are omitted. */
const CATEGORY_PATTERNS: [RegExp, CategoryKey][] = [
  [/^animal/, 'animals'],
  [/^plant/, 'plants'],
  [/^(food|drink|dishware)/, 'food'],
  [/^(event|award)/, 'events'],
  [/^sky/, 'weather'],
  [/face|^heart|^emotion/, 'faces'],
  [/^(hand|body|person|family)/, 'people'],
  [/^(sport|game|arts|music|sound)/, 'hobbies'],
  [/^clothing/, 'fashion'],
  [
    /sign|symbol|^(warning|arrow|religion|zodiac|gender|math|punctuation|currency|keycap|alphanum|geometric|flag)/,
    'symbols',
  ],
  [/^(place|transport|hotel)/, 'travel'],
  [
    /^(time|phone|computer|light|book|money|mail|writing|office|lock|tool|science|medical|household|other-object)/,
    'objects',
  ],
];

// The data is loaded with `require`, so the compiler does not infer types for megabytes of JSON.
const require = createRequire(import.meta.url);

/** Decodes `1F469-200D-1F3A8`, dropping the variation selectors on which the sources disagree. */
export function decodeHexcode(hexcode: string): string {
  return String.fromCodePoint(...hexcode.split('-').map(digits => parseInt(digits, 16))).replaceAll(
    '\uFE0F',
    '',
  );
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the CLDR names and keywords of each emoji, in Unicode's display order. */
export function loadEmojiAnnotations(): Map<string, Annotation> {
  const englishEntries: EmojibaseEntry[] = require('emojibase-data/en/data.json');
  const japaneseEntries: EmojibaseEntry[] = require('emojibase-data/ja/data.json');
  const {
    subgroups,
  }: { subgroups: Record<number, string> } = require('emojibase-data/meta/groups.json');
  const japaneseByHexcode = new Map(japaneseEntries.map(entry => [entry.hexcode, entry]));

  const annotations = new Map<string, Annotation>();
  for (const english of englishEntries.toSorted(
    (first, second) => (first.order ?? 0) - (second.order ?? 0),
  )) {
    const japanese = japaneseByHexcode.get(english.hexcode);
    const subgroup = subgroups[english.subgroup ?? -1] ?? '';
    const category = CATEGORY_PATTERNS.find(([pattern]) => pattern.test(subgroup))?.[1];
    if (japanese && category) {
      annotations.set(decodeHexcode(english.hexcode), {
        name: capitalizeText(english.label),
        nameJa: japanese.label,
        tags: [...(english.tags ?? []), ...(japanese.tags ?? [])],
        category,
      });
    }
  }
  return annotations;
}
