import type { ProductionSet } from '@surimono/contracts/staff/production';
import { type Expression, sql, type SqlBool, type Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { addToNow } from '../../database/time';
import { enqueueJob } from '../../jobs/queue';

/** A set that is not ready this long after its last attempt is queued again. */
const RETRY_DELAY_MINUTES = 10;
const MAX_BATCH_SIZE = 100;
/** One at a time, so that a batch does not take every job slot from payments and mail. */
const JOB_OPTIONS = { queueName: 'production', maxAttempts: 3 };

function selectPrintableOrders(database: Database) {
  return database
    .selectFrom('orders')
    .where('paymentStatus', '=', 'charged')
    .where('address', 'is not', null);
}

/** Queues the orders matching `condition` whose files are missing, or whose last attempt is overdue. */
export function queueMissingSets(
  database: Database,
  condition: Expression<SqlBool>,
  priority: number,
): Promise<void> {
  const isOverdue = sql<boolean>`(
    production_sets.status <> 'ready'
    and production_sets.attempted_at < ${addToNow(-RETRY_DELAY_MINUTES, 'minutes')}
  )`;
  return database.transaction().execute(async transaction => {
    const rows = await transaction
      .insertInto('productionSets')
      .columns(['orderId'])
      .expression(
        selectPrintableOrders(transaction)
          .leftJoin('productionSets', 'productionSets.orderId', 'orders.id')
          .select('orders.id')
          .where(condition)
          .where(({ eb, or }) => or([eb('productionSets.orderId', 'is', null), isOverdue]))
          // One order for every caller also rules out a deadlock between them.
          .orderBy('shipByDate')
          .orderBy('orders.id')
          .limit(MAX_BATCH_SIZE),
      )
      .onConflict(conflict =>
        conflict
          .column('orderId')
          .doUpdateSet({ status: 'pending', attemptedAt: sql`now()` })
          .where(isOverdue),
      )
      .returning('orderId')
      .execute();
    for (const { orderId } of rows) {
      await enqueueJob(
        transaction,
        'createProductionFiles',
        { orderId },
        { ...JOB_OPTIONS, jobKey: `production/${orderId}`, priority },
      );
    }
  });
}

export function findProductionSets(
  database: Database,
  orderIds: string[],
): Promise<(ProductionSet & { orderNumber: string })[]> {
  return selectPrintableOrders(database)
    .innerJoin('productionSets', 'productionSets.orderId', 'orders.id')
    .select(['orderId', 'orderNumber', 'productionSets.status', 'files'])
    .where('orderId', 'in', orderIds)
    .orderBy('orderNumber')
    .execute();
}

export async function updateProductionSet(
  database: Database,
  orderId: string,
  changes: Updateable<Tables['productionSets']>,
): Promise<void> {
  await database
    .updateTable('productionSets')
    .set(changes)
    .where('orderId', '=', orderId)
    .execute();
}
