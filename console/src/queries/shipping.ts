import { getTokyoDate } from '@surimono/contracts/deliverySchedule';
import { bulkResultSchema } from '@surimono/contracts/staff/orders';
import {
  type AddressExportRequest,
  type ShipmentImport,
  type TrackingPreviewQuery,
  trackingRowListSchema,
} from '@surimono/contracts/staff/shipping';
import { useMutation } from '@tanstack/react-query';
import { requestBlob, requestJson } from '../api/httpClient';
import { saveBlob } from '../api/saveBlob';

export function useExportAddresses() {
  return useMutation({
    mutationFn: async (body: AddressExportRequest) =>
      saveBlob(
        await requestBlob('POST', '/staff/orders/addresses', { body }),
        `addresses-${getTokyoDate(new Date())}.csv`,
      ),
  });
}

export function usePreviewShipments() {
  return useMutation({
    mutationFn: ({ file, ...query }: TrackingPreviewQuery & { file: File }) =>
      requestJson('POST', '/staff/shipments/preview', trackingRowListSchema, { query, body: file }),
  });
}

export function useImportShipments() {
  return useMutation({
    mutationFn: (body: ShipmentImport) =>
      requestJson('POST', '/staff/shipments', bulkResultSchema, { body }),
  });
}
