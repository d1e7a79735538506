import { parse } from 'csv-parse';
import { pipeline } from 'node:stream';
import {
  findMissingColumns,
  listMappedColumns,
  mapColumns,
  normalizeColumnName,
} from './columnMapping';
import { ManifestError } from './manifestError';
import { openManifest, type ManifestOptions, type ManifestRow } from './manifestSource';

interface CsvRecord {
  cells: string[];
  lineNumber: number;
}

interface Header extends CsvRecord {
  delimiter: string;
}

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_LINE_NUMBER = 20;
const MAX_RECORD_LENGTH = 1_000_000;
const LINE_BREAK_PATTERN = /\r\n|\r|\n/;

async function* readRecords(options: ManifestOptions, delimiter: string, isProbe = false) {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: delimiter !== '\t',
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_RECORD_LENGTH,
    // While the header is sought, the delimiter may be wrong and the quotes unbalanced.
    skip_records_with_error: isProbe,
  });
  // The pipeline destroys the parser with any error, which the iteration then throws.
  const records: AsyncIterable<string[]> = pipeline(openManifest(options), parser, () => {});
  let lineNumber = 1;
  for await (const cells of records) {
    if (cells.some(cell => cell.trim() !== '')) {
      yield { cells, lineNumber };
    }
    lineNumber += cells.join().split(LINE_BREAK_PATTERN).length;
  }
}

/** Finds the row, and with it the delimiter, that names the most columns of the mapping. */
async function findHeader(options: ManifestOptions): Promise<Header> {
  const mappedColumns = new Set(listMappedColumns(options));
  const countMappedColumns = ({ cells }: Header) =>
    new Set(cells.map(normalizeColumnName).filter(column => mappedColumns.has(column))).size;
  const candidates: Header[] = [];
  for (const delimiter of DELIMITERS) {
    for await (const record of readRecords(options, delimiter, true)) {
      if (record.lineNumber > MAX_HEADER_LINE_NUMBER) {
        break;
      }
      candidates.push({ ...record, delimiter });
    }
  }
  const [header] = candidates.sort(
    (first, second) => countMappedColumns(second) - countMappedColumns(first),
  );
  if (!header) {
    throw new ManifestError(`No header row in the first ${MAX_HEADER_LINE_NUMBER} lines.`);
  }
  return header;
}

function validateHeader({ cells, lineNumber }: Header, options: ManifestOptions): void {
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

function countCells(cells: readonly string[]): number {
  return cells.findLastIndex(cell => cell.trim() !== '') + 1;
}

function findStructuralError(cells: readonly string[], header: Header): string | null {
  const columnCount = countCells(header.cells);
  const containsRow = (cell: string) =>
    LINE_BREAK_PATTERN.test(cell) && cell.split(header.delimiter).length >= columnCount;
  if (cells.some(containsRow)) {
    const lineCount = cells.join().split(LINE_BREAK_PATTERN).length;
    return `an unclosed quote joins ${lineCount} lines into one row`;
  }
  if (countCells(cells) > columnCount) {
    return `the row has ${countCells(cells)} cells but the header has ${columnCount}; quote cells that contain the delimiter`;
  }
  return null;
}

export async function* readCsvManifest(options: ManifestOptions): AsyncGenerator<ManifestRow> {
  const header = await findHeader(options);
  validateHeader(header, options);
  for await (const { cells, lineNumber } of readRecords(options, header.delimiter)) {
    if (lineNumber <= header.lineNumber || cells.join() === header.cells.join()) {
      continue;
    }
    const error = findStructuralError(cells, header);
    const namedCells = header.cells.map((column, index) => [column, cells[index] ?? ''] as const);
    yield error ? { lineNumber, error } : { lineNumber, fields: mapColumns(namedCells, options) };
  }
}
