/** Quotes a lexeme for a `tsvector` or `tsquery` literal. */
export function quoteLexeme(lexeme: string): string {
  return `'${lexeme.replace(/['\\]/g, character => character + character)}'`;
}

export function formatTsvector(lexemes: readonly string[]): string {
  return lexemes.map(quoteLexeme).join(' ');
}

function joinExpressions(expressions: readonly string[], operator: '&' | '|'): string {
  return expressions.length === 1
    ? expressions[0]!
    : `(${[...new Set(expressions)].join(operator)})`;
}

/** Returns the conjunction of one or more `tsquery` expressions. */
export function matchAll(expressions: readonly string[]): string {
  return joinExpressions(expressions, '&');
}

/** Returns the disjunction of one or more `tsquery` expressions. */
export function matchAny(expressions: readonly string[]): string {
  return joinExpressions(expressions, '|');
}

export function matchNot(expression: string): string {
  return `!${expression}`;
}
