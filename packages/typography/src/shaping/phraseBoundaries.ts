/** Particles and verb endings, which end a phrase unless more hiragana follows. */
const PHRASE_ENDING_PATTERN = /^[のはがをにへとでもやてたならる]$/;
/** The honorific prefixes お and ご start a word, so they are excluded. */
const CONTINUING_HIRAGANA_PATTERN = /^(?![おご])[ぁ-ゖ]/;
const JAPANESE_LETTER_PATTERN = /^[\p{sc=Han}ぁ-ゖァ-ヺー]/u;
const ALPHANUMERIC_ENDING_PATTERN = /[0-9A-Za-z０-９]$/;

/** Estimates from the scripts of two adjacent clusters whether a phrase (bunsetsu) ends between them. */
export function isPhraseBoundary(previousText: string, nextText: string): boolean {
  if (!JAPANESE_LETTER_PATTERN.test(nextText) || previousText === 'を') {
    return true;
  }
  if (JAPANESE_LETTER_PATTERN.test(previousText)) {
    return PHRASE_ENDING_PATTERN.test(previousText) && !CONTINUING_HIRAGANA_PATTERN.test(nextText);
  }
  return !ALPHANUMERIC_ENDING_PATTERN.test(previousText);
}
