import { formatPhoneNumber, formatPostalCode } from '@surimono/contracts/addresses';
import type { OrderSummary } from '@surimono/contracts/orders';
import { sumQuantities } from '@surimono/contracts/pricing';
import type {
  AddressExportRequest,
  UnencodableAddresses,
} from '@surimono/contracts/staff/shipping';
import { stringify } from 'csv-stringify/sync';
import iconv from 'iconv-lite';
import { ApiError } from '../../http/apiError';

/** The last two columns let staff fill in this file and import it again. */
const HEADERS = {
  en: [
    'Order number',
    'Name',
    'Postal code',
    'Prefecture',
    'Address',
    'Building',
    'Phone',
    'Contents',
    'Pieces',
    'Ship by',
    'Carrier',
    'Tracking number',
  ],
  ja: [
    '注文番号',
    'お届け先名',
    '郵便番号',
    '都道府県',
    '住所',
    '建物名',
    '電話番号',
    '品名',
    '点数',
    '出荷期限',
    '配送業者',
    '送り状番号',
  ],
};

/** JIS X 0208 characters that Windows and other systems map to different code points. */
const WINDOWS_CODE_POINTS: Record<string, string> = {
  '\u2014': '\u2015',
  '\u2016': '\u2225',
  '\u2212': '\uff0d',
  '\u301c': '\uff5e',
};

function mapToWindowsCodePoints(text: string): string {
  return Array.from(text, character => WINDOWS_CODE_POINTS[character] ?? character).join('');
}

function listUnencodableCharacters(cells: string[]): string[] {
  const segments = new Intl.Segmenter('ja').segment(mapToWindowsCodePoints(cells.join()));
  return [...new Set(Array.from(segments, ({ segment }) => segment))].filter(
    character => iconv.decode(iconv.encode(character, 'cp932'), 'cp932') !== character,
  );
}

function createCells({ orderNumber, address, items, shipByDate }: OrderSummary): string[] {
  if (!address) {
    return [];
  }
  return [
    orderNumber,
    address.name,
    formatPostalCode(address.postalCode),
    address.prefecture,
    address.line1,
    address.line2 ?? '',
    // A spreadsheet drops the leading zero of a number without a hyphen.
    formatPhoneNumber(address.phone).replace(/^(\d+)(\d{4})$/, '$1-$2'),
    [...new Set(items.map(item => item.product.nameJa))].join('・'),
    String(sumQuantities(items)),
    shipByDate,
    '',
    '',
  ];
}

/** Returns the label file of `orders`. A character that CP932 lacks refuses the export; it is never replaced. */
export function createAddressCsv(
  orders: OrderSummary[],
  { encoding, language }: AddressExportRequest,
): Uint8Array {
  const addressedOrders = orders.filter(order => order.address);
  const text = stringify([HEADERS[language], ...addressedOrders.map(createCells)], {
    bom: encoding === 'utf-8',
    escape_formulas: true,
    record_delimiter: 'windows',
  });
  if (encoding === 'utf-8') {
    return Buffer.from(text);
  }
  const details: UnencodableAddresses = {
    orders: addressedOrders
      .map(order => ({
        id: order.id,
        orderNumber: order.orderNumber,
        characters: listUnencodableCharacters(createCells(order)),
      }))
      .filter(({ characters }) => characters.length > 0),
  };
  if (details.orders.length > 0) {
    throw new ApiError(
      'characters_not_encodable',
      'Some addresses have characters that CP932 lacks',
      details,
    );
  }
  return iconv.encode(mapToWindowsCodePoints(text), 'cp932');
}
