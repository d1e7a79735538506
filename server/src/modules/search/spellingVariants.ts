const ALPHABET = Array.from('abcdefghijklmnopqrstuvwxyz');

/** Returns every string that is one deletion, transposition, substitution or insertion from `word`. */
export function listSpellingVariants(word: string): string[] {
  const variants = new Set<string>();
  for (let index = 0; index <= word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    variants.add(head + tail.slice(1));
    variants.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      variants.add(head + letter + tail.slice(1));
      variants.add(head + letter + tail);
    }
  }
  variants.delete(word);
  return [...variants];
}
