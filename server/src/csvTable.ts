import { parse } from 'csv-parse';
import { pipeline, type Readable } from 'node:stream';

/** Opens the file's text from its start. */
type OpenText = () => Readable;

interface CsvRecord {
  cells: string[];
  lineNumber: number;
}

export interface CsvHeader extends CsvRecord {
  delimiter: string;
}

export const MAX_HEADER_LINE_NUMBER = 20;
const DELIMITERS = [',', ';', '\t'];
const MAX_RECORD_LENGTH = 1_000_000;
const LINE_BREAK_PATTERN = /\r\n|\r|\n/;

async function* readRecords(openText: OpenText, delimiter: string, isProbe = false) {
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
  const records: AsyncIterable<string[]> = pipeline(openText(), parser, () => {});
  let lineNumber = 1;
  for await (const cells of records) {
    if (cells.some(cell => cell.trim() !== '')) {
      yield { cells, lineNumber };
    }
    lineNumber += cells.join().split(LINE_BREAK_PATTERN).length;
  }
}

/** Finds the row, and with it the delimiter, for which `countKnownColumns` is highest. */
export async function findCsvHeader(
  openText: OpenText,
  countKnownColumns: (cells: string[]) => number,
): Promise<CsvHeader | undefined> {
  const candidates: CsvHeader[] = [];
  for (const delimiter of DELIMITERS) {
    for await (const record of readRecords(openText, delimiter, true)) {
      if (record.lineNumber > MAX_HEADER_LINE_NUMBER) {
        break;
      }
      candidates.push({ ...record, delimiter });
    }
  }
  return candidates.sort(
    (first, second) => countKnownColumns(second.cells) - countKnownColumns(first.cells),
  )[0];
}

function countCells(cells: readonly string[]): number {
  return cells.findLastIndex(cell => cell.trim() !== '') + 1;
}

function findStructuralError(cells: readonly string[], header: CsvHeader): string | null {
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

/** Streams the rows below `header`, less empty rows and repeats of it. `error` marks a row that does not fit it. */
export async function* readCsvRows(openText: OpenText, header: CsvHeader) {
  for await (const { cells, lineNumber } of readRecords(openText, header.delimiter)) {
    if (lineNumber > header.lineNumber && cells.join() !== header.cells.join()) {
      yield { cells, lineNumber, error: findStructuralError(cells, header) };
    }
  }
}
