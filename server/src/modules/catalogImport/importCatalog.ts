import { readFile, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { pMapIterable } from 'p-map';
import { computeDigest } from '../../digest';
import { ApiError } from '../../http/apiError';
import type { Stores } from '../../stores';
import { convertSvgToArtwork } from '../artwork/convertSvgToArtwork';
import { SvgConversionError } from '../artwork/svgConversionError';
import { hasContentHash, insertAssets, type NewAsset } from '../assets/repository';
import { prepareMaterial, preparePhoto } from '../assets/service';
import { findMissingKeys } from '../catalog/missingKeys';
import type { ManifestFields } from './columnMapping';
import { parseManifestEntry } from './manifestEntry';
import { ManifestError } from './manifestError';
import type { ManifestOptions, ManifestRow } from './manifestSource';
import { readManifest } from './readManifest';

export interface ImportProgress {
  rowCount: number;
  addedCount: number;
  /** Rows whose file content is already in the catalog. */
  existingCount: number;
  refusedCount: number;
}

export interface RefusedRow {
  lineNumber: number;
  file?: string;
  cause: string;
}

export interface ImportOptions extends ManifestOptions {
  /** The directory that file paths are relative to. Default the manifest's. */
  directory?: string;
  concurrency?: number;
  onProgress?(progress: ImportProgress): void;
  onRefusedRow?(row: RefusedRow): void;
}

type PreparedRow = { asset: NewAsset | null } | { refusedRow: RefusedRow };

const MAX_FILE_MEGABYTES = 100;

function rejectUnreadableFile(error: NodeJS.ErrnoException): never {
  const cause = error.code === 'ENOENT' ? 'does not exist' : `cannot be read (${error.code})`;
  throw new ApiError('not_found', `${error.path ?? 'the file'} ${cause}`);
}

/** Returns the asset of a row with its files stored, or null if the catalog has it already. */
async function prepareAsset(
  { database, storage }: Stores,
  fields: ManifestFields,
  directory: string,
): Promise<NewAsset | null> {
  const { file, kind, ...metadata } = parseManifestEntry(fields);
  const filePath = path.resolve(directory, file);
  const { size, mtimeMs } = await stat(filePath).catch(rejectUnreadableFile);
  if (size > MAX_FILE_MEGABYTES * 2 ** 20) {
    throw new ApiError('file_too_large', `the file exceeds ${MAX_FILE_MEGABYTES} MB`);
  }
  // This key lets a resumed import skip a file without reading it.
  const key = `import/${filePath}/${size}/${mtimeMs}`;
  if ((await findMissingKeys(database, 'asset', [key])).size === 0) {
    return null;
  }
  const bytes = await readFile(filePath).catch(rejectUnreadableFile);
  if (bytes.length === 0) {
    throw new ApiError('file_empty', 'the file is empty');
  }
  const contentHash = computeDigest(bytes);
  if (await hasContentHash(database, contentHash)) {
    return null;
  }
  if (kind === 'stockImage') {
    return preparePhoto(storage, { ...metadata, key, bytes });
  }
  const artwork = convertSvgToArtwork(new TextDecoder().decode(bytes));
  return prepareMaterial({ ...metadata, key, kind, artwork, contentHash });
}

/** A fault of the row or its file refuses the row. A database or storage failure is thrown. */
async function prepareRow(
  stores: Stores,
  row: ManifestRow,
  directory: string,
): Promise<PreparedRow> {
  const { lineNumber } = row;
  if ('error' in row) {
    return { refusedRow: { lineNumber, cause: row.error } };
  }
  try {
    return { asset: await prepareAsset(stores, row.fields, directory) };
  } catch (error) {
    if (error instanceof SvgConversionError || (error instanceof ApiError && error.status < 500)) {
      return { refusedRow: { lineNumber, file: row.fields.file, cause: error.message } };
    }
    throw error;
  }
}

/** Also proves that the whole manifest is readable before anything is imported. */
async function countRows(options: ManifestOptions): Promise<number> {
  const rows = readManifest({ ...options, onIgnoredColumns: undefined });
  let rowCount = 0;
  while (!(await rows.next()).done) {
    rowCount += 1;
  }
  if (rowCount === 0) {
    throw new ManifestError(`${options.manifestPath} has no rows.`);
  }
  return rowCount;
}

/** Imports a manifest. Files are processed in parallel, and rows are committed one by one in order. */
export async function importCatalog(
  stores: Stores,
  options: ImportOptions,
): Promise<ImportProgress> {
  const { directory = path.dirname(options.manifestPath), concurrency = availableParallelism() } =
    options;
  const progress = {
    rowCount: await countRows(options),
    addedCount: 0,
    existingCount: 0,
    refusedCount: 0,
  };
  const preparedRows = pMapIterable(
    readManifest(options),
    row => prepareRow(stores, row, directory),
    {
      concurrency,
      backpressure: concurrency * 4,
    },
  );
  for await (const preparedRow of preparedRows) {
    if ('refusedRow' in preparedRow) {
      progress.refusedCount += 1;
      options.onRefusedRow?.(preparedRow.refusedRow);
    } else if (
      preparedRow.asset &&
      (await insertAssets(stores.database, [preparedRow.asset])) > 0
    ) {
      progress.addedCount += 1;
    } else {
      progress.existingCount += 1;
    }
    options.onProgress?.(progress);
  }
  return progress;
}
