import {
  MAX_TRACKING_ROW_COUNT,
  type TrackingPreviewQuery,
} from '@surimono/contracts/staff/shipping';
import { CsvError } from 'csv-parse';
import { Readable } from 'node:stream';
import { findCsvHeader, readCsvRows } from '../../csvTable';
import { ApiError } from '../../http/apiError';
import { normalizeColumnName } from '../catalogImport/columnMapping';

/** Normalized header names, preferred first: our own export's, then those of carriers' label software. */
const COLUMN_NAMES = {
  orderNumber: [
    'ordernumber',
    'orderno',
    'orderid',
    'order',
    '注文番号',
    '受注番号',
    'お客様管理番号',
    'お客様側管理番号',
    '管理番号',
  ],
  trackingNo: [
    'trackingnumber',
    'trackingno',
    'tracking',
    '送り状番号',
    '伝票番号',
    '追跡番号',
    'お問い合わせ番号',
    'お問い合せ送り状no',
    '送り状no',
  ],
  carrier: ['carrier', '配送業者', '配送会社', '運送会社'],
};

type Field = keyof typeof COLUMN_NAMES;
type Encoding = TrackingPreviewQuery['encoding'];

export type TrackingRecord = Record<Field, string> & { lineNumber: number; isMalformed: boolean };

function decodeText(bytes: Buffer, encoding: Encoding): string {
  try {
    return new TextDecoder(encoding === 'cp932' ? 'shift_jis' : encoding, { fatal: true }).decode(
      bytes,
    );
  } catch (cause) {
    throw new ApiError(
      'csv_encoding_mismatch',
      `file is not ${encoding} text; set encoding`,
      undefined,
      { cause },
    );
  }
}

function countKnownColumns(cells: string[]): number {
  const columns = cells.map(normalizeColumnName);
  return Object.values(COLUMN_NAMES).filter(names => names.some(name => columns.includes(name)))
    .length;
}

/** Returns -1 if the header has no column for `field`. */
function findColumnIndex(headerCells: string[], field: Field): number {
  const columns = headerCells.map(normalizeColumnName);
  const name = COLUMN_NAMES[field].find(candidate => columns.includes(candidate));
  const index = columns.findIndex(column => column === name);
  if (index !== columns.findLastIndex(column => column === name)) {
    const column = headerCells[index];
    throw new ApiError('csv_column_duplicate', `The header has two columns "${column}"`, {
      column,
    });
  }
  return index;
}

/** Removes invisible characters, and the markers and number formats that a spreadsheet adds to a code. */
function cleanCell(cell = ''): string {
  return cell
    .normalize('NFKC')
    .replace(/\p{Cf}|\0/gu, '')
    .trim()
    .replace(/^="(.*)"$|^'(.*?)'?$/, '$1$2')
    .replace(/^(\d+|\d{1,3}([,.' ])\d{3}(?:\2\d{3})*)(?:[.,]00?)?$/, (_match, integer: string) =>
      integer.replace(/\D/g, ''),
    );
}

async function readRecords(text: string): Promise<TrackingRecord[]> {
  const openText = () => Readable.from(text.split(/(?<=\n)/));
  const header = await findCsvHeader(openText, countKnownColumns);
  const findIndex = (field: Field) => findColumnIndex(header?.cells ?? [], field);
  const [orderIndex, trackingIndex, carrierIndex] = [
    findIndex('orderNumber'),
    findIndex('trackingNo'),
    findIndex('carrier'),
  ];
  if (!header || orderIndex < 0 || trackingIndex < 0) {
    throw new ApiError(
      'csv_column_missing',
      'No header row has the columns "Order number" and "Tracking number"',
    );
  }
  const records: TrackingRecord[] = [];
  for await (const { cells, lineNumber, error } of readCsvRows(openText, header)) {
    if (records.length === MAX_TRACKING_ROW_COUNT) {
      throw new ApiError('csv_too_many_rows', `file exceeds ${MAX_TRACKING_ROW_COUNT} rows`, {
        maximum: MAX_TRACKING_ROW_COUNT,
      });
    }
    records.push({
      lineNumber,
      isMalformed: error !== null,
      orderNumber: cleanCell(cells[orderIndex]),
      trackingNo: cleanCell(cells[trackingIndex]),
      carrier: cleanCell(cells[carrierIndex]),
    });
  }
  return records;
}

export async function readTrackingCsv(
  bytes: Buffer,
  encoding: Encoding,
): Promise<TrackingRecord[]> {
  try {
    return await readRecords(decodeText(bytes, encoding));
  } catch (error) {
    throw error instanceof CsvError
      ? new ApiError('csv_malformed', error.message, { lineNumber: error.lines })
      : error;
  }
}
