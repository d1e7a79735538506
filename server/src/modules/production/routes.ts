import { orderSelectionSchema } from '@surimono/contracts/staff/orders';
import { productionSetListSchema } from '@surimono/contracts/staff/production';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import type { App } from '../../http/types';
import { createArchiveStream } from './archive';
import { findProductionSets, queueMissingSets } from './repository';

/** After payments and mail. */
const REQUESTED_PRIORITY = 1;

export function registerProductionRoutes(app: App, { database, storage }: Dependencies): void {
  const config = { access: 'staff' } as const;

  async function requestSets(orderIds: string[]) {
    await queueMissingSets(database, sql`orders.id = any(${orderIds})`, REQUESTED_PRIORITY);
    return findProductionSets(database, orderIds);
  }

  app.post(
    '/staff/production-files',
    { config, schema: { body: orderSelectionSchema, response: { 200: productionSetListSchema } } },
    ({ body }) => requestSets(body.orderIds),
  );

  app.post(
    '/staff/production-files/archive',
    {
      config,
      schema: { description: 'The production files as one ZIP.', body: orderSelectionSchema },
    },
    async ({ body }, reply) => {
      const sets = await requestSets(body.orderIds);
      if (sets.length === 0) {
        throw new ApiError('not_found', 'No order in orderIds has production files');
      }
      const unfinishedSet = sets.find(({ status }) => status !== 'ready');
      if (unfinishedSet) {
        const { orderNumber, status } = unfinishedSet;
        throw new ApiError(
          'production_files_pending',
          `The files of ${orderNumber} are ${status}`,
          { orderNumber },
        );
      }
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="production-files.zip"')
        .send(createArchiveStream(storage, sets));
    },
  );
}
