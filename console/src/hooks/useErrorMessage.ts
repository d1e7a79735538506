import { RequestError } from '../api/httpClient';
import { errors } from '../i18n/en/errors';
import { useLocale } from './useLocale';

const isTranslatedCode = (code: string): code is keyof typeof errors => Object.hasOwn(errors, code);

export function useErrorMessage() {
  const { t } = useLocale();
  return (error: unknown): string =>
    error instanceof RequestError && isTranslatedCode(error.code)
      ? t(`errors.${error.code}`, {
          replace: { ...error.details, cause: error.message.replace(/^.*?: /, '') },
        })
      : t('errors.internal_error');
}
