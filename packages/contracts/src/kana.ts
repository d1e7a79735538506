const KATAKANA_OFFSET = 0x60;

/** Converts katakana to hiragana, so that a search matches either script. */
export function foldKatakana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, kana =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
  );
}
