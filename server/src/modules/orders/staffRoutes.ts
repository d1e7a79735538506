import { idParamsSchema } from '@surimono/contracts/fields';
import {
  changeOrderStatusRequestSchema,
  orderSchema,
  shipmentSchema,
} from '@surimono/contracts/orders';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/types';
import { getOrder } from './repository';
import { changeOrderStatus, correctShipment } from './transitions';

export function registerStaffOrderRoutes(app: App, { database }: Dependencies): void {
  const config = { access: 'staff' } as const;
  const response = { 200: orderSchema };

  app.post(
    '/staff/orders/:id/status',
    { config, schema: { params: idParamsSchema, body: changeOrderStatusRequestSchema, response } },
    async ({ user, params, body }) => {
      await changeOrderStatus(database, params, body, { role: 'staff', user });
      return getOrder(database, params);
    },
  );

  app.put(
    '/staff/orders/:id/shipment',
    { config, schema: { params: idParamsSchema, body: shipmentSchema, response } },
    async ({ user, params, body }) => {
      await correctShipment(database, params.id, body, { role: 'staff', user });
      return getOrder(database, params);
    },
  );
}
