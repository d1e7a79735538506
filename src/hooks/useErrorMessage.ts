import type { ParseKeys } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { en } from '@/i18n/en';

const codedErrorSchema = z.object({
  code: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

/** Returns a function that translates an error by its `code`, from any area's `errors` strings. */
export function useErrorMessage() {
  const { t, i18n } = useTranslation();
  return useCallback(
    (error: unknown): string => {
      const { code = 'unknown', details } = codedErrorSchema.safeParse(error).data ?? {};
      const key = Object.keys(en)
        .map(area => `${area}.errors.${code}`)
        .find(candidate => i18n.exists(candidate));
      return t((key ?? 'common.errors.unknown') as Extract<ParseKeys, `common.errors.${string}`>, {
        replace: details,
      });
    },
    [t, i18n],
  );
}
