import { z } from 'zod';

/** Treats an empty query parameter, as in `?kind=&q=`, as an absent one. */
export function allowEmptyParameter<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(value => (value === '' ? undefined : value), schema);
}
