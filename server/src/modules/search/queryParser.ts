import { toHiragana, toRomaji } from 'wanakana';
import { getSubstringLexemes, getTitleLexeme, getWordLexeme, isPrefectureName } from './lexemes';
import { matchAll, matchAny, quoteLexeme } from './textSearchSyntax';
import {
  getTermKey,
  isKana,
  isLatinWord,
  isSingleKana,
  segmentToken,
  tokenizeText,
  type Token,
} from './tokenizer';

/** The tokenized synonyms of each term key. */
type SynonymMap = ReadonlyMap<string, readonly Token[][]>;

/** A word or phrase of a query. A row matches it through any one of these fields. */
export interface QueryTerm {
  tokens: Token[];
  synonyms: readonly Token[][];
  /** The kana of a romanized word, or the romanization of kana. */
  transliteration: Token[];
  /** The words of a phrase or Japanese run, which must all match. */
  parts: QueryTerm[];
}

export interface MatchLevel {
  includesSynonyms: boolean;
  getLexemes(token: Token): string[];
  getWholeWordLexeme(token: Token): string;
}

const MAX_PHRASE_LENGTH = 4;
/** Articles, prepositions, particles, and words that name the medium instead of the subject. */
const STOP_WORDS = new Set(
  tokenizeText(`
    a an and at for in of on the to with が で と な に の は へ も や を
    illustration illustrations image images photo photos template templates
    イラスト 画像 写真 素材 テンプレート
  `).map(token => token.text),
);

/** Words for a mood, which say less about the expected result than any other word of a query. */
const MOOD_WORDS = new Set(
  tokenizeText(`
    aesthetic beautiful cool cute elegant kawaii pop pretty retro simple stylish
    おしゃれ かっこいい かわいい きれい 可愛い 綺麗 エモい シンプル ポップ レトロ 手書き 和風
  `).map(token => token.text),
);

const isMoodWord = (token: Token) => MOOD_WORDS.has(token.text);

function createWholeWordLevel(
  getWholeWordLexeme: (token: Token) => string,
  includesSynonyms: boolean,
): MatchLevel {
  return { includesSynonyms, getWholeWordLexeme, getLexemes: token => [getWholeWordLexeme(token)] };
}

export const EXACT_TITLE_LEVEL = createWholeWordLevel(getTitleLexeme, false);
export const EXACT_LEVEL = createWholeWordLevel(getWordLexeme, false);
export const SYNONYM_TITLE_LEVEL = createWholeWordLevel(getTitleLexeme, true);
export const SYNONYM_LEVEL = createWholeWordLevel(getWordLexeme, true);
export const SUBSTRING_LEVEL: MatchLevel = { ...SYNONYM_LEVEL, getLexemes: getSubstringLexemes };

/** Removes stop words, unless no other token would remain. */
export function removeStopWords(tokens: readonly Token[]): Token[] {
  const contentTokens = tokens.filter(token => !STOP_WORDS.has(token.text));
  return contentTokens.length > 0 ? contentTokens : [...tokens];
}

/** Returns `tokens` without their mood words, or undefined if they have none or nothing else. */
export function removeMoodWords(tokens: readonly Token[]): Token[] | undefined {
  const words = tokens.flatMap(token => {
    const parts = splitIntoWords(token);
    return parts.some(isMoodWord) ? parts : token;
  });
  const subjectWords = words.filter(word => !isMoodWord(word) && !STOP_WORDS.has(word.text));
  return subjectWords.length > 0 && words.some(isMoodWord) ? subjectWords : undefined;
}

/** Returns the words of a Japanese run, or none if a stray kana shows that it split badly. */
function splitIntoWords(token: Token): Token[] {
  const segments = token.isJapanese ? segmentToken(token) : [];
  const words = removeStopWords(segments);
  return segments.length > 1 && !words.some(isSingleKana) ? words : [];
}

function transliterateToken({ text }: Token): Token[] {
  if (isLatinWord(text)) {
    const kana = toHiragana(text);
    return isKana(kana) && kana.length > 1 ? tokenizeText(kana) : [];
  }
  // Two kana are too often an English word: さめ, たけ.
  return isKana(text) && text.length > 2 ? tokenizeText(toRomaji(text)) : [];
}

/** Returns the phrases that begin at `start`, longest first. */
function listPhrases(tokens: readonly Token[], start: number, maxLength: number): Token[][] {
  const length = Math.min(maxLength, MAX_PHRASE_LENGTH, tokens.length - start);
  return Array.from({ length }, (_, index) => tokens.slice(start, start + length - index));
}

/** Returns every term key that `parseQuery` may look up for `queryTokens`. */
export function listTermKeys(queryTokens: readonly Token[]): string[] {
  const tokens = removeStopWords(queryTokens);
  return tokens.flatMap((token, index) => [
    ...listPhrases(tokens, index, tokens.length).map(getTermKey),
    getTermKey(transliterateToken(token)),
    ...listTermKeys(splitIntoWords(token)),
  ]);
}

function createTerm(tokens: Token[], synonymMap: SynonymMap): QueryTerm {
  const isPhrase = tokens.length > 1;
  const synonyms = synonymMap.get(getTermKey(tokens));
  // A known word is never read as romaji: "sake" and "game" keep their own meaning.
  const transliteration = isPhrase || synonyms ? [] : tokens.flatMap(transliterateToken);
  const words = isPhrase ? tokens : tokens.flatMap(splitIntoWords);
  return {
    tokens,
    transliteration,
    synonyms: synonyms ?? synonymMap.get(getTermKey(transliteration)) ?? [],
    // A known Japanese word is not the sum of its parts: 花火 is not 花 and 火.
    parts: synonyms && !isPhrase ? [] : groupTerms(words, synonymMap, words.length - 1),
  };
}

function groupTerms(tokens: Token[], synonymMap: SynonymMap, maxLength: number): QueryTerm[] {
  const terms: QueryTerm[] = [];
  for (let index = 0; index < tokens.length;) {
    const phrase =
      listPhrases(tokens, index, maxLength).find(candidate =>
        synonymMap.has(getTermKey(candidate)),
      ) ?? tokens.slice(index, index + 1);
    terms.push(createTerm(phrase, synonymMap));
    index += phrase.length;
  }
  return terms;
}

/** Groups tokens into the longest known phrases and attaches their synonyms. */
export function parseQuery(tokens: readonly Token[], synonymMap: SynonymMap): QueryTerm[] {
  return groupTerms(removeStopWords(tokens), synonymMap, tokens.length);
}

/** Returns the words and known phrases of a query, last first: a subject follows its modifiers. */
export function sortTermsByImportance(terms: readonly QueryTerm[]): QueryTerm[] {
  return terms
    .flatMap(term => (term.tokens.length === 1 && term.parts.length > 0 ? term.parts : term))
    .reverse();
}

function matchLexemes(lexemes: readonly string[]): string {
  return matchAll(lexemes.map(quoteLexeme));
}

function formatAlternatives({ synonyms, transliteration, parts }: QueryTerm, level: MatchLevel) {
  // "Kyoto" must not find 東京都 through its synonym 京都.
  const matchSynonym = (token: Token) =>
    matchLexemes(
      isPrefectureName(token) ? [level.getWholeWordLexeme(token)] : level.getLexemes(token),
    );
  const alternatives = synonyms.map(phrase => matchAll(phrase.map(matchSynonym)));
  if (transliteration.length > 0) {
    alternatives.push(matchLexemes(transliteration.map(level.getWholeWordLexeme)));
  }
  if (parts.length > 0) {
    alternatives.push(formatTsquery(parts, level));
  }
  return alternatives;
}

/** Returns the `tsquery` of rows that match every one of `terms`, which must not be empty. */
export function formatTsquery(terms: readonly QueryTerm[], level: MatchLevel): string {
  return matchAll(
    terms.map(term =>
      matchAny([
        matchLexemes(term.tokens.flatMap(level.getLexemes)),
        ...(level.includesSynonyms ? formatAlternatives(term, level) : []),
      ]),
    ),
  );
}
