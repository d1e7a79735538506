declare module 'wawoff2/decompress.js' {
  /** The result is a view of WebAssembly memory that the next call overwrites. */
  export default function decompress(woff2Bytes: Uint8Array): Promise<Uint8Array>;
}
