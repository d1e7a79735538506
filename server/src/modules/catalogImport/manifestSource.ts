import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import type { ColumnMapping, ManifestFields } from './columnMapping';

export interface ManifestOptions extends ColumnMapping {
  manifestPath: string;
  /** A WHATWG encoding label. */
  encoding?: string;
  /** Called once, with the CSV columns that no field reads. */
  onIgnoredColumns?(columns: string[]): void;
}

/** A row's fields, or the reason why it cannot be read. */
export type ManifestRow = { lineNumber: number } & ({ fields: ManifestFields } | { error: string });

export const DEFAULT_ENCODING = 'utf-8';

/** Opens the manifest as text. The stream fails on bytes that are invalid in `encoding`. */
export function openManifest({ manifestPath, encoding = DEFAULT_ENCODING }: ManifestOptions) {
  const decoder = new TextDecoderStream(encoding, { fatal: true });
  return Readable.fromWeb(Readable.toWeb(createReadStream(manifestPath)).pipeThrough(decoder));
}
