import { CsvError } from 'csv-parse';
import { ManifestError } from './manifestError';
import { DEFAULT_ENCODING, type ManifestOptions, type ManifestRow } from './manifestSource';
import { readCsvManifest } from './readCsvManifest';
import { readJsonLinesManifest } from './readJsonLinesManifest';

function describeReadError(
  error: unknown,
  { manifestPath, encoding = DEFAULT_ENCODING }: ManifestOptions,
): string | null {
  if (error instanceof CsvError) {
    return `${manifestPath} is not valid CSV. ${error.message}.`;
  }
  switch ((error as NodeJS.ErrnoException).code) {
    case 'ERR_ENCODING_INVALID_ENCODED_DATA':
      return `${manifestPath} is not ${encoding} text. Name its encoding, as in --encoding shift_jis or --encoding utf-16le, or save it as CSV UTF-8.`;
    case 'ERR_ENCODING_NOT_SUPPORTED':
      return `--encoding "${encoding}" is unknown. Use a label such as utf-8, shift_jis (which covers CP932) or utf-16le.`;
    case 'ENOENT':
    case 'EISDIR':
    case 'EACCES':
      return `${manifestPath} is not a readable file.`;
    default:
      return null;
  }
}

/** Streams the rows of a CSV or JSON Lines manifest. Throws `ManifestError` if it is unusable. */
export async function* readManifest(options: ManifestOptions): AsyncGenerator<ManifestRow> {
  const isJsonLines = /\.(jsonl|ndjson|json)$/i.test(options.manifestPath);
  try {
    yield* isJsonLines ? readJsonLinesManifest(options) : readCsvManifest(options);
  } catch (error) {
    const message = describeReadError(error, options);
    throw message ? new ManifestError(message, { cause: error }) : error;
  }
}
