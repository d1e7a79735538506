import { type CsvHeader, findCsvHeader, MAX_HEADER_LINE_NUMBER, readCsvRows } from '../../csvTable';
import {
  findMissingColumns,
  listMappedColumns,
  mapColumns,
  normalizeColumnName,
} from './columnMapping';
import { ManifestError } from './manifestError';
import { openManifest, type ManifestOptions, type ManifestRow } from './manifestSource';

async function findHeader(options: ManifestOptions): Promise<CsvHeader> {
  const mappedColumns = new Set(listMappedColumns(options));
  const header = await findCsvHeader(
    () => openManifest(options),
    cells =>
      new Set(cells.map(normalizeColumnName).filter(column => mappedColumns.has(column))).size,
  );
  if (!header) {
    throw new ManifestError(`No header row in the first ${MAX_HEADER_LINE_NUMBER} lines.`);
  }
  return header;
}

function validateHeader({ cells, lineNumber }: CsvHeader, options: ManifestOptions): void {
  const missingColumns = findMissingColumns(cells, options);
  if (missingColumns.length > 0) {
    throw new ManifestError(
      `The header (line ${lineNumber}: ${cells.join(', ')}) has no column ` +
        `"${missingColumns.join('", "')}". Map other names with --column or --file-pattern.`,
    );
  }
  const mappedColumns = listMappedColumns(options);
  const columns = cells.map(normalizeColumnName);
  const duplicate = mappedColumns.find(
    column => columns.indexOf(column) !== columns.lastIndexOf(column),
  );
  if (duplicate) {
    throw new ManifestError(`The header (line ${lineNumber}) has two columns "${duplicate}".`);
  }
  const ignoredColumns = cells.filter(
    cell => cell.trim() !== '' && !mappedColumns.includes(normalizeColumnName(cell)),
  );
  if (ignoredColumns.length > 0) {
    options.onIgnoredColumns?.(ignoredColumns);
  }
}

export async function* readCsvManifest(options: ManifestOptions): AsyncGenerator<ManifestRow> {
  const header = await findHeader(options);
  validateHeader(header, options);
  for await (const { cells, lineNumber, error } of readCsvRows(
    () => openManifest(options),
    header,
  )) {
    const namedCells = header.cells.map((column, index) => [column, cells[index] ?? ''] as const);
    yield error ? { lineNumber, error } : { lineNumber, fields: mapColumns(namedCells, options) };
  }
}
