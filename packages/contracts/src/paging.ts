import { z } from 'zod';
import { allowEmptyParameter } from './queryParameters';

const MAX_PAGE_NUMBER = 100_000;

export const pageQuerySchema = z.object({
  page: allowEmptyParameter(z.coerce.number().int().min(1).max(MAX_PAGE_NUMBER).default(1)),
});

export interface Page<Item> {
  items: Item[];
  /** The next page number; null on the last page. */
  next: number | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({ items: z.array(itemSchema), next: z.int().nullable() });
}

/** Builds page number `page` from rows that were selected with a limit of `pageSize + 1`. */
export function createPage<Item>(rows: Item[], page: number, pageSize: number): Page<Item> {
  return { items: rows.slice(0, pageSize), next: rows.length > pageSize ? page + 1 : null };
}
