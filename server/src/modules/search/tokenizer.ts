import { foldKatakana } from '@surimono/contracts/kana';
import { stemmer } from 'stemmer';

export interface Token {
  /** Normalized: NFKC, lower case, no Latin diacritics, katakana folded to hiragana. */
  text: string;
  /** As `text`, but with its katakana. */
  spelling: string;
  /** The form that every inflection of the word shares. */
  stem: string;
  /** True for a run of kanji and kana, which may hold several words. */
  isJapanese: boolean;
}

/** Keeps every lexeme far below PostgreSQL's limit of 2,046 bytes. */
const MAX_TOKEN_LENGTH = 200;

const JAPANESE_CHARACTER = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー〆]`;
const OTHER_CHARACTER = String.raw`(?:(?!${JAPANESE_CHARACTER})[\p{L}\p{N}\p{M}])`;
const TOKEN_PATTERN = new RegExp(
  `(${JAPANESE_CHARACTER}{1,${MAX_TOKEN_LENGTH}})|${OTHER_CHARACTER}{1,${MAX_TOKEN_LENGTH}}`,
  'gu',
);

/** Words that the Porter stemmer conflates with an unrelated one, such as anime with animal. */
const UNSTEMMED_WORDS = new Set(['anime', 'evening', 'news', 'organic', 'skies', 'universe']);

/** The segmenter's dictionary has some nouns with の attached, such as 桜の. */
const ATTACHED_PARTICLE_BOUNDARY = /(?<=\P{sc=Hiragana})(?=の$)/u;

const wordSegmenter = new Intl.Segmenter('ja', { granularity: 'word' });

export function createToken(spelling: string, isJapanese: boolean): Token {
  const text = isJapanese ? foldKatakana(spelling) : spelling;
  const stem = isLatinWord(text) && !UNSTEMMED_WORDS.has(text) ? stemmer(text) : text;
  return { text, spelling, stem, isJapanese };
}

/** Splits text into words and Japanese runs. Punctuation and symbols only separate tokens. */
export function tokenizeText(text: string): Token[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’]|\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFC');
  return Array.from(normalizedText.matchAll(TOKEN_PATTERN), ([spelling, japaneseRun]) =>
    createToken(spelling, japaneseRun !== undefined),
  );
}

/** As `tokenizeText`, without the consonants that a romaji IME has yet to convert, as in さｋ. */
export function tokenizeQuery(text: string): Token[] {
  return tokenizeText(
    text.normalize('NFKC').replace(/(?<=\p{sc=Hiragana})[b-df-hj-np-tv-z]{1,3}$/u, ''),
  );
}

/** Splits a Japanese run into dictionary words. Folded kana segments badly, so it uses `spelling`. */
export function segmentToken({ spelling }: Token): Token[] {
  return Array.from(wordSegmenter.segment(spelling))
    .flatMap(({ segment }) => segment.split(ATTACHED_PARTICLE_BOUNDARY))
    .map(word => createToken(word, true));
}

/** Returns the maximal kanji and katakana sequences of a Japanese run, which are usually nouns. */
export function splitTokenByScript({ spelling }: Token): Token[] {
  return Array.from(spelling.matchAll(/\p{sc=Han}+|[\p{sc=Katakana}ー]{2,}/gu), ([sequence]) =>
    createToken(sequence, true),
  );
}

export function isKana(text: string): boolean {
  return /^[\p{sc=Hiragana}ー]+$/u.test(text);
}

export function isSingleKana({ text }: Token): boolean {
  return text.length === 1 && isKana(text);
}

export function isLatinWord(text: string): boolean {
  return /^[a-z]+$/.test(text);
}

/** Returns the key under which a word or phrase is stored in the synonym table. */
export function getTermKey(tokens: readonly Token[]): string {
  return tokens.map(token => token.stem).join(' ');
}
