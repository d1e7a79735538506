import { bulkResultSchema } from '@surimono/contracts/staff/orders';
import {
  addressExportRequestSchema,
  shipmentImportSchema,
  trackingPreviewQuerySchema,
  trackingRowListSchema,
} from '@surimono/contracts/staff/shipping';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/types';
import { readUploadedFile } from '../../http/uploadedFile';
import { changeOrderStatus, correctShipment } from '../orders/transitions';
import { applyOrderChanges } from '../staffOrders/applyOrderChanges';
import { findSelectedOrders } from '../staffOrders/repository';
import { createAddressCsv } from './addressExport';
import { readTrackingCsv } from './readTrackingCsv';
import { previewTrackingImport } from './trackingPreview';

const CHARSETS = { 'utf-8': 'utf-8', cp932: 'windows-31j' };

export function registerShippingRoutes(app: App, { database }: Dependencies): void {
  const config = { access: 'staff' } as const;

  app.post(
    '/staff/orders/addresses',
    {
      config,
      schema: { description: 'The shipping addresses as CSV.', body: addressExportRequestSchema },
    },
    async ({ body }, reply) => {
      const bytes = createAddressCsv(await findSelectedOrders(database, body.orderIds), body);
      return reply
        .type(`text/csv; charset=${CHARSETS[body.encoding]}`)
        .header('content-disposition', 'attachment; filename="addresses.csv"')
        .send(bytes);
    },
  );

  app.post(
    '/staff/shipments/preview',
    {
      config,
      schema: { querystring: trackingPreviewQuerySchema, response: { 200: trackingRowListSchema } },
    },
    async request => {
      const { encoding, carrier } = request.query;
      const records = await readTrackingCsv(await readUploadedFile(request), encoding);
      return previewTrackingImport(database, records, carrier);
    },
  );

  app.post(
    '/staff/shipments',
    { config, schema: { body: shipmentImportSchema, response: { 200: bulkResultSchema } } },
    ({ user, body }) => {
      const actor = { role: 'staff', user } as const;
      return applyOrderChanges(body.shipments, ({ orderId, action, ...shipment }) =>
        action === 'ship'
          ? changeOrderStatus(database, { id: orderId }, { ...shipment, status: 'shipped' }, actor)
          : correctShipment(database, orderId, shipment, actor),
      );
    },
  );
}
