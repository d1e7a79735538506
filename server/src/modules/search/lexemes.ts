import { PREFECTURES } from '@surimono/contracts/prefectures';
import { segmentToken, splitTokenByScript, tokenizeText, type Token } from './tokenizer';

export interface SearchableText {
  titles: readonly string[];
  keywords: readonly string[];
}

const KANJI_PATTERN = /\p{sc=Han}/gu;
const PREFECTURE_NAMES = new Set(
  PREFECTURES.map(prefecture => prefecture.replace(/[都府県]$/, '')),
);
const IDIOMATIC_COMPOUNDS = [
  '花火',
  '雲海',
  '鳥居',
  '天の川',
  '海老',
  '海苔',
  '海外',
  '山羊',
  '熊手',
];

/** Words whose kanji say nothing about the subject: 青森 is no 森, and 花火 no 花. */
const OPAQUE_WORD_PATTERN = new RegExp(
  [...PREFECTURE_NAMES, ...IDIOMATIC_COMPOUNDS].join('|'),
  'g',
);

export function isPrefectureName({ text }: Token): boolean {
  return PREFECTURE_NAMES.has(text);
}

/** Returns the lexeme of a whole word in any field. */
export function getWordLexeme(token: Token): string {
  return `=${token.stem}`;
}

/** Returns the lexeme of a whole word in a title. */
export function getTitleLexeme(token: Token): string {
  return `^${token.stem}`;
}

/** Returns the lexeme of a filter value. No token contains `#`, so text cannot produce one. */
export function getFilterLexeme(name: string, value: string): string {
  return `#${name}=${value}`;
}

function getBigrams(text: string): string[] {
  const characters = Array.from(text);
  return characters.slice(1).map((character, index) => characters[index] + character);
}

/**
 * Returns the lexemes that a row has when it contains `token`, even inside a longer Japanese word.
 * One or two kana occur in too many unrelated words (かわ in かわいい), so they match only whole.
 */
export function getSubstringLexemes(token: Token): string[] {
  const { text, isJapanese } = token;
  if (!isJapanese || (text.length <= 2 && !text.match(KANJI_PATTERN))) {
    return [getWordLexeme(token)];
  }
  const bigrams = getBigrams(text);
  return bigrams.length > 0 ? bigrams : [text];
}

function extractKanji({ text }: Token): string[] {
  return text.replace(OPAQUE_WORD_PATTERN, '').match(KANJI_PATTERN) ?? [];
}

function extractWords(token: Token): Token[] {
  if (!token.isJapanese) {
    return [token];
  }
  const kanji = extractKanji(token);
  const parts = [...segmentToken(token), ...splitTokenByScript(token)];
  return [token, ...parts.filter(({ text }) => text.length > 1 || kanji.includes(text))];
}

function extractNgrams(token: Token): string[] {
  return [...getBigrams(token.text), ...extractKanji(token)];
}

/** Returns the distinct lexemes under which a row is indexed, and the words that it contains. */
export function analyzeText({ titles, keywords }: SearchableText) {
  const titleTokens = titles.flatMap(tokenizeText);
  const keywordTokens = keywords.flatMap(tokenizeText);
  const titleWords = titleTokens.flatMap(extractWords);
  const words = [...titleWords, ...keywordTokens.flatMap(extractWords)];
  const lexemes = new Set([
    ...titleWords.map(getTitleLexeme),
    ...words.map(getWordLexeme),
    ...[...titleTokens, ...keywordTokens].filter(token => token.isJapanese).flatMap(extractNgrams),
  ]);
  return { lexemes: [...lexemes], words };
}
