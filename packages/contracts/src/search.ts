import { z } from 'zod';

export const MAX_SEARCH_QUERY_LENGTH = 200;

/** Free text. Punctuation and operators have no special meaning. */
export const searchQuerySchema = z
  .string()
  .refine(
    query => Array.from(query).length <= MAX_SEARCH_QUERY_LENGTH,
    `q exceeds ${MAX_SEARCH_QUERY_LENGTH} characters`,
  )
  .default('');
