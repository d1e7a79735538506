import type { Order, OrderItem } from '@surimono/contracts/orders';
import type { ProductionFile } from '@surimono/contracts/staff/production';
import { colord } from 'colord';
import type { Storage } from '../../adapters/storage';
import type { Stores } from '../../stores';
import { createProcessPool } from '../../processPool/createProcessPool';
import type * as productionTasks from '../../tasks/productionTasks';
import { anonymizeOrderIfDue } from '../orders/anonymization';
import { getOrderDirectory } from '../orders/orderFiles';
import { getOrder, lockOrder } from '../orders/repository';
import { IS_OPEN_ORDER } from '../staffOrders/repository';
import type { PrintProcess } from './renderProductionFiles';
import { queueMissingSets, updateProductionSet } from './repository';

type StoredFile = Pick<ProductionFile, 'kind' | 'storagePath'>;

/** Ink is translucent, so on a material darker than this it needs white beneath it. */
const MAX_UNDERBASE_BRIGHTNESS = 0.5;
/** After payments, mail, previews and any files that staff are waiting for. */
const BACKGROUND_PRIORITY = 20;
const FILE_SUFFIXES = { png: '.png', pdf: '.pdf', underbase: '_white.png' };

const productionPool = createProcessPool<typeof productionTasks>('productionTasks', {
  processCount: 1,
  // JOB_CONCURRENCY bounds the queue.
  maxQueueLength: Infinity,
});

function getPrintProcess({ product, variant }: OrderItem): PrintProcess {
  const color = colord(variant.colourHex);
  return {
    printAreaMm: variant.printAreaMm,
    isTransfer: product.type === 'tattoo',
    hasUnderbase: color.alpha() < 1 || color.brightness() < MAX_UNDERBASE_BRIGHTNESS,
  };
}

/** Returns a name such as `SM-100001-2_tote_Flat-A4_Black_x30`. */
function formatFileStem(
  orderNumber: string,
  index: number,
  { product, variant, quantity }: OrderItem,
): string {
  return [
    `${orderNumber}-${index + 1}`,
    product.type,
    variant.sizeLabel,
    variant.colour,
    `x${quantity}`,
  ]
    .map(part => part.replace(/[^\p{L}\p{N}]+/gu, '-'))
    .join('_');
}

async function storeItemFiles(
  storage: Storage,
  renderPath: string,
  printProcess: PrintProcess,
  pathStem: string,
): Promise<StoredFile[]> {
  const renderBytes = await storage.readFile(renderPath);
  if (!renderBytes) {
    throw new Error(`No file has storage path ${renderPath}`);
  }
  const files = await productionPool.run('renderProductionFiles', { ...printProcess, renderBytes });
  return Promise.all(
    files.map(async ({ kind, bytes }) => {
      const storagePath = pathStem + FILE_SUFFIXES[kind];
      await storage.writeFile(storagePath, bytes);
      return { kind, storagePath };
    }),
  );
}

/** Lines with the same render and process, such as a shirt's sizes, share their stored files. */
async function storeOrderFiles(storage: Storage, order: Order): Promise<ProductionFile[]> {
  const storedFilesByKey = new Map<string, StoredFile[]>();
  const files: ProductionFile[] = [];
  for (const [index, item] of order.items.entries()) {
    if (item.renderPath) {
      const printProcess = getPrintProcess(item);
      const key = JSON.stringify([item.renderPath, printProcess]);
      const pathStem = `${getOrderDirectory(order.id)}/production/${item.id}`;
      const storedFiles =
        storedFilesByKey.get(key) ??
        (await storeItemFiles(storage, item.renderPath, printProcess, pathStem));
      storedFilesByKey.set(key, storedFiles);
      const fileStem = formatFileStem(order.orderNumber, index, item);
      files.push(
        ...storedFiles.map(file => ({
          ...file,
          itemId: item.id,
          fileName: fileStem + FILE_SUFFIXES[file.kind],
        })),
      );
    }
  }
  return files;
}

export async function createProductionFiles(
  { database, storage }: Stores,
  { orderId }: { orderId: string },
): Promise<void> {
  await updateProductionSet(database, orderId, { attemptedAt: new Date() });
  try {
    const files = await storeOrderFiles(storage, await getOrder(database, { id: orderId }));
    await updateProductionSet(database, orderId, { status: 'ready', files: JSON.stringify(files) });
  } catch (error) {
    await updateProductionSet(database, orderId, { status: 'failed' });
    throw error;
  } finally {
    // If the order was anonymized meanwhile, its directory was deleted before these files existed.
    await database
      .transaction()
      .execute(async transaction =>
        anonymizeOrderIfDue(transaction, await lockOrder(transaction, { id: orderId })),
      );
  }
}

/** Prepares the files of open orders before staff ask for them, and recovers lost attempts. */
export function queueProductionFiles({ database }: Stores): Promise<void> {
  return queueMissingSets(database, IS_OPEN_ORDER, BACKGROUND_PRIORITY);
}
