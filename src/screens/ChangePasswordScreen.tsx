import { zodResolver } from '@hookform/resolvers/zod';
import { changePasswordRequestSchema } from '@surimono/contracts/auth';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormIntroduction } from '@/components/auth/FormIntroduction';
import { PasswordField } from '@/components/auth/PasswordField';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { Screen } from '@/components/common/Screen';
import { useShowToast } from '@/contexts/ToastContext';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { ScreenProps } from '@/navigation/routes';
import { useChangePasswordMutation } from '@/queries/auth';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const passwordChange = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(changePasswordRequestSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  function confirmChange() {
    showToast({ tone: 'success', message: t('account.changePassword.done') });
    navigation.goBack();
  }

  const { submitForm, isSubmitting, formError } = useFormSubmit(
    form,
    request => passwordChange.mutateAsync(request, { onSuccess: confirmChange }),
    { incorrect_password: 'currentPassword' },
  );
  return (
    <Screen
      scroll
      title={t('account.changePassword.title')}
      footer={<Button label={t('common.save')} loading={isSubmitting} onPress={submitForm} />}
    >
      <FormIntroduction icon={KeyRound} message={t('account.changePassword.message')} />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.fields.currentPassword')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('account.fields.newPassword')}
        onSubmitEditing={submitForm}
      />
      <FormError message={formError} />
    </Screen>
  );
}
