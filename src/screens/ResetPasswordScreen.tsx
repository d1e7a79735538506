import { zodResolver } from '@hookform/resolvers/zod';
import { codeSchema, resetPasswordRequestSchema } from '@surimono/contracts/auth';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CodeField } from '@/components/auth/CodeField';
import { FormIntroduction } from '@/components/auth/FormIntroduction';
import { PasswordField } from '@/components/auth/PasswordField';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { Screen } from '@/components/common/Screen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { ScreenProps } from '@/navigation/routes';
import { useResetPasswordMutation } from '@/queries/auth';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const passwordReset = useResetPasswordMutation();
  const form = useForm({
    resolver: zodResolver(resetPasswordRequestSchema),
    defaultValues: { email, code: '', newPassword: '' },
  });
  const { submitForm, isSubmitting, formError } = useFormSubmit(form, passwordReset.mutateAsync, {
    invalid_code: 'code',
  });
  return (
    <Screen
      scroll
      title={t('account.reset.title')}
      footer={
        <Button label={t('account.reset.submit')} loading={isSubmitting} onPress={submitForm} />
      }
    >
      <FormIntroduction icon={MailOpen} message={t('account.reset.codeMessage')} email={email} />
      <CodeField
        control={form.control}
        name="code"
        onChangeText={text => codeSchema.safeParse(text).success && form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('account.fields.newPassword')}
        onSubmitEditing={submitForm}
      />
      <FormError message={formError} />
      <ResendCodeButton purpose="password-reset" email={email} />
    </Screen>
  );
}
