/** Quotes a lexeme for a `tsvector` or `tsquery` literal. */
export function quoteLexeme(lexeme: string): string {
  return `'${lexeme.replace(/['\\]/g, '\\$&')}'`;
}

export function formatTsvector(lexemes: readonly string[]): string {
  return lexemes.map(quoteLexeme).join(' ');
}

/** Returns the conjunction of one or more `tsquery` expressions. */
export function matchAll(expressions: readonly string[]): string {
  return `(${[...new Set(expressions)].join('&')})`;
}

/** Returns the disjunction of one or more `tsquery` expressions. */
export function matchAny(expressions: readonly string[]): string {
  return `(${[...new Set(expressions)].join('|')})`;
}
