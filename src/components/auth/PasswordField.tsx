import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@surimono/contracts/auth';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldError, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '@/components/common/FormTextField';
import { IconButton } from '@/components/common/IconButton';

type PasswordFieldProps<Values extends FieldValues, Output> = Omit<
  FormTextFieldProps<Values, Output>,
  'errorMessage'
> & { isNew?: boolean };

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...fieldProps
}: PasswordFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const lengthRule = t('account.fields.passwordLength', { minimum: MIN_PASSWORD_LENGTH });

  function describeError({ type }: FieldError) {
    if (type === 'too_big') {
      return t('account.fields.tooLong', { maximum: MAX_PASSWORD_LENGTH });
    }
    return isNew ? lengthRule : t('account.fields.passwordMissing');
  }

  return (
    <FormTextField
      hint={isNew ? lengthRule : undefined}
      errorMessage={describeError}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          iconSize={20}
          tone="muted"
          label={t(isRevealed ? 'account.fields.hidePassword' : 'account.fields.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
