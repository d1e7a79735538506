import {
  postalCodeInputSchema,
  postalCodeLookupSchema,
  saveAddressRequestSchema,
  savedAddressListSchema,
} from '@surimono/contracts/addresses';
import { idParamsSchema } from '@surimono/contracts/fields';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { App } from '../../http/types';
import { listPostalAreas } from './postalAreas';
import { deleteAddress, listAddresses, saveAddress } from './repository';

export function registerAddressRoutes(app: App, { database }: Dependencies): void {
  const config = { access: 'member' } as const;
  const response = { 200: savedAddressListSchema };

  app.get('/addresses', { config, schema: { response } }, ({ user }) =>
    listAddresses(database, user.id),
  );

  app.put(
    '/addresses/:id',
    { config, schema: { params: idParamsSchema, body: saveAddressRequestSchema, response } },
    async ({ user, params, body }) => {
      await saveAddress(database, user.id, params.id, body);
      return listAddresses(database, user.id);
    },
  );

  app.delete(
    '/addresses/:id',
    { config, schema: { params: idParamsSchema, response } },
    async ({ user, params }) => {
      await deleteAddress(database, user.id, params.id);
      return listAddresses(database, user.id);
    },
  );

  app.get(
    '/postal-areas',
    {
      config,
      schema: {
        querystring: z.object({ postalCode: postalCodeInputSchema }),
        response: { 200: postalCodeLookupSchema },
      },
    },
    ({ query }) => ({ items: listPostalAreas(query.postalCode) }),
  );
}
