const KATAKANA_OFFSET = 0x60;
const JAPANESE_PATTERN = /[\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff\uff66-\uff9f]/;

/** Converts katakana to hiragana, so that a search matches either script. */
export function foldKatakana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, kana =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
  );
}

/** Folds character width, case and kana script, so that a search matches any spelling. */
export function foldSearchText(text: string): string {
  return foldKatakana(text.normalize('NFKC').toLowerCase());
}

/** Returns true if `text` contains kana or kanji. */
export function containsJapanese(text: string): boolean {
  return JAPANESE_PATTERN.test(text);
}
