import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@surimono/contracts/auth';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/auth/EmailField';
import { FormIntroduction } from '@/components/auth/FormIntroduction';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { Screen } from '@/components/common/Screen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { ScreenProps } from '@/navigation/routes';
import { useRequestCodeMutation } from '@/queries/auth';

export function ForgotPasswordScreen({ route, navigation }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const codeRequest = useRequestCodeMutation('password-reset');
  const form = useForm({ resolver: zodResolver(codeRequestSchema), defaultValues: route.params });
  const { submitForm, isSubmitting, formError } = useFormSubmit(form, ({ email }) =>
    codeRequest.mutateAsync(email, {
      onSuccess: () => navigation.navigate('ResetPassword', { email }),
    }),
  );
  return (
    <Screen
      scroll
      title={t('account.reset.title')}
      footer={
        <Button label={t('account.reset.sendCode')} loading={isSubmitting} onPress={submitForm} />
      }
    >
      <FormIntroduction icon={KeyRound} message={t('account.reset.emailMessage')} />
      <EmailField
        autoFocus
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <FormError message={formError} />
    </Screen>
  );
}
