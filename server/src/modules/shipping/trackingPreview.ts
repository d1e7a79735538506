import { CARRIERS } from '@surimono/contracts/carriers';
import { convertToHalfWidth } from '@surimono/contracts/inputNormalization';
import { shipmentSchema } from '@surimono/contracts/orders';
import type { TrackingError, TrackingRow } from '@surimono/contracts/staff/shipping';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { normalizeColumnName } from '../catalogImport/columnMapping';
import type { OrderRow } from '../orders/repository';
import { parseOrderNumber } from '../staffOrders/repository';
import type { TrackingRecord } from './readTrackingCsv';

/** Scientific notation, or what it becomes when the cell is formatted as a number again. */
const ROUNDED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+?\d{1,2}$|^\d+0{6}$/;
/** A domestic carrier's digits, or a postal S10 number such as EJ123456789JP. */
const TRACKING_NUMBER_PATTERN = /^(\d{10,22}|[A-Z]{2}\d{9}[A-Z]{2})$/;

function normalizeTrackingNo(text: string): string {
  return convertToHalfWidth(text).replace(/[ -]/g, '').toUpperCase();
}

/** Returns the key of the known carrier whose name starts with `text`, as in ヤマト, or else `text`. */
function resolveCarrier(text: string): string {
  const prefix = normalizeColumnName(text);
  const carrier = CARRIERS.find(({ name, nameJa }) =>
    [name, nameJa].some(
      fullName => prefix.length > 1 && normalizeColumnName(fullName).startsWith(prefix),
    ),
  );
  return prefix && (carrier?.key ?? text);
}

function findValueError({ trackingNo, carrier }: TrackingRecord): TrackingError | null {
  if (trackingNo === '') {
    return 'tracking_missing';
  }
  if (ROUNDED_NUMBER_PATTERN.test(trackingNo)) {
    return 'tracking_rounded';
  }
  if (!TRACKING_NUMBER_PATTERN.test(trackingNo)) {
    return 'tracking_invalid';
  }
  return shipmentSchema.safeParse({ carrier }).success ? null : 'carrier_invalid';
}

function getOrderOutcome(record: TrackingRecord, order: OrderRow): TrackingRow['outcome'] {
  if (order.status === 'shipped') {
    const isUnchanged =
      normalizeTrackingNo(order.trackingNo ?? '') === record.trackingNo &&
      (order.carrier ?? '') === record.carrier;
    return isUnchanged ? 'unchanged' : 'correct';
  }
  return order.status === 'in_production' ? 'ship' : 'not_in_production';
}

/** `siblings` are the records of the same order, `record` included. */
function getOutcome(
  record: TrackingRecord,
  order: OrderRow | undefined,
  siblings: TrackingRecord[],
): TrackingRow['outcome'] {
  if (record.isMalformed) {
    return 'malformed_row';
  }
  if (!order) {
    return 'unknown_order';
  }
  const valueError = findValueError(record);
  if (valueError) {
    return valueError;
  }
  if (
    siblings.some(
      ({ trackingNo, carrier }) => trackingNo !== record.trackingNo || carrier !== record.carrier,
    )
  ) {
    return 'conflicting_rows';
  }
  return siblings[0] === record ? getOrderOutcome(record, order) : 'unchanged';
}

/** Returns what importing each record would do, and changes nothing. */
export async function previewTrackingImport(
  database: Database,
  rawRecords: TrackingRecord[],
  defaultCarrier: string,
): Promise<TrackingRow[]> {
  const orderNumbers = rawRecords.map(record => parseOrderNumber(record.orderNumber));
  const orders = await database
    .selectFrom('orders')
    .selectAll()
    .where('orderNumber', '=', sql<string>`any(${orderNumbers})`)
    .execute();
  const ordersByNumber = new Map(orders.map(order => [order.orderNumber, order]));
  const records = rawRecords.map((record, index) => {
    const orderNumber = orderNumbers[index] ?? record.orderNumber;
    return {
      ...record,
      orderNumber,
      trackingNo: normalizeTrackingNo(record.trackingNo),
      carrier:
        resolveCarrier(record.carrier) ||
        ordersByNumber.get(orderNumber)?.carrier ||
        defaultCarrier,
    };
  });
  return records.map(record => {
    const order = ordersByNumber.get(record.orderNumber);
    const siblings = records.filter(
      otherRecord =>
        otherRecord.orderNumber === record.orderNumber && otherRecord.trackingNo !== '',
    );
    return {
      ...record,
      orderId: order?.id ?? null,
      recipientName: order?.address?.name ?? null,
      outcome: getOutcome(record, order, siblings),
    };
  });
}
