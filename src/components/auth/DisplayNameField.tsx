import { MAX_DISPLAY_NAME_LENGTH } from '@surimono/contracts/users';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '@/components/common/FormTextField';

export function DisplayNameField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label' | 'errorMessage'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.fields.displayName')}
      placeholder={t('account.fields.displayNamePlaceholder')}
      errorMessage={({ type }) =>
        type === 'too_small'
          ? t('account.fields.displayNameMissing')
          : t('account.fields.tooLong', { maximum: MAX_DISPLAY_NAME_LENGTH })
      }
      autoComplete="nickname"
      {...props}
    />
  );
}
