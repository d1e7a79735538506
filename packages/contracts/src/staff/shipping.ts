import { z } from 'zod';
import { createTextSchema, idSchema, languageSchema } from '../fields';
import { parseDigits } from '../inputNormalization';
import { shipmentSchema } from '../orders';
import { orderSelectionSchema } from './orders';

export const MAX_TRACKING_ROW_COUNT = 1000;

/** `POST /staff/orders/addresses`, which returns CSV. */
export const addressExportRequestSchema = orderSelectionSchema.extend({
  encoding: z.enum(['utf-8', 'cp932']),
  /** The language of the header row. */
  language: languageSchema,
});

export const unencodableAddressesSchema = z.object({
  orders: z.array(
    z.object({ id: idSchema, orderNumber: z.string(), characters: z.array(z.string()) }),
  ),
});

export const importEncodingSchema = z.enum(['utf-8', 'cp932', 'utf-16le']);

/** `POST /staff/shipments/preview`, with the multipart field `file`. */
export const trackingPreviewQuerySchema = z.object({
  encoding: importEncodingSchema.default('utf-8'),
  /** The carrier of rows that name none. */
  carrier: createTextSchema(60).default(''),
});

export const trackingErrorSchema = z.enum([
  'malformed_row',
  'unknown_order',
  'conflicting_rows',
  'not_in_production',
  'tracking_missing',
  'tracking_rounded',
  'tracking_invalid',
  'carrier_invalid',
]);

const shipmentActionSchema = z.enum(['ship', 'correct']);

export const trackingRowSchema = z.object({
  lineNumber: z.int(),
  orderNumber: z.string(),
  orderId: idSchema.nullable(),
  recipientName: z.string().nullable(),
  trackingNo: z.string(),
  carrier: z.string(),
  outcome: z.enum([...shipmentActionSchema.options, 'unchanged', ...trackingErrorSchema.options]),
});

export const trackingRowListSchema = z.array(trackingRowSchema);

/** `POST /staff/shipments`. `action` is the previewed outcome; if it no longer applies, the order is skipped. */
export const shipmentImportSchema = z.object({
  shipments: z
    .array(shipmentSchema.extend({ orderId: idSchema, action: shipmentActionSchema }))
    .min(1)
    .max(MAX_TRACKING_ROW_COUNT),
});

export type AddressExportRequest = z.infer<typeof addressExportRequestSchema>;
export type UnencodableAddresses = z.infer<typeof unencodableAddressesSchema>;
export type TrackingPreviewQuery = z.infer<typeof trackingPreviewQuerySchema>;
export type TrackingError = z.infer<typeof trackingErrorSchema>;
export type TrackingRow = z.infer<typeof trackingRowSchema>;
export type ShipmentImport = z.infer<typeof shipmentImportSchema>;

/** Returns whether a 12-digit number's last digit differs from its first eleven modulo 7. */
export function hasWrongCheckDigit(trackingNo: string): boolean {
  const digits = parseDigits(trackingNo);
  return digits?.length === 12 && Number(digits.slice(0, 11)) % 7 !== Number(digits.slice(11));
}
