import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

const ITEM_BUDGET = 2000;
/** Kept of every array, so that truncation itself does not make a palette or a gradient invalid. */
const MIN_ITEM_COUNT = 32;
const MAX_DEPTH = 8;

/** Copies `body`, shortening its arrays once they have used up `ITEM_BUDGET`. */
function truncateArrays(body: unknown): unknown {
  let remainingCount = ITEM_BUDGET;
  function copyValue(value: unknown, depth: number): unknown {
    if (typeof value !== 'object' || value === null || depth > MAX_DEPTH) {
      return value;
    }
    if (!Array.isArray(value)) {
      return Object.fromEntries(
        Object.entries(value).map(([key, field]) => [key, copyValue(field, depth + 1)]),
      );
    }
    const items = value.slice(0, Math.max(remainingCount, MIN_ITEM_COUNT));
    remainingCount -= items.length;
    return items.map(item => copyValue(item, depth + 1));
  }
  return copyValue(body, 0);
}

/**
 * Parsing lists every issue, and a 2 MB body can have a million, which exhausts the heap. A body is
 * therefore checked without listing any, and an invalid one is described from a truncated copy.
 */
export const compileRequestValidator: typeof validatorCompiler = route => {
  if (route.httpPart !== 'body') {
    return validatorCompiler(route);
  }
  const schema = z.compile(route.schema);
  const parseBody = validatorCompiler({ ...route, schema });
  return body => {
    if (z.validate(schema, body)) {
      return parseBody(body);
    }
    const truncatedBody = truncateArrays(body);
    return z.validate(schema, truncatedBody)
      ? { error: new Error(`body has an invalid array item after the first ${ITEM_BUDGET}`) }
      : parseBody(truncatedBody);
  };
};
