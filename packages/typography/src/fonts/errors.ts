/** A font file could not be read or parsed. */
export class FontLoadError extends Error {
  readonly fontId: string;

  constructor(fontId: string, fileName: string, cause: unknown) {
    super(`Cannot load "${fileName}" for fontId "${fontId}": ${String(cause)}`);
    this.name = 'FontLoadError';
    this.fontId = fontId;
  }
}

/** A layout was requested before `FontRegistry.prepare` loaded its fonts. */
export class FontNotPreparedError extends Error {
  readonly fontId: string;

  constructor(fontId: string) {
    super(`The text with fontId "${fontId}" requires FontRegistry.prepare before layout`);
    this.name = 'FontNotPreparedError';
    this.fontId = fontId;
  }
}
