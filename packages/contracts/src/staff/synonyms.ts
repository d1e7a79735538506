import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../paging';
import { searchQuerySchema } from '../search';
import { termListSchema } from './catalogFields';

/** `DELETE /staff/synonyms?key=` */
export const synonymKeySchema = z.object({ key: z.string().min(1).max(200) });

/** `PUT /staff/synonyms` adds the group, or replaces the one with its key. */
export const synonymGroupSchema = synonymKeySchema.extend({
  /** Words and phrases that find each other. */
  terms: termListSchema.min(1),
  /** Also found by `terms`, but not the reverse. */
  narrowerTerms: termListSchema,
});

/** `GET /staff/synonyms` */
export const synonymQuerySchema = pageQuerySchema.extend({ q: searchQuerySchema });
export const synonymPageSchema = createPageSchema(synonymGroupSchema);

export type SynonymGroup = z.infer<typeof synonymGroupSchema>;
export type SynonymQuery = z.infer<typeof synonymQuerySchema>;
