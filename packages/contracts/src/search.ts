import { createTextSchema } from './fields';

export const MAX_SEARCH_QUERY_LENGTH = 200;

/** Free text. Punctuation and operators have no special meaning. */
export const searchQuerySchema = createTextSchema(MAX_SEARCH_QUERY_LENGTH).default('');
