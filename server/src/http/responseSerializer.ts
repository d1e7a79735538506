import { z } from 'zod';

/**
 * Validates a response and drops its undeclared fields. Zod compiles only parsing, not encoding;
 * the two are equivalent for a response schema, which has no transform.
 */
export function compileResponseSerializer({ schema }: { schema: z.ZodType }) {
  let compiledSchema: z.ZodType | undefined;
  return (response: unknown) => {
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(response));
  };
}
