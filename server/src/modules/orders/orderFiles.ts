import { idSchema } from '@surimono/contracts/fields';
import type { User } from '@surimono/contracts/users';
import path from 'node:path';
import pMap from 'p-map';
import type { Storage } from '../../adapters/storage';
import type { Database } from '../../database/connection';

const COPY_CONCURRENCY = 8;

/** The directory of every file that the order owns. */
export function getOrderDirectory(orderId: string): string {
  return `orders/${orderId}`;
}

/** Returns the path of the order's copy of the render at `sourcePath`. */
export function getOrderRenderPath(orderId: string, sourcePath: string): string {
  return `${getOrderDirectory(orderId)}/${path.posix.basename(sourcePath)}`;
}

/** Copies each distinct render once. Settles only after every copy has ended. */
export async function copyRenders(storage: Storage, orderId: string, sourcePaths: string[]) {
  await pMap(
    new Set(sourcePaths),
    sourcePath => storage.copyFile(sourcePath, getOrderRenderPath(orderId, sourcePath)),
    { concurrency: COPY_CONCURRENCY, stopOnError: false },
  ).catch((error: AggregateError) => {
    throw error.errors[0];
  });
}

/** Staff may read any file of an order, and a member the renders of their own. */
export async function canReadOrderFile(
  database: Database,
  user: User,
  storagePath: string,
): Promise<boolean> {
  const { data: orderId } = idSchema.safeParse(storagePath.split('/')[1]);
  if (!orderId || !storagePath.startsWith(getOrderDirectory(orderId))) {
    return false;
  }
  if (user.role === 'staff') {
    return true;
  }
  const item = await database
    .selectFrom('orderItems')
    .innerJoin('orders', 'orders.id', 'orderItems.orderId')
    .select('orderItems.id')
    .where('orders.id', '=', orderId)
    .where('orders.userId', '=', user.id)
    .where('orderItems.renderPath', '=', storagePath)
    .executeTakeFirst();
  return item !== undefined;
}
