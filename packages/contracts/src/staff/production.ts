import { z } from 'zod';
import { idSchema } from '../fields';

export const productionFileSchema = z.object({
  itemId: idSchema,
  kind: z.enum(['png', 'pdf', 'underbase']),
  storagePath: z.string(),
  /** The name to save it under: order, line, goods and quantity. */
  fileName: z.string(),
});

/** The production files of one order. `files` is empty until it is `ready`. */
export const productionSetSchema = z.object({
  orderId: idSchema,
  status: z.enum(['pending', 'ready', 'failed']),
  files: z.array(productionFileSchema),
});

/**
 * `POST /staff/production-files`, with an order selection. It queues the sets that do not exist.
 * An order that is unpaid, cancelled or anonymized has no set.
 */
export const productionSetListSchema = z.array(productionSetSchema);

export type ProductionFile = z.infer<typeof productionFileSchema>;
export type ProductionSet = z.infer<typeof productionSetSchema>;
