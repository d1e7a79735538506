/** Hermes implements TextEncoder, but React Native's types omit it. */
declare class TextEncoder {
  encode(text: string): Uint8Array;
}

/** Polyfilled by the native entry point. */
declare class TextDecoder {
  decode(bytes: Uint8Array): string;
}
