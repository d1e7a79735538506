import { useForm } from '@mantine/form';
import type { z } from 'zod';
import { useLocale } from './useLocale';

/** A form that is validated by the schema that the server applies to the same request. */
export function useSchemaForm<Values extends Record<string, unknown>>(
  schema: z.ZodType<Values>,
  initialValues: NoInfer<Values>,
) {
  const { t } = useLocale();

  function describeIssue(issue: z.core.$ZodIssue): string {
    if (issue.code === 'too_big') {
      const maximum = issue.maximum.toLocaleString('en');
      return t(
        issue.origin === 'string' ? 'common.validation.tooLong' : 'common.validation.atMost',
        { maximum },
      );
    }
    if (issue.code === 'too_small' && issue.origin === 'number') {
      return t('common.validation.atLeast', { minimum: String(issue.minimum) });
    }
    const isEmpty = issue.code === 'too_small' || issue.input === '';
    return t(isEmpty ? 'common.validation.required' : 'common.validation.invalid');
  }

  return useForm<Values>({
    initialValues,
    validate(values) {
      const issues = schema.safeParse(values, { reportInput: true }).error?.issues ?? [];
      // An issue in a list, such as one tag, is shown on the list's field.
      return Object.fromEntries(
        issues.map(issue => [
          issue.path.filter(key => typeof key === 'string').join('.'),
          describeIssue(issue),
        ]),
      );
    },
  });
}
