import { idParamsSchema } from '@surimono/contracts/fields';
import { getReceiptFileName, receiptQuerySchema } from '@surimono/contracts/orders';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import type { App } from '../../http/types';
import { createProcessPool } from '../../processPool/createProcessPool';
import type * as receiptTasks from '../../tasks/receiptTasks';
import { getOrder } from '../orders/repository';

export function registerReceiptRoutes(app: App, dependencies: Dependencies): void {
  const { configuration, database } = dependencies;
  // Subsetting the Japanese fonts would block the event loop.
  const receiptPool = createProcessPool<typeof receiptTasks>('receiptTasks', {
    processCount: 1,
    maxQueueLength: 50,
  });
  app.addHook('onClose', () => receiptPool.close());

  app.get(
    '/orders/:id/receipt',
    {
      config: { access: 'member' },
      schema: {
        description: 'The receipt (PDF) of an order that is charged and not cancelled.',
        params: idParamsSchema,
        querystring: receiptQuerySchema,
      },
    },
    async ({ user, params, query }, reply) => {
      const order = await getOrder(database, { id: params.id, userId: user.id });
      if (order.paymentStatus !== 'charged' || !order.address) {
        throw new ApiError('receipt_unavailable', `paymentStatus is ${order.paymentStatus}`);
      }
      receiptPool.assertCapacity();
      const bytes = await receiptPool.run('renderReceipt', {
        order,
        addressee: query.addressee || order.address.name,
        seller: configuration.commerce.seller,
        language: query.language ?? user.language,
      });
      return reply
        .type('application/pdf')
        .header('content-disposition', `attachment; filename="${getReceiptFileName(order)}"`)
        .header('cache-control', 'no-store')
        .send(bytes);
    },
  );
}
