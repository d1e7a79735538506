import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@surimono/contracts/auth';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField, type FormTextFieldProps } from '@/components/common/FormTextField';
import { spacing, textVariants } from '@/theme';

export function CodeField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label' | 'errorMessage'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      autoFocus
      label={t('account.code.label', { length: CODE_LENGTH })}
      hint={t('account.code.hint', { minutes: CODE_LIFETIME_MINUTES })}
      errorMessage={t('account.code.incomplete', { length: CODE_LENGTH })}
      inputMode="numeric"
      autoComplete="one-time-code"
      style={styles.digits}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  digits: {
    minHeight: 58,
    fontSize: textVariants.largeTitle.fontSize,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    letterSpacing: spacing.md,
    textAlign: 'center',
  },
});
