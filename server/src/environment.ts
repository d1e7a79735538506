import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** An error in the operator's setup. Entry points print its message without a stack trace. */
export class ConfigurationError extends Error {}

/**
 * Parses `environment` with each schema of `sections`, treating an empty variable as unset. The
 * error names every invalid variable and none of their values.
 */
export function parseEnvironment<Sections extends z.ZodRawShape>(
  sections: Sections,
  environment: Environment,
) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const input = Object.fromEntries(Object.keys(sections).map(name => [name, variables]));
  const result = z.object(sections).safeParse(input, {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${path.slice(1).join('.')}: ${message}`,
    );
    throw new ConfigurationError(
      ['Invalid environment variables (see .env.example):', ...problems].join('\n  '),
    );
  }
  return result.data;
}
