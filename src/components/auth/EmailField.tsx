import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '@/components/common/FormTextField';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label' | 'errorMessage'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.fields.email')}
      errorMessage={t('account.fields.emailInvalid')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}
