import { z } from 'zod';
import { allowEmptyParameter } from './queryParameters';

const MAX_PAGE_NUMBER = 1_000_000;

/** Pages start at 1. */
export const pageQuerySchema = z.object({
  page: allowEmptyParameter(z.coerce.number().int().min(1).max(MAX_PAGE_NUMBER).default(1)),
});

/** `next` is the number of the following page, or null on the last. */
export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), next: z.int().nullable() });
}

export interface Page<Item> {
  items: Item[];
  next: number | null;
}
