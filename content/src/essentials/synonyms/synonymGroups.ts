import { createRequire } from 'node:module';
import { ROMANIZED_PREFECTURE_NAMES } from '@surimono/contracts/prefectures';
import type { SynonymGroupInput } from '@surimono/server/modules/catalog/inputs';
import { CULTURE_SYNONYMS } from './culture';
import { DESIGN_SYNONYMS } from './design';
import { NATURE_SYNONYMS } from './nature';

interface EmojiLabel {
  hexcode: string;
  label: string;
  group?: number;
}

const require = createRequire(import.meta.url);

/** Readings that the romanized name does not give, because it omits long vowels. */
const PREFECTURE_READINGS: Record<string, string[]> = {
  Hokkaido: ['ほっかいどう'],
  Tokyo: ['とうきょう'],
  Kyoto: ['きょうと'],
  Osaka: ['おおさか'],
  Hyogo: ['ひょうご'],
  Kochi: ['こうち'],
  Oita: ['おおいた'],
};

/** Each line is one group: English, Japanese and readings, then any narrower terms after `>`. */
function listSubjectGroups(): SynonymGroupInput[] {
  return [NATURE_SYNONYMS, CULTURE_SYNONYMS, DESIGN_SYNONYMS]
    .flatMap(lines => lines.trim().split('\n'))
    .map(line => line.split(' > ').map(list => list.split(', ')))
    .map(([terms = [], narrowerTerms]) => ({ key: `subject/${terms[0]}`, terms, narrowerTerms }));
}

function listPrefectureGroups(): SynonymGroupInput[] {
  return Object.entries(ROMANIZED_PREFECTURE_NAMES).map(([nameJa, name]) => ({
    key: `prefecture/${name}`,
    terms: [name, nameJa, nameJa.replace(/[都府県]$/, ''), ...(PREFECTURE_READINGS[name] ?? [])],
  }));
}

function readEmojiLabels(language: string): Map<string, string> {
  const emojis: EmojiLabel[] = require(`emojibase-data/${language}/compact.json`);
  return new Map(
    emojis
      .filter(emoji => emoji.group !== undefined)
      .map(({ hexcode, label }) => [hexcode, label.replace(/^(flag|旗): /, '')]),
  );
}

/** Pairs labels only: an emoji's other keywords are related words (cat, pet), not synonyms. */
function listEmojiGroups(excludedLabels: ReadonlySet<string>): SynonymGroupInput[] {
  const japaneseLabels = readEmojiLabels('ja');
  return [...readEmojiLabels('en')].flatMap(([hexcode, label]) => {
    const labelJa = japaneseLabels.get(hexcode);
    return labelJa && !label.includes(':') && !excludedLabels.has(label.toLowerCase())
      ? [{ key: `emoji/${hexcode}`, terms: [label, labelJa] }]
      : [];
  });
}

export function listSynonymGroups(): SynonymGroupInput[] {
  const subjectGroups = listSubjectGroups();
  const subjectTerms = new Set(subjectGroups.flatMap(group => group.terms));
  return [...subjectGroups, ...listPrefectureGroups(), ...listEmojiGroups(subjectTerms)];
}
